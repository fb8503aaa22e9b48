import { shiftDay } from "@chairtime/contract";

/** The schedule finds a week that was fetched ahead only if both ask for it alike. */
export function weekQuery(
  monday: string,
  clinicId?: string,
  personId?: string,
): { from: string; to: string; clinicId?: string; personId?: string } {
  return { from: monday, to: shiftDay(monday, 6), clinicId, personId };
}
