import { expect, idsOf, ref, test } from "../support/harness";

function rosterOf(school, students, fields) {
  return {
    name: "Surgery block",
    clinicId: school.clinic.id,
    studentIds: idsOf(students),
    weekdays: [3],
    firstDate: "2027-03-08",
    lastDate: "2027-03-26",
    ...fields,
  };
}

test("each duty is an approved booking with no case that holds a chair", async ({
  school,
  admin,
  ana,
  ben,
  cy,
}) => {
  const [first] = await school.addSeries({ capacity: 2 });
  await school.addSession({ from: "13:00", to: "16:00" });
  expect(
    await admin.createRotation(
      rosterOf(school, [ana, ben], { partOfDay: "morning" }),
    ),
  ).toMatchObject({ dutyCount: 6 });
  expect((await admin.getSession({ id: first.id })).bookings).toMatchObject(
    [1, 2].map((chairNumber) => ({
      chairNumber,
      caseId: null,
      status: "approved",
    })),
  );
  await expect(cy.book(first)).toBeRefused("slot_unavailable");
  expect((await ana.notices())[0]).toBe(
    "Joan Admin gave you 3 duties, the first being Clinic A, Wed, Mar 10, 9:00 AM",
  );
});

test("clashes are previewed by name, and refuse the roster unless skipped", async ({
  school,
  admin,
  ana,
  ben,
}) => {
  const [first] = await school.addSeries();
  await ana.book(first);
  const roster = rosterOf(school, [ana, ben]);
  expect((await admin.previewRotation(roster)).clashes.items).toMatchObject([
    { detail: "Ana Moreno already has a booking in this session." },
  ]);
  await expect(admin.createRotation(roster)).toBeRefused("already_booked");
  expect(
    await admin.createRotation({ ...roster, skipClashes: true }),
  ).toMatchObject({ dutyCount: 5 });
});

test("a roster never overfills a session or puts a student in two at once", async ({
  school,
  admin,
  ana,
  ben,
}) => {
  await school.addSession({ capacity: 1 });
  await school.addSession({ from: "11:00", to: "14:00" });
  await admin.createRotation(
    rosterOf(school, [ana, ben], { skipClashes: true }),
  );
  expect((await admin.listBookings()).items).toMatchObject([
    { studentId: ana.id, chairNumber: 1 },
    { studentId: ben.id, chairNumber: 2 },
  ]);
});

test("a preceptor rosters only into their own sessions", async ({
  school,
  preceptor,
  otherPreceptor,
  ana,
}) => {
  await school.addSession();
  await school.addSession({
    day: "2027-03-17",
    preceptorIds: [otherPreceptor.id],
  });
  expect(await preceptor.createRotation(rosterOf(school, [ana]))).toMatchObject(
    { dutyCount: 1 },
  );
});

test("a student cannot leave a duty, and a duty takes no case", async ({
  school,
  admin,
  ana,
}) => {
  const [, second] = await school.addSeries();
  await admin.createRotation(
    rosterOf(school, [ana], { lastDate: "2027-03-10" }),
  );
  const [id] = idsOf(await ana.listBookings());
  await expect(ana.cancelBooking({ id })).toBeRefused("rostered_duty");
  await expect(ana.swapBookingCase({ id, caseId: ana.case.id })).toBeRefused(
    "rostered_duty",
  );
  await expect(admin.moveBooking({ id, sessionId: second.id })).toBeRefused(
    "rostered_duty",
  );
});

test("ending a rotation cancels only its coming duties", async ({
  school,
  admin,
  ana,
  clock,
}) => {
  await school.addSeries();
  const { id } = await admin.createRotation(rosterOf(school, [ana]));
  clock.set("2027-03-11 08:00");
  expect(await admin.endRotation({ id })).toMatchObject({
    dutyCount: 1,
    comingDutyCount: 0,
  });
});

test("where chairs are short the duties are shared out, and whoever gets none is named", async ({
  school,
  admin,
  ana,
  ben,
  cy,
}) => {
  await school.addSeries({ capacity: 1 });
  const roster = rosterOf(school, [ana, ben, cy], { skipClashes: true });
  expect(
    (await admin.previewRotation({ ...roster, lastDate: "2027-03-19" }))
      .warnings.items,
  ).toMatchObject([{ detail: "Cy Novak gets no duty at all." }]);
  await admin.createRotation(roster);
  for (const student of [ana, ben, cy])
    expect((await student.listBookings({ duty: "true" })).items).toHaveLength(
      1,
    );
});

test("a correction keeps the duties that still fit, and gives a freed chair to the newcomer", async ({
  school,
  admin,
  ana,
  ben,
  cy,
  clock,
}) => {
  await school.addSeries({ capacity: 2 });
  const rotation = await admin.createRotation(rosterOf(school, [ana, ben]));
  const [anasDuties, anasNotices] = [
    await ana.listBookings(),
    await ana.notices(),
  ];
  clock.set("2027-03-11 08:00");
  const corrected = { ...rosterOf(school, [ana, cy]), ...ref(rotation) };
  expect(await admin.previewRotationEdit(corrected)).toMatchObject({
    bookingCount: 2,
    clashes: { count: 0 },
    warnings: { items: [{ detail: "Ben Osei comes off duty.", times: 2 }] },
  });
  expect(await admin.editRotation(corrected)).toMatchObject({
    students: [{ id: ana.id }, { id: cy.id }],
    dutyCount: 6,
    comingDutyCount: 4,
  });
  expect(idsOf(await ana.listBookings({ status: "approved" }))).toEqual(
    idsOf(anasDuties),
  );
  expect(await ana.notices()).toEqual(anasNotices);
  expect((await ben.listBookings()).items.map(({ status }) => status)).toEqual([
    "approved",
    "cancelled",
    "cancelled",
  ]);
  await expect(admin.editRotation(corrected)).toBeRefused("stale_version");
});

test("a correction can move a rotation to another clinic at the same hours", async ({
  school,
  admin,
  ana,
}) => {
  await school.addSession();
  const clinic = await admin.createClinic({ name: "Clinic B", chairCount: 4 });
  const there = await school.addSession({ clinicId: clinic.id, capacity: 4 });
  const rotation = await admin.createRotation(rosterOf(school, [ana]));
  await admin.editRotation({
    ...rosterOf(school, [ana], { clinicId: clinic.id }),
    ...ref(rotation),
  });
  expect((await ana.listBookings({ status: "approved" })).items).toMatchObject([
    { sessionId: there.id },
  ]);
});

test("a correction does not bring back a duty that staff cancelled", async ({
  school,
  admin,
  ana,
}) => {
  await school.addSeries();
  const rotation = await admin.createRotation(rosterOf(school, [ana]));
  await admin.cancelBooking({ id: idsOf(await ana.listBookings())[0] });
  expect(
    await admin.editRotation({
      ...rosterOf(school, [ana], { name: "Urgent care" }),
      ...ref(rotation),
    }),
  ).toMatchObject({ name: "Urgent care", dutyCount: 2 });
});
