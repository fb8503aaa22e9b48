import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect } from "vitest";
import { PHONE, ROUTED, test } from "../support/journey";
import { STEP, unique } from "../support/school";

const PICTURE = join(import.meta.dirname, "../../public/logo/icon.png");

test("a procedure list imported without its bad row completes a step, whose site is picked on the chart", async ({
  open,
  admin,
  patientCase: { id },
}) => {
  const description = unique("Onlay");
  const app = await open(admin, "import/procedures");
  await app.chooseFiles(app.button("Choose a file"), {
    name: "procedures.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(
      `Code,Description,Category\r\nd2988,${description},\r\n2X,Mistyped,\r\n`,
    ),
  });
  await expect(app.text(/^Line 3, /)).toBeVisible();
  await expect(app.figure(1, "new")).toBeVisible();
  const listed = () => admin.api("listProcedures", { query: { q: "D2988" } });
  expect((await listed()).items).toEqual([]);
  await app.tap("Import, leaving those out");
  await expect(app.announcement("Imported: 1 new, 0 updated")).toBeVisible();

  await app.visit(`cases/${id}`);
  await app.tap("Add a step");
  await app.dialog.fill({ "Procedure code": description.toLowerCase() });
  await app.dialog.row(`D2988 ${description}`).click();
  await expect(app.dialog.field("Category")).toHaveValue("Restorative");
  await app.dialog.tap("Pick on the tooth chart");
  await app.dialog.option(/^Tooth 14$/).click();
  for (const surface of [/^O$/, /^M$/])
    await app.dialog.option(surface).click();
  await app.dialog.tap("Use tooth 14 MO");
  await app.dialog.tap("Save step");

  await expect(
    app.picture(`Tooth chart. tooth 14 MO: ${description}, planned`),
  ).toBeVisible();
});

test("two people editing one case lose nothing", async ({
  open,
  admin,
  preceptor,
  patientCase: { id },
}) => {
  const app = await open(admin, `cases/${id}/edit`);
  await app.fill({ "Chief complaint": "Aches at night.", Description: "Mine" });
  const { planSteps } = await preceptor.api("getCase", { id });
  const step = planSteps[0]!;
  await preceptor.api("editStep", {
    id: step.id,
    body: { ...STEP, site: "3 O", version: step.version },
  });
  await preceptor.api("addStep", {
    id,
    body: { ...STEP, description: "Theirs" },
  });
  await app.tap("Save case");
  await expect(app.alert("Someone changed this case")).toBeVisible();
  await app.tap("Save case");

  await expect(app.announcement("Case saved")).toBeVisible();
  expect(await admin.api("getCase", { id })).toMatchObject({
    chiefComplaint: "Aches at night.",
    planSteps: [
      { id: step.id, description: "Mine", site: "3 O" },
      { description: "Theirs" },
    ],
  });
});

test("photos are uploaded, tried again after a failure, viewed and removed", async ({
  open,
  student,
  patientCase: { id },
}) => {
  const app = await open(student, `cases/${id}`, {
    ...ROUTED,
    viewport: PHONE,
  });
  const png = { mimeType: "image/png", buffer: await readFile(PICTURE) };
  await app.tap("Add photo");
  await app.chooseFiles(
    app.dialog.button("Library"),
    { ...png, name: "before.png" },
    { ...png, name: "after.png" },
    { ...png, name: "broken.png", buffer: png.buffer.subarray(0, 200) },
    { ...png, name: "letter.png", buffer: Buffer.from("No picture") },
  );
  await expect(
    app.alert("letter.png was left out. It is not a JPEG or PNG."),
  ).toBeVisible();
  await app.dialog.fill({
    "Caption of photo 1": "Before",
    "Caption of photo 2": "After",
  });
  await app.page.route("**/attachments", (route) => route.abort(), {
    times: 1,
  });
  await app.dialog.tap("Add 3 photos");

  await expect(app.button("Photo 1: After")).toBeVisible();
  await expect(app.alert(/broken.png was not added.*damaged/)).toBeVisible();
  await app.button("Discard").last().click();
  await expect(app.alert("before.png was not added.")).toBeVisible();
  await app.tap("Try again");
  await app.tap("Photo 2: Before");
  await app.dialog.tap("Previous photo");
  const picture = app.dialog.picture("After").first();
  const width = async () => (await picture.boundingBox())!.width;
  await expect.poll(width).toBe(PHONE.width);
  await app.dialog.tap("Zoom in");
  await expect.poll(width).toBeGreaterThan(PHONE.width);

  await app.dialog.tap("Remove photo");
  await app.dialog.tap("Remove");
  await expect(app.button("Photo 1: Before")).toBeVisible();
  await expect(app.alert("was not added")).not.toBeVisible();
  expect((await student.api("getCase", { id })).attachments).toMatchObject([
    { caption: "Before" },
  ]);
});

