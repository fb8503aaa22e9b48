import { z } from "zod";
import { defineEndpoints, pageOf, paging, ROLES } from "../endpoint";
import { id, instant } from "../fields";
import { booking, waitlistPlace } from "./bookings";
import { caseSummary } from "./cases";
import { entrySummary, progressItem } from "./entries";
import { session } from "./sessions";

export const HOME_ROWS = 20;

export const notice = z.object({
  id,
  userId: id,
  text: z.string(),
  link: z.string().describe("A path inside the app"),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.infer<typeof notice>;

export interface Shortlist<Item> {
  count: number;
  items: Item[];
}

function shortlist<Item>(item: z.ZodType<Item>): z.ZodType<Shortlist<Item>> {
  return z.object({
    count: z.int(),
    items: z.array(item).describe(`The first ${HOME_ROWS}`),
  });
}

export const home = z.object({
  today: z.array(session),
  requests: shortlist(booking).describe(
    "Staff: requests to decide. Students: their own, still undecided",
  ),
  entries: shortlist(entrySummary).describe(
    "Preceptors: to sign. Students: returned. Administrators: with no active supervisor",
  ),
  cases: shortlist(caseSummary).describe(
    "Ready to confirm, and handovers to accept",
  ),
  upcoming: shortlist(booking).describe(
    "A student's approved visits after today",
  ),
  waitlist: z.array(waitlistPlace),
  notices: shortlist(notice).describe("Unread, latest first"),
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
