import { z } from "zod";
import { id, optionalLine, optionalText, version } from "../fields";
import { formatSite, hasItsSurfaces, parseSite } from "../rules/site";

export const PHASES = [
  "assessment",
  "urgent",
  "disease_control",
  "re_evaluation",
  "definitive",
  "maintenance",
] as const;
export type Phase = (typeof PHASES)[number];

/** Only a `planned` step counts toward the plan. A student's step is `proposed` until a preceptor accepts or returns it. */
export const STEP_STATES = [
  "planned",
  "proposed",
  "returned",
  "withdrawn",
] as const;

const CODE_MESSAGE = "Enter D and four digits, such as D2391.";
export const procedureCode = z
  .string(CODE_MESSAGE)
  .trim()
  .toUpperCase()
  .regex(/^D\d{4}$/, CODE_MESSAGE);

export const site = optionalText(40)
  .overwrite((typed) => {
    const parsed = parseSite(typed);
    return parsed ? formatSite(parsed) : typed;
  })
  .refine(
    (text) => text === "" || parseSite(text),
    "Enter a tooth and its surfaces, such as 14 MO; a quadrant (UR, UL, LL, LR); or an arch (UA, LA).",
  )
  .refine(
    (text) => hasItsSurfaces(parseSite(text)),
    "A front tooth has an incisal edge (I), and a back tooth an occlusal surface (O).",
  );

export const stepFields = z.object({
  procedureCode,
  description: optionalLine(200)
    .optional()
    .describe("When blank, taken from the school's procedure list"),
  category: optionalLine(60)
    .optional()
    .describe(
      "When blank, taken from the school's procedure list, else from the code's range",
    ),
  phase: z.enum(PHASES, "Choose a phase.").nullish(),
  site: site.nullish(),
});
export type StepFields = z.infer<typeof stepFields>;

export const stepLabel = z.object({
  procedureCode: z.string(),
  description: z.string(),
  category: z.string(),
  site: z.string().nullable(),
});
export type StepLabel = z.infer<typeof stepLabel>;

export const namedStep = stepLabel.extend({ id });
export type NamedStep = z.infer<typeof namedStep>;

export const planStep = namedStep.extend({
  caseId: id,
  phase: z.enum(PHASES).nullable(),
  order: z.int(),
  done: z.boolean(),
  state: z.enum(STEP_STATES),
  reason: z.string().nullable().describe("Why it was returned or withdrawn"),
  hasRecords: z
    .boolean()
    .describe(
      "It has an entry or a progress note, so it can no longer change or go",
    ),
  version,
});
export type PlanStep = z.infer<typeof planStep>;

export const procedure = z.object({
  id,
  procedureCode: z.string(),
  description: z.string(),
  category: z.string(),
});
export type Procedure = z.infer<typeof procedure>;
