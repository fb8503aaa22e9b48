// A submitted entry waits in the queue of every preceptor in the school, which other journeys count.
import type { PortfolioEntry } from "@chairtime/contract";
import { expect } from "vitest";
import { PHONE, test } from "../support/journey";
import { type Member, unique } from "../support/school";

function addDraft(student: Member): Promise<PortfolioEntry> {
  return student.api("createPortfolioEntry", {
    body: {
      title: unique("Isolation"),
      body: "Next time I place the dam first.",
      competency: "Restorative",
    },
  });
}

async function submitEntry(student: Member): Promise<PortfolioEntry> {
  const { id } = await addDraft(student);
  return student.api("submitPortfolioEntry", { id });
}

test("an entry is submitted, reviewed from the queue, and its feedback read", async ({
  open,
  student,
  preceptor,
}) => {
  const { id, title } = await addDraft(student);
  const app = await open(student, `portfolio/${id}`, { viewport: PHONE });
  await app.tap("Submit for review");
  await app.dialog.tap("Submit now");
  await expect(app.announcement("Sent for review")).toBeVisible();
  await expect(app.button("Add photo")).not.toBeVisible();

  const staff = await open(preceptor, "queue");
  await staff.row(title, "Portfolio").click();
  await expect(staff.text("Next time I place the dam first.")).toBeVisible();
  await staff.tap("Mark reviewed");
  await expect(staff.alert("Write your feedback.")).toBeVisible();
  await staff.fill({ Feedback: "An honest account." });
  await staff.tap("Close");
  await staff.dialog.tap("Keep editing");
  await staff.tap("Mark reviewed");
  await expect(staff.announcement("Entry reviewed")).toBeVisible();
  await expect(staff.row(title)).not.toBeVisible();

  await staff.visit(`students/${student.id}/portfolio`);
  await expect(staff.row(title, "Reviewed")).toBeVisible();

  await app.visit("progress");
  await app.row(title, "Reviewed").click();
  await expect(
    app.heading(`Feedback from ${preceptor.fullName}`),
  ).toBeVisible();
  await expect(app.text("An honest account.")).toBeVisible();
});

test("the queue opens the next portfolio entry after a review", async ({
  open,
  student,
  preceptor,
}) => {
  const [first, second] = [
    await submitEntry(student),
    await submitEntry(student),
  ];
  const app = await open(preceptor, "queue");
  for (const { title } of [first, second]) {
    if (title === first.title) await app.row(title).click();
    await expect(app.heading(title)).toBeVisible();
    await expect(app.field("Feedback")).toHaveValue("");
    await app.fill({ Feedback: "Well seen." });
    await app.tap("Mark reviewed");
  }
  await expect(app.row(second.title)).not.toBeVisible();
});
