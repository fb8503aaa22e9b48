import { COVER_DAYS, DAY_MS } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { amongFew, endsAfter, live, mayEndAfter } from "../utils/sql/fragments";

/**
 * Pairs of a case and a preceptor who supervises it: its own preceptor, those who cover
 * a recent or coming visit, and those who covered a visit whose entry awaits review.
 */
export function supervision(now: Date, ownCases = "true"): SQL {
  const since = new Date(now.getTime() - COVER_DAYS * DAY_MS);
  return sql`(
    select cases.id as case_id, cases.preceptor_id from cases where ${sql.raw(ownCases)}
    union all
    select visit.case_id, cover.preceptor_id from bookings visit join session_preceptors cover using (session_id)
    where ${live("visit")} and ${endsAfter("visit", since)} and ${mayEndAfter("cover", since)}
    union all
    select waiting.case_id, cover.preceptor_id from procedure_entries waiting join session_preceptors cover using (session_id)
    where waiting.status = 'submitted'
  ) supervision`;
}

export function supervises({ actor, now }: Viewer, caseId: string): SQL {
  return sql`exists (select from ${supervision(now)} where supervision.case_id = ${sql.raw(caseId)} and supervision.preceptor_id = ${actor.id})`;
}

/**
 * The same, to pick a list's rows by. It lists the preceptor's cases once, which as a join the planner may do again
 * for each row. A list that wants only some cases says so in `ownCases`, and is spared the preceptor's whole past.
 */
export function amongSupervised(
  { actor, now }: Viewer,
  caseId: string,
  ownCases?: string,
): SQL {
  return amongFew(
    caseId,
    sql`select case_id from ${supervision(now, ownCases)} where preceptor_id = ${actor.id}`,
  );
}

/** `offset 0` makes the planner ask case by case, and not list every supervised case in the database. */
export function hasActiveSupervisor(now: Date, caseId: string): SQL {
  return sql`exists (
    select from ${supervision(now)} where supervision.case_id = ${sql.raw(caseId)}
      and (select supervisor.active and supervisor.role = 'preceptor' from users supervisor where supervisor.id = supervision.preceptor_id) offset 0)`;
}

/** For a list of what is still to end. It reads the preceptor's coming sessions once. */
export function coversAfter(
  moment: Date,
  preceptorId: string,
  sessionId: string,
): SQL {
  return sql`${sql.raw(sessionId)} in (select session_id from session_preceptors cover where cover.preceptor_id = ${preceptorId} and ${mayEndAfter("cover", moment)})`;
}

/** `offset 0` makes the planner ask session by session, and not list all that the preceptor ever covered. */
export function covers(preceptorId: string | SQL, sessionId: string): SQL {
  return sql`exists (select from session_preceptors cover where cover.session_id = ${sql.raw(sessionId)} and cover.preceptor_id = ${preceptorId} offset 0)`;
}
