import {
  formatDay,
  schoolClock,
  schoolDay,
  type Session,
} from "@chairtime/contract";
import { expect } from "vitest";
import {
  MONDAY,
  morningOf,
  TUESDAY,
  typed,
  weeksAfter,
  ZONE,
} from "../support/calendar";
import { test } from "../support/journey";
import { COHORT_YEAR, unique } from "../support/school";

/** Well past the sample term. */
const LATER = weeksAfter(MONDAY, 30);

function startOf({ start }: Session): string {
  return `${schoolDay(start, ZONE)} ${schoolClock(start, ZONE)}`;
}

test("a new term is filled with weekly sessions that skip a closure, after a preview", async ({
  open,
  school,
  admin,
  clinic,
  preceptor,
}) => {
  const app = await open(admin, "closures/new");
  await app.fill({
    Reason: "Founders' Day",
    "First day": typed(LATER),
    "Last day": typed(LATER),
  });
  await app.choose("What closes", clinic.name);
  await app.tap("Preview");
  await app.dialog.tap("Close these days");
  await app.announcement("Closure saved").waitFor();

  await app.tap("Terms");
  await app.tap("New term");
  await app.fill({
    Name: unique("Term"),
    "First day": typed(LATER),
    "Last day": typed(weeksAfter(LATER, 1)),
  });
  await app.tap("Save term");
  await app.heading("Add weekly sessions").waitFor();
  await app.tap("Clinics and half days");
  await app.dialog.option(clinic.name).click();
  await app.dialog.tap("Add to the week");
  await app.tap("Preview");
  await expect(
    app.alert("Choose at least one preceptor.").first(),
  ).toBeVisible();
  for (const start of ["9:00 AM", "1:00 PM"])
    await app.group(start).chooseEach("Preceptors", preceptor);
  await app.tap("Preview");

  // Six weekdays of two half days, less the closed Monday.
  await expect(app.figure(10, "sessions to add")).toBeVisible();
  await expect(app.dialog.text("Closed: Founders' Day")).toBeVisible();
  expect(await school.sessionsIn(clinic)).toEqual([]);
  await app.dialog.tap("Add sessions");
  await expect(app.announcement("10 sessions added")).toBeVisible();
  expect(await school.sessionsIn(clinic)).toHaveLength(10);
});

test("a clash in the preview stops the whole plan", async ({
  open,
  school,
  admin,
  clinic,
  preceptor,
  session,
}) => {
  const app = await open(admin, `weekly-sessions?termId=${school.termId}`);
  await app.fill({ "First day": typed(MONDAY), "Last day": typed(TUESDAY) });
  await app.tap("Clinics and half days");
  await app.dialog.option(clinic.name).click();
  await app.dialog.option("Afternoon").click();
  await app.dialog.tap("Add to the week");
  await app.chooseEach("Preceptors", preceptor);
  await app.fill({ Capacity: "20" });
  await app.tap("Preview");

  await expect(app.dialog.text("leave 16 of the 20 chairs")).toBeVisible();
  await expect(app.dialog.button("Add sessions")).toBeDisabled();
  expect(await school.sessionsIn(clinic)).toMatchObject([{ id: session.id }]);
});

test("a term's week is copied into another term", async ({
  open,
  school,
  admin,
  clinic,
  preceptor,
}) => {
  const addTerm = (startDate: string) =>
    admin.api("createTerm", {
      body: {
        name: unique("Term"),
        startDate,
        endDate: weeksAfter(startDate, 2),
      },
    });
  const [source, target] = [
    await addTerm(weeksAfter(LATER, 10)),
    await addTerm(weeksAfter(LATER, 20)),
  ];
  await school.addSeries(clinic, preceptor, {
    termId: source.id,
    firstDate: source.startDate,
  });
  const app = await open(admin, `weekly-sessions?termId=${target.id}`);
  await app.tap("Copy a term's week");
  await app.dialog.option(source.name).click();
  await expect(app.button(`Preceptors: ${preceptor.fullName}`)).toBeVisible();
  await app.tap("Preview");
  await app.dialog.tap("Add sessions");

  await expect(app.announcement("3 sessions added")).toBeVisible();
  expect((await school.sessionsIn(clinic)).slice(3).map(startOf)).toEqual(
    [0, 1, 2].map((week) => `${weeksAfter(target.startDate, week)} 09:00`),
  );
});

