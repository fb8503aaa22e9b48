import { expect } from "vitest";
import type { App } from "../support/app";
import { PHONE, test } from "../support/journey";
import { COHORT_YEAR, PASSWORD, unique } from "../support/school";
import { signIn } from "../support/steps";

function newAddress(): string {
  return `${unique("new").toLowerCase()}@journeys.example`;
}

async function deactivate(app: App, warning: string): Promise<void> {
  await app.tap("Deactivate");
  await expect(app.dialog.text(warning)).toBeVisible();
  await app.dialog.tap("Deactivate");
  await expect(app.announcement("Deactivated")).toBeVisible();
}

test("11. Deletion request", async ({ open, admin, student }) => {
  const app = await open(student, "more", { viewport: PHONE });
  await app.tap("Profile and privacy");
  await app.tap("Request data deletion");
  await expect(app.dialog.text("Removed: your name")).toBeVisible();
  await expect(app.dialog.text("de-identified")).toBeVisible();
  await app.dialog.tap("Send request");

  await expect(app.text(/^Pending$/)).toBeVisible();
  await expect(app.button("Request data deletion")).not.toBeVisible();
  const office = await open(admin, "notices");
  await office.row("asked for their data to be deleted").first().click();
  await expect(office.row(student.fullName, "Pending")).toBeVisible();
});

test("a completed deletion leaves a pseudonym and signs the person out", async ({
  open,
  admin,
  student,
  patientCase,
}) => {
  await student.api("requestDeletion", {});
  const app = await open(admin, "deletion-requests", { viewport: PHONE });
  await app.tap(`Complete the request of ${student.fullName}`);
  await expect(app.dialog.text("Their page opens next")).toBeVisible();
  await app.dialog.tap("Delete data");
  await expect(app.announcement("Personal data deleted")).toBeVisible();
  await expect(app.text(student.fullName)).not.toBeVisible();

  await expect(app.text("stay under this pseudonym")).toBeVisible();
  await expect(app.row(patientCase.caseCode)).toBeVisible();
  await expect(app.text("Hand over their cases")).toBeVisible();
  await expect(app.button("Reactivate")).not.toBeVisible();
  await expect(student.api("getMe", {})).rejects.toThrow("401");
});

test("a rejection needs a reason, which the profile shows", async ({
  open,
  admin,
  student,
}) => {
  await student.api("requestDeletion", {});
  const office = await open(admin, "deletion-requests");
  await office.tap(`Reject the request of ${student.fullName}`);
  await office.dialog.tap("Reject request");
  await expect(office.alert("Say why the request is rejected.")).toBeVisible();
  await office.dialog.fill({ Reason: "You are still enrolled." });
  await office.dialog.tap("Reject request");
  await expect(office.row(student.fullName, "Rejected")).toBeVisible();

  const app = await open(student, "profile");
  await expect(app.text("You are still enrolled.")).toBeVisible();
  await expect(app.button("Request data deletion")).toBeVisible();
});

test("a person is invited, invited again and corrected", async ({
  open,
  school,
  admin,
}) => {
  const [fullName, email] = [unique("Noor Hadad"), newAddress()];
  const app = await open(admin, "people", { viewport: PHONE });
  await app.tap("Invite");
  await app.fill({
    "Full name": fullName,
    "E-mail": "noor",
    "Cohort year": "next",
  });
  await app.tap("Send invitation");
  await expect(app.alert("from 2000 to 2099")).toBeVisible();
  await expect(app.field("E-mail")).toHaveValue("noor");

  await app.fill({ "E-mail": admin.email, "Cohort year": String(COHORT_YEAR) });
  await app.tap("Send invitation");
  await expect(app.alert(/already/)).toBeVisible();
  await app.fill({ "E-mail": email });
  await app.tap("Send invitation");
  await school.letterTo({ email }, "Join");

  await app.fill({ "Search by name or e-mail": email });
  await app.row(fullName, `class of ${COHORT_YEAR}`, "Invited").click();
  await app.tap("Resend invitation");
  await expect(app.announcement("Invitation sent again")).toBeVisible();

  await app.tap("Edit person");
  const corrected = newAddress();
  await app.fill({ "Full name": `Dr. ${fullName}`, "E-mail": corrected });
  await app.choose("Role", "Preceptor");
  await app.tap("Save changes");
  await expect(app.heading(`Dr. ${fullName}`)).toBeVisible();
  await school.letterTo({ email: corrected }, "Join");
  await app.tap("Back");
  await app.fill({ "Search by name or e-mail": fullName });
  await app.choose("Role", "Preceptor");
  await expect(app.row(`Dr. ${fullName}`, corrected)).toBeVisible();
});

