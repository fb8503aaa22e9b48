import type { Clinic, Term } from "../api/school";
import type { Session } from "../api/sessions";
import { LIMITS } from "../fields";
import { refusal, type Refusal } from "./refusal";
import {
  formatDay,
  HOUR_MS,
  millis,
  type Moment,
  schoolDay,
} from "./schoolTime";

export interface Span {
  start: Moment;
  end: Moment;
}

/** Ranges are half-open: one that ends at noon does not overlap one that starts at noon. */
export function overlaps(one: Span, other: Span): boolean {
  return (
    millis(one.start) < millis(other.end) &&
    millis(other.start) < millis(one.end)
  );
}

/** The most chairs that the given sessions hold at any one moment within a span. */
export function peakChairs(
  span: Span,
  sessions: readonly (Span & { capacity: number })[],
): number {
  const changes = sessions
    .filter((session) => overlaps(session, span))
    .flatMap(({ start, end, capacity }) => [
      { at: millis(start), by: capacity },
      { at: millis(end), by: -capacity },
    ])
    .sort((one, other) => one.at - other.at || one.by - other.by);
  let held = 0;
  return changes.reduce((peak, { by }) => Math.max(peak, (held += by)), 0);
}

export function capacityRefusal(
  capacity: number,
  clinic: Pick<Clinic, "name" | "chairCount" | "active">,
): Refusal | null {
  if (!clinic.active)
    return refusal(
      "clinic_inactive",
      `${clinic.name} is not active.`,
      "clinicId",
    );
  if (capacity <= clinic.chairCount) return null;
  return refusal(
    "over_chair_count",
    `${clinic.name} has only ${clinic.chairCount} chairs.`,
    "capacity",
  );
}

export function termDayRefusal(
  day: string,
  term: Pick<Term, "name" | "startDate" | "endDate">,
  field: string,
): Refusal | null {
  if (day >= term.startDate && day <= term.endDate) return null;
  const [first, last] = [term.startDate, term.endDate].map((edge) =>
    formatDay(edge, "MMM d, yyyy"),
  );
  return refusal(
    "outside_term",
    `${term.name} runs from ${first} to ${last}.`,
    field,
  );
}

export function timingRefusal(
  span: Span,
  term: Pick<Term, "name" | "startDate" | "endDate">,
  zone: string,
): Refusal | null {
  const length = millis(span.end) - millis(span.start);
  if (length <= 0)
    return refusal(
      "ends_before_start",
      "The end must be after the start.",
      "end",
    );
  if (length > LIMITS.sessionHours * HOUR_MS)
    return refusal(
      "too_long",
      `A session lasts at most ${LIMITS.sessionHours} hours.`,
      "end",
    );
  return (
    termDayRefusal(schoolDay(span.start, zone), term, "start") ??
    termDayRefusal(schoolDay(millis(span.end) - 1, zone), term, "end")
  );
}

export function sessionChangeRefusal(
  session: Pick<Session, "status"> & Span,
  now: Moment,
): Refusal | null {
  if (session.status === "cancelled")
    return refusal("session_cancelled", "This session is cancelled.");
  return millis(now) >= millis(session.end)
    ? refusal(
        "session_ended",
        "This session has ended and can no longer change.",
      )
    : null;
}

/** The most that fits the free chairs and gives no staffing warning. A session will have at least one preceptor. */
export function suggestedCapacity(
  freeChairs: number,
  preceptorCount: number,
  chairsPerPreceptor: number | null,
): number {
  return Math.min(
    freeChairs,
    Math.max(1, preceptorCount) * (chairsPerPreceptor ?? Infinity),
  );
}

export function staffingWarning(
  capacity: number,
  preceptorCount: number,
  chairsPerPreceptor: number | null,
): string | null {
  if (
    chairsPerPreceptor === null ||
    preceptorCount === 0 ||
    capacity <= preceptorCount * chairsPerPreceptor
  )
    return null;
  return `${Math.ceil(capacity / preceptorCount)} chairs per preceptor; the school's limit is ${chairsPerPreceptor}.`;
}
