import {
  endedCaseRefusal,
  entryStateRefusal,
  type Input,
  millis,
  MINUTE_MS,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { procedureEntries } from "../../models";
import {
  forbidden,
  found,
  refused,
  refuseIf,
  requireVersion,
} from "../../utils/problem";
import { live, uuid } from "../../utils/sql/fragments";
import { caseSummaryView } from "../../views/cases";
import { loadLocked } from "../../views/view";
import { notify } from "../notices/storeNotices";
import { entryToChange, recordRound } from "./entryRounds";

/** Allows for a device whose clock runs ahead. */
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

interface Claim {
  caseId: string;
  planStepId?: string;
  sessionId?: string | null;
  performedAt?: string;
}

/** Checks those of an entry's step, session and time that are given. */
async function requireSoundClaim(
  { db, actor, now }: Write,
  { caseId, planStepId, sessionId, performedAt }: Claim,
): Promise<void> {
  if (performedAt && millis(performedAt) > millis(now) + CLOCK_SLACK_MS)
    throw refused(
      "in_the_future",
      "This time is still to come.",
      "performedAt",
    );
  const { inPlan, booked } = found(
    await db.rows<{ inPlan: boolean; booked: boolean }>(sql`select
      exists (select from plan_steps where id = ${uuid(planStepId)} and case_id = ${caseId}) as "inPlan",
      exists (select from bookings where session_id = ${uuid(sessionId)} and student_id = ${actor.id} and ${live()} and (case_id = ${caseId} or case_id is null)) as booked`),
  );
  if (planStepId && !inPlan)
    throw refused(
      "step_unavailable",
      "Choose a step of this case's plan.",
      "planStepId",
    );
  if (sessionId && !booked)
    throw refused(
      "not_booked",
      "You have no booking for this case in that session.",
      "sessionId",
    );
}

/** The visit's preceptors hear first; without a visit, the case's own. */
async function askForReview(
  write: Write,
  id: string,
  notes: string,
): Promise<string> {
  const { caseId, reviewers } = found(
    await write.db.rows<{ caseId: string; reviewers: (string | null)[] }>(sql`
      select cases.id as "caseId",
        coalesce((select json_agg(preceptor_id) from session_preceptors where session_id = procedure_entries.session_id), json_build_array(cases.preceptor_id)) as reviewers
      from procedure_entries join cases on cases.id = case_id where procedure_entries.id = ${id}`),
  );
  notify(write, reviewers, { kind: "entry_submitted", caseId, subjectId: id });
  return recordRound(write, id, "submitted", notes);
}

export async function logEntry(
  write: Write,
  { body }: Input<"logEntry">,
): Promise<string> {
  refuseIf(
    endedCaseRefusal(await loadLocked(write, caseSummaryView, body.caseId)),
  );
  await requireSoundClaim(write, body);
  const values = {
    ...body,
    schoolId: write.school.id,
    studentId: write.actor.id,
    performedAt: new Date(body.performedAt),
  };
  const { id } = found(
    await write.db
      .insert(procedureEntries)
      .values(values)
      .returning({ id: procedureEntries.id }),
  );
  return askForReview(write, id, body.notes);
}

export async function resubmitEntry(
  write: Write,
  { id, body }: Input<"resubmitEntry">,
): Promise<string> {
  const entry = await entryToChange(write, id);
  if (entry.studentId !== write.actor.id) throw forbidden();
  refuseIf(
    entryStateRefusal(entry, "returned") ??
      endedCaseRefusal({ status: entry.caseStatus }),
  );
  requireVersion(entry, body.version);

  const planStepId =
    body.planStepId === entry.planStepId ? undefined : body.planStepId;
  if (planStepId && !entry.caseAvailable)
    throw refused(
      "case_transferred",
      "This case went to another student, so the step cannot change.",
      "planStepId",
    );
  await requireSoundClaim(write, {
    ...body,
    caseId: entry.caseId,
    planStepId,
    sessionId: body.sessionId === entry.sessionId ? undefined : body.sessionId,
  });
  await write.db
    .update(procedureEntries)
    .set({
      ...body,
      performedAt: new Date(body.performedAt ?? entry.performedAt),
      status: "submitted",
      reviewerId: null,
      reviewComment: null,
      reviewedAt: null,
    })
    .where(eq(procedureEntries.id, id));
  return askForReview(write, id, body.notes);
}

export async function withdrawEntry(
  write: Write,
  { id }: Input<"withdrawEntry">,
): Promise<string> {
  const entry = await entryToChange(write, id);
  if (write.actor.role === "student" && entry.studentId !== write.actor.id)
    throw forbidden();
  refuseIf(entryStateRefusal(entry, "submitted", "returned"));
  await write.db
    .update(procedureEntries)
    .set({ status: "returned", withdrawn: true })
    .where(eq(procedureEntries.id, id));
  notify(write, [entry.studentId], {
    kind: "entry_withdrawn",
    caseId: entry.caseId,
    subjectId: id,
  });
  return recordRound(write, id, "withdrawn");
}
