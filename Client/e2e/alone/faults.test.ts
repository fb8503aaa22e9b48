import { afterEach, expect, inject } from "vitest";
import { MONDAY, morningOf } from "../support/calendar";
import { test } from "../support/journey";
import { fillSession } from "../support/steps";

async function switchFault(fault: {
  mode: "none" | "fail" | "timeout" | "drop-reply";
  route?: string;
}): Promise<void> {
  const response = await fetch(`${inject("standIn").url}/stand-in/faults`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(fault),
  });
  if (!response.ok) throw new Error(await response.text());
}

afterEach(() => switchFault({ mode: "none" }));

test("a failed read offers a retry", async ({ open, student, session }) => {
  await switchFault({ mode: "fail", route: "GET /sessions" });
  const app = await open(student, `schedule?date=${MONDAY}`);
  await expect(app.text("This could not be loaded")).toBeVisible();

  await switchFault({ mode: "none" });
  await app.tap("Try again");
  await expect(app.row(session.clinicName, morningOf(MONDAY))).toBeVisible();
});

test("a server that is down at the start signs nobody out", async ({
  open,
  admin,
}) => {
  await switchFault({ mode: "fail" });
  const app = await open(admin);
  await expect(app.text("Not on this device yet")).toBeVisible();

  await switchFault({ mode: "none" });
  await expect(app.heading("Home")).toBeVisible();
});

test("a save whose reply is lost makes one record when tried again", async ({
  open,
  school,
  admin,
  clinic,
  preceptor,
}) => {
  const app = await open(admin, "sessions/new");
  // Two of these would fit in the clinic, so only the idempotency key can keep it to one.
  await fillSession(app, clinic, preceptor, 4);
  // Not just once, since a browser tries again by itself when a kept connection closes.
  await switchFault({ mode: "drop-reply", route: "POST /sessions" });
  await app.tap("Save session");
  await expect(app.alert("The server cannot be reached.")).toBeVisible();
  expect(await school.sessionsIn(clinic)).toHaveLength(1);

  await switchFault({ mode: "none" });
  await app.tap("Save session");
  await expect(app.heading(clinic.name)).toBeVisible();
  expect(await school.sessionsIn(clinic)).toHaveLength(1);
});
