import type { CancelCause } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Work } from "../../context";
import { at, live, uuid } from "../../utils/sql/fragments";
import type { NoticeKind } from "../../views/noticeKinds";
import { retireCallsToAct } from "../notices/notices";
import { notify } from "../notices/storeNotices";

export interface Ending {
  status?: "declined" | "cancelled";
  cause?: CancelCause;
  reason?: string | null;
  /** What each student is told. */
  notice?: NoticeKind;
}

export interface EndedBooking {
  id: string;
  sessionId: string;
  studentId: string;
  startsAt: Date;
}

/** Ends the live bookings that match, earliest first. The caller holds the schedule's lock. */
export async function endBookings(
  work: Work,
  which: SQL,
  { status = "cancelled", cause, reason, notice }: Ending,
): Promise<EndedBooking[]> {
  const ended = await work.db.rows<EndedBooking>(sql`
    with ended as (
      update bookings set status = ${status}, cancel_cause = ${cause ?? null}, reason = ${reason || null}, decided_by = ${uuid(work.actor?.id)}, decided_at = ${at(work.now)},
        approved_by = decided_by, approved_at = case status when 'approved' then coalesce(decided_at, created_at) end
      where bookings.school_id = ${work.school.id} and ${live()} and ${which}
      returning id, session_id as "sessionId", student_id as "studentId", starts_at as "startsAt"),
    hung_up as (update check_calls set status = 'withdrawn' where status = 'waiting' and booking_id in (select id from ended))
    select * from ended order by "startsAt"`);
  if (ended.length > 0)
    await retireCallsToAct(
      work,
      ended.map(({ id }) => id),
    );
  if (notice)
    for (const { studentId, sessionId } of ended)
      notify(work, [studentId], { kind: notice, sessionId });
  return ended;
}

/** A student may be at the chair an hour before the session starts. */
export const CHECKED_IN = sql`(bookings.outcome is not null or exists (select from check_calls where check_calls.session_id = bookings.session_id and check_calls.booking_id = bookings.id))`;

/** A visit that has begun is no longer in the future, whatever the clock says. */
export function endFutureBookings(
  work: Work,
  which: SQL,
  cause: CancelCause,
): Promise<EndedBooking[]> {
  return endBookings(
    work,
    sql`${which} and bookings.starts_at > ${at(work.now)} and not ${CHECKED_IN}`,
    { cause, notice: "booking_cancelled" },
  );
}
