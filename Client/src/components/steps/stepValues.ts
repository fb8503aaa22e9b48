import type { Phase, StepFields, StepLabel } from "@chairtime/contract";

export interface StepValues {
  procedureCode: string;
  description: string;
  category: string;
  phase: Phase | "";
  site: string;
}

export const BLANK_STEP: StepValues = {
  procedureCode: "",
  description: "",
  category: "",
  phase: "",
  site: "",
};

export function showStep({
  procedureCode,
  description,
  category,
  phase,
  site,
}: StepLabel & { phase?: Phase | null }): StepValues {
  return {
    procedureCode,
    description,
    category,
    phase: phase ?? "",
    site: site ?? "",
  };
}

export function readStep<Values extends StepValues>(
  values: Values,
): Omit<Values, "phase"> & StepFields {
  return { ...values, phase: values.phase || null };
}
