import { randomUUID } from "node:crypto";
import { endpoints, fields } from "@chairtime/contract";
import { addBusySchool, placesIn, undone } from "../support/busySchool";
import { expect, refusalOf, test as base } from "../support/harness";

const CALLERS = [
  "owner",
  "classmate",
  "supervisor",
  "unrelated",
  "admin",
  "foreign student",
  "foreign preceptor",
  "foreign admin",
  "no token",
];

// What each caller gets for the input in busySchool.ts. The owner and the classmate are students;
// the supervisor and the unrelated one are preceptors; the foreign three are of another school.
const EXPECTED = `
                       own cla sup unr adm fSt fPr fAd none
  login                401 401 401 401 401 401 401 401 401
  sendMagicLink        ok  ok  ok  ok  ok  ok  ok  ok  ok
  verifyMagicLink      401 401 401 401 401 401 401 401 401
  acceptInvitation     401 401 401 401 401 401 401 401 401
  setPassword          ok  ok  ok  ok  ok  ok  ok  ok  401
  checkPassword        422 422 422 422 422 422 422 422 401
  changeEmail          ok  ok  ok  ok  ok  ok  ok  ok  401
  confirmEmail         401 401 401 401 401 401 401 401 401
  logout               ok  ok  ok  ok  ok  ok  ok  ok  401
  getMe                ok  ok  ok  ok  ok  ok  ok  ok  401
  editMe               ok  ok  ok  ok  ok  ok  ok  ok  401
  listUsers            ok  ok  ok  ok  ok  ok  ok  ok  401
  getUser              ok  404 ok  ok  ok  404 404 404 401
  inviteUser           403 403 403 403 ok  403 403 ok  401
  editUser             403 403 403 403 ok  403 403 404 401
  getCommitments       403 403 403 403 ok  403 403 404 401
  reactivateUser       403 403 403 403 ok  403 403 404 401
  resendInvitation     403 403 403 403 ok  403 403 404 401
  deactivateUser       403 403 403 403 ok  403 403 404 401
  getSchool            ok  ok  ok  ok  ok  ok  ok  ok  401
  editSchool           403 403 403 403 ok  403 403 ok  401
  listTerms            ok  ok  ok  ok  ok  ok  ok  ok  401
  getTerm              ok  ok  ok  ok  ok  404 404 404 401
  createTerm           403 403 403 403 ok  403 403 ok  401
  editTerm             403 403 403 403 ok  403 403 404 401
  listClinics          ok  ok  ok  ok  ok  ok  ok  ok  401
  getClinic            ok  ok  ok  ok  ok  404 404 404 401
  createClinic         403 403 403 403 ok  403 403 ok  401
  editClinic           403 403 403 403 ok  403 403 404 401
  listCategories       ok  ok  ok  ok  ok  ok  ok  ok  401
  listRequirements     ok  ok  ok  ok  ok  ok  ok  ok  401
  getRequirement       ok  ok  ok  ok  ok  404 404 404 401
  createRequirement    403 403 403 403 ok  403 403 ok  401
  editRequirement      403 403 403 403 ok  403 403 404 401
  removeRequirement    403 403 403 403 ok  403 403 404 401
  listSessions         ok  404 ok  ok  ok  404 404 404 401
  listOpenSlots        ok  404 ok  404 ok  404 404 404 401
  getSession           ok  ok  ok  ok  ok  404 404 404 401
  createSession        403 403 403 403 ok  403 403 422 401
  editSession          403 403 403 403 ok  403 403 404 401
  handOverSession      403 403 ok  403 403 403 404 403 401
  previewSessionEdit   403 403 403 403 ok  403 403 404 401
  cancelSession        403 403 403 403 ok  403 403 404 401
  previewSessionCancel 403 403 403 403 ok  403 403 404 401
  createSeries         403 403 403 403 ok  403 403 404 401
  buildTerm            403 403 403 403 ok  403 403 404 401
  previewTermPlan      403 403 403 403 ok  403 403 404 401
  getTermPattern       403 403 403 403 ok  403 403 404 401
  listClosures         ok  ok  ok  ok  ok  ok  ok  ok  401
  createClosure        403 403 403 403 ok  403 403 404 401
  previewClosure       403 403 403 403 ok  403 403 404 401
  removeClosure        403 403 403 403 ok  403 403 404 401
  swapPreceptor        403 403 403 403 ok  403 403 404 401
  previewPreceptorSwap 403 403 403 403 ok  403 403 404 401
  listRotations        403 403 ok  ok  ok  403 ok  ok  401
  createRotation       403 403 ok  422 ok  403 422 422 401
  previewRotation      403 403 ok  ok  ok  403 422 422 401
  getRotation          403 403 ok  404 ok  403 404 404 401
  editRotation         403 403 ok  404 ok  403 404 404 401
  previewRotationEdit  403 403 ok  404 ok  403 404 404 401
  endRotation          403 403 ok  404 ok  403 404 404 401
  listTimeAway         ok  ok  403 403 ok  ok  403 ok  401
  addTimeAway          ok  422 403 403 ok  422 403 422 401
  removeTimeAway       ok  404 403 403 ok  404 403 404 401
  listBookings         ok  ok  ok  ok  ok  ok  ok  ok  401
  getBooking           ok  404 ok  404 ok  404 404 404 401
  requestBooking       ok  404 ok  404 ok  404 404 404 401
  approveBooking       403 403 ok  404 ok  403 404 404 401
  approveBookings      403 403 ok  404 ok  403 404 404 401
  declineBooking       403 403 ok  404 ok  403 404 404 401
  cancelBooking        ok  404 ok  404 ok  404 404 404 401
  moveBooking          ok  404 ok  404 ok  404 404 404 401
  swapBookingCase      ok  404 ok  404 ok  404 404 404 401
  changeChair          403 403 ok  404 ok  403 404 404 401
  joinWaitlist         ok  404 403 403 403 404 403 403 401
  leaveWaitlist        ok  404 ok  404 ok  404 404 404 401
  listCases            ok  ok  ok  ok  ok  ok  ok  ok  401
  getCase              ok  404 ok  404 ok  404 404 404 401
  createCase           403 403 403 403 ok  403 403 422 401
  editCase             403 403 403 403 ok  403 403 404 401
  completeCase         403 403 ok  404 ok  403 404 404 401
  closeCase            403 403 ok  404 ok  403 404 404 401
  reopenCase           403 403 ok  404 ok  403 404 404 401
  transferCase         403 403 403 403 ok  403 403 404 401
  acceptCase           ok  404 403 403 ok  404 403 404 401
  exportCases          ok  ok  ok  ok  ok  ok  ok  ok  401
  listDisciplines      ok  ok  ok  ok  ok  ok  ok  ok  401
  getTimeline          ok  404 ok  404 ok  404 404 404 401
  openWalkIn           403 403 ok  404 ok  403 404 404 401
  transferCases        403 403 403 403 ok  403 403 404 401
  reassignCases        403 403 403 403 ok  403 403 404 401
  suggestStudents      403 403 403 403 ok  403 403 ok  401
  addProgressNote      ok  404 403 403 403 404 403 403 401
  listProcedures       ok  ok  ok  ok  ok  ok  ok  ok  401
  addStep              ok  404 ok  404 ok  404 404 404 401
  editStep             ok  404 ok  404 ok  404 404 404 401
  removeStep           ok  404 ok  404 ok  404 404 404 401
  acceptStep           403 403 ok  404 403 403 404 403 401
  returnStep           403 403 ok  404 403 403 404 403 401
  withdrawStep         403 403 ok  404 ok  403 404 404 401
  addAttachment        ok  404 422 404 422 404 404 404 401
  getPicture           ok  404 ok  404 ok  404 404 404 401
  getThumbnail         ok  404 ok  404 ok  404 404 404 401
  removeAttachment     ok  404 ok  404 ok  404 404 404 401
  importProcedures     403 403 403 403 ok  403 403 ok  401
  importCases          403 403 403 403 ok  403 403 422 401
  importPeople         403 403 403 403 ok  403 403 ok  401
  importCredit         403 403 403 403 ok  403 403 422 401
  listEntries          ok  ok  ok  ok  ok  ok  ok  ok  401
  getEntry             ok  404 ok  404 ok  404 404 404 401
  logEntry             ok  404 403 403 403 404 403 403 401
  approveEntry         403 403 ok  404 403 403 404 403 401
  returnEntry          403 403 ok  404 403 403 404 403 401
  resubmitEntry        ok  404 403 403 403 404 403 403 401
  revokeApproval       403 403 ok  404 403 403 404 403 401
  withdrawEntry        ok  404 403 403 ok  404 403 404 401
  addAddendum          ok  404 ok  404 403 404 404 403 401
  listSavedComments    403 403 ok  ok  403 403 ok  403 401
  saveComment          403 403 ok  ok  403 403 ok  403 401
  removeSavedComment   403 403 ok  404 403 403 404 403 401
  callForCheck         ok  404 403 403 403 404 403 403 401
  passCheck            403 403 ok  404 403 403 404 403 401
  deferCheck           403 403 ok  404 403 403 404 403 401
  withdrawCall         ok  404 403 403 403 404 403 403 401
  endVisit             ok  404 ok  404 ok  404 404 404 401
  getProgress          ok  404 ok  ok  ok  404 404 404 401
  exportProcedureLog   ok  404 ok  ok  ok  404 404 404 401
  getClassGrid         403 403 ok  ok  ok  403 ok  ok  401
  exportClassGrid      403 403 ok  ok  ok  403 ok  ok  401
  listForms            403 403 ok  ok  ok  403 ok  ok  401
  getForm              403 403 ok  ok  ok  403 404 404 401
  createForm           403 403 403 403 ok  403 403 ok  401
  editForm             403 403 403 403 ok  403 403 404 401
  listEvaluations      ok  ok  ok  ok  ok  ok  ok  ok  401
  getEvaluation        ok  404 ok  404 ok  404 404 404 401
  createEvaluation     403 403 ok  ok  403 403 404 403 401
  editEvaluation       403 403 ok  404 403 403 404 403 401
  deleteEvaluation     403 403 ok  404 403 403 404 403 401
  submitEvaluation     403 403 ok  404 403 403 404 403 401
  acknowledgeEvaluation ok  404 403 403 403 404 403 403 401
  listPortfolio        ok  ok  ok  ok  403 ok  ok  403 401
  getPortfolioEntry    ok  404 ok  ok  403 404 404 403 401
  createPortfolioEntry ok  404 403 403 403 404 403 403 401
  editPortfolioEntry   ok  404 403 403 403 404 403 403 401
  deletePortfolioEntry ok  404 403 403 403 404 403 403 401
  submitPortfolioEntry ok  404 403 403 403 404 403 403 401
  reviewPortfolioEntry 403 403 ok  ok  403 403 404 403 401
  getDrafts            ok  ok  ok  ok  ok  ok  ok  ok  401
  getProcedureDraft    ok  404 403 403 403 404 403 403 401
  createProcedureDraft ok  404 403 403 403 404 403 403 401
  editProcedureDraft   ok  404 403 403 403 404 403 403 401
  deleteProcedureDraft ok  404 403 403 403 404 403 403 401
  listDeletionRequests ok  ok  ok  ok  ok  ok  ok  ok  401
  requestDeletion      ok  ok  ok  ok  ok  ok  ok  ok  401
  completeDeletion     403 403 403 403 ok  403 403 404 401
  rejectDeletion       403 403 403 403 ok  403 403 404 401
  getHome              ok  ok  ok  ok  ok  ok  ok  ok  401
  getQueue             403 403 ok  ok  ok  403 ok  ok  401
  listNotices          ok  ok  ok  ok  ok  ok  ok  ok  401
  readNotice           ok  404 404 404 404 404 404 404 401
  readAllNotices       ok  ok  ok  ok  ok  ok  ok  ok  401
  getChairUse          403 403 403 403 ok  403 403 ok  401
  exportChairUse       403 403 403 403 ok  403 403 ok  401
  getDaySheet          403 403 ok  ok  ok  403 ok  ok  401
  getCalendarFeed      ok  ok  ok  ok  ok  ok  ok  ok  401
  createCalendarFeed   ok  ok  ok  ok  ok  ok  ok  ok  401
  revokeCalendarFeed   ok  ok  ok  ok  ok  ok  ok  ok  401
  readCalendar         404 404 404 404 404 404 404 404 404
`;

