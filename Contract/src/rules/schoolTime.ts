import { TZDate, tzOffset } from "@date-fns/tz";
import { format } from "date-fns/format";

// A day is "YYYY-MM-DD" and a clock time is "HH:mm", both on the school's wall.
// Nothing here depends on the zone of the machine that runs it.

export type Moment = string | number | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function millis(moment: Moment): number {
  return new Date(moment).getTime();
}

export function isTimeZone(name: string): boolean {
  try {
    // PostgreSQL reads bare offsets and abbreviations differently from Intl, so only place names pass.
    return (
      /^[A-Z][A-Za-z]+(\/[A-Z][\w-]+)+$/.test(name) &&
      Boolean(new Intl.DateTimeFormat("en-US", { timeZone: name }))
    );
  } catch {
    return false;
  }
}

const WALL_CLOCKS_KEPT = 5000;
const wallClocks = new Map<string, string>();

/** Remembered, since a calendar asks for the same few instants often, and on a phone a slow polyfill answers. */
function wallClock(moment: Moment, zone: string): string {
  const date = new Date(moment);
  const key = `${zone} ${date.getTime()}`;
  const shown =
    wallClocks.get(key) ??
    new Date(date.getTime() + tzOffset(zone, date) * MINUTE_MS).toISOString();
  if (wallClocks.size >= WALL_CLOCKS_KEPT) wallClocks.clear();
  wallClocks.set(key, shown);
  return shown;
}

export function schoolDay(moment: Moment, zone: string): string {
  return wallClock(moment, zone).slice(0, 10);
}

export function schoolClock(moment: Moment, zone: string): string {
  return wallClock(moment, zone).slice(11, 16);
}

export function schoolInstant(day: string, clock: string, zone: string): Date {
  const [year = 0, month = 0, date = 0, hours = 0, minutes = 0] =
    `${day}-${clock}`.split(/[-:]/).map(Number);
  return new Date(
    new TZDate(year, month - 1, date, hours, minutes, zone).getTime(),
  );
}

/** The instants from the first day's midnight up to, not including, the midnight after the last. */
export function schoolSpan(
  firstDay: string,
  lastDay: string,
  zone: string,
): { start: Date; end: Date } {
  return {
    start: schoolInstant(firstDay, "00:00", zone),
    end: schoolInstant(shiftDay(lastDay, 1), "00:00", zone),
  };
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(firstDay: string, lastDay: string): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS;
}

/** Monday is 1. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: string): string {
  return shiftDay(day, 1 - weekdayOf(day));
}

export function eachDay(firstDay: string, lastDay: string): string[] {
  return Array.from(
    { length: daysBetween(firstDay, lastDay) + 1 },
    (_, index) => shiftDay(firstDay, index),
  );
}

export function formatDay(day: string, pattern = "EEE, MMM d"): string {
  return format(new Date(`${day}T12:00`), pattern);
}

export function formatClock(clock: string): string {
  const hours = Number(clock.slice(0, 2));
  return `${hours % 12 || 12}:${clock.slice(3)} ${hours < 12 ? "AM" : "PM"}`;
}

/** "Wed, Mar 10, 9:00 AM" */
export function formatMoment(moment: Moment, zone: string): string {
  return `${formatDay(schoolDay(moment, zone))}, ${formatClock(schoolClock(moment, zone))}`;
}

/** "9:00–11:45 AM" or "11:00 AM–2:00 PM" */
export function formatClockRange(startClock: string, endClock: string): string {
  const [from, until] = [formatClock(startClock), formatClock(endClock)];
  return `${from.slice(-2) === until.slice(-2) ? from.slice(0, -3) : from}–${until}`;
}
