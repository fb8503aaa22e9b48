import {
  DAY_MS,
  type Evaluation,
  EVALUATION_DUE_DAYS,
  type EvaluationForm,
  type PortfolioEntry,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import {
  casePolicy,
  evaluationPolicy,
  formPolicy,
  portfolioPolicy,
} from "../policies/records";
import { covers } from "../policies/supervision";
import { amongFew, at, nameOf } from "../utils/sql/fragments";
import { jsonArray, jsonObject } from "../utils/sql/json";
import { attachmentView } from "./attachments";
import { personJson } from "./people";
import { type View, visibleRows } from "./view";

const formJson = jsonObject<EvaluationForm>({
  id: "evaluation_forms.id",
  schoolId: "evaluation_forms.school_id",
  title: "evaluation_forms.title",
  criteria: "evaluation_forms.criteria",
  active: "evaluation_forms.active",
  version: "evaluation_forms.version",
});

export const formView: View<EvaluationForm> = {
  policy: formPolicy,
  json: () => formJson,
};

const evaluationJson = jsonObject<Evaluation>({
  id: "evaluations.id",
  formId: "evaluations.form_id",
  title: "evaluations.title",
  criteria: "evaluations.criteria",
  studentId: "evaluations.student_id",
  studentName: nameOf("evaluations.student_id"),
  evaluatorId: "evaluations.evaluator_id",
  evaluatorName: nameOf("evaluations.evaluator_id"),
  sessionId: "evaluations.session_id",
  scores: "evaluations.scores",
  comment: "evaluations.comment",
  status: "evaluations.status",
  createdAt: "evaluations.created_at",
  submittedAt: "evaluations.submitted_at",
  acknowledgedAt: "evaluations.acknowledged_at",
  version: "evaluations.version",
});

export const evaluationView: View<Evaluation> = {
  policy: evaluationPolicy,
  json: () => evaluationJson,
};

/** The students whom a preceptor had in a session lately, and has neither evaluated nor begun to. */
export function unevaluatedStudents({ actor, school, now }: Viewer): SQL {
  const since = at(new Date(now.getTime() - EVALUATION_DUE_DAYS * DAY_MS));
  const seen = sql`select student_id from sessions join bookings on bookings.session_id = sessions.id
    where sessions.school_id = ${school.id} and sessions.starts_at between ${since} and ${at(now)} and ${covers(actor.id, "sessions.id")}
      and bookings.status = 'approved' and outcome is distinct from 'student_absent'`;
  return jsonArray(
    personJson,
    sql`from users where ${amongFew("users.id", seen)} and users.active and users.role = 'student'
      and not exists (select from evaluations where student_id = users.id and evaluator_id = ${actor.id} and (status = 'draft' or submitted_at > ${since}))
      order by users.full_name`,
  );
}

export const portfolioView: View<PortfolioEntry> = {
  policy: portfolioPolicy,
  json: (viewer) =>
    jsonObject<PortfolioEntry>({
      id: "portfolio_entries.id",
      studentId: "portfolio_entries.student_id",
      studentName: nameOf("portfolio_entries.student_id"),
      title: "portfolio_entries.title",
      body: "portfolio_entries.body",
      competency: "portfolio_entries.competency",
      linkedCaseId: "portfolio_entries.linked_case_id",
      // `offset 0` finds the case first. Otherwise the index is searched with all of a preceptor's cases, for each entry.
      linkedCaseCode: sql`(select case_code from (select * from cases where id = portfolio_entries.linked_case_id offset 0) cases where ${casePolicy.allows(viewer)})`,
      linkedEvaluationId: "portfolio_entries.linked_evaluation_id",
      linkedEvaluationTitle: sql`(select evaluations.title ${visibleRows(viewer, evaluationView, "evaluations.id = portfolio_entries.linked_evaluation_id")})`,
      status: "portfolio_entries.status",
      feedback: "portfolio_entries.feedback",
      reviewerName: nameOf("portfolio_entries.reviewer_id"),
      attachments: jsonArray(
        attachmentView.json(viewer),
        "from attachments where attachments.portfolio_entry_id = portfolio_entries.id order by attachments.created_at",
      ),
      updatedAt: "portfolio_entries.updated_at",
      version: "portfolio_entries.version",
    }),
};
