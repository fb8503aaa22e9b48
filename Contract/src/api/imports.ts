import { z } from "zod";
import { ADMIN, defineEndpoints } from "../endpoint";

export interface ImportColumn {
  /** The heading in the template. Letter case, spaces and punctuation never matter. */
  heading: string;
  /** Other headings that offices use. */
  aliases?: string[];
  required?: true;
  example: string;
}

const STUDENT = {
  heading: "Student",
  aliases: ["student email", "student name", "student email address"],
  required: true,
  example: "pat.lee@school.edu",
} satisfies ImportColumn;
const CODE = {
  heading: "Procedure code",
  aliases: ["code", "cdt", "cdt code", "ada code"],
  example: "D2391",
};
const DESCRIPTION = {
  heading: "Description",
  aliases: ["procedure description", "procedure name"],
  example: "Composite filling on one surface",
};
const CATEGORY = {
  heading: "Category",
  aliases: ["competency", "procedure category"],
  example: "Restorative",
};

export const IMPORT_COLUMNS = {
  procedures: {
    procedureCode: { ...CODE, required: true },
    description: { ...DESCRIPTION, required: true },
    category: CATEGORY,
  },
  cases: {
    caseCode: {
      heading: "Case code",
      aliases: ["case", "patient code", "chart", "chart number"],
      required: true,
      example: "P-10001",
    },
    student: STUDENT,
    preceptor: {
      heading: "Preceptor",
      aliases: ["preceptor email", "preceptor name", "faculty"],
      example: "",
    },
    discipline: {
      heading: "Discipline",
      aliases: ["department"],
      required: true,
      example: "Restorative",
    },
    chiefComplaint: {
      heading: "Chief complaint",
      aliases: ["complaint", "cc"],
      required: true,
      example: "Cold hurts a back tooth",
    },
    procedureCode: CODE,
    description: DESCRIPTION,
    category: CATEGORY,
    phase: { heading: "Phase", example: "Disease control" },
    site: {
      heading: "Site",
      aliases: ["tooth", "tooth number", "area"],
      example: "14",
    },
    surfaces: { heading: "Surfaces", aliases: ["surface"], example: "O" },
  },
  people: {
    fullName: { heading: "Full name", aliases: ["name"], example: "Pat Lee" },
    firstName: {
      heading: "First name",
      aliases: ["given name", "first"],
      example: "",
    },
    lastName: {
      heading: "Last name",
      aliases: ["family name", "surname", "last"],
      example: "",
    },
    email: {
      heading: "E-mail",
      aliases: ["email address"],
      required: true,
      example: "pat.lee@school.edu",
    },
    role: { heading: "Role", required: true, example: "Student" },
    cohortYear: {
      heading: "Class of",
      aliases: ["class", "class year", "cohort", "graduation year"],
      example: "2030",
    },
  },
  credit: {
    student: {
      ...STUDENT,
      aliases: [...STUDENT.aliases, "email", "email address"],
    },
    category: { ...CATEGORY, required: true },
    count: {
      heading: "Count",
      aliases: ["credit", "credits", "completed", "quantity"],
      required: true,
      example: "4",
    },
    source: {
      heading: "Source",
      aliases: ["earned at", "where"],
      example: "Externship",
    },
  },
} satisfies Record<string, Record<string, ImportColumn>>;

export type ImportKind = keyof typeof IMPORT_COLUMNS;

const importError = z.object({
  line: z.int(),
  column: z.string(),
  value: z.string().describe("The start of the cell"),
  message: z.string(),
});
export type ImportError = z.infer<typeof importError>;

const importReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  errorCount: z.int(),
  errors: z.array(importError).describe("In a preview, the first 200"),
  sample: z
    .array(z.string())
    .describe("In a preview, the first records as they were understood"),
  ignoredColumns: z
    .array(z.string())
    .describe("In a preview, the headings that mean nothing here"),
});
export type ImportReport = z.infer<typeof importReport>;

const flag = z.enum(["true", "false"]).optional();
const shared = {
  access: ADMIN,
  upload: true,
  query: z.object({ preview: flag, skipErrors: flag }),
  reply: importReport,
} as const;

export const importEndpoints = defineEndpoints({
  importProcedures: {
    ...shared,
    route: "POST /imports/procedures",
    summary: "Add to or update the school's procedure list from CSV or .xlsx",
  },
  importCases: {
    ...shared,
    route: "POST /imports/cases",
    summary:
      "Add cases, a row per plan step; a known case code is left as it is",
  },
  importPeople: {
    ...shared,
    route: "POST /imports/people",
    summary: "Invite a roster; a known address is left as it is",
  },
  importCredit: {
    ...shared,
    route: "POST /imports/credit",
    summary: "Set credit earned elsewhere, by student, category and source",
  },
});
