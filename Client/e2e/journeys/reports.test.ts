import { formatDay } from "@chairtime/contract";
import { readFile } from "node:fs/promises";
import { expect } from "vitest";
import { MONDAY } from "../support/calendar";
import { test } from "../support/journey";

test("a calendar address carries the sessions but no case, until it is switched off", async ({
  open,
  school,
  student,
  session,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const app = await open(student, "calendar");
  await app.tap("Make my address");
  const address = await app.text("/calendar.ics").innerText();
  const feed = await (await fetch(address)).text();
  expect(feed).toContain(session.clinicName);
  expect(feed).not.toContain(patientCase.caseCode);

  await app.tap("Switch off");
  await expect(app.button("Make my address")).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});

test("chair use shows as a chart, and exports as a CSV that Excel reads", async ({
  open,
  school,
  admin,
  clinic,
  session,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const app = await open(admin, "chair-use");
  await app.choose("Clinic", clinic.name);
  await expect(
    app.page
      .getByRole("img", {
        name: `Week of ${formatDay(MONDAY, "MMM d")}: 1 of 4 booked, 0 waitlisted`,
      })
      .first(),
  ).toBeVisible();

  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tap("Export CSV"),
  ]);
  const csv = await readFile(await download.path(), "utf8");
  expect(download.suggestedFilename()).toMatch(/^chair-use-.*\.csv$/);
  expect(csv).toMatch(/^\uFEFF[^\uFEFF]/);
  expect(csv.trim().split(/\r?\n/).slice(1)).toEqual([
    `${clinic.name},${MONDAY},4,1,0`,
  ]);
});

test("the day sheet prints as a table, without the app around it", async ({
  open,
  school,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const app = await open(preceptor, "day-sheet");
  await app.tap(/^Date: /);
  const day = app.dialog.button(formatDay(MONDAY, "EEEE, MMMM d, yyyy"));
  await app.dialog.button(/, today$/).waitFor();
  if (!(await day.isVisible())) await app.dialog.tap("Next month");
  await day.click();
  await expect(app.button("Print")).not.toBeDisabled();
  const line = app.page.getByRole("row", {
    name: `1 ${student.fullName} ${patientCase.caseCode}`,
  });
  await expect(line).not.toBeVisible();

  await app.page.emulateMedia({ media: "print" });
  await expect(line).toBeVisible();
  await expect(app.tab("Home")).not.toBeVisible();
});
