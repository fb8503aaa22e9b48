import { expect } from "vitest";
import { App } from "../support/app";
import {
  addPhoto,
  goOffline,
  readyForOffline,
  reconnect,
  storedIn,
} from "../support/device";
import { PHONE, ROUTED, test } from "../support/journey";
import { PATIENCE_MS } from "../support/matchers";
import { type Member, STEP, unique } from "../support/school";
import { signIn, signOut } from "../support/steps";

const patiently = { timeout: PATIENCE_MS };

async function draftsOf({ api }: Member) {
  return api("getDrafts", {});
}

async function writeEntry(
  app: App,
  Title: string,
  Reflection: string,
): Promise<void> {
  await app.tap("New entry");
  await app.fill({ Title, Reflection });
  await app.tap("Save draft");
}

test("9. Offline draft sync", async ({ open, student }) => {
  const app = await open(student, "progress", { viewport: PHONE });
  await readyForOffline(app);
  await goOffline(app);
  await writeEntry(app, "First thought", "Isolation took too long.");
  await app.tap("New entry");
  await app.fill({
    Title: "Second thought",
    Reflection: "Place the dam first.",
  });
  await addPhoto(app, "After");
  await expect(app.text("On this device, waiting to sync")).toBeVisible();
  expect(Object.values(await storedIn(app)).join()).not.toMatch(
    /thought|Isolation|PNG\r\n/,
  );

  await app.page.reload();
  await expect(app.field("Reflection")).toHaveValue("Place the dam first.");
  await expect(app.button("Submit for review")).toBeDisabled();
  await app.visit("drafts");
  await expect(app.row("First thought", "On this device")).toBeVisible();
  expect((await draftsOf(student)).portfolio).toEqual([]);

  await reconnect(app);
  await expect(app.row("Second thought", "Draft synced")).toBeVisible();
  expect((await draftsOf(student)).portfolio).toMatchObject([
    { title: "First thought", version: 1, attachments: [] },
    {
      title: "Second thought",
      version: 1,
      attachments: [{ caption: "After" }],
    },
  ]);

  const other = await open(student, "progress");
  await other.row("Second thought", "Draft synced").click();
  await expect(other.field("Reflection")).toHaveValue("Place the dam first.");
  await expect(other.button("Photo 1: After")).toBeVisible();
});

test("a procedure note written offline is submitted from another device, with its photo", async ({
  open,
  student,
  patientCase,
}) => {
  const app = await open(student, `cases/${patientCase.id}`, {
    viewport: PHONE,
  });
  await readyForOffline(app);
  await goOffline(app);
  await app.tap("Log a procedure");
  await app.fill({ "What you did": "Bonded and cured." });
  await addPhoto(app, "Prep");
  await expect(app.text("On this device, waiting to sync")).toBeVisible();
  await reconnect(app);
  await expect(app.text("Draft synced")).toBeVisible();
  expect((await student.api("listEntries", {})).items).toEqual([]);

  const other = await open(student, `cases/${patientCase.id}`);
  await other.row("Procedure note", "Bonded and cured.").click();
  await other.tap("Submit for review");
  await expect(other.announcement("Sent for review")).toBeVisible();
  expect(
    (await student.api("getCase", { id: patientCase.id })).procedureEntries,
  ).toMatchObject([
    {
      notes: "Bonded and cured.",
      description: STEP.description,
      attachments: [{ caption: "Prep" }],
    },
  ]);
  await expect(app.text("This is no longer a draft")).toBeVisible();
});

test("a preceptor begins an evaluation offline", async ({
  open,
  admin,
  student,
  preceptor,
}) => {
  const { title } = await admin.api("createForm", {
    body: {
      title: unique("Daily"),
      criteria: [
        { key: "pace", label: "Pace", scale: "five_point", required: true },
      ],
    },
  });
  const app = await open(preceptor);
  await readyForOffline(app);
  await goOffline(app);
  await app.visit("evaluations/new");
  await app.choose("Student", student.fullName);
  await app.choose("Form", title);
  await app.group("Pace").option("4").click();
  await reconnect(app);
  await expect(app.text("Draft synced")).toBeVisible();
  expect((await draftsOf(preceptor)).evaluation).toMatchObject([
    { title, studentId: student.id, scores: { pace: 4 } },
  ]);
});

test("a conflict shows both texts, and can keep both", async ({
  open,
  student,
}) => {
  const { id } = await student.api("createPortfolioEntry", {
    body: { title: "Shared", body: "Start." },
  });
  const app = await open(student, `portfolio/${id}`);
  await expect(app.field("Reflection")).toHaveValue("Start.");
  await goOffline(app);
  await app.fill({ Reflection: "From the tablet." });
  await student.api("editPortfolioEntry", {
    id,
    body: { version: 1, body: "From the phone." },
  });

  await reconnect(app);
  const conflict = app.alert("Choose what to keep.");
  await expect(
    conflict
      .filter({ hasText: "From the tablet." })
      .filter({ hasText: "From the phone." }),
  ).toBeVisible();
  await app.tap("Keep both");
  const both = "From the tablet.\n\nFrom the phone.";
  await expect(app.field("Reflection")).toHaveValue(both);
  await expect
    .poll(() => draftsOf(student), patiently)
    .toMatchObject({ portfolio: [{ body: both }] });
});

