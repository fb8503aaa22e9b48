import { expect } from "vitest";
import type { App } from "../support/app";
import { type Open, test } from "../support/journey";
import { type Member, PASSWORD } from "../support/school";
import { signIn } from "../support/steps";

const PIN = "2580";

/** Signs in as the form offers it, which in a browser is as on a shared device. */
async function onSharedTablet(
  open: Open,
  member: Member,
  path = "",
): Promise<App> {
  const app = await open(null, path);
  await app.page.clock.install();
  await app.visit(path);
  await expect(app.option("This is my own device")).not.toBeChecked();
  await signIn(app, member);
  await app.tab("Home").waitFor();
  return app;
}

async function tapDigits(app: App, digits: string): Promise<void> {
  for (const digit of digits) await app.tap(digit);
}

async function choosePin(app: App): Promise<void> {
  await app.tap("Choose a PIN");
  await tapDigits(app, PIN + PIN);
  await expect(app.announcement("PIN set")).toBeVisible();
}

async function unlock(app: App, password = PASSWORD): Promise<void> {
  await app.fill({ Password: password });
  await app.tap("Unlock");
}

test("15 idle minutes lock the app and its open dialog, and the password brings back what was typed", async ({
  open,
  school,
  student,
  session,
  clinic,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const app = await onSharedTablet(open, student, `sessions/${session.id}`);
  await app.tap("Cancel booking");
  await app.page.clock.fastForward("14:00");
  await app.dialog.root.getByRole("textbox").pressSequentially("Burst pipe");
  await app.page.clock.fastForward("14:00");
  await expect(app.heading("Cancel this booking?")).toBeVisible();

  await app.page.clock.fastForward("01:05");
  await expect(app.heading("Locked")).toBeVisible();
  await app.page.keyboard.press("Escape");
  expect(await app.root.innerText()).not.toContain(clinic.name);
  expect(await app.root.innerText()).not.toContain("Cancel");
  expect(
    await app.root
      .locator(":is(input, textarea, button, a, [role=tab]):visible")
      .count(),
  ).toBe(3);

  await unlock(app);
  await expect(app.dialog.root.getByRole("textbox")).toHaveValue("Burst pipe");
});

test("the touch that wakes a sleeping tablet finds it locked, and so does a reload", async ({
  open,
  student,
}) => {
  const app = await onSharedTablet(open, student);
  await app.text(student.fullName).waitFor();
  // Asleep, time passes and no timer fires.
  const now = await app.page.evaluate(() => Date.now());
  await app.page.clock.pauseAt(now + 60_000);
  await app.page.clock.setSystemTime(now + 20 * 60_000);
  await app.page.mouse.click(5, 5);
  await expect(app.heading("Locked")).toBeVisible();

  await app.page.clock.resume();
  await app.page.reload();
  await expect(app.heading("Locked")).toBeVisible();
  expect(await app.root.textContent()).not.toContain(student.fullName);
  await unlock(app);
  await expect(app.text(student.fullName)).toBeVisible();
});

test("a PIN opens the lock offline, where a password cannot be checked and costs no try", async ({
  open,
  preceptor,
}) => {
  const app = await onSharedTablet(open, preceptor);
  await app.tap("Choose a PIN");
  await tapDigits(app, "1234");
  await expect(app.alert("too easy")).toBeVisible();
  await tapDigits(app, `${PIN}2581`);
  await expect(app.alert("did not match")).toBeVisible();
  await app.dialog.tap("Close");
  await choosePin(app);

  await app.page.context().setOffline(true);
  await app.tap("Lock now");
  await app.tap("Use my password");
  await unlock(app);
  await expect(app.alert("cannot be reached")).toBeVisible();
  await app.tap("Use my PIN");
  await tapDigits(app, "0001");
  await expect(app.alert("4 tries are left")).toBeVisible();
  await app.page.keyboard.type(PIN);
  await expect(app.heading("Home")).toBeVisible();
});

test("five wrong tries of either kind sign out, whatever is reloaded between them", async ({
  open,
  preceptor,
}) => {
  const app = await onSharedTablet(open, preceptor);
  await choosePin(app);
  await app.tap("Lock now");
  for (const left of [4, 3, 2]) {
    await tapDigits(app, "0001");
    await expect(app.alert(`${left} tries are left`)).toBeVisible();
  }
  await app.page.reload();
  await app.tap("Use my password");
  await unlock(app, "not the password");
  await expect(app.alert("One more wrong try")).toBeVisible();
  await unlock(app, "nor is this");

  await expect(app.text("Five wrong tries ended the sign-in.")).toBeVisible();
  await app.page.reload();
  await expect(app.button("Sign in")).toBeVisible();
});

test("a shared sign-in ends after 12 hours, also offline", async ({
  open,
  student,
}) => {
  const app = await onSharedTablet(open, student);
  await app.page.context().setOffline(true);
  await app.page.clock.fastForward("11:50:00");
  await expect(app.heading("Locked")).toBeVisible();

  await app.page.clock.fastForward("11:00");
  await expect(app.text("You were signed out.")).toBeVisible();
});

test("a shared sign-in outlasts a reload, but not a tab that was left and brought back", async ({
  open,
  student,
}) => {
  const app = await open(null);
  await signIn(app, student);
  await app.tab("Home").waitFor();
  await app.page.reload();
  await expect(app.text(student.fullName)).toBeVisible();

  await app.page.goto("about:blank");
  await app.page.waitForTimeout(1500);
  await app.page.goBack();
  await expect(app.button("Sign in")).toBeVisible();
});

test("a device of one's own never locks", async ({ open, student }) => {
  const app = await open(null);
  await app.page.clock.install();
  await app.visit("");
  await app.option("This is my own device").click();
  await signIn(app, student);
  await app.tab("Home").waitFor();
  await app.page.clock.fastForward("13:00:00");
  await app.page.reload();

  await expect(app.text(student.fullName)).toBeVisible();
  expect(await app.button("Lock now").count()).toBe(0);
});

test("someone else signs out from the lock, and sees nothing of the first user, not for one frame", async ({
  open,
  school,
  student,
  patientCase,
}) => {
  const next = await school.addMember("student");
  const app = await onSharedTablet(open, student);
  await choosePin(app);
  await app.tap("Got it");
  await app.tab("Cases").click();
  await app.row(patientCase.caseCode).click();
  await app.heading(patientCase.caseCode).waitFor();
  await app.page.clock.fastForward("16:00");
  await app.heading("Locked").waitFor();
  const shown = await app.page.evaluateHandle(() => {
    const texts: string[] = [];
    new MutationObserver(() => texts.push(document.body.innerText)).observe(
      document.body,
      {
        subtree: true,
        childList: true,
        characterData: true,
        attributes: true,
      },
    );
    return texts;
  });

  await app.tap("Someone else? Sign out");
  await signIn(app, next);
  await expect(app.text("Welcome to Chairtime")).toBeVisible();
  await expect(app.button("Choose a PIN")).toBeVisible();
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
});
