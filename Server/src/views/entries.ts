import type {
  EntryEvent,
  EntrySummary,
  ProcedureEntry,
  SavedComment,
} from "@chairtime/contract";
import type { SQL } from "drizzle-orm";
import type { Viewer } from "../context";
import { through } from "../policies/policy";
import {
  casePolicy,
  entryPolicy,
  savedCommentPolicy,
} from "../policies/records";
import { supervises } from "../policies/supervision";
import { clinicNameOf, type Fragment, nameOf } from "../utils/sql/fragments";
import { jsonArray, jsonObject, type Shape } from "../utils/sql/json";
import { caseCodeOf } from "./bookings";
import { attachmentView } from "./attachments";
import { STEP_LABEL } from "./steps";
import type { View } from "./view";

const ITS_STEP =
  "from plan_steps where plan_steps.id = procedure_entries.plan_step_id";

const SUMMARY: Shape<EntrySummary> = {
  id: "procedure_entries.id",
  caseId: "procedure_entries.case_id",
  caseCode: caseCodeOf("procedure_entries.case_id"),
  planStepId: "procedure_entries.plan_step_id",
  ...STEP_LABEL,
  studentId: "procedure_entries.student_id",
  studentName: nameOf("procedure_entries.student_id"),
  sessionId: "procedure_entries.session_id",
  performedAt: "procedure_entries.performed_at",
  status: "procedure_entries.status",
  withdrawn: "procedure_entries.withdrawn",
  rating: "procedure_entries.rating",
  competencyAttempt: "procedure_entries.competency_attempt",
  competencyPassed: "procedure_entries.competency_passed",
  submittedAt: "procedure_entries.submitted_at",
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
    claim: "event.claim",
    at: "event.created_at",
  }),
  "from entry_events event where event.entry_id = procedure_entries.id order by event.sequence",
);

export function entryJson(
  viewer: Viewer,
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
      changedStep: "procedure_entries.changed_step - 'categoryId'",
      addsStep: "plan_steps.state = 'proposed'",
      attachments: jsonArray(
        attachmentView.json(viewer),
        "from attachments where attachments.case_id = procedure_entries.case_id and attachments.entry_id = procedure_entries.id order by attachments.created_at",
      ),
      history,
      caseAvailable,
      supervisedByMe: viewer.actor.role === "preceptor" ? supervised : "false",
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
      through(casePolicy, "procedure_entries.case_id")(viewer),
      supervises(viewer, "procedure_entries.case_id"),
    ),
};

export const savedCommentView: View<SavedComment> = {
  policy: savedCommentPolicy,
  json: () =>
    jsonObject<SavedComment>({
      id: "saved_comments.id",
      text: "saved_comments.text",
    }),
};
