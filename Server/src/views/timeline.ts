import { AREAS, type TimelineItem } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { casePolicy } from "../policies/records";
import { clinicNameOf, nameOf } from "../utils/sql/fragments";
import { jsonArray, jsonObject } from "../utils/sql/json";
import type { View } from "./view";

/** As `describeSite` words it. */
const SITE_NAME = `coalesce('${JSON.stringify(AREAS)}'::jsonb ->> site, 'tooth ' || site)`;

function stepNameOf(stepId: string): string {
  return `(select concat_ws(' · ', procedure_code || ' ' || description, ${SITE_NAME}) from plan_steps where plan_steps.id = ${stepId})`;
}

/** Rows of kind, time, an order within one moment, actor, subject and text, for the row named `cases`. */
function happenings({ actor, school }: Viewer): SQL[] {
  const visit = sql`${sql.raw(clinicNameOf("bookings.clinic_id"))} || to_char(starts_at at time zone ${school.timezone}, ', Dy, Mon FMDD, FMHH12:MI AM')`;
  // A former student's bookings stay theirs.
  const visits = sql`from bookings where case_id = cases.id and ${actor.role === "student" ? sql`student_id = ${actor.id}` : sql`true`}`;
  return [
    sql.raw(
      `select kind, created_at, sequence, actor_id, coalesce(${nameOf("case_events.student_id")}, subject), text from case_events where case_id = cases.id`,
    ),
    sql.raw(`select 'entry_' || kind, created_at, sequence, actor_id, ${stepNameOf("plan_step_id")}, text
      from entry_events join procedure_entries on procedure_entries.id = entry_id where case_id = cases.id`),
    sql.raw(
      `select 'progress_note', created_at, 0, student_id, ${stepNameOf("plan_step_id")}, notes from progress_notes where case_id = cases.id`,
    ),
    sql`select 'booking_requested', created_at, 0, student_id, ${visit}, note ${visits}`,
    sql`select 'booking_approved', approved_at, 1, approved_by, ${visit}, null ${visits} and approved_at is not null`,
    sql`select 'booking_' || status, coalesce(decided_at, created_at), 2, decided_by, ${visit}, reason ${visits} and status <> 'requested'`,
    sql`select 'check_waiting', check_calls.created_at, sequence, student_id, kind, null from check_calls join bookings on bookings.id = booking_id where check_calls.case_id = cases.id`,
    sql`select 'check_' || status, answered_at, sequence + 1, answered_by, kind, comment from check_calls where case_id = cases.id and status in ('passed', 'not_yet')`,
    ...(actor.role === "admin"
      ? [
          sql`select 'viewed', min(created_at), 0, actor_id, null, null from audit_events
            where action = 'read' and record_id in (select cases.id union all select id from procedure_entries where case_id = cases.id)
            group by actor_id, (created_at at time zone ${school.timezone})::date`,
        ]
      : []),
  ];
}

const itemJson = jsonObject<TimelineItem>({
  kind: "kind",
  at: "at",
  actorName: nameOf("actor_id"),
  subject: "subject",
  text: "text",
});

export const timelineView: View<{ items: TimelineItem[] }> = {
  policy: casePolicy,
  audited: true,
  json: (viewer) =>
    jsonObject<{ items: unknown }>({
      items: jsonArray(
        itemJson,
        sql`from (${sql.join(happenings(viewer), sql` union all `)}) happening(kind, at, sequence, actor_id, subject, text) order by at desc, sequence desc`,
      ),
    }),
};
