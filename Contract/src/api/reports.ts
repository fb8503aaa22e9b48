import { z } from "zod";
import { ADMIN, defineEndpoints, ROLES, STAFF } from "../endpoint";
import { day, id, instant, orderedDays } from "../fields";
import { booking } from "./bookings";
import { session } from "./sessions";

export const chairUse = z.object({
  weekStart: day,
  clinicId: id,
  clinicName: z.string(),
  offered: z.int(),
  booked: z.int(),
  waitlisted: z.int(),
  seen: z.int(),
  patientNoShow: z.int(),
  patientCancelled: z.int(),
  studentAbsent: z.int(),
});
export type ChairUse = z.infer<typeof chairUse>;

const daySheetSession = session.extend({ bookings: z.array(booking) });
export type DaySheetSession = z.infer<typeof daySheetSession>;

const period = z
  .object({ from: day, to: day, clinicId: id.optional() })
  .superRefine(orderedDays("from", "to"));

export const reportEndpoints = defineEndpoints({
  getChairUse: {
    route: "GET /reports/chair-use",
    summary: "Chairs offered, booked and waited for, by week and clinic",
    access: ADMIN,
    query: period,
    reply: z.object({ items: z.array(chairUse) }),
  },
  exportChairUse: {
    route: "GET /reports/chair-use.csv",
    summary: "Chair use as a spreadsheet",
    access: ADMIN,
    query: period,
    reply: "text/csv",
  },
  getDaySheet: {
    route: "GET /reports/day-sheet",
    summary:
      "A day's sessions with their live bookings; a preceptor gets their own",
    access: STAFF,
    query: z.object({ date: day, clinicId: id.optional() }),
    reply: z.object({ items: z.array(daySheetSession) }),
  },

  getCalendarFeed: {
    route: "GET /calendar-feed",
    summary: "Whether the caller has a calendar address",
    access: ROLES,
    reply: z.object({ createdAt: instant.nullable() }),
  },
  createCalendarFeed: {
    route: "POST /calendar-feed",
    summary:
      "Make a private calendar address, shown once; it replaces any earlier one",
    access: ROLES,
    reply: z.object({ url: z.string() }),
    status: 201,
  },
  revokeCalendarFeed: {
    route: "DELETE /calendar-feed",
    summary: "Switch the calendar address off",
    access: ROLES,
    status: 204,
  },
  readCalendar: {
    route: "GET /calendar.ics",
    summary: "A user's sessions as iCalendar",
    access: "public",
    query: z.object({ token: z.string().max(200).default("") }),
    reply: "text/calendar",
  },
});
