import { ROLES } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import {
  boolean,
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
import { schoolId } from "./school";

export const accounts = pgTable("accounts", {
  id: primaryId(),
  email: text().notNull().unique(),
  passwordHash: text(),
});

/** A membership of one school. It counts for sign-in once `joinedAt` is set. */
export const users = pgTable(
  "users",
  {
    id: primaryId(),
    schoolId: schoolId(),
    /** Null once the person's data is deleted. */
    accountId: uuid().references(() => accounts.id),
    role: text({ enum: ROLES }).notNull(),
    fullName: text().notNull(),
    phone: text(),
    cohortYear: integer(),
    active: boolean().notNull().default(true),
    joinedAt: instant(),
    createdAt: createdAt(),
    version: version(),
  },
  (t) => [
    unique("users_in_school").on(t.id, t.schoolId),
    unique("users_account").on(t.accountId, t.schoolId),
    uniqueIndex("users_one_membership")
      .on(t.accountId)
      .where(sql`${t.active} and ${t.joinedAt} is not null`),
    index("users_by_name").on(t.schoolId, sql`lower(${t.fullName})`),
    oneOf("users_role", t.role, ROLES),
  ],
);

export const signIns = pgTable(
  "sign_ins",
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    userId: uuid().references(() => users.id),
    /** Until then, a sign-in by magic link may set a password without the old one. */
    mayResetUntil: instant(),
    expiresAt: instant().notNull(),
  },
  (t) => [index("sign_ins_by_account").on(t.accountId)],
);

/** Encrypts what the user's devices store. Once it is deleted, nothing left on a device can be read. */
export const deviceKeys = pgTable("device_keys", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  key: text().notNull(),
});

export const magicLinks = pgTable("magic_links", {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id),
  tokenHash: text().notNull().unique("magic_links_token"),
  codeHash: text().notNull(),
  codeTries: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

export const invitations = pgTable("invitations", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  tokenHash: text().notNull().unique("invitations_token"),
  expiresAt: instant().notNull(),
});

export const attemptCounts = pgTable("attempt_counts", {
  keyHash: text().primaryKey(),
  attempts: integer().notNull(),
  lastAt: instant().notNull(),
});

export const calendarFeeds = pgTable(
  "calendar_feeds",
  {
    userId: uuid().primaryKey(),
    schoolId: schoolId(),
    tokenHash: text().notNull().unique("calendar_feeds_token"),
    createdAt: createdAt(),
  },
  (t) => [sameSchool("calendar_feeds_user_fk", t, t.userId, users)],
);
