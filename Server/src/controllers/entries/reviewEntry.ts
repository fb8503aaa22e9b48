import {
  type BodyOf,
  entryStateRefusal,
  type Input,
  type ProcedureEntry,
} from "@chairtime/contract";
import { and, eq, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { cases, planSteps, procedureEntries } from "../../models";
import {
  forbidden,
  refused,
  refuseIf,
  requireVersion,
} from "../../utils/problem";
import { approveVisit } from "../bookings/decideBooking";
import { notify } from "../notices/storeNotices";
import { entryToChange, recordRound } from "./entryRounds";
import { recordCaseEvent, stepSubject } from "../cases/caseEvents";
import { answerCalls } from "../checks/calls";
import { touchCase } from "../plans/steps";

type Verdict = "approved" | "returned" | "revoked";

type Review = BodyOf<"approveEntry">;

/** One signature accepts the work and whatever it changed in the plan. */
async function markStepDone(
  write: Write,
  entry: ProcedureEntry,
): Promise<void> {
  await write.db.rows(sql`
    update plan_steps set done = true, state = 'planned',
      (procedure_code, description, category_id, site) = (
        coalesce(changed_step ->> 'procedureCode', procedure_code), coalesce(changed_step ->> 'description', description),
        coalesce((changed_step ->> 'categoryId')::uuid, plan_steps.category_id), case when changed_step is null then site else changed_step ->> 'site' end)
    from procedure_entries where procedure_entries.id = ${entry.id} and plan_steps.id = plan_step_id`);
  if (!entry.changedStep && !entry.addsStep) return;
  await touchCase(write, entry.caseId);
  await recordCaseEvent(write, entry.caseId, {
    kind: entry.changedStep ? "step_changed" : "step_accepted",
    subject: stepSubject(entry.changedStep ?? entry),
  });
}

/** The preceptor who signed may take a signature back after their cover has run out. */
async function review(
  write: Write,
  id: string,
  verdict: Verdict,
  { version, reviewComment, rating, competencyPassed }: Review,
): Promise<ProcedureEntry> {
  const entry = await entryToChange(write, id);
  refuseIf(
    entryStateRefusal(entry, verdict === "revoked" ? "approved" : "submitted"),
  );
  if (entry.studentId === write.actor.id)
    throw refused("own_work", "You cannot review your own work.");
  requireVersion(entry, version);

  const approved = verdict === "approved";
  const judged = approved && entry.competencyAttempt;
  if (judged && typeof competencyPassed !== "boolean")
    throw refused(
      "competency_unmarked",
      "Mark this competency attempt as passed or not passed.",
      "competencyPassed",
    );
  if (approved) await markStepDone(write, entry);
  else
    await write.db
      .update(planSteps)
      .set({ done: false })
      .where(eq(planSteps.id, entry.planStepId));
  await write.db
    .update(procedureEntries)
    .set({
      ...(approved
        ? { status: "approved", changedStep: null }
        : { status: "returned" }),
      rating: rating ?? null,
      competencyPassed: judged ? competencyPassed : null,
      reviewerId: write.actor.id,
      reviewComment: reviewComment || null,
      reviewedAt: write.now,
    })
    .where(eq(procedureEntries.id, id));
  await recordRound(write, id, verdict, reviewComment);
  notify(write, [entry.studentId], {
    kind: `entry_${verdict}`,
    caseId: entry.caseId,
    subjectId: id,
  });

  if (entry.sessionId && verdict !== "revoked") {
    const visit = sql`session_id = ${entry.sessionId} and student_id = ${entry.studentId} and (case_id = ${entry.caseId} or case_id is null)`;
    if (approved) await approveVisit(write, visit);
    // Deciding the entry answers the final check that was called for it.
    await answerCalls(
      write,
      sql`kind = 'final' and booking_id in (select id from bookings where ${visit})`,
      approved ? "passed" : "not_yet",
    );
  }
  return entry;
}

async function putInTreatment(
  write: Write,
  caseId: string,
  from: "open" | "completed",
): Promise<void> {
  await write.db
    .update(cases)
    .set({ status: "in_treatment" })
    .where(and(eq(cases.id, caseId), eq(cases.status, from)));
}

export async function approveEntry(
  write: Write,
  { id, body }: Input<"approveEntry">,
): Promise<string> {
  await putInTreatment(
    write,
    (await review(write, id, "approved", body)).caseId,
    "open",
  );
  return id;
}

export async function returnEntry(
  write: Write,
  { id, body }: Input<"returnEntry">,
): Promise<string> {
  return (await review(write, id, "returned", body)).id;
}

export async function revokeApproval(
  write: Write,
  { id, body }: Input<"revokeApproval">,
): Promise<string> {
  const { caseId } = await review(write, id, "revoked", {
    version: body.version,
    reviewComment: body.reason,
  });
  await putInTreatment(write, caseId, "completed");
  return id;
}

export async function addAddendum(
  write: Write,
  { id, body }: Input<"addAddendum">,
): Promise<string> {
  const entry = await entryToChange(write, id);
  if (write.actor.role === "student" && entry.studentId !== write.actor.id)
    throw forbidden();
  refuseIf(entryStateRefusal(entry, "approved"));
  notify(write, [entry.studentId, entry.reviewerId], {
    kind: "entry_amended",
    caseId: entry.caseId,
    subjectId: id,
  });
  // The entry's own row stays as it was signed, so no trigger announces its case.
  await write.db.rows(sql`select note_topic(${`case:${entry.caseId}`})`);
  return recordRound(write, id, "addendum", body.text);
}