test("a draft that the server refuses stays with the reason, and the two after it are sent", async ({
  open,
  school,
  admin,
  student,
  patientCase,
}) => {
  const app = await open(student, `cases/${patientCase.id}/log`);
  await readyForOffline(app);
  await goOffline(app);
  await app.fill({ "What you did": "Worth keeping." });
  await app.tap("Save draft");
  await app.tab("Progress").click();
  for (const title of ["Second", "Third"]) await writeEntry(app, title, "Text");
  await admin.api("transferCase", {
    id: patientCase.id,
    body: { studentId: (await school.addMember("student")).id },
  });

  await reconnect(app);
  await expect
    .poll(() => draftsOf(student), patiently)
    .toMatchObject({
      portfolio: [{ title: "Second" }, { title: "Third" }],
      procedure: [],
    });
  await app.visit("drafts");
  await app.row("Procedure note", "Needs attention").click();
  await expect(app.alert("no longer available to you")).toBeVisible();
  await expect(app.field("What you did")).toHaveValue("Worth keeping.");
});

test("an unsent draft waits through a sign-out for its author alone", async ({
  open,
  school,
  student,
}) => {
  const next = await school.addMember("student");
  const app = await open(student, "progress");
  await expect(app.button("New entry")).toBeVisible();
  await goOffline(app);
  await writeEntry(app, "Mine alone", "Text");
  await signOut(app);
  await expect(
    app.dialog.text("1 draft has not synced. It waits on this device"),
  ).toBeVisible();
  await app.dialog.tap("Sign out");

  await app.page.context().setOffline(false);
  await signIn(app, next);
  await app.tab("More").click();
  await app.row("Drafts on this device").click();
  await expect(app.text("No drafts")).toBeVisible();
  await signOut(app);
  for (const member of [student, next])
    expect((await draftsOf(member)).portfolio).toEqual([]);

  await signIn(app, student);
  await expect
    .poll(() => draftsOf(student), patiently)
    .toMatchObject({ portfolio: [{ title: "Mine alone" }] });
});

test("two tabs write to one outbox, and each draft is sent once", async ({
  browser,
  school,
  student,
}) => {
  const context = await browser.newContext();
  await context.addInitScript(
    (kept) => localStorage.setItem("chairtime.signIn", kept),
    JSON.stringify({ ...student.kept, ownDevice: true }),
  );
  const [one, other] = [
    new App(await context.newPage(), school.server.url),
    new App(await context.newPage(), school.server.url),
  ];
  for (const tab of [one, other]) {
    await tab.visit("progress");
    await expect(tab.button("New entry")).toBeVisible();
  }
  await goOffline(one);
  await Promise.all([
    writeEntry(one, "Left", "Text"),
    writeEntry(other, "Right", "Text"),
  ]);
  for (const tab of [one, other]) await tab.row("Left").click();
  await other.fill({ Reflection: "Typed in the other tab." });
  await expect(one.field("Reflection")).toHaveValue("Typed in the other tab.");

  await reconnect(one);
  await expect(one.row("Right", "Draft synced")).toBeVisible();
  await expect(one.row("Left", "Draft synced")).toBeVisible();
  expect(
    (await draftsOf(student)).portfolio
      .map(({ title, version }) => [title, version])
      .sort(),
  ).toEqual([
    ["Left", 1],
    ["Right", 1],
  ]);
  await context.close();
});

test("a full disk is reported, and the draft still syncs", async ({
  open,
  student,
}) => {
  const app = await open(student, "portfolio/new");
  await expect(app.field("Title")).toBeVisible();
  await goOffline(app);
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app.fill({ Title: "No room" });
  await expect(app.alert("This device has no room")).toBeVisible();

  await reconnect(app);
  await expect(app.text("Draft synced")).toBeVisible();
  expect((await draftsOf(student)).portfolio).toMatchObject([
    { title: "No room" },
  ]);
});

test("a progress note whose reply is lost is saved once, and its form finds that out", async ({
  open,
  student,
  patientCase: { id },
}) => {
  const app = await open(student, `cases/${id}/log`, ROUTED);
  await app.fill({ "What you did": "Half done." });
  await app.option("The step is not finished yet").click();
  await app.page.route(
    "**/progress-notes",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await app.tap("Save progress note");
  await expect(app.announcement("Progress note saved")).toBeVisible();
  expect((await student.api("getCase", { id })).progressNotes).toHaveLength(1);
  expect((await draftsOf(student)).procedure).toEqual([]);
});

test("a returned entry that was never opened is corrected offline", async ({
  open,
  school,
  student,
  preceptor,
  patientCase,
}) => {
  const { id, version } = await school.logEntry(student, patientCase);
  await preceptor.api("returnEntry", {
    id,
    body: { version, reviewComment: "Name the shade." },
  });
  const app = await open(student);
  await readyForOffline(app);
  await goOffline(app);
  await app.visit(`entries/${id}`);
  await app.tap("Edit and resubmit");
  await app.fill({ "What you did": "Shade A2." });
  await reconnect(app);
  await app.tap("Resubmit");
  await expect(app.announcement("Sent for review")).toBeVisible();
  expect(await student.api("getEntry", { id })).toMatchObject({
    status: "submitted",
    notes: "Shade A2.",
  });
});

test("a burst of keys is saved whole, and a second note for the case is not written over the first", async ({
  open,
  student,
  patientCase,
}) => {
  const typed = "The margins were checked twice with an explorer.";
  const app = await open(student, `cases/${patientCase.id}`);
  await app.tap("Log a procedure");
  await app.field("What you did").pressSequentially(typed);
  await app.tap("Save draft");
  await app.tap("Log a procedure");
  await expect(app.field("What you did")).toHaveValue(typed);
  await app.tap("Start another");
  await expect(app.field("What you did")).toHaveValue("");
  await app.fill({ "What you did": "Second." });
  await expect
    .poll(
      async () =>
        (await draftsOf(student)).procedure
          .map(({ form }) => form.notes)
          .sort(),
      patiently,
    )
    .toEqual(["Second.", typed]);
});
