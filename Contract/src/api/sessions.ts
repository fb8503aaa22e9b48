import { z } from "zod";
import { ADMIN, defineEndpoints, pageOf, paging, ROLES } from "../endpoint";
import {
  chairNumber,
  cohortYear,
  day,
  id,
  idList,
  idOf,
  instant,
  LIMITS,
  orderedDays,
  person,
  version,
} from "../fields";
import { booking, waitlistPlace } from "./bookings";
import { impact } from "./impact";
import { checkCall } from "./checks";
import { entrySummary } from "./entries";

export const SESSION_STATUSES = ["scheduled", "cancelled"] as const;
export const SERIES_SCOPES = ["one", "weekday", "following", "series"] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

export const session = z.object({
  id,
  clinicId: id,
  clinicName: z.string(),
  termId: id,
  seriesId: id.nullable(),
  start: instant,
  end: instant,
  preceptorIds: z.array(id),
  preceptors: z.array(person),
  status: z.enum(SESSION_STATUSES),
  capacity: z.int(),
  cohortYears: z
    .array(z.int())
    .describe("The class years that may book; empty for all"),
  bookedCount: z.int().describe("Requested and approved bookings"),
  requestedCount: z.int(),
  ownBooking: booking
    .pick({ id: true, status: true, chairNumber: true })
    .nullable()
    .describe(
      "The live booking of the calling student, or of the student that the list is filtered by",
    ),
  waitlistPosition: z.int().nullable(),
  version,
});
export type Session = z.infer<typeof session>;

/** What the booking rules need to know about one student and one session. */
export const standing = z.object({
  cohortYear: z.int().nullable(),
  booked: z.boolean(),
  overlapping: z.boolean(),
  away: z.boolean(),
  bookingsThatWeek: z.int(),
});
export type Standing = z.infer<typeof standing>;

const sessionWarning = z.object({
  preceptorName: z.string(),
  clinicName: z.string(),
});

const sessionDetail = session.extend({
  location: z.string(),
  chairCount: z.int(),
  takenChairs: z
    .array(z.int())
    .describe("Also those held by an overlapping session"),
  bookings: z.array(booking).describe("Those that the caller may see"),
  waitlist: z
    .array(waitlistPlace)
    .describe("The places that the caller may see"),
  standing: standing.nullable().describe("Null for staff"),
  calls: z
    .array(checkCall)
    .describe("Of the bookings that the caller may see, oldest first"),
  entries: z.array(entrySummary).describe("Logged in this session"),
  preceptorOverlaps: z.array(sessionWarning),
});
export type SessionDetail = z.infer<typeof sessionDetail>;

export const staffing = z.object({
  preceptorIds: idList(
    LIMITS.preceptorsPerSession,
    "Choose at least one preceptor.",
  ),
  capacity: chairNumber,
  cohortYears: z.array(cohortYear).max(10).optional(),
});

const sessionFields = staffing.extend({
  clinicId: idOf("Choose a clinic."),
  termId: idOf("Choose a term."),
  start: instant,
  end: instant,
});
const scope = z.enum(SERIES_SCOPES).default("one");
const sessionChange = sessionFields.partial().extend({ version, scope });
const cancellation = z.object({ scope });

export const sessionEndpoints = defineEndpoints({
  listSessions: {
    route: "GET /sessions",
    summary:
      "List sessions by start; `from` and `to` are school dates, both included",
    access: ROLES,
    query: paging
      .extend({
        from: day.optional(),
        to: day.optional(),
        clinicId: id.optional(),
        personId: id.optional(),
      })
      .superRefine(orderedDays("from", "to")),
    reply: pageOf(session),
  },
  listOpenSlots: {
    route: "GET /open-slots",
    summary:
      "The earliest sessions that the student could book now; staff name the case to book, or the booking to move",
    access: ROLES,
    query: z.object({
      clinicId: id.optional(),
      from: day.optional(),
      caseId: id.optional(),
      movingBookingId: id.optional(),
    }),
    reply: z.object({ items: z.array(session) }),
  },
  getSession: {
    route: "GET /sessions/:id",
    summary: "Read a session with its chairs and bookings",
    access: ROLES,
    reply: sessionDetail,
  },
  createSession: {
    route: "POST /sessions",
    summary: "Add a session",
    access: ADMIN,
    body: sessionFields,
    reply: sessionDetail,
    status: 201,
  },
  editSession: {
    route: "PATCH /sessions/:id",
    summary: "Change a session, those that follow it, or its series",
    access: ADMIN,
    body: sessionChange,
    reply: sessionDetail,
  },
  handOverSession: {
    route: "POST /sessions/:id/hand-over",
    summary: "Give one's place in a session to a colleague",
    access: ["preceptor"],
    body: z.object({ toId: idOf("Choose a colleague.") }),
    reply: sessionDetail,
  },
  previewSessionEdit: {
    route: "POST /sessions/:id/edit-preview",
    summary: "What a change would affect; stores nothing",
    access: ADMIN,
    body: sessionChange,
    reply: impact,
  },
  cancelSession: {
    route: "POST /sessions/:id/cancel",
    summary: "Cancel a session, those that follow it, or its series",
    access: ADMIN,
    body: cancellation,
    reply: sessionDetail,
  },
  previewSessionCancel: {
    route: "POST /sessions/:id/cancel-preview",
    summary: "What cancelling would affect; stores nothing",
    access: ADMIN,
    body: cancellation,
    reply: impact,
  },
});
