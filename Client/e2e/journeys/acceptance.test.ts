import { HOUR_MS } from "@chairtime/contract";
import { expect } from "vitest";
import { MONDAY, morningOf } from "../support/calendar";
import { ROUTED, test } from "../support/journey";
import {
  approveEntry,
  competencyBar,
  fillSession,
  openEntryFromHome,
  planStep,
} from "../support/steps";

test("2. Session capacity limit", async ({
  open,
  school,
  admin,
  clinic,
  preceptor,
}) => {
  const app = await open(admin, "sessions/new");
  await fillSession(app, clinic, preceptor, 25);
  await app.tap("Save session");

  await expect(app.alert(`${clinic.name} has only 20 chairs.`)).toBeVisible();
  await expect(app.field("Capacity")).toHaveValue("25");
  expect(await app.field("Capacity").getAttribute("aria-invalid")).toBe("true");
  expect(await school.sessionsIn(clinic)).toEqual([]);
});

test("3. Student books a slot", async ({
  open,
  school,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  const app = await open(student, `sessions/${session.id}`);
  await app.option(patientCase.caseCode).click();
  await app.chair(7).click();
  await app.tap("Request chair 7");

  await expect(app.text("The chair is held for you")).toBeVisible();
  expect(await school.bookingsIn(session)).toMatchObject([
    { status: "requested", chairNumber: 7, caseId: patientCase.id },
  ]);
  const home = await open(preceptor);
  await expect(
    home.row(morningOf(MONDAY), `${student.fullName} asks for a chair`),
  ).toBeVisible();
  await home.row("asks for a chair").click();
  await expect(home.text("chair 7")).toBeVisible();
  await expect(home.text(/^Requested$/)).toBeVisible();
});

test("4. Last slot taken twice", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
}) => {
  const session = await school.addSession(clinic, preceptor, { capacity: 1 });
  const apps = await Promise.all(
    [student, await school.addMember("student")].map(async (each) => {
      await school.addCase(each);
      const app = await open(each, `sessions/${session.id}`, ROUTED);
      await app.button("Request next free chair").waitFor();
      return app;
    }),
  );
  // Both requests wait for each other, so neither screen can learn of the other's first.
  let sent = 0;
  for (const app of apps)
    await app.page.route("**/bookings", async (route) => {
      sent += 1;
      await expect.poll(() => sent).toBe(2);
      await route.continue();
    });
  await Promise.all(apps.map((app) => app.tap("Request next free chair")));

  await expect.poll(() => school.bookingsIn(session)).toHaveLength(1);
  const [booking] = await school.bookingsIn(session);
  const [winner, loser] =
    booking?.studentId === student.id ? apps : apps.reverse();
  await expect(winner!.text("The chair is held for you")).toBeVisible();
  await expect(loser!.alert("Slot no longer available")).toBeVisible();
  await expect(loser!.button("Join the waitlist")).toBeVisible();
});

test("5. Cancelling inside the cutoff", async ({
  open,
  school,
  clinic,
  student,
  preceptor,
  patientCase,
}) => {
  const session = await school.addSessionSoon(clinic, preceptor, 10 * HOUR_MS);
  await school.book(session, patientCase);
  const app = await open(student, `sessions/${session.id}`);

  await expect(app.button("Cancel booking")).toBeDisabled();
  await expect(app.button("Move")).toBeDisabled();
  await expect(app.text("The 24-hour cutoff passed")).toBeVisible();
});

test("6. Approval completes a plan step", async ({
  open,
  school,
  student,
  preceptor,
  patientCase,
}) => {
  const { id } = await school.logEntry(student, patientCase);
  const own = await open(student, "progress");
  await expect(competencyBar(own, 0)).toBeVisible();

  const app = await open(preceptor);
  await openEntryFromHome(app);
  await approveEntry(app);

  expect(await student.api("getEntry", { id })).toMatchObject({
    status: "approved",
    reviewerId: preceptor.id,
  });
  await expect(competencyBar(own, 1)).toBeVisible();
  await own.visit(`cases/${patientCase.id}`);
  await expect(planStep(own, "Done")).toBeVisible();
});

test("10. Student data isolation", async ({ open, school, patientCase }) => {
  const app = await open(await school.addMember("student"));
  const reply = app.page.waitForResponse(
    `${school.server.url}/cases/${patientCase.id}`,
  );
  await app.visit(`cases/${patientCase.id}`);

  await expect(app.text("Not available")).toBeVisible();
  expect((await reply).status()).toBe(404);
  const everything = await app.page.content();
  expect(everything).not.toContain(patientCase.caseCode);
  expect(everything).not.toContain(patientCase.chiefComplaint);
});

test("12. Photo permission denied", async ({
  open,
  student,
  patientCase: { id },
}) => {
  const app = await open(student, `cases/${id}`, { permissions: [] });
  await app.tap("Add photo");
  await expect(app.dialog.text("open the site settings")).toBeVisible();
  await app.dialog.tap("Close");

  await app.tap("Log a procedure");
  await app.fill({ "What you did": "Bonded and cured." });
  await app.tap("Add photo");
  await expect(app.dialog.text("open the site settings")).toBeVisible();
  await app.dialog.tap("Close");
  await app.tap("Submit for review");

  await expect(app.announcement("Sent for review")).toBeVisible();
  expect((await student.api("getCase", { id })).procedureEntries).toMatchObject(
    [{ notes: "Bonded and cured." }],
  );
});
