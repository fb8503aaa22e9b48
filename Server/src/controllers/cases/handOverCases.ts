import type { Input } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { Problem, refused } from "../../utils/problem";
import { ACTIVE_CASE } from "../../utils/sql/fragments";
import { userView } from "../../views/people";
import { load } from "../../views/view";
import { notify } from "../notices/storeNotices";
import { requirePeople } from "../people/requirePeople";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { completeCase, transferCase } from "./caseLife";

/** Points one case's refusal at its place in the request. */
function refuseAt(field: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof Problem && error.body.status === 422
      ? refused(error.body.code, error.message, field)
      : error;
  };
}

export async function transferCases(
  write: Write,
  { body: { transfers, completeIds } }: Input<"transferCases">,
): Promise<{ caseCount: number }> {
  for (const [index, { caseId, ...body }] of transfers.entries())
    await transferCase(write, { id: caseId, body }).catch(
      refuseAt(`transfers.${index}.studentId`),
    );
  for (const [index, id] of completeIds.entries())
    await completeCase(write, { id }).catch(refuseAt(`completeIds.${index}`));
  return { caseCount: transfers.length + completeIds.length };
}

export async function reassignCases(
  write: Write,
  { body: { fromId, toId } }: Input<"reassignCases">,
): Promise<{ caseCount: number }> {
  await reshapeSchedule(write);
  const { fullName } = await load(write, userView, fromId);
  await requirePeople(write, [toId], "preceptor", "toId");
  const moved = await write.db.rows<{ id: string }>(sql`
    with moved as (
      update cases set preceptor_id = ${toId}
      where school_id = ${write.school.id} and preceptor_id = ${fromId} and ${sql.raw(ACTIVE_CASE)} returning school_id, id)
    insert into case_events (school_id, case_id, kind, actor_id, subject)
    select school_id, id, 'edited', ${write.actor.id}, 'preceptor' from moved returning case_id as id`);
  if (moved.length === 0)
    throw refused(
      "no_cases",
      `${fullName} is the preceptor of no active case.`,
      "fromId",
    );
  for (const { id } of moved)
    notify(write, [toId], {
      kind: "case_reassigned",
      caseId: id,
      subjectId: fromId,
    });
  return { caseCount: moved.length };
}
