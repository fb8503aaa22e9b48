import {
  type BodyOf,
  entryStateRefusal,
  type Input,
  type ProcedureEntry,
  type StepLabel,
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
import { answerCalls, passCorrectedFinal } from "../checks/calls";
import { touchCase } from "../plans/steps";
import { jsonObject } from "../../utils/sql/json";
import { STEP_LABEL } from "../../views/steps";

type Verdict = "approved" | "returned" | "revoked";

type Review = BodyOf<"approveEntry">;

/** Puts the step kept in one of an entry's two columns into the plan, and keeps what the plan said in the other. */
async function swapStep(
  { db }: Write,
  entryId: string,
  from: "changed_step" | "replaced_step",
): Promise<StepLabel | undefined> {
  const [source, other] = [
    sql.raw(from),
    sql.raw(from === "changed_step" ? "replaced_step" : "changed_step"),
  ];
  const [swapped] = await db.rows<{
    incoming: StepLabel & { categoryId: string };
    planStepId: string;
  }>(sql`
    with held as (select ${source} as incoming, plan_step_id from procedure_entries where id = ${entryId} and ${source} is not null)
    update procedure_entries set ${source} = null, ${other} = ${jsonObject({ ...STEP_LABEL, categoryId: "plan_steps.category_id" })}::jsonb
    from held join plan_steps on plan_steps.id = held.plan_step_id where procedure_entries.id = ${entryId}
    returning incoming, held.plan_step_id as "planStepId"`);
  if (swapped)
    await db
      .update(planSteps)
      .set(swapped.incoming)
      .where(eq(planSteps.id, swapped.planStepId));
  return swapped?.incoming;
}

/** One signature accepts the work and whatever it changed in the plan; revoking it takes that change back too. */
async function markStep(
  write: Write,
  entry: ProcedureEntry,
  done: boolean,
): Promise<void> {
  await write.db
    .update(planSteps)
    .set(done ? { done, state: "planned" } : { done })
    .where(eq(planSteps.id, entry.planStepId));
  const changed = await swapStep(
    write,
    entry.id,
    done ? "changed_step" : "replaced_step",
  );
  if (!changed && !entry.addsStep) return;
  await touchCase(write, entry.caseId);
  await recordCaseEvent(write, entry.caseId, {
    kind: changed ? "step_changed" : "step_accepted",
    subject: stepSubject(changed ?? entry),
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
  if (verdict !== "returned") await markStep(write, entry, approved);
  await write.db
    .update(procedureEntries)
    .set({
      status: approved ? "approved" : "returned",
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
    if (approved) await passCorrectedFinal(write, visit);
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
