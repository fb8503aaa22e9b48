import { expect, ref, test as base } from "../support/harness";

const test = base.extend({
  visit: async ({ ana, session }, provide) => provide(await ana.book(session)),
});
const IN_SESSION = "2027-03-10 09:00";

test("calls queue by waiting time, and a student sees only their own place", async ({
  preceptor,
  ana,
  ben,
  clock,
  session,
  visit,
}) => {
  const other = await ben.book(session);
  clock.set(IN_SESSION);
  const first = await ben.callForCheck({ id: other.id, kind: "start" });
  const second = await ana.callForCheck({ id: visit.id, kind: "start" });
  expect([first.position, second.position]).toEqual([1, 2]);
  await expect(ana.callForCheck({ id: visit.id, kind: "step" })).toBeRefused(
    "already_waiting",
  );
  await preceptor.deferCheck({ id: first.id, comment: "Take the pressure" });
  expect((await ana.getSession({ id: session.id })).calls).toMatchObject([
    { id: second.id, position: 1 },
  ]);
  expect((await preceptor.getSession({ id: session.id })).calls).toMatchObject([
    { status: "not_yet", comment: "Take the pressure", position: null },
    { status: "waiting" },
  ]);
  expect((await ben.getBooking({ id: other.id })).status).toBe("requested");
});

test("passing a check approves the request, and a second answer is told who answered", async ({
  preceptor,
  ana,
  clock,
  visit,
}) => {
  clock.set(IN_SESSION);
  const { id } = await ana.callForCheck({ id: visit.id, kind: "start" });
  await preceptor.passCheck({ id });
  expect((await ana.getBooking({ id: visit.id })).status).toBe("approved");
  await expect(ana.withdrawCall({ id })).rejects.toThrow(
    "Dr. Okafor already answered",
  );
});

test("nobody passes their own check, even after a change of role", async ({
  server,
  admin,
  ana,
  clock,
  session,
  visit,
}) => {
  await server.sql("update users set role = 'preceptor' where id = $1", ana.id);
  await admin.editSession({ ...ref(session), preceptorIds: [ana.id] });
  await server.sql("update users set role = 'student' where id = $1", ana.id);
  clock.set(IN_SESSION);
  const { id } = await ana.callForCheck({ id: visit.id, kind: "start" });
  await server.sql("update users set role = 'preceptor' where id = $1", ana.id);
  await expect(ana.passCheck({ id })).toBeRefused("own_work");
});

test.for([
  ["2027-03-10 07:59", "too_early"],
  ["2027-03-10 14:00", "session_ended"],
])(
  "a call at %s is refused as %s",
  async ([time, code], { ana, clock, visit }) => {
    clock.set(time);
    await expect(ana.callForCheck({ id: visit.id, kind: "start" })).toBeRefused(
      code,
    );
  },
);

test("deciding the entry answers its final check", async ({
  preceptor,
  ana,
  clock,
  session,
  visit,
}) => {
  clock.set(IN_SESSION);
  const callFinal = () => ana.callForCheck({ id: visit.id, kind: "final" });
  const entry = await ana.log({ sessionId: session.id });
  await callFinal();
  const returned = await preceptor.returnEntry({
    ...ref(entry),
    reviewComment: "More",
  });
  await callFinal();
  await preceptor.approveEntry(
    ref(await ana.resubmitEntry({ ...ref(returned), notes: "More" })),
  );
  expect(await preceptor.getSession({ id: session.id })).toMatchObject({
    calls: [{ status: "not_yet" }, { status: "passed" }],
    entries: [{ id: entry.id, status: "approved" }],
  });
});

test("signing the last corrected entry passes the final check that its return deferred", async ({
  preceptor,
  ana,
  clock,
  session,
  visit,
}) => {
  clock.set(IN_SESSION);
  const calls = async () =>
    (await preceptor.getSession({ id: session.id })).calls;
  const first = await ana.log({ sessionId: session.id });
  const second = await ana.log({ sessionId: session.id, step: 1 });
  await ana.callForCheck({ id: visit.id, kind: "final" });
  const returned = await preceptor.returnEntry({
    ...ref(first),
    reviewComment: "More",
  });
  await preceptor.approveEntry(ref(second));
  expect(await calls()).toMatchObject([{ status: "not_yet" }]);
  await preceptor.approveEntry(
    ref(await ana.resubmitEntry({ ...ref(returned), notes: "More" })),
  );
  expect(await calls()).toMatchObject([{ status: "passed" }]);
});

