import { expect, test } from "../support/harness";

const MARCH = { from: "2027-03-01", to: "2027-03-31" };

test("chair use adds up each school week, without cancelled sessions", async ({
  school,
  admin,
  ana,
  ben,
  session,
}) => {
  const sundayNight = await school.addSession({
    day: "2027-03-14",
    from: "21:00",
    to: "23:00",
    capacity: 1,
  });
  await school.addSession({ day: "2027-03-15" });
  await admin.cancelSession({
    id: (await school.addSession({ day: "2027-03-16" })).id,
  });
  await ana.book(session);
  await ana.book(sundayNight);
  await ben.wait(sundayNight);
  expect((await admin.getChairUse(MARCH)).items).toMatchObject([
    { weekStart: "2027-03-08", offered: 5, booked: 2, waitlisted: 1 },
    { weekStart: "2027-03-15", offered: 4, booked: 0, waitlisted: 0 },
  ]);
});

test("in the export, a name that begins with = opens as text", async ({
  school,
  admin,
}) => {
  await school.addSession({
    clinicId: (await school.addClinic({ name: "=SUM(1,2)" })).id,
  });
  expect(await admin.exportChairUse(MARCH)).toBe(
    '\uFEFFClinic,Week of,Offered,Booked,Waitlisted,Seen,Patient no-show,Patient cancelled,Student absent\r\n"\'=SUM(1,2)",2027-03-08,4,0,0,0,0,0,0\r\n',
  );
});

test("the day sheet lists live bookings by chair, and gives a preceptor their own sessions", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
  ana,
  ben,
  cy,
  session,
}) => {
  await school.addSession({
    from: "13:00",
    to: "16:00",
    preceptorIds: [otherPreceptor.id],
  });
  await ana.book(session, { chairNumber: 5 });
  await ben.book(session);
  await cy.cancelBooking({ id: (await cy.book(session)).id });
  expect((await admin.getDaySheet({ date: "2027-03-10" })).items).toHaveLength(
    2,
  );
  expect(
    (await preceptor.getDaySheet({ date: "2027-03-10" })).items,
  ).toMatchObject([
    {
      id: session.id,
      bookings: [{ studentName: "Ben Osei" }, { studentName: "Ana Moreno" }],
    },
  ]);
});
