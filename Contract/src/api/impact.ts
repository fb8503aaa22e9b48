import { z } from "zod";
import { clockTime, dateRange, instant, weekdays } from "../fields";

export const FINDINGS_SHOWN = 50;

export const finding = z.object({
  clinicName: z.string(),
  start: instant,
  end: instant,
  detail: z.string(),
  times: z.int().describe("How often it comes up; the place is the first"),
});

const findings = z.object({
  count: z.int(),
  items: z.array(finding).describe(`The first ${FINDINGS_SHOWN} causes`),
});
export type Findings = z.infer<typeof findings>;

/** What a change to the schedule would do, shown before it is saved. */
export const impact = z.object({
  sessionCount: z.int(),
  bookingCount: z.int(),
  weeks: z
    .array(
      z.object({
        clinicName: z.string(),
        weekdays,
        startTime: clockTime,
        endTime: clockTime,
        ...dateRange,
        count: z.int(),
      }),
    )
    .describe("The sessions, summed up by clinic and hours"),
  skipped: findings.describe("Left out, with the reason"),
  clashes: findings.describe("In the way: the change cannot be saved"),
  warnings: findings.describe("Worth a look, but no obstacle"),
});
export type Impact = z.infer<typeof impact>;
