import { expect, ref, refusalOf, test } from "../support/harness";

test("an edit changes only the fields it names, and a stale version is a 409", async ({
  school,
  admin,
}) => {
  const edit = { ...ref(school.clinic), location: "2nd floor" };
  expect(await admin.editClinic(edit)).toEqual({
    ...school.clinic,
    location: "2nd floor",
    version: 2,
  });
  await expect(admin.editClinic(edit)).toBeRefused("stale_version");
  await expect(admin.editTerm({ id: school.term.id, version: 9 })).toBeRefused(
    "stale_version",
  );
  await expect(admin.editSchool({ version: 9 })).toBeRefused("stale_version");
});

test("names are unique in any letter case, and a term ends after it starts", async ({
  school,
  admin,
}) => {
  await expect(school.addClinic({ name: "clinic  a" })).toBeRefused(
    "duplicate",
    "name",
  );
  await expect(
    admin.createTerm({ ...school.term, name: "SPRING 2027" }),
  ).toBeRefused("duplicate", "name");
  await expect(
    admin.createTerm({
      name: "Fall",
      startDate: "2027-09-01",
      endDate: "2027-08-01",
    }),
  ).toBeRefused("ends_before_start", "endDate");
  await expect(
    admin.editTerm({ ...ref(school.term), startDate: "2027-06-01" }),
  ).toBeRefused("ends_before_start");
});

test("the chair count cannot fall below a future booked chair or the chairs on offer", async ({
  school,
  admin,
  ana,
  clock,
  session,
}) => {
  await ana.book(session, { chairNumber: 12 });
  const shrink = (chairCount) =>
    admin.editClinic({ ...ref(school.clinic), chairCount });
  expect((await refusalOf(shrink(10))).errors).toEqual({
    chairCount: "Chair 12 is booked on Wed, Mar 10, 9:00 AM.",
  });
  await school.addSession({ day: "2027-03-11", capacity: 6 });
  clock.set("2027-03-10 13:00");
  await expect(shrink(5)).toBeRefused("chairs_offered", "chairCount");
  expect(await shrink(6)).toMatchObject({ chairCount: 6 });
});

test("a clinic with coming sessions stays active, and an inactive one takes none", async ({
  school,
  admin,
  session,
}) => {
  const deactivate = () =>
    admin.editClinic({ ...ref(school.clinic), active: false });
  await expect(deactivate()).toBeRefused("sessions_scheduled", "active");
  await admin.cancelSession({ id: session.id });
  await deactivate();
  await expect(school.addSession()).toBeRefused("clinic_inactive", "clinicId");
});

test("term dates cannot exclude a session", async ({ school, admin }) => {
  await school.addSession({ from: "20:00", to: "22:00" });
  await expect(
    admin.editTerm({ ...ref(school.term), endDate: "2027-03-09" }),
  ).toBeRefused("sessions_outside", "endDate");
  await expect(
    admin.editTerm({ ...ref(school.term), startDate: "2027-03-11" }),
  ).toBeRefused("sessions_outside", "startDate");
  expect(
    await admin.editTerm({
      ...ref(school.term),
      startDate: "2027-03-10",
      endDate: "2027-03-10",
    }),
  ).toMatchObject({ sessionCount: 1 });
});

test("the time zone is fixed while sessions are coming", async ({
  school,
  admin,
  session,
}) => {
  await expect(school.setRules({ timezone: "America/Chicago" })).toBeRefused(
    "sessions_scheduled",
    "timezone",
  );
  await admin.cancelSession({ id: session.id });
  expect(await school.setRules({ timezone: "America/Chicago" })).toMatchObject({
    timezone: "America/Chicago",
  });
});

test.for([
  "America/Puerto_Rico",
  "America/Indiana/Indianapolis",
  "Pacific/Honolulu",
])(
  "a school in %s can read its notices",
  async (timezone, { school, preceptor }) => {
    await school.setRules({ timezone });
    await school.addSession();
    expect(await preceptor.notices()).toHaveLength(1);
  },
);

test.for([
  "EST",
  "+05:00",
  "Mars/Olympus",
  "SystemV/EST5EDT",
  "US/Pacific-New",
  "Canada/East-Saskatchewan",
])("%s is refused as a time zone", async (timezone, { school }) => {
  await expect(school.setRules({ timezone })).toBeRefused(
    "invalid",
    "timezone",
  );
});
