import type { Input, ReplyOf } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { covers } from "../../policies/supervision";
import { allOf, endsAfter } from "../../utils/sql/fragments";
import { jsonObject, type JsonText } from "../../utils/sql/json";
import { caseSummaryView } from "../../views/cases";
import { userView } from "../../views/people";
import { ACTIVE_CASE } from "../../views/progress";
import { shortlist } from "../../views/queue";
import { sessionView } from "../../views/sessions";
import { readJson, visibleRows } from "../../views/view";

const ROWS = 50;

export function getCommitments(
  viewer: Viewer,
  { id }: Input<"getCommitments">,
): Promise<JsonText<ReplyOf<"getCommitments">>> {
  const casesWhere = (column: string): SQL =>
    shortlist(viewer, ROWS, {
      view: caseSummaryView,
      where: allOf(ACTIVE_CASE, sql`${sql.raw(column)} = ${id}`),
      orderBy: "lower(cases.case_code)",
    });
  const json = jsonObject<ReplyOf<"getCommitments">>({
    ownCases: casesWhere("cases.student_id"),
    supervisedCases: casesWhere("cases.preceptor_id"),
    sessions: shortlist(viewer, ROWS, {
      view: sessionView,
      where: allOf(
        "sessions.status = 'scheduled'",
        endsAfter("sessions", viewer.now),
        covers(id, "sessions.id"),
      ),
      orderBy: "sessions.starts_at",
    }),
  });
  return readJson(
    viewer,
    json,
    visibleRows(viewer, userView, sql`users.id = ${id}`),
  );
}
