import { z } from "zod";
import {
  defineEndpoints,
  pageOf,
  paging,
  ROLES,
  STAFF,
  STUDENT,
} from "../endpoint";
import {
  chairNumber,
  day,
  id,
  idList,
  idOf,
  instant,
  LIMITS,
  optionalText,
  version,
} from "../fields";
import { namedStep } from "./steps";

export const BOOKING_STATUSES = [
  "requested",
  "approved",
  "declined",
  "cancelled",
] as const;

/** Why the product, rather than a person's own words, ended a booking. */
export const CANCEL_CAUSES = [
  "expired",
  "moved",
  "session_cancelled",
  "case_ended",
  "case_transferred",
  "student_left",
  "rotation_ended",
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

export const VISIT_OUTCOMES = [
  "seen",
  "patient_no_show",
  "patient_cancelled",
  "student_absent",
] as const;

export const booking = z.object({
  id,
  sessionId: id,
  studentId: id,
  studentName: z.string(),
  caseId: id.nullable().describe("Null for a rostered duty"),
  caseCode: z.string().nullable(),
  chairNumber: z.int(),
  status: z.enum(BOOKING_STATUSES),
  note: z.string().nullable(),
  plannedSteps: z.array(namedStep),
  reason: z
    .string()
    .nullable()
    .describe("What the person who declined or cancelled wrote"),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  outcome: z.enum(VISIT_OUTCOMES).nullable(),
  decidedByName: z.string().nullable(),
  clinicName: z.string(),
  start: instant,
  end: instant,
  createdAt: instant,
  version,
});
export type Booking = z.infer<typeof booking>;

export const waitlistPlace = z.object({
  id,
  sessionId: id,
  studentId: id,
  studentName: z.string(),
  caseId: id,
  position: z.int(),
  clinicName: z.string(),
  start: instant,
  end: instant,
});
export type WaitlistPlace = z.infer<typeof waitlistPlace>;

const sessionId = idOf("Choose a session.");
const plannedWork = z.object({
  caseId: idOf("Choose a case."),
  planStepIds: idList(LIMITS.planSteps).optional(),
});
const wish = plannedWork.extend({
  sessionId,
  note: optionalText(500).nullish(),
});
const withReason = z.object({ reason: optionalText(500).nullish() });

export const bookingEndpoints = defineEndpoints({
  listBookings: {
    route: "GET /bookings",
    summary: "List bookings in order of their sessions",
    access: ROLES,
    query: paging.extend({
      sessionId: id.optional(),
      caseId: id.optional(),
      status: z.enum(BOOKING_STATUSES).optional(),
      duty: z.enum(["true"]).optional(),
      from: day.optional(),
      to: day.optional(),
    }),
    reply: pageOf(booking),
  },
  getBooking: {
    route: "GET /bookings/:id",
    summary: "Read a booking",
    access: ROLES,
    reply: booking,
  },
  requestBooking: {
    route: "POST /bookings",
    summary:
      "Request a chair; staff book for the case's student, already approved",
    access: ROLES,
    body: wish.extend({ chairNumber: chairNumber.nullish() }),
    reply: booking,
    status: 201,
  },
  approveBooking: {
    route: "POST /bookings/:id/approve",
    summary: "Approve a request",
    access: STAFF,
    body: withReason,
    reply: booking,
  },
  approveBookings: {
    route: "POST /booking-approvals",
    summary: "Approve many requests, with a result for each",
    access: STAFF,
    body: z.object({
      ids: idList(LIMITS.chairs, "Choose at least one request."),
    }),
    reply: z.object({
      items: z.array(
        z.object({
          id,
          refusal: z.string().nullable().describe("Null where it was approved"),
        }),
      ),
    }),
  },
  declineBooking: {
    route: "POST /bookings/:id/decline",
    summary: "Decline a request",
    access: STAFF,
    body: withReason,
    reply: booking,
  },
  cancelBooking: {
    route: "POST /bookings/:id/cancel",
    summary: "Cancel a booking; a student may until the cutoff",
    access: ROLES,
    body: withReason,
    reply: booking,
  },
  moveBooking: {
    route: "POST /bookings/:id/move",
    summary:
      "Trade a booking for one in another session; answers with the new one",
    access: ROLES,
    body: z.object({ sessionId, chairNumber: chairNumber.nullish() }),
    reply: booking,
  },
  swapBookingCase: {
    route: "POST /bookings/:id/swap-case",
    summary: "Put another of the student's cases in the same chair",
    access: ROLES,
    body: plannedWork,
    reply: booking,
  },
  changeChair: {
    route: "POST /bookings/:id/change-chair",
    summary: "Move a booking to a free chair",
    access: STAFF,
    body: z.object({ chairNumber }),
    reply: booking,
  },

  joinWaitlist: {
    route: "POST /waitlist-places",
    summary: "Wait for a slot in a full session",
    access: STUDENT,
    body: wish,
    reply: waitlistPlace,
    status: 201,
  },
  leaveWaitlist: {
    route: "DELETE /waitlist-places/:id",
    summary: "Give up a place on a waitlist",
    access: ROLES,
    status: 204,
  },
});
