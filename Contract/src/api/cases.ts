import { z } from "zod";
import {
  ADMIN,
  defineEndpoints,
  pageOf,
  paging,
  ROLES,
  STAFF,
  STUDENT,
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
import { spentDraftId } from "./drafts";
import { attachment } from "./attachments";
import { booking } from "./bookings";
import { procedureEntry } from "./entries";
import { namedStep, planStep, stepFields } from "./steps";

export const CASE_STATUSES = [
  "open",
  "in_treatment",
  "completed",
  "transferred",
  "closed",
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const ATTENTIONS = [
  "to_review",
  "to_confirm",
  "no_visit",
  "idle",
] as const;
export type Attention = (typeof ATTENTIONS)[number];
export const IDLE_DAYS = 60;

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
  stepCount: z
    .int()
    .describe("Leaves out proposed, returned and withdrawn steps"),
  doneCount: z.int(),
  proposedCount: z.int(),
  toReviewCount: z.int(),
  openSteps: z.array(namedStep),
  nextVisit: instant.nullable(),
  createdAt: instant,
  version,
});
export type CaseSummary = z.infer<typeof caseSummary>;

const progressNote = z.object({
  id,
  planStepId: id.nullable(),
  sessionId: id.nullable(),
  studentName: z.string(),
  performedAt: instant,
  notes: z.string(),
});
export type ProgressNote = z.infer<typeof progressNote>;

export const caseDetail = caseSummary.extend({
  chiefComplaint: z.string(),
  statusNote: z
    .string()
    .nullable()
    .describe("Why the case was closed, or the handover note of a transfer"),
  planSteps: z.array(planStep),
  procedureEntries: z.array(procedureEntry),
  progressNotes: z.array(progressNote),
  visits: z
    .array(booking)
    .describe("The live bookings that the caller may see"),
  attachments: z.array(attachment),
});
export type CaseDetail = z.infer<typeof caseDetail>;

export const CASE_EVENTS = [
  "opened",
  "edited",
  "completed",
  "closed",
  "reopened",
  "transferred",
  "accepted",
  "step_added",
  "step_proposed",
  "step_changed",
  "step_removed",
  "step_accepted",
  "step_returned",
  "step_withdrawn",
  "photo_added",
  "photo_removed",
  "visit_ended",
  "case_swapped",
] as const;

const timelineItem = z.object({
  kind: z
    .string()
    .describe(
      "A case event; or entry_, booking_ or check_ and a state; or progress_note; or viewed, for administrators",
    ),
  at: instant,
  actorName: z.string().nullable(),
  subject: z
    .string()
    .nullable()
    .describe("The step, visit, check or student that it concerns"),
  text: z.string().nullable(),
});
export type TimelineItem = z.infer<typeof timelineItem>;

const studentId = idOf("Choose a student.");
const plannedStep = stepFields.extend({
  id: id.optional().describe("Names an existing step when a plan is edited"),
});
export type PlannedStep = z.infer<typeof plannedStep>;
const plan = z
  .array(plannedStep)
  .max(LIMITS.planSteps, `A plan has at most ${LIMITS.planSteps} steps.`);

export const caseFields = z.object({
  caseCode: singleLine(40, "Enter the patient's code."),
  preceptorId: id.nullish(),
  discipline: singleLine(60, "Enter a discipline."),
  chiefComplaint: requiredText(2000, "Enter the chief complaint."),
  planSteps: plan,
});
const newCase = caseFields.extend({ planSteps: plan.default([]) });
const transfer = z.object({ studentId, note: optionalText(2000).nullish() });

const caseFilters = z.object({
  q: optionalText(40).optional(),
  status: z.enum([...CASE_STATUSES, "active"]).optional(),
  discipline: optionalText(60).optional(),
  studentId: id.optional(),
  preceptorId: id.optional(),
  attention: z.enum(ATTENTIONS).optional(),
});
export type CaseFilters = z.infer<typeof caseFilters>;

const suggestion = z.object({
  id,
  fullName: z.string(),
  cohortYear: z.int().nullable(),
  caseLoad: z.int().describe("Active cases"),
  needs: z
    .array(z.object({ category: z.string(), lacking: z.int() }))
    .describe("What is required beyond the work approved and planned"),
});
export type Suggestion = z.infer<typeof suggestion>;

