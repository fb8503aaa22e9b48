import { fields, formatClock, shiftDay } from "@chairtime/contract";
import * as fc from "fast-check";
import {
  readTypedClock,
  readTypedDay,
  readTypedNumber,
  showDay,
} from "./typedTime";

fc.configureGlobal({ seed: 20270308, numRuns: 500 });

describe("a typed day", () => {
  test.each([
    "3/8/2027",
    "03/08/27",
    " 3/8/2027 ",
    "2027-03-08",
    "2027-3-8",
    "3-8-2027",
    "3-8-27",
    "3.8.2027",
    "3.8.27",
    "Mar 8, 2027",
    "march 8 2027",
  ])("%j is March 8, 2027", (typed) =>
    expect(readTypedDay(typed)).toBe("2027-03-08"),
  );

  test.each([
    "",
    "2/29/2027",
    "13/1/2027",
    "3/8",
    "3/8/202",
    "3/8/2",
    "tomorrow",
  ])("%j is left for the schema to refuse", (typed) =>
    expect(readTypedDay(typed)).toBe(typed),
  );

  test("reads back as it was shown", () => {
    const day = fc.nat(36_000).map((days) => shiftDay("2000-01-01", days));
    fc.assert(
      fc.property(day, (each) =>
        expect(readTypedDay(showDay(each))).toBe(each),
      ),
    );
  });
});

describe("a typed time", () => {
  test.each([
    ["9", "09:00"],
    ["930a", "09:30"],
    ["1:15 pm", "13:15"],
    ["13:15", "13:15"],
    ["1", "13:00"],
    ["6:59", "18:59"],
    ["7", "07:00"],
    ["06:00", "06:00"],
    ["12", "12:00"],
    ["12 a.m.", "00:00"],
    ["0:30", "00:30"],
    ["8.45 P", "20:45"],
  ])("%j is %s", (typed, clock) => expect(readTypedClock(typed)).toBe(clock));

  test.each(["", "24", "13 pm", "9:60", "9:5", "noon"])(
    "%j is left for the schema to refuse",
    (typed) => expect(readTypedClock(typed)).toBe(typed),
  );

  test("reads back as it was shown", () => {
    const clock = fc
      .nat(24 * 60 - 1)
      .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
    fc.assert(
      fc.property(clock, (each) =>
        expect(readTypedClock(formatClock(each))).toBe(each),
      ),
    );
  });

  test("becomes a sound time or stays as typed", () => {
    const keys = fc.string({
      unit: fc.constantFrom(..."0123456789:. apm"),
      maxLength: 7,
    });
    fc.assert(
      fc.property(keys, (typed) => {
        const read = readTypedClock(typed);
        expect(read === typed || fields.clockTime.safeParse(read).success).toBe(
          true,
        );
      }),
    );
  });
});

describe("a typed number", () => {
  test("may have spaces around it", () =>
    expect(readTypedNumber(" 20 ")).toBe(20));

  test.each(["", " ", "2.5", "-1", "1e3", "0x10"])("%j is no number", (typed) =>
    expect(readTypedNumber(typed)).toBeNaN(),
  );
});
