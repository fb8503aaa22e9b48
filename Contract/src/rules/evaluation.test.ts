import fc from "fast-check";
import { expect, test } from "vitest";
import { SCALES } from "../api/evaluations";
import { scoreErrors } from "./evaluation";

const SEEDED = { seed: 2027, numRuns: 500 };
// Two of the keys are also names on every object.
const key = fc.constantFrom("a", "b", "c", "constructor", "toString");
const criteria = fc.uniqueArray(
  fc.record({
    key,
    label: fc.constant("Label"),
    scale: fc.constantFrom(...SCALES),
    required: fc.boolean(),
  }),
  { selector: (criterion) => criterion.key },
);
const scores = fc.dictionary(key, fc.integer({ min: -1, max: 6 }));

test("the errors name exactly the scores off their scale or form and, on submitting, the required blanks", () => {
  fc.assert(
    fc.property(criteria, scores, fc.boolean(), (form, given, submitting) => {
      const misfits = Object.keys(given).filter((name) => {
        const scale = form.find((each) => each.key === name)?.scale;
        const [least, most] = scale === "pass_fail" ? [0, 1] : [1, 5];
        return !scale || given[name] < least || given[name] > most;
      });
      const blanks = form
        .filter(
          (each) =>
            submitting && each.required && !Object.hasOwn(given, each.key),
        )
        .map((each) => each.key);
      expect(Object.keys(scoreErrors(form, given, submitting)).sort()).toEqual(
        [...misfits, ...blanks].map((name) => `scores.${name}`).sort(),
      );
    }),
    SEEDED,
  );
});
