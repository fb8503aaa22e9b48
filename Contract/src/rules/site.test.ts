import fc from "fast-check";
import { expect, test } from "vitest";
import {
  AREAS,
  formatSite,
  parseSite,
  PERMANENT_TEETH,
  PRIMARY_TEETH,
  quadrantOf,
  SURFACES,
} from "./site";

const SEEDED = { seed: 2027, numRuns: 300 };
const tooth = fc.constantFrom(
  ...PERMANENT_TEETH.flatMap((each) => [each, String(Number(each) + 50)]),
  ...PRIMARY_TEETH.flatMap((each) => [each, `${each}S`]),
);

test("every site reads back as it was written", () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.record({ tooth, surfaces: fc.subarray([...SURFACES]) }),
        fc.record({ area: fc.constantFrom(...Object.keys(AREAS)) }),
      ),
      (site) => {
        expect(parseSite(formatSite(site))).toEqual(site);
      },
    ),
    SEEDED,
  );
});

test("the order, letter case and punctuation of surfaces never matter", () => {
  fc.assert(
    fc.property(
      tooth,
      fc.shuffledSubarray([...SURFACES]),
      fc.constantFrom("", " ", ",", "-"),
      fc.constantFrom("", "#", "Tooth "),
      (tooth, surfaces, gap, prefix) => {
        expect(
          parseSite(`${prefix}${tooth} ${surfaces.join(gap)}`.toLowerCase()),
        ).toEqual({
          tooth,
          surfaces: SURFACES.filter((each) => surfaces.includes(each)),
        });
      },
    ),
    SEEDED,
  );
});

test.for(["", "0", "33", "50", "83", "U", "MO", "14 X", "14, 15", "UR MO"])(
  '"%s" is no site',
  (text) => {
    expect(parseSite(text)).toBeNull();
  },
);

test("a supernumerary tooth is in the quadrant of the tooth beside it", () => {
  expect(
    ["8", "9", "24", "25", "E", "K", "59", "82", "KS"].map(quadrantOf),
  ).toEqual(["UR", "UL", "LL", "LR", "UR", "LL", "UL", "LR", "LL"]);
});
