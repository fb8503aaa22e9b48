import fc from "fast-check";
import ICAL from "ical.js";
import { expect, test } from "vitest";
import { calendarText } from "../../src/utils/calendarText";

test("any text comes back whole from lines of at most 75 bytes", () => {
  const words = fc.string({
    unit: fc.constantFrom(..."ab ,;é歯🦷"),
    minLength: 1,
    maxLength: 300,
    size: "max",
  });
  fc.assert(
    fc.property(words, (summary) => {
      const text = calendarText({ name: "School" }, [
        { start: new Date(0), summary },
      ]);
      for (const line of text.split("\r\n"))
        expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
      const event = new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent(
        "vevent",
      );
      expect(event.getFirstPropertyValue("summary")).toBe(summary);
    }),
    { seed: 1 },
  );
});
