import type { ProcedureForm } from "@chairtime/contract";
import { index, jsonb, pgTable, unique, uuid } from "drizzle-orm/pg-core";
import { cases } from "./cases";
import { createdAt, primaryId, sameSchool, version } from "./columns";
import { procedureEntries } from "./entries";
import { users } from "./people";

/** An entry has no draft state, so a note waits here until it is submitted. */
export const procedureDrafts = pgTable(
  "procedure_drafts",
  {
    id: primaryId(),
    schoolId: uuid().notNull(),
    studentId: uuid().notNull(),
    caseId: uuid().notNull(),
    entryId: uuid(),
    form: jsonb().$type<ProcedureForm>().notNull(),
    updatedAt: createdAt(),
    version: version(),
  },
  (t) => [
    unique("procedure_drafts_in_school").on(t.id, t.schoolId),
    sameSchool("procedure_drafts_student_fk", t, t.studentId, users),
    sameSchool("procedure_drafts_case_fk", t, t.caseId, cases),
    sameSchool("procedure_drafts_entry_fk", t, t.entryId, procedureEntries),
    index("procedure_drafts_by_student").on(t.studentId, t.updatedAt),
  ],
);
