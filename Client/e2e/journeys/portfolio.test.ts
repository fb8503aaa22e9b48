import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect } from "vitest";
import { PHONE, test } from "../support/journey";
import { unique } from "../support/school";

const PICTURE = join(import.meta.dirname, "../../public/logo/icon.png");

test("a first entry is drafted with a photo and a case, and edited", async ({
  open,
  student,
  patientCase: { caseCode },
}) => {
  const title = unique("My first composite");
  const app = await open(student, "progress", { viewport: PHONE });
  await expect(app.text("Add your first entry")).toBeVisible();
  await app.tap("New entry");
  await app.fill({ Reflection: "Isolation took too long." });
  await app.tap("Save draft");
  await expect(app.alert("Enter a title.")).toBeVisible();
  await expect(app.field("Reflection")).toHaveValue("Isolation took too long.");
  await app.fill({ Title: title });
  await app.choose("Linked case (optional)", caseCode);
  await app.tap("Save draft");

  await expect(app.row(`Open case ${caseCode}`)).toBeVisible();
  await expect(app.text("Add a competency before you submit.")).toBeVisible();
  await expect(app.button("Submit for review")).toBeDisabled();
  await app.tap("Add photo");
  await app.chooseFiles(app.dialog.button("Library"), {
    name: "after.png",
    mimeType: "image/png",
    buffer: await readFile(PICTURE),
  });
  await app.dialog.fill({ "Caption of photo 1": "After" });
  await app.dialog.tap("Upload 1 photo");
  await expect(app.button("Photo 1: After")).toBeVisible();

  await app.tap("Edit");
  await app.fill({
    Reflection: "Next time I place the dam first.",
    Competency: "Restorative",
  });
  await app.tap("Save draft");
  await expect(app.text("Next time I place the dam first.")).toBeVisible();
  await expect(app.button("Submit for review")).not.toBeDisabled();
});

test("a draft is hidden from preceptors, and its student deletes it", async ({
  open,
  student,
  preceptor,
}) => {
  const { title } = await student.api("createPortfolioEntry", {
    body: { title: unique("Half a thought") },
  });
  const staff = await open(preceptor, `progress/${student.id}`);
  await staff.row("Portfolio").click();
  await expect(staff.text("No entries yet")).toBeVisible();
  await expect(staff.row(title)).not.toBeVisible();

  const app = await open(student, "progress");
  await app.row(title, "Draft").click();
  await app.tap("Delete draft");
  await app.dialog.tap("Delete");
  await expect(app.announcement("Draft deleted")).toBeVisible();
  await expect(app.row(title)).not.toBeVisible();
  await expect(app.text("Not available")).not.toBeVisible();
});
