import {
  type Home,
  HOME_ROWS,
  HOUR_MS,
  type Queue,
  QUEUE_ROWS,
  schoolDay,
  schoolSpan,
  STUCK_REQUEST_HOURS,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { found } from "../utils/problem";
import { allOf, at, clinicNameOf, startsWithin } from "../utils/sql/fragments";
import { jsonObject, type JsonText, type Shape } from "../utils/sql/json";
import { bookingView, waitlistView } from "./bookings";
import { noticeView } from "./notices";
import { progressCounts, withPercent } from "./progress";
import {
  HANDOVERS,
  NOTHING,
  queueShape,
  shortlist,
  undecided,
  withProposals,
} from "./queue";
import { attendedBy, sessionView } from "./sessions";
import { nestedList, readJson } from "./view";
import { waitingCalls } from "./checks";
import { entrySummaryView } from "./entries";
import { evaluationView, unevaluatedStudents } from "./assessment";

const EMPTY = "'[]'::json";

function setUpJson({ school }: Viewer): SQL {
  const has = (table: string, where = "true"): SQL =>
    sql`exists (select from ${sql.raw(table)} where school_id = ${school.id} and ${sql.raw(where)})`;
  return jsonObject<NonNullable<Home["setUp"]>>({
    clinic: has("clinics"),
    term: has("terms"),
    people: has("users", "role = 'preceptor'"),
    sessions: has("sessions"),
    cases: has("cases"),
  });
}

export function readQueue(viewer: Viewer): Promise<JsonText<Queue>> {
  return readJson(viewer, jsonObject(queueShape(viewer, QUEUE_ROWS)));
}

export async function readHome(viewer: Viewer): Promise<Home> {
  const { actor, now, school } = viewer;
  const date = schoolDay(now, school.timezone);
  const today = schoolSpan(date, date, school.timezone);
  const [isStudent, isAdmin] = [
    actor.role === "student",
    actor.role === "admin",
  ];
  const soon = sql`bookings.starts_at < ${at(new Date(now.getTime() + STUCK_REQUEST_HOURS * HOUR_MS))}`;
  const bookingsWhere = (where: SQL): SQL =>
    shortlist(viewer, HOME_ROWS, {
      view: bookingView,
      where,
      orderBy: "bookings.starts_at",
    });

  const shape: Shape<Home> = {
    ...queueShape(viewer, HOME_ROWS),
    today: nestedList(
      viewer,
      sessionView,
      allOf(startsWithin("sessions", today), !isAdmin && attendedBy(actor.id)),
      `sessions.starts_at, ${clinicNameOf("sessions.clinic_id")}`,
    ),
    calls: isAdmin ? EMPTY : waitingCalls(viewer),
    inReview: isStudent
      ? shortlist(viewer, HOME_ROWS, {
          view: entrySummaryView,
          where: sql`procedure_entries.student_id = ${actor.id} and procedure_entries.status = 'submitted'`,
          orderBy: "procedure_entries.submitted_at",
        })
      : NOTHING,
    proposed: isStudent
      ? shortlist(viewer, HOME_ROWS, withProposals(viewer))
      : NOTHING,
    evaluations: isAdmin
      ? NOTHING
      : shortlist(viewer, HOME_ROWS, {
          view: evaluationView,
          where: `evaluations.status = '${isStudent ? "submitted" : "draft"}'`,
          orderBy: "evaluations.created_at",
        }),
    unevaluated:
      actor.role === "preceptor" ? unevaluatedStudents(viewer) : EMPTY,
    pendingDeletions: isAdmin
      ? sql`(select count(*) from deletion_requests where school_id = ${school.id} and status = 'pending')`
      : "0",
    setUp: isAdmin ? setUpJson(viewer) : "null",
    stuckRequests: isAdmin
      ? bookingsWhere(allOf(undecided(viewer), soon))
      : NOTHING,
    stuckHandovers: isAdmin ? shortlist(viewer, HOME_ROWS, HANDOVERS) : NOTHING,
    upcoming: isStudent
      ? bookingsWhere(
          sql`bookings.status = 'approved' and bookings.starts_at >= ${at(today.end)}`,
        )
      : NOTHING,
    waitlist: isStudent
      ? nestedList(
          viewer,
          waitlistView,
          "waitlist_places.lapsed_at is null",
          "waitlist_places.sequence",
        )
      : EMPTY,
    notices: shortlist(viewer, HOME_ROWS, {
      view: noticeView,
      where: "not notices.read",
      orderBy: "notices.created_at desc",
    }),
    progress: isStudent ? progressCounts(viewer, actor.id) : EMPTY,
  };
  const { home } = found(
    await viewer.db.rows<{ home: Home }>(
      sql`select ${jsonObject(shape)} as home`,
    ),
  );
  return { ...home, progress: home.progress.map(withPercent) };
}
