import {
  ENTRY_EVENTS,
  ENTRY_STATUSES,
  type EntryEvent,
  RATINGS,
  type StepLabel,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { cases, planSteps } from "./cases";
import {
  createdAt,
  instant,
  oneOf,
  primaryId,
  sameSchool,
  version,
} from "./columns";
import { users } from "./people";
import { categories } from "./school";
import { sessions } from "./sessions";

export const procedureEntries = pgTable(
  "procedure_entries",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    caseId: uuid().notNull(),
    planStepId: uuid().notNull(),
    /** Its step's, kept so by a cascading key, so that credit is counted from this table alone. */
    categoryId: uuid().notNull(),
    changedStep: jsonb().$type<StepLabel & { categoryId: string }>(),
    /** What the plan said until a signature put `changedStep` in its place. */
    replacedStep: jsonb().$type<StepLabel & { categoryId: string }>(),
    studentId: uuid().notNull(),
    sessionId: uuid(),
    performedAt: instant().notNull(),
    notes: text().notNull(),
    status: text({ enum: ENTRY_STATUSES }).notNull().default("submitted"),
    /** A withdrawn entry rests as `returned`, so that it frees its step. */
    withdrawn: boolean().notNull().default(false),
    competencyAttempt: boolean().notNull().default(false),
    competencyPassed: boolean(),
    rating: text({ enum: RATINGS }),
    submittedAt: createdAt(),
    reviewerId: uuid(),
    reviewComment: text(),
    reviewedAt: instant(),
    version: version(),
  },
  (t) => [
    unique("entries_in_school").on(t.id, t.schoolId),
    sameSchool("entries_case_fk", t, t.caseId, cases),
    foreignKey({
      name: "entries_step_fk",
      columns: [t.caseId, t.planStepId, t.categoryId],
      foreignColumns: [planSteps.caseId, planSteps.id, planSteps.categoryId],
    }).onUpdate("cascade"),
    sameSchool("entries_student_fk", t, t.studentId, users),
    sameSchool("entries_reviewer_fk", t, t.reviewerId, users),
    sameSchool("entries_session_fk", t, t.sessionId, sessions),
    uniqueIndex("entries_one_per_step")
      .on(t.planStepId)
      .where(sql`${t.status} <> 'returned'`),
    index("entries_by_case").on(t.caseId),
    index("entries_by_session").on(t.sessionId),
    index("entries_competencies")
      .on(t.studentId)
      .where(sql`${t.competencyPassed}`),
    index("entries_by_student").on(t.studentId, t.status),
    index("entries_by_time").on(t.schoolId, t.performedAt, t.id),
    index("entries_to_review")
      .on(t.schoolId, t.performedAt)
      .where(sql`${t.status} = 'submitted'`),
    index("entries_to_review_by_case")
      .on(t.caseId, t.planStepId)
      .where(sql`${t.status} = 'submitted'`),
    index("entries_to_review_by_session")
      .on(t.sessionId, t.caseId)
      .where(sql`${t.status} = 'submitted'`),
    oneOf("entries_status", t.status, ENTRY_STATUSES),
    check("entries_not_own_reviewer", sql`${t.reviewerId} <> ${t.studentId}`),
  ],
);

/** How many approved entries each student has in each category. Only a trigger writes it: see the invariants migration. */
export const earnedCredits = pgTable(
  "earned_credits",
  {
    schoolId: uuid().notNull(),
    studentId: uuid().notNull(),
    categoryId: uuid().notNull(),
    count: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.schoolId, t.studentId, t.categoryId] }),
    sameSchool("earned_credits_student_fk", t, t.studentId, users),
    sameSchool("earned_credits_category_fk", t, t.categoryId, categories),
    check("earned_credits_count", sql`${t.count} >= 0`),
  ],
);

/** Every round of an entry: what was submitted, and what each reviewer answered. */
export const entryEvents = pgTable(
  "entry_events",
  {
    id: primaryId(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    schoolId: uuid().notNull(),
    entryId: uuid().notNull(),
    kind: text({ enum: ENTRY_EVENTS }).notNull(),
    actorId: uuid().notNull(),
    text: text(),
    claim: jsonb().$type<EntryEvent["claim"]>(),
    createdAt: createdAt(),
  },
  (t) => [
    sameSchool("entry_events_entry_fk", t, t.entryId, procedureEntries),
    sameSchool("entry_events_actor_fk", t, t.actorId, users),
    index("entry_events_by_entry").on(t.entryId),
    oneOf("entry_events_kind", t.kind, ENTRY_EVENTS),
  ],
);

export const progressNotes = pgTable(
  "progress_notes",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    caseId: uuid().notNull(),
    planStepId: uuid(),
    sessionId: uuid(),
    studentId: uuid().notNull(),
    performedAt: instant().notNull(),
    notes: text().notNull(),
    createdAt: createdAt(),
  },
  (t) => [
    sameSchool("progress_notes_case_fk", t, t.caseId, cases),
    foreignKey({
      name: "progress_notes_step_fk",
      columns: [t.caseId, t.planStepId],
      foreignColumns: [planSteps.caseId, planSteps.id],
    }),
    sameSchool("progress_notes_session_fk", t, t.sessionId, sessions),
    sameSchool("progress_notes_student_fk", t, t.studentId, users),
    index("progress_notes_by_case").on(t.caseId),
  ],
);

export const savedComments = pgTable(
  "saved_comments",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    userId: uuid().notNull(),
    text: text().notNull(),
  },
  (t) => [
    sameSchool("saved_comments_user_fk", t, t.userId, users),
    unique("saved_comments_once").on(t.userId, t.text),
  ],
);
