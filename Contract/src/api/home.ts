import { z } from "zod";
import {
  defineEndpoints,
  pageOf,
  paging,
  ROLES,
  shortlistOf,
  STAFF,
} from "../endpoint";
import { id, instant, person } from "../fields";
import { booking, waitlistPlace } from "./bookings";
import { caseSummary } from "./cases";
import { entrySummary } from "./entries";
import { progressItem } from "./progress";
import { session } from "./sessions";
import { checkCall } from "./checks";
import { evaluation } from "./evaluations";
import { portfolioEntry } from "./portfolio";

export const HOME_ROWS = 20;
export const QUEUE_ROWS = 200;
export const STUCK_ENTRY_DAYS = 3;
export const STUCK_REQUEST_HOURS = 24;

export const notice = z.object({
  id,
  userId: id,
  text: z.string(),
  link: z.string().describe("A path inside the app"),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.infer<typeof notice>;

const waitingCase = caseSummary.extend({ waitingSince: instant });
export type WaitingCase = z.infer<typeof waitingCase>;

/** What waits for the caller, oldest first. */
export const queue = z.object({
  requests: shortlistOf(booking).describe(
    "Staff: requests to decide. Students: their own, still undecided",
  ),
  entries: shortlistOf(entrySummary).describe(
    "Preceptors: to sign. Students: returned. Administrators: long waiting, or with no active supervisor",
  ),
  portfolios: shortlistOf(portfolioEntry).describe("Preceptors: to review"),
  proposals: shortlistOf(waitingCase).describe(
    "Preceptors: cases with proposed steps. Students: with returned ones",
  ),
  cases: shortlistOf(waitingCase).describe(
    "Staff: ready to confirm. Students: handovers to accept",
  ),
});
export type Queue = z.infer<typeof queue>;

export const home = queue.extend({
  today: z.array(session),
  calls: z
    .array(
      checkCall.extend({
        sessionId: id,
        chairNumber: z.int(),
        studentName: z.string(),
      }),
    )
    .describe(
      "Waiting now: a student's own, or those in a preceptor's sessions",
    ),
  inReview: shortlistOf(entrySummary).describe(
    "A student's entries that await review",
  ),
  proposed: shortlistOf(waitingCase).describe(
    "A student's cases whose proposed steps await review",
  ),
  evaluations: shortlistOf(evaluation).describe(
    "A preceptor's drafts, or those a student has not acknowledged",
  ),
  unevaluated: z
    .array(person)
    .describe(
      "Students whom a preceptor supervised lately and has not evaluated",
    ),
  pendingDeletions: z.int(),
  setUp: z
    .object({
      clinic: z.boolean(),
      term: z.boolean(),
      people: z.boolean(),
      sessions: z.boolean(),
      cases: z.boolean(),
    })
    .nullable()
    .describe("For administrators: what the school has so far"),
  stuckRequests: shortlistOf(booking).describe(
    "Administrators: undecided close to their session",
  ),
  stuckHandovers: shortlistOf(waitingCase).describe(
    "Administrators: not yet confirmed",
  ),
  upcoming: shortlistOf(booking).describe(
    "A student's approved visits after today",
  ),
  waitlist: z.array(waitlistPlace),
  notices: shortlistOf(notice).describe("Unread, latest first"),
  progress: z.array(progressItem),
});
export type Home = z.infer<typeof home>;

export const homeEndpoints = defineEndpoints({
  getHome: {
    route: "GET /home",
    summary: "Everything that the Home screen shows",
    access: ROLES,
    reply: home,
  },
  getQueue: {
    route: "GET /queue",
    summary: "Everything that waits for the caller's decision",
    access: STAFF,
    reply: queue,
  },
  listNotices: {
    route: "GET /notices",
    summary: "List the caller's notices, latest first",
    access: ROLES,
    query: paging,
    reply: pageOf(notice),
  },
  readNotice: {
    route: "POST /notices/:id/read",
    summary: "Mark a notice as read",
    access: ROLES,
    reply: notice,
  },
  readAllNotices: {
    route: "POST /notices/read-all",
    summary: "Mark every notice as read",
    access: ROLES,
    status: 204,
  },
});
