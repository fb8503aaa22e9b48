import type {
  CaseDetail,
  CaseSummary,
  ProgressNote,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { casePolicy } from "../policies/records";
import { amongFew, endsAfter, live, nameOf } from "../utils/sql/fragments";
import { jsonArray, jsonObject, type Shape } from "../utils/sql/json";
import { bookingView } from "./bookings";
import { entryJson } from "./entries";
import { attachmentView } from "./attachments";
import { namedStepJson, OPEN_STEP, planStepJson } from "./steps";
import { nestedList, type View } from "./view";

export const STEP_COUNTS = `from (
  select count(*) filter (where state = 'planned') as planned, count(*) filter (where done) as done, count(*) filter (where state = 'proposed') as proposed
  from plan_steps where plan_steps.case_id = cases.id) counts`;

/** A visit that has ended, or that is a former student's, is not the next one. */
export const STILL_TO_COME =
  "visit.outcome is null and visit.student_id = cases.student_id";

/** The same as the completion rule: something is done, and nothing is open or proposed. */
export const READY_TO_CONFIRM = `cases.status = 'in_treatment'
  and not exists (select from plan_steps where plan_steps.case_id = cases.id and ${OPEN_STEP})
  and not exists (select from plan_steps where plan_steps.case_id = cases.id and plan_steps.state = 'proposed')
  and exists (select from plan_steps where plan_steps.case_id = cases.id and plan_steps.done)`;

/** The cases in a short list of ids. A preceptor's policy is such a list too, and an index search by both would try every pair. */
export function casesAmong({ actor }: Viewer, ids: SQL): SQL {
  return actor.role === "preceptor"
    ? sql`(cases.id in (${ids})) is true`
    : amongFew("cases.id", ids);
}

export function summaryShape({ now }: Viewer): Shape<CaseSummary> {
  return {
    id: "cases.id",
    schoolId: "cases.school_id",
    caseCode: "cases.case_code",
    studentId: "cases.student_id",
    studentName: nameOf("cases.student_id"),
    preceptorId: "cases.preceptor_id",
    preceptorName: nameOf("cases.preceptor_id"),
    discipline: "cases.discipline",
    status: "cases.status",
    stepCount: "counts.planned",
    doneCount: "counts.done",
    proposedCount: "counts.proposed",
    toReviewCount:
      "(select count(*) from procedure_entries waiting where waiting.case_id = cases.id and waiting.status = 'submitted')",
    openSteps: jsonArray(
      namedStepJson,
      `from plan_steps where plan_steps.case_id = cases.id and ${OPEN_STEP} order by plan_steps.position`,
    ),
    nextVisit: sql`(select min(visit.starts_at) from bookings visit where visit.case_id = cases.id and ${sql.raw(STILL_TO_COME)} and ${live("visit")} and ${endsAfter("visit", now)})`,
    createdAt: "cases.created_at",
    version: "cases.version",
  };
}

const planSteps = jsonArray(
  planStepJson,
  "from plan_steps where plan_steps.case_id = cases.id order by plan_steps.position",
);

const progressNotes = jsonArray(
  jsonObject<ProgressNote>({
    id: "note.id",
    planStepId: "note.plan_step_id",
    sessionId: "note.session_id",
    studentName: nameOf("note.student_id"),
    performedAt: "note.performed_at",
    notes: "note.notes",
  }),
  "from progress_notes note where note.case_id = cases.id order by note.performed_at desc",
);

/** The case's own bookings, and the duties on which its patient walked in or was treated. */
const VISIT_IDS = `select id from bookings own where own.case_id = cases.id
  union all
  select duty.id from (
    select session_id, student_id from case_events where case_id = cases.id
    union select session_id, student_id from procedure_entries where case_id = cases.id
    union select session_id, student_id from progress_notes where case_id = cases.id
  ) seen join bookings duty using (session_id, student_id) where duty.case_id is null`;

export const caseSummaryView: View<CaseSummary> = {
  policy: casePolicy,
  json: (viewer) => jsonObject(summaryShape(viewer), STEP_COUNTS),
};

export const caseView: View<CaseDetail> = {
  policy: casePolicy,
  audited: true,
  json: (viewer) =>
    jsonObject<CaseDetail>(
      {
        ...summaryShape(viewer),
        chiefComplaint: "cases.chief_complaint",
        statusNote: "cases.status_note",
        planSteps,
        // Whoever sees a case sees all its entries, and a preceptor who sees it supervises it.
        procedureEntries: jsonArray(
          entryJson(viewer, "true", "true"),
          "from procedure_entries where procedure_entries.case_id = cases.id order by procedure_entries.performed_at desc",
        ),
        visits: nestedList(
          viewer,
          bookingView,
          sql`bookings.id = any(array(${sql.raw(VISIT_IDS)})) and ${live()}`,
          "bookings.starts_at",
        ),
        progressNotes,
        attachments: jsonArray(
          attachmentView.json(viewer),
          "from attachments where attachments.case_id = cases.id order by attachments.created_at",
        ),
      },
      STEP_COUNTS,
    ),
};