test("editing this and the following shows the bookings affected, and tells their students", async ({
  open,
  school,
  admin,
  clinic,
  student,
  preceptor,
  patientCase,
}) => {
  const [, second, third] = await school.addSeries(clinic, preceptor);
  await school.book(third, patientCase);
  const app = await open(admin, `sessions/${second.id}`);
  await app.tap("Edit session");
  await app.fill({ Start: "8" });
  await app.option("This and the following").click();
  await app.tap("Preview");
  await expect(app.figure(2, "sessions change")).toBeVisible();
  await expect(app.figure(1, "booking affected")).toBeVisible();
  await app.dialog.tap("Save changes");
  await app.announcement("Changes saved").waitFor();

  expect(
    (await school.sessionsIn(clinic)).map(({ start }) =>
      schoolClock(start, ZONE),
    ),
  ).toEqual(["09:00", "08:00", "08:00"]);
  expect((await school.letterTo(student, "A session moved")).link).toContain(
    third.id,
  );
});

test("cancelling this and the following spares the sessions before", async ({
  open,
  school,
  admin,
  clinic,
  student,
  preceptor,
  patientCase,
}) => {
  const [, second, third] = await school.addSeries(clinic, preceptor);
  await school.book(third, patientCase);
  const app = await open(admin, `sessions/${second.id}`);
  await app.tap("Cancel session");
  await app.dialog.option("This and the following").click();
  await expect(app.figure(2, "sessions cancelled")).toBeVisible();
  await expect(app.figure(1, "booking cancelled")).toBeVisible();
  await app.dialog.tap("Yes, cancel");

  await expect(app.button("Edit session")).toBeDisabled();
  expect((await school.sessionsIn(clinic)).map(({ status }) => status)).toEqual(
    ["scheduled", "cancelled", "cancelled"],
  );
  const told = await open(
    student,
    (await school.letterTo(student, "A session was cancelled")).link,
  );
  await expect(
    told.text("The booking was cancelled with the session."),
  ).toBeVisible();
  await told.tap("Find another chair");
  await expect(told.heading("Next free chair")).toBeVisible();
});

test("closing a day cancels its sessions, and removing the closure reopens them", async ({
  open,
  school,
  admin,
  clinic,
  session,
  patientCase,
}) => {
  const reason = unique("Burst pipe");
  await school.book(session, patientCase);
  const app = await open(admin, `schedule?date=${MONDAY}&clinic=${clinic.id}`);
  await app.tap("Change the schedule");
  await app.dialog.tap("Close a day");
  await app.fill({ Reason: reason });
  await expect(app.button(`What closes: ${clinic.name}`)).toBeVisible();
  await app.tap("Preview");
  await expect(app.figure(1, "booking cancelled")).toBeVisible();
  await app.dialog.tap("Close these days");
  await expect(app.row(morningOf(MONDAY), "Cancelled")).toBeVisible();
  await expect(app.text(reason)).toBeVisible();

  await app.tab("Planning").click();
  await app.tap("Closures");
  await app.tap(`Remove ${reason}`);
  await app.dialog.tap("Remove");
  await app.tab("Schedule").click();
  await expect(app.row(morningOf(MONDAY), "4 free")).toBeVisible();
});

test("a preceptor is swapped over a date range, with a warning where the cover is elsewhere", async ({
  open,
  school,
  admin,
  clinic,
  preceptor,
}) => {
  await school.addSeries(clinic, preceptor);
  const cover = await school.addMember("preceptor");
  const nextMonday = weeksAfter(MONDAY, 1);
  const elsewhere = await school.addSession(await school.addClinic(), cover, {
    day: nextMonday,
  });
  const app = await open(admin, "swap-preceptor");
  await app.choose("Who is away", preceptor.fullName);
  await app.fill({ "First day": typed(MONDAY) });
  await expect(app.field("Last day")).toHaveValue(typed(MONDAY));
  await app.fill({ "Last day": typed(weeksAfter(MONDAY, 1)) });
  await app.row("Who covers: ").click();
  await app.dialog.fill({ "Search by name": cover.fullName });
  await app.dialog
    .option(
      `${cover.fullName} Busy in ${elsewhere.clinicName} · ${formatDay(nextMonday)}`,
    )
    .click();
  await app.tap("Preview");
  await expect(
    app.dialog.text(`${cover.fullName} is also in ${elsewhere.clinicName}`),
  ).toBeVisible();
  await expect(
    app.dialog.text(`${cover.fullName} covers for ${preceptor.fullName}.`),
  ).toBeVisible();
  await app.dialog.tap("Swap");
  await app.announcement("Preceptor swapped").waitFor();

  expect(
    (await school.sessionsIn(clinic)).flatMap(
      ({ preceptorIds }) => preceptorIds,
    ),
  ).toEqual([cover.id, cover.id, preceptor.id]);
});

