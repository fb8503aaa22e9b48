import { COMPLAINT, expect, PLAN, test } from "../support/harness";

const WALK_IN = {
  caseCode: "W-1",
  discipline: "Urgent care",
  chiefComplaint: COMPLAINT,
  planSteps: PLAN,
};

test("the session's preceptor opens a case for the student on duty, who logs it in that session", async ({
  school,
  preceptor,
  ana,
  clock,
  session,
}) => {
  const { id } = await school.addDuty(ana);
  clock.set("2027-03-10 12:30");
  const of = await preceptor.openWalkIn({ id, ...WALK_IN });
  expect(of).toMatchObject({
    studentId: ana.id,
    preceptorId: preceptor.id,
    visits: [{ id }],
  });
  const entry = await ana.log({ of, sessionId: session.id });
  expect((await preceptor.getQueue()).entries.items).toMatchObject([
    { id: entry.id },
  ]);
  expect(
    await preceptor.openWalkIn({ id, ...WALK_IN, caseCode: "W-2" }),
  ).toMatchObject({ studentId: ana.id });
});

test("another case lists a duty only once work on it is logged there", async ({
  school,
  ana,
  clock,
  session,
}) => {
  const { id } = await school.addDuty(ana);
  clock.set("2027-03-10 12:30");
  expect((await ana.getCase({ id: ana.case.id })).visits).toEqual([]);
  await ana.log({ sessionId: session.id });
  expect((await ana.getCase({ id: ana.case.id })).visits).toMatchObject([
    { id },
  ]);
});

test("a walk-in needs a duty that still stands", async ({
  school,
  admin,
  preceptor,
  ana,
  ben,
  session,
}) => {
  await expect(
    preceptor.openWalkIn({ id: (await ben.book(session)).id, ...WALK_IN }),
  ).toBeRefused("not_a_duty");
  const { id } = await school.addDuty(ana);
  await admin.cancelBooking({ id });
  await expect(preceptor.openWalkIn({ id, ...WALK_IN })).rejects.toThrow(
    "cancelled",
  );
});
