import {
  type Home,
  HOME_ROWS,
  schoolDay,
  schoolSpan,
  type Shortlist,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import {
  covers,
  hasActiveSupervisor,
  supervises,
} from "../policies/supervision";
import { found } from "../utils/problem";
import {
  allOf,
  at,
  clinicNameOf,
  endsAfter,
  type Fragment,
  startsWithin,
} from "../utils/sql/fragments";
import { jsonArray, jsonObject, type Shape } from "../utils/sql/json";
import { bookingView, waitlistView } from "./bookings";
import { caseSummaryView, READY_TO_CONFIRM } from "./cases";
import { entrySummaryView } from "./entries";
import { noticeView } from "./notices";
import { progressCounts, withPercent } from "./progress";
import { attendedBy, sessionView } from "./sessions";
import { nestedList, type View, visibleRows } from "./view";

const EMPTY = "'[]'::json";

function shortlist<Item>(
  viewer: Viewer,
  view: View<Item>,
  where: Fragment,
  orderBy: string,
): SQL {
  const [table, order] = [sql.raw(view.policy.table), sql.raw(orderBy)];
  const items = jsonArray(
    view.json(viewer),
    sql`from (select * from matching ${table} order by ${order} limit ${sql.raw(String(HOME_ROWS))}) ${table} order by ${order}`,
  );
  return sql`(with matching as (select ${table}.* ${visibleRows(viewer, view, where)})
    select ${jsonObject<Shortlist<Item>>({ count: "(select count(*) from matching)", items })})`;
}

function entriesWaiting(viewer: Viewer): SQL {
  const submitted = "procedure_entries.status = 'submitted'";
  switch (viewer.actor.role) {
    case "preceptor":
      return allOf(
        submitted,
        supervises(viewer, "procedure_entries.case_id"),
        sql`procedure_entries.student_id <> ${viewer.actor.id}`,
      );
    case "admin":
      return allOf(
        submitted,
        sql`not ${hasActiveSupervisor(viewer.now, "procedure_entries.case_id")}`,
      );
    case "student":
      return sql`procedure_entries.student_id = ${viewer.actor.id} and procedure_entries.status = 'returned' and not procedure_entries.withdrawn
        and not exists (select from procedure_entries later where later.plan_step_id = procedure_entries.plan_step_id and later.status <> 'returned')
        and exists (select from cases where cases.id = procedure_entries.case_id and cases.status not in ('completed', 'closed'))`;
  }
}

const CASES_WAITING = {
  student: "cases.status = 'transferred'",
  preceptor: READY_TO_CONFIRM,
  admin: `cases.status = 'transferred' or (${READY_TO_CONFIRM})`,
};

export async function readHome(viewer: Viewer): Promise<Home> {
  const { actor, now, school } = viewer;
  const date = schoolDay(now, school.timezone);
  const today = schoolSpan(date, date, school.timezone);
  const isStudent = actor.role === "student";

  const shape: Shape<Home> = {
    today: nestedList(
      viewer,
      sessionView,
      allOf(
        startsWithin("sessions", today),
        actor.role !== "admin" && attendedBy(actor.id),
      ),
      `sessions.starts_at, ${clinicNameOf("sessions.clinic_id")}`,
    ),
    requests: shortlist(
      viewer,
      bookingView,
      allOf(
        "bookings.status = 'requested'",
        endsAfter("bookings", now),
        actor.role === "preceptor" && covers(actor.id, "bookings.session_id"),
      ),
      "bookings.starts_at, bookings.created_at",
    ),
    entries: shortlist(
      viewer,
      entrySummaryView,
      entriesWaiting(viewer),
      "procedure_entries.performed_at",
    ),
    cases: shortlist(
      viewer,
      caseSummaryView,
      CASES_WAITING[actor.role],
      "cases.created_at",
    ),
    upcoming: shortlist(
      viewer,
      bookingView,
      isStudent
        ? sql`bookings.status = 'approved' and bookings.starts_at >= ${at(today.end)}`
        : "false",
      "bookings.starts_at",
    ),
    waitlist: isStudent
      ? nestedList(
          viewer,
          waitlistView,
          "waitlist_places.lapsed_at is null",
          "waitlist_places.sequence",
        )
      : EMPTY,
    notices: shortlist(
      viewer,
      noticeView,
      "not notices.read",
      "notices.created_at desc",
    ),
    progress: isStudent ? progressCounts(viewer, actor.id) : EMPTY,
  };
  const { home } = found(
    await viewer.db.rows<{ home: Home }>(
      sql`select ${jsonObject(shape)} as home`,
    ),
  );
  return { ...home, progress: home.progress.map(withPercent) };
}
