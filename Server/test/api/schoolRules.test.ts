import { expect, ref, test } from "../support/harness";

test("the optional rules are off by default", async ({ school, admin }) => {
  expect(await admin.getSchool()).toMatchObject({
    bookingCutoffHours: 24,
    bookingOpensDays: null,
    weeklyBookingLimit: null,
  });
  expect(school.clinic.autoApprove).toBe(false);
});

test("booking opens at the session's own clock time, across a clock change too", async ({
  school,
  ana,
  clock,
}) => {
  await school.setRules({ bookingOpensDays: 7 });
  const session = await school.addSession({ day: "2027-03-17" });
  clock.set("2027-03-10 08:59");
  await expect(ana.book(session)).toBeRefused("not_open_yet");
  clock.set("2027-03-10 09:00");
  expect(await ana.book(session)).toMatchObject({ status: "requested" });
});

test("the weekly limit counts Monday to Sunday in school time, and a move within the week fits", async ({
  school,
  ana,
  session,
}) => {
  await school.setRules({ weeklyBookingLimit: 1 });
  const sundayNight = await school.addSession({
    day: "2027-03-14",
    from: "21:00",
    to: "23:00",
  });
  const { id } = await ana.book(session);
  await expect(ana.book(sundayNight)).toBeRefused("weekly_limit");
  await ana.book(await school.addSession({ day: "2027-03-15" }));
  expect(
    await ana.moveBooking({ id, sessionId: sundayNight.id }),
  ).toMatchObject({ sessionId: sundayNight.id });
});

test("a session for a class year refuses other students, but staff may seat them", async ({
  school,
  admin,
  ana,
}) => {
  const session = await school.addSession({ cohortYears: [2029] });
  await expect(ana.book(session)).toBeRefused("other_class");
  await (await school.addStudent("Junior", 2029)).book(session);
  expect(
    await admin.requestBooking({ sessionId: session.id, caseId: ana.case.id }),
  ).toMatchObject({ chairNumber: 2 });
});

test("a clinic with automatic approval approves at once", async ({
  school,
  admin,
  ana,
  session,
}) => {
  await admin.editClinic({ ...ref(school.clinic), autoApprove: true });
  expect(await ana.book(session)).toMatchObject({
    status: "approved",
    decidedByName: null,
  });
});
