import { z } from "zod";
import {
  ADMIN,
  defineEndpoints,
  pageOf,
  paging,
  ROLES,
  STAFF,
} from "../endpoint";
import {
  id,
  idOf,
  instant,
  LIMITS,
  optionalText,
  requiredText,
  singleLine,
  version,
} from "../fields";
import { booking } from "./bookings";
import { procedureEntry } from "./entries";
import { categoryName } from "./school";

export const CASE_STATUSES = [
  "open",
  "in_treatment",
  "completed",
  "transferred",
  "closed",
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const planStep = z.object({
  id,
  caseId: id,
  procedureCode: z.string(),
  description: z.string(),
  category: z.string(),
  order: z.int(),
  done: z.boolean(),
});
export type PlanStep = z.infer<typeof planStep>;

export const caseSummary = z.object({
  id,
  schoolId: id,
  caseCode: z.string(),
  studentId: id,
  studentName: z.string(),
  preceptorId: id.nullable(),
  preceptorName: z.string().nullable(),
  discipline: z.string(),
  status: z.enum(CASE_STATUSES),
  stepCount: z.int(),
  doneCount: z.int(),
  toReviewCount: z.int(),
  openSteps: z.array(
    planStep.pick({ id: true, procedureCode: true, description: true }),
  ),
  nextVisit: instant.nullable(),
  createdAt: instant,
  version,
});
export type CaseSummary = z.infer<typeof caseSummary>;

export const caseDetail = caseSummary.extend({
  chiefComplaint: z.string(),
  statusNote: z
    .string()
    .nullable()
    .describe("Why the case was closed, or the handover note of a transfer"),
  planSteps: z.array(planStep),
  procedureEntries: z.array(procedureEntry),
  visits: z
    .array(booking)
    .describe("The live bookings that the caller may see"),
  attachments: z.array(z.never()),
});
export type CaseDetail = z.infer<typeof caseDetail>;

const CODE_MESSAGE = "Enter D and four digits, such as D2391.";
export const procedureCode = z
  .string(CODE_MESSAGE)
  .trim()
  .toUpperCase()
  .regex(/^D\d{4}$/, CODE_MESSAGE);

const stepFields = z.object({
  id: id.optional().describe("Names an existing step when a plan is edited"),
  procedureCode,
  description: singleLine(200, "Describe the step."),
  category: categoryName,
});
export type StepFields = z.infer<typeof stepFields>;

const studentId = idOf("Choose a student.");
const caseFields = z.object({
  caseCode: singleLine(40, "Enter the patient's code."),
  preceptorId: id.nullish(),
  discipline: singleLine(60, "Enter a discipline."),
  chiefComplaint: requiredText(2000, "Enter the chief complaint."),
  planSteps: z
    .array(stepFields)
    .max(LIMITS.planSteps, `A plan has at most ${LIMITS.planSteps} steps.`),
});

export const caseEndpoints = defineEndpoints({
  listCases: {
    route: "GET /cases",
    summary:
      "List cases by code, without their clinical text; the status `active` means not completed or closed",
    access: ROLES,
    query: paging.extend({
      q: optionalText(40).optional(),
      status: z.enum([...CASE_STATUSES, "active"]).optional(),
      studentId: id.optional(),
    }),
    reply: pageOf(caseSummary),
  },
  getCase: {
    route: "GET /cases/:id",
    summary: "Read a case with its plan, entries and visits",
    access: ROLES,
    reply: caseDetail,
  },
  createCase: {
    route: "POST /cases",
    summary: "Open a case for a student",
    access: ADMIN,
    body: caseFields.extend({
      studentId,
      planSteps: caseFields.shape.planSteps.default([]),
    }),
    reply: caseDetail,
    status: 201,
  },
  editCase: {
    route: "PATCH /cases/:id",
    summary: "Change a case; `planSteps` replaces the whole plan",
    access: ADMIN,
    body: caseFields.partial().extend({ version }),
    reply: caseDetail,
  },
  completeCase: {
    route: "POST /cases/:id/complete",
    summary: "Confirm that the plan is finished",
    access: STAFF,
    reply: caseDetail,
  },
  closeCase: {
    route: "POST /cases/:id/close",
    summary: "End a case that will not be finished",
    access: STAFF,
    body: z.object({ reason: optionalText(500).nullish() }),
    reply: caseDetail,
  },
  reopenCase: {
    route: "POST /cases/:id/reopen",
    summary: "Reopen a completed or closed case",
    access: STAFF,
    reply: caseDetail,
  },
  transferCase: {
    route: "POST /cases/:id/transfer",
    summary: "Hand a case to another student",
    access: ADMIN,
    body: z.object({ studentId, note: optionalText(2000).nullish() }),
    reply: caseDetail,
  },
  acceptCase: {
    route: "POST /cases/:id/accept",
    summary: "Confirm a handover",
    access: ["student", "admin"],
    reply: caseDetail,
  },
});
