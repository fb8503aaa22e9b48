import {
  CASE_STATUSES,
  ENTRY_EVENTS,
  ENTRY_STATUSES,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import {
  createdAt,
  instant,
  oneOf,
  primaryId,
  sameSchool,
  version,
} from "./columns";
import { users } from "./people";
import { categories, schoolId } from "./school";
import { sessions } from "./sessions";

export const cases = pgTable(
  "cases",
  {
    id: primaryId(),
    schoolId: schoolId(),
    caseCode: text().notNull(),
    studentId: uuid().notNull(),
    preceptorId: uuid(),
    discipline: text().notNull(),
    chiefComplaint: text().notNull(),
    status: text({ enum: CASE_STATUSES }).notNull().default("open"),
    statusNote: text(),
    createdAt: createdAt(),
    version: version(),
  },
  (t) => [
    unique("cases_in_school").on(t.id, t.schoolId),
    uniqueIndex("cases_code").on(t.schoolId, sql`lower(${t.caseCode})`),
    sameSchool("cases_student_fk", t, t.studentId, users),
    sameSchool("cases_preceptor_fk", t, t.preceptorId, users),
    index("cases_by_student").on(t.studentId),
    index("cases_by_preceptor").on(t.preceptorId),
    index("cases_by_status").on(t.schoolId, t.status),
    oneOf("cases_status", t.status, CASE_STATUSES),
  ],
);

export const planSteps = pgTable(
  "plan_steps",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    caseId: uuid().notNull(),
    procedureCode: text().notNull(),
    description: text().notNull(),
    categoryId: uuid().notNull(),
    position: integer().notNull(),
    done: boolean().notNull().default(false),
  },
  (t) => [
    unique("plan_steps_in_case").on(t.caseId, t.id),
    sameSchool("plan_steps_case_fk", t, t.caseId, cases),
    sameSchool("plan_steps_category_fk", t, t.categoryId, categories),
    check("plan_steps_code", sql`${t.procedureCode} ~ '^D[0-9]{4}$'`),
  ],
);

export const procedureEntries = pgTable(
  "procedure_entries",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    caseId: uuid().notNull(),
    planStepId: uuid().notNull(),
    studentId: uuid().notNull(),
    sessionId: uuid(),
    performedAt: instant().notNull(),
    notes: text().notNull(),
    status: text({ enum: ENTRY_STATUSES }).notNull().default("submitted"),
    /** A withdrawn entry rests as `returned`, so that it frees its step. */
    withdrawn: boolean().notNull().default(false),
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
      columns: [t.caseId, t.planStepId],
      foreignColumns: [planSteps.caseId, planSteps.id],
    }),
    sameSchool("entries_student_fk", t, t.studentId, users),
    sameSchool("entries_reviewer_fk", t, t.reviewerId, users),
    sameSchool("entries_session_fk", t, t.sessionId, sessions),
    uniqueIndex("entries_one_per_step")
      .on(t.planStepId)
      .where(sql`${t.status} <> 'returned'`),
    index("entries_by_case").on(t.caseId),
    index("entries_by_student").on(t.studentId, t.status),
    index("entries_by_time").on(t.schoolId, t.performedAt, t.id),
    index("entries_to_review")
      .on(t.schoolId, t.performedAt)
      .where(sql`${t.status} = 'submitted'`),
    oneOf("entries_status", t.status, ENTRY_STATUSES),
    check("entries_not_own_reviewer", sql`${t.reviewerId} <> ${t.studentId}`),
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
    createdAt: createdAt(),
  },
  (t) => [
    sameSchool("entry_events_entry_fk", t, t.entryId, procedureEntries),
    sameSchool("entry_events_actor_fk", t, t.actorId, users),
    index("entry_events_by_entry").on(t.entryId),
    oneOf("entry_events_kind", t.kind, ENTRY_EVENTS),
  ],
);
