import { z } from "zod";
import { defineEndpoints, PRECEPTOR, ROLES, STUDENT } from "../endpoint";
import { id, instant, requiredText } from "../fields";
import { booking, VISIT_OUTCOMES } from "./bookings";

export const CHECK_KINDS = ["start", "step", "final"] as const;
export const CHECK_STATUSES = [
  "waiting",
  "passed",
  "not_yet",
  "withdrawn",
] as const;

export const checkCall = z.object({
  id,
  bookingId: id,
  kind: z.enum(CHECK_KINDS),
  status: z.enum(CHECK_STATUSES),
  position: z
    .int()
    .nullable()
    .describe("Its place among the session's waiting calls"),
  comment: z.string().nullable(),
  answeredByName: z.string().nullable(),
  answeredAt: instant.nullable(),
  createdAt: instant,
});
export type CheckCall = z.infer<typeof checkCall>;

export const checkEndpoints = defineEndpoints({
  callForCheck: {
    route: "POST /bookings/:id/calls",
    summary: "Call a preceptor to the chair; the first call is the check-in",
    access: STUDENT,
    body: z.object({ kind: z.enum(CHECK_KINDS) }),
    reply: checkCall,
    status: 201,
  },
  passCheck: {
    route: "POST /calls/:id/pass",
    summary: "Pass a check, which also approves an undecided request",
    access: PRECEPTOR,
    reply: checkCall,
  },
  deferCheck: {
    route: "POST /calls/:id/not-yet",
    summary: "Answer a call with what is still to do",
    access: PRECEPTOR,
    body: z.object({ comment: requiredText(2000, "Say what is still to do.") }),
    reply: checkCall,
  },
  withdrawCall: {
    route: "POST /calls/:id/withdraw",
    summary: "Take back a call",
    access: STUDENT,
    reply: checkCall,
  },
  endVisit: {
    route: "POST /bookings/:id/outcome",
    summary: "Record how a visit ended; null takes that back",
    access: ROLES,
    body: z.object({ outcome: z.enum(VISIT_OUTCOMES).nullable() }),
    reply: booking,
  },
});
