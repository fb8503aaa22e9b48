import { formatDay } from "@chairtime/contract";
import { expect } from "vitest";
import type { App } from "../support/app";
import { MONDAY } from "../support/calendar";
import { test } from "../support/journey";
import { STEP, unique } from "../support/school";

/** Markup, quotes, an entity, and the marks that the app's own wording fills in. */
const tricky = (name: string): string =>
  `<xmp>"'&lt;{{n}}$t(a) ${unique(name)}`;

async function expectAsText(app: App, ...texts: string[]): Promise<void> {
  for (const text of texts) await expect(app.text(text)).toBeVisible();
  expect(await app.page.locator("xmp").count()).toBe(0);
}

test("markup in names and notes shows as typed, on screen and on paper", async ({
  open,
  school,
  admin,
  student,
  preceptor,
}) => {
  const [studentName, preceptorName] = [tricky("Sam"), tricky("Kim")];
  for (const [{ api }, fullName] of [
    [student, studentName],
    [preceptor, preceptorName],
  ] as const)
    await api("editMe", {
      body: { version: (await api("getMe", {})).version, fullName },
    });
  const clinic = await admin.api("createClinic", {
    body: { name: tricky("Clinic"), chairCount: 4 },
  });
  const [caseCode, chiefComplaint, description, reviewComment] = [
    tricky("P"),
    tricky("Ache"),
    tricky("Filling"),
    tricky("More"),
  ];
  const notes = `=1+1\n${tricky("Note")}`;
  const patientCase = await admin.api("createCase", {
    body: {
      caseCode,
      chiefComplaint,
      studentId: student.id,
      preceptorId: preceptor.id,
      discipline: "Restorative",
      planSteps: [{ ...STEP, description }],
    },
  });
  const planStepId = patientCase.planSteps[0]!.id;
  const session = await school.addSession(clinic, preceptor);
  await admin.api("requestBooking", {
    body: {
      sessionId: session.id,
      caseId: patientCase.id,
      planStepIds: [planStepId],
    },
  });
  const entry = await student.api("logEntry", {
    body: {
      caseId: patientCase.id,
      planStepId,
      performedAt: new Date().toISOString(),
      notes,
    },
  });
  await preceptor.api("returnEntry", {
    id: entry.id,
    body: { version: entry.version, reviewComment },
  });

  const app = await open(preceptor, `cases/${patientCase.id}`);
  await expectAsText(app, caseCode, chiefComplaint, description, studentName);
  await app.visit(`entries/${entry.id}`);
  await expectAsText(app, notes, reviewComment);
  expect(await app.text(notes).innerText()).toBe(notes);
  await app.visit(`sessions/${session.id}`);
  await expectAsText(app, clinic.name, preceptorName, studentName);
  await expectAsText(await open(student, "notices"), preceptorName, caseCode);

  await app.visit("day-sheet");
  await app.tap(/^Date: /);
  const day = app.dialog.button(formatDay(MONDAY, "EEEE, MMMM d, yyyy"));
  await app.dialog.button(/, today$/).waitFor();
  if (!(await day.isVisible())) await app.dialog.tap("Next month");
  await day.click();
  await expect(app.button("Print")).not.toBeDisabled();
  await app.page.emulateMedia({ media: "print" });
  await expect(app.tab("Home")).not.toBeVisible();
  await expectAsText(app, clinic.name, studentName, caseCode, description);
});
