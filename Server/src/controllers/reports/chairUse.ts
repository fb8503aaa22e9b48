import { type ChairUse, type Input, schoolSpan } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { toCsv } from "../../utils/csv";
import { allOf, live, startsWithin } from "../../utils/sql/fragments";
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
      sum(capacity)::int as offered, sum(booked)::int as booked, sum(waiting)::int as waitlisted,
      sum(seen)::int as seen, sum(no_show)::int as "patientNoShow", sum(called_off)::int as "patientCancelled", sum(absent)::int as "studentAbsent"
    from (
      select date_trunc('week', sessions.starts_at at time zone ${zone})::date as week, sessions.id, sessions.clinic_id, sessions.capacity,
        (select count(*) from waitlist_places where session_id = sessions.id) as waiting
      ${visibleRows(viewer, sessionView, held)}
    ) counted join clinics on clinics.id = counted.clinic_id, lateral (
      select count(*) as booked, count(*) filter (where outcome = 'seen') as seen, count(*) filter (where outcome = 'patient_no_show') as no_show,
        count(*) filter (where outcome = 'patient_cancelled') as called_off, count(*) filter (where outcome = 'student_absent') as absent
      from bookings where session_id = counted.id and ${live()}) visits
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
    seen: "Seen",
    patientNoShow: "Patient no-show",
    patientCancelled: "Patient cancelled",
    studentAbsent: "Student absent",
  });
}
