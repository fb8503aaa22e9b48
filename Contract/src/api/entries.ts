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

export const ENTRY_STATUSES = ["submitted", "approved", "returned"] as const;
export const ENTRY_EVENTS = [
  "submitted",
  "approved",
  "returned",
  "revoked",
  "withdrawn",
  "addendum",
] as const;

export const entrySummary = z.object({
  id,
  caseId: id,
  caseCode: z.string(),
  planStepId: id,
  procedureCode: z.string(),
  description: z.string(),
  category: z.string(),
  studentId: id,
  studentName: z.string(),
  sessionId: id.nullable(),
  performedAt: instant,
  status: z.enum(ENTRY_STATUSES),
  withdrawn: z.boolean(),
  reviewerId: id.nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: instant.nullable(),
  version,
});
export type EntrySummary = z.infer<typeof entrySummary>;

export const entryEvent = z.object({
  id,
  kind: z.enum(ENTRY_EVENTS),
  actorName: z.string(),
  text: z.string().nullable(),
  at: instant,
});
export type EntryEvent = z.infer<typeof entryEvent>;

export const procedureEntry = entrySummary.extend({
  notes: z.string(),
  reviewComment: z.string().nullable(),
  clinicName: z.string().nullable(),
  history: z.array(entryEvent),
  caseAvailable: z
    .boolean()
    .describe("False for a student whose case has gone to someone else"),
  supervisedByMe: z.boolean(),
});
export type ProcedureEntry = z.infer<typeof procedureEntry>;

export const progressItem = z.object({
  category: z.string(),
  approvedCount: z.int(),
  requiredCount: z.int(),
  percent: z
    .int()
    .nullable()
    .describe("0 to 100; null where nothing is required"),
});
export type ProgressItem = z.infer<typeof progressItem>;

const work = z.object({
  planStepId: idOf("Choose a plan step."),
  sessionId: id.nullish(),
  performedAt: instant,
  notes: requiredText(10_000, "Describe what you did."),
});

export const entryEndpoints = defineEndpoints({
  listEntries: {
    route: "GET /procedure-entries",
    summary: "List entries, latest first, without their notes",
    access: ROLES,
    query: paging.extend({
      caseId: id.optional(),
      studentId: id.optional(),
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
    body: work.extend({ caseId: id }),
    reply: procedureEntry,
    status: 201,
  },
  approveEntry: {
    route: "POST /procedure-entries/:id/approve",
    summary: "Sign the version that was read",
    access: PRECEPTOR,
    body: z.object({ version, reviewComment: optionalText(2000).nullish() }),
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
    body: work
      .partial({ planStepId: true, performedAt: true })
      .extend({ version }),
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
  getProgress: {
    route: "GET /students/:id/progress",
    summary: "Approved procedures by category against the requirements",
    access: ROLES,
    reply: z.object({ items: z.array(progressItem) }),
  },
});
