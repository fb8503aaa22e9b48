import type { Booking } from "../api/bookings";
import { isLive } from "./booking";
import { refusal, type Refusal } from "./refusal";
import { HOUR_MS, millis, type Moment } from "./schoolTime";

type Visit = Pick<Booking, "status" | "start" | "end" | "outcome">;

/** Students set up early, and treatment runs over. */
const CHAIR_TIME_BEFORE_MS = HOUR_MS;
export const CHAIR_TIME_AFTER_MS = 2 * HOUR_MS;

export function isChairTime(
  { start, end }: Pick<Visit, "start" | "end">,
  now: Moment,
): boolean {
  return (
    millis(now) >= millis(start) - CHAIR_TIME_BEFORE_MS &&
    millis(now) < millis(end) + CHAIR_TIME_AFTER_MS
  );
}

export function outcomeRefusal(visit: Visit, now: Moment): Refusal | null {
  if (!isLive(visit))
    return refusal("not_live", `This booking is ${visit.status}.`);
  return millis(now) < millis(visit.start) - CHAIR_TIME_BEFORE_MS
    ? refusal("too_early", "This opens an hour before the session.")
    : null;
}

export function callRefusal(visit: Visit, now: Moment): Refusal | null {
  if (visit.outcome) return refusal("visit_ended", "This visit has ended.");
  return (
    outcomeRefusal(visit, now) ??
    (isChairTime(visit, now)
      ? null
      : refusal("session_ended", "This session has ended."))
  );
}
