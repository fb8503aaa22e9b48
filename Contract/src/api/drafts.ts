import { z } from "zod";
import { defineEndpoints, ROLES, STUDENT } from "../endpoint";
import { id, instant, optionalText, version } from "../fields";
import { attachment } from "./attachments";
import { evaluation } from "./evaluations";
import { portfolioEntry } from "./portfolio";
import { PHASES } from "./steps";

const typedLine = optionalText(500);

const procedureForm = z
  .object({
    planStepId: typedLine,
    unfinished: z.boolean(),
    differed: z.boolean(),
    actualStep: z.object({
      procedureCode: typedLine,
      description: typedLine,
      category: typedLine,
      phase: z.enum([...PHASES, ""]),
      site: typedLine,
    }),
    competencyAttempt: z.boolean(),
    sessionId: typedLine,
    date: typedLine,
    time: typedLine,
    notes: optionalText(10_000),
  })
  .describe(
    "The form as it was typed. Nothing is checked until it is submitted",
  );
export type ProcedureForm = z.infer<typeof procedureForm>;

export const procedureDraft = z.object({
  id,
  caseId: id,
  caseCode: z.string(),
  entryId: id.nullable().describe("The returned entry that it corrects"),
  form: procedureForm,
  attachments: z.array(attachment),
  updatedAt: instant,
  version,
});
export type ProcedureDraft = z.infer<typeof procedureDraft>;

export const spentDraftId = id
  .optional()
  .describe("The draft that this replaces, and whose photos it takes");

export const ownDrafts = z.object({
  portfolio: z.array(portfolioEntry),
  evaluation: z.array(evaluation),
  procedure: z.array(procedureDraft),
});
export type OwnDrafts = z.infer<typeof ownDrafts>;

export const draftEndpoints = defineEndpoints({
  getDrafts: {
    route: "GET /drafts",
    summary: "All of the caller's own drafts",
    access: ROLES,
    reply: ownDrafts,
  },
  getProcedureDraft: {
    route: "GET /procedure-drafts/:id",
    summary: "Read a procedure note that is not submitted yet",
    access: STUDENT,
    reply: procedureDraft,
  },
  createProcedureDraft: {
    route: "POST /procedure-drafts",
    summary: "Begin a procedure note that only its author sees",
    access: STUDENT,
    body: z.object({
      id: id.optional(),
      caseId: id,
      entryId: id.nullish(),
      form: procedureForm,
    }),
    reply: procedureDraft,
    status: 201,
  },
  editProcedureDraft: {
    route: "PATCH /procedure-drafts/:id",
    summary: "Change a procedure note's draft",
    access: STUDENT,
    body: z.object({ version, form: procedureForm.optional() }),
    reply: procedureDraft,
  },
  deleteProcedureDraft: {
    route: "DELETE /procedure-drafts/:id",
    summary: "Delete a procedure note's draft with its photos",
    access: STUDENT,
    status: 204,
  },
});
