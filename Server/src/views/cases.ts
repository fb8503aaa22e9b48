import type { CaseDetail, CaseSummary, PlanStep } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { casePolicy } from "../policies/records";
import { endsAfter, live, nameOf } from "../utils/sql/fragments";
import { jsonArray, jsonObject, type Shape } from "../utils/sql/json";
import { bookingView, stepLabelJson } from "./bookings";
import { entryJson } from "./entries";
import { categoryNameOf } from "./school";
import { nestedList, type View } from "./view";

const STEP_COUNTS =
  "from (select count(*) as planned, count(*) filter (where done) as done from plan_steps where plan_steps.case_id = cases.id) counts";

export const READY_TO_CONFIRM =
  "cases.status = 'in_treatment' and (select bool_and(done) from plan_steps where plan_steps.case_id = cases.id)";

function summaryShape({ now }: Viewer): Shape<CaseSummary> {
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
    toReviewCount:
      "(select count(*) from procedure_entries waiting where waiting.case_id = cases.id and waiting.status = 'submitted')",
    openSteps: jsonArray(
      stepLabelJson,
      "from plan_steps where plan_steps.case_id = cases.id and not plan_steps.done order by plan_steps.position",
    ),
    nextVisit: sql`(select min(visit.starts_at) from bookings visit where visit.case_id = cases.id and ${live("visit")} and ${endsAfter("visit", now)})`,
    createdAt: "cases.created_at",
    version: "cases.version",
  };
}

const planSteps = jsonArray(
  jsonObject<PlanStep>({
    id: "plan_steps.id",
    caseId: "plan_steps.case_id",
    procedureCode: "plan_steps.procedure_code",
    description: "plan_steps.description",
    category: categoryNameOf("plan_steps.category_id"),
    order: "plan_steps.position",
    done: "plan_steps.done",
  }),
  "from plan_steps where plan_steps.case_id = cases.id order by plan_steps.position",
);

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
          sql`bookings.case_id = cases.id and ${live()}`,
          "bookings.starts_at",
        ),
        attachments: "'[]'::json",
      },
      STEP_COUNTS,
    ),
};