test("a rotation previews its clashes, and puts the students on duty", async ({
  open,
  school,
  admin,
  clinic,
  student,
  preceptor,
  patientCase,
}) => {
  const [, second] = await school.addSeries(clinic, preceptor);
  await school.book(
    await school.addSession(await school.addClinic(), preceptor),
    patientCase,
  );
  const name = unique("Urgent care");
  const app = await open(admin, "rotations");
  await app.tap("New rotation");
  await app.fill({
    Name: name,
    "First day": typed(MONDAY),
    "Last day": typed(weeksAfter(MONDAY, 2)),
  });
  await app.choose("Clinic", clinic.name);
  await app.chooseEach("Students", student);
  await app.tap("Preview");
  await expect(app.dialog.heading("Clashes")).toBeVisible();
  await expect(app.dialog.button("Roster them")).toBeDisabled();

  await app.dialog.tap("Go back");
  await app.option("Leave out the duties that clash").click();
  await app.tap("Preview");
  await expect(app.figure(2, "duties to add")).toBeVisible();
  await app.dialog.tap("Roster them");
  await expect(app.row(name, "2 duties to come")).toBeVisible();

  const own = await open(student, `sessions/${second.id}`);
  await expect(own.text("You are on duty")).toBeVisible();
  await expect(own.button("Cancel booking")).toBeDisabled();
});

test("a rotation is corrected to take a whole class, and then ended", async ({
  open,
  school,
  admin,
  clinic,
  student,
  preceptor,
}) => {
  await school.addSeries(clinic, preceptor);
  const year = COHORT_YEAR + 2;
  await Promise.all([1, 2].map(() => school.invite("student", year)));
  const { name } = await admin.api("createRotation", {
    body: {
      name: unique("Urgent care"),
      clinicId: clinic.id,
      studentIds: [student.id],
      weekdays: [1],
      firstDate: MONDAY,
      lastDate: MONDAY,
    },
  });
  const app = await open(admin, "rotations");
  await app.row(name).click();
  await app.row("Students: ").click();
  await app.dialog.choose("Class", `Class of ${year}`);
  await app.dialog.option("Select all 2").click();
  await app.dialog.tap("Done");
  await app.tap("Preview");
  await expect(app.figure(2, "duties to add")).toBeVisible();
  await app.dialog.tap("Save changes");

  await app.row(name, "3 duties to come").click();
  await app.tap("End rotation");
  await app.dialog.tap("End rotation");
  await expect(app.row(name, "0 duties to come")).toBeVisible();
});

test("time away lists what it collides with, and blocks booking", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const next = await school.addSession(clinic, preceptor, { day: TUESDAY });
  const app = await open(student, "time-away");
  await app.tap("Add time away");
  await app.fill({
    Reason: "Externship",
    "First day": typed(MONDAY),
    "Last day": typed(TUESDAY),
  });
  await app.tap("Save");
  await expect(app.text("1 booking falls on these days.")).toBeVisible();
  await expect(app.row(formatDay(MONDAY), patientCase.caseCode)).toBeVisible();

  await app.visit(`sessions/${next.id}`);
  await expect(app.button("Request next free chair")).toBeDisabled();
  await expect(app.text("You are marked as away on this day.")).toBeVisible();
});

test("a new session's capacity follows its preceptors and the free chairs, until it is typed", async ({
  open,
  school,
  admin,
  clinic,
  preceptor,
}) => {
  await school.addSession(clinic, preceptor, { capacity: 6 });
  const others = [
    await school.addMember("preceptor"),
    await school.addMember("preceptor"),
  ];
  const app = await open(
    admin,
    `sessions/new?date=${MONDAY}&clinicId=${clinic.id}`,
  );
  await expect(app.field("Capacity")).toHaveValue("8");
  await app.chooseEach("Preceptors", ...others);
  await expect(app.field("Capacity")).toHaveValue("14");
  await app.fill({ Date: typed(weeksAfter(MONDAY, 1)) });
  await expect(app.field("Capacity")).toHaveValue("16");

  await app.fill({ Capacity: "5" });
  await app.chooseEach("Preceptors", preceptor);
  await app.tap("Save session");
  await expect(app.announcement("Session added")).toBeVisible();
  expect(await school.sessionsIn(clinic)).toMatchObject([
    { capacity: 6 },
    { capacity: 5 },
  ]);
});
