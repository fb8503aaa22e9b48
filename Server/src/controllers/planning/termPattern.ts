import type { Input, TermPattern } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { jsonArray, jsonObject } from "../../utils/sql/json";
import { personJson } from "../../views/people";
import { termView } from "../../views/school";
import { PRECEPTOR_IDS } from "../../views/sessions";
import { load } from "../../views/view";

const STILL_TEACHING =
  "from users where users.id = any(usual.preceptor_ids) and users.active and users.role = 'preceptor' order by users.full_name";

const patternJson = jsonObject<TermPattern>({
  clinicId: "clinics.id",
  clinicName: "clinics.name",
  weekdays: "usual.weekdays",
  startTime: "usual.start_time",
  endTime: "usual.end_time",
  capacity: "least(usual.capacity, clinics.chair_count)",
  cohortYears: "usual.cohort_years",
  preceptorIds: jsonArray("users.id", STILL_TEACHING),
  preceptors: jsonArray(personJson, STILL_TEACHING),
});

/** Each series' most common form on each weekday. One-off sessions and one-off changes drop out. */
export async function getTermPattern(
  viewer: Viewer,
  { id }: Input<"getTermPattern">,
): Promise<{ items: TermPattern[] }> {
  await load(viewer, termView, id);
  const zone = viewer.school.timezone;
  const rows = await viewer.db.rows<{ pattern: TermPattern }>(sql`
    with held as (
      select series_id, clinic_id, capacity, cohort_years, starts_at, ${sql.raw(PRECEPTOR_IDS)} as preceptor_ids,
        extract(isodow from starts_at at time zone ${zone})::int as weekday,
        to_char(starts_at at time zone ${zone}, 'HH24:MI') as start_time, to_char(ends_at at time zone ${zone}, 'HH24:MI') as end_time
      from sessions where term_id = ${id} and (status = 'scheduled' or closure_id is not null)),
    commonest as (
      select distinct on (coalesce(series_id::text, clinic_id || start_time), weekday)
        weekday, clinic_id, start_time, end_time, capacity, cohort_years, preceptor_ids
      from held group by series_id, weekday, clinic_id, start_time, end_time, capacity, cohort_years, preceptor_ids
      having series_id is not null or count(*) > 1
      order by coalesce(series_id::text, clinic_id || start_time), weekday, count(*) desc, max(starts_at) desc),
    usual as (
      select array_agg(distinct weekday) as weekdays, clinic_id, start_time, end_time, capacity, cohort_years, preceptor_ids
      from commonest group by 2, 3, 4, 5, 6, 7)
    select ${patternJson} as pattern from usual join clinics on clinics.id = usual.clinic_id and clinics.active
    order by lower(clinics.name), usual.start_time, usual.weekdays`);
  return { items: rows.map((row) => row.pattern) };
}
