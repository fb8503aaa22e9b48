import { expect, ref, test } from "../support/harness";

test("a student swaps the case inside the cutoff, keeping the chair, and the preceptor is told", async ({
  school,
  ana,
  preceptor,
  clock,
  session,
}) => {
  const { id } = await preceptor.approveBooking({
    id: (
      await ana.book(session, {
        note: "About the first patient",
        chairNumber: 5,
      })
    ).id,
  });
  const next = await school.addCase(ana);
  clock.set("2027-03-10 08:30");
  expect(await ana.swapBookingCase({ id, caseId: next.id })).toMatchObject({
    caseId: next.id,
    chairNumber: 5,
    status: "approved",
    note: null,
  });
  expect((await preceptor.notices())[0]).toContain(
    `Ana Moreno put case ${next.caseCode} in a booked chair`,
  );
  await expect(preceptor.getCase({ id: ana.case.id })).toBeRefused("not_found");
});

test("a logged procedure keeps its case in the chair until it is withdrawn", async ({
  school,
  ana,
  clock,
  session,
}) => {
  const { id, caseId } = await ana.book(session);
  const swap = { id, caseId: (await school.addCase(ana)).id };
  clock.set("2027-03-10 10:00");
  const entry = await ana.log({ sessionId: session.id });
  await expect(ana.swapBookingCase(swap)).toBeRefused("work_logged", "caseId");
  const step = ana.case.planSteps[1];
  expect(
    await ana.swapBookingCase({ id, caseId, planStepIds: [step.id] }),
  ).toMatchObject({ caseId, plannedSteps: [{ id: step.id }] });
  await ana.withdrawEntry(ref(entry));
  expect(await ana.swapBookingCase(swap)).toMatchObject(swap);
});

test("the new case must be an active one of the same student", async ({
  school,
  admin,
  ana,
  ben,
  session,
}) => {
  const { id } = await ana.book(session);
  const closed = await admin.closeCase({ id: (await school.addCase(ana)).id });
  await expect(ana.swapBookingCase({ id, caseId: closed.id })).toBeRefused(
    "case_ended",
    "caseId",
  );
  await expect(admin.swapBookingCase({ id, caseId: ben.case.id })).toBeRefused(
    "other_student",
    "caseId",
  );
});
