import {
  HOUR_MS,
  overlaps,
  peakChairs,
  type Session,
} from "@chairtime/contract";
import * as fc from "fast-check";
import {
  assignLanes,
  type DayNote,
  hoursOfSpan,
  weekDays,
  weekLayout,
} from "./week";

fc.configureGlobal({ seed: 20270308, numRuns: 500 });

const ZONE = "America/Chicago";

function hours(from: number, until: number) {
  return { start: from * HOUR_MS, end: until * HOUR_MS };
}

function lanesOf(...spans: ReturnType<typeof hours>[]): string[] {
  return assignLanes(spans).map(({ lane, lanes }) => `${lane + 1} of ${lanes}`);
}

describe("lanes", () => {
  const day = fc.array(
    fc
      .tuple(fc.nat(16), fc.integer({ min: 1, max: 6 }))
      .map(([from, length]) => hours(from, from + length)),
    { maxLength: 12 },
  );

  test("sessions that only touch keep the whole width", () => {
    expect(lanesOf(hours(9, 12), hours(12, 15))).toEqual(["1 of 1", "1 of 1"]);
  });

  test("a lane that has come free is used again", () => {
    expect(
      lanesOf(hours(8, 10), hours(9, 14), hours(11, 12), hours(15, 16)),
    ).toEqual(["1 of 2", "2 of 2", "1 of 2", "1 of 1"]);
  });

  test("every session is drawn once, and none covers another", () => {
    fc.assert(
      fc.property(day, (spans) => {
        const laned = assignLanes(spans);
        expect(laned).toHaveLength(spans.length);
        expect(
          spans.filter((span) => !laned.some(({ item }) => item === span)),
        ).toEqual([]);
        const covering = laned.filter((one) =>
          laned.some(
            (other) =>
              one !== other &&
              overlaps(one.item, other.item) &&
              (one.lane === other.lane || one.lanes !== other.lanes),
          ),
        );
        expect(covering).toEqual([]);
        expect(laned.filter(({ lane, lanes }) => lane >= lanes)).toEqual([]);
      }),
    );
  });

  test("a day has no more lanes than sessions at once", () => {
    fc.assert(
      fc.property(day, (spans) => {
        const atOnce = peakChairs(
          hours(0, 24),
          spans.map((span) => ({ ...span, capacity: 1 })),
        );
        expect(
          Math.max(0, ...assignLanes(spans).map(({ lanes }) => lanes)),
        ).toBe(atOnce);
      }),
    );
  });
});

describe("the days of a week", () => {
  test("include a weekend day only where the school has a session on it", () => {
    // Saturday evening in Chicago.
    const session = { start: "2027-03-14T01:00:00Z" } as Session;
    const days = weekDays("2027-03-08", "2027-03-10", [session], [], ZONE);

    expect(days.map(({ day }) => day.slice(8))).toEqual([
      "08",
      "09",
      "10",
      "11",
      "12",
      "13",
    ]);
    expect(days.at(-1)?.sessions).toEqual([session]);
  });

  test("carry a closure from its first day through its last", () => {
    const closure = {
      firstDate: "2027-03-09",
      lastDate: "2027-03-11",
    } as DayNote;
    const days = weekDays("2027-03-08", "2027-03-10", [], [closure], ZONE);

    expect(days.map(({ notes }) => notes.length)).toEqual([0, 1, 1, 1, 0]);
  });
});

test("a session past midnight is drawn to the foot of its first day", () => {
  expect(
    hoursOfSpan(
      { start: "2027-03-09T04:30:00Z", end: "2027-03-09T07:00:00Z" },
      ZONE,
    ),
  ).toEqual({ from: 22.5, until: 24 });
});

test.each([
  { width: 358, atOnce: 1, filtered: true, layout: "hours" },
  { width: 288, atOnce: 1, filtered: true, layout: "week list" },
  { width: 358, atOnce: 2, filtered: true, layout: "week list" },
  { width: 1248, atOnce: 4, filtered: true, layout: "hours" },
  { width: 1248, atOnce: 5, filtered: true, layout: "clinics" },
  { width: 1248, atOnce: 1, filtered: false, layout: "clinics" },
  { width: 358, atOnce: 1, filtered: false, layout: "day list" },
])(
  "$atOnce at once in $width points is drawn as $layout (filtered: $filtered)",
  ({ width, atOnce, filtered, layout }) => {
    const busy = { sessions: Array(atOnce).fill(hours(9, 12)) };
    expect(
      weekLayout([busy, ...Array(4).fill({ sessions: [] })], width, filtered),
    ).toBe(layout);
  },
);
