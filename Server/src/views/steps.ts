import type {
  NamedStep,
  PlanStep,
  Procedure,
  StepLabel,
} from "@chairtime/contract";
import { planStepPolicy, procedurePolicy } from "../policies/records";
import { jsonObject, type Shape } from "../utils/sql/json";
import { categoryNameOf } from "./school";
import type { View } from "./view";

export const OPEN_STEP = "plan_steps.state = 'planned' and not plan_steps.done";

/** Proposed by itself. One that came with an entry is decided with that entry. */
export const PROPOSED_STEP = `plan_steps.state = 'proposed'
  and not exists (select from procedure_entries carried where carried.case_id = plan_steps.case_id and carried.plan_step_id = plan_steps.id and not carried.withdrawn)`;

export const STEP_LABEL: Shape<StepLabel> = {
  procedureCode: "plan_steps.procedure_code",
  description: "plan_steps.description",
  category: categoryNameOf("plan_steps.category_id"),
  site: "plan_steps.site",
};

export const namedStepJson = jsonObject<NamedStep>({
  id: "plan_steps.id",
  ...STEP_LABEL,
});

export const planStepJson = jsonObject<PlanStep>({
  id: "plan_steps.id",
  caseId: "plan_steps.case_id",
  ...STEP_LABEL,
  phase: "plan_steps.phase",
  order: "plan_steps.position",
  done: "plan_steps.done",
  state: "plan_steps.state",
  reason: "plan_steps.reason",
  hasRecords: `exists (select from procedure_entries logged where logged.case_id = plan_steps.case_id and logged.plan_step_id = plan_steps.id)
    or exists (select from progress_notes noted where noted.case_id = plan_steps.case_id and noted.plan_step_id = plan_steps.id)`,
  version: "plan_steps.version",
});

export const planStepView: View<PlanStep> = {
  policy: planStepPolicy,
  json: () => planStepJson,
};

export const procedureView: View<Procedure> = {
  policy: procedurePolicy,
  json: () =>
    jsonObject<Procedure>({
      id: "procedures.id",
      procedureCode: "procedures.procedure_code",
      description: "procedures.description",
      category: categoryNameOf("procedures.category_id"),
    }),
};