test("a leaver's cases are filtered, exported and all handed over, and the new student confirms", async ({
  open,
  school,
  admin,
  student,
  preceptor,
  patientCase,
}) => {
  const heir = await school.addMember("student");
  const other = await school.addCase(student, preceptor);
  await school.logEntry(student, other);
  const app = await open(admin, "cases");
  await app.tap("More filters");
  await app.dialog.choose("Student", student.fullName);
  await app.dialog.tap("Show cases");
  await expect(app.row(patientCase.caseCode)).toBeVisible();
  await app.choose("Needs attention", "To review");
  await expect(app.row(patientCase.caseCode)).not.toBeVisible();
  await expect(app.row(other.caseCode)).toBeVisible();
  await app.tap("List actions");
  const csv = await app.download(app.dialog.button("Export this list"));
  expect(csv.trimEnd().split("\r\n")).toEqual([
    expect.stringMatching(/^\uFEFFCase code,/),
    expect.stringContaining(other.caseCode),
  ]);
  await app.fill({ "Search by case code": patientCase.caseCode.toLowerCase() });
  await expect(app.text("No case matches")).toBeVisible();

  async function startHandover(): Promise<void> {
    await app.tap("List actions");
    await app.dialog.tap("Hand over a student's cases");
    await app.dialog.fill({ "Search by name": student.fullName });
    await app.dialog.option(student.fullName).click();
  }
  await startHandover();
  await expect(app.button("Hand over 2 cases")).toBeVisible();
  await app.page.goBack();
  await app.button("Hand over 2 cases").waitFor({ state: "hidden" });
  const newest = await school.addCase(student);
  await startHandover();
  for (const { caseCode } of [patientCase, other, newest]) {
    await app.group(caseCode).choose("New student", heir.fullName);
    await app
      .group(caseCode)
      .fill({ "Handover note (optional)": `About ${caseCode}.` });
  }
  // Tapping the student who is already chosen keeps them.
  await app.group(newest.caseCode).choose("New student", heir.fullName);
  await app.tap("Hand over 3 cases");
  await expect(app.announcement("Cases handed over")).toBeVisible();

  const own = await open(heir, "", { viewport: PHONE });
  await expect(own.tab("Home", 3)).toBeVisible();
  await own.row(newest.caseCode, "Transferred").click();
  await expect(own.text(`About ${newest.caseCode}.`)).toBeVisible();
  await own.tap("Confirm the handover");
  await expect(own.tab("Home", 2)).toBeVisible();
});

test("a handover completes a finished case, and leaves out another", async ({
  open,
  school,
  admin,
  student,
  preceptor,
  patientCase,
}) => {
  const [kept, moved] = [
    await school.addCase(student),
    await school.addCase(student),
  ];
  const { id, version } = await school.logEntry(student, patientCase);
  await preceptor.api("approveEntry", { id, body: { version } });
  const app = await open(admin, `hand-over?studentId=${student.id}`);
  await expect(
    app.group(patientCase.caseCode).row("Confirm as completed"),
  ).toBeVisible();
  await app
    .group(kept.caseCode)
    .choose("What happens to it", "Leave it for now");
  await app.tap("Hand over 1 case · Complete 1 case");
  await expect(app.announcement("Cases handed over")).toBeVisible();

  expect(
    await Promise.all(
      [patientCase, kept, moved].map((each) =>
        admin.api("getCase", { id: each.id }),
      ),
    ),
  ).toMatchObject([
    { status: "completed", studentId: student.id },
    { status: "open", studentId: student.id },
    { status: "transferred" },
  ]);
});
