import * as fc from "fast-check";
import { BLANK_STEP } from "../../components/steps/stepValues";
import {
  type CaseValues,
  mergeCase,
  type PlannedValues,
  valuesOf,
} from "./caseValues";

const SEEDED = { seed: 2391 };

const step = (
  id?: string,
  changes: Partial<PlannedValues> = {},
): PlannedValues => ({ id, ...BLANK_STEP, ...changes });
const caseWith = (...planSteps: PlannedValues[]): CaseValues => ({
  ...valuesOf(),
  planSteps,
});
const [a, b, c] = [step("a"), step("b"), step("c")];
const opened = caseWith(a, b, c);

const text = fc.constantFrom("", "one", "other");
/** The case after any changes, removals, moves and that addition. */
const edited = (added: PlannedValues) =>
  fc
    .tuple(
      text,
      fc.shuffledSubarray([a, b, c, added]),
      fc.array(fc.record({ description: text, site: text }), {
        minLength: 4,
        maxLength: 4,
      }),
    )
    .map(([chiefComplaint, steps, changes]) => ({
      ...caseWith(
        ...steps.map((each, index) => ({ ...each, ...changes[index] })),
      ),
      chiefComplaint,
    }));

test("with no change of theirs, the merge is what this user typed", () => {
  fc.assert(
    fc.property(edited(step()), (mine) => {
      expect(mergeCase(opened, mine, opened)).toEqual(mine);
    }),
    SEEDED,
  );
});

test("with no change of this user's, the merge is their case, in their order", () => {
  fc.assert(
    fc.property(edited(step("d")), (theirs) => {
      expect(mergeCase(opened, opened, theirs)).toEqual(theirs);
    }),
    SEEDED,
  );
});

test("a step that both kept takes each field from whoever changed it, this user first", () => {
  fc.assert(
    fc.property(edited(step()), edited(step("d")), (mine, theirs) => {
      const merged = mergeCase(opened, mine, theirs);
      expect(merged.chiefComplaint).toBe(
        mine.chiefComplaint || theirs.chiefComplaint,
      );
      for (const latest of theirs.planSteps) {
        const own = mine.planSteps.find(({ id }) => id === latest.id);
        expect(merged.planSteps.filter(({ id }) => id === latest.id)).toEqual(
          own || latest.id === "d"
            ? [
                {
                  ...latest,
                  description: own?.description || latest.description,
                  site: own?.site || latest.site,
                },
              ]
            : [],
        );
      }
    }),
    SEEDED,
  );
});

test("a step that they removed comes back as new only if this user changed it", () => {
  expect(
    mergeCase(opened, caseWith(a, step("b", { site: "3" }), c), caseWith(a)),
  ).toEqual(caseWith(a, step(undefined, { site: "3" })));
});

test("where both moved steps, this user's order stands", () => {
  expect(mergeCase(opened, caseWith(b, a, c), caseWith(c, b, a))).toEqual(
    caseWith(b, a, c),
  );
});
