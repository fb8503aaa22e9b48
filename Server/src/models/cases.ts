import {
  CASE_EVENTS,
  CASE_STATUSES,
  PHASES,
  STEP_STATES,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAt, oneOf, primaryId, sameSchool, version } from "./columns";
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
    index("cases_by_student").on(t.studentId, t.status, t.id),
    index("cases_by_preceptor").on(t.preceptorId, t.id),
    index("cases_active_by_preceptor")
      .on(t.preceptorId, t.id)
      .where(sql`${t.status} in ('open', 'in_treatment', 'transferred')`),
    // A search reads this index alone.
    index("cases_search").on(
      t.schoolId,
      sql`lower(${t.caseCode})`,
      t.id,
      t.caseCode,
    ),
    index("cases_by_discipline").on(t.schoolId, t.discipline),
    index("cases_by_status").on(t.schoolId, t.status),
    index("cases_active")
      .on(t.schoolId, sql`lower(${t.caseCode})`)
      .where(sql`${t.status} in ('open', 'in_treatment', 'transferred')`),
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
    phase: text({ enum: PHASES }),
    site: text(),
    done: boolean().notNull().default(false),
    state: text({ enum: STEP_STATES }).notNull().default("planned"),
    reason: text(),
    version: version(),
  },
  (t) => [
    unique("plan_steps_in_case").on(t.caseId, t.id),
    unique("plan_steps_with_category").on(t.caseId, t.id, t.categoryId),
    index("plan_steps_under_discussion")
      .on(t.schoolId, t.state, t.caseId)
      .where(sql`${t.state} in ('proposed', 'returned')`),
    index("plan_steps_open")
      .on(t.caseId, t.categoryId, t.id)
      .where(sql`${t.state} = 'planned' and not ${t.done}`),
    oneOf("plan_steps_state", t.state, STEP_STATES),
    sameSchool("plan_steps_case_fk", t, t.caseId, cases),
    sameSchool("plan_steps_category_fk", t, t.categoryId, categories),
    check("plan_steps_code", sql`${t.procedureCode} ~ '^D[0-9]{4}$'`),
  ],
);

/** What happened to a case, where no other table keeps the history. */
export const caseEvents = pgTable(
  "case_events",
  {
    id: primaryId(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    schoolId: uuid().notNull(),
    caseId: uuid().notNull(),
    kind: text({ enum: CASE_EVENTS }).notNull(),
    actorId: uuid().notNull(),
    /** The student who got the case. */
    studentId: uuid(),
    /** The session at which a walk-in's case was opened. */
    sessionId: uuid(),
    subject: text(),
    text: text(),
    createdAt: createdAt(),
  },
  (t) => [
    sameSchool("case_events_case_fk", t, t.caseId, cases),
    sameSchool("case_events_actor_fk", t, t.actorId, users),
    sameSchool("case_events_student_fk", t, t.studentId, users),
    sameSchool("case_events_session_fk", t, t.sessionId, sessions),
    index("case_events_by_case").on(t.caseId),
  ],
);

export const procedures = pgTable(
  "procedures",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    procedureCode: text().notNull(),
    description: text().notNull(),
    categoryId: uuid().notNull(),
  },
  (t) => [
    unique("procedures_code").on(t.schoolId, t.procedureCode),
    sameSchool("procedures_category_fk", t, t.categoryId, categories),
  ],
);

/** Credit earned before the school used this product, or somewhere else. */
export const importedCredits = pgTable(
  "imported_credits",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    studentId: uuid().notNull(),
    categoryId: uuid().notNull(),
    source: text().notNull(),
    count: integer().notNull(),
  },
  (t) => [
    uniqueIndex("imported_credits_once").on(
      t.studentId,
      t.categoryId,
      sql`lower(${t.source})`,
    ),
    sameSchool("imported_credits_student_fk", t, t.studentId, users),
    sameSchool("imported_credits_category_fk", t, t.categoryId, categories),
    check("imported_credits_count", sql`${t.count} >= 0`),
  ],
);
