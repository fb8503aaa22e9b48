import { expect, idsOf, refusalOf, test } from "../support/harness";

test("a request takes the lowest free chair and reaches the preceptor's Home", async ({
  ana,
  ben,
  preceptor,
  session,
}) => {
  await ben.book(session, { chairNumber: 1 });
  const booking = await ana.book(session, {
    note: " Nervous patient ",
    planStepIds: [ana.case.planSteps[1].id],
  });
  expect(booking).toMatchObject({
    status: "requested",
    chairNumber: 2,
    note: "Nervous patient",
    plannedSteps: [{ procedureCode: "D3330" }],
  });
  expect(idsOf((await preceptor.getHome()).requests)).toContain(booking.id);
});

test("an undecided request holds the last slot", async ({
  school,
  ana,
  ben,
}) => {
  const session = await school.addSession({ capacity: 1 });
  await ana.book(session);
  expect(await refusalOf(ben.book(session))).toEqual({
    status: 409,
    code: "slot_unavailable",
    detail: "Slot no longer available",
  });
});

test("of two requests at once for the last slot, one wins", async ({
  school,
  ana,
  ben,
}) => {
  const session = await school.addSession({ capacity: 1 });
  const refusals = await Promise.all(
    [ana, ben].map((student) => refusalOf(student.book(session))),
  );
  expect(refusals.filter(Boolean)).toMatchObject([{ status: 409 }]);
});

test("chairs run to the clinic's chair count, not the session's capacity", async ({
  ana,
  ben,
  session,
}) => {
  await expect(ana.book(session, { chairNumber: 21 })).toBeRefused(
    "no_such_chair",
    "chairNumber",
  );
  expect(await ana.book(session, { chairNumber: 20 })).toMatchObject({
    chairNumber: 20,
  });
  await expect(ben.book(session, { chairNumber: 20 })).toBeRefused(
    "slot_unavailable",
  );
});

test("a chair is taken across overlapping sessions of one clinic", async ({
  school,
  ana,
  ben,
  session,
}) => {
  const later = await school.addSession({ from: "11:00", to: "14:00" });
  await ana.book(session);
  await expect(ben.book(later, { chairNumber: 1 })).toBeRefused(
    "slot_unavailable",
  );
  expect(await ben.book(later)).toMatchObject({ chairNumber: 2 });
});

test("a student at 9–12 is refused 11–2 and accepted at 12–3", async ({
  school,
  ana,
  session,
}) => {
  await ana.book(session);
  await expect(
    ana.book(await school.addSession({ from: "11:00", to: "14:00" })),
  ).toBeRefused("overlap", "sessionId");
  expect(
    await ana.book(await school.addSession({ from: "12:00", to: "15:00" })),
  ).toMatchObject({ chairNumber: 1 });
});

test("a student has one live booking in a session, and may book again after a cancel or a decline", async ({
  school,
  ana,
  preceptor,
}) => {
  const session = await school.addSession({ capacity: 1 });
  const first = await ana.book(session);
  await expect(
    ana.book(session, { caseId: (await school.addCase(ana)).id }),
  ).toBeRefused("already_booked");
  await ana.cancelBooking({ id: first.id });
  await preceptor.declineBooking({ id: (await ana.book(session)).id });
  expect(await ana.book(session)).toMatchObject({ status: "requested" });
});

test("a cancelled, started or ended session takes no request", async ({
  school,
  admin,
  ana,
  clock,
  session,
}) => {
  const cancelled = await admin.cancelSession({
    id: (await school.addSession({ day: "2027-03-11" })).id,
  });
  await expect(ana.book(cancelled)).toBeRefused("session_cancelled");
  clock.set("2027-03-10 09:00");
  await expect(ana.book(session)).toBeRefused("session_started");
  clock.set("2027-03-10 12:00");
  await expect(ana.book(session)).toBeRefused("session_ended");
});

test("the case must be the student's own and active, and the steps its own", async ({
  admin,
  ana,
  ben,
  session,
}) => {
  await expect(ana.book(session, { caseId: ben.case.id })).toBeRefused(
    "not_found",
  );
  await expect(
    ana.book(session, { planStepIds: [ben.case.planSteps[0].id] }),
  ).toBeRefused("step_unavailable", "planStepIds");
  await admin.closeCase({ id: ana.case.id });
  await expect(ana.book(session)).toBeRefused("case_ended", "caseId");
});

