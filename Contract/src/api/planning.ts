import { z } from "zod";
import {
  ADMIN,
  defineEndpoints,
  pageOf,
  paging,
  ROLES,
  STAFF,
} from "../endpoint";
import {
  clockTime,
  dateRange,
  day,
  id,
  idList,
  idOf,
  orderedDays,
  person,
  singleLine,
  version,
  weekdays,
} from "../fields";
import { booking } from "./bookings";
import { impact } from "./impact";
import { staffing } from "./sessions";

const inOrder = orderedDays("firstDate", "lastDate");
const clinicId = idOf("Choose a clinic.");
const termId = idOf("Choose a term.");

const weeklyPattern = staffing
  .extend({ clinicId, weekdays, startTime: clockTime, endTime: clockTime })
  .refine((pattern) => pattern.endTime > pattern.startTime, {
    path: ["endTime"],
    error: "The end must be after the start.",
  });
export type WeeklyPattern = z.infer<typeof weeklyPattern>;

export const termPattern = weeklyPattern.safeExtend({
  clinicName: z.string(),
  preceptors: z.array(person),
  preceptorIds: z.array(id),
});
export type TermPattern = z.infer<typeof termPattern>;

const termPlan = z
  .object({
    termId,
    ...dateRange,
    patterns: z
      .array(weeklyPattern)
      .min(1, "Add at least one weekly session.")
      .max(500),
  })
  .superRefine(inOrder);
export type TermPlan = z.infer<typeof termPlan>;

const sessionSeries = z.object({
  id,
  termId: id,
  clinicId: id,
  sessionCount: z.int(),
  sessionIds: z.array(id),
});
export type SessionSeries = z.infer<typeof sessionSeries>;

const sessionsChanged = z.object({ sessionCount: z.int() });

const closureFields = z
  .object({
    name: singleLine(80, "Enter a reason, such as a holiday's name."),
    clinicId: id.nullish(),
    ...dateRange,
  })
  .superRefine(inOrder);
export const closure = z.object({
  id,
  name: z.string(),
  clinicId: id.nullable(),
  clinicName: z.string().nullable(),
  ...dateRange,
  version,
});
export type Closure = z.infer<typeof closure>;

const preceptorSwap = z
  .object({
    fromId: idOf("Choose who is away."),
    toId: idOf("Choose who covers."),
    clinicId: id.nullish(),
    ...dateRange,
  })
  .superRefine(inOrder)
  .refine((swap) => swap.fromId !== swap.toId, {
    path: ["toId"],
    error: "Choose someone else.",
  });

export const PARTS_OF_DAY = ["all", "morning", "afternoon"] as const;

const rotationFields = z
  .object({
    name: singleLine(80, "Enter a name."),
    clinicId,
    studentIds: idList(200, "Choose at least one student."),
    weekdays,
    partOfDay: z.enum(PARTS_OF_DAY).default("all"),
    skipClashes: z.boolean().default(false),
    ...dateRange,
  })
  .superRefine(inOrder);
export const rotation = z.object({
  id,
  name: z.string(),
  clinicId: id,
  clinicName: z.string(),
  ...dateRange,
  weekdays,
  partOfDay: z.enum(PARTS_OF_DAY),
  students: z
    .array(person)
    .describe("Those on the roster who are still active"),
  dutyCount: z.int(),
  comingDutyCount: z.int(),
  version,
});
export type Rotation = z.infer<typeof rotation>;

export const timeAway = z.object({
  id,
  studentId: id,
  studentName: z.string(),
  reason: z.string(),
  ...dateRange,
  removable: z.boolean(),
  collisions: z.array(booking).describe("Live bookings on those days"),
});
export type TimeAway = z.infer<typeof timeAway>;

const fromDay = paging.extend({ from: day.optional() });
const STUDENT_OR_ADMIN = ["student", "admin"] as const;

