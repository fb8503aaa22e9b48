import {
  addSchool,
  at,
  expect,
  idsOf,
  ref,
  refusalOf,
  test,
} from "../support/harness";

const hours = (day, from, to) => ({
  start: at(`${day} ${from}`),
  end: at(`${day} ${to}`),
});

test.for([
  [
    "more capacity than chairs",
    { capacity: 25 },
    "over_chair_count",
    "capacity",
  ],
  [
    "an end that is not after the start",
    { to: "09:00" },
    "ends_before_start",
    "end",
  ],
  ["an overlong session", { from: "01:00", to: "23:00" }, "too_long", "end"],
  ["a day outside the term", { day: "2027-06-01" }, "outside_term", "start"],
  ["no preceptor", { preceptorIds: [] }, "invalid", "preceptorIds"],
])(
  "%s is refused at its field, and nothing is saved",
  async ([, fields, code, field], { school, admin }) => {
    await expect(school.addSession(fields)).toBeRefused(code, field);
    expect(idsOf(await admin.listSessions())).toEqual([]);
  },
);

test("only an active preceptor can staff a session", async ({
  school,
  admin,
  ana,
  otherPreceptor,
}) => {
  await admin.deactivateUser({ id: otherPreceptor.id });
  for (const { id } of [ana, otherPreceptor])
    await expect(school.addSession({ preceptorIds: [id] })).toBeRefused(
      "wrong_person",
      "preceptorIds",
    );
});

test("17:30 in Los Angeles on the term's last day is inside the term, and listed on that day", async ({
  server,
}) => {
  const { addSession, admin } = await addSchool(server, {
    timezone: "America/Los_Angeles",
  });
  const { id, start } = await addSession({
    day: "2027-05-28",
    from: "17:30",
    to: "20:00",
  });
  expect(new Date(start)).toEqual(new Date("2027-05-29T00:30Z"));
  expect(
    idsOf(await admin.listSessions({ from: "2027-05-28", to: "2027-05-28" })),
  ).toEqual([id]);
  expect(idsOf(await admin.listSessions({ from: "2027-05-29" }))).toEqual([]);
});

test("overlapping sessions together stay within the clinic's chairs", async ({
  school,
}) => {
  await school.addSession({ capacity: 12 });
  await school.addSession({ from: "12:00", to: "15:00", capacity: 12 });
  await expect(
    school.addSession({ from: "11:00", to: "14:00", capacity: 9 }),
  ).toBeRefused("chairs_in_use", "capacity");
  expect(
    await school.addSession({ from: "11:00", to: "14:00", capacity: 8 }),
  ).toMatchObject({ capacity: 8 });
});

test("a preceptor in two places is a warning, not an error", async ({
  school,
  session,
}) => {
  const second = await school.addSession({
    clinicId: (await school.addClinic()).id,
  });
  expect(second.preceptorOverlaps).toEqual([
    { preceptorName: "Dr. Okafor", clinicName: session.clinicName },
  ]);
});

test("sessions are filtered by clinic and person; a student names only themselves or a preceptor", async ({
  school,
  admin,
  ana,
  ben,
  otherPreceptor,
  session,
}) => {
  const other = await school.addSession({
    clinicId: (await school.addClinic()).id,
    preceptorIds: [otherPreceptor.id],
  });
  const booking = await ana.book(session);
  expect(idsOf(await ana.listSessions({ clinicId: other.clinicId }))).toEqual([
    other.id,
  ]);
  expect(
    idsOf(await ana.listSessions({ personId: otherPreceptor.id })),
  ).toEqual([other.id]);
  for (const viewer of [ana, admin])
    expect(
      (await viewer.listSessions({ personId: ana.id })).items,
    ).toMatchObject([{ id: session.id, ownBooking: { id: booking.id } }]);
  await expect(ben.listSessions({ personId: ana.id })).toBeRefused("not_found");
});

test("capacity cannot fall below the live bookings, and a stale edit is a 409", async ({
  admin,
  ana,
  ben,
  session,
}) => {
  await ana.book(session);
  await ben.book(session);
  await expect(admin.editSession({ ...ref(session), capacity: 1 })).toBeRefused(
    "below_bookings",
    "capacity",
  );
  await admin.editSession({ ...ref(session), capacity: 2 });
  await expect(admin.editSession({ ...ref(session), capacity: 3 })).toBeRefused(
    "stale_version",
  );
});

test("moving a session takes its bookings along and tells their students", async ({
  admin,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  const moved = await admin.editSession({
    ...ref(session),
    ...hours("2027-03-11", "13:00", "16:00"),
  });
  expect(await ana.getBooking({ id })).toMatchObject({
    status: "requested",
    start: moved.start,
    end: moved.end,
  });
  expect(await ana.mail()).toMatchObject([
    { lead: "Your session moved to Clinic A, Thu, Mar 11, 1:00 PM." },
  ]);
});

test("a move is refused by a booking that could not follow, and names it", async ({
  school,
  admin,
  ana,
  ben,
  session,
}) => {
  await ana.book(session, { chairNumber: 9 });
  await ana.book(await school.addSession({ day: "2027-03-11" }));
  await ben.book(await school.addSession({ day: "2027-03-12" }), {
    chairNumber: 9,
  });
  await ana.addTimeAway({
    studentId: ana.id,
    reason: "Exam",
    firstDate: "2027-03-15",
    lastDate: "2027-03-15",
  });
  const obstacle = async (change) =>
    (await refusalOf(admin.editSession({ ...ref(session), ...change }))).detail;
  expect(await obstacle(hours("2027-03-11", "10:00", "13:00"))).toBe(
    "Ana Moreno has another booking at the new time.",
  );
  expect(await obstacle(hours("2027-03-12", "10:00", "13:00"))).toBe(
    "Ana Moreno has chair 9, which is taken there at that time.",
  );
  expect(await obstacle(hours("2027-03-15", "10:00", "13:00"))).toBe(
    "Ana Moreno is away on the new day.",
  );
  expect(
    await obstacle({
      clinicId: (await school.addClinic({ chairCount: 8 })).id,
    }),
  ).toBe("Ana Moreno has chair 9, which that clinic lacks.");
});

test("cancelling a session cancels its bookings and tells their students", async ({
  admin,
  preceptor,
  ana,
  session,
}) => {
  await ana.book(session);
  expect(await admin.cancelSession({ id: session.id })).toMatchObject({
    status: "cancelled",
    bookings: [{ status: "cancelled", cancelCause: "session_cancelled" }],
  });
  expect(await ana.mail()).toMatchObject([
    {
      subject: "A session was cancelled",
      lead: "Session cancelled: Clinic A, Wed, Mar 10, 9:00 AM. Tell any patient who was coming, and book again in Schedule.",
    },
  ]);
  expect((await preceptor.notices())[0]).toBe(
    "Session cancelled: Clinic A, Wed, Mar 10, 9:00 AM",
  );
  await expect(admin.cancelSession({ id: session.id })).toBeRefused(
    "session_cancelled",
  );
});

test("a past session never changes, and none moves into the past", async ({
  admin,
  clock,
  session,
}) => {
  await expect(
    admin.editSession({
      ...ref(session),
      ...hours("2027-02-24", "09:00", "12:00"),
    }),
  ).toBeRefused("in_the_past", "start");
  clock.set("2027-03-10 12:00");
  await expect(admin.editSession({ ...ref(session), capacity: 5 })).toBeRefused(
    "session_ended",
  );
  await expect(admin.cancelSession({ id: session.id })).toBeRefused(
    "session_ended",
  );
});
