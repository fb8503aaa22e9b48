import type { EntrySummary, Input, Page } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { allOf, amongFew } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { entrySummaryView } from "../../views/entries";
import { readPage } from "../../views/view";

export function listEntries(
  viewer: Viewer,
  { query }: Input<"listEntries">,
): Promise<JsonText<Page<EntrySummary>>> {
  const { id, role } = viewer.actor;
  const filters = allOf(
    // This hides nothing that the policy allows. It spares a walk through the whole school's entries.
    role === "student" &&
      !query.studentId &&
      !query.caseId &&
      amongFew(
        "procedure_entries.case_id",
        sql`select id from cases where student_id = ${id} union select case_id from procedure_entries own where own.student_id = ${id}`,
      ),
    query.caseId && sql`procedure_entries.case_id = ${query.caseId}`,
    query.studentId && sql`procedure_entries.student_id = ${query.studentId}`,
    query.status && sql`procedure_entries.status = ${query.status}`,
    query.category &&
      sql`procedure_entries.category_id = (select id from categories where school_id = ${viewer.school.id} and lower(name) = lower(${query.category}))`,
  );
  return readPage(
    viewer,
    entrySummaryView,
    query,
    {
      by: "procedure_entries.performed_at",
      type: "timestamptz",
      descending: true,
    },
    filters,
  );
}
