import { expect } from "vitest";
import { PHONE, TABLET, test } from "../support/journey";

test("a half-typed form outlasts a change between split view and one column", async ({
  open,
  admin,
}) => {
  const app = await open(admin, "terms/new");
  await app.fill({ Name: "Half typ" });

  await app.page.setViewportSize(PHONE);
  await expect(app.heading("Planning")).not.toBeVisible();
  await expect(app.field("Name")).toHaveValue("Half typ");

  await app.page.setViewportSize(TABLET);
  await expect(app.heading("Planning")).toBeVisible();
  await expect(app.field("Name")).toHaveValue("Half typ");
});

test("leaving a changed form asks first, and an untouched one does not", async ({
  open,
  admin,
}) => {
  const app = await open(admin, "terms", { viewport: PHONE });
  await app.tap("New term");
  await app.heading("New term").waitFor();
  await app.tap("Back");
  await app.tap("New term");
  await app.fill({ Name: "Unsaved" });

  await app.tap("Back");
  await app.dialog.tap("Keep editing");
  await expect(app.field("Name")).toHaveValue("Unsaved");

  await app.tap("Back");
  await app.dialog.tap("Discard");
  await expect(app.heading("Terms")).toBeVisible();
});

test("opening something else from the list beside a changed form asks first", async ({
  open,
  admin,
}) => {
  const app = await open(admin, "terms/new");
  await app.fill({ Name: "Unsaved" });
  await app.tap("Closures");
  await app.dialog.tap("Discard");

  await expect(app.heading("Closures")).toBeVisible();
});

test("the browser's back button asks before it drops a changed form", async ({
  open,
  admin,
}) => {
  const app = await open(admin, "terms");
  await app.tap("New term");
  await app.fill({ Name: "Unsaved" });
  await app.page.evaluate(() => history.back());
  await app.dialog.tap("Keep editing");

  await expect(app.field("Name")).toHaveValue("Unsaved");
  await expect.poll(() => app.page.url()).toMatch(/terms\/new$/);
});

test("reloading the page asks before it drops a changed form", async ({
  open,
  admin,
}) => {
  const app = await open(admin, "terms");
  await app.tap("New term");
  await app.fill({ Name: "Unsaved" });
  const question = app.page.waitForEvent("dialog");
  await app.page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();

  await expect(app.field("Name")).toHaveValue("Unsaved");
});

test("bad input is named at its field, and what was typed stays", async ({
  open,
  admin,
}) => {
  const app = await open(admin, "sessions/new");
  await app.fill({ Date: "13/45/2030", Start: "soon", Capacity: "many" });
  await app.tap("Save session");

  for (const message of [
    "Choose a clinic.",
    "Enter a date.",
    "Choose at least one preceptor.",
  ])
    await expect(app.alert(message)).toBeVisible();
  for (const name of ["Date", "Start", "Capacity"])
    expect(await app.field(name).getAttribute("aria-invalid")).toBe("true");
  expect(await app.field("End").getAttribute("aria-invalid")).toBe("false");
  await expect(app.field("Date")).toHaveValue("13/45/2030");
});

test("fast typing into a dialog's field keeps its order", async ({
  open,
  school,
  student,
  session,
  patientCase,
}) => {
  const reason = "The patient called to say that she cannot come.";
  await school.book(session, patientCase);
  const app = await open(student, `sessions/${session.id}`);
  await app.tap("Cancel booking");
  await app.dialog.field("Reason (optional)").pressSequentially(reason);
  await app.dialog.tap("Cancel booking");

  await expect(app.button("Request next free chair")).toBeVisible();
  expect(await school.bookingsIn(session)).toMatchObject([
    { status: "cancelled", reason },
  ]);
});
