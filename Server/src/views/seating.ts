import type { Standing } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import { live, overlapping, uuids } from "../utils/sql/fragments";
import { jsonArray, jsonObject } from "../utils/sql/json";

// The facts that the booking rules read. Each is about the row named `sessions`.

export const bookedCount = sql`(select count(*) from bookings held where held.session_id = sessions.id and ${live("held")})`;

export const takenChairs = jsonArray(
  "distinct held.chair_number",
  sql`from sessions beside join bookings held on held.session_id = beside.id
    where beside.school_id = sessions.school_id and beside.clinic_id = sessions.clinic_id and ${overlapping("beside", "sessions")} and ${live("held")}
    order by 1`,
);

export function isAway(studentId: SQL, start: SQL, zone: string): SQL {
  return sql`exists (
    select from time_away where time_away.student_id = ${studentId}
      and (${start} at time zone ${zone})::date between time_away.first_date and time_away.last_date)`;
}

/** `leaving` are bookings that would be given up for this one, and so are not in its way. */
export function standingJson(
  studentId: SQL,
  zone: string,
  leaving?: string[],
): SQL {
  const held = sql`from bookings held where held.student_id = ${studentId} and ${live("held")}`;
  const kept = leaving
    ? sql`${held} and held.id <> all(${uuids(leaving)})`
    : held;
  const monday = sql`date_trunc('week', sessions.starts_at at time zone ${zone})`;
  return jsonObject<Standing>({
    cohortYear: sql`(select student.cohort_year from users student where student.id = ${studentId})`,
    booked: sql`exists (select ${held} and held.starts_at = sessions.starts_at and held.session_id = sessions.id)`,
    overlapping: sql`exists (select ${kept} and ${overlapping("held", "sessions")} and held.session_id <> sessions.id)`,
    away: isAway(studentId, sql`sessions.starts_at`, zone),
    bookingsThatWeek: sql`(select count(*) ${kept} and held.case_id is not null
      and held.starts_at >= ${monday} at time zone ${zone} and held.starts_at < (${monday} + interval '7 days') at time zone ${zone})`,
  });
}
