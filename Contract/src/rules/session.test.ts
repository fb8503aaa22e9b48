import fc from "fast-check";
import { expect, test } from "vitest";
import {
  overlaps,
  peakChairs,
  staffingWarning,
  suggestedCapacity,
  timingRefusal,
} from "./session";

const SEEDED = { seed: 2027, numRuns: 300 };
const session = fc
  .tuple(
    fc.nat(12),
    fc.integer({ min: 1, max: 5 }),
    fc.integer({ min: 1, max: 9 }),
  )
  .map(([start, length, capacity]) => ({
    start,
    end: start + length,
    capacity,
  }));
const momentsOf = ({ start, end }) =>
  Array.from({ length: end - start }, (_, index) => start + index);

test("two spans overlap when they share a moment, and not when they only touch", () => {
  fc.assert(
    fc.property(session, session, (one, other) => {
      expect(overlaps(one, other)).toBe(
        momentsOf(one).some((moment) => momentsOf(other).includes(moment)),
      );
    }),
    SEEDED,
  );
});

test("the peak is the most chairs held at any one moment of the span", () => {
  fc.assert(
    fc.property(session, fc.array(session), (span, sessions) => {
      const heldAt = (moment) =>
        sessions
          .filter((each) => momentsOf(each).includes(moment))
          .reduce((sum, { capacity }) => sum + capacity, 0);
      expect(peakChairs(span, sessions)).toBe(
        Math.max(...momentsOf(span).map(heldAt)),
      );
    }),
    SEEDED,
  );
});

test("a session may end at the midnight that ends its term, and no later", () => {
  const term = {
    name: "Spring",
    startDate: "2027-01-04",
    endDate: "2027-05-28",
  };
  const refusalUntil = (end) =>
    timingRefusal(
      { start: "2027-05-28T17:30-07:00", end },
      term,
      "America/Los_Angeles",
    );
  expect(refusalUntil("2027-05-29T00:00-07:00")).toBeNull();
  expect(refusalUntil("2027-05-29T00:01-07:00")).toMatchObject({
    code: "outside_term",
    field: "end",
  });
});

test("staffing warns only past the school's limit", () => {
  expect([
    staffingWarning(16, 2, 8),
    staffingWarning(99, 1, null),
    staffingWarning(17, 2, 8),
  ]).toEqual([null, null, "9 chairs per preceptor; the school's limit is 8."]);
});

test("the suggested capacity keeps to the free chairs and to the limit per preceptor", () => {
  expect([0, 1, 2, 3].map((count) => suggestedCapacity(20, count, 8))).toEqual([
    8, 8, 16, 20,
  ]);
  expect(suggestedCapacity(20, 1, null)).toBe(20);
});
