import { z } from "zod";
import {
  defineEndpoints,
  pageOf,
  paging,
  PRECEPTOR,
  ROLES,
  STUDENT,
} from "../endpoint";
import {
  id,
  idOf,
  instant,
  optionalText,
  requiredText,
  version,
} from "../fields";
import { spentDraftId } from "./drafts";
import { attachment } from "./attachments";
import { stepFields, stepLabel } from "./steps";

export const ENTRY_STATUSES = ["submitted", "approved", "returned"] as const;
export const ENTRY_EVENTS = [
  "submitted",
  "approved",
  "returned",
  "revoked",
  "withdrawn",
  "addendum",
] as const;

export const RATINGS = ["independent", "prompted", "assisted"] as const;
export type Rating = (typeof RATINGS)[number];

export const entrySummary = stepLabel.extend({
  id,
  caseId: id,
  caseCode: z.string(),
  planStepId: id,

  studentId: id,
  studentName: z.string(),
  sessionId: id.nullable(),
  performedAt: instant,
  status: z.enum(ENTRY_STATUSES),
  withdrawn: z.boolean(),
  rating: z.enum(RATINGS).nullable(),
  competencyAttempt: z.boolean(),
  competencyPassed: z.boolean().nullable(),
  submittedAt: instant,
  reviewerId: id.nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: instant.nullable(),
  version,
});
export type EntrySummary = z.infer<typeof entrySummary>;

const entryEvent = z.object({
  id,
  kind: z.enum(ENTRY_EVENTS),
  actorName: z.string(),
  text: z.string().nullable(),
  claim: stepLabel
    .extend({ performedAt: instant, competencyAttempt: z.boolean() })
    .nullable()
    .describe("What a submission said besides its notes"),
  at: instant,
});
export type EntryEvent = z.infer<typeof entryEvent>;

export const procedureEntry = entrySummary.extend({
  notes: z.string(),
  reviewComment: z.string().nullable(),
  clinicName: z.string().nullable(),
  changedStep: stepLabel
    .nullable()
    .describe(
      "What was done in place of the planned step; signing puts it in the plan",
    ),
  addsStep: z
    .boolean()
    .describe("Its step is a proposal, which signing accepts"),
  attachments: z.array(attachment),
  history: z.array(entryEvent),
  caseAvailable: z
    .boolean()
    .describe("False for a student whose case has gone to someone else"),
  supervisedByMe: z.boolean(),
});
export type ProcedureEntry = z.infer<typeof procedureEntry>;

const savedComment = z.object({ id, text: z.string() });
export type SavedComment = z.infer<typeof savedComment>;

const work = z.object({
  planStepId: idOf("Choose a plan step.").optional(),
  actualStep: stepFields
    .nullish()
    .describe(
      "What was really done: in place of `planStepId`, or without it as an added step",
    ),
  competencyAttempt: z.boolean().optional(),
  sessionId: id.nullish(),
  performedAt: instant,
  notes: requiredText(10_000, "Describe what you did."),
  draftId: spentDraftId,
});

export const entryEndpoints = defineEndpoints({
  listEntries: {
    route: "GET /procedure-entries",
    summary: "List entries, latest first, without their notes",
    access: ROLES,
    query: paging.extend({
      caseId: id.optional(),
      studentId: id.optional(),
      category: optionalText(60).optional(),
      status: z.enum(ENTRY_STATUSES).optional(),
    }),
    reply: pageOf(entrySummary),
  },
  getEntry: {
    route: "GET /procedure-entries/:id",
    summary: "Read an entry with its history",
    access: ROLES,
    reply: procedureEntry,
  },
  logEntry: {
    route: "POST /procedure-entries",
    summary: "Log a finished plan step for review",
    access: STUDENT,
    body: work
      .extend({ caseId: id })
      .refine((entry) => entry.planStepId ?? entry.actualStep, {
        path: ["planStepId"],
        error: "Choose a plan step.",
      }),
    reply: procedureEntry,
    status: 201,
  },
  approveEntry: {
    route: "POST /procedure-entries/:id/approve",
    summary: "Sign the version that was read",
    access: PRECEPTOR,
    body: z.object({
      version,
      reviewComment: optionalText(2000).nullish(),
      rating: z.enum(RATINGS).nullish(),
      competencyPassed: z
        .boolean()
        .nullish()
        .describe("Needed for a competency attempt"),
    }),
    reply: procedureEntry,
  },
  returnEntry: {
    route: "POST /procedure-entries/:id/return",
    summary: "Send an entry back to its author",
    access: PRECEPTOR,
    body: z.object({
      version,
      reviewComment: requiredText(2000, "Say what the student should change."),
    }),
    reply: procedureEntry,
  },
  resubmitEntry: {
    route: "POST /procedure-entries/:id/resubmit",
    summary: "Correct a returned entry and submit it again",
    access: STUDENT,
    body: work.partial({ performedAt: true }).extend({ version }),
    reply: procedureEntry,
  },
  revokeApproval: {
    route: "POST /procedure-entries/:id/revoke",
    summary: "Take back a signature; the step reopens",
    access: PRECEPTOR,
    body: z.object({
      version,
      reason: requiredText(2000, "Say why the approval is revoked."),
    }),
    reply: procedureEntry,
  },
  withdrawEntry: {
    route: "POST /procedure-entries/:id/withdraw",
    summary: "Withdraw an entry that is not approved",
    access: ["student", "admin"],
    reply: procedureEntry,
  },
  addAddendum: {
    route: "POST /procedure-entries/:id/addenda",
    summary: "Add a correction to an approved entry",
    access: ["student", "preceptor"],
    body: z.object({ text: requiredText(2000, "Write the correction.") }),
    reply: procedureEntry,
  },

  listSavedComments: {
    route: "GET /saved-comments",
    summary: "A preceptor's own saved comments",
    access: PRECEPTOR,
    query: paging,
    reply: pageOf(savedComment),
  },
  saveComment: {
    route: "POST /saved-comments",
    summary: "Save a comment to use again",
    access: PRECEPTOR,
    body: z.object({ text: requiredText(300, "Write the comment first.") }),
    reply: savedComment,
    status: 201,
  },
  removeSavedComment: {
    route: "DELETE /saved-comments/:id",
    summary: "Remove a saved comment",
    access: PRECEPTOR,
    status: 204,
  },
});