test("deciding twice is a 422 that names who decided", async ({
  admin,
  preceptor,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  expect(await preceptor.approveBooking({ id })).toMatchObject({
    status: "approved",
    decidedByName: "Dr. Okafor",
  });
  expect(await refusalOf(admin.declineBooking({ id }))).toMatchObject({
    status: 422,
    detail: "This booking was already approved by Dr. Okafor.",
  });
  expect(await ana.notices()).toContain(
    "Dr. Okafor approved your chair: Clinic A, Wed, Mar 10, 9:00 AM",
  );
});

test("a decline carries its reason and frees the chair", async ({
  admin,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  await admin.declineBooking({ id, reason: "Needs a radiograph first" });
  expect(await ana.getSession({ id: session.id })).toMatchObject({
    bookedCount: 0,
    takenChairs: [],
    ownBooking: null,
    bookings: [{ status: "declined", reason: "Needs a radiograph first" }],
  });
});

test("a case's own preceptor sees a booking in another's session but cannot decide it", async ({
  school,
  ana,
  otherPreceptor,
  session,
}) => {
  const patientCase = await school.addCase(ana, {
    preceptorId: otherPreceptor.id,
  });
  const { id } = await ana.book(session, { caseId: patientCase.id });
  expect(await otherPreceptor.getBooking({ id })).toMatchObject({ id });
  await expect(otherPreceptor.approveBooking({ id })).toBeRefused("forbidden");
});

test("staff book for a student, already approved, even once the session is under way", async ({
  admin,
  ana,
  clock,
  session,
}) => {
  clock.set("2027-03-10 10:00");
  expect(
    await admin.requestBooking({ sessionId: session.id, caseId: ana.case.id }),
  ).toMatchObject({ studentId: ana.id, status: "approved" });
  expect(await ana.mail()).toMatchObject([
    { subject: "A chair was booked for you" },
  ]);
});

test("staff move a booking to a free chair only", async ({
  preceptor,
  ana,
  ben,
  session,
}) => {
  const { id } = await ana.book(session);
  await ben.book(session);
  await expect(preceptor.changeChair({ id, chairNumber: 2 })).toBeRefused(
    "slot_unavailable",
  );
  expect(await preceptor.changeChair({ id, chairNumber: 7 })).toMatchObject({
    chairNumber: 7,
  });
  expect((await ana.notices())[0]).toContain("moved you to another chair");
});

test("a student sees other chairs only as taken", async ({
  ana,
  ben,
  session,
}) => {
  const own = await ana.book(session);
  await ben.book(session);
  const seen = await ana.getSession({ id: session.id });
  expect(seen).toMatchObject({
    takenChairs: [1, 2],
    bookedCount: 2,
    bookings: [{ id: own.id }],
    ownBooking: { id: own.id },
  });
  expect(JSON.stringify(seen)).not.toMatch(
    new RegExp(`${ben.id}|Ben|${ben.case.id}`),
  );
});

test("bookings are filtered by session, case and status", async ({
  school,
  admin,
  ana,
  ben,
  session,
}) => {
  const approved = await admin.approveBooking({
    id: (await ana.book(session)).id,
  });
  const later = await ben.book(await school.addSession({ day: "2027-03-11" }));
  expect(idsOf(await admin.listBookings({ sessionId: session.id }))).toEqual([
    approved.id,
  ]);
  expect(idsOf(await admin.listBookings({ status: "requested" }))).toEqual([
    later.id,
  ]);
  expect(idsOf(await admin.listBookings({ caseId: ben.case.id }))).toEqual([
    later.id,
  ]);
});

test("open slots are the earliest sessions that the student could book", async ({
  school,
  ana,
  ben,
  session,
}) => {
  const overlapping = await school.addSession({ from: "11:00", to: "14:00" });
  const free = await school.addSession({ day: "2027-03-12" });
  await ben.book(await school.addSession({ day: "2027-03-11", capacity: 1 }));
  const booking = await ana.book(session);
  expect(idsOf(await ana.listOpenSlots())).toEqual([free.id]);
  expect(
    idsOf(await ana.listOpenSlots({ movingBookingId: booking.id })),
  ).toEqual([overlapping.id, free.id]);
});

test("open slots are found behind a long run of sessions that do not fit", async ({
  school,
  admin,
  ana,
}) => {
  await admin.createSeries(
    school.seriesFields({
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      lastDate: "2027-05-20",
      cohortYears: [2030],
    }),
  );
  const free = await school.addSession({ day: "2027-05-21" });
  expect(idsOf(await ana.listOpenSlots())).toEqual([free.id]);
});
