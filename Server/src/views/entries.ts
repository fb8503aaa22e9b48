import type {
  EntryEvent,
  EntrySummary,
  ProcedureEntry,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { casePolicy, entryPolicy } from "../policies/records";
import { supervises } from "../policies/supervision";
import { clinicNameOf, type Fragment, nameOf } from "../utils/sql/fragments";
import { jsonArray, jsonObject, type Shape } from "../utils/sql/json";
import { caseCodeOf } from "./bookings";
import { categoryNameOf } from "./school";
import { type View, visibleRows } from "./view";

const ITS_STEP =
  "from plan_steps step where step.id = procedure_entries.plan_step_id";

const SUMMARY: Shape<EntrySummary> = {
  id: "procedure_entries.id",
  caseId: "procedure_entries.case_id",
  caseCode: caseCodeOf("procedure_entries.case_id"),
  planStepId: "procedure_entries.plan_step_id",
  procedureCode: "step.procedure_code",
  description: "step.description",
  category: categoryNameOf("step.category_id"),
  studentId: "procedure_entries.student_id",
  studentName: nameOf("procedure_entries.student_id"),
  sessionId: "procedure_entries.session_id",
  performedAt: "procedure_entries.performed_at",
  status: "procedure_entries.status",
  withdrawn: "procedure_entries.withdrawn",
  reviewerId: "procedure_entries.reviewer_id",
  reviewerName: nameOf("procedure_entries.reviewer_id"),
  reviewedAt: "procedure_entries.reviewed_at",
  version: "procedure_entries.version",
};

const history = jsonArray(
  jsonObject<EntryEvent>({
    id: "event.id",
    kind: "event.kind",
    actorName: nameOf("event.actor_id"),
    text: "event.text",
    at: "event.created_at",
  }),
  "from entry_events event where event.entry_id = procedure_entries.id order by event.sequence",
);

export function entryJson(
  { actor }: Viewer,
  caseAvailable: Fragment,
  supervised: Fragment,
): SQL {
  return jsonObject<ProcedureEntry>(
    {
      ...SUMMARY,
      notes: "procedure_entries.notes",
      reviewComment: "procedure_entries.review_comment",
      clinicName: clinicNameOf(
        "(select visit.clinic_id from sessions visit where visit.id = procedure_entries.session_id)",
      ),
      history,
      caseAvailable,
      supervisedByMe: actor.role === "preceptor" ? supervised : "false",
    },
    ITS_STEP,
  );
}

export const entrySummaryView: View<EntrySummary> = {
  policy: entryPolicy,
  json: () => jsonObject(SUMMARY, ITS_STEP),
};

export const entryView: View<ProcedureEntry> = {
  policy: entryPolicy,
  audited: true,
  json: (viewer) =>
    entryJson(
      viewer,
      sql`exists (select ${visibleRows(viewer, { policy: casePolicy }, "cases.id = procedure_entries.case_id")})`,
      supervises(viewer, "procedure_entries.case_id"),
    ),
};