export const caseEndpoints = defineEndpoints({
  listCases: {
    route: "GET /cases",
    summary:
      "List cases by code, without their clinical text; the status `active` means not completed or closed",
    access: ROLES,
    query: paging.extend(caseFilters.shape),
    reply: pageOf(caseSummary),
  },
  exportCases: {
    route: "GET /cases.csv",
    summary: "The filtered list as a spreadsheet",
    access: ROLES,
    query: caseFilters,
    reply: "text/csv",
  },
  listDisciplines: {
    route: "GET /disciplines",
    summary: "The disciplines of the cases that the caller may see",
    access: ROLES,
    reply: z.object({ items: z.array(z.string()) }),
  },
  getCase: {
    route: "GET /cases/:id",
    summary: "Read a case with its plan, entries, notes, photos and visits",
    access: ROLES,
    reply: caseDetail,
  },
  getTimeline: {
    route: "GET /cases/:id/timeline",
    summary: "Everything that happened to a case, latest first",
    access: ROLES,
    reply: z.object({ items: z.array(timelineItem) }),
  },
  createCase: {
    route: "POST /cases",
    summary: "Open a case for a student",
    access: ADMIN,
    body: newCase.extend({ studentId }),
    reply: caseDetail,
    status: 201,
  },
  openWalkIn: {
    route: "POST /bookings/:id/walk-in",
    summary: "Open a case for the student on this duty",
    access: STAFF,
    body: newCase.omit({ preceptorId: true }),
    reply: caseDetail,
    status: 201,
  },
  editCase: {
    route: "PATCH /cases/:id",
    summary: "Change a case; `planSteps` replaces the planned steps",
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
    body: transfer,
    reply: caseDetail,
  },
  transferCases: {
    route: "POST /case-transfers",
    summary:
      "Hand over many cases and confirm finished ones as completed, all or nothing",
    access: ADMIN,
    body: z
      .object({
        transfers: z
          .array(transfer.extend({ caseId: id }))
          .max(LIMITS.pageSize),
        completeIds: z.array(id).max(LIMITS.pageSize).default([]),
      })
      .superRefine(({ transfers, completeIds }, context) => {
        const ids = [...transfers.map(({ caseId }) => caseId), ...completeIds];
        const refuse = (message: string): void =>
          context.addIssue({ code: "custom", path: ["transfers"], message });
        if (ids.length === 0) refuse("Choose a case to hand over or complete.");
        if (new Set(ids).size < ids.length) refuse("List each case once.");
      }),
    reply: z.object({ caseCount: z.int() }),
  },
  reassignCases: {
    route: "POST /case-reassignments",
    summary: "Give all of a preceptor's active cases to another preceptor",
    access: ADMIN,
    body: z
      .object({ fromId: id, toId: idOf("Choose a preceptor.") })
      .refine(({ fromId, toId }) => fromId !== toId, {
        path: ["toId"],
        error: "Choose someone else.",
      }),
    reply: z.object({ caseCount: z.int() }),
  },
  acceptCase: {
    route: "POST /cases/:id/accept",
    summary: "Confirm a handover",
    access: ["student", "admin"],
    reply: caseDetail,
  },
  suggestStudents: {
    route: "POST /student-suggestions",
    summary:
      "For each plan, the students who need its categories most, supposing that each earlier plan went to its first; stores nothing",
    access: ADMIN,
    body: z.object({
      plans: z
        .array(z.array(optionalText(60)).max(LIMITS.planSteps))
        .max(LIMITS.pageSize)
        .describe("Each plan as the category of every step"),
      exceptId: id.optional(),
    }),
    reply: z.object({ items: z.array(z.array(suggestion)) }),
  },
  addProgressNote: {
    route: "POST /cases/:id/progress-notes",
    summary: "Record a visit that finished no step: no signature, no credit",
    access: STUDENT,
    body: z.object({
      planStepId: id.nullish(),
      sessionId: id.nullish(),
      performedAt: instant,
      notes: requiredText(10_000, "Describe what you did."),
      draftId: spentDraftId,
    }),
    reply: caseDetail,
    status: 201,
  },
});
