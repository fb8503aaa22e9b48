import {
  type Booking,
  type Input,
  type Page,
  seatRefusal,
  type Session,
  type Standing,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { allOf, at, startsOnDays, uuid } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { bookingView } from "../../views/bookings";
import { caseSummaryView } from "../../views/cases";
import { bookedCount, standingJson } from "../../views/seating";
import { sessionView } from "../../views/sessions";
import { load, readPage, visibleRows } from "../../views/view";
import { coversAfter } from "../../policies/supervision";
import { forbidden } from "../../utils/problem";

const OPEN_SLOTS_SHOWN = 20;
const SESSIONS_PER_LOOK = 60;

export function listBookings(
  viewer: Viewer,
  { query }: Input<"listBookings">,
): Promise<JsonText<Page<Booking>>> {
  const filters = allOf(
    query.sessionId && sql`bookings.session_id = ${query.sessionId}`,
    query.caseId && sql`bookings.case_id = ${query.caseId}`,
    // Spelled out, since one plan for every status could not use the index of undecided requests.
    query.status === "requested"
      ? "bookings.status = 'requested'"
      : query.status && sql`bookings.status = ${query.status}`,
    query.duty && "bookings.case_id is null",
    startsOnDays("bookings", query, viewer.school.timezone),
  );
  return readPage(
    viewer,
    bookingView,
    query,
    { by: "bookings.starts_at", type: "timestamptz" },
    filters,
  );
}

/** Walks forward through sessions with room, and lets the booking rule itself pick those that fit. */
export async function listOpenSlots(
  viewer: Viewer,
  { query }: Input<"listOpenSlots">,
): Promise<{ items: Session[] }> {
  const { id, role } = viewer.actor;
  const wanted = query.movingBookingId
    ? await load(viewer, bookingView, query.movingBookingId)
    : query.caseId
      ? await load(viewer, caseSummaryView, query.caseId)
      : undefined;
  if (!wanted && role !== "student") throw forbidden();
  const standing = standingJson(
    uuid(wanted?.studentId ?? id),
    viewer.school.timezone,
    query.movingBookingId ? [query.movingBookingId] : undefined,
  );
  const items: Session[] = [];

  for (
    let last: Session | undefined, more = true;
    more && items.length < OPEN_SLOTS_SHOWN;
  ) {
    const withRoom = allOf(
      sql`sessions.status = 'scheduled' and sessions.starts_at > ${at(viewer.now)} and ${bookedCount} < sessions.capacity`,
      query.clinicId && sql`sessions.clinic_id = ${query.clinicId}`,
      startsOnDays("sessions", query, viewer.school.timezone),
      role === "preceptor" && coversAfter(viewer.now, id, "sessions.id"),
      last &&
        sql`(sessions.starts_at, sessions.id) > (${at(last.start)}, ${uuid(last.id)})`,
    );
    const rows: { session: Session; standing: Standing }[] = await viewer.db
      .rows(sql`
      select ${sessionView.json(viewer)} as session, ${standing} as standing
      ${visibleRows(viewer, sessionView, withRoom)} order by sessions.starts_at, sessions.id limit ${SESSIONS_PER_LOOK}`);
    const refusals = rows.map((row) =>
      seatRefusal(row.session, row.standing, { ...viewer, role }),
    );
    items.push(
      ...rows.filter((_, index) => !refusals[index]).map((row) => row.session),
    );
    last = rows.at(-1)?.session;
    more =
      rows.length === SESSIONS_PER_LOOK &&
      !refusals.some((refusal) => refusal?.code === "not_open_yet");
  }
  return { items: items.slice(0, OPEN_SLOTS_SHOWN) };
}
