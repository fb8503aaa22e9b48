import {
  type CaseSummary,
  endedCaseRefusal,
  type Input,
  LIMITS,
  type Page,
  type PlanStep,
  type Procedure,
  stepChangeRefusal,
  type StepFields,
  stepWithdrawalRefusal,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { planSteps } from "../../models";
import { found, refused, refuseIf, requireVersion } from "../../utils/problem";
import { contains } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { caseSummaryView } from "../../views/cases";
import { planStepView, procedureView } from "../../views/steps";
import { load, loadLocked, readPage } from "../../views/view";
import { recordCaseEvent, stepSubject } from "../cases/caseEvents";
import { notify } from "../notices/storeNotices";
import { resolveStep } from "./resolveSteps";

export function listProcedures(
  viewer: Viewer,
  { query }: Input<"listProcedures">,
): Promise<JsonText<Page<Procedure>>> {
  return readPage(
    viewer,
    procedureView,
    query,
    { by: "procedures.procedure_code", type: "text" },
    query.q &&
      contains(
        "procedures.procedure_code || ' ' || procedures.description",
        query.q,
      ),
  );
}

/** Raises the case's version too, so that an editor opened before this change cannot silently undo it. */
export async function touchCase({ db }: Write, caseId: string): Promise<void> {
  await db.rows(sql`update cases set version = version where id = ${caseId}`);
}

async function planToChange(
  write: Write,
  caseId: string,
): Promise<CaseSummary> {
  const patientCase = await loadLocked(write, caseSummaryView, caseId);
  refuseIf(endedCaseRefusal(patientCase));
  await touchCase(write, caseId);
  return patientCase;
}

async function stepToChange(
  write: Write,
  id: string,
): Promise<{
  step: PlanStep;
  patientCase: CaseSummary;
  awaitsReview: boolean;
}> {
  const patientCase = await planToChange(
    write,
    (await load(write, planStepView, id)).caseId,
  );
  const waiting = await write.db.rows(
    sql`select from procedure_entries where case_id = ${patientCase.id} and plan_step_id = ${id} and status = 'submitted'`,
  );
  return {
    patientCase,
    step: await load(write, planStepView, id),
    awaitsReview: waiting.length > 0,
  };
}

/** Adds a step at the end of a plan whose case the caller has locked. */
export async function appendStep(
  write: Write,
  caseId: string,
  fields: StepFields,
  field?: string,
): Promise<string> {
  const step = await resolveStep(write, fields, field);
  const { count, last } = found(
    await write.db.rows<{ count: number; last: number }>(
      sql`select count(*), coalesce(max(position), 0) as last from plan_steps where case_id = ${caseId}`,
    ),
  );
  if (count >= LIMITS.planSteps)
    throw refused("too_many", `A plan has at most ${LIMITS.planSteps} steps.`);
  const state = write.actor.role === "student" ? "proposed" : "planned";
  const { id } = found(
    await write.db
      .insert(planSteps)
      .values({
        ...step,
        state,
        caseId,
        schoolId: write.school.id,
        position: last + 1,
      })
      .returning({ id: planSteps.id }),
  );
  await recordCaseEvent(write, caseId, {
    kind: state === "proposed" ? "step_proposed" : "step_added",
    subject: stepSubject(step),
  });
  return id;
}

function tellOfPlan(
  write: Write,
  { id, studentId, preceptorId }: CaseSummary,
): void {
  if (write.actor.role === "student")
    notify(write, [preceptorId], { kind: "step_proposed", caseId: id });
  else notify(write, [studentId], { kind: "plan_changed", caseId: id });
}

export async function addStep(
  write: Write,
  { id, body }: Input<"addStep">,
): Promise<string> {
  tellOfPlan(write, await planToChange(write, id));
  return appendStep(write, id, body);
}

export async function editStep(
  write: Write,
  { id, body }: Input<"editStep">,
): Promise<string> {
  const { step, patientCase } = await stepToChange(write, id);
  refuseIf(stepChangeRefusal(step, write.actor.role));
  requireVersion(step, body.version);
  const proposing = write.actor.role === "student";
  const changed = await resolveStep(write, body);
  await write.db
    .update(planSteps)
    .set({ ...changed, ...(proposing && { state: "proposed", reason: null }) })
    .where(eq(planSteps.id, id));
  await recordCaseEvent(write, step.caseId, {
    kind: proposing ? "step_proposed" : "step_changed",
    subject: stepSubject(changed),
  });
  tellOfPlan(write, patientCase);
  return id;
}

export async function removeStep(
  write: Write,
  { id }: Input<"removeStep">,
): Promise<void> {
  const { step, patientCase } = await stepToChange(write, id);
  refuseIf(stepChangeRefusal(step, write.actor.role));
  await write.db.delete(planSteps).where(eq(planSteps.id, id));
  await recordCaseEvent(write, step.caseId, {
    kind: "step_removed",
    subject: stepSubject(step),
  });
  notify(write, [patientCase.studentId], {
    kind: "plan_changed",
    caseId: step.caseId,
  });
}

async function settleStep(
  write: Write,
  { step, patientCase }: { step: PlanStep; patientCase: CaseSummary },
  verdict: "accepted" | "returned" | "withdrawn",
  reason: string | null,
): Promise<string> {
  await write.db
    .update(planSteps)
    .set({ state: verdict === "accepted" ? "planned" : verdict, reason })
    .where(eq(planSteps.id, step.id));
  await recordCaseEvent(write, step.caseId, {
    kind: `step_${verdict}`,
    subject: stepSubject(step),
    text: reason,
  });
  notify(write, [patientCase.studentId], {
    kind: `step_${verdict}`,
    caseId: step.caseId,
  });
  return step.id;
}

async function decideProposal(
  write: Write,
  id: string,
  version: number,
  reason: string | null,
): Promise<string> {
  const proposal = await stepToChange(write, id);
  if (proposal.step.state !== "proposed")
    throw refused(
      "already_decided",
      `This step was already ${proposal.step.state === "planned" ? "accepted" : proposal.step.state}.`,
    );
  if (proposal.awaitsReview)
    throw refused(
      "review_pending",
      "This step came with an entry. Sign or return that entry.",
    );
  if (proposal.patientCase.studentId === write.actor.id)
    throw refused("own_work", "You cannot review your own work.");
  requireVersion(proposal.step, version);
  // One with records can be neither changed nor removed, so it would wait on its student for ever.
  const refusedAs = proposal.step.hasRecords ? "withdrawn" : "returned";
  return settleStep(write, proposal, reason ? refusedAs : "accepted", reason);
}

export function acceptStep(
  write: Write,
  { id, body }: Input<"acceptStep">,
): Promise<string> {
  return decideProposal(write, id, body.version, null);
}

export function returnStep(
  write: Write,
  { id, body }: Input<"returnStep">,
): Promise<string> {
  return decideProposal(write, id, body.version, body.reason);
}

export async function withdrawStep(
  write: Write,
  { id, body }: Input<"withdrawStep">,
): Promise<string> {
  const current = await stepToChange(write, id);
  refuseIf(stepWithdrawalRefusal(current.step, current.awaitsReview));
  return settleStep(write, current, "withdrawn", body.reason);
}
