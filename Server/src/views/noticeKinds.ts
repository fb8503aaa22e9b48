/**
 * Every notice. `text` may name {actor}, {session} and {case}, and its subject as {closed}, {colleague} or {formerSession}.
 * `many` stands in, with {count} and {lastDay}, when one action brings a person several of a kind.
 * None may carry a complaint or a note.
 */
export const NOTICE_KINDS = {
  booking_requested: {
    text: "{actor} requested a chair: {session}",
    many: "{count} chair requests wait for you",
    opens: "session",
  },
  booking_approved: {
    text: "{actor} approved your chair: {session}",
    many: "{actor} approved {count} of your requests",
    opens: "session",
  },
  booking_declined: {
    text: "{actor} declined your request: {session}",
    many: "{actor} declined {count} of your requests",
    opens: "session",
  },
  booking_cancelled: {
    text: "{actor} cancelled your booking: {session}",
    many: "{actor} cancelled {count} of your bookings",
    opens: "session",
    mailSubject: "A booking was cancelled",
  },
  booking_moved: {
    text: "{actor} moved your booking to another session: {session}, in place of {formerSession}. Tell your patient when and where to come",
    many: "{actor} moved {count} of your bookings, the first to {session}",
    opens: "session",
    mailSubject: "A booking was moved",
  },
  booking_given_up: {
    text: "{actor} gave up a chair: {session}",
    many: "{actor} gave up {count} chairs",
    opens: "session",
  },
  booking_expired: {
    text: "Nobody decided your request in time: {session}",
    many: "Nobody decided {count} of your requests in time",
    opens: "session",
  },
  booked_for_you: {
    text: "{actor} booked a chair for you: {session}",
    many: "{actor} booked {count} sessions for you",
    opens: "session",
    mailSubject: "A chair was booked for you",
  },
  rostered: {
    text: "{actor} put you on duty: {session}",
    many: "{actor} gave you {count} duties, the first being {session}",
    opens: "session",
    mailSubject: "You are on duty",
  },
  chair_changed: {
    text: "{actor} moved you to another chair: {session}",
    many: "{actor} changed {count} of your chairs",
    opens: "session",
  },
  case_swapped: {
    text: "{actor} put case {case} in a booked chair: {session}",
    many: "{actor} changed the case of {count} bookings",
    opens: "session",
  },
  requests_waiting: {
    text: "Chair requests still wait for you: {session}",
    many: "{count} coming sessions still have requests that wait for you",
    opens: "session",
  },
  waitlist_seated: {
    text: "A chair opened up and is held for you: {session}",
    many: "{count} chairs opened up and are held for you",
    opens: "session",
    mailSubject: "A chair opened up for you",
  },
  waitlist_opening: {
    text: "A chair is free for the first to take it: {session}",
    many: "Chairs are free in {count} sessions that you wait for",
    opens: "session",
    mailSubject: "A chair is free",
  },
  waitlist_removed: {
    text: "{actor} took you off the waitlist: {session}",
    many: "{actor} took you off {count} waitlists",
    opens: "session",
  },
  cancelled_for_student: {
    text: "Session cancelled: {session}. Tell any patient who was coming, and book again in Schedule",
    many: "{count} of your sessions were cancelled: {session} is the first, and the last is on {lastDay}. Tell any patients who were coming, and book again in Schedule",
    opens: "session",
    mailSubject: "A session was cancelled",
  },
  session_cancelled: {
    text: "Session cancelled: {session}",
    many: "{count} of your sessions were cancelled: {session} is the first, and the last is on {lastDay}",
    opens: "session",
    mailSubject: "A session was cancelled",
  },
  closed_for_student: {
    text: "{closed}, so your session is cancelled: {session}. Tell any patient who was coming, and book again in Schedule",
    many: "{closed}, so {count} of your sessions are cancelled: {session} is the first, and the last is on {lastDay}. Tell any patients who were coming, and book again in Schedule",
    opens: "session",
    mailSubject: "The clinic is closed",
  },
  closed_for_preceptor: {
    text: "{closed}, so your session is cancelled: {session}. Its students have been told, and you need do nothing",
    many: "{closed}, so {count} of your sessions are cancelled: {session} is the first, and the last is on {lastDay}. Their students have been told, and you need do nothing",
    opens: "session",
    mailSubject: "The clinic is closed",
  },
  session_reopened: {
    text: "Session reopened: {session}",
    many: "{count} of your sessions were reopened, the first being {session}",
    opens: "session",
    mailSubject: "A session was reopened",
  },
  session_moved: {
    text: "Your session moved to {session}",
    many: "{count} of your sessions moved, the first to {session}",
    opens: "session",
    mailSubject: "A session moved",
  },
  session_restaffed: {
    text: "Your session has a change of preceptor: {session}. Your booking stands",
    many: "{count} of your sessions have a change of preceptor: The first is {session}. The last is on {lastDay}. Your bookings stand",
    opens: "session",
    mailSubject: "A change of preceptor",
  },
  session_taken_over: {
    text: "{colleague} now supervises your session: {session}. Your booking stands",
    many: "{colleague} now supervises {count} of your sessions: The first is {session}. The last is on {lastDay}. Your bookings stand",
    opens: "session",
    mailSubject: "A change of preceptor",
  },
  session_assigned: {
    text: "{actor} gave you a session to supervise: {session}. If you cannot come, open it and hand it to a colleague",
    many: "{actor} gave you {count} sessions to supervise: {session} is the first, and the last is on {lastDay}. Schedule shows them, and Queue their chair requests",
    opens: "session",
  },
  session_covered: {
    text: "{actor} has you covering for {colleague}: {session}. Its chair requests now wait in your Queue",
    many: "{actor} has you covering {count} sessions for {colleague}: {session} is the first, and the last is on {lastDay}. Schedule shows them, and Queue their chair requests",
    opens: "session",
    mailSubject: "You are covering for a colleague",
  },
  session_unassigned: {
    text: "{actor} took you off a session: {session}",
    many: "{actor} took you off {count} sessions: {session} is the first, and the last is on {lastDay}",
    opens: "session",
  },
  case_assigned: {
    text: "{actor} assigned case {case} to you",
    many: "{actor} assigned {count} cases to you",
    opens: "case",
  },
  case_reassigned: {
    text: "{actor} made you the preceptor of case {case}, in place of {colleague}",
    many: "{actor} made you the preceptor of {count} cases, in place of {colleague}: Cases lists them, and Queue what awaits your signature",
    opens: "case",
  },
  case_handed_over: {
    text: "Case {case} was handed to you. Please confirm the handover",
    many: "{count} cases were handed to you",
    opens: "case",
  },
  case_handed_on: {
    text: "Case {case} went to another student",
    many: "{count} of your cases went to other students",
    opens: "cases",
  },
  case_completed: {
    text: "{actor} confirmed case {case} as completed",
    many: "{actor} confirmed {count} cases as completed",
    opens: "case",
  },
  case_closed: {
    text: "{actor} closed case {case}",
    many: "{actor} closed {count} cases",
    opens: "case",
  },
  case_reopened: {
    text: "{actor} reopened case {case}",
    many: "{actor} reopened {count} cases",
    opens: "case",
  },
  step_proposed: {
    text: "{actor} proposed a step on {case}",
    many: "{actor} proposed {count} steps",
    opens: "case",
  },
  step_accepted: {
    text: "{actor} accepted your proposed step on {case}",
    many: "{actor} accepted {count} of your proposed steps",
    opens: "case",
  },
  step_returned: {
    text: "{actor} returned your proposed step on {case}",
    many: "{actor} returned {count} of your proposed steps",
    opens: "case",
  },
  step_withdrawn: {
    text: "{actor} withdrew a step of {case}",
    many: "{actor} withdrew {count} steps",
    opens: "case",
  },
  plan_changed: {
    text: "{actor} changed the plan of {case}",
    many: "{actor} changed {count} plans",
    opens: "case",
  },
  evaluation_submitted: {
    text: "{actor} evaluated you",
    many: "{actor} wrote {count} evaluations of you",
    opens: "evaluation",
  },
  portfolio_reviewed: {
    text: "{actor} reviewed your portfolio entry",
    many: "{actor} reviewed {count} of your portfolio entries",
    opens: "portfolioEntry",
  },
  deletion_requested: {
    text: "{actor} asked for their data to be deleted",
    many: "{count} people asked for their data to be deleted",
    opens: "deletions",
  },
  deletion_rejected: {
    text: "Your deletion request was rejected. Your profile shows why",
    many: "{count} deletion requests were rejected",
    opens: "profile",
    mailSubject: "Your deletion request was rejected",
  },
  entry_submitted: {
    text: "{actor} logged a procedure on {case}",
    many: "{actor} logged {count} procedures",
    opens: "entry",
  },
  entry_approved: {
    text: "{actor} approved your entry on {case}",
    many: "{actor} approved {count} of your entries",
    opens: "entry",
  },
  entry_returned: {
    text: "{actor} returned your entry on {case}",
    many: "{actor} returned {count} of your entries",
    opens: "entry",
  },
  entry_revoked: {
    text: "{actor} revoked the approval of your entry on {case}",
    many: "{actor} revoked {count} approvals",
    opens: "entry",
  },
  entry_withdrawn: {
    text: "{actor} withdrew your entry on {case}",
    many: "{actor} withdrew {count} of your entries",
    opens: "entry",
  },
  entry_amended: {
    text: "{actor} added an addendum to an entry on {case}",
    many: "{actor} added {count} addenda",
    opens: "entry",
  },
  mail_delayed: {
    text: "E-mail to {actor}, and perhaps to others, is held up. It is tried again each minute. If this lasts, tell your IT department",
    many: "{count} e-mails are held up",
    opens: "person",
  },
  mail_failed: {
    text: "An e-mail to {actor} could not be delivered. Check the address",
    many: "{count} e-mails could not be delivered",
    opens: "person",
  },
} satisfies Record<string, NoticeWording>;

export interface NoticeWording {
  text: string;
  many: string;
  opens:
    | "session"
    | "case"
    | "cases"
    | "entry"
    | "evaluation"
    | "portfolioEntry"
    | "deletions"
    | "person"
    | "profile";
  /** Present when the notice also goes out by e-mail. */
  mailSubject?: string;
}

export type NoticeKind = keyof typeof NOTICE_KINDS;

export interface NoticeDraft {
  kind: NoticeKind;
  userId: string;
  /** Whom the text names, if not the user who is writing. */
  actorId?: string;
  sessionId?: string | null;
  caseId?: string | null;
  subjectId?: string;
}

export function wordingOf(kind: NoticeKind): NoticeWording {
  return NOTICE_KINDS[kind];
}
