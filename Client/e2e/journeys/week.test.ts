import { formatDay, schoolDay, schoolInstant } from "@chairtime/contract";
import { expect } from "vitest";
import {
  MONDAY,
  morningOf,
  TUESDAY,
  typed,
  WEDNESDAY,
  weeksAfter,
  ZONE,
} from "../support/calendar";
import { PHONE, test } from "../support/journey";

test("filters are part of the link, and are remembered without it", async ({
  open,
  admin,
  clinic,
  preceptor,
  session,
}) => {
  const app = await open(admin, `schedule?date=${MONDAY}`);
  await app.choose("Clinic", clinic.name);
  await app.choose("Person", preceptor.fullName);
  await expect
    .poll(() => Object.fromEntries(new URL(app.page.url()).searchParams))
    .toEqual({ date: MONDAY, clinic: clinic.id, person: preceptor.id });

  const elsewhere = await open(admin, app.page.url());
  await app.visit("schedule");
  for (const each of [app, elsewhere]) {
    await expect(each.button(`Clinic: ${clinic.name}`)).toBeVisible();
    await expect(each.button(`Person: ${preceptor.fullName}`)).toBeVisible();
    await expect(each.row(session.clinicName, morningOf(MONDAY))).toBeVisible();
  }
});

test("a preceptor opens on their own sessions", async ({
  open,
  preceptor,
  session,
}) => {
  const app = await open(preceptor, `schedule?date=${MONDAY}`);
  const others = app.row("Clinic B", morningOf(MONDAY));
  await expect(app.row(session.clinicName, morningOf(MONDAY))).toBeVisible();
  await expect(others).not.toBeVisible();

  await app.tap("Person: My week");
  await app.dialog.option("Everyone").click();
  await expect(others).toBeVisible();
});

test("swipes and arrows move between weeks, whose neighbours are already loaded", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
}) => {
  await school.addSeries(clinic, preceptor);
  const app = await open(student, "", { viewport: PHONE });
  const week = (number: number) =>
    app.row(morningOf(weeksAfter(MONDAY, number)));
  const prefetched = app.page.waitForResponse(
    new RegExp(`/sessions\\?from=${weeksAfter(MONDAY, 1)}`),
  );
  await app.visit(`schedule?date=${MONDAY}&clinic=${clinic.id}`);
  await prefetched;

  await app.tap("Next week");
  await expect(week(1)).toBeVisible();
  await app.swipe("left");
  await expect(week(2)).toBeVisible();
  await app.swipe("right");
  await expect(week(1)).toBeVisible();
  await app.tap("Previous week");
  await expect(week(0)).toBeVisible();
  await app.tap("Today");
  await expect(app.text("No sessions this week")).toBeVisible();
});

test("a tile says what is free, mine, full or cancelled", async ({
  open,
  school,
  admin,
  clinic,
  student,
  preceptor,
  patientCase,
  session,
}) => {
  await school.book(session, patientCase);
  await school.seatSomeone(
    await school.addSession(clinic, preceptor, { day: TUESDAY, capacity: 1 }),
  );
  const { id } = await school.addSession(clinic, preceptor, { day: WEDNESDAY });
  await admin.api("cancelSession", { id, body: {} });
  const app = await open(student, `schedule?date=${MONDAY}`);

  await expect(
    app.row(clinic.name, morningOf(MONDAY), "Chair 1 · approved"),
  ).toBeVisible();
  await expect(
    app.row(clinic.name, morningOf(TUESDAY), "Full · waitlist"),
  ).toBeVisible();
  await expect(
    app.row(clinic.name, morningOf(WEDNESDAY), "Cancelled"),
  ).toBeVisible();
  await expect(app.row("Clinic A", morningOf(MONDAY), "free")).toBeVisible();
});

test("a device in Tokyo shows and takes the school's days and times", async ({
  open,
  school,
  admin,
  clinic,
  preceptor,
}) => {
  // Monday afternoon in New York is Tuesday in Tokyo.
  const at = (day: string, clock: string) =>
    schoolInstant(day, clock, ZONE).toISOString();
  await school.addSession(clinic, preceptor, {
    start: at(MONDAY, "13:00"),
    end: at(MONDAY, "15:45"),
  });
  const app = await open(admin, `schedule?date=${MONDAY}&clinic=${clinic.id}`, {
    timezoneId: "Asia/Tokyo",
  });
  await app.row(`${formatDay(MONDAY)} · 1:00–3:45 PM`).click();
  await app.tap("Edit session");
  await expect(app.field("Date")).toHaveValue(typed(MONDAY));
  await expect(app.field("Start")).toHaveValue("1:00 PM");

  await app.tap("Open the calendar");
  await app.dialog.tap(formatDay(TUESDAY, "EEEE, MMMM d, yyyy"));
  await app.fill({ Start: "5:30p", End: "8 pm" });
  await app.tap("Preview");
  await app.dialog.tap("Save changes");
  await expect(app.row(`${formatDay(TUESDAY)} · 5:30–8:00 PM`)).toBeVisible();
  const [moved] = await school.sessionsIn(clinic);
  expect(new Date(moved!.start).toISOString()).toBe(at(TUESDAY, "17:30"));
});

test("the date picker marks the school's today on a device whose clock is days off", async ({
  open,
  admin,
}) => {
  const app = await open(admin, "", { timezoneId: "Asia/Tokyo" });
  await app.page.clock.setSystemTime(new Date(MONDAY));
  const days = [schoolDay(Date.now(), ZONE)];
  await app.visit("schedule");
  await app.tap(/^Date: /);
  const marked = await app.dialog.button(/, today$/).getAttribute("aria-label");
  // Midnight may have passed meanwhile.
  days.push(schoolDay(Date.now(), ZONE));

  expect(
    days.map((day) => `${formatDay(day, "EEEE, MMMM d, yyyy")}, today`),
  ).toContain(marked);
});
