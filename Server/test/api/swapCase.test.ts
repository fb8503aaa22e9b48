import { expect, test } from "../support/harness";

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
