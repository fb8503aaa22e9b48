import type { EntrySummary, Input, Page } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { allOf } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { entrySummaryView } from "../../views/entries";
import { readPage } from "../../views/view";

export function listEntries(
  viewer: Viewer,
  { query }: Input<"listEntries">,
): Promise<JsonText<Page<EntrySummary>>> {
  const filters = allOf(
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
