import type {
  EntrySummary,
  Input,
  Page,
  ProgressItem,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { found } from "../../utils/problem";
import { allOf } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { entrySummaryView } from "../../views/entries";
import { userView } from "../../views/people";
import {
  type ProgressCounts,
  progressCounts,
  withPercent,
} from "../../views/progress";
import { readPage, visibleRows } from "../../views/view";

export function listEntries(
  viewer: Viewer,
  { query }: Input<"listEntries">,
): Promise<JsonText<Page<EntrySummary>>> {
  const filters = allOf(
    query.caseId && sql`procedure_entries.case_id = ${query.caseId}`,
    query.studentId && sql`procedure_entries.student_id = ${query.studentId}`,
    query.status && sql`procedure_entries.status = ${query.status}`,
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

export async function getProgress(
  viewer: Viewer,
  { id }: Input<"getProgress">,
): Promise<{ items: ProgressItem[] }> {
  const student = visibleRows(
    viewer,
    userView,
    sql`users.id = ${id} and users.role = 'student'`,
  );
  const { counts } = found(
    await viewer.db.rows<{ counts: ProgressCounts[] }>(
      sql`select ${progressCounts(viewer, id)} as counts ${student}`,
    ),
  );
  return { items: counts.map(withPercent) };
}