test("a deactivated student's cases lead to the handover, and the student can come back", async ({
  open,
  admin,
  student,
  patientCase,
}) => {
  const app = await open(admin, `people/${student.id}`);
  await deactivate(app, "In need of a new owner: 1 case.");
  await expect(app.row(patientCase.caseCode)).toBeVisible();
  await app.tap("Hand over their cases");
  await expect(app.text(`From ${student.fullName}.`)).toBeVisible();

  await app.tap("Back");
  await app.tap("Reactivate");
  await expect(app.button("Deactivate")).toBeVisible();
  const own = await open(null);
  await signIn(own, student);
  await expect(own.heading("Home")).toBeVisible();
});

test("a deactivated preceptor's cases and sessions are listed and passed on", async ({
  open,
  school,
  admin,
  preceptor,
  patientCase,
  session,
}) => {
  const app = await open(admin, `people/${preceptor.id}`, { viewport: PHONE });
  await deactivate(app, "In need of a new owner: 1 case, 1 session.");
  await expect(app.row(patientCase.caseCode)).toBeVisible();
  await expect(app.row(session.clinicName)).toBeVisible();

  const colleague = await school.addMember("preceptor");
  await app.tap("Give their cases to a colleague");
  await app.dialog.choose("New preceptor", colleague.fullName);
  await app.tap("Reassign 1 case");
  await expect(app.text("In need of a new owner: 1 session.")).toBeVisible();
  expect(await admin.api("getCase", { id: patientCase.id })).toMatchObject({
    preceptorId: colleague.id,
  });
  await app.tap("Swap a preceptor");
  await expect(app.button(`Who is away: ${preceptor.fullName}`)).toBeVisible();
});

test("a phone number is checked, then shown on the profile", async ({
  open,
  student,
}) => {
  const app = await open(student, "profile", { viewport: PHONE });
  await app.row("Phone").click();
  await app.fill({ "Phone (optional)": "call me" });
  await app.tap("Save changes");
  await expect(app.alert("Enter a phone number")).toBeVisible();

  await app.fill({ "Phone (optional)": "(212) 555-0142" });
  await app.tap("Save changes");
  await expect(app.row("Phone", "(212) 555-0142")).toBeVisible();
});

test("a new e-mail address counts once its link is confirmed", async ({
  open,
  school,
  student,
}) => {
  const email = newAddress();
  const app = await open(student, "profile", { viewport: PHONE });
  await app.row(student.email).click();
  await app.fill({ "New e-mail": email, "Current password": "a wrong one" });
  await app.tap("Send the link");
  await expect(app.alert("not your current password")).toBeVisible();
  await app.fill({ "Current password": PASSWORD });
  await app.tap("Send the link");

  await expect(app.text(`Your address changes to ${email}`)).toBeVisible();

  const { link } = await school.letterTo({ email }, "Confirm");
  const other = await open(null, link);
  await other.button("Use this address").waitFor();
  expect(await student.api("getMe", {})).toMatchObject({
    email: student.email,
  });
  await other.tap("Use this address");
  await expect(other.announcement("E-mail address changed")).toBeVisible();
  await signIn(other, { email });
  await expect(other.heading("Home")).toBeVisible();

  await app.visit(link);
  await app.tap("Use this address");
  await expect(app.alert(/expired/)).toBeVisible();
});
