import {
  type SeriesScope,
  type Session,
  sessionChangeRefusal,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { refuseIf } from "../../utils/problem";
import { allOf, at } from "../../utils/sql/fragments";
import { findSessions } from "./placement";

/** The chosen session, with the others of its series that the scope takes in. Those that have begun are never among them. */
export async function sessionsInScope(
  viewer: Viewer,
  chosen: Session,
  scope: SeriesScope,
): Promise<Session[]> {
  refuseIf(sessionChangeRefusal(chosen, viewer.now));
  if (scope === "one" || !chosen.seriesId) return [chosen];
  return findSessions(
    viewer,
    allOf(
      sql`sessions.series_id = ${chosen.seriesId} and sessions.status = 'scheduled'`,
      sql`sessions.id = ${chosen.id} or sessions.starts_at > ${at(viewer.now)}`,
      scope !== "series" && sql`sessions.starts_at >= ${at(chosen.start)}`,
      scope === "weekday" &&
        sql`extract(isodow from sessions.starts_at at time zone ${viewer.school.timezone}) = extract(isodow from ${at(chosen.start)} at time zone ${viewer.school.timezone})`,
    ),
  );
}
