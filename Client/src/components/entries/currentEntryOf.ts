import type { CaseDetail, ProcedureEntry } from "@chairtime/contract";

/** The entry that says where a step stands: one submitted or approved, else the latest returned. */
export function currentEntryOf(
  { procedureEntries }: CaseDetail,
  stepId: string,
): ProcedureEntry | undefined {
  const entries = procedureEntries.filter(
    (entry) => entry.planStepId === stepId && !entry.withdrawn,
  );
  return entries.find((entry) => entry.status !== "returned") ?? entries[0];
}
