import type { Category } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { userView } from "../../views/people";
import { REQUIRED_BY_CATEGORY } from "../../views/progress";
import { categoryView } from "../../views/school";
import { visibleRows } from "../../views/view";

/** By category id. */
export type Counts = Record<string, number>;

export function sumOf(...sources: SQL[]): SQL {
  return sql`select category_id, sum(count)::int as count from (${sql.join(
    sources.map((source) => sql`(${source})`),
    sql` union all `,
  )}) parts group by 1`;
}

export function byCategory(source: SQL): SQL {
  return sql`(select coalesce(json_object_agg(category_id, count), '{}') from (${source}) counted)`;
}

export function activeStudents(viewer: Viewer): SQL {
  return visibleRows(
    viewer,
    userView,
    "users.role = 'student' and users.active",
  );
}

/** What each class that has an active student must do, earliest class first. */
export async function requiredByClass(
  viewer: Viewer,
): Promise<Map<number | null, Counts>> {
  const classes = await viewer.db.rows<{
    year: number | null;
    required: Counts;
  }>(sql`
    select cohort_year as year, ${byCategory(REQUIRED_BY_CATEGORY)} as required
    from (select distinct school_id, cohort_year ${activeStudents(viewer)}) users order by 1`);
  return new Map(classes.map(({ year, required }) => [year, required]));
}

export function categoriesOf(viewer: Viewer): Promise<Category[]> {
  return viewer.db.rows<Category>(
    sql`select id, name ${visibleRows(viewer, categoryView)} order by lower(name)`,
  );
}
