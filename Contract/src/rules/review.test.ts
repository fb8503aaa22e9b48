import fc from "fast-check";
import { expect, test } from "vitest";
import { completionRefusal, progressPercent } from "./review";

const SEEDED = { seed: 2027, numRuns: 300 };

test("progress never falls with more approvals, and is 100 only once the requirement is met", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1000 }),
      fc.integer({ min: -20, max: 5 }),
      (required, offset) => {
        const approved = Math.max(0, required + offset);
        const percent = progressPercent(approved, required);
        expect(percent === 100).toBe(approved >= required);
        expect(progressPercent(approved + 1, required)).toBeGreaterThanOrEqual(
          percent,
        );
      },
    ),
    SEEDED,
  );
});

test("14 of 12 is 100%, and a requirement of 0 has no percent", () => {
  expect([progressPercent(14, 12), progressPercent(3, 0)]).toEqual([100, null]);
});

test.for([
  [0, 0, "nothing_done"],
  [2, 1, "steps_left"],
  [2, 2, undefined],
])(
  "completing a plan of %i steps with %i done is refused as %s",
  ([stepCount, doneCount, code]) => {
    expect(
      completionRefusal({
        status: "in_treatment",
        stepCount,
        doneCount,
        proposedCount: 0,
        toReviewCount: 0,
      })?.code,
    ).toBe(code);
  },
);
