import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAt, instant, primaryId, sameSchool } from "./columns";
import { users } from "./people";

/** Holds ids only. The text is made when it is read, so a changed or removed name goes from here too. */
export const notices = pgTable(
  "notices",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    userId: uuid().notNull(),
    kind: text().notNull(),
    actorId: uuid(),
    sessionId: uuid(),
    /** Where it stands for several sessions, the last of them. */
    lastSessionId: uuid(),
    caseId: uuid(),
    /** The booking, entry, closure or person that it is about. */
    subjectId: uuid(),
    count: integer().notNull().default(1),
    read: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (t) => [
    sameSchool("notices_user_fk", t, t.userId, users),
    index("notices_by_user").on(t.userId, t.createdAt, t.id),
    index("notices_unread")
      .on(t.userId, t.createdAt)
      .where(sql`not ${t.read}`),
    index("notices_unread_by_subject")
      .on(t.subjectId)
      .where(sql`not ${t.read}`),
  ],
);

/** Filled by triggers, and append-only: see the invariants migration. */
export const auditEvents = pgTable(
  "audit_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    schoolId: uuid(),
    actorId: uuid(),
    action: text({ enum: ["insert", "update", "delete", "read"] }).notNull(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    fields: text().array(),
    createdAt: createdAt(),
  },
  (t) => [index("audit_by_record").on(t.recordId)],
);

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: uuid().notNull(),
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    /** Ids and counts, from which the reply is read again. */
    outcome: jsonb(),
    expiresAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.keyHash] })],
);
