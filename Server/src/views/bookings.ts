import type { Booking, WaitlistPlace } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import { bookingPolicy, waitlistPolicy } from "../policies/records";
import { clinicNameOf, nameOf } from "../utils/sql/fragments";
import { jsonArray, jsonObject } from "../utils/sql/json";
import type { View } from "./view";
import { namedStepJson } from "./steps";

export function caseCodeOf(caseId: string): string {
  return `(select coded.case_code from cases coded where coded.id = ${caseId})`;
}

const bookingJson = jsonObject<Booking>({
  id: "bookings.id",
  sessionId: "bookings.session_id",
  studentId: "bookings.student_id",
  studentName: nameOf("bookings.student_id"),
  caseId: "bookings.case_id",
  caseCode: caseCodeOf("bookings.case_id"),
  chairNumber: "bookings.chair_number",
  status: "bookings.status",
  note: "bookings.note",
  plannedSteps: jsonArray(
    namedStepJson,
    "from plan_steps where plan_steps.id = any(bookings.plan_step_ids) order by plan_steps.position",
  ),
  reason: "bookings.reason",
  cancelCause: "bookings.cancel_cause",
  outcome: "bookings.outcome",
  decidedByName: nameOf("bookings.decided_by"),
  clinicName: clinicNameOf("bookings.clinic_id"),
  start: "bookings.starts_at",
  end: "bookings.ends_at",
  createdAt: "bookings.created_at",
  version: "bookings.version",
});

export const bookingView: View<Booking> = {
  policy: bookingPolicy,
  json: () => bookingJson,
};

export const WAITLIST_POSITION =
  "(select count(*) from waitlist_places ahead where ahead.session_id = waitlist_places.session_id and ahead.sequence <= waitlist_places.sequence)";

const placeJson = jsonObject<WaitlistPlace>(
  {
    id: "waitlist_places.id",
    sessionId: "waitlist_places.session_id",
    studentId: "waitlist_places.student_id",
    studentName: nameOf("waitlist_places.student_id"),
    caseId: "waitlist_places.case_id",
    position: WAITLIST_POSITION,
    clinicName: clinicNameOf("wanted.clinic_id"),
    start: "wanted.starts_at",
    end: "wanted.ends_at",
  },
  sql`from sessions wanted where wanted.id = waitlist_places.session_id`,
);

export const waitlistView: View<WaitlistPlace> = {
  policy: waitlistPolicy,
  json: () => placeJson,
};
