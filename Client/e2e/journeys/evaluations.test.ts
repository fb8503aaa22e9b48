import type { Evaluation, EvaluationForm } from "@chairtime/contract";
import { expect } from "vitest";
import type { App } from "../support/app";
import { PHONE, ROUTED, test } from "../support/journey";
import { type Member, unique } from "../support/school";

const UNSCORED = "Score this before you submit.";

function addForm(admin: Member): Promise<EvaluationForm> {
  return admin.api("createForm", {
    body: {
      title: unique("Daily"),
      criteria: [
        {
          key: "technique",
          label: "Technique",
          scale: "five_point",
          required: true,
        },
        {
          key: "asepsis",
          label: "Asepsis",
          scale: "pass_fail",
          required: true,
        },
        { key: "pace", label: "Pace", scale: "five_point", required: false },
      ],
    },
  });
}

async function addDraft(
  admin: Member,
  preceptor: Member,
  student: Member,
): Promise<Evaluation> {
  return preceptor.api("createEvaluation", {
    body: {
      formId: (await addForm(admin)).id,
      studentId: student.id,
      scores: { technique: 4, asepsis: 1 },
    },
  });
}

function score(app: App, criterion: string, mark: string): Promise<void> {
  return app.group(criterion).option(mark).click();
}

test("7. Required criteria on submit", async ({
  open,
  admin,
  student,
  preceptor,
}) => {
  const { title } = await addForm(admin);
  const app = await open(preceptor, "evaluations/new");
  await app.choose("Form", title);
  await app.fill({ "Comment (optional)": "Steady hands." });
  await app.tap("Submit");
  await expect(app.alert("Choose a student.")).toBeVisible();
  await expect(app.group("Technique").alert(UNSCORED)).toBeVisible();
  await expect(app.group("Asepsis").alert(UNSCORED)).toBeVisible();

  await app.choose("Student", student.fullName);
  await score(app, "Technique", "4");
  await expect(app.group("Technique").alert(UNSCORED)).not.toBeVisible();
  await app.tap("Submit");
  await expect(app.group("Asepsis").alert(UNSCORED)).toBeVisible();
  await expect(app.group("Pace").alert(UNSCORED)).not.toBeVisible();
  await expect(app.field("Comment (optional)")).toHaveValue("Steady hands.");
  expect((await student.api("listEvaluations", {})).items).toEqual([]);

  await score(app, "Asepsis", "Fail");
  await app.tap("Submit");
  await app.dialog.tap("Submit now");
  await expect(app.announcement("Evaluation submitted")).toBeVisible();
  await expect(app.text(/Asepsis\s*Fail/)).toBeVisible();
});

test("8. Acknowledging an evaluation", async ({
  open,
  admin,
  student,
  preceptor,
}) => {
  const { id, title } = await addDraft(admin, preceptor, student);
  await preceptor.api("submitEvaluation", { id });
  const reader = await open(student, "evaluations", { viewport: PHONE });
  await reader.row(title, "Submitted").click();
  await expect(reader.text("does not mean that you agree")).toBeVisible();
  await reader.tap("Acknowledge");
  await expect(reader.button("Acknowledge")).not.toBeVisible();
  await reader.tap("Back");
  await expect(reader.row(title, "Acknowledged")).toBeVisible();

  const writer = await open(preceptor, `evaluations/${id}`);
  await expect(writer.text(/^Acknowledged$/)).toBeVisible();
  await expect(writer.button("Submit")).not.toBeVisible();
  await expect(writer.field("Comment (optional)")).not.toBeVisible();
});

test("a draft stays private until it is submitted, and then the student acknowledges it", async ({
  open,
  admin,
  student,
  preceptor,
}) => {
  const { title } = await addForm(admin);
  const writer = await open(preceptor, "evaluations", { viewport: PHONE });
  await writer.tap("New evaluation");
  await writer.choose("Student", student.fullName);
  await writer.choose("Form", title);
  await score(writer, "Technique", "3");
  await writer.tap("Save draft");
  await writer.row(title, "Draft").click();
  await expect(writer.group("Technique").option("3")).toBeChecked();
  const reader = await open(student, "evaluations");
  await expect(reader.text("No evaluations yet")).toBeVisible();

  await score(writer, "Asepsis", "Pass");
  await writer.fill({ "Comment (optional)": "Check the margins." });
  await writer.tap("Submit");
  await writer.dialog.tap("Submit now");
  await expect(writer.announcement("Evaluation submitted")).toBeVisible();
  await writer.tap("Back");
  await expect(writer.row(title, "Submitted")).toBeVisible();

  await reader.row(title).click();
  await expect(reader.text("3 of 5")).toBeVisible();
  await expect(reader.text("Check the margins.")).toBeVisible();
  await reader.tap("Acknowledge");
  await expect(reader.announcement("Evaluation acknowledged")).toBeVisible();
});

test("a submission that fails leaves one draft, which can be submitted again", async ({
  open,
  admin,
  student,
  preceptor,
}) => {
  const { title } = await addForm(admin);
  const app = await open(
    preceptor,
    `evaluations/new?studentId=${student.id}`,
    ROUTED,
  );
  await app.choose("Form", title);
  await score(app, "Technique", "5");
  await score(app, "Asepsis", "Pass");
  await app.page.route("**/submit", (route) => route.abort());
  await app.tap("Submit");
  await app.dialog.tap("Submit now");
  await expect(app.alert("The server cannot be reached.")).toBeVisible();
  await expect(app.button("Delete draft")).toBeVisible();

  await app.page.unroute("**/submit");
  await app.tap("Submit");
  await app.dialog.tap("Submit now");
  await expect(app.announcement("Evaluation submitted")).toBeVisible();
  expect((await preceptor.api("listEvaluations", {})).items).toHaveLength(1);
});

test("a preceptor deletes a draft", async ({
  open,
  admin,
  student,
  preceptor,
}) => {
  const { title } = await addDraft(admin, preceptor, student);
  const app = await open(preceptor, "evaluations");
  await app.row(title).click();
  await app.tap("Delete draft");
  await app.dialog.tap("Delete");

  await expect(app.text("No evaluations yet")).toBeVisible();
});

test("an administrator builds a form, and takes it out of use", async ({
  open,
  admin,
}) => {
  const title = unique("Crown");
  const app = await open(admin, "evaluation-forms", { viewport: PHONE });
  await app.tap("New form");
  await app.fill({ Title: title, Label: "Margins" });
  await app.tap("Add a criterion");
  await app.tap("Save form");
  const second = app.group("Criterion 2");
  await expect(second.alert("Enter a label.")).toBeVisible();

  await second.fill({ Label: "Consent" });
  await second.option("Pass/fail").click();
  await second.option("Required").click();
  await app.tap("Save form");
  await app.row(title, "2 criteria").click();
  await expect(second.option("Pass/fail")).toBeChecked();
  await expect(second.option("Required")).not.toBeChecked();

  await app.tap("Remove criterion 1");
  await expect(app.field("Label")).toHaveValue("Consent");
  await app.option("Active").click();
  await app.tap("Save form");
  await expect(app.row(title, "1 criterion", "Inactive")).toBeVisible();
});
