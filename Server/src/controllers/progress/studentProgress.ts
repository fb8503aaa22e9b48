import type { ImportedCredit, Input, ReplyOf } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { entryPolicy } from "../../policies/records";
import { toCsv } from "../../utils/csv";
import { found } from "../../utils/problem";
import { nameOf } from "../../utils/sql/fragments";
import { jsonArray, jsonObject } from "../../utils/sql/json";
import { caseCodeOf } from "../../views/bookings";
import { userView } from "../../views/people";
import {
  type ProgressCounts,
  progressCounts,
  withPercent,
} from "../../views/progress";
import { categoryNameOf } from "../../views/school";
import { visibleRows } from "../../views/view";

const IMPORTED = jsonArray(
  jsonObject<ImportedCredit>({
    category: categoryNameOf("category_id"),
    source: "source",
    count: "count",
  }),
  `from imported_credits where student_id = users.id and count > 0 order by lower(${categoryNameOf("category_id")}), source`,
);

function student(viewer: Viewer, id: string): SQL {
  return visibleRows(
    viewer,
    userView,
    sql`users.id = ${id} and users.role = 'student'`,
  );
}

export async function getProgress(
  viewer: Viewer,
  { id }: Input<"getProgress">,
): Promise<ReplyOf<"getProgress">> {
  const { counts, imported } = found(
    await viewer.db.rows<{
      counts: ProgressCounts[];
      imported: ImportedCredit[];
    }>(
      sql`select ${progressCounts(viewer, id)} as counts, ${IMPORTED} as imported ${student(viewer, id)}`,
    ),
  );
  return { items: counts.map(withPercent), imported };
}

/** Whole for any member of staff, as the student's progress is. A preceptor gets case codes and sites only for the cases they may see. */
export async function exportProcedureLog(
  viewer: Viewer,
  { id }: Input<"exportProcedureLog">,
): Promise<string> {
  const { imported } = found(
    await viewer.db.rows<{ imported: ImportedCredit[] }>(
      sql`select ${IMPORTED} as imported ${student(viewer, id)}`,
    ),
  );
  const zone = viewer.school.timezone;
  const signed = await viewer.db.rows<Record<string, unknown>>(sql`
    select (performed_at at time zone ${zone})::date as date, procedure_code as code, description, ${sql.raw(categoryNameOf("procedure_entries.category_id"))} as category, 1 as count,
      case when visible then site end as site, case when visible then ${sql.raw(caseCodeOf("procedure_entries.case_id"))} end as "caseCode",
      ${sql.raw(nameOf("reviewer_id"))} as signer, (reviewed_at at time zone ${zone})::date as "signedOn", rating,
      case competency_passed when true then 'passed' when false then 'not passed' end as competency
    from procedure_entries join plan_steps on plan_steps.id = plan_step_id, lateral (select ${entryPolicy.allows(viewer)} as visible) access
    where student_id = ${id} and status = 'approved' order by performed_at`);
  return toCsv<Record<string, unknown>>(
    [
      ...signed,
      ...imported.map(({ category, source, count }) => ({
        category,
        count,
        description: `Imported: ${source}`,
      })),
    ],
    {
      date: "Date",
      code: "Procedure code",
      description: "Description",
      site: "Site",
      category: "Category",
      count: "Credit",
      caseCode: "Case code",
      signer: "Signed by",
      signedOn: "Signed on",
      rating: "Rating",
      competency: "Competency attempt",
    },
  );
}
