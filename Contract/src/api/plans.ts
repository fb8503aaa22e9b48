import { z } from "zod";
import {
  defineEndpoints,
  pageOf,
  paging,
  PRECEPTOR,
  ROLES,
  STAFF,
} from "../endpoint";
import { optionalText, requiredText, version } from "../fields";
import { planStep, procedure, stepFields } from "./steps";

export const planEndpoints = defineEndpoints({
  listProcedures: {
    route: "GET /procedures",
    summary: "Search the school's procedure list by code or description",
    access: ROLES,
    query: paging.extend({ q: optionalText(40).optional() }),
    reply: pageOf(procedure),
  },
  addStep: {
    route: "POST /cases/:id/steps",
    summary: "Add a plan step; a student's is a proposal",
    access: ROLES,
    body: stepFields,
    reply: planStep,
    status: 201,
  },
  editStep: {
    route: "PATCH /plan-steps/:id",
    summary:
      "Replace a step that has no records; a student proposes theirs again",
    access: ROLES,
    body: stepFields.extend({ version }),
    reply: planStep,
  },
  removeStep: {
    route: "DELETE /plan-steps/:id",
    summary: "Remove a step that has no records; a student, only a proposal",
    access: ROLES,
    status: 204,
  },
  acceptStep: {
    route: "POST /plan-steps/:id/accept",
    summary: "Accept the version of a proposed step that was read",
    access: PRECEPTOR,
    body: z.object({ version }),
    reply: planStep,
  },
  returnStep: {
    route: "POST /plan-steps/:id/return",
    summary: "Send a proposed step back",
    access: PRECEPTOR,
    body: z.object({
      version,
      reason: requiredText(500, "Say what the student should change."),
    }),
    reply: planStep,
  },
  withdrawStep: {
    route: "POST /plan-steps/:id/withdraw",
    summary:
      "Withdraw an unfinished step, so that it no longer blocks completion",
    access: STAFF,
    body: z.object({
      reason: requiredText(500, "Say why the step is withdrawn."),
    }),
    reply: planStep,
  },
});
