import { type ChairUse, type Input, schoolSpan } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { toCsv } from "../../utils/csv";
import { allOf, startsWithin } from "../../utils/sql/fragments";
import { bookedCount } from "../../views/seating";
import { sessionView } from "../../views/sessions";
import { visibleRows } from "../../views/view";

export async function getChairUse(
  viewer: Viewer,
  { query }: Input<"getChairUse">,
): Promise<{ items: ChairUse[] }> {
  const zone = viewer.school.timezone;
  const held = allOf(
    "sessions.status = 'scheduled'",
    startsWithin("sessions", schoolSpan(query.from, query.to, zone)),
    query.clinicId && sql`sessions.clinic_id = ${query.clinicId}`,
  );
  const items = await viewer.db.rows<ChairUse>(sql`
    select week as "weekStart", clinics.id as "clinicId", clinics.name as "clinicName",
      sum(capacity)::int as offered, sum(booked)::int as booked, sum(waiting)::int as waitlisted
    from (
      select date_trunc('week', sessions.starts_at at time zone ${zone})::date as week, sessions.clinic_id, sessions.capacity, ${bookedCount} as booked,
        (select count(*) from waitlist_places where session_id = sessions.id) as waiting
      ${visibleRows(viewer, sessionView, held)}
    ) counted join clinics on clinics.id = counted.clinic_id
    group by week, clinics.id order by lower(clinics.name), week`);
  return { items };
}

export async function exportChairUse(
  viewer: Viewer,
  input: Input<"getChairUse">,
): Promise<string> {
  const { items } = await getChairUse(viewer, input);
  return toCsv(items, {
    clinicName: "Clinic",
    weekStart: "Week of",
    offered: "Offered",
    booked: "Booked",
    waitlisted: "Waitlisted",
  });
}
