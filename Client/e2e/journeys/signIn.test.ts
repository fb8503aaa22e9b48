import { NOT_LINKED } from "@chairtime/contract";
import { expect } from "vitest";
import { apiAt } from "../support/api";
import type { App } from "../support/app";
import { PHONE, test } from "../support/journey";
import { type Member, PASSWORD } from "../support/school";
import { signIn, signOut } from "../support/steps";

const NEW_PASSWORD = "another long password";

async function askForLink(app: App, { email }: Member): Promise<void> {
  await app.tap("E-mail me a sign-in link");
  await app.fill({ "E-mail": email });
  await app.tap("Send the e-mail");
  await expect(app.heading("Check your e-mail")).toBeVisible();
}

test("a wrong password is refused, and the right one works whatever the address's case", async ({
  open,
  student,
}) => {
  const email = `${student.email.toUpperCase()} `;
  const app = await open(null, "", { viewport: PHONE });
  await signIn(app, { email }, "not the password");
  await expect(app.alert(/password/i)).toBeVisible();

  await app.fill({ Password: PASSWORD });
  await app.field("Password").press("Enter");
  await expect(app.heading("Home")).toBeVisible();
});

test("an account with no school is told to contact its administrator", async ({
  open,
  admin,
  student,
}) => {
  await admin.api("deactivateUser", { id: student.id });
  const app = await open(null);
  await signIn(app, student);

  await expect(app.text(NOT_LINKED)).toBeVisible();
  await expect(app.tab("Home")).not.toBeVisible();
});

test("a mailed link outlives a scanner's visit, and signs in once at a tap", async ({
  open,
  school,
  student,
}) => {
  const app = await open(null);
  await askForLink(app, student);
  const { link } = await school.letterTo(student, "Sign in");
  const scanner = await open(null, link);
  await expect(scanner.button("Sign in here")).toBeVisible();

  await app.visit(link);
  await app.tap("Sign in here");
  await app.tap("Not now");
  await expect(app.heading("Home")).toBeVisible();
  expect(app.page.url()).not.toContain("token");

  await scanner.tap("Sign in here");
  await expect(scanner.alert("already used or has expired")).toBeVisible();
});

test("a mailed code signs in, and a new password can then be set", async ({
  open,
  school,
  student,
}) => {
  const app = await open(null, "", { viewport: PHONE });
  await askForLink(app, student);
  const { code } = await school.letterTo(student, "Sign in");
  await app.fill({ Code: code === "000000" ? "111111" : "000000" });
  await app.tap("Sign in");
  await expect(app.alert("This code is not right")).toBeVisible();

  await app.fill({ Code: code });
  await app.tap("Sign in");
  await app.fill({ "New password": NEW_PASSWORD });
  await app.tap("Save password");
  await signOut(app);
  await signIn(app, student, NEW_PASSWORD);
  await expect(app.heading("Home")).toBeVisible();
});

test("changing the password needs the current one", async ({
  open,
  school,
  student,
}) => {
  const app = await open(student, "password");
  await app.fill({
    "Current password": "not the password",
    "New password": NEW_PASSWORD,
  });
  await app.tap("Save password");
  await expect(app.alert(/password/i)).toBeVisible();

  await app.fill({ "Current password": PASSWORD });
  await app.tap("Save password");
  await expect(app.announcement("Password saved")).toBeVisible();
  const body = { email: student.email, password: NEW_PASSWORD };
  expect(await apiAt(school.server.url)("login", { body })).toMatchObject({
    user: { id: student.id },
  });
});

test("an invitation asks for a sound password and leads to Home", async ({
  open,
  school,
}) => {
  const { link, fullName } = await school.invite("preceptor");
  const app = await open(null, link);
  await app.fill({ "New password": "short" });
  await app.tap("Join");
  await expect(app.alert("Use at least 10 characters.")).toBeVisible();

  await app.fill({ "New password": PASSWORD });
  await app.tap("Join");
  await expect(app.text(fullName)).toBeVisible();
  await expect(app.tab("Students")).toBeVisible();
});

test("a link opened before sign-in is followed after it", async ({
  open,
  student,
  patientCase,
}) => {
  const app = await open(null, `cases/${patientCase.id}`, { viewport: PHONE });
  await signIn(app, student);
  await expect(app.heading(patientCase.caseCode)).toBeVisible();

  await app.tap("Back");
  await expect(app.heading("Cases")).toBeVisible();
});

test("a record's link is followed after a mailed sign-in link, whose page offers the phone app", async ({
  open,
  school,
  student,
  patientCase,
}) => {
  const app = await open(null, `cases/${patientCase.id}`, { viewport: PHONE });
  await askForLink(app, student);
  const { link } = await school.letterTo(student, "Sign in");
  await app.visit(link);
  await expect(app.button("Open in the phone app")).toBeVisible();
  await app.tap("Sign in here");
  await app.tap("Not now");

  await expect(app.heading(patientCase.caseCode)).toBeVisible();
});

test("a deactivated user is signed out", async ({ open, admin, student }) => {
  const app = await open(student);
  await app.text("You have no booking today").waitFor();
  await admin.api("deactivateUser", { id: student.id });

  await expect(
    app.text(/You were signed out\..*closed the account/),
  ).toBeVisible();
  await signIn(app, student);
  await expect(app.text("contact your administrator")).toBeVisible();
});

test("nothing of one user shows to the next on a shared tablet", async ({
  open,
  school,
  student,
  patientCase,
}) => {
  const next = await school.addMember("student");
  const app = await open(student, `cases/${patientCase.id}`);
  await app.heading(patientCase.caseCode).waitFor();
  await signOut(app);
  await app.button("Sign in").waitFor();
  const shown = await app.page.evaluateHandle(() => {
    const texts: string[] = [];
    new MutationObserver(() => texts.push(document.body.textContent)).observe(
      document.body,
      {
        subtree: true,
        childList: true,
        characterData: true,
      },
    );
    return texts;
  });

  await signIn(app, next);
  await expect(app.text(next.fullName)).toBeVisible();
  await app.tab("Cases").click();
  await expect(app.text("No cases yet")).toBeVisible();

  const everything = (await shown.jsonValue()).join();
  expect(everything).toContain(next.fullName);
  for (const secret of [
    student.fullName,
    patientCase.caseCode,
    patientCase.chiefComplaint,
  ])
    expect(everything).not.toContain(secret);
  await expect(student.api("getMe", {})).rejects.toThrow("401");
});
