import {
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { cases } from "./cases";
import { createdAt, primaryId, sameSchool } from "./columns";
import { procedureDrafts } from "./drafts";
import { procedureEntries } from "./entries";
import { users } from "./people";
import { sql } from "drizzle-orm";
import { portfolioEntries } from "./assessment";

/** The picture and its thumbnail are files, named by the id. */
export const attachments = pgTable(
  "attachments",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    caseId: uuid(),
    portfolioEntryId: uuid(),
    procedureDraftId: uuid(),
    entryId: uuid(),
    uploaderId: uuid().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    caption: text(),
    createdAt: createdAt(),
  },
  (t) => [
    sameSchool("attachments_case_fk", t, t.caseId, cases),
    sameSchool("attachments_entry_fk", t, t.entryId, procedureEntries),
    sameSchool("attachments_uploader_fk", t, t.uploaderId, users),
    sameSchool(
      "attachments_portfolio_fk",
      t,
      t.portfolioEntryId,
      portfolioEntries,
    ),
    sameSchool("attachments_draft_fk", t, t.procedureDraftId, procedureDrafts),
    check(
      "attachments_one_owner",
      sql`num_nonnulls(${t.caseId}, ${t.portfolioEntryId}, ${t.procedureDraftId}) = 1`,
    ),
    index("attachments_by_portfolio_entry").on(t.portfolioEntryId),
    index("attachments_by_draft").on(t.procedureDraftId),
    index("attachments_by_case").on(t.caseId),
  ],
);

/** Photos whose files may exist without a record: uploads that have not committed, and, by a trigger, deleted ones. */
export const loosePhotos = pgTable("loose_photos", {
  id: uuid().primaryKey(),
  createdAt: createdAt(),
});
