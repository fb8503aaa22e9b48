import { expect, idsOf, ref, test } from "../support/harness";

const SNOW = { name: "Snow", firstDate: "2027-03-10", lastDate: "2027-03-10" };
const statusOf = async (admin, { id }) =>
  (await admin.getSession({ id })).status;

test("closing a day cancels its sessions and bookings in one action, and blocks new ones", async ({
  school,
  admin,
  ana,
  session,
}) => {
  const nextDay = await school.addSession({ day: "2027-03-11" });
  const { id } = await ana.book(session);
  expect(await admin.previewClosure(SNOW)).toMatchObject({
    sessionCount: 1,
    bookingCount: 1,
  });
  const closure = await admin.createClosure(SNOW);
  expect(await ana.getBooking({ id })).toMatchObject({ status: "cancelled" });
  expect(await ana.mail()).toMatchObject([{ subject: "The clinic is closed" }]);
  expect(await statusOf(admin, nextDay)).toBe("scheduled");
  await expect(school.addSession()).toBeRefused("closed", "start");
  expect(idsOf(await ana.listClosures({ from: "2027-03-10" }))).toEqual([
    closure.id,
  ]);
  expect(idsOf(await ana.listClosures({ from: "2027-03-11" }))).toEqual([]);
});

test("a closure's notices give the reason, the days and what to do", async ({
  school,
  admin,
  preceptor,
  ana,
  session,
}) => {
  await school.addSession({ day: "2027-03-11" });
  await ana.book(session);
  const { id } = await admin.createClosure({ ...SNOW, lastDate: "2027-03-12" });
  expect((await ana.notices())[0]).toBe(
    "Closed for Snow, so your session is cancelled: Clinic A, Wed, Mar 10, 9:00 AM. Tell any patient who was coming, and book again in Schedule",
  );
  expect((await preceptor.notices())[0]).toBe(
    "Closed for Snow, so 2 of your sessions are cancelled: Clinic A, Wed, Mar 10, 9:00 AM is the first, and the last is on Thu, Mar 11. Their students have been told, and you need do nothing",
  );
  await admin.removeClosure({ id });
  expect((await ana.notices())[0]).toMatch(/^Closed, so your session/);
});

test("a clinic's closure spares other clinics", async ({
  school,
  admin,
  session,
}) => {
  const other = await school.addSession({
    clinicId: (await school.addClinic()).id,
  });
  await admin.createClosure({ ...SNOW, clinicId: other.clinicId });
  expect([
    await statusOf(admin, session),
    await statusOf(admin, other),
  ]).toEqual(["scheduled", "cancelled"]);
});

test("a session under way is spared, and can still change its preceptor", async ({
  admin,
  otherPreceptor,
  clock,
  session,
}) => {
  clock.set("2027-03-10 10:00");
  expect(await admin.previewClosure(SNOW)).toMatchObject({
    sessionCount: 0,
    skipped: { count: 1 },
  });
  await admin.createClosure(SNOW);
  expect(
    await admin.editSession({
      ...ref(session),
      preceptorIds: [otherPreceptor.id],
    }),
  ).toMatchObject({ status: "scheduled", preceptorIds: [otherPreceptor.id] });
});

test("removing the last closure of a day reopens, empty, only what closures cancelled", async ({
  school,
  admin,
  ana,
  session,
}) => {
  await ana.book(session);
  const byHand = await admin.cancelSession({
    id: (await school.addSession({ from: "13:00", to: "16:00" })).id,
  });
  const [first, second] = [
    await admin.createClosure(SNOW),
    await admin.createClosure({ ...SNOW, name: "Ice" }),
  ];
  await admin.removeClosure({ id: first.id });
  expect(await statusOf(admin, session)).toBe("cancelled");
  await admin.removeClosure({ id: second.id });
  expect(await admin.getSession({ id: session.id })).toMatchObject({
    status: "scheduled",
    bookedCount: 0,
  });
  expect(await statusOf(admin, byHand)).toBe("cancelled");
});
