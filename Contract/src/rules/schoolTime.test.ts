import fc from "fast-check";
import { expect, test, vi } from "vitest";
import {
  daysBetween,
  eachDay,
  formatClockRange,
  formatMoment,
  HOUR_MS,
  mondayOf,
  schoolClock,
  schoolDay,
  schoolInstant,
  schoolSpan,
  shiftDay,
  weekdayOf,
} from "./schoolTime";

const SEEDED = { seed: 2027, numRuns: 300 };
const zone = fc.constantFrom(
  "America/New_York",
  "America/Chicago",
  "America/Los_Angeles",
  "America/Phoenix",
  "Pacific/Honolulu",
);
const day = fc.oneof(
  fc.nat(3650).map((days) => shiftDay("2025-01-01", days)),
  fc.constantFrom("2027-03-14", "2027-11-07"),
);
const hour = fc.nat(23);

function onDeviceIn(deviceZone, read) {
  vi.stubEnv("TZ", deviceZone);
  try {
    return read();
  } finally {
    vi.unstubAllEnvs();
  }
}

test("8:00 in New York is 13:00Z before the clock change and 12:00Z after", () => {
  expect(
    ["2027-03-08", "2027-03-15"].map((date) =>
      schoolInstant(date, "08:00", "America/New_York").toISOString(),
    ),
  ).toEqual(["2027-03-08T13:00:00.000Z", "2027-03-15T12:00:00.000Z"]);
});

test("a wall time survives the trip to an instant and back, whatever the device's zone", () => {
  const device = fc.constantFrom(
    "UTC",
    "Asia/Tokyo",
    "America/Los_Angeles",
    "America/New_York",
    "Europe/London",
  );
  fc.assert(
    // 2:30 does not exist on the day that clocks go forward.
    fc.property(
      zone,
      day,
      hour.filter((each) => each !== 2),
      device,
      (school, date, hours, deviceZone) => {
        const clock = `${String(hours).padStart(2, "0")}:30`;
        onDeviceIn(deviceZone, () => {
          const instant = schoolInstant(date, clock, school);
          expect([
            schoolDay(instant, school),
            schoolClock(instant, school),
          ]).toEqual([date, clock]);
        });
      },
    ),
    SEEDED,
  );
});

test("the school's day and clock agree with Intl, and the day's span holds the instant", () => {
  fc.assert(
    fc.property(zone, day, hour, (timeZone, date, hours) => {
      const instant = new Date(Date.parse(date) + hours * HOUR_MS);
      const wall = schoolDay(instant, timeZone);
      expect(`${wall} ${schoolClock(instant, timeZone)}:00`).toBe(
        instant.toLocaleString("sv-SE", { timeZone }),
      );
      const { start, end } = schoolSpan(wall, wall, timeZone);
      expect(start <= instant && instant < end).toBe(true);
    }),
    SEEDED,
  );
});

test("a week runs from Monday to Sunday", () => {
  fc.assert(
    fc.property(day, (date) => {
      const monday = mondayOf(date);
      expect(eachDay(monday, shiftDay(monday, 6)).map(weekdayOf)).toEqual([
        1, 2, 3, 4, 5, 6, 7,
      ]);
      expect(daysBetween(monday, date)).toBe(weekdayOf(date) - 1);
    }),
    SEEDED,
  );
});

test("a device in Tokyo shows a Chicago school's own day and time", () => {
  expect(
    onDeviceIn("Asia/Tokyo", () =>
      formatMoment("2027-03-11T01:30Z", "America/Chicago"),
    ),
  ).toBe("Wed, Mar 10, 7:30 PM");
});

test("a range names its half of the day once where it can", () => {
  expect([
    formatClockRange("09:00", "11:45"),
    formatClockRange("00:30", "12:00"),
  ]).toEqual(["9:00–11:45 AM", "12:30 AM–12:00 PM"]);
});
