import { expect } from "vitest";
import { TUESDAY } from "../support/calendar";
import { test as journey } from "../support/journey";
import { COHORT_YEAR } from "../support/school";

const REQUEST = "Request next free chair";

const test = journey.extend<{
  setRule(label: string, value: string): Promise<void>;
}>({
  async setRule({ open, admin }, provide) {
    const before = await admin.api("getSchool", {});
    await provide(async (label, value) => {
      const app = await open(admin, "school");
      await app.fill({ [label]: value });
      await app.tap("Save settings");
      await app.announcement("Settings saved").waitFor();
    });
    const { version } = await admin.api("getSchool", {});
    await admin.api("editSchool", {
      body: { ...before, version },
    });
  },
});

test("a session that is not open yet says when it opens", async ({
  open,
  setRule,
  student,
  session,
  patientCase,
}) => {
  await setRule("Booking opens, in days ahead", "3");
  const app = await open(
    student,
    `sessions/${session.id}?caseId=${patientCase.id}`,
  );

  await expect(app.button(REQUEST)).toBeDisabled();
  await expect(app.text(/^Booking opens Fri, .*9:00 AM/)).toBeVisible();
});

test("the weekly limit stops a further request", async ({
  open,
  setRule,
  school,
  clinic,
  student,
  preceptor,
  session,
  patientCase,
}) => {
  await school.book(session, patientCase);
  const next = await school.addSession(clinic, preceptor, { day: TUESDAY });
  await setRule("Bookings per student a week", "1");
  const app = await open(student, `sessions/${next.id}`);

  await expect(app.button(REQUEST)).toBeDisabled();
  await expect(
    app.text("You have reached the limit of 1 a week."),
  ).toBeVisible();
});

test("too many chairs per preceptor give a warning", async ({
  open,
  setRule,
  admin,
  session,
}) => {
  await setRule("Chairs per preceptor", "3");
  const app = await open(admin, `sessions/${session.id}`);

  await expect(
    app.text("4 chairs per preceptor; the school's limit is 3."),
  ).toBeVisible();
});

test("a session limited to another class says which", async ({
  open,
  admin,
  student,
  session,
  patientCase,
}) => {
  const staff = await open(admin, `sessions/${session.id}/edit`);
  await staff.option(String(COHORT_YEAR + 1)).click();
  await staff.tap("Preview");
  await staff.dialog.tap("Save changes");
  await staff.announcement("Changes saved").waitFor();
  const app = await open(
    student,
    `sessions/${session.id}?caseId=${patientCase.id}`,
  );

  await expect(app.button(REQUEST)).toBeDisabled();
  await expect(
    app.text(`This session is for the class of ${COHORT_YEAR + 1}.`),
  ).toBeVisible();
});

test("a clinic that approves automatically books at once", async ({
  open,
  admin,
  clinic,
  student,
  session,
  patientCase,
}) => {
  const staff = await open(admin, `clinics/${clinic.id}`);
  await staff.option("Approve requests automatically").click();
  await staff.tap("Save clinic");
  await staff.announcement("Clinic saved").waitFor();
  const app = await open(
    student,
    `sessions/${session.id}?caseId=${patientCase.id}`,
  );
  await app.tap(REQUEST);

  await expect(app.text("Approved automatically.")).toBeVisible();
});
