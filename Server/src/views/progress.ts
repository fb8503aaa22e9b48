import { type ProgressItem, progressPercent } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { jsonArray, jsonObject } from "../utils/sql/json";

export type ProgressCounts = Omit<ProgressItem, "percent">;

/** Every category that has a requirement or that the student has earned credit in. */
export function progressCounts({ school }: Viewer, studentId: string): SQL {
  return jsonArray(
    jsonObject<ProgressCounts>({
      category: "categories.name",
      approvedCount: "coalesce(earned.count, 0)",
      requiredCount: "coalesce(requirements.required_count, 0)",
    }),
    sql`from categories
      left join requirements on requirements.category_id = categories.id
      left join (
        select step.category_id, count(*) from procedure_entries signed join plan_steps step on step.id = signed.plan_step_id
        where signed.student_id = ${studentId} and signed.status = 'approved' group by 1
      ) earned on earned.category_id = categories.id
      where categories.school_id = ${school.id} and (requirements.id is not null or earned.count > 0)
      order by lower(categories.name)`,
  );
}

export function withPercent(counts: ProgressCounts): ProgressItem {
  return {
    ...counts,
    percent: progressPercent(counts.approvedCount, counts.requiredCount),
  };
}
