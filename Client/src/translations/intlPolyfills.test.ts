import {
  formatMoment,
  isTimeZone,
  schoolDay,
  schoolInstant,
} from "@chairtime/contract";

const ownDateTimeFormat = Intl.DateTimeFormat;

// Hermes lacks these two, and its DateTimeFormat cannot be relied on for offsets.
beforeAll(() => {
  Reflect.deleteProperty(Intl, "PluralRules");
  Reflect.deleteProperty(Intl, "Locale");
  jest.requireActual("./intlPolyfills");
});

test("a weekly 8:00 in New York crosses the clock change by the polyfill's own zone data", () => {
  expect(Intl.DateTimeFormat).not.toBe(ownDateTimeFormat);
  expect(
    ["2027-03-08", "2027-03-15"].map((day) =>
      schoolInstant(day, "08:00", "America/New_York").toISOString(),
    ),
  ).toEqual(["2027-03-08T13:00:00.000Z", "2027-03-15T12:00:00.000Z"]);
});

test.each([
  ["America/New_York", "Wed, Jul 14, 11:30 PM"],
  ["America/Indiana/Indianapolis", "Wed, Jul 14, 11:30 PM"],
  ["America/Puerto_Rico", "Wed, Jul 14, 11:30 PM"],
  ["America/Chicago", "Wed, Jul 14, 10:30 PM"],
  ["America/Phoenix", "Wed, Jul 14, 8:30 PM"],
  ["Pacific/Honolulu", "Wed, Jul 14, 5:30 PM"],
])("%s shows its own day and time", (zone, shown) => {
  expect(isTimeZone(zone)).toBe(true);
  expect(formatMoment("2027-07-15T03:30:00Z", zone)).toBe(shown);
  expect(schoolDay("2027-07-15T03:30:00Z", zone)).toBe("2027-07-14");
});

test("an unknown zone is refused, and plurals are chosen", () => {
  expect(isTimeZone("America/Atlantis")).toBe(false);
  const { t } = jest.requireActual("./i18n");
  expect([1, 2].map((count) => t("deletionRequests", { count }))).toEqual([
    expect.stringMatching(/^1 .*request\b/),
    expect.stringMatching(/^2 .*requests\b/),
  ]);
});
