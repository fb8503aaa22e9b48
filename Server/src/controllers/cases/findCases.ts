import {
  type Attention,
  type CaseFilters,
  type CaseSummary,
  DAY_MS,
  IDLE_DAYS,
  type Input,
  type Page,
  schoolClock,
  schoolDay,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { toCsv } from "../../utils/csv";
import {
  allOf,
  amongFew,
  at,
  contains,
  endsAfter,
  live,
} from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import {
  caseSummaryView,
  READY_TO_CONFIRM,
  STILL_TO_COME,
} from "../../views/cases";
import { ACTIVE_CASE } from "../../views/progress";
import { PROPOSED_STEP } from "../../views/steps";
import { readPage, visibleRows } from "../../views/view";

function noVisitAfter(moment: Date, counted = "true"): SQL {
  return sql`not exists (select from bookings visit where visit.case_id = cases.id and ${sql.raw(counted)} and ${live("visit")} and ${endsAfter("visit", moment)})`;
}

function needing(attention: Attention, { now, school }: Viewer): SQL {
  const longAgo = new Date(now.getTime() - IDLE_DAYS * DAY_MS);
  switch (attention) {
    case "to_review":
      return allOf(
        ACTIVE_CASE,
        amongFew(
          "cases.id",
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

export function listCases(
  viewer: Viewer,
  { query }: Input<"listCases">,
): Promise<JsonText<Page<CaseSummary>>> {
  return readPage(
    viewer,
    caseSummaryView,
    query,
    { by: "lower(cases.case_code)", type: "text" },
    matching(viewer, query),
  );
}

export async function listDisciplines(
  viewer: Viewer,
): Promise<{ items: string[] }> {
  const rows = await viewer.db.rows<{ name: string }>(sql`
    select min(discipline) as name from (select distinct discipline ${visibleRows(viewer, caseSummaryView)}) spelled group by lower(discipline) order by lower(discipline)`);
  return { items: rows.map(({ name }) => name) };
}

export async function exportCases(
  viewer: Viewer,
  { query }: Input<"exportCases">,
): Promise<string> {
  const zone = viewer.school.timezone;
  const rows = await viewer.db.rows<{ summary: CaseSummary }>(sql`
    select ${caseSummaryView.json(viewer)} as summary ${visibleRows(viewer, caseSummaryView, matching(viewer, query))} order by lower(cases.case_code)`);
  return toCsv(
    rows.map(({ summary: { nextVisit, createdAt, status, ...summary } }) => ({
      ...summary,
      status: status.replace("_", " "),
      nextVisit:
        nextVisit &&
        `${schoolDay(nextVisit, zone)} ${schoolClock(nextVisit, zone)}`,
      createdAt: schoolDay(createdAt, zone),
    })),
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
