import {
  type CaseSummary,
  closingRefusal,
  completionRefusal,
  endedCaseRefusal,
  formatMoment,
  type Input,
  transferRefusal,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { cases } from "../../models";
import { refused, refuseIf } from "../../utils/problem";
import { at, live } from "../../utils/sql/fragments";
import { caseSummaryView } from "../../views/cases";
import { loadLocked } from "../../views/view";
import { CHECKED_IN, endFutureBookings } from "../bookings/endBookings";
import { notify } from "../notices/storeNotices";
import { requirePeople } from "../people/requirePeople";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { recordCaseEvent } from "./caseEvents";

async function caseToChange(write: Write, id: string): Promise<CaseSummary> {
  await reshapeSchedule(write);
  return loadLocked(write, caseSummaryView, id);
}

async function endCase(
  write: Write,
  { id, studentId }: CaseSummary,
  status: "completed" | "closed",
  statusNote?: string | null,
): Promise<string> {
  await write.db
    .update(cases)
    .set({ status, statusNote: statusNote || null })
    .where(eq(cases.id, id));
  await endFutureBookings(write, sql`bookings.case_id = ${id}`, "case_ended");
  await recordCaseEvent(write, id, { kind: status, text: statusNote });
  notify(write, [studentId], { kind: `case_${status}`, caseId: id });
  return id;
}

/** Back to where it was: in treatment once any work was ever signed, else open. */
async function resumeCase(
  write: Write,
  id: string,
  kind: "reopened" | "accepted",
): Promise<string> {
  await recordCaseEvent(write, id, { kind });
  await write.db.rows(sql`
    update cases set status_note = case status when 'transferred' then status_note end, status = case
      when exists (select from procedure_entries join entry_events on entry_id = procedure_entries.id where case_id = cases.id and kind = 'approved')
      then 'in_treatment' else 'open' end
    where id = ${id}`);
  return id;
}

export async function completeCase(
  write: Write,
  { id }: Pick<Input<"completeCase">, "id">,
): Promise<string> {
  const current = await caseToChange(write, id);
  refuseIf(completionRefusal(current));
  return endCase(write, current, "completed");
}

export async function closeCase(
  write: Write,
  { id, body }: Input<"closeCase">,
): Promise<string> {
  const current = await caseToChange(write, id);
  refuseIf(closingRefusal(current));
  return endCase(write, current, "closed", body.reason);
}

export async function reopenCase(
  write: Write,
  { id }: Input<"reopenCase">,
): Promise<string> {
  const current = await caseToChange(write, id);
  if (!endedCaseRefusal(current))
    throw refused("case_active", "This case is still active.");
  notify(write, [current.studentId], { kind: "case_reopened", caseId: id });
  return resumeCase(write, id, "reopened");
}

export async function transferCase(
  write: Write,
  { id, body }: Pick<Input<"transferCase">, "id" | "body">,
): Promise<string> {
  const current = await caseToChange(write, id);
  const begunEarly = await write.db.rows(
    sql`select from bookings where case_id = ${id} and ${live()} and starts_at > ${at(write.now)} and outcome is null and ${CHECKED_IN}`,
  );
  refuseIf(transferRefusal(current, write.now, begunEarly.length > 0));
  await requirePeople(write, [body.studentId], "student", "studentId");
  if (body.studentId === current.studentId)
    throw refused(
      "same_student",
      `${current.studentName} already has this case.`,
      "studentId",
    );

  const visits = (
    await endFutureBookings(
      write,
      sql`bookings.case_id = ${id}`,
      "case_transferred",
    )
  ).map(({ startsAt }) => formatMoment(startsAt, write.school.timezone));
  const statusNote =
    [
      body.note,
      visits.length > 0 && `Visits to book again: ${visits.join("; ")}.`,
    ]
      .filter(Boolean)
      .join("\n\n") || null;
  await write.db.ahead(
    sql`update cases set student_id = ${body.studentId}, status = 'transferred', status_note = ${statusNote} where id = ${id}`,
  );
  await recordCaseEvent(write, id, {
    kind: "transferred",
    studentId: body.studentId,
    text: statusNote,
  });
  notify(write, [body.studentId], { kind: "case_handed_over", caseId: id });
  notify(write, [current.studentId], { kind: "case_handed_on", caseId: id });
  return id;
}

export async function acceptCase(
  write: Write,
  { id }: Input<"acceptCase">,
): Promise<string> {
  if ((await loadLocked(write, caseSummaryView, id)).status !== "transferred")
    throw refused("no_handover", "This case has no handover to confirm.");
  return resumeCase(write, id, "accepted");
}