const expected = Object.fromEntries(
  EXPECTED.trim()
    .split("\n")
    .slice(1)
    .map((line) => {
      const [name, ...answers] = line.trim().split(/ +/);
      return [
        name,
        Object.fromEntries(
          CALLERS.map((caller, index) => [caller, answers[index]]),
        ),
      ];
    }),
);

/** A bulk approval answers 200 and repeats the ids it was given, so its one result stands for the answer. */
function onlyResult({ items: [{ refusal }] }) {
  return { status: refusal ? "404" : "ok", text: refusal ?? "" };
}

const test = base.extend({
  world: [
    async ({ server }, provide) => {
      server.clock.set("2027-03-01 08:00");
      const [home, foreign] = [
        await addBusySchool(server),
        await addBusySchool(server),
      ];
      const callers = {
        ...home.people,
        "foreign student": foreign.people.owner,
        "foreign preceptor": foreign.people.supervisor,
        "foreign admin": foreign.people.admin,
        "no token": server.guest,
      };
      const answer = (caller, name, input) =>
        undone(server, () =>
          callers[caller][name](input).then(
            (reply) =>
              name === "approveBookings"
                ? onlyResult(reply)
                : { status: "ok", text: JSON.stringify(reply) ?? "" },
            async (error) => ({
              status: String(error.status),
              text: JSON.stringify(await refusalOf(Promise.reject(error))),
            }),
          ),
        );
      await provide({ home, foreign, answer });
    },
    { scope: "file" },
  ],
});

