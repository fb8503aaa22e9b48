import { formatDay, mondayOf, schoolDay, shiftDay } from "@chairtime/contract";

/** The sample school's. */
export const ZONE = "America/New_York";

/** Whenever the journeys run, this week is inside the sample term, clear of the cutoff and free of closures. */
export const MONDAY = shiftDay(mondayOf(schoolDay(Date.now(), ZONE)), 14);
export const TUESDAY = shiftDay(MONDAY, 1);
export const WEDNESDAY = shiftDay(MONDAY, 2);

export function weeksAfter(day: string, weeks: number): string {
  return shiftDay(day, 7 * weeks);
}

export function typed(day: string): string {
  return formatDay(day, "MM/dd/yyyy");
}

/** How the app names the morning session of a day. */
export function morningOf(day: string): string {
  return `${formatDay(day)} · 9:00–11:45 AM`;
}
