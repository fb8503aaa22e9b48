import { expect, test } from "vitest";
import { email, instant, optionalText, singleLine } from "./fields";

const accepts = (schema) => (value) => schema.safeParse(value).success;

test("an address ignores case and surrounding spaces", () => {
  expect(email.parse("Pat.Lee@School.EDU ")).toBe("pat.lee@school.edu");
});

test("a single line is trimmed, composed and has single spaces", () => {
  expect(singleLine(20, "Missing").parse(" Chloe\u0301 \n Tran ")).toBe(
    "Chloé Tran",
  );
});

test("text takes line breaks and emoji, but no control character or half an emoji", () => {
  expect(
    ["a\nb\t🦷", "a\u0000b", "a\ud83eb"].map(accepts(optionalText(20))),
  ).toEqual([true, false, false]);
});

test("an instant needs an offset, and lies in this century in UTC too", () => {
  const given = [
    "2027-03-10T09:00:00-05:00",
    "2027-03-10T09:00:00",
    "0027-03-10T09:00:00Z",
    "2000-01-01T00:00:00+14:00",
  ];
  expect(given.map(accepts(instant))).toEqual([true, false, false, false]);
});
