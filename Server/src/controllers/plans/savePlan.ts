import { randomUUID } from "node:crypto";
import {
  type PlannedStep,
  type PlanStep,
  stepChangeRefusal,
  type StepLabel,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { refused } from "../../utils/problem";
import { rowsOf, uuids } from "../../utils/sql/fragments";
import { recordCaseEvent, stepSubject } from "../cases/caseEvents";
import { type FullStep, resolveSteps } from "./resolveSteps";

export type StepRow = FullStep & {
  id: string;
  caseId: string;
  categoryId: string;
  position: number;
};

export function sameWork(one: StepLabel, other: StepLabel): boolean {
  return (
    stepSubject(one) === stepSubject(other) &&
    one.category.toLowerCase() === other.category.toLowerCase()
  );
}

export async function upsertSteps(
  { db, school }: Write,
  rows: StepRow[],
): Promise<void> {
  await db.rows(sql`
    insert into plan_steps (school_id, id, case_id, procedure_code, description, category_id, phase, site, position)
    select ${school.id}, given.*
    from ${rowsOf(rows, `id uuid, "caseId" uuid, "procedureCode" text, description text, "categoryId" uuid, phase text, site text, position int`)}
    on conflict (id) do update set (procedure_code, description, category_id, phase, site, position) =
      (excluded.procedure_code, excluded.description, excluded.category_id, excluded.phase, excluded.site, excluded.position)`);
}

/** A step that has records or was withdrawn may move in the plan, but stays what it was. */
function requireRecordsKept(stored: PlanStep[], rows: StepRow[]): void {
  for (const step of stored) {
    const fixed = stepChangeRefusal(step, "admin");
    if (!fixed) continue;
    const index = rows.findIndex(({ id }) => id === step.id);
    const row = rows[index];
    if (!row && step.state === "planned")
      throw refused(
        "step_has_entry",
        `${step.procedureCode} has an entry, so it cannot be removed. Withdraw it instead.`,
        "planSteps",
      );
    if (row && !sameWork(step, row))
      throw refused(
        fixed.code,
        fixed.detail,
        `planSteps.${index}.procedureCode`,
      );
  }
}

/** Replaces the planned steps. Proposed, returned and withdrawn ones that are left out stay, at the end. `stored` is absent for a new case. */
export async function savePlan(
  write: Write,
  caseId: string,
  steps: PlannedStep[],
  stored?: PlanStep[],
): Promise<void> {
  const ids = steps.map(({ id }, index) => {
    if (!stored || !id) return randomUUID();
    if (
      stored.some((step) => step.id === id) &&
      steps.findIndex((step) => step.id === id) === index
    )
      return id;
    throw refused(
      "step_unavailable",
      "This step is not in the plan, or is listed twice.",
      `planSteps.${index}.id`,
    );
  });
  const rows = (
    await resolveSteps(write, steps, (index) => `planSteps.${index}.`)
  ).map((step, index) => ({
    ...step,
    id: ids[index] ?? "",
    caseId,
    position: index + 1,
  }));
  if (!stored) return upsertSteps(write, rows);

  requireRecordsKept(stored, rows);
  const leftOut = stored.filter(({ id }) => !ids.includes(id));
  const removed = leftOut.filter(({ state }) => state === "planned");
  await write.db.rows(
    sql`delete from plan_steps where id = any(${uuids(removed.map(({ id }) => id))})`,
  );
  const kept = uuids(leftOut.map(({ id }) => id));
  await write.db.rows(
    sql`update plan_steps set position = ${rows.length} + array_position(${kept}, id) where id = any(${kept})`,
  );
  await upsertSteps(write, rows);

  const changes = rows.flatMap((row) => {
    const before = stored.find(({ id }) => id === row.id);
    return before && sameWork(before, row)
      ? []
      : [
          {
            kind: before ? ("step_changed" as const) : ("step_added" as const),
            subject: stepSubject(row),
          },
        ];
  });
  await recordCaseEvent(
    write,
    caseId,
    ...changes,
    ...removed.map((step) => ({
      kind: "step_removed" as const,
      subject: stepSubject(step),
    })),
  );
}
