import { formatDay } from "@chairtime/contract";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished } from "vitest";
import { createSchool, startServer } from "../../test/server";
import type { App } from "../support/app";
import { MONDAY, typed, ZONE } from "../support/calendar";
import { PHONE, test } from "../support/journey";
import { letterIn } from "../support/mail";
import { COHORT_YEAR, type Member, PASSWORD } from "../support/school";
import * as steps from "../support/steps";

const TEACHER = {
  fullName: "Dr. Ines Roth",
  email: "ines@lakeside.example",
} as Member;
const LEARNER = {
  fullName: "Omar Vale",
  email: "omar@lakeside.example",
} as Member;
const ROSTER = `Name,E-mail,Role,Class of
${TEACHER.fullName},${TEACHER.email},Preceptor,
${LEARNER.fullName},${LEARNER.email},Student,${COHORT_YEAR}
Lee Park,lee@lakeside.example,Hygienist,
`;

test("1. Administrator sets up a school, which reaches its first approved booking with only the app and its mail", async ({
  open,
}) => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "chairtime-journey-"));
  const founding = await createSchool(DATA_DIR, {
    name: "Lakeside Dental",
    state: "NY",
    timezone: ZONE,
    "admin-name": "Dana Frost",
    "admin-email": "dana@lakeside.example",
  });
  const { server, stop } = await startServer("serve", { DATA_DIR });
  onTestFinished(async () => {
    await stop();
    await rm(DATA_DIR, { recursive: true });
  });
  async function accept(link: string): Promise<App> {
    const app = await open(null, link, {
      viewport: PHONE,
      serverUrl: server.url,
    });
    await app.fill({ "New password": PASSWORD });
    await app.tap("Join");
    await app.heading("Home").waitFor();
    return app;
  }
  const invitationOf = async ({ email }: Member) =>
    (await letterIn(server.mailFolder, email, "Join")).link;

  // The server took a free port after the link was printed.
  const admin = await accept(founding.pathname + founding.hash);
  await admin.row("Add a clinic").click();
  await admin.fill({ Name: "Clinic A", Chairs: "20" });
  await admin.tap("Save clinic");
  await expect(admin.row("Add a clinic", "Done")).toBeVisible();
  await admin.visit("clinics");
  await expect(admin.row("Clinic A", "20 chairs")).toBeVisible();
  await admin.tab("Schedule").click();
  await admin.row("All clinics").click();
  await expect(admin.dialog.option("Clinic A")).toBeVisible();
  await admin.visit("");

  // Asking for sessions too early leads to what they need first.
  await admin.row("Add sessions").click();
  await admin.tap("Invite people");
  await admin.tap("Import a roster");
  await admin.chooseFiles(admin.button("Choose a file"), {
    name: "roster.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(ROSTER),
  });
  await expect(admin.text("Line 4, Role")).toBeVisible();
  await admin.tap("Import, leaving those out");
  await expect(admin.row(LEARNER.fullName, "Invited")).toBeVisible();
  const preceptor = await accept(await invitationOf(TEACHER));
  const student = await accept(await invitationOf(LEARNER));

  await admin.tap("Back");
  await admin.tap("New term");
  await admin.fill({
    Name: "Spring",
    "First day": typed(MONDAY),
    "Last day": typed(MONDAY),
  });
  await admin.tap("Save term");
  await admin.tap("Clinics and half days");
  await admin.dialog.option("Afternoon").click();
  await admin.dialog.tap("Add to the week");
  await admin.chooseEach("Preceptors", TEACHER);
  await expect(admin.field("Capacity")).toHaveValue("8");
  await admin.tap("Preview");
  await admin.dialog.tap("Add sessions");
  await expect(admin.text("4 of 5 done")).toBeVisible();
  await admin.tab("Cases").click();
  await expect(admin.button("Create first case")).toBeVisible();
  await steps.createCase(admin, "P-1", LEARNER, TEACHER);
  await admin.visit("");
  await admin.heading("Today").waitFor();
  await expect(admin.heading("Set up your school")).not.toBeVisible();

  await student.visit(`schedule?date=${MONDAY}`);
  await student.row("Clinic A", "8 free").click();
  await student.tap("Request next free chair");
  await preceptor.row(formatDay(MONDAY), "asks for a chair").click();
  await preceptor.tap(`Approve ${LEARNER.fullName}`);
  await student.visit("");
  await expect(
    student.row(formatDay(MONDAY), "chair 1", "Approved"),
  ).toBeVisible();
});

test("a clinic's chair count is checked at its field, and what was typed stays", async ({
  open,
  admin,
  clinic,
}) => {
  const app = await open(admin, `clinics/${clinic.id}`);
  await app.fill({ "Location (optional)": "East wing", Chairs: "201" });
  await app.tap("Save clinic");
  await expect(app.alert("200")).toBeVisible();

  await app.fill({ Chairs: "200" });
  await app.tap("Save clinic");
  await app.announcement("Clinic saved").waitFor();
  expect(await admin.api("getClinic", { id: clinic.id })).toMatchObject({
    location: "East wing",
    chairCount: 200,
  });
});

test("the introduction shows until it is dismissed, and More lists the licences", async ({
  open,
  student,
}) => {
  const app = await open(student);
  await app.tap("Got it");
  await app.visit("");
  await app.heading("Today").waitFor();
  await expect(app.heading("Welcome to Chairtime")).not.toBeVisible();

  await app.tab("More").click();
  await app.tap("Licences");
  await expect(app.text(/^react-native\s*[\d.]+\s·\sMIT$/)).toBeVisible();
});
