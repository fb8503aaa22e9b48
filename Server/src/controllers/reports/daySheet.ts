import {
  type DaySheetSession,
  type Input,
  schoolSpan,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { covers } from "../../policies/supervision";
import {
  allOf,
  clinicNameOf,
  live,
  startsWithin,
} from "../../utils/sql/fragments";
import { jsonArray, jsonObject, type JsonText } from "../../utils/sql/json";
import { bookingView } from "../../views/bookings";
import {
  SESSION_COUNTS,
  sessionShape,
  sessionView,
} from "../../views/sessions";
import { nestedList, readJson, visibleRows } from "../../views/view";

export function getDaySheet(
  viewer: Viewer,
  { query }: Input<"getDaySheet">,
): Promise<JsonText<{ items: DaySheetSession[] }>> {
  const { actor, school } = viewer;
  const bookings = nestedList(
    viewer,
    bookingView,
    sql`bookings.session_id = sessions.id and ${live()}`,
    "bookings.chair_number",
  );
  const held = allOf(
    "sessions.status = 'scheduled'",
    startsWithin(
      "sessions",
      schoolSpan(query.date, query.date, school.timezone),
    ),
    query.clinicId && sql`sessions.clinic_id = ${query.clinicId}`,
    actor.role === "preceptor" && covers(actor.id, "sessions.id"),
  );
  const items = jsonArray(
    jsonObject<DaySheetSession>(
      { ...sessionShape(viewer), bookings },
      SESSION_COUNTS,
    ),
    sql`${visibleRows(viewer, sessionView, held)} order by ${sql.raw(clinicNameOf("sessions.clinic_id"))}, sessions.starts_at`,
  );
  return readJson(viewer, jsonObject<{ items: unknown }>({ items }));
}
