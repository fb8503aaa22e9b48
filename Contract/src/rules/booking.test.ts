import fc from "fast-check";
import { expect, test } from "vitest";
import { cancelRefusal, lowestFreeChair, seatRefusal } from "./booking";
import { HOUR_MS } from "./schoolTime";

const SEEDED = { seed: 2027 };
const school = {
  timezone: "America/New_York",
  bookingCutoffHours: 24,
  bookingOpensDays: null,
  weeklyBookingLimit: null,
};
const hours = { start: "2027-03-10T14:00:00Z", end: "2027-03-10T17:00:00Z" };
const session = { ...hours, status: "scheduled", cohortYears: [] };
const booking = {
  ...hours,
  status: "approved",
  caseId: "a case",
  decidedByName: null,
};
const standing = {
  cohortYear: 2028,
  booked: false,
  overlapping: false,
  away: false,
  bookingsThatWeek: 2,
};
const before = (count) => Date.parse(hours.start) - count * HOUR_MS;

test("the lowest free chair is free and has none free below it", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 8 }),
      fc.array(fc.integer({ min: 1, max: 8 }), { maxLength: 30, size: "max" }),
      (count, taken) => {
        const free = Array.from(
          { length: count },
          (_, index) => index + 1,
        ).filter((chair) => !taken.includes(chair));
        expect(lowestFreeChair(count, taken)).toBe(free[0] ?? null);
      },
    ),
    SEEDED,
  );
});

test("a student may cancel strictly before the cutoff, and staff until the end", () => {
  fc.assert(
    fc.property(
      fc.nat(6),
      fc.integer({ min: -4, max: 8 }),
      (bookingCutoffHours, ahead) => {
        const allowed = (role) =>
          !cancelRefusal(booking, {
            role,
            now: before(ahead),
            school: { ...school, bookingCutoffHours },
          });
        expect(["student", "preceptor", "admin"].map(allowed)).toEqual([
          ahead > bookingCutoffHours,
          ahead > -3,
          ahead > -3,
        ]);
      },
    ),
    SEEDED,
  );
});

test("the cutoff's reason says when it passed, in school time", () => {
  expect(
    cancelRefusal(booking, { role: "student", now: before(10), school }).detail,
  ).toContain("The 24-hour cutoff passed on Tue, Mar 9, 9:00 AM.");
});

test.for([
  ["other_class", { cohortYears: [2029] }, {}],
  ["not_open_yet", {}, { bookingOpensDays: 1 }],
  ["weekly_limit", {}, { weeklyBookingLimit: 2 }],
])(
  "the optional rule %s binds students and not staff",
  ([code, slot, rules]) => {
    const refusalFor = (role) =>
      seatRefusal({ ...session, ...slot }, standing, {
        role,
        now: before(48),
        school: { ...school, ...rules },
      });
    expect(refusalFor("student").code).toBe(code);
    expect(refusalFor("admin")).toBeNull();
  },
);

test.for(["booked", "overlapping", "away"])(
  "nobody can seat a student who is %s",
  (fact) => {
    for (const role of ["student", "preceptor", "admin"])
      expect(
        seatRefusal(
          session,
          { ...standing, [fact]: true },
          { role, now: before(48), school },
        ),
      ).toMatchObject({ field: "sessionId" });
  },
);
