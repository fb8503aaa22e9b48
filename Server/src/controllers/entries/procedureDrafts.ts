import type { Input } from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { attachments, procedureDrafts } from "../../models";
import { idInUse, notAvailable, refused } from "../../utils/problem";
import { caseSummaryView } from "../../views/cases";
import { procedureDraftView } from "../../views/drafts";
import { entrySummaryView } from "../../views/entries";
import { load, loadLocked } from "../../views/view";
import { recordCaseEvent } from "../cases/caseEvents";
import { saveEdit } from "../school/editRecord";

export async function createProcedureDraft(
  write: Write,
  { body }: Input<"createProcedureDraft">,
): Promise<string> {
  // A returned entry can be corrected after its case has gone to someone else.
  if (body.entryId) {
    const entry = await load(write, entrySummaryView, body.entryId);
    if (entry.caseId !== body.caseId || entry.studentId !== write.actor.id)
      throw notAvailable();
  } else await load(write, caseSummaryView, body.caseId);

  // A device that missed the reply to a submission must not bring its draft back.
  const submitted = await write.db.rows(
    sql`select from procedure_entries where id = ${body.id ?? null} union all select from progress_notes where id = ${body.id ?? null}`,
  );
  if (submitted.length > 0) throw idInUse();

  const [draft] = await write.db
    .insert(procedureDrafts)
    .values({ ...body, schoolId: write.school.id, studentId: write.actor.id })
    .onConflictDoNothing()
    .returning({ id: procedureDrafts.id });
  if (!draft) throw idInUse();
  return draft.id;
}

export async function editProcedureDraft(
  write: Write,
  { id, body }: Input<"editProcedureDraft">,
): Promise<string> {
  return saveEdit(
    write,
    procedureDrafts,
    await loadLocked(write, procedureDraftView, id),
    { ...body, updatedAt: write.now },
  );
}

/** Returns its photos' ids, whose files go after the commit. */
export async function deleteProcedureDraft(
  write: Write,
  { id }: Input<"deleteProcedureDraft">,
): Promise<string[]> {
  const draft = await loadLocked(write, procedureDraftView, id);
  await write.db
    .delete(attachments)
    .where(eq(attachments.procedureDraftId, id));
  await write.db.delete(procedureDrafts).where(eq(procedureDrafts.id, id));
  return draft.attachments.map((photo) => photo.id);
}

/** Ends a draft in the transaction that submits it, so that two devices cannot both submit it. Its photos join the case. */
export async function spendDraft(
  write: Write,
  draftId: string | undefined,
  { caseId, entryId }: { caseId: string; entryId?: string },
): Promise<void> {
  if (!draftId) return;
  const draft = await loadLocked(write, procedureDraftView, draftId);
  if (draft.caseId !== caseId)
    throw refused("other_case", "This draft is of another case.", "draftId");
  await write.db
    .update(attachments)
    .set({ procedureDraftId: null, caseId, entryId })
    .where(eq(attachments.procedureDraftId, draftId));
  await write.db.delete(procedureDrafts).where(eq(procedureDrafts.id, draftId));
  if (draft.attachments.length > 0)
    await recordCaseEvent(write, caseId, { kind: "photo_added" });
}