test.for(["patient_no_show", "patient_cancelled", "student_absent"])(
  "a visit with a logged procedure cannot end as %s",
  async (outcome, { preceptor, ana, clock, session, visit: { id } }) => {
    clock.set(IN_SESSION);
    const entry = await ana.log({ sessionId: session.id });
    await expect(preceptor.endVisit({ id, outcome })).toBeRefused(
      "work_logged",
    );
    await ana.withdrawEntry(ref(entry));
    expect(await preceptor.endVisit({ id, outcome })).toMatchObject({
      outcome,
    });
  },
);

test.for(["cancelBooking", "endVisit", "swapBookingCase"])(
  "%s takes a waiting call off the board",
  async (action, { school, admin, preceptor, ana, clock, visit }) => {
    clock.set(IN_SESSION);
    const { id } = await ana.callForCheck({ id: visit.id, kind: "start" });
    await admin[action]({
      id: visit.id,
      outcome: "seen",
      caseId: (await school.addCase(ana)).id,
    });
    await expect(preceptor.passCheck({ id })).rejects.toThrow("taken back");
  },
);

test("an outcome ends the visit, can be taken back, and joins the chair-use chart", async ({
  admin,
  ana,
  clock,
  visit: { id },
}) => {
  await expect(ana.endVisit({ id, outcome: "seen" })).toBeRefused("too_early");
  clock.set(IN_SESSION);
  await ana.endVisit({ id, outcome: "patient_no_show" });
  await expect(ana.callForCheck({ id, kind: "start" })).toBeRefused(
    "visit_ended",
  );
  expect(
    (await admin.getChairUse({ from: "2027-03-10", to: "2027-03-10" })).items,
  ).toMatchObject([
    { seen: 0, patientNoShow: 1, patientCancelled: 0, studentAbsent: 0 },
  ]);
  await ana.endVisit({ id, outcome: null });
  expect(await ana.callForCheck({ id, kind: "start" })).toMatchObject({
    status: "waiting",
  });
});

test("another patient in the chair clears a no-show, but nothing a student does clears their absence", async ({
  school,
  preceptor,
  ana,
  clock,
  visit: { id },
}) => {
  clock.set(IN_SESSION);
  await ana.endVisit({ id, outcome: "patient_no_show" });
  expect(
    await ana.swapBookingCase({ id, caseId: (await school.addCase(ana)).id }),
  ).toMatchObject({ outcome: null });
  await preceptor.endVisit({ id, outcome: "student_absent" });
  await expect(ana.endVisit({ id, outcome: "seen" })).toBeRefused("staff_only");
  expect(await ana.swapBookingCase({ id, caseId: ana.case.id })).toMatchObject({
    outcome: "student_absent",
  });
});

test("a waiting call is on the Home of its student and of the session's preceptor only", async ({
  preceptor,
  otherPreceptor,
  ana,
  ben,
  clock,
  visit,
}) => {
  clock.set(IN_SESSION);
  const { id } = await ana.callForCheck({ id: visit.id, kind: "start" });
  for (const person of [ana, preceptor])
    expect((await person.getHome()).calls).toMatchObject([
      { id, position: 1, studentName: "Ana Moreno" },
    ]);
  for (const person of [ben, otherPreceptor])
    expect((await person.getHome()).calls).toEqual([]);
});

test("a visit that has ended is no longer the case's next visit", async ({
  ana,
  clock,
  visit,
}) => {
  clock.set(IN_SESSION);
  await ana.endVisit({ id: visit.id, outcome: "patient_no_show" });
  expect((await ana.listCases({ attention: "no_visit" })).items).toMatchObject([
    { id: ana.case.id, nextVisit: null },
  ]);
});
