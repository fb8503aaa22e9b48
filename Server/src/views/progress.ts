import { type ProgressItem, progressPercent } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { ACTIVE_CASE } from "../utils/sql/fragments";
import { jsonArray, jsonObject } from "../utils/sql/json";
import { OPEN_STEP } from "./steps";

export type ProgressCounts = Omit<ProgressItem, "percent">;

/** The steps of active cases that nobody has done or logged. Further conditions may follow. */
export const PLANNED_STEPS =
  sql.raw(`from cases join plan_steps on plan_steps.case_id = cases.id
  where ${ACTIVE_CASE} and ${OPEN_STEP}
    and not exists (select from procedure_entries logged where logged.case_id = cases.id and logged.plan_step_id = plan_steps.id and logged.status = 'submitted')`);

// Each of these gives counts by category for the row named `users`.
export const APPROVED_BY_CATEGORY = sql`select category_id, count from earned_credits where school_id = users.school_id and student_id = users.id and count > 0`;
export const IMPORTED_BY_CATEGORY = sql`select category_id, sum(count)::int as count from imported_credits where student_id = users.id group by 1`;
export const TO_REVIEW_BY_CATEGORY = sql`select category_id, count(*)::int from procedure_entries where student_id = users.id and status = 'submitted' group by 1`;
const PLANNED_BY_CATEGORY = sql`select plan_steps.category_id, count(*)::int ${PLANNED_STEPS} and cases.student_id = users.id group by 1`;
/** A class's override wins over the school's general requirement. */
export const REQUIRED_BY_CATEGORY = sql`
  select distinct on (category_id) category_id, required_count as count from requirements
  where school_id = users.school_id and (requirements.cohort_year is null or requirements.cohort_year = users.cohort_year)
  order by category_id, requirements.cohort_year nulls last`;

const countsJson = jsonObject<ProgressCounts>({
  category: "categories.name",
  approvedCount: "coalesce(approved.count, 0) + coalesce(imported.count, 0)",
  importedCount: "coalesce(imported.count, 0)",
  toReviewCount: "coalesce(waiting.count, 0)",
  plannedCount: "coalesce(planned.count, 0)",
  requiredCount: "coalesce(required.count, 0)",
});

/** Every category that the student needs, or has work in. */
export function progressCounts({ school }: Viewer, studentId: string): SQL {
  const items = jsonArray(
    countsJson,
    sql`from categories
      left join (${REQUIRED_BY_CATEGORY}) required on required.category_id = categories.id
      left join (${APPROVED_BY_CATEGORY}) approved on approved.category_id = categories.id
      left join (${IMPORTED_BY_CATEGORY}) imported on imported.category_id = categories.id
      left join (${TO_REVIEW_BY_CATEGORY}) waiting on waiting.category_id = categories.id
      left join (${PLANNED_BY_CATEGORY}) planned on planned.category_id = categories.id
      where categories.school_id = ${school.id} and coalesce(required.count, approved.count, nullif(imported.count, 0), waiting.count, planned.count) is not null
      order by lower(categories.name)`,
  );
  return sql`(select ${items} from users where users.id = ${studentId})`;
}

export function withPercent(counts: ProgressCounts): ProgressItem {
  return {
    ...counts,
    percent: progressPercent(counts.approvedCount, counts.requiredCount),
  };
}
