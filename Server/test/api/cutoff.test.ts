import { expect, test } from "../support/harness";

test.for(["requested", "approved"])(
  "a student cancels a booking that is %s until the cutoff, and not from then on",
  async (status, { ana, ben, preceptor, clock, session }) => {
    const [early, late] = [await ana.book(session), await ben.book(session)];
    if (status === "approved")
      for (const { id } of [early, late])
        await preceptor.approveBooking({ id });
    clock.set("2027-03-09 08:59");
    expect(await ana.cancelBooking({ id: early.id })).toMatchObject({
      status: "cancelled",
    });
    clock.set("2027-03-09 09:00");
    await expect(ben.cancelBooking({ id: late.id })).toBeRefused(
      "inside_cutoff",
    );
  },
);

test("staff cancel inside the cutoff, but not once the session has ended", async ({
  ana,
  ben,
  admin,
  preceptor,
  clock,
  session,
}) => {
  const [first, second] = [await ana.book(session), await ben.book(session)];
  clock.set("2027-03-09 23:00");
  await preceptor.cancelBooking({ id: first.id, reason: "Patient is ill" });
  expect(await ana.mail()).toMatchObject([
    { subject: "A booking was cancelled" },
  ]);
  clock.set("2027-03-10 12:00");
  await expect(admin.cancelBooking({ id: second.id })).toBeRefused(
    "session_ended",
  );
});

test("the cutoff is the school's own, and a preceptor hears of an approved chair given up", async ({
  school,
  ana,
  preceptor,
  clock,
  session,
}) => {
  await school.setRules({ bookingCutoffHours: 0 });
  const { id } = await preceptor.approveBooking({
    id: (await ana.book(session)).id,
  });
  clock.set("2027-03-10 08:59");
  await ana.cancelBooking({ id });
  expect((await preceptor.notices())[0]).toContain(
    "Ana Moreno gave up a chair",
  );
});
