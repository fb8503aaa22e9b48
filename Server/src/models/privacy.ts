import { DELETION_STATUSES } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import { pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { createdAt, instant, oneOf, primaryId, sameSchool } from "./columns";
import { accounts, users } from "./people";

export const deletionRequests = pgTable(
  "deletion_requests",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    userId: uuid().notNull(),
    status: text({ enum: DELETION_STATUSES }).notNull().default("pending"),
    reason: text(),
    requestedAt: createdAt(),
    decidedAt: instant(),
    /** The address, kept only until the last mail is sent or given up on. */
    farewellTo: text(),
    /** The ids whose photo and mail files are still to go. Files cannot join a transaction, so a job sees to them. */
    filesToPurge: uuid().array().notNull().default([]),
  },
  (t) => [
    sameSchool("deletion_requests_user_fk", t, t.userId, users),
    uniqueIndex("deletion_requests_one_pending")
      .on(t.userId)
      .where(sql`${t.status} = 'pending'`),
    oneOf("deletion_requests_status", t.status, DELETION_STATUSES),
  ],
);

/** A new address that has yet to be confirmed. */
export const emailChanges = pgTable("email_changes", {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id),
  email: text().notNull(),
  tokenHash: text().unique("email_changes_token"),
  expiresAt: instant().notNull(),
});
