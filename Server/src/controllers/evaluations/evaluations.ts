import {
  type Criterion,
  type Evaluation,
  type Input,
  type Page,
  scoreErrors,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { evaluations } from "../../models";
import { found, Problem, refused, requireVersion } from "../../utils/problem";
import type { JsonText } from "../../utils/sql/json";
import { evaluationView, formView } from "../../views/assessment";
import { sessionView } from "../../views/sessions";
import { load, loadLocked, readPage } from "../../views/view";
import { retireCallsToAct } from "../notices/notices";
import { notify } from "../notices/storeNotices";
import { requirePeople } from "../people/requirePeople";
import { saveEdit } from "../school/editRecord";

export function listEvaluations(
  viewer: Viewer,
  { query }: Input<"listEvaluations">,
): Promise<JsonText<Page<Evaluation>>> {
  return readPage(
    viewer,
    evaluationView,
    query,
    { by: "evaluations.created_at", type: "timestamptz", descending: true },
    query.studentId && sql`evaluations.student_id = ${query.studentId}`,
  );
}

function requireScores(
  criteria: Criterion[],
  scores: Evaluation["scores"] = {},
  submitting = false,
): void {
  const errors = scoreErrors(criteria, scores, submitting);
  if (Object.keys(errors).length > 0)
    throw new Problem(
      422,
      "scores_invalid",
      submitting
        ? "Score every required criterion."
        : "A score does not fit its criterion.",
      errors,
    );
}

async function draftToChange(write: Write, id: string): Promise<Evaluation> {
  const draft = await loadLocked(write, evaluationView, id);
  if (draft.status !== "draft")
    throw refused("read_only", "A submitted evaluation cannot change.");
  return draft;
}

/** What an evaluation copies from its form. */
async function wordingOf(
  write: Write,
  formId: string,
): Promise<Pick<Evaluation, "title" | "criteria">> {
  const { title, criteria, active } = await load(write, formView, formId);
  if (!active)
    throw refused("form_inactive", "This form is no longer in use.", "formId");
  return { title, criteria };
}

export async function createEvaluation(
  write: Write,
  { body }: Input<"createEvaluation">,
): Promise<string> {
  const { title, criteria } = await wordingOf(write, body.formId);
  await requirePeople(write, [body.studentId], "student", "studentId");
  if (body.sessionId) await load(write, sessionView, body.sessionId);
  requireScores(criteria, body.scores);
  return found(
    await write.db
      .insert(evaluations)
      .values({
        ...body,
        title,
        criteria,
        schoolId: write.school.id,
        evaluatorId: write.actor.id,
      })
      .returning({ id: evaluations.id }),
  ).id;
}

export async function editEvaluation(
  write: Write,
  { id, body }: Input<"editEvaluation">,
): Promise<string> {
  const draft = await draftToChange(write, id);
  // Before the scores, which may not fit the form that another device has since chosen.
  requireVersion(draft, body.version);
  const { formId = draft.formId, studentId = draft.studentId } = body;
  const sameForm = formId === draft.formId;
  const { title, criteria } = sameForm ? draft : await wordingOf(write, formId);
  if (studentId !== draft.studentId)
    await requirePeople(write, [studentId], "student", "studentId");
  if (body.sessionId) await load(write, sessionView, body.sessionId);
  const scores = body.scores ?? (sameForm ? draft.scores : {});
  requireScores(criteria, scores);
  return saveEdit(write, evaluations, draft, {
    ...body,
    title,
    criteria,
    scores,
  });
}

export async function deleteEvaluation(
  write: Write,
  { id }: Input<"deleteEvaluation">,
): Promise<void> {
  await draftToChange(write, id);
  await write.db.delete(evaluations).where(eq(evaluations.id, id));
}

export async function submitEvaluation(
  write: Write,
  { id }: Input<"submitEvaluation">,
): Promise<string> {
  const { criteria, scores, studentId } = await draftToChange(write, id);
  requireScores(criteria, scores, true);
  await write.db
    .update(evaluations)
    .set({ status: "submitted", submittedAt: write.now })
    .where(eq(evaluations.id, id));
  notify(write, [studentId], { kind: "evaluation_submitted", subjectId: id });
  return id;
}

export async function acknowledgeEvaluation(
  write: Write,
  { id }: Input<"acknowledgeEvaluation">,
): Promise<string> {
  if ((await loadLocked(write, evaluationView, id)).status !== "submitted")
    throw refused(
      "already_acknowledged",
      "You have already acknowledged this evaluation.",
    );
  await write.db
    .update(evaluations)
    .set({ status: "acknowledged", acknowledgedAt: write.now })
    .where(eq(evaluations.id, id));
  await retireCallsToAct(write, [id]);
  return id;
}
