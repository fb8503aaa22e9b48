import type { Booking } from "../api/bookings";
import type { CaseSummary } from "../api/cases";
import type { School } from "../api/school";
import type { Session, Standing } from "../api/sessions";
import type { Role } from "../endpoint";
import { refusal, type Refusal } from "./refusal";
import { endedCaseRefusal } from "./review";
import {
  formatMoment,
  HOUR_MS,
  millis,
  type Moment,
  schoolClock,
  schoolDay,
  schoolInstant,
  shiftDay,
} from "./schoolTime";

export const SLOT_UNAVAILABLE = refusal(
  "slot_unavailable",
  "Slot no longer available",
);

export type BookingRules = Pick<
  School,
  "timezone" | "bookingCutoffHours" | "bookingOpensDays" | "weeklyBookingLimit"
>;

/** Who acts, when, and under which school's rules. */
export interface Occasion {
  role: Role;
  now: Moment;
  school: BookingRules;
}

type Slot = Pick<Session, "status" | "start" | "end" | "cohortYears">;
type Decided = Pick<
  Booking,
  "status" | "start" | "end" | "caseId" | "decidedByName"
>;

export function isLive(booking: Pick<Booking, "status">): boolean {
  return booking.status === "requested" || booking.status === "approved";
}

export function freeSlots(
  session: Pick<Session, "capacity" | "bookedCount">,
): number {
  return Math.max(0, session.capacity - session.bookedCount);
}

export function lowestFreeChair(
  chairCount: number,
  takenChairs: readonly number[],
): number | null {
  const taken = new Set(takenChairs);
  for (let chair = 1; chair <= chairCount; chair++)
    if (!taken.has(chair)) return chair;
  return null;
}

export function cutoffOf(start: Moment, school: BookingRules): Date {
  return new Date(millis(start) - school.bookingCutoffHours * HOUR_MS);
}

export function isInsideCutoff(
  start: Moment,
  { now, school }: Omit<Occasion, "role">,
): boolean {
  return millis(now) >= millis(cutoffOf(start, school));
}

/** Booking opens at the session's own clock time, so many days earlier. */
function opensAt(
  start: Moment,
  { bookingOpensDays, timezone }: BookingRules,
): Date | null {
  if (bookingOpensDays === null) return null;
  return schoolInstant(
    shiftDay(schoolDay(start, timezone), -bookingOpensDays),
    schoolClock(start, timezone),
    timezone,
  );
}

/**
 * Why this student cannot have a chair in this session, free chairs aside.
 * Staff may seat a student until the session ends, and the school's optional limits do not bind them.
 */
export function seatRefusal(
  session: Slot,
  standing: Standing,
  { role, now, school }: Occasion,
): Refusal | null {
  const self = role === "student";
  const subject = self ? "You" : "The student";
  const verb = (mine: string, theirs: string): string =>
    `${subject} ${self ? mine : theirs}`;

  if (session.status === "cancelled")
    return refusal(
      "session_cancelled",
      "This session is cancelled.",
      "sessionId",
    );
  if (millis(now) >= millis(session.end))
    return refusal("session_ended", "This session has ended.", "sessionId");
  if (self && millis(now) >= millis(session.start))
    return refusal(
      "session_started",
      "This session has started. Ask its preceptor for a chair.",
      "sessionId",
    );
  if (standing.booked)
    return refusal(
      "already_booked",
      `${verb("already have", "already has")} a booking in this session.`,
      "sessionId",
    );
  if (standing.overlapping)
    return refusal(
      "overlap",
      `${verb("have", "has")} another booking at this time.`,
      "sessionId",
    );
  if (standing.away)
    return refusal(
      "away",
      `${verb("are", "is")} marked as away on this day.`,
      "sessionId",
    );
  if (!self) return null;

  if (
    session.cohortYears.length > 0 &&
    !session.cohortYears.includes(standing.cohortYear ?? 0)
  ) {
    return refusal(
      "other_class",
      `This session is for the class of ${session.cohortYears.join(" or ")}.`,
      "sessionId",
    );
  }
  const opens = opensAt(session.start, school);
  if (opens && millis(now) < millis(opens)) {
    return refusal(
      "not_open_yet",
      `Booking opens ${formatMoment(opens, school.timezone)}.`,
      "sessionId",
    );
  }
  if (
    school.weeklyBookingLimit !== null &&
    standing.bookingsThatWeek >= school.weeklyBookingLimit
  ) {
    return refusal(
      "weekly_limit",
      `You have reached the limit of ${school.weeklyBookingLimit} a week.`,
      "sessionId",
    );
  }
  return null;
}

export function caseBookingRefusal(
  patientCase: Pick<CaseSummary, "status">,
): Refusal | null {
  if (patientCase.status === "transferred")
    return refusal(
      "handover_pending",
      "Confirm the handover of this case first.",
      "caseId",
    );
  return endedCaseRefusal(patientCase);
}

function alreadyDecided({ status, decidedByName }: Decided): Refusal {
  return refusal(
    "already_decided",
    `This booking was already ${status}${decidedByName ? ` by ${decidedByName}` : ""}.`,
  );
}

/** Why a booking's case or chair can no longer change. */
export function changeRefusal(booking: Decided, now: Moment): Refusal | null {
  if (!isLive(booking)) return alreadyDecided(booking);
  return millis(now) >= millis(booking.end)
    ? refusal("session_ended", "This session has ended.")
    : null;
}

export function decisionRefusal(booking: Decided, now: Moment): Refusal | null {
  return booking.status === "requested"
    ? changeRefusal(booking, now)
    : alreadyDecided(booking);
}

/** Moving a booking counts as cancelling it. */
export function cancelRefusal(
  booking: Decided,
  occasion: Occasion,
): Refusal | null {
  const settled = changeRefusal(booking, occasion.now);
  if (settled || occasion.role !== "student") return settled;
  if (booking.caseId === null)
    return refusal(
      "rostered_duty",
      "Only a preceptor or an administrator can take you off a duty.",
    );
  if (!isInsideCutoff(booking.start, occasion)) return null;
  const { school } = occasion;
  return refusal(
    "inside_cutoff",
    `The ${school.bookingCutoffHours}-hour cutoff passed on ${formatMoment(cutoffOf(booking.start, school), school.timezone)}. Ask a preceptor or an administrator to cancel or move this booking.`,
  );
}
