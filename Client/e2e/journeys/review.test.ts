import { schoolDay } from "@chairtime/contract";
import { expect } from "vitest";
import { TUESDAY, ZONE } from "../support/calendar";
import { PHONE, test } from "../support/journey";
import { COHORT_YEAR, type Member, STEP, unique } from "../support/school";
import {
  approveEntry,
  competencyBar,
  fillCase,
  planStep,
} from "../support/steps";

const COMMENT = "Comment (needed to return)";

/** The sample school's portfolio entry waits for every preceptor. */
async function reviewPortfolios({ api }: Member): Promise<void> {
  for (const { id } of (await api("getQueue", {})).portfolios.items)
    await api("reviewPortfolioEntry", { id, body: { feedback: "Well seen." } });
}

test("the queue opens its next item by itself, and approves a selection", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  const other = await school.addCase(student, preceptor);
  for (const each of [patientCase, other]) await school.logEntry(student, each);
  const later = await school.addSession(clinic, preceptor, { day: TUESDAY });
  for (const { id } of [session, later])
    await student.api("requestBooking", {
      body: { sessionId: id, caseId: other.id },
    });
  await reviewPortfolios(preceptor);
  const app = await open(preceptor);
  await expect(app.tab("Queue", 4)).toBeVisible();
  await app.tap("The whole queue");
  await expect(app.button(`Open case ${patientCase.caseCode}`)).toBeVisible();

  await app.option("Prompted").click();
  await app.fill({ [COMMENT]: "Good margins." });
  await approveEntry(app);
  await expect(app.button(`Open case ${other.caseCode}`)).toBeVisible();
  await expect(app.field(COMMENT)).toHaveValue("");
  await expect(app.option("Prompted")).not.toBeChecked();
  await app.tap("Approve");
  await expect(app.button(`Approve ${student.fullName}`)).toBeVisible();

  await app.tap("Select requests");
  await app.tap("Select all");
  await app.tap("Approve 2");
  await expect(app.announcement("2 requests approved")).toBeVisible();
  for (const each of [session, later])
    expect(await school.bookingsIn(each)).toMatchObject([
      { status: "approved" },
    ]);
  await expect(app.heading(patientCase.caseCode)).toBeVisible();
  await expect(app.tab("Queue", 2)).toBeVisible();
});

