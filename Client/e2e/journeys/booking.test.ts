import { expect } from "vitest";
import { MONDAY, morningOf, TUESDAY } from "../support/calendar";
import { PHONE, ROUTED, test } from "../support/journey";
import { STEP } from "../support/school";

const NOTE = "Note for the preceptor (optional)";

test("three taps on a phone book a chair", async ({
  open,
  school,
  student,
  session,
  patientCase,
}) => {
  await school.addCase(student);
  const app = await open(student, `schedule?date=${MONDAY}`, {
    viewport: PHONE,
  });
  await app.row(session.clinicName).tap();
  await app.option(patientCase.caseCode).tap();
  await app.button("Request next free chair").tap();

  await expect(app.text("The chair is held for you")).toBeVisible();
  expect(await school.bookingsIn(session)).toMatchObject([
    { chairNumber: 1, caseId: patientCase.id },
  ]);
});

test("the last of 200 chairs can be booked on a phone", async ({
  open,
  school,
  student,
  preceptor,
  patientCase,
}) => {
  const session = await school.addSession(
    await school.addClinic(200),
    preceptor,
    { capacity: 200 },
  );
  const app = await open(
    student,
    `sessions/${session.id}?caseId=${patientCase.id}`,
    { viewport: PHONE },
  );
  await app.tap("Show all 200 chairs");
  await app.chair(200).click();
  expect((await app.chair(200).boundingBox())?.width).toBeGreaterThanOrEqual(
    48,
  );
  await app.tap("Request chair 200");

  await expect(app.text("The chair is held for you")).toBeVisible();
  await expect(app.chair(200)).toBeChecked();
});

test("the preceptor sees the planned steps and the note of a request", async ({
  open,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  const app = await open(
    student,
    `sessions/${session.id}?caseId=${patientCase.id}`,
  );
  await app.option(`${STEP.procedureCode} ${STEP.description}`).click();
  await app.fill({ [NOTE]: "Needs the wide door." });
  await app.tap("Request next free chair");
  await app.announcement("Request sent").waitFor();

  const staff = await open(preceptor, `sessions/${session.id}`);
  await expect(staff.row(student.fullName, STEP.description)).toBeVisible();
  await expect(staff.text("Needs the wide door.")).toBeVisible();
});

test("a chair lost to someone else keeps the choices and offers the next", async ({
  open,
  school,
  student,
  session,
  patientCase,
}) => {
  const rival = await school.addCase(await school.addMember("student"));
  const app = await open(student, `sessions/${session.id}`, ROUTED);
  await app.chair(1).click();
  await app.fill({ [NOTE]: "Second visit." });
  await app.page.route(
    "**/bookings",
    (route) => school.book(session, rival).then(() => route.continue()),
    { times: 1 },
  );
  await app.tap("Request chair 1");

  await expect(app.alert("Slot no longer available")).toBeVisible();
  await expect(app.chair(1)).toBeDisabled();
  await app.tap("Request next free chair");
  await expect(app.text("The chair is held for you")).toBeVisible();
  expect(await school.bookingsIn(session)).toContainEqual(
    expect.objectContaining({
      chairNumber: 2,
      caseId: patientCase.id,
      note: "Second visit.",
    }),
  );
});

test("Next free chair passes over a full session", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
  patientCase,
}) => {
  await school.seatSomeone(
    await school.addSession(clinic, preceptor, { capacity: 1 }),
  );
  const free = await school.addSession(clinic, preceptor, { day: TUESDAY });
  const app = await open(student, "schedule", { viewport: PHONE });
  await app.tap("Next free chair");
  await app.heading("Next free chair").waitFor();
  await app.choose("Clinic", clinic.name);
  await expect(app.row(clinic.name, morningOf(TUESDAY))).toBeVisible();
  await expect(app.row(clinic.name, morningOf(MONDAY))).not.toBeVisible();

  await app.row(clinic.name, morningOf(TUESDAY)).click();
  await app.tap("Request next free chair");
  await app.announcement("Request sent").waitFor();
  expect(await school.bookingsIn(free)).toMatchObject([
    { caseId: patientCase.id },
  ]);
});

