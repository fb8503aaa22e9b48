import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { cases } from "./cases";
import { createdAt, primaryId, sameSchool } from "./columns";
import { procedureEntries } from "./entries";
import { users } from "./people";

/** The picture and its thumbnail are files, named by the id. */
export const attachments = pgTable(
  "attachments",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    caseId: uuid().notNull(),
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
    index("attachments_by_case").on(t.caseId),
  ],
);
