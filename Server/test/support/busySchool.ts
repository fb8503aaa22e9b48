import { dbOn } from "../../src/config/database";
import { csv, plainPicture } from "./files";
import {
  addSchool,
  FORM,
  newAddress,
  PLAN,
  ref,
  REFLECTION,
  TYPED_NOTE,
} from "./school";
import { at } from "./server";

/**
 * A school with one of every record, all the owner's and under the supervisor, and for each
 * endpoint an input that is valid there. It expects the clock that each test starts with.
 */
export async function addBusySchool(server) {
  const school = await addSchool(server);
  const { admin, preceptor: supervisor, term, clinic } = school;
  const [owner, classmate, third] = [
    await school.addStudent(),
    await school.addStudent(),
    await school.addStudent(),
  ];
  const unrelated = await school.addPerson("preceptor");
  const supervised = (planSteps) =>
    school.addCase(owner, { preceptorId: supervisor.id, planSteps });

  const [session, free, dutySession] = await school.addSeries();
  const full = await school.addSession({ day: "2027-03-11", capacity: 1 });
  const alsoFull = await school.addSession({ day: "2027-03-12", capacity: 1 });
  for (const each of [full, alsoFull]) await third.book(each);
  const of = await supervised([...PLAN, ...PLAN]);
  const booking = await owner.book(session, { caseId: of.id });
  const place = await owner.wait(full);
  const submitted = await owner.log({ of });
  const returned = await supervisor.returnEntry({
    ...ref(await owner.log({ of, step: 1 })),
    reviewComment: "More",
  });
  const finished = await supervised([PLAN[0]]);
  const approved = await supervisor.approveEntry(
    ref(await owner.log({ of: finished })),
  );
  const idle = await supervised(PLAN);
  const closed = await admin.closeCase({ id: (await supervised(PLAN)).id });
  const handedOver = await admin.transferCase({
    id: (await school.addCase(third, { preceptorId: supervisor.id })).id,
    studentId: owner.id,
  });

  const april = { firstDate: "2027-04-07", lastDate: "2027-04-07" };
  const may = { firstDate: "2027-05-05", lastDate: "2027-05-05" };
  const closureFields = { name: "Holiday", clinicId: clinic.id, ...may };
  const awayFields = { studentId: owner.id, reason: "Exam", ...may };
  const roster = {
    name: "Block",
    clinicId: clinic.id,
    studentIds: [owner.id],
    weekdays: [3],
    firstDate: "2027-03-17",
    lastDate: "2027-03-17",
  };
  const closure = await admin.createClosure(closureFields);
  const away = await owner.addTimeAway(awayFields);
  const rotation = await supervisor.createRotation({
    ...roster,
    lastDate: "2027-03-24",
    firstDate: "2027-03-24",
  });
  const requirement = await admin.createRequirement({
    category: "Restorative",
    requiredCount: 2,
  });
  const invited = await admin.inviteUser({
    email: newAddress(),
    fullName: "New Person",
    role: "student",
  });
  const duty = (await owner.listBookings()).items.find(({ caseId }) => !caseId);
  const visitAt = async (from, to) =>
    owner.book(await school.addSession({ day: "2027-03-01", from, to }), {
      caseId: of.id,
    });
  const visit = await visitAt("08:15", "08:45");
  const call = await owner.callForCheck({
    id: (await visitAt("08:45", "09:15")).id,
    kind: "start",
  });
  const step = { ...PLAN[0], phase: "urgent", site: "14 MO" };
  const proposal = await owner.addStep({ id: of.id, ...step });
  const photoFields = {
    ownerType: "case",
    ownerId: of.id,
    entryId: submitted.id,
    caption: "Before",
    file: await plainPicture().jpeg().toBuffer(),
  };
  const photo = await owner.addAttachment(photoFields);
  // Undoing a removal does not bring its files back.
  const sparePhoto = await owner.addAttachment(photoFields);
  const withPhotos = await owner.getEntry({ id: submitted.id });
  const comment = await supervisor.saveComment({ text: "Well done" });
  const form = await admin.createForm(FORM);
  const marks = {
    scores: { technique: 4, asepsis: 1 },
    comment: "Steady",
    sessionId: session.id,
  };
  const evaluationFields = { ...marks, formId: form.id, studentId: owner.id };
  const evaluationDraft = await supervisor.createEvaluation(evaluationFields);
  const evaluation = await supervisor.submitEvaluation(
    await supervisor.createEvaluation(evaluationFields),
  );
  const reflection = {
    ...REFLECTION,
    linkedCaseId: of.id,
    linkedEvaluationId: evaluation.id,
  };
  const portfolioDraft = await owner.createPortfolioEntry(reflection);
  const portfolioEntry = await owner.submitPortfolioEntry(
    await owner.createPortfolioEntry(REFLECTION),
  );
  const noteFields = { caseId: of.id, form: TYPED_NOTE };
  const noteDraft = await owner.createProcedureDraft(noteFields);
  const deletion = await third.requestDeletion();
  const departed = await admin.deactivateUser({
    id: (await school.addPerson("student")).id,
  });
  const [notice] = (await owner.listNotices()).items;

  const { termId, firstDate, lastDate, ...pattern } =
    school.seriesFields(april);
  const plan = { termId, firstDate, lastDate, patterns: [pattern] };
  const swap = {
    fromId: supervisor.id,
    toId: unrelated.id,
    clinicId: clinic.id,
    firstDate: "2027-03-10",
    lastDate: "2027-03-10",
  };
  const period = { from: "2027-03-01", to: "2027-03-31", clinicId: clinic.id };
  const wish = {
    caseId: of.id,
    planStepIds: [of.planSteps[2].id],
    note: "Note",
  };
  const work = {
    sessionId: session.id,
    performedAt: at("2027-03-01 07:00"),
    notes: "Notes",
  };
  const sessionEdit = {
    ...ref(session),
    ...school.sessionFields({ capacity: 5 }),
    scope: "one",
  };
  const id = (record) => ({ id: record.id });
  const caseFields = {
    caseCode: "NEW-1",
    preceptorId: supervisor.id,
    discipline: "Restorative",
    chiefComplaint: "Ache",
    planSteps: PLAN,
  };

  const inputs = {
    login: { email: owner.email, password: "not the password" },
    sendMagicLink: { email: owner.email },
    verifyMagicLink: { email: owner.email, code: "123456" },
    acceptInvitation: { token: "unknown", password: "a long password" },
    setPassword: { password: "a long password" },
    checkPassword: { password: "not the password" },
    changeEmail: { email: newAddress(), currentPassword: "a long password" },
    confirmEmail: { token: "unknown" },
    editMe: { version: 2, fullName: "New Name", phone: "(212) 555-0142" },
    listUsers: {
      q: "Person",
      role: "student",
      cohortYear: 2028,
      active: "true",
    },
    getUser: id(owner),
    inviteUser: {
      email: newAddress(),
      fullName: "Pat Lee",
      role: "student",
      cohortYear: 2028,
    },
    editUser: {
      ...ref(await classmate.getMe()),
      fullName: "New Name",
      role: "student",
      cohortYear: 2029,
    },
    getCommitments: id(owner),
    reactivateUser: id(departed),
    resendInvitation: id(invited),
    deactivateUser: id(third),
    editSchool: {
      version: 1,
      name: "Renamed",
      state: "NJ",
      timezone: "America/New_York",
      bookingCutoffHours: 12,
      weeklyBookingLimit: 5,
    },
    getTerm: id(term),
    createTerm: {
      name: "Fall",
      startDate: "2027-09-01",
      endDate: "2027-12-01",
    },
    editTerm: {
      ...ref(term),
      name: "Renamed",
      startDate: "2027-01-01",
      endDate: "2027-06-01",
    },
    getClinic: id(clinic),
    createClinic: { name: "New", location: "East", chairCount: 5 },
    editClinic: {
      ...ref(clinic),
      name: "Renamed",
      chairCount: 19,
      active: true,
    },
    getRequirement: id(requirement),
    createRequirement: {
      category: "Surgery",
      requiredCount: 1,
      cohortYear: 2028,
    },
    editRequirement: {
      ...ref(requirement),
      category: "Surgery",
      requiredCount: 3,
    },
    removeRequirement: id(requirement),
    handOverSession: { ...id(session), toId: unrelated.id },
    listSessions: { ...period, personId: owner.id },
    listOpenSlots: { clinicId: clinic.id, movingBookingId: booking.id },
    getSession: id(session),
    createSession: school.sessionFields({
      day: "2027-04-07",
      cohortYears: [2028],
    }),
    editSession: sessionEdit,
    previewSessionEdit: sessionEdit,
    cancelSession: id(dutySession),
    previewSessionCancel: id(session),
    createSeries: school.seriesFields(april),
    buildTerm: plan,
    previewTermPlan: plan,
    getTermPattern: id(term),
    listClosures: { from: "2027-03-01" },
    createClosure: closureFields,
    previewClosure: closureFields,
    removeClosure: id(closure),
    swapPreceptor: swap,
    previewPreceptorSwap: swap,
    createRotation: roster,
    previewRotation: roster,
    getRotation: id(rotation),
    editRotation: { ...roster, ...ref(rotation) },
    previewRotationEdit: { ...roster, ...ref(rotation) },
    endRotation: id(rotation),
    addTimeAway: awayFields,
    removeTimeAway: id(away),
    listBookings: { sessionId: session.id, caseId: of.id, status: "requested" },
    getBooking: id(booking),
    requestBooking: { ...wish, sessionId: free.id, chairNumber: 3 },
    approveBooking: id(booking),
    approveBookings: { ids: [booking.id] },
    declineBooking: { ...id(booking), reason: "No" },
    cancelBooking: { ...id(booking), reason: "No" },
    moveBooking: { ...id(booking), sessionId: free.id, chairNumber: 3 },
    swapBookingCase: {
      ...id(booking),
      caseId: idle.id,
      planStepIds: [idle.planSteps[0].id],
    },
    changeChair: { ...id(booking), chairNumber: 3 },
    joinWaitlist: { ...wish, sessionId: alsoFull.id },
    leaveWaitlist: id(place),
    listCases: { q: "P", studentId: owner.id },
    exportCases: {
      q: "P",
      discipline: "Restorative",
      preceptorId: supervisor.id,
      attention: "to_review",
    },
    getTimeline: id(of),
    openWalkIn: { ...id(duty), ...caseFields, preceptorId: undefined },
    transferCases: {
      transfers: [{ caseId: idle.id, studentId: classmate.id, note: "Note" }],
    },
    reassignCases: { fromId: swap.fromId, toId: swap.toId },
    suggestStudents: { plans: [["Restorative"]] },
    addProgressNote: { ...id(of), ...work, planStepId: of.planSteps[2].id },
    listProcedures: { q: "D2" },
    addStep: { ...id(of), ...step },
    editStep: { ...ref(proposal), ...step },
    removeStep: id(proposal),
    acceptStep: ref(proposal),
    returnStep: { ...ref(proposal), reason: "No" },
    withdrawStep: { ...id(proposal), reason: "No" },
    addAttachment: photoFields,
    getPicture: id(photo),
    getThumbnail: id(photo),
    removeAttachment: id(sparePhoto),
    importProcedures: {
      preview: "false",
      file: csv("Code,Description", "D2391,Composite"),
    },
    importCases: {
      file: csv(
        "Case,Student,Discipline,Complaint",
        `NEW-2,${owner.email},Restorative,Ache`,
      ),
    },
    importPeople: {
      file: csv("Name,E-mail,Role", `Pat Lee,${newAddress()},Student`),
    },
    importCredit: {
      file: csv("Student,Category,Count", `${owner.email},Restorative,2`),
    },
    saveComment: { text: "Check the margin" },
    removeSavedComment: id(comment),
    callForCheck: { ...id(visit), kind: "start" },
    passCheck: id(call),
    deferCheck: { ...id(call), comment: "More" },
    withdrawCall: id(call),
    endVisit: { ...id(visit), outcome: "seen" },
    exportProcedureLog: id(owner),
    getClassGrid: { cohortYear: 2028 },
    exportClassGrid: { cohortYear: 2028 },
    getCase: id(of),
    createCase: { ...caseFields, studentId: owner.id },
    editCase: {
      ...ref(idle),
      ...caseFields,
      planSteps: [{ ...PLAN[0], id: idle.planSteps[0].id }],
    },
    completeCase: id(finished),
    closeCase: { ...id(idle), reason: "Left" },
    reopenCase: id(closed),
    transferCase: { ...id(idle), studentId: classmate.id, note: "Note" },
    acceptCase: id(handedOver),
    listEntries: {
      category: "Restorative",
      caseId: of.id,
      studentId: owner.id,
    },
    getEntry: id(submitted),
    logEntry: {
      actualStep: step,
      competencyAttempt: true,
      ...work,
      caseId: of.id,
      planStepId: of.planSteps[2].id,
    },
    approveEntry: {
      ...ref(withPhotos),
      reviewComment: "Good",
      rating: "prompted",
    },
    returnEntry: { ...ref(withPhotos), reviewComment: "More" },
    resubmitEntry: {
      ...ref(returned),
      ...work,
      planStepId: of.planSteps[3].id,
    },
    revokeApproval: { ...ref(approved), reason: "Wrong" },
    withdrawEntry: id(submitted),
    addAddendum: { ...id(approved), text: "Correction" },
    getProgress: id(owner),
    getForm: id(form),
    createForm: { ...FORM, title: "Weekly evaluation", active: true },
    editForm: { ...ref(form), ...FORM, active: false },
    listEvaluations: { studentId: owner.id },
    getEvaluation: id(evaluation),
    createEvaluation: evaluationFields,
    editEvaluation: { ...ref(evaluationDraft), ...marks },
    deleteEvaluation: id(evaluationDraft),
    submitEvaluation: id(evaluationDraft),
    acknowledgeEvaluation: id(evaluation),
    listPortfolio: { studentId: owner.id },
    getPortfolioEntry: id(portfolioEntry),
    createPortfolioEntry: reflection,
    editPortfolioEntry: { ...ref(portfolioDraft), ...reflection },
    deletePortfolioEntry: id(portfolioDraft),
    submitPortfolioEntry: id(portfolioDraft),
    reviewPortfolioEntry: { ...id(portfolioEntry), feedback: "Honest" },
    getProcedureDraft: id(noteDraft),
    createProcedureDraft: noteFields,
    editProcedureDraft: { ...ref(noteDraft), form: TYPED_NOTE },
    deleteProcedureDraft: id(noteDraft),
    listDeletionRequests: { userId: third.id },
    completeDeletion: id(deletion),
    rejectDeletion: { ...id(deletion), reason: "Still enrolled" },
    readNotice: id(notice),
    getChairUse: period,
    exportChairUse: period,
    getDaySheet: { date: "2027-03-10", clinicId: clinic.id },
    readCalendar: { token: "unknown" },
  };
  return {
    school,
    inputs,
    people: { owner, classmate, supervisor, unrelated, admin },
  };
}

/** Runs `act` against the app and then undoes its writes, so that many calls can start from the same records. */
export async function undone(server, act) {
  const { services } = server;
  const { driver, db } = services;
  const rollBack = new Error("roll back");
  let result;
  await driver
    .transaction(async (connection) => {
      services.db = dbOn(connection);
      services.driver = {
        ...driver,
        async transaction(work) {
          await connection.query("savepoint call", []);
          return work(connection).catch(async (error) => {
            await connection.query("rollback to savepoint call", []);
            throw error;
          });
        },
      };
      result = await act();
      throw rollBack;
    })
    .catch((error) => {
      if (error !== rollBack) throw error;
    })
    .finally(() => Object.assign(services, { driver, db }));
  return result;
}

/** Each value inside `input`, with a function that copies `input` with another value in that place. */
export function* placesIn(input, path = []) {
  for (const [key, value] of Object.entries(input)) {
    const put = (other) =>
      Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: other });
    yield { path: [...path, key].join("."), value, put };
    if (typeof value === "object" && value && !Buffer.isBuffer(value))
      for (const inner of placesIn(value, [...path, key]))
        yield { ...inner, put: (other) => put(inner.put(other)) };
  }
}
