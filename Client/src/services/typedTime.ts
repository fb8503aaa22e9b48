import { formatDay } from "@chairtime/contract";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";

// Each returns its input unchanged when it cannot be read, and the endpoint's schema then names the fault.

const DAY_PATTERNS = [
  "M/d/yy",
  "M/d/yyyy",
  "yyyy-M-d",
  "M-d-yy",
  "M-d-yyyy",
  "M.d.yy",
  "M.d.yyyy",
  "MMM d, yyyy",
  "MMM d yyyy",
  "MMMM d, yyyy",
  "MMMM d yyyy",
];

/** A date as people in the US type it, to "YYYY-MM-DD". */
export function readTypedDay(typed: string): string {
  // A year of one digit is half typed, though "yy" would take it.
  if (/[-/.]\d\s*$/.test(typed) && !/^\s*\d{4}/.test(typed)) return typed;
  const date = DAY_PATTERNS.map((pattern) =>
    parse(typed.trim(), pattern, new Date()),
  ).find((each) => isValid(each) && each.getFullYear() >= 1000);
  return date ? lightFormat(date, "yyyy-MM-dd") : typed;
}

export function showDay(day: string): string {
  return formatDay(day, "MM/dd/yyyy");
}

/** "9", "930a", "1:15 pm" or "13:15", to "HH:mm". With no AM or PM, 1 to 6 mean the afternoon, as they do in a clinic. */
export function readTypedClock(typed: string): string {
  const [, digits, minutes = "00", half] =
    /^(\d{1,2})[:.]?([0-5]\d)?\s*(?:([ap])\.?m?\.?)?$/i.exec(typed.trim()) ??
    [];
  const hours = Number(digits);
  if (!digits || hours > (half ? 12 : 23)) return typed;
  const afternoon = half
    ? half.toLowerCase() === "p"
    : hours >= 12 || (hours <= 6 && !digits.startsWith("0"));
  return `${String((hours % 12) + (afternoon ? 12 : 0)).padStart(2, "0")}:${minutes}`;
}

/** Blank is not zero. */
export function readTypedNumber(typed: string): number {
  return /^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN;
}
