import { z } from "zod";
import { ADMIN, defineEndpoints, pageOf, paging, ROLES } from "../endpoint";
import {
  chairNumber,
  cohortYear,
  day,
  id,
  optionalText,
  singleLine,
  version,
  wholeNumber,
} from "../fields";
import { isTimeZone } from "../rules/schoolTime";

const US_STATES =
  "AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA PR RI SC SD TN TX UT VT VA WA WV WI WY".split(
    " ",
  );
const STATE_MESSAGE = "Enter a two-letter US state, such as NY.";
const ZONE_MESSAGE = "Enter a time zone, such as America/New_York.";

export const schoolSettings = z.object({
  name: singleLine(120, "Enter the school's name."),
  state: z
    .string(STATE_MESSAGE)
    .trim()
    .toUpperCase()
    .max(2, STATE_MESSAGE)
    .refine((code) => US_STATES.includes(code), STATE_MESSAGE),
  timezone: z
    .string(ZONE_MESSAGE)
    .trim()
    .max(60)
    .refine(isTimeZone, ZONE_MESSAGE),
  bookingCutoffHours: wholeNumber(0, 720),
  bookingOpensDays: wholeNumber(1, 365).nullable(),
  weeklyBookingLimit: wholeNumber(1, 50).nullable(),
  chairsPerPreceptor: chairNumber.nullable(),
});
export const school = schoolSettings.extend({ id, version });
export type School = z.infer<typeof school>;

const termFields = z.object({
  name: singleLine(80, "Enter a name."),
  startDate: day,
  endDate: day,
});
export const term = termFields.extend({
  id,
  schoolId: id,
  sessionCount: z.int(),
  version,
});
export type Term = z.infer<typeof term>;

const clinicFields = z.object({
  name: singleLine(80, "Enter a name."),
  location: optionalText(160),
  chairCount: chairNumber,
  active: z.boolean(),
  autoApprove: z.boolean(),
});
export const clinic = clinicFields.extend({ id, schoolId: id, version });
export type Clinic = z.infer<typeof clinic>;

const categoryName = singleLine(60, "Enter a category.");
export const category = z.object({ id, name: z.string() });
export type Category = z.infer<typeof category>;

const requirementFields = z.object({
  category: categoryName,
  requiredCount: wholeNumber(0, 10_000),
  cohortYear: cohortYear
    .nullish()
    .describe("Makes it an override for one class"),
});
export const requirement = requirementFields.extend({
  id,
  schoolId: id,
  version,
});
export type Requirement = z.infer<typeof requirement>;

export const schoolEndpoints = defineEndpoints({
  getSchool: {
    route: "GET /school",
    summary: "The caller's school",
    access: ROLES,
    reply: school,
  },
  editSchool: {
    route: "PATCH /school",
    summary: "Change the school's settings",
    access: ADMIN,
    body: schoolSettings.partial().extend({ version }),
    reply: school,
  },

  listTerms: {
    route: "GET /terms",
    summary: "List terms",
    access: ROLES,
    query: paging,
    reply: pageOf(term),
  },
  getTerm: {
    route: "GET /terms/:id",
    summary: "Read a term",
    access: ROLES,
    reply: term,
  },
  createTerm: {
    route: "POST /terms",
    summary: "Add a term",
    access: ADMIN,
    body: termFields,
    reply: term,
    status: 201,
  },
  editTerm: {
    route: "PATCH /terms/:id",
    summary: "Change a term",
    access: ADMIN,
    body: termFields.partial().extend({ version }),
    reply: term,
  },

  listClinics: {
    route: "GET /clinics",
    summary: "List clinics",
    access: ROLES,
    query: paging,
    reply: pageOf(clinic),
  },
  getClinic: {
    route: "GET /clinics/:id",
    summary: "Read a clinic",
    access: ROLES,
    reply: clinic,
  },
  createClinic: {
    route: "POST /clinics",
    summary: "Add a clinic",
    access: ADMIN,
    body: clinicFields.partial({
      location: true,
      active: true,
      autoApprove: true,
    }),
    reply: clinic,
    status: 201,
  },
  editClinic: {
    route: "PATCH /clinics/:id",
    summary: "Change a clinic",
    access: ADMIN,
    body: clinicFields.partial().extend({ version }),
    reply: clinic,
  },

  listCategories: {
    route: "GET /categories",
    summary: "List the school's procedure categories",
    access: ROLES,
    query: paging,
    reply: pageOf(category),
  },
  listRequirements: {
    route: "GET /requirements",
    summary: "List requirements",
    access: ROLES,
    query: paging,
    reply: pageOf(requirement),
  },
  getRequirement: {
    route: "GET /requirements/:id",
    summary: "Read a requirement",
    access: ROLES,
    reply: requirement,
  },
  createRequirement: {
    route: "POST /requirements",
    summary: "Add a requirement",
    access: ADMIN,
    body: requirementFields,
    reply: requirement,
    status: 201,
  },
  removeRequirement: {
    route: "DELETE /requirements/:id",
    summary: "Remove a requirement or an override",
    access: ADMIN,
    status: 204,
  },
  editRequirement: {
    route: "PATCH /requirements/:id",
    summary: "Change a requirement",
    access: ADMIN,
    body: requirementFields.partial().extend({ version }),
    reply: requirement,
  },
});
