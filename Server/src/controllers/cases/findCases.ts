import {
  type Attention,
  type CaseFilters,
  type CaseSummary,
  DAY_MS,
  IDLE_DAYS,
  type Input,
  type Page,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { activeCasePolicy } from "../../policies/records";
import { toCsv } from "../../utils/csv";
import {
  ACTIVE_CASE,
  allOf,
  at,
  contains,
  endsAfter,
  type Fragment,
  fragment,
  live,
} from "../../utils/sql/fragments";
import { jsonObject, type JsonText } from "../../utils/sql/json";
import {
  casesAmong,
  caseSummaryView,
  READY_TO_CONFIRM,
  STEP_COUNTS,
  STILL_TO_COME,
  summaryShape,
} from "../../views/cases";
import { PROPOSED_STEP } from "../../views/steps";
import { readPage, type View, visibleRows } from "../../views/view";

function noVisitAfter(moment: Date, counted = "true"): SQL {
  return sql`not exists (select from bookings visit where visit.case_id = cases.id and ${sql.raw(counted)} and ${live("visit")} and ${endsAfter("visit", moment)})`;
}

function needing(attention: Attention, viewer: Viewer): SQL {
  const { now, school } = viewer;
  const longAgo = new Date(now.getTime() - IDLE_DAYS * DAY_MS);
  switch (attention) {
    case "to_review":
      return allOf(
        ACTIVE_CASE,
        casesAmong(
          viewer,
          sql`
        select case_id from procedure_entries where school_id = ${school.id} and status = 'submitted'
        union all select case_id from plan_steps where school_id = ${school.id} and ${sql.raw(PROPOSED_STEP)}`,
        ),
      );
    case "to_confirm":
      return allOf(READY_TO_CONFIRM);
    case "no_visit":
      return allOf(
        ACTIVE_CASE,
        noVisitAfter(now, STILL_TO_COME),
        `(${READY_TO_CONFIRM}) is not true`,
      );
    case "idle":
      return allOf(
        ACTIVE_CASE,
        sql`cases.created_at < ${at(longAgo)}`,
        noVisitAfter(longAgo),
        sql`not exists (select from procedure_entries where case_id = cases.id and performed_at > ${at(longAgo)})`,
        sql`not exists (select from progress_notes where case_id = cases.id and performed_at > ${at(longAgo)})`,
      );
  }
}

function matching(
  viewer: Viewer,
  { q, status, discipline, studentId, preceptorId, attention }: CaseFilters,
): SQL {
  return allOf(
    q && contains("cases.case_code", q),
    status === "active" ? ACTIVE_CASE : status && sql`cases.status = ${status}`,
    discipline && sql`lower(cases.discipline) = lower(${discipline})`,
    studentId && sql`cases.student_id = ${studentId}`,
    preceptorId && sql`cases.preceptor_id = ${preceptorId}`,
    attention && needing(attention, viewer),
  );
}

/** Only an active case can need attention. */
function viewFor({ status, attention }: CaseFilters): View<CaseSummary> {
  return status === "active" || attention
    ? { ...caseSummaryView, policy: activeCasePolicy }
    : caseSummaryView;
}

export function listCases(
  viewer: Viewer,
  { query }: Input<"listCases">,
): Promise<JsonText<Page<CaseSummary>>> {
  return readPage(
    viewer,
    viewFor(query),
    query,
    { by: "lower(cases.case_code)", type: "text" },
    matching(viewer, query),
  );
}

export async function listDisciplines(
  viewer: Viewer,
): Promise<{ items: string[] }> {
  const firstWhere = (condition?: string): SQL =>
    sql`(select min(discipline) ${visibleRows(viewer, caseSummaryView, condition)})`;
  // An administrator sees every case, so it pays to hop through the index from one spelling to the next.
  const spellings =
    viewer.actor.role === "admin"
      ? sql`select ${firstWhere()} union all select ${firstWhere("discipline > name")} from spelled where name is not null`
      : sql`select distinct discipline ${visibleRows(viewer, caseSummaryView)}`;
  const rows = await viewer.db.rows<{ name: string }>(sql`
    with recursive spelled (name) as (${spellings})
    select min(name) as name from spelled where name is not null group by lower(name) order by lower(name)`);
  return { items: rows.map(({ name }) => name) };
}

export async function exportCases(
  viewer: Viewer,
  { query }: Input<"exportCases">,
): Promise<string> {
  const zone = viewer.school.timezone;
  const {
    caseCode,
    discipline,
    studentName,
    preceptorName,
    doneCount,
    stepCount,
    toReviewCount,
    nextVisit,
    createdAt,
  } = summaryShape(viewer);
  const local = (moment: Fragment, pattern: string): SQL =>
    sql`to_char(${fragment(moment)} at time zone ${zone}, ${pattern})`;
  const line = jsonObject(
    {
      caseCode,
      discipline,
      studentName,
      preceptorName,
      doneCount,
      stepCount,
      toReviewCount,
      status: "replace(cases.status, '_', ' ')",
      nextVisit: local(nextVisit, "YYYY-MM-DD HH24:MI"),
      createdAt: local(createdAt, "YYYY-MM-DD"),
    },
    STEP_COUNTS,
  );
  const rows = await viewer.db.rows<{ line: Record<string, unknown> }>(sql`
    select ${line} as line ${visibleRows(viewer, viewFor(query), matching(viewer, query))} order by lower(cases.case_code)`);
  return toCsv(
    rows.map((row) => row.line),
    {
      caseCode: "Case code",
      status: "State",
      discipline: "Discipline",
      studentName: "Student",
      preceptorName: "Preceptor",
      doneCount: "Steps done",
      stepCount: "Steps",
      toReviewCount: "Entries to review",
      nextVisit: "Next visit",
      createdAt: "Opened",
    },
  );
}
