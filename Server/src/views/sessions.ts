import type { Session, SessionDetail } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { sessionPolicy } from "../policies/records";
import { covers } from "../policies/supervision";
import {
  clinicNameOf,
  live,
  nameOf,
  overlapping,
  uuid,
} from "../utils/sql/fragments";
import { jsonArray, jsonObject, type Shape } from "../utils/sql/json";
import { bookingView, WAITLIST_POSITION, waitlistView } from "./bookings";
import { personJson } from "./people";
import { standingJson, takenChairs } from "./seating";
import { nestedList, type View } from "./view";
import { callView } from "./checks";
import { entrySummaryView } from "./entries";

export const PRECEPTOR_IDS =
  "array(select preceptor_id from session_preceptors where session_id = sessions.id order by 1)";

export const preceptorsJson = jsonArray(
  personJson,
  "from session_preceptors join users on users.id = preceptor_id where session_id = sessions.id order by users.full_name",
);

/** One pass over a session's bookings gives both counts. */
export const SESSION_COUNTS = sql`from (
  select count(*) as booked, count(*) filter (where held.status = 'requested') as requested
  from bookings held where held.session_id = sessions.id and ${live("held")}) counts`;

export function sessionShape(
  { actor }: Viewer,
  studentId = actor.role === "student" ? actor.id : undefined,
): Shape<Session> {
  return {
    id: "sessions.id",
    clinicId: "sessions.clinic_id",
    clinicName: clinicNameOf("sessions.clinic_id"),
    termId: "sessions.term_id",
    seriesId: "sessions.series_id",
    start: "sessions.starts_at",
    end: "sessions.ends_at",
    preceptorIds: PRECEPTOR_IDS,
    preceptors: preceptorsJson,
    status: "sessions.status",
    capacity: "sessions.capacity",
    cohortYears: "sessions.cohort_years",
    bookedCount: "counts.booked",
    requestedCount: "counts.requested",
    ownBooking: studentId ? ownBookingJson(studentId) : "null",
    waitlistPosition:
      actor.role === "student"
        ? sql`(select ${sql.raw(WAITLIST_POSITION)} from waitlist_places where session_id = sessions.id and student_id = ${actor.id} and lapsed_at is null)`
        : "null",
    version: "sessions.version",
  };
}

function ownBookingJson(studentId: string): SQL {
  return jsonObject<NonNullable<Session["ownBooking"]>>(
    { id: "own.id", status: "own.status", chairNumber: "own.chair_number" },
    sql`from bookings own where own.student_id = ${studentId} and own.starts_at = sessions.starts_at and own.session_id = sessions.id and ${live("own")}`,
  );
}

/** Sessions as tiles. `studentId` picks whose booking each one shows, when not the viewer's own. */
export function sessionViewOf(studentId?: string): View<Session> {
  return {
    policy: sessionPolicy,
    json: (viewer) =>
      jsonObject(sessionShape(viewer, studentId), SESSION_COUNTS),
  };
}

export const sessionView = sessionViewOf();

const preceptorOverlaps = jsonArray(
  jsonObject<SessionDetail["preceptorOverlaps"][number]>({
    preceptorName: nameOf("here.preceptor_id"),
    clinicName: clinicNameOf("beside.clinic_id"),
  }),
  sql`from sessions beside join session_preceptors here on here.session_id = sessions.id
    where beside.school_id = sessions.school_id and beside.id <> sessions.id and beside.status = 'scheduled' and ${overlapping("beside", "sessions")}
      and ${covers(sql`here.preceptor_id`, "beside.id")}`,
);

export const sessionDetailView: View<SessionDetail> = {
  policy: sessionPolicy,
  json: (viewer) =>
    jsonObject<SessionDetail>(
      {
        ...sessionShape(viewer),
        location: "clinics.location",
        chairCount: "clinics.chair_count",
        takenChairs,
        bookings: nestedList(
          viewer,
          bookingView,
          "bookings.session_id = sessions.id",
          "bookings.chair_number, bookings.created_at",
        ),
        waitlist: nestedList(
          viewer,
          waitlistView,
          "waitlist_places.session_id = sessions.id and lapsed_at is null",
          "waitlist_places.sequence",
        ),
        calls: nestedList(
          viewer,
          callView,
          "check_calls.session_id = sessions.id",
          "check_calls.sequence",
        ),
        entries: nestedList(
          viewer,
          entrySummaryView,
          "procedure_entries.session_id = sessions.id and not procedure_entries.withdrawn",
          "procedure_entries.submitted_at",
        ),
        standing:
          viewer.actor.role === "student"
            ? standingJson(uuid(viewer.actor.id), viewer.school.timezone)
            : "null",
        preceptorOverlaps:
          viewer.actor.role === "student" ? "'[]'::json" : preceptorOverlaps,
      },
      sql`${SESSION_COUNTS}, clinics where clinics.id = sessions.clinic_id`,
    ),
};

/** The sessions that a person attends, as a preceptor or with a live booking. */
export function attendedBy(personId: string): SQL {
  return sql`${covers(personId, "sessions.id")}
    or exists (select from bookings own where own.student_id = ${personId} and own.starts_at = sessions.starts_at and own.session_id = sessions.id and ${live("own")})`;
}
