import {
  HOUR_MS,
  isInsideCutoff,
  isLive,
  overlaps,
  seatRefusal,
} from "@chairtime/contract";
import fc from "fast-check";
import {
  addSchool,
  at,
  expect,
  ref,
  refusalOf,
  test,
} from "../support/harness";

const DAYS = ["2027-03-04", "2027-03-05", "2027-03-08"];
const HOURS = [
  ["09:00", "12:00"],
  ["11:00", "14:00"],
  ["12:00", "15:00"],
];
const pick = (items, number) => items[number % items.length];

/** Each picks from what exists by the random numbers a, b and c. Many are refused, which is part of the run. */
const MOVES = {
  request: ({ students, sessions }, a, b, c) =>
    pick(students, a).book(pick(sessions, b), { chairNumber: c % 4 || null }),
  wait: ({ students, full }, a, b) =>
    full.length && pick(students, a).wait(pick(full, b)),
  leave: ({ admin, places }, a) =>
    places.length && admin.leaveWaitlist({ id: pick(places, a).id }),
  decide: ({ admin, live }, a, b) =>
    live.length &&
    pick(
      [admin.approveBooking, admin.declineBooking],
      b,
    )({ id: pick(live, a).id }),
  cancel: ({ live, ownerOf }, a) =>
    live.length &&
    ownerOf(pick(live, a)).cancelBooking({ id: pick(live, a).id }),
  move: ({ live, ownerOf, sessions }, a, b) =>
    live.length &&
    ownerOf(pick(live, a)).moveBooking({
      id: pick(live, a).id,
      sessionId: pick(sessions, b).id,
    }),
  async away({ admin, students }, a, b, c) {
    const [existing] = (await admin.listTimeAway()).items;
    if (existing && c % 2) return admin.removeTimeAway({ id: existing.id });
    return admin.addTimeAway({
      studentId: pick(students, a).id,
      reason: "Away",
      firstDate: pick(DAYS, b),
      lastDate: pick(DAYS, b),
    });
  },
  resize: ({ admin, sessions }, a, b) =>
    admin.editSession({ ...ref(pick(sessions, a)), capacity: 1 + (b % 3) }),
  retime({ admin, sessions }, a, b, c) {
    const [start, end] = pick(HOURS, c).map((clock) =>
      at(`${pick(DAYS, b)} ${clock}`),
    );
    return admin.editSession({ ...ref(pick(sessions, a)), start, end });
  },
  cancelSession: ({ admin, sessions }, a, b) =>
    b % 4 === 0 && admin.cancelSession({ id: pick(sessions, a).id }),
  limit: ({ setRules }, a) =>
    setRules({ weeklyBookingLimit: pick([1, 2, null], a) }),
  pass({ server }, a) {
    server.clock.advance((a % 48) * HOUR_MS);
    return server.runJob("tend-bookings");
  },
};

async function look(world) {
  const { admin, students, sessionIds } = world;
  const sessions = await Promise.all(
    sessionIds.map((id) => admin.getSession({ id })),
  );
  return {
    ...world,
    sessions,
    full: sessions.filter(
      ({ capacity, bookedCount }) => bookedCount >= capacity,
    ),
    live: sessions.flatMap(({ bookings }) => bookings.filter(isLive)),
    places: sessions.flatMap(({ waitlist }) => waitlist),
    ownerOf: ({ studentId }) => students.find(({ id }) => id === studentId),
  };
}

async function expectSound({ server, admin, sessions, live, ownerOf }) {
  for (const [index, one] of live.entries())
    for (const other of live
      .slice(index + 1)
      .filter((each) => overlaps(one, each)))
      for (const field of ["studentId", "caseId", "chairNumber"])
        expect(one[field], `overlap of ${field}`).not.toBe(other[field]);

  for (const session of sessions) {
    const free =
      (session.status === "scheduled" ? session.capacity : 0) -
      live.filter(({ sessionId }) => sessionId === session.id).length;
    expect(free, "overbooked").toBeGreaterThanOrEqual(0);
    for (const place of free > 0 ? session.waitlist : []) {
      const occasion = {
        role: "student",
        now: server.clock.now(),
        school: await admin.getSchool(),
      };
      const { standing } = await ownerOf(place).getSession({ id: session.id });
      if (!isInsideCutoff(session.start, occasion))
        expect(
          seatRefusal(session, standing, occasion),
          "an eligible student waits beside a free slot",
        ).not.toBeNull();
    }
  }
}

test("random use never overbooks, overlaps, or leaves a slot free beside an eligible waiting student", async ({
  server,
  clock,
}) => {
  const names = [
    ...Object.keys(MOVES),
    ...Array(4).fill(["request", "wait"]).flat(),
    "cancel",
  ];
  const step = fc.noBias(
    fc.tuple(fc.constantFrom(...names), fc.nat(999), fc.nat(999), fc.nat(999)),
  );
  const accepted = new Set();
  const run = async (steps) => {
    clock.set("2027-03-01 08:00");
    const school = await addSchool(server);
    const world = { ...school, server, students: [], sessionIds: [] };
    for (let index = 0; index < 5; index++) {
      const [from, to] = pick(HOURS, index);
      world.students.push(await school.addStudent());
      world.sessionIds.push(
        (
          await school.addSession({
            day: DAYS[index < 3 ? 0 : index - 2],
            from,
            to,
            capacity: 1,
          })
        ).id,
      );
    }
    let state = await look(world);
    for (const [name, ...numbers] of steps) {
      const move = MOVES[name](state, ...numbers);
      if (!move) continue;
      const refusal = await refusalOf(move);
      if (refusal)
        expect([409, 422], JSON.stringify(refusal)).toContain(refusal.status);
      else accepted.add(name);
      state = await look(world);
      await expectSound(state);
    }
  };
  // The embedded database is several times slower.
  const numRuns = server.services.driver.embedded ? 2 : 6;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 70, maxLength: 70 }), run),
    { seed: 20_270_301, numRuns, endOnFailure: true },
  );

  expect(accepted).toEqual(new Set(Object.keys(MOVES)));
  expect(
    (await server.sql("select from notices where kind = 'waitlist_seated'"))
      .length,
  ).toBeGreaterThan(0);
});