const idsIn = (input = {}) =>
  [...placesIn(input)].filter(
    ({ value }) => fields.id.safeParse(value).success,
  );

test("the table names exactly the Contract's endpoints", () => {
  expect(Object.keys(expected).sort()).toEqual(Object.keys(endpoints).sort());
});

test.for(Object.keys(endpoints))(
  "%s answers each caller as stated, and shows outsiders nothing",
  async (name, { world }) => {
    const { home, answer } = world;
    const homeIds = new RegExp(
      [home.school.id, ...idsIn(home.inputs).map(({ value }) => value)].join(
        "|",
      ),
    );
    const clinicalIds = new RegExp(
      [
        home.people.owner.case.id,
        ...[
          "getCase",
          "getBooking",
          "getEntry",
          "getPicture",
          "passCheck",
          "editStep",
          "leaveWaitlist",
          "removeTimeAway",
          "getEvaluation",
          "editEvaluation",
          "editPortfolioEntry",
          "getProcedureDraft",
          "rejectDeletion",
        ].map((read) => home.inputs[read].id),
      ].join("|"),
    );
    const statuses = {};
    for (const caller of CALLERS) {
      const { status, text } = await answer(caller, name, home.inputs[name]);
      statuses[caller] = status;
      if (caller.startsWith("foreign"))
        expect(text, caller).not.toMatch(homeIds);
      // Any preceptor may look up a student's week, with the state and chair of each booking.
      if (
        caller === "classmate" ||
        (caller === "unrelated" && name !== "listSessions")
      )
        expect(text, caller).not.toMatch(clinicalIds);
      if (caller === "classmate")
        expect(text, caller).not.toContain(home.people.owner.id);
    }
    expect(statuses).toEqual(expected[name]);
  },
);

test("any id of another school, in a path, query or body, answers exactly as one that does not exist", async ({
  world,
}) => {
  const { home, foreign, answer } = world;
  for (const [name, input] of Object.entries(home.inputs)) {
    const caller = CALLERS.find((each) => expected[name][each] === "ok");
    const foreignIds = idsIn(foreign.inputs[name]);
    for (const [index, { path, put }] of idsIn(input).entries()) {
      const hidden = await answer(caller, name, put(foreignIds[index].value));
      expect(hidden, `${name} ${path}`).toEqual(
        await answer(caller, name, put(randomUUID())),
      );
      if (!endpoints[name].route.startsWith("GET"))
        expect(hidden.status, `${name} ${path}`).toMatch(/404|422/);
    }
  }
});

test("a record hidden within the school answers exactly as one that does not exist", async ({
  world,
}) => {
  const { home, answer } = world;
  for (const [name, input] of Object.entries(home.inputs))
    for (const caller of ["classmate", "unrelated"].filter(
      (each) => input.id && expected[name][each] === "404",
    ))
      expect(await answer(caller, name, input), `${name} as ${caller}`).toEqual(
        await answer(caller, name, { ...input, id: randomUUID() }),
      );
});
