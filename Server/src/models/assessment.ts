import {
  type Criterion,
  EVALUATION_STATUSES,
  PORTFOLIO_STATUSES,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { cases } from "./cases";
import {
  createdAt,
  instant,
  oneOf,
  primaryId,
  sameSchool,
  version,
} from "./columns";
import { users } from "./people";
import { schoolId } from "./school";
import { sessions } from "./sessions";

export const evaluationForms = pgTable(
  "evaluation_forms",
  {
    id: primaryId(),
    schoolId: schoolId(),
    title: text().notNull(),
    criteria: jsonb().$type<Criterion[]>().notNull(),
    active: boolean().notNull().default(true),
    version: version(),
  },
  (t) => [
    unique("evaluation_forms_in_school").on(t.id, t.schoolId),
    uniqueIndex("evaluation_forms_title").on(
      t.schoolId,
      sql`lower(${t.title})`,
    ),
  ],
);

/** It keeps its own copy of the form's title and criteria, which later edits to the form leave alone. */
export const evaluations = pgTable(
  "evaluations",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    formId: uuid().notNull(),
    title: text().notNull(),
    criteria: jsonb().$type<Criterion[]>().notNull(),
    studentId: uuid().notNull(),
    evaluatorId: uuid().notNull(),
    sessionId: uuid(),
    scores: jsonb().$type<Record<string, number>>().notNull().default({}),
    comment: text().notNull().default(""),
    status: text({ enum: EVALUATION_STATUSES }).notNull().default("draft"),
    createdAt: createdAt(),
    submittedAt: instant(),
    acknowledgedAt: instant(),
    version: version(),
  },
  (t) => [
    unique("evaluations_in_school").on(t.id, t.schoolId),
    sameSchool("evaluations_form_fk", t, t.formId, evaluationForms),
    sameSchool("evaluations_student_fk", t, t.studentId, users),
    sameSchool("evaluations_evaluator_fk", t, t.evaluatorId, users),
    sameSchool("evaluations_session_fk", t, t.sessionId, sessions),
    index("evaluations_by_student").on(t.studentId, t.createdAt),
    index("evaluations_by_evaluator").on(t.evaluatorId, t.createdAt),
    index("evaluations_drafts")
      .on(t.evaluatorId)
      .where(sql`${t.status} = 'draft'`),
    index("evaluations_by_time").on(t.schoolId, t.createdAt),
    oneOf("evaluations_status", t.status, EVALUATION_STATUSES),
    check("evaluations_not_own", sql`${t.evaluatorId} <> ${t.studentId}`),
  ],
);

export const portfolioEntries = pgTable(
  "portfolio_entries",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    studentId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull().default(""),
    competency: text().notNull().default(""),
    linkedCaseId: uuid(),
    linkedEvaluationId: uuid(),
    status: text({ enum: PORTFOLIO_STATUSES }).notNull().default("draft"),
    feedback: text(),
    reviewerId: uuid(),
    updatedAt: createdAt(),
    version: version(),
  },
  (t) => [
    unique("portfolio_entries_in_school").on(t.id, t.schoolId),
    sameSchool("portfolio_student_fk", t, t.studentId, users),
    sameSchool("portfolio_case_fk", t, t.linkedCaseId, cases),
    sameSchool("portfolio_evaluation_fk", t, t.linkedEvaluationId, evaluations),
    sameSchool("portfolio_reviewer_fk", t, t.reviewerId, users),
    index("portfolio_by_student").on(t.studentId, t.updatedAt),
    index("portfolio_by_time").on(t.schoolId, t.updatedAt),
    index("portfolio_by_evaluation")
      .on(t.linkedEvaluationId)
      .where(sql`${t.linkedEvaluationId} is not null`),
    index("portfolio_by_status").on(t.schoolId, t.status),
    oneOf("portfolio_status", t.status, PORTFOLIO_STATUSES),
  ],
);
