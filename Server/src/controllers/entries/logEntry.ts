import {
  type BodyOf,
  endedCaseRefusal,
  entryStateRefusal,
  type Input,
  type NamedStep,
  type StepFields,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { procedureEntries, progressNotes } from "../../models";
import {
  forbidden,
  found,
  refused,
  refuseIf,
  requireVersion,
} from "../../utils/problem";
import { caseSummaryView } from "../../views/cases";
import { procedureDraftView } from "../../views/drafts";
import { entryView } from "../../views/entries";
import { namedStepJson } from "../../views/steps";
import { load, loadLocked } from "../../views/view";
import { notify } from "../notices/storeNotices";
import { resolveStep } from "../plans/resolveSteps";
import { sameWork } from "../plans/savePlan";
import { appendStep, touchCase } from "../plans/steps";
import { requireSoundClaim } from "./claim";
import { entryToChange, recordRound } from "./entryRounds";
import { spendDraft } from "./procedureDrafts";

type StepOfEntry = Pick<
  typeof procedureEntries.$inferInsert,
  "planStepId" | "categoryId" | "changedStep"
>;

/** Work beyond the plan becomes a proposed step. Work that differs from its step rides on the entry until it is signed. */
async function stepOfEntry(
  write: Write,
  caseId: string,
  chosenId: string | undefined,
  actual?: StepFields | null,
): Promise<StepOfEntry> {
  if (!chosenId) await touchCase(write, caseId);
  const planStepId =
    chosenId ??
    (actual ? await appendStep(write, caseId, actual, "actualStep.") : "");
  const { planned, categoryId } = found(
    await write.db.rows<{ planned: NamedStep; categoryId: string }>(
      sql`select ${namedStepJson} as planned, category_id as "categoryId" from plan_steps where id = ${planStepId}`,
    ),
  );
  const done =
    chosenId && actual
      ? await resolveStep(write, actual, "actualStep.")
      : undefined;
  if (!done || sameWork(planned, done))
    return { planStepId, categoryId, changedStep: null };
  const { procedureCode, description, category, site } = done;
  return {
    planStepId,
    categoryId,
    changedStep: {
      procedureCode,
      description,
      category,
      site,
      categoryId: done.categoryId,
    },
  };
}

/** Keeps this round as it was submitted. The visit's preceptors hear of it; without a visit, the case's own. */
async function askForReview(write: Write, id: string): Promise<string> {
  const entry = await load(write, entryView, id);
  const { reviewers } = found(
    await write.db.rows<{ reviewers: (string | null)[] }>(sql`
      select coalesce((select json_agg(preceptor_id) from session_preceptors where session_id = ${entry.sessionId}), json_build_array(preceptor_id)) as reviewers
      from cases where id = ${entry.caseId}`),
  );
  notify(write, reviewers, {
    kind: "entry_submitted",
    caseId: entry.caseId,
    subjectId: id,
  });
  const { procedureCode, description, category, site } =
    entry.changedStep ?? entry;
  return recordRound(write, id, "submitted", entry.notes, {
    procedureCode,
    description,
    category,
    site,
    performedAt: entry.performedAt,
    competencyAttempt: entry.competencyAttempt,
  });
}

async function recordOf<Body extends BodyOf<"addProgressNote">>(
  write: Write,
  caseId: string,
  body: Body,
): Promise<
  Omit<Body, "performedAt"> & {
    id?: string;
    schoolId: string;
    studentId: string;
    caseId: string;
    performedAt: Date;
  }
> {
  refuseIf(endedCaseRefusal(await loadLocked(write, caseSummaryView, caseId)));
  // Checked before its id is used below, so that a stranger's draft answers as a missing one.
  if (body.draftId) await load(write, procedureDraftView, body.draftId);
  await requireSoundClaim(write, { ...body, caseId });
  return {
    ...body,
    // It takes its draft's id, which can then never be a draft again.
    id: body.draftId,
    caseId,
    schoolId: write.school.id,
    studentId: write.actor.id,
    performedAt: new Date(body.performedAt),
  };
}

export async function logEntry(
  write: Write,
  { body }: Input<"logEntry">,
): Promise<string> {
  const values = await recordOf(write, body.caseId, body);
  const step = await stepOfEntry(
    write,
    body.caseId,
    body.planStepId,
    body.actualStep,
  );
  const { id } = found(
    await write.db
      .insert(procedureEntries)
      .values({ ...values, ...step })
      .returning({ id: procedureEntries.id }),
  );
  await spendDraft(write, body.draftId, { caseId: body.caseId, entryId: id });
  return askForReview(write, id);
}

export async function addProgressNote(
  write: Write,
  { id, body }: Input<"addProgressNote">,
): Promise<string> {
  await write.db.insert(progressNotes).values(await recordOf(write, id, body));
  await spendDraft(write, body.draftId, { caseId: id });
  return id;
}

export async function resubmitEntry(
  write: Write,
  {
    id,
    body: { planStepId, actualStep, draftId, ...body },
  }: Input<"resubmitEntry">,
): Promise<string> {
  const entry = await entryToChange(write, id);
  if (entry.studentId !== write.actor.id) throw forbidden();
  refuseIf(
    entryStateRefusal(entry, "returned") ??
      endedCaseRefusal({ status: entry.caseStatus }),
  );
  requireVersion(entry, body.version);

  const stepId = planStepId ?? entry.planStepId;
  const movesStep = stepId !== entry.planStepId;
  if (movesStep && !entry.caseAvailable)
    throw refused(
      "case_transferred",
      "This case went to another student, so the step cannot change.",
      "planStepId",
    );
  await requireSoundClaim(write, {
    ...body,
    caseId: entry.caseId,
    planStepId: stepId,
    sessionId: body.sessionId === entry.sessionId ? undefined : body.sessionId,
  });
  const step = await stepOfEntry(
    write,
    entry.caseId,
    stepId,
    actualStep === undefined && !movesStep ? entry.changedStep : actualStep,
  );
  await write.db
    .update(procedureEntries)
    .set({
      ...body,
      ...step,
      performedAt: new Date(body.performedAt ?? entry.performedAt),
      status: "submitted",
      submittedAt: write.now,
      reviewerId: null,
      reviewComment: null,
      reviewedAt: null,
    })
    .where(eq(procedureEntries.id, id));
  await spendDraft(write, draftId, { caseId: entry.caseId, entryId: id });
  return askForReview(write, id);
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
