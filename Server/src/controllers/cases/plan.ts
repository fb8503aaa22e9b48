import { randomUUID } from "node:crypto";
import type { CaseDetail, PlanStep, StepFields } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { refused } from "../../utils/problem";
import { rowsOf, uuids } from "../../utils/sql/fragments";
import { categoryIdsFor } from "../school/categories";

function altered(stored: PlanStep, step: StepFields): boolean {
  return (
    stored.procedureCode !== step.procedureCode ||
    stored.description !== step.description ||
    stored.category.toLowerCase() !== step.category.toLowerCase()
  );
}

/** A step that has an entry may move in the plan, but stays what its entry says it was. */
export function requirePlanKeepsEntries(
  { planSteps, procedureEntries }: CaseDetail,
  steps: StepFields[],
): void {
  steps.forEach(({ id }, index) => {
    const known =
      planSteps.some((stored) => stored.id === id) &&
      steps.findIndex((step) => step.id === id) === index;
    if (id && !known)
      throw refused(
        "step_unavailable",
        "This step is not in the plan, or is listed twice.",
        `planSteps.${index}.id`,
      );
  });
  for (const stored of planSteps.filter(({ id }) =>
    procedureEntries.some((entry) => entry.planStepId === id),
  )) {
    const index = steps.findIndex(({ id }) => id === stored.id);
    const step = steps[index];
    if (!step)
      throw refused(
        "step_has_entry",
        `${stored.procedureCode} has an entry, so it cannot be removed.`,
        "planSteps",
      );
    if (altered(stored, step))
      throw refused(
        "step_has_entry",
        "This step has an entry, so it cannot change.",
        `planSteps.${index}.procedureCode`,
      );
  }
}

export async function savePlan(
  write: Write,
  caseId: string,
  steps: StepFields[],
): Promise<void> {
  const categoryId = await categoryIdsFor(
    write,
    steps.map((step) => step.category),
  );
  const rows = steps.map((step, index) => ({
    ...step,
    id: step.id ?? randomUUID(),
    category: categoryId(step.category),
    position: index + 1,
  }));
  await write.db.rows(sql`
    with removed as (delete from plan_steps where case_id = ${caseId} and id <> all(${uuids(rows.map(({ id }) => id))}))
    insert into plan_steps (school_id, case_id, id, procedure_code, description, category_id, position)
    select ${write.school.id}, ${caseId}, given.* from ${rowsOf(rows, `id uuid, "procedureCode" text, description text, category uuid, position int`)}
    on conflict (id) do update set (procedure_code, description, category_id, position) =
      (excluded.procedure_code, excluded.description, excluded.category_id, excluded.position)`);
}
