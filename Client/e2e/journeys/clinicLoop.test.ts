import { formatDay } from "@chairtime/contract";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { ViewportSize } from "playwright-core";
import { expect, onTestFinished } from "vitest";
import { startServer } from "../../test/server";
import { MONDAY } from "../support/calendar";
import { type Open, PHONE, TABLET, test } from "../support/journey";
import { type Member, School, unique } from "../support/school";
import * as steps from "../support/steps";

/** From an empty clinic to a signed procedure. Returns the student who earned it. */
async function liveTheLoop(
  school: School,
  open: Open,
  viewport: ViewportSize,
): Promise<Member> {
  const [clinic, learner, teacher] = await Promise.all([
    school.addClinic(),
    school.addMember("student"),
    school.addMember("preceptor"),
  ]);
  const caseCode = unique("P");
  const device = { viewport, serverUrl: school.server.url };

  const admin = await open(school.admin, "", device);
  await admin.tab("Schedule").click();
  await admin.tap("New session");
  await steps.fillSession(admin, clinic, teacher, 4);
  await admin.tap("Save session");
  await expect(admin.heading(clinic.name)).toBeVisible();
  await steps.createCase(admin, caseCode, learner, teacher);

  const student = await open(learner, `schedule?date=${MONDAY}`, device);
  await student.row(clinic.name, "4 free").click();
  await student.chair(3).click();
  await student.tap("Request chair 3");
  await expect(student.announcement("Request sent")).toBeVisible();

  const preceptor = await open(teacher, "", device);
  await preceptor.row(formatDay(MONDAY), "chair 3", "Requested").click();
  await preceptor.tap(`Decline ${learner.fullName}`);
  await preceptor.dialog.fill({
    "Reason (optional)": "Chair 3 is out of order.",
  });
  await preceptor.dialog.tap("Decline");
  await expect(preceptor.announcement("Request declined")).toBeVisible();

  await student.page.reload();
  await expect(student.text("Chair 3 is out of order.")).toBeVisible();
  await student.chair(4).click();
  await student.tap("Request chair 4");
  await expect(student.announcement("Request sent")).toBeVisible();

  await preceptor.page.reload();
  await preceptor.tap(`Approve ${learner.fullName}`);
  await expect(
    preceptor.row(learner.fullName, "Chair 4", "Approved"),
  ).toBeVisible();

  await steps.logProcedure(student, caseCode, "Bonded and cured.");
  await steps.openEntryFromHome(preceptor);
  await steps.returnEntry(preceptor, "Name the shade.");

  await steps.openEntryFromHome(student);
  await expect(student.text("Name the shade.")).toBeVisible();
  await expect(steps.competencyBar(student, 1)).not.toBeVisible();
  await steps.resubmitEntry(student, "Bonded and cured, shade A2.");

  await steps.openEntryFromHome(preceptor);
  await expect(preceptor.text("shade A2")).toBeVisible();
  await steps.approveEntry(preceptor);

  await student.tab("Progress").click();
  await expect(steps.competencyBar(student, 1)).toBeVisible();
  return learner;
}

test("the clinic loop runs on a phone", async ({ school, open }) => {
  await liveTheLoop(school, open, PHONE);
});

test("the clinic loop runs on a tablet and the embedded database, and outlasts a restart", async ({
  open,
}) => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "chairtime-journey-"));
  let running = await startServer("start", { DATA_DIR });
  onTestFinished(async () => {
    await running.stop();
    await rm(DATA_DIR, { recursive: true });
  });
  const student = await liveTheLoop(
    await School.at(running.server),
    open,
    TABLET,
  );

  await running.stop();
  running = await startServer("start", { DATA_DIR });

  const app = await open(null, "", { serverUrl: running.server.url });
  await steps.signIn(app, student);
  await expect(app.row(formatDay(MONDAY), "chair 4", "Approved")).toBeVisible();
  await expect(steps.competencyBar(app, 1)).toBeVisible();
});
