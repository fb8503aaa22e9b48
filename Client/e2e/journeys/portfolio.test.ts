import { expect } from "vitest";
import { addPhoto } from "../support/device";
import { PHONE, test } from "../support/journey";
import { unique } from "../support/school";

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
  await app.tap("Submit for review");
  await expect(app.alert("Enter a title.")).toBeVisible();
  await expect(app.field("Reflection")).toHaveValue("Isolation took too long.");
  await app.fill({ Title: title });
  await app.choose("Linked case (optional)", caseCode);
  await app.tap("Submit for review");
  await expect(app.alert("Name the competency")).toBeVisible();
  await addPhoto(app, "After");
  await expect(app.button("Photo 1: After")).toBeVisible();

  await app.tap("Save draft");
  await app.row(title, "Draft synced").click();
  await app.fill({ Reflection: "Next time I place the dam first." });
  await expect(app.text("On this device")).toBeVisible();
  await app.page.reload();
  await expect(app.field("Reflection")).toHaveValue(
    "Next time I place the dam first.",
  );
  await expect(app.row("Linked case", caseCode)).toBeVisible();
  await expect(app.button("Photo 1: After")).toBeVisible();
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
