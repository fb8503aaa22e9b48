import { type OwnDrafts, type ProcedureDraft } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { procedureDraftPolicy } from "../policies/records";
import { jsonArray, jsonObject, type JsonText } from "../utils/sql/json";
import { evaluationView, portfolioView } from "./assessment";
import { attachmentView } from "./attachments";
import { nestedList, readJson, type View } from "./view";

export const procedureDraftView: View<ProcedureDraft> = {
  policy: procedureDraftPolicy,
  json: (viewer) =>
    jsonObject<ProcedureDraft>({
      id: "procedure_drafts.id",
      caseId: "procedure_drafts.case_id",
      caseCode:
        "(select case_code from cases where cases.id = procedure_drafts.case_id)",
      entryId: "procedure_drafts.entry_id",
      form: "procedure_drafts.form",
      attachments: jsonArray(
        attachmentView.json(viewer),
        "from attachments where attachments.procedure_draft_id = procedure_drafts.id order by attachments.created_at",
      ),
      updatedAt: "procedure_drafts.updated_at",
      version: "procedure_drafts.version",
    }),
};

export function readDrafts(viewer: Viewer): Promise<JsonText<OwnDrafts>> {
  const { id } = viewer.actor;
  return readJson(
    viewer,
    jsonObject<OwnDrafts>({
      portfolio: nestedList(
        viewer,
        portfolioView,
        sql`portfolio_entries.student_id = ${id} and portfolio_entries.status = 'draft'`,
        "portfolio_entries.updated_at",
      ),
      evaluation: nestedList(
        viewer,
        evaluationView,
        sql`evaluations.evaluator_id = ${id} and evaluations.status = 'draft'`,
        "evaluations.created_at",
      ),
      procedure: nestedList(
        viewer,
        procedureDraftView,
        "true",
        "procedure_drafts.updated_at",
      ),
    }),
  );
}