test("one tap on a tablet approves the request that heads the queue", async ({
  open,
  school,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  await student.api("requestBooking", {
    body: { sessionId: session.id, caseId: patientCase.id },
  });
  await reviewPortfolios(preceptor);
  const app = await open(preceptor, "queue");
  await app.tap(`Approve ${student.fullName}`);

  await expect(app.text("Nothing waits for you")).toBeVisible();
  expect(await school.bookingsIn(session)).toMatchObject([
    { status: "approved" },
  ]);
});

test("an empty queue opens the first item that arrives", async ({
  open,
  school,
  student,
  preceptor,
  patientCase,
}) => {
  await reviewPortfolios(preceptor);
  const app = await open(preceptor, "queue");
  await app.text("Nothing waits for you").waitFor();
  await school.logEntry(student, patientCase);
  await expect(app.button(`Open case ${patientCase.caseCode}`)).toBeVisible();
});

test("a proposed step is returned, changed and accepted, and gets a progress note", async ({
  open,
  student,
  preceptor,
  patientCase: { id },
}) => {
  const [own, staff] = await Promise.all([
    open(student, `cases/${id}`, { viewport: PHONE }),
    open(preceptor, `cases/${id}`),
  ]);
  await own.tap("Propose a step");
  await own.dialog.fill({ "Procedure code": "d2989", Description: "Crown" });
  await own.dialog.tap("Propose");
  await staff.tap("Return step");
  await staff.dialog.fill({ Reason: "Which tooth?" });
  await staff.dialog.tap("Return step");

  await expect(own.text("Which tooth?")).toBeVisible();
  await own.tap("D2989 Crown");
  await own.dialog.tap("Edit step");
  await own.dialog.fill({ "Site (optional)": "30" });
  await own.dialog.tap("Propose");
  await staff.text("Crown · tooth 30").waitFor();
  await staff.tap("Accept step");

  await own.row("D2989", "Planned").click();
  await own.fill({ "What you did": "Prepared, with a temporary." });
  await own.option("The step is not finished yet").click();
  await own.tap("Save progress note");
  await expect(own.row("D2989", "1 visit so far")).toBeVisible();
  await expect(staff.text("Prepared, with a temporary.")).toBeVisible();
  expect(await student.api("getCase", { id })).toMatchObject({
    doneCount: 0,
    stepCount: 2,
    procedureEntries: [],
  });
});

test("one signature accepts a changed step and passes a competency attempt", async ({
  open,
  student,
  preceptor,
  patientCase: { id },
}) => {
  const [own, staff] = await Promise.all([
    open(student, `cases/${id}/log`),
    open(preceptor, `cases/${id}`, { viewport: PHONE }),
  ]);
  await own.fill({ "What you did": "The decay ran further." });
  await own.option("The work differed from the plan").click();
  await own.fill({ "Site (optional)": "14 mod" });
  await own.option("This is a competency attempt").click();
  await own.tap("Submit for review");

  await expect(staff.text(/Done instead: .*tooth 14 MOD/)).toBeVisible();
  await staff.tap("Approve");
  await expect(staff.alert("Check the marked fields.")).toBeVisible();
  await staff.option(/^Passed$/).click();
  await approveEntry(staff);

  await expect(planStep(staff, "Done")).toBeVisible();
  expect(await student.api("getCase", { id })).toMatchObject({
    planSteps: [{ site: "14 MOD", done: true }],
    procedureEntries: [{ status: "approved", competencyPassed: true }],
  });
});

test("a preceptor opens a walk-in case for the student on duty", async ({
  open,
  school,
  admin,
  clinic,
  student,
  preceptor,
}) => {
  const session = await school.addSessionSoon(clinic, preceptor);
  const day = schoolDay(session.start, ZONE);
  await admin.api("createRotation", {
    body: {
      name: unique("Urgent care"),
      clinicId: clinic.id,
      studentIds: [student.id],
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      firstDate: day,
      lastDate: day,
    },
  });
  const caseCode = unique("W");
  const app = await open(preceptor, `sessions/${session.id}/board`);
  await app.row(student.fullName).click();
  await app.dialog.tap("Open a walk-in case");
  await fillCase(app, caseCode);
  await app.tap("Save case");

  await expect(app.heading(caseCode)).toBeVisible();
  expect((await student.api("listCases", {})).items).toMatchObject([
    { caseCode, stepCount: 1 },
  ]);
});

test("a class's own requirement changes its rows of the grid and of the export", async ({
  open,
  school,
  admin,
  preceptor,
}) => {
  const year = COHORT_YEAR + 3;
  const student = await school.addMember("student", year);
  const { id, version } = await school.logEntry(
    student,
    await school.addCase(student, preceptor),
  );
  await preceptor.api("approveEntry", { id, body: { version } });
  const app = await open(admin, "requirements");
  await app.tap("New requirement");
  await app.dialog.fill({ Category: "restorative ", "Required count": "77" });
  await app.dialog.choose("Applies to", `Class of ${year}`);
  await app.dialog.tap("Save");
  await expect(app.row(STEP.category, "77")).toBeVisible();

  await app.tab("Students").click();
  await app.choose("Class", `Class of ${year}`);
  await app.fill({ "Search by name": student.fullName });
  const row = app.row(student.fullName, `${STEP.category} 1 of 77`);
  await expect(row).toBeVisible();
  const csv = await app.download(app.button("Export CSV"));
  expect(csv).toContain(student.fullName);
  expect(csv).not.toContain(`,${COHORT_YEAR},`);

  await row.click();
  await expect(competencyBar(app, 1)).toBeVisible();
});
