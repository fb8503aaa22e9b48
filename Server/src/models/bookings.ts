import {
  BOOKING_STATUSES,
  CANCEL_CAUSES,
  CHECK_KINDS,
  CHECK_STATUSES,
  PARTS_OF_DAY,
  VISIT_OUTCOMES,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  foreignKey,
  index,
  integer,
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
import { clinics, schoolId } from "./school";
import { sessions } from "./sessions";

export const rotations = pgTable(
  "rotations",
  {
    id: primaryId(),
    schoolId: schoolId(),
    clinicId: uuid().notNull(),
    name: text().notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    weekdays: integer().array().notNull(),
    partOfDay: text({ enum: PARTS_OF_DAY }).notNull(),
    studentIds: uuid().array().notNull(),
    createdBy: uuid().notNull(),
    version: version(),
  },
  (t) => [
    unique("rotations_in_school").on(t.id, t.schoolId),
    sameSchool("rotations_clinic_fk", t, t.clinicId, clinics),
    sameSchool("rotations_author_fk", t, t.createdBy, users),
  ],
);

/**
 * A booking repeats its session's clinic and times, kept in step by a cascading key,
 * so that the exclusion constraints in the invariants migration can rule out overlaps.
 */
export const bookings = pgTable(
  "bookings",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    sessionId: uuid().notNull(),
    clinicId: uuid().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    studentId: uuid().notNull(),
    caseId: uuid(),
    rotationId: uuid(),
    chairNumber: integer().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    note: text(),
    planStepIds: uuid().array().notNull().default([]),
    reason: text(),
    cancelCause: text({ enum: CANCEL_CAUSES }),
    decidedBy: uuid(),
    decidedAt: instant(),
    /** The approval that a cancellation replaced. */
    approvedBy: uuid(),
    approvedAt: instant(),
    outcome: text({ enum: VISIT_OUTCOMES }),
    createdAt: createdAt(),
    version: version(),
  },
  (t) => [
    foreignKey({
      name: "bookings_session_fk",
      columns: [t.sessionId, t.schoolId, t.clinicId, t.startsAt, t.endsAt],
      foreignColumns: [
        sessions.id,
        sessions.schoolId,
        sessions.clinicId,
        sessions.startsAt,
        sessions.endsAt,
      ],
    }).onUpdate("cascade"),
    unique("bookings_in_school").on(t.id, t.schoolId),
    sameSchool("bookings_student_fk", t, t.studentId, users),
    sameSchool("bookings_case_fk", t, t.caseId, cases),
    sameSchool("bookings_rotation_fk", t, t.rotationId, rotations),
    sameSchool("bookings_approver_fk", t, t.approvedBy, users),
    sameSchool("bookings_decider_fk", t, t.decidedBy, users),
    // A week's counts and a term's chair use read this index alone.
    index("bookings_by_session").on(
      t.sessionId,
      t.status,
      t.startsAt,
      t.outcome,
    ),
    index("bookings_by_student").on(t.studentId, t.startsAt),
    index("bookings_by_case").on(t.caseId, t.startsAt),
    index("bookings_by_start").on(t.schoolId, t.startsAt),
    index("bookings_by_rotation")
      .on(t.rotationId)
      .where(sql`${t.rotationId} is not null`),
    index("bookings_undecided")
      .on(t.schoolId, t.startsAt)
      .where(sql`${t.status} = 'requested'`),
    oneOf("bookings_status", t.status, BOOKING_STATUSES),
    check(
      "bookings_case_or_duty",
      sql`(${t.caseId} is null) <> (${t.rotationId} is null)`,
    ),
  ],
);

export const waitlistPlaces = pgTable(
  "waitlist_places",
  {
    id: primaryId(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    schoolId: uuid().notNull(),
    sessionId: uuid().notNull(),
    studentId: uuid().notNull(),
    caseId: uuid().notNull(),
    note: text(),
    planStepIds: uuid().array().notNull().default([]),
    /** When the student last heard of a free slot inside the cutoff. */
    toldAt: instant(),
    /** Set when the session starts. The row stays, as a count of unmet demand. */
    lapsedAt: instant(),
  },
  (t) => [
    unique("waitlist_one_place").on(t.sessionId, t.studentId),
    sameSchool("waitlist_session_fk", t, t.sessionId, sessions),
    sameSchool("waitlist_student_fk", t, t.studentId, users),
    sameSchool("waitlist_case_fk", t, t.caseId, cases),
    index("waitlist_waiting")
      .on(t.schoolId, t.studentId)
      .where(sql`${t.lapsedAt} is null`),
  ],
);

export const timeAway = pgTable(
  "time_away",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    studentId: uuid().notNull(),
    reason: text().notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    createdBy: uuid().notNull(),
  },
  (t) => [
    sameSchool("time_away_student_fk", t, t.studentId, users),
    sameSchool("time_away_author_fk", t, t.createdBy, users),
    index("time_away_by_student").on(t.studentId, t.lastDate),
  ],
);

export const checkCalls = pgTable(
  "check_calls",
  {
    id: primaryId(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    schoolId: uuid().notNull(),
    bookingId: uuid().notNull(),
    sessionId: uuid().notNull(),
    /** The case that was in the chair, which a swap does not change. */
    caseId: uuid(),
    kind: text({ enum: CHECK_KINDS }).notNull(),
    status: text({ enum: CHECK_STATUSES }).notNull().default("waiting"),
    comment: text(),
    answeredBy: uuid(),
    answeredAt: instant(),
    createdAt: createdAt(),
  },
  (t) => [
    sameSchool("check_calls_booking_fk", t, t.bookingId, bookings),
    sameSchool("check_calls_session_fk", t, t.sessionId, sessions),
    sameSchool("check_calls_case_fk", t, t.caseId, cases),
    sameSchool("check_calls_answerer_fk", t, t.answeredBy, users),
    uniqueIndex("check_calls_one_waiting")
      .on(t.bookingId)
      .where(sql`${t.status} = 'waiting'`),
    index("check_calls_by_session").on(t.sessionId),
    index("check_calls_by_case").on(t.caseId),
    oneOf("check_calls_status", t.status, CHECK_STATUSES),
  ],
);
