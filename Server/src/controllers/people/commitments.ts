import type { Input, ReplyOf, User } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { coversAfter } from "../../policies/supervision";
import { refused } from "../../utils/problem";
import { ACTIVE_CASE, allOf, endsAfter, live } from "../../utils/sql/fragments";
import { jsonObject, type JsonText } from "../../utils/sql/json";
import { caseSummaryView } from "../../views/cases";
import { userView } from "../../views/people";
import { shortlist } from "../../views/queue";
import { sessionView } from "../../views/sessions";
import { readJson, visibleRows } from "../../views/view";

const ROWS = 50;

function comingSessionsOf({ now }: Viewer, id: string): SQL {
  return allOf(
    "sessions.status = 'scheduled'",
    endsAfter("sessions", now),
    coversAfter(now, id, "sessions.id"),
  );
}

/** A new role could not carry on the old one's work, and nothing is cancelled behind the administrator's back. */
export async function requireNoCommitments(
  viewer: Viewer,
  { id, fullName }: User,
): Promise<void> {
  const school = viewer.school.id;
  const [held] = await viewer.db.rows<{ what: string }>(sql`
    select 'active cases' as what from cases where school_id = ${school} and ${allOf(ACTIVE_CASE)} and (student_id = ${id} or preceptor_id = ${id})
    union all select 'coming sessions' from sessions where school_id = ${school} and ${comingSessionsOf(viewer, id)}
    union all select 'coming bookings' from bookings where school_id = ${school} and student_id = ${id} and ${live()} and ${endsAfter("bookings", viewer.now)}
    limit 1`);
  if (held)
    throw refused(
      "has_commitments",
      `${fullName} has ${held.what}. Give those to someone else, or end them, before changing the role.`,
      "role",
    );
}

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
      where: comingSessionsOf(viewer, id),
      orderBy: "sessions.starts_at",
    }),
  });
  return readJson(
    viewer,
    json,
    visibleRows(viewer, userView, sql`users.id = ${id}`),
  );
}
