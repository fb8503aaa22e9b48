import { z } from "zod";
import { defineEndpoints, ROLES, STAFF } from "../endpoint";
import { cohortYear, id } from "../fields";

export const progressItem = z.object({
  category: z.string(),
  approvedCount: z.int().describe("Approved entries plus imported credit"),
  importedCount: z.int(),
  toReviewCount: z.int(),
  plannedCount: z
    .int()
    .describe("Steps not yet logged in the student's active cases"),
  requiredCount: z.int(),
  percent: z
    .int()
    .nullable()
    .describe("0 to 100; null where nothing is required"),
});
export type ProgressItem = z.infer<typeof progressItem>;

const importedCredit = z.object({
  category: z.string(),
  source: z.string(),
  count: z.int(),
});
export type ImportedCredit = z.infer<typeof importedCredit>;

const classRow = z.object({
  id,
  fullName: z.string(),
  cohortYear: z.int().nullable(),
  percent: z
    .int()
    .nullable()
    .describe(
      "Of everything required; a surplus in one category makes up for no other",
    ),
  competenciesPassed: z.int(),
  approved: z.array(z.int()).describe("In the order of `categories`"),
  required: z.array(z.int()),
});
export type ClassRow = z.infer<typeof classRow>;

export const classGrid = z.object({
  categories: z.array(z.string()),
  cohortYears: z.array(z.int()),
  items: z.array(classRow),
});
export type ClassGrid = z.infer<typeof classGrid>;

const oneClass = z.object({
  cohortYear: z.coerce.number<number>().pipe(cohortYear).optional(),
});

export const progressEndpoints = defineEndpoints({
  getProgress: {
    route: "GET /students/:id/progress",
    summary:
      "Credit by category against the requirements of the student's class",
    access: ROLES,
    reply: z.object({
      items: z.array(progressItem),
      imported: z.array(importedCredit),
    }),
  },
  exportProcedureLog: {
    route: "GET /students/:id/log.csv",
    summary:
      "A student's approved procedures and imported credit as a spreadsheet",
    access: ROLES,
    reply: "text/csv",
  },
  getClassGrid: {
    route: "GET /reports/class-progress",
    summary: "Active students by category, furthest behind first",
    access: STAFF,
    query: oneClass,
    reply: classGrid,
  },
  exportClassGrid: {
    route: "GET /reports/class-progress.csv",
    summary: "The class grid as a spreadsheet",
    access: STAFF,
    query: oneClass,
    reply: "text/csv",
  },
});
