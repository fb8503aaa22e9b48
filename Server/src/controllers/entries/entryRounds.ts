import type {
  CaseStatus,
  EntryEvent,
  ProcedureEntry,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { entryEvents } from "../../models";
import { found } from "../../utils/problem";
import { entryView } from "../../views/entries";
import { load } from "../../views/view";
import { retireCallsToAct } from "../notices/notices";
import { holdSchedule } from "../sessions/scheduleLock";

/** Every change to a case's entries takes the case's lock, so that its state and its steps stay in step with them. */
export async function entryToChange(
  write: Write,
  id: string,
): Promise<ProcedureEntry & { caseStatus: CaseStatus }> {
  await holdSchedule(write);
  const { status } = found(
    await write.db.rows<{ status: CaseStatus }>(sql`
      select status from cases where school_id = ${write.school.id} and id = (select case_id from procedure_entries where id = ${id}) for no key update`),
  );
  return { ...(await load(write, entryView, id)), caseStatus: status };
}

export async function recordRound(
  write: Write,
  entryId: string,
  kind: EntryEvent["kind"],
  text?: string | null,
  claim?: EntryEvent["claim"],
): Promise<string> {
  await write.db.insert(entryEvents).values({
    schoolId: write.school.id,
    entryId,
    kind,
    actorId: write.actor.id,
    text: text || null,
    claim,
  });
  await retireCallsToAct(write, [entryId]);
  return entryId;
}
