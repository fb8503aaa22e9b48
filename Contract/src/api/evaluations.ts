import { z } from "zod";
import {
  ADMIN,
  defineEndpoints,
  pageOf,
  paging,
  PRECEPTOR,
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
  singleLine,
  version,
} from "../fields";

export const SCALES = ["five_point", "pass_fail"] as const;
export const EVALUATION_STATUSES = [
  "draft",
  "submitted",
  "acknowledged",
] as const;
export const EVALUATION_DUE_DAYS = 14;

const key = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,63}$/, "Use letters, digits, - and _.");

export const criterion = z.object({
  key,
  label: singleLine(160, "Enter a label."),
  scale: z.enum(SCALES, "Choose a scale."),
  required: z.boolean(),
});
export type Criterion = z.infer<typeof criterion>;

const formFields = z.object({
  title: singleLine(120, "Enter a title."),
  criteria: z
    .array(criterion.partial({ key: true }))
    .min(1, "Add at least one criterion.")
    .max(LIMITS.criteria, { abort: true })
    .refine(
      (criteria) =>
        criteria.every(
          (each, index) =>
            !each.key ||
            criteria.findIndex((other) => other.key === each.key) === index,
        ),
      "Two criteria have the same key.",
    )
    .superRefine((criteria, context) => {
      const labels = criteria.map(({ label }) => label.toLowerCase());
      labels.forEach((label, index) => {
        if (label && labels.indexOf(label) < index)
          context.addIssue({
            code: "custom",
            path: [index, "label"],
            message: "Another criterion has this label.",
          });
      });
    }),
  active: z.boolean(),
});
const evaluationForm = z.object({
  id,
  schoolId: id,
  title: z.string(),
  criteria: z.array(criterion),
  active: z.boolean(),
  version,
});
export type EvaluationForm = z.infer<typeof evaluationForm>;

const scores = z
  .record(key, z.int("Enter a score."))
  .refine(
    (given) => Object.keys(given).length <= LIMITS.criteria,
    `A form has at most ${LIMITS.criteria} criteria.`,
  )
  .meta({ maxProperties: LIMITS.criteria })
  .describe(
    "1 to 5, or 1 for pass and 0 for fail. An unscored criterion is absent.",
  );

export const evaluation = z.object({
  id,
  formId: id,
  title: z.string(),
  criteria: z
    .array(criterion)
    .describe("As the form had them when this was begun"),
  studentId: id,
  studentName: z.string(),
  evaluatorId: id,
  evaluatorName: z.string(),
  sessionId: id.nullable(),
  scores,
  comment: z.string(),
  status: z.enum(EVALUATION_STATUSES),
  createdAt: instant,
  submittedAt: instant.nullable(),
  acknowledgedAt: instant.nullable(),
  version,
});
export type Evaluation = z.infer<typeof evaluation>;

const marks = z
  .object({ scores, comment: optionalText(10_000), sessionId: id.nullable() })
  .partial();

export const evaluationEndpoints = defineEndpoints({
  listForms: {
    route: "GET /evaluation-forms",
    summary: "List evaluation forms",
    access: STAFF,
    query: paging,
    reply: pageOf(evaluationForm),
  },
  getForm: {
    route: "GET /evaluation-forms/:id",
    summary: "Read a form",
    access: STAFF,
    reply: evaluationForm,
  },
  createForm: {
    route: "POST /evaluation-forms",
    summary: "Add a form",
    access: ADMIN,
    body: formFields.partial({ active: true }),
    reply: evaluationForm,
    status: 201,
  },
  editForm: {
    route: "PATCH /evaluation-forms/:id",
    summary:
      "Change a form; evaluations already begun keep the earlier version",
    access: ADMIN,
    body: formFields.partial().extend({ version }),
    reply: evaluationForm,
  },

  listEvaluations: {
    route: "GET /evaluations",
    summary: "List evaluations, latest first",
    access: ROLES,
    query: paging.extend({ studentId: id.optional() }),
    reply: pageOf(evaluation),
  },
  getEvaluation: {
    route: "GET /evaluations/:id",
    summary: "Read an evaluation",
    access: ROLES,
    reply: evaluation,
  },
  createEvaluation: {
    route: "POST /evaluations",
    summary: "Begin a draft",
    access: PRECEPTOR,
    body: marks.extend({
      id: id.optional(),
      formId: idOf("Choose a form."),
      studentId: idOf("Choose a student."),
    }),
    reply: evaluation,
    status: 201,
  },
  editEvaluation: {
    route: "PATCH /evaluations/:id",
    summary: "Change a draft",
    access: PRECEPTOR,
    body: marks.extend({
      version,
      formId: idOf("Choose a form.").optional(),
      studentId: idOf("Choose a student.").optional(),
    }),
    reply: evaluation,
  },
  deleteEvaluation: {
    route: "DELETE /evaluations/:id",
    summary: "Delete a draft",
    access: PRECEPTOR,
    status: 204,
  },
  submitEvaluation: {
    route: "POST /evaluations/:id/submit",
    summary: "Submit a draft whose required criteria are scored",
    access: PRECEPTOR,
    reply: evaluation,
  },
  acknowledgeEvaluation: {
    route: "POST /evaluations/:id/acknowledge",
    summary: "Say that one has read it, which is not agreeing",
    access: STUDENT,
    reply: evaluation,
  },
});
