import { expect, idsOf, ref, test } from "../support/harness";

test("today is the school's day, and shows each role its own sessions", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
  ana,
  ben,
  clock,
  session,
}) => {
  const evening = await school.addSession({
    from: "20:00",
    to: "22:00",
    preceptorIds: [otherPreceptor.id],
  });
  await school.addSession({ day: "2027-03-11" });
  await ana.book(evening);
  clock.set("2027-03-10 23:30");
  const todayOf = async (person) => idsOf((await person.getHome()).today);
  expect(await Promise.all([admin, preceptor, ana, ben].map(todayOf))).toEqual([
    [session.id, evening.id],
    [session.id],
    [evening.id],
    [],
  ]);
});

test("an approved request moves to the student's coming visits", async ({
  admin,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  expect(await ana.getHome()).toMatchObject({
    requests: { items: [{ id }] },
    upcoming: { count: 0 },
  });
  await admin.approveBooking({ id });
  expect(await ana.getHome()).toMatchObject({
    requests: { count: 0 },
    upcoming: { items: [{ id }] },
  });
});

test("an entry waits for the preceptor, then for its student until the step is logged again", async ({
  school,
  preceptor,
  ana,
}) => {
  await school.supervise(ana.case);
  const entry = await ana.log();
  const waiting = () =>
    Promise.all(
      [preceptor, ana].map(
        async (person) => (await person.getHome()).entries.count,
      ),
    );
  expect(await waiting()).toEqual([1, 0]);
  await preceptor.returnEntry({ ...ref(entry), reviewComment: "More detail" });
  expect(await waiting()).toEqual([0, 1]);
  await ana.log();
  expect(await waiting()).toEqual([1, 0]);
});

test("a long list shows its first twenty and the whole count", async ({
  school,
  admin,
  ana,
}) => {
  await school.addSeries({
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    lastDate: "2027-03-31",
  });
  await admin.createRotation({
    name: "Block",
    clinicId: school.clinic.id,
    studentIds: [ana.id],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    firstDate: "2027-03-10",
    lastDate: "2027-03-31",
  });
  const { upcoming } = await ana.getHome();
  expect(upcoming.count).toBe(22);
  expect(idsOf(upcoming)).toEqual(idsOf(await ana.listBookings({ limit: 20 })));
});
