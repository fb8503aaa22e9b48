import { expect, idsOf, test } from "../support/harness";

const AWAY = {
  reason: "Externship",
  firstDate: "2027-03-08",
  lastDate: "2027-03-10",
};

test("time away blocks booking through its last day in school time", async ({
  school,
  admin,
  ana,
}) => {
  await ana.addTimeAway({ ...AWAY, studentId: ana.id });
  const evening = await school.addSession({ from: "20:00", to: "22:00" });
  await expect(ana.book(evening)).toBeRefused("away");
  await expect(
    admin.requestBooking({ sessionId: evening.id, caseId: ana.case.id }),
  ).toBeRefused("away");
  expect(
    await ana.book(await school.addSession({ day: "2027-03-11" })),
  ).toMatchObject({ status: "requested" });
});

test("bookings on those days stay, and are listed as collisions", async ({
  school,
  ana,
  session,
}) => {
  const booking = await ana.book(session);
  await ana.book(await school.addSession({ day: "2027-03-11" }));
  expect(
    (await ana.addTimeAway({ ...AWAY, studentId: ana.id })).collisions,
  ).toEqual([booking]);
});

test("a student cannot lift what the school set", async ({ admin, ana }) => {
  const { id } = await admin.addTimeAway({ ...AWAY, studentId: ana.id });
  await expect(ana.removeTimeAway({ id })).toBeRefused("set_by_school");
  await admin.removeTimeAway({ id });
  expect(idsOf(await ana.listTimeAway())).toEqual([]);
});
