import { SESSION_STATUSES } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, oneOf, primaryId, sameSchool, version } from "./columns";
import { users } from "./people";
import { clinics, schoolId, terms } from "./school";

export const closures = pgTable(
  "closures",
  {
    id: primaryId(),
    schoolId: schoolId(),
    clinicId: uuid(),
    name: text().notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    version: version(),
  },
  (t) => [
    unique("closures_in_school").on(t.id, t.schoolId),
    sameSchool("closures_clinic_fk", t, t.clinicId, clinics),
    index("closures_by_date").on(t.schoolId, t.lastDate),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    schoolId: schoolId(),
    clinicId: uuid().notNull(),
    termId: uuid().notNull(),
    /** Shared by the sessions that one weekly pattern made. */
    seriesId: uuid(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    status: text({ enum: SESSION_STATUSES }).notNull().default("scheduled"),
    /** The closure that cancelled it. */
    closureId: uuid(),
    capacity: integer().notNull(),
    cohortYears: integer().array().notNull().default([]),
    version: version(),
  },
  (t) => [
    unique("sessions_in_school").on(t.id, t.schoolId),
    unique("sessions_place_and_time").on(
      t.id,
      t.schoolId,
      t.clinicId,
      t.startsAt,
      t.endsAt,
    ),
    sameSchool("sessions_clinic_fk", t, t.clinicId, clinics),
    sameSchool("sessions_term_fk", t, t.termId, terms),
    sameSchool("sessions_closure_fk", t, t.closureId, closures),
    unique("sessions_by_start").on(t.schoolId, t.startsAt, t.id),
    index("sessions_by_term").on(t.termId, t.status),
    index("sessions_by_closure")
      .on(t.closureId)
      .where(sql`${t.closureId} is not null`),
    index("sessions_by_series").on(t.seriesId),
    oneOf("sessions_status", t.status, SESSION_STATUSES),
    check(
      "sessions_length",
      sql`${t.endsAt} > ${t.startsAt} and ${t.endsAt} - ${t.startsAt} <= interval '16 hours'`,
    ),
    check("sessions_capacity", sql`${t.capacity} >= 1`),
  ],
);

/** How many scheduled sessions each term has. Only triggers write it: see the invariants migration. */
export const termSizes = pgTable("term_sizes", {
  termId: uuid()
    .primaryKey()
    .references(() => terms.id, { onDelete: "cascade" }),
  sessionCount: integer().notNull(),
});

export const sessionPreceptors = pgTable(
  "session_preceptors",
  {
    sessionId: uuid().notNull(),
    preceptorId: uuid().notNull(),
    schoolId: uuid().notNull(),
    /** Its session's, kept so by a cascading key, so that a preceptor's present cover is found without their past. */
    startsAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.sessionId, t.preceptorId] }),
    foreignKey({
      name: "session_preceptors_session_fk",
      columns: [t.schoolId, t.startsAt, t.sessionId],
      foreignColumns: [sessions.schoolId, sessions.startsAt, sessions.id],
    }).onUpdate("cascade"),
    sameSchool("session_preceptors_user_fk", t, t.preceptorId, users),
    index("session_preceptors_by_user").on(
      t.preceptorId,
      t.startsAt,
      t.sessionId,
    ),
  ],
);

/** Sessions whose preceptors have had their one reminder of undecided requests. */
export const sessionReminders = pgTable("session_reminders", {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id),
});
