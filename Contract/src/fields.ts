import { z } from "zod";

export const LIMITS = {
  bodyBytes: 256 * 1024,
  pageSize: 200,
  chairs: 200,
  preceptorsPerSession: 50,
  planSteps: 100,
  sessionHours: 16,
  rangeDays: 400,
  sessionsPerPlan: 10_000,
  dutiesPerRotation: 10_000,
  uploadBytes: 10 * 1024 * 1024,
  picturePixels: 64_000_000,
  importRows: 20_000,
  importCells: 1_000_000,
  unpackedSheetBytes: 50 * 1024 * 1024,
  socketsPerSignIn: 20,
  savedComments: 50,
  criteria: 100,
} as const;

// Tabs and line breaks are the only control characters that people type. Half a surrogate pair cannot be stored.
const NO_CONTROLS = /^(?:[^\p{Cc}\p{Cs}]|[\t\r\n])*$/u;

export function optionalText(
  max: number,
  wrongType = "Enter text.",
): z.ZodString {
  return z
    .string(wrongType)
    .trim()
    .max(max, { error: `Use at most ${max} characters.`, abort: true })
    .regex(NO_CONTROLS, "Remove the control characters.");
}

export function requiredText(max: number, missing: string): z.ZodString {
  return optionalText(max, missing).min(1, missing);
}

export function optionalLine(max: number, wrongType?: string): z.ZodString {
  return (
    optionalText(max, wrongType)
      .overwrite((text) => text.normalize("NFC").replace(/\s+/g, " "))
      // Normalising makes some letters longer.
      .max(max, `Use at most ${max} characters.`)
  );
}

export function singleLine(max: number, missing: string): z.ZodString {
  return optionalLine(max, missing).min(1, missing);
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export function idOf(missing: string): z.ZodGUID {
  return z.guid(missing).toLowerCase();
}

export function idList(max: number, missing?: string): z.ZodArray<z.ZodGUID> {
  return z
    .array(id, missing)
    .min(missing ? 1 : 0, missing)
    .max(max, `Choose at most ${max}.`)
    .overwrite((ids) => [...new Set(ids)]);
}

const YEAR_MESSAGE = "Enter a year from 2000 to 2099.";
const inThisCentury = (value: string): boolean => value.startsWith("20");

export const id = idOf("This is not an id.");
export const version = z
  .int("Send the version that you started from.")
  .min(1)
  .max(2 ** 31 - 1);
export const instant = z.iso
  .datetime({ offset: true, error: "Enter a date and time." })
  .max(40, "Enter a date and time.")
  // Replies are in UTC, and an offset can carry an instant over the century's edge.
  .refine(
    (value) => inThisCentury(String(new Date(value).getUTCFullYear())),
    YEAR_MESSAGE,
  );
export const day = z.iso
  .date("Enter a date.")
  .refine(inThisCentury, YEAR_MESSAGE);
export const clockTime = z.iso.time({
  precision: -1,
  error: "Enter a time, such as 9:00 AM.",
});
export const cohortYear = wholeNumber(2000, 2099);
export const chairNumber = wholeNumber(1, LIMITS.chairs);
export const weekdays = z
  .array(wholeNumber(1, 7), "Choose at least one day.")
  .min(1, "Choose at least one day.")
  .max(7)
  .overwrite((days) => [...new Set(days)].sort());
export const email = z
  .string("Enter an e-mail address.")
  .trim()
  .toLowerCase()
  .max(254, { error: "Use at most 254 characters.", abort: true })
  .regex(
    z.regexes.email,
    "Enter an e-mail address, such as pat.lee@school.edu.",
  );

export const dateRange = { firstDate: day, lastDate: day };

/** Checks two fields that hold the first and the last day of a range. */
export function orderedDays<Key extends string>(
  first: Key,
  last: Key,
): (value: Partial<Record<Key, string>>, context: z.RefinementCtx) => void {
  return (value, context) => {
    const days =
      (Date.parse(value[last] ?? "") - Date.parse(value[first] ?? "")) /
      86_400_000;
    const refuse = (message: string): void =>
      context.addIssue({ code: "custom", path: [last], message });
    if (days < 0) refuse("The last day cannot be before the first.");
    if (days >= LIMITS.rangeDays)
      refuse(`Choose a range of at most ${LIMITS.rangeDays} days.`);
  };
}

export const person = z.object({ id, fullName: z.string() });
export type Person = z.infer<typeof person>;
