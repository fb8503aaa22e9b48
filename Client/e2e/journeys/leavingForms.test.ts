import { expect } from "vitest";
import { PHONE, ROUTED, test } from "../support/journey";
import { unique } from "../support/school";

test("a dialog with typed text asks before it closes, by any way out", async ({
  open,
  school,
  student,
  session,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const app = await open(student, `sessions/${session.id}`);
  const reason = app.dialog.root.getByRole("textbox");
  await app.tap("Cancel booking");
  await reason.fill("Burst pipe");
  for (const leave of [
    () => app.dialog.tap("Close"),
    () => app.dialog.tap("Go back"),
    () => app.page.keyboard.press("Escape"),
  ]) {
    await leave();
    await app.tap("Keep editing");
    await expect(reason).toHaveValue("Burst pipe");
  }

  await app.dialog.tap("Close");
  await app.tap("Discard");
  await expect(app.heading("Cancel this booking?")).not.toBeVisible();
});

test("a booking's note is not dropped without a question, and a sent one asks nothing", async ({
  open,
  student,
  session,
  patientCase,
}) => {
  const note = "Note for the preceptor (optional)";
  const app = await open(student, `sessions/${session.id}`, {
    viewport: PHONE,
  });
  await app.text(patientCase.caseCode).waitFor();
  await app.fill({ [note]: "Needs an interpreter." });
  await app.tap("Back");
  await app.tap("Keep editing");
  await expect(app.field(note)).toHaveValue("Needs an interpreter.");

  await app.tap("Request next free chair");
  await expect(app.announcement("Request sent")).toBeVisible();
  await app.tap("Back");
  await expect(app.heading("Schedule")).toBeVisible();
});

test("a review comment is not dropped without a question", async ({
  open,
  school,
  student,
  preceptor,
  patientCase,
}) => {
  const entry = await school.logEntry(student, patientCase);
  const app = await open(preceptor, `entries/${entry.id}`, { viewport: PHONE });
  await app.fill({ "Comment (needed to return)": "Check the margin." });
  await app.tap("Back");
  await expect(app.heading("Discard your changes?")).toBeVisible();

  await app.tap("Discard");
  await expect(app.button("Approve")).not.toBeVisible();
});

test("a tap elsewhere while a form saves is followed once it has", async ({
  open,
  admin,
}) => {
  const app = await open(admin, "clinics/new", ROUTED);
  await app.fill({ Name: unique("Clinic"), Chairs: "4" });
  let answer = (): void => {};
  const mayAnswer = new Promise<void>((resolve) => (answer = resolve));
  await app.page.route("**/clinics", (route) =>
    mayAnswer.then(() => route.continue()),
  );
  await app.tap("Save clinic");
  await app.row("Terms").first().click();
  answer();
  await expect(app.heading("Terms")).toBeVisible();
});