export const planningEndpoints = defineEndpoints({
  createSeries: {
    route: "POST /session-series",
    summary: "Add one weekly series",
    access: ADMIN,
    body: weeklyPattern
      .safeExtend({ termId, ...dateRange })
      .superRefine(inOrder),
    reply: sessionSeries,
    status: 201,
  },
  buildTerm: {
    route: "POST /term-plans",
    summary: "Add many weekly series, all or nothing",
    access: ADMIN,
    body: termPlan,
    reply: sessionsChanged,
    status: 201,
  },
  previewTermPlan: {
    route: "POST /term-plans/preview",
    summary: "What a plan would make, skip and clash with; stores nothing",
    access: ADMIN,
    body: termPlan,
    reply: impact,
  },
  getTermPattern: {
    route: "GET /terms/:id/pattern",
    summary: "A term's usual week, ready to send as another term's plan",
    access: ADMIN,
    reply: z.object({ items: z.array(termPattern) }),
  },

  listClosures: {
    route: "GET /closures",
    summary: "List closures that end on or after `from`",
    access: ROLES,
    query: fromDay,
    reply: pageOf(closure),
  },
  createClosure: {
    route: "POST /closures",
    summary:
      "Close the school or a clinic, cancelling the sessions not yet begun",
    access: ADMIN,
    body: closureFields,
    reply: closure,
    status: 201,
  },
  previewClosure: {
    route: "POST /closures/preview",
    summary: "What a closure would cancel; stores nothing",
    access: ADMIN,
    body: closureFields,
    reply: impact,
  },
  removeClosure: {
    route: "DELETE /closures/:id",
    summary:
      "Remove a closure and reopen the coming sessions that it cancelled",
    access: ADMIN,
    status: 204,
  },

  swapPreceptor: {
    route: "POST /preceptor-swaps",
    summary: "Give one preceptor's sessions in a date range to another",
    access: ADMIN,
    body: preceptorSwap,
    reply: sessionsChanged,
  },
  previewPreceptorSwap: {
    route: "POST /preceptor-swaps/preview",
    summary: "What a swap would affect; stores nothing",
    access: ADMIN,
    body: preceptorSwap,
    reply: impact,
  },

  listRotations: {
    route: "GET /rotations",
    summary: "List rotations that end on or after `from`",
    access: STAFF,
    query: fromDay,
    reply: pageOf(rotation),
  },
  createRotation: {
    route: "POST /rotations",
    summary:
      "Roster students into a clinic's sessions; a preceptor, into their own",
    access: STAFF,
    body: rotationFields,
    reply: rotation,
    status: 201,
  },
  previewRotation: {
    route: "POST /rotations/preview",
    summary: "What a rotation would book and clash with; stores nothing",
    access: STAFF,
    body: rotationFields,
    reply: impact,
  },
  getRotation: {
    route: "GET /rotations/:id",
    summary: "Read a rotation",
    access: STAFF,
    reply: rotation,
  },
  editRotation: {
    route: "PATCH /rotations/:id",
    summary:
      "Replace a rotation's fields: coming duties that still fit stay, the others are cancelled, and missing ones are added",
    access: STAFF,
    body: rotationFields.safeExtend({ version }),
    reply: rotation,
  },
  previewRotationEdit: {
    route: "POST /rotations/:id/preview",
    summary: "What a correction would add and cancel; stores nothing",
    access: STAFF,
    body: rotationFields.safeExtend({ version }),
    reply: impact,
  },
  endRotation: {
    route: "POST /rotations/:id/end",
    summary: "Cancel a rotation's coming duties",
    access: STAFF,
    reply: rotation,
  },

  listTimeAway: {
    route: "GET /time-away",
    summary: "List time away that ends on or after `from`",
    access: STUDENT_OR_ADMIN,
    query: fromDay,
    reply: pageOf(timeAway),
  },
  addTimeAway: {
    route: "POST /time-away",
    summary: "Block a student's days from booking",
    access: STUDENT_OR_ADMIN,
    body: z
      .object({
        studentId: idOf("Choose a student."),
        reason: singleLine(80, "Enter a reason, such as Externship."),
        ...dateRange,
      })
      .superRefine(inOrder),
    reply: timeAway,
    status: 201,
  },
  removeTimeAway: {
    route: "DELETE /time-away/:id",
    summary: "Remove time away",
    access: STUDENT_OR_ADMIN,
    status: 204,
  },
});