test("a booking moves in one step, and stays where the move is refused", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const target = await school.addSession(clinic, preceptor, {
    day: TUESDAY,
    capacity: 1,
  });
  const app = await open(student, `sessions/${session.id}`, {
    ...ROUTED,
    viewport: PHONE,
  });
  await app.tap("Move");
  await app.choose("Clinic", clinic.name);
  const rival = await school.addCase(await school.addMember("student"));
  await app.page.route(
    "**/bookings/*/move",
    (route) => school.book(target, rival).then(() => route.continue()),
    { times: 1 },
  );
  await app.row(clinic.name, morningOf(TUESDAY)).click();
  await app.tap("Move booking");
  await expect(app.text("Slot no longer available")).toBeVisible();
  expect(await school.bookingsIn(session)).toMatchObject([
    { status: "approved" },
  ]);

  const [taken] = await school.bookingsIn(target);
  await school.admin.api("cancelBooking", { id: taken!.id, body: {} });
  await app.page.reload();
  await app.choose("Clinic", clinic.name);
  await app.row(clinic.name, morningOf(TUESDAY)).click();
  await app.tap("Move booking");
  await expect(app.text("The chair is held for you")).toBeVisible();
  expect(await school.bookingsIn(session)).toMatchObject([
    { status: "cancelled", cancelCause: "moved" },
  ]);
});

test("a student swaps the case in their chair, and the preceptor is told", async ({
  open,
  school,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const other = await school.addCase(student);
  const app = await open(student, `sessions/${session.id}`);
  await app.row("Swap the case").click();
  await app.dialog.option(other.caseCode).click();
  await app.dialog.tap("Use this case");
  await expect(app.row(other.caseCode)).toBeVisible();

  const home = await open(preceptor);
  await home.row(`put case ${other.caseCode} in a booked chair`).click();
  await expect(home.heading(session.clinicName)).toBeVisible();
});

test("staff book a chair for a student, then move them to another", async ({
  open,
  school,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  const app = await open(preceptor, `sessions/${session.id}`);
  await app.chair(5).click();
  await app.dialog.choose("Student", student.fullName);
  await expect(app.dialog.option(patientCase.caseCode)).toBeChecked();
  await app.dialog.tap("Book chair");
  await expect(app.row(student.fullName, "Chair 5", "Approved")).toBeVisible();

  await app.tap(`Booking of ${student.fullName}`);
  await app.dialog.tap("Move to another chair");
  await app.dialog.chair(9).click();
  await expect(app.row(student.fullName, "Chair 9", "Approved")).toBeVisible();
  expect(await school.bookingsIn(session)).toMatchObject([{ chairNumber: 9 }]);
});

test("the first on a waitlist gets a freed chair, with a notice and an e-mail", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
  patientCase,
}) => {
  const session = await school.addSession(clinic, preceptor, { capacity: 1 });
  const held = await school.seatSomeone(session);
  const app = await open(student, `sessions/${session.id}`);
  await app.tap("Join the waitlist");
  await app.tap("Leave the waitlist");
  await app.tap("Join the waitlist");
  await expect(app.text("You are no. 1 on the waitlist.")).toBeVisible();

  const staff = await open(preceptor, `sessions/${session.id}`);
  await expect(staff.text(`1. ${student.fullName}`)).toBeVisible();
  await staff.tap(`Booking of ${held.studentName}`);
  await staff.dialog.tap("Cancel booking");
  await staff.dialog.heading("Cancel this booking?").waitFor();
  await staff.dialog.tap("Cancel booking");
  await expect(staff.button(`Approve ${student.fullName}`)).toBeVisible();

  await app.visit((await school.letterTo(student, "A chair opened up")).link);
  await expect(app.text("The chair is held for you")).toBeVisible();
  await expect(app.row(patientCase.caseCode)).toBeVisible();
  await app.tab("Home").click();
  await expect(app.row("A chair opened up and is held for you")).toBeVisible();
});

test("a preceptor books the next visit from the chair of one that has ended", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
  patientCase,
  session,
}) => {
  const today = await school.addSessionSoon(clinic, preceptor);
  const { id } = await school.book(today, patientCase);
  await student.api("endVisit", { id, body: { outcome: "seen" } });
  const app = await open(preceptor, `sessions/${today.id}/board`);
  await app.row(student.fullName).click();
  await app.dialog.tap("Book again");
  await app.row(morningOf(MONDAY), "4 free").click();
  await app.dialog.tap("Book chair");

  await expect(app.announcement("Chair booked")).toBeVisible();
  expect(await school.bookingsIn(session)).toMatchObject([
    { caseId: patientCase.id, status: "approved" },
  ]);
});
