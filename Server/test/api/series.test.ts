import { at, expect, ref, test } from "../support/harness";

const startsOf = (sessions) =>
  sessions.map(({ start }) => new Date(start).toISOString());

test("a weekly 8:00 session stays at 8:00 across a clock change", async ({
  school,
}) => {
  const sessions = await school.addSeries({
    weekdays: [1],
    startTime: "08:00",
    firstDate: "2027-03-08",
    lastDate: "2027-03-15",
  });
  expect(startsOf(sessions)).toEqual([
    "2027-03-08T13:00:00.000Z",
    "2027-03-15T12:00:00.000Z",
  ]);
});

test("Mondays from April 5 until April 26 are four sessions", async ({
  school,
}) => {
  expect(
    await school.addSeries({
      weekdays: [1],
      firstDate: "2027-04-05",
      lastDate: "2027-04-26",
    }),
  ).toHaveLength(4);
});

test("a series needs a matching day, inside the term", async ({ school }) => {
  await expect(
    school.addSeries({ weekdays: [1], lastDate: "2027-03-11" }),
  ).toBeRefused("no_sessions", "lastDate");
  await expect(school.addSeries({ lastDate: "2027-06-30" })).toBeRefused(
    "outside_term",
    "lastDate",
  );
});

test.for([
  ["one", [4, 6, 4]],
  ["following", [4, 6, 6]],
  ["series", [6, 6, 6]],
])(
  "an edit with the scope %s reaches those sessions",
  async ([scope, capacities], { school, admin }) => {
    const [, second] = await school.addSeries();
    await admin.editSession({ ...ref(second), scope, capacity: 6 });
    expect(
      (await admin.listSessions()).items.map(({ capacity }) => capacity),
    ).toEqual(capacities);
  },
);

test("new hours spread in school time, and spare one-off changes to other fields", async ({
  school,
  admin,
}) => {
  const [first, second] = await school.addSeries();
  await admin.editSession({ ...ref(second), capacity: 9 });
  await admin.editSession({
    ...ref(first),
    scope: "series",
    capacity: 4,
    start: at("2027-03-10 08:00"),
  });
  const { items } = await admin.listSessions();
  expect(startsOf(items)).toEqual(
    ["10", "17", "24"].map((day) => at(`2027-03-${day} 08:00`)),
  );
  expect(items[1].capacity).toBe(9);
});

test("a new date applies to one session only", async ({ school, admin }) => {
  const [first] = await school.addSeries();
  await expect(
    admin.editSession({
      ...ref(first),
      scope: "series",
      start: at("2027-03-11 09:00"),
      end: at("2027-03-11 12:00"),
    }),
  ).toBeRefused("new_day_for_series");
});

test("cancelling a series spares its past sessions", async ({
  school,
  admin,
  clock,
}) => {
  const [, , last] = await school.addSeries();
  clock.set("2027-03-11 08:00");
  await admin.cancelSession({ id: last.id, scope: "series" });
  expect(
    (await admin.listSessions()).items.map(({ status }) => status),
  ).toEqual(["scheduled", "cancelled", "cancelled"]);
});

test("previews count the bookings affected and store nothing", async ({
  school,
  admin,
  ana,
}) => {
  const sessions = await school.addSeries();
  for (const session of sessions) await ana.book(session);
  const before = await admin.listSessions();
  expect(
    await admin.previewSessionCancel({
      id: sessions[1].id,
      scope: "following",
    }),
  ).toMatchObject({ sessionCount: 2, bookingCount: 2 });
  expect(
    await admin.previewSessionEdit({
      ...ref(sessions[0]),
      scope: "series",
      capacity: 30,
    }),
  ).toMatchObject({ bookingCount: 3, clashes: { count: 3 } });
  expect(await admin.listSessions()).toEqual(before);
});

test("one weekday of a series can be cancelled from a date on, and the preview names the days", async ({
  school,
  admin,
}) => {
  const sessions = await school.addSeries({
    weekdays: [3, 4],
    firstDate: "2027-03-08",
    lastDate: "2027-03-26",
  });
  const call = { id: sessions[2].id, scope: "weekday" };
  expect((await admin.previewSessionCancel(call)).weeks).toMatchObject([
    {
      weekdays: [3],
      firstDate: "2027-03-17",
      lastDate: "2027-03-24",
      count: 2,
    },
  ]);
  await admin.cancelSession(call);
  expect(
    (await admin.listSessions()).items.map(
      ({ status }) => status === "cancelled",
    ),
  ).toEqual([false, false, true, false, true, false]);
});
