import { expect } from "vitest";
import { PHONE, test } from "../support/journey";
import { STEP } from "../support/school";
import * as steps from "../support/steps";

test("a clinic morning runs in four windows, each following the others without a reload", async ({
  open,
  school,
  admin,
  clinic,
  student,
  preceptor,
  patientCase,
}) => {
  const classmate = await school.addMember("student");
  await school.addCase(classmate, preceptor);
  const session = await school.addSessionSoon(clinic, preceptor);
  const path = `sessions/${session.id}`;
  const [office, board, first, second] = await Promise.all([
    open(admin, path),
    open(preceptor, `${path}/board`),
    open(student, path),
    open(classmate, path, { viewport: PHONE }),
  ]);
  const windows = [office, board, first, second];
  const loads: string[] = [];
  for (const { page } of windows) page.on("load", () => loads.push(page.url()));

  await first.tap("Request next free chair");
  await expect(second.chair(1)).toBeDisabled();
  await expect(office.button(`Approve ${student.fullName}`)).toBeVisible();
  await second.tap("Request next free chair");
  await expect(board.row(classmate.fullName, "Requested")).toBeVisible();

  await office.tap(`Approve ${classmate.fullName}`);
  await expect(second.text(`Approved by ${admin.fullName}.`)).toBeVisible();
  await board.row(student.fullName, "Requested").click();
  await board.dialog.tap("Decide the request");
  await board.tap(`Approve ${student.fullName}`);
  await expect(first.text(`Approved by ${preceptor.fullName}.`)).toBeVisible();
  await expect(office.row(student.fullName, "Approved")).toBeVisible();
  await board.page.goBack();
  await office.row("Chair board").click();

  await first.tap("Start check");
  await expect(first.text("You are no. 1 in line.")).toBeVisible();
  await second.tap("Start check");
  await expect(second.text("You are no. 2 in line.")).toBeVisible();
  await expect(office.row(classmate.fullName, "Start check")).toBeVisible();
  await board.group("Chair 1 · Start check").tap("Pass check");
  await expect(first.text("Start check: passed")).toBeVisible();
  await expect(second.text("You are no. 1 in line.")).toBeVisible();
  await expect(office.row(student.fullName, "In treatment")).toBeVisible();

  await board.group("Chair 2 · Start check").tap("Not yet");
  await board.dialog.fill({ "What is still to do": "Take blood pressure." });
  await board.dialog.tap("Send");
  await expect(second.text("Take blood pressure.")).toBeVisible();
  await second.tap("End the visit");
  await second.dialog.option("Patient cancelled").click();
  await expect(second.button("Book again")).toBeVisible();
  await expect(
    board.row(classmate.fullName, "Patient cancelled"),
  ).toBeVisible();

  await first.tap("Step check");
  await board.group("Chair 1 · Step check").tap("Pass check");
  await expect(first.text("Step check: passed")).toBeVisible();

  await first.tap("Log a procedure");
  await first.fill({ "What you did": "Bonded and cured." });
  await first.tap("Submit for review");
  await expect(office.row(student.fullName, "To sign")).toBeVisible();
  await first.tap("Final check");
  await board.group("Chair 1 · Final check").tap("Review");
  await steps.returnEntry(board, "Name the shade.");

  await first.row(STEP.description, "Returned").click();
  await expect(first.text("Name the shade.")).toBeVisible();
  await steps.resubmitEntry(first, "Bonded and cured. Shade A2.");
  await expect(
    board.page.getByRole("insertion").filter({ hasText: "Shade A2" }),
  ).toBeVisible();
  await office.row(student.fullName, "Chair 1").click();
  await office.dialog.row(`Open case ${patientCase.caseCode}`).click();
  await expect(steps.planStep(office, "To review")).toBeVisible();
  await steps.approveEntry(board);
  await expect(first.text(`Signed by ${preceptor.fullName}`)).toBeVisible();

  await first.tap(`Open case ${patientCase.caseCode}`);
  await expect(steps.planStep(first, "Done")).toBeVisible();
  await office.tap("Confirm as completed");
  await expect(first.text(/^Completed$/)).toBeVisible();
  await first.tab("Progress").click();
  await expect(steps.competencyBar(first, 1)).toBeVisible();
  expect(loads).toEqual([]);
});

test("after the final check, ending the visit comes first for the student and at the board", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
  patientCase,
}) => {
  const session = await school.addSessionSoon(clinic, preceptor);
  const { id } = await school.book(session, patientCase);
  const call = await student.api("callForCheck", {
    id,
    body: { kind: "final" },
  });
  await preceptor.api("passCheck", { id: call.id });
  const [own, board] = await Promise.all([
    open(student, `sessions/${session.id}`),
    open(preceptor, `sessions/${session.id}/board`),
  ]);
  await expect(own.button("End the visit")).toBeVisible();
  expect(
    await own
      .button(/^(End the visit|Start check)$/)
      .first()
      .innerText(),
  ).toBe("End the visit");

  await board.row(student.fullName, "Chair 1").click();
  await board.dialog.tap("End the visit");
  await board.dialog.option("Seen").click();
  await expect(own.button("Visit ended: Seen")).toBeVisible();
  await expect(own.button("End the visit")).not.toBeVisible();
});
