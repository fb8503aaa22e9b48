import {
  DAY_MS,
  formatClock,
  formatDay,
  mondayOf,
  schoolClock,
  schoolDay,
  shiftDay,
} from "@chairtime/contract";
import { expect } from "vitest";
import { ZONE } from "../support/calendar";
import {
  fetchedAhead,
  goOffline,
  readyForOffline,
  reconnect,
  storedIn,
} from "../support/device";
import { PHONE, test } from "../support/journey";
import { signOut } from "../support/steps";

const NEEDS_CONNECTION = "You are offline. This needs a connection.";

test("two days later and with no network, what was fetched ahead opens under the banner, in school time", async ({
  open,
  school,
  student,
  preceptor,
  clinic,
  patientCase,
}) => {
  const nextWeek = shiftDay(mondayOf(schoolDay(Date.now(), ZONE)), 9);
  await school.addSession(clinic, preceptor, { day: nextWeek });
  const before = Date.now();
  const app = await open(student, "", {
    viewport: PHONE,
    timezoneId: "Asia/Tokyo",
  });
  await readyForOffline(app);
  const minutes = [0, 1, 2].map((later) =>
    formatClock(schoolClock(before + later * 60_000, ZONE)),
  );
  expect(Object.entries(await storedIn(app)).join()).not.toMatch(
    new RegExp(`${patientCase.caseCode}|Sensitive|Sam Lee`),
  );

  await app.page.context().setOffline(true);
  await app.page.clock.install({ time: before + 2 * DAY_MS });
  await app.page.reload();
  await expect(app.heading("Home")).toBeVisible();
  await expect(
    app.text(
      new RegExp(
        `^Offline – last updated (${minutes.join("|")}) on ${formatDay(schoolDay(before, ZONE))}$`,
      ),
    ),
  ).toBeVisible();

  await app.tab("Cases").click();
  await app.row(patientCase.caseCode).click();
  await expect(app.text(patientCase.chiefComplaint)).toBeVisible();
  await app.visit(`schedule?date=${nextWeek}`);
  await expect(app.row(clinic.name)).toBeVisible();
  await app.visit("notices");
  await expect(app.text("Not on this device yet")).toBeVisible();

  await reconnect(app);
  await expect(app.text("Not on this device yet")).not.toBeVisible();
});

test("on Wi-Fi with no route, booking is disabled with the reason, and nobody is signed out", async ({
  open,
  student,
  session,
  patientCase: _,
}) => {
  const app = await open(student, `sessions/${session.id}`, {
    serviceWorkers: "block",
  });
  await expect(app.button("Request next free chair")).not.toBeDisabled();

  await fetchedAhead(app);
  await app.page.route("**/*", (route) => route.abort());
  await app.tap("Request next free chair");
  await expect(
    app.text(/^Offline – last updated \d+:\d\d [AP]M$/),
  ).toBeVisible();
  await expect(app.button("Request next free chair")).toBeDisabled();
  await expect(app.text(NEEDS_CONNECTION)).toBeVisible();
  expect(await app.page.evaluate(() => navigator.onLine)).toBe(true);

  await app.page.unroute("**/*");
  await app.tap("Request next free chair");
  await expect(app.text(/^Requested$/)).toBeVisible();
});

test("a server that never answers counts as offline, and its request can be tried again", async ({
  open,
  school,
  student,
  session,
  patientCase: _,
}) => {
  const app = await open(student, `sessions/${session.id}`, {
    serviceWorkers: "block",
  });
  await expect(app.button("Request next free chair")).not.toBeDisabled();

  await fetchedAhead(app);
  // The booking reaches the server. No answer to anything comes back.
  await app.page.route(
    "**/*",
    (route) => void route.fetch().catch(() => undefined),
  );
  await app.tap("Request next free chair");
  await expect(app.alert("The server took too long to answer.")).toBeVisible();
  await expect(app.text(/^Offline/)).toBeVisible();

  await app.page.unrouteAll({ behavior: "ignoreErrors" });
  await expect(app.text(/^Requested$/)).toBeVisible();
  expect(await school.bookingsIn(session)).toHaveLength(1);
});

test("approving is disabled offline, with the reason", async ({
  open,
  school,
  student,
  preceptor,
  patientCase,
  session,
}) => {
  await student.api("requestBooking", {
    body: { sessionId: session.id, caseId: patientCase.id },
  });
  const classmate = await school.addMember("student");
  const { id } = await classmate.api("requestBooking", {
    body: {
      sessionId: session.id,
      caseId: (await school.addCase(classmate)).id,
    },
  });
  const entry = await school.logEntry(student, patientCase);
  for (const [path, button] of [
    [`sessions/${session.id}`, "Approve all 2 in this session"],
    [`requests/${id}`, "Approve all 2 in this session"],
    [`sessions/${session.id}`, `Approve ${student.fullName}`],
    [`entries/${entry.id}`, "Approve"],
  ] as const) {
    const app = await open(preceptor, path);
    await expect(app.button(button)).not.toBeDisabled();
    await goOffline(app);
    await expect(app.button(button)).toBeDisabled();
    await expect(app.text(NEEDS_CONNECTION)).toBeVisible();
    await reconnect(app);
    await expect(app.button(button)).not.toBeDisabled();
  }
});

test("offline, one-tap actions and uploads to a case are disabled, with the reason", async ({
  open,
  school,
  admin,
  student,
  patientCase,
}) => {
  const closed = await school.addCase(student);
  await admin.api("closeCase", { id: closed.id, body: {} });
  const [office, own] = await Promise.all([
    open(admin, `cases/${closed.id}`),
    open(student, `cases/${patientCase.id}`),
  ]);
  await office.button("Case actions").waitFor();
  await office.tab("Students").click();
  await office.button("Export CSV").waitFor();
  await goOffline(office);
  await expect(office.button("Export CSV")).toBeDisabled();
  await expect(office.text(/^Needs a\sconnection$/)).toBeVisible();
  await office.tab("Cases").click();
  for (const [menu, action] of [
    ["Case actions", "Reopen case"],
    ["List actions", "Export this list"],
  ] as const) {
    await office.tap(menu);
    await expect(office.dialog.row(action, NEEDS_CONNECTION)).toBeDisabled();
    await office.dialog.tap("Close");
  }

  await expect(own.button("Add photo")).not.toBeDisabled();
  await goOffline(own);
  await expect(own.button("Add photo")).toBeDisabled();
  await expect(own.text(NEEDS_CONNECTION)).toBeVisible();
});

test("a case that the user has lost leaves the device, and signing out empties the cache", async ({
  open,
  school,
  admin,
  student,
  patientCase,
}) => {
  const app = await open(student, `cases/${patientCase.id}`);
  await readyForOffline(app);
  await admin.api("transferCase", {
    id: patientCase.id,
    body: { studentId: (await school.addMember("student")).id },
  });
  await expect(app.text("Not available")).toBeVisible();
  await readyForOffline(app);

  await goOffline(app);
  await app.page.reload();
  await expect(app.text("Not on this device yet")).toBeVisible();
  await expect(app.text(patientCase.caseCode)).not.toBeVisible();

  await signOut(app);
  await expect.poll(() => storedIn(app)).toEqual({});
});
