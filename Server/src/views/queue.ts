import {
  type CaseSummary,
  DAY_MS,
  type Queue,
  type Shortlist,
  STUCK_ENTRY_DAYS,
  type WaitingCase,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { activeCasePolicy } from "../policies/records";
import {
  amongSupervised,
  coversAfter,
  hasActiveSupervisor,
} from "../policies/supervision";
import {
  ACTIVE_CASE,
  allOf,
  at,
  endsAfter,
  type Fragment,
} from "../utils/sql/fragments";
import { jsonArray, jsonObject, type Shape } from "../utils/sql/json";
import { bookingView } from "./bookings";
import {
  casesAmong,
  READY_TO_CONFIRM,
  STEP_COUNTS,
  summaryShape,
} from "./cases";
import { entrySummaryView } from "./entries";
import { PROPOSED_STEP } from "./steps";
import { type View, visibleRows } from "./view";
import { portfolioView } from "./assessment";

export const NOTHING = `'{"count":0,"items":[]}'::json`;

export interface Selection<Item> {
  view: View<Item>;
  where: Fragment;
  orderBy: string;
}

/** The count of all that match, and the first `rows` of them. */
export function shortlist<Item>(
  viewer: Viewer,
  rows: number,
  { view, where, orderBy }: Selection<Item>,
): SQL {
  const [table, order] = [sql.raw(view.policy.table), sql.raw(orderBy)];
  const items = jsonArray(
    view.json(viewer),
    sql`from (select * from matching ${table} order by ${order} limit ${sql.raw(String(rows))}) ${table} order by ${order}`,
  );
  return sql`(with matching as (select ${table}.* ${visibleRows(viewer, view, where)})
    select ${jsonObject<Shortlist<Item>>({ count: "(select count(*) from matching)", items })})`;
}

/** Cases that wait for someone, longest first. `since` is when each began to. */
function waitingCases(where: Fragment, since: string): Selection<WaitingCase> {
  const waitingSince = `coalesce(${since}, cases.created_at)`;
  const json = (viewer: Viewer): SQL =>
    jsonObject<CaseSummary & { waitingSince: string }>(
      { ...summaryShape(viewer), waitingSince },
      STEP_COUNTS,
    );
  return {
    view: { policy: activeCasePolicy, json },
    where,
    orderBy: waitingSince,
  };
}

function latestEvent(kind: string): string {
  return `(select max(created_at) from case_events where case_id = cases.id and kind = '${kind}')`;
}

function withStep(viewer: Viewer, condition: string): SQL {
  return allOf(
    ACTIVE_CASE,
    casesAmong(
      viewer,
      sql`select case_id from plan_steps where plan_steps.school_id = ${viewer.school.id} and ${sql.raw(condition)}`,
    ),
  );
}

export function withProposals(viewer: Viewer): Selection<WaitingCase> {
  return waitingCases(
    withStep(viewer, PROPOSED_STEP),
    latestEvent("step_proposed"),
  );
}

export const HANDOVERS = waitingCases(
  "cases.status = 'transferred'",
  latestEvent("transferred"),
);
const FINISHED = waitingCases(
  READY_TO_CONFIRM,
  "(select max(reviewed_at) from procedure_entries where case_id = cases.id)",
);

export function undecided({ actor, now }: Viewer): SQL {
  return allOf(
    "bookings.status = 'requested'",
    endsAfter("bookings", now),
    // `is true` keeps this a filter that runs before the costlier policy. As a join it would run after.
    actor.role === "preceptor" &&
      sql`(${coversAfter(now, actor.id, "bookings.session_id")}) is true`,
  );
}

function entriesWaiting(viewer: Viewer): SQL {
  const submitted = "procedure_entries.status = 'submitted'";
  const overdue = at(
    new Date(viewer.now.getTime() - STUCK_ENTRY_DAYS * DAY_MS),
  );
  switch (viewer.actor.role) {
    case "preceptor":
      return allOf(
        submitted,
        // A case cannot end while an entry awaits review.
        amongSupervised(viewer, "procedure_entries.case_id", ACTIVE_CASE),
        sql`procedure_entries.student_id <> ${viewer.actor.id}`,
      );
    case "admin":
      return allOf(
        submitted,
        sql`procedure_entries.submitted_at < ${overdue} or not ${hasActiveSupervisor(viewer.now, "procedure_entries.case_id")}`,
      );
    case "student":
      return sql`procedure_entries.student_id = ${viewer.actor.id} and procedure_entries.status = 'returned' and not procedure_entries.withdrawn
        and not exists (select from procedure_entries later where later.plan_step_id = procedure_entries.plan_step_id and later.status <> 'returned')
        and exists (select from cases join plan_steps on plan_steps.case_id = cases.id
          where cases.id = procedure_entries.case_id and ${sql.raw(ACTIVE_CASE)} and plan_steps.id = procedure_entries.plan_step_id and plan_steps.state <> 'withdrawn')`;
  }
}

export function queueShape(viewer: Viewer, rows: number): Shape<Queue> {
  const { role } = viewer.actor;
  const proposals =
    role === "student"
      ? waitingCases(
          withStep(viewer, "plan_steps.state = 'returned'"),
          latestEvent("step_returned"),
        )
      : withProposals(viewer);
  return {
    requests: shortlist(viewer, rows, {
      view: bookingView,
      where: undecided(viewer),
      orderBy:
        role === "student" ? "bookings.starts_at" : "bookings.created_at",
    }),
    entries: shortlist(viewer, rows, {
      view: entrySummaryView,
      where: entriesWaiting(viewer),
      orderBy: "procedure_entries.submitted_at",
    }),
    portfolios:
      role === "preceptor"
        ? shortlist(viewer, rows, {
            view: portfolioView,
            where: sql`portfolio_entries.status = 'submitted' and portfolio_entries.student_id <> ${viewer.actor.id}`,
            orderBy: "portfolio_entries.updated_at",
          })
        : NOTHING,
    proposals: role === "admin" ? NOTHING : shortlist(viewer, rows, proposals),
    cases: shortlist(viewer, rows, role === "student" ? HANDOVERS : FINISHED),
  };
}
