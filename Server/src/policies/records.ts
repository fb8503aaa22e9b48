import { sql } from "drizzle-orm";
import { ACTIVE_CASE } from "../utils/sql/fragments";
import {
  everyRole,
  isViewer,
  type Policy,
  policy,
  type Rule,
  through,
  wholeSchool,
} from "./policy";
import { amongSupervised, covers, supervises } from "./supervision";

export const termPolicy = everyRole("terms");
export const clinicPolicy = everyRole("clinics");
export const categoryPolicy = everyRole("categories");
export const requirementPolicy = everyRole("requirements");
export const closurePolicy = everyRole("closures");
export const sessionPolicy = everyRole("sessions");
export const noticePolicy = everyRole("notices", isViewer("notices.user_id"));

export const userPolicy = policy("users", {
  student: ({ actor }) =>
    sql`users.id = ${actor.id} or users.role = 'preceptor'`,
  preceptor: wholeSchool,
  admin: wholeSchool,
});

/** `supervised` is one of the ways to ask whether a preceptor supervises a case, which all agree. */
function casesBy(supervised: Rule): Policy {
  return policy("cases", {
    student: isViewer("cases.student_id"),
    preceptor: supervised,
    admin: wholeSchool,
  });
}

export const casePolicy: Policy = {
  ...casesBy((viewer) => amongSupervised(viewer, "cases.id")),
  allowsRow: casesBy((viewer) => sql`${supervises(viewer, "cases.id")} is true`)
    .allows,
};
/** For a list that shows only active cases, which then costs no more as a preceptor's past grows. */
export const activeCasePolicy = casesBy((viewer) =>
  amongSupervised(viewer, "cases.id", ACTIVE_CASE),
);

export const entryPolicy = policy("procedure_entries", {
  student: ({ actor }) => sql`procedure_entries.student_id = ${actor.id}
    or procedure_entries.case_id in (select own.id from cases own where own.student_id = ${actor.id})`,
  preceptor: (viewer) =>
    sql`procedure_entries.reviewer_id = ${viewer.actor.id} or ${supervises(viewer, "procedure_entries.case_id")}`,
  admin: wholeSchool,
});

export const bookingPolicy = policy("bookings", {
  student: isViewer("bookings.student_id"),
  preceptor: (viewer) =>
    sql`${covers(viewer.actor.id, "bookings.session_id")} or ${supervises(viewer, "bookings.case_id")}`,
  admin: wholeSchool,
});

export const waitlistPolicy = policy("waitlist_places", {
  student: isViewer("waitlist_places.student_id"),
  preceptor: ({ actor }) => covers(actor.id, "waitlist_places.session_id"),
  admin: wholeSchool,
});

export const rotationPolicy = policy("rotations", {
  preceptor: isViewer("rotations.created_by"),
  admin: wholeSchool,
});

export const timeAwayPolicy = policy("time_away", {
  student: isViewer("time_away.student_id"),
  admin: wholeSchool,
});

export const procedurePolicy = everyRole("procedures");
export const savedCommentPolicy = policy("saved_comments", {
  preceptor: isViewer("saved_comments.user_id"),
});

export const planStepPolicy = everyRole(
  "plan_steps",
  through(casePolicy, "plan_steps.case_id"),
);
export const callPolicy = everyRole(
  "check_calls",
  through(bookingPolicy, "check_calls.booking_id"),
);

export const formPolicy = policy("evaluation_forms", {
  preceptor: wholeSchool,
  admin: wholeSchool,
});
export const deletionPolicy = policy("deletion_requests", {
  student: isViewer("deletion_requests.user_id"),
  preceptor: isViewer("deletion_requests.user_id"),
  admin: wholeSchool,
});

/** Only its author sees a draft. */
export const evaluationPolicy = policy("evaluations", {
  student: ({ actor }) =>
    sql`evaluations.student_id = ${actor.id} and evaluations.status <> 'draft'`,
  preceptor: isViewer("evaluations.evaluator_id"),
  admin: () => sql`evaluations.status <> 'draft'`,
});

export const portfolioPolicy = policy("portfolio_entries", {
  student: isViewer("portfolio_entries.student_id"),
  preceptor: () => sql`portfolio_entries.status <> 'draft'`,
});

export const procedureDraftPolicy = policy("procedure_drafts", {
  student: isViewer("procedure_drafts.student_id"),
});

/** An entry's photos go with the entry, which its author and its signer keep sight of. */
export const attachmentPolicy = everyRole(
  "attachments",
  (viewer) =>
    sql`${through(casePolicy, "attachments.case_id")(viewer)} or ${through(entryPolicy, "attachments.entry_id")(viewer)}
      or ${through(portfolioPolicy, "attachments.portfolio_entry_id")(viewer)} or ${through(procedureDraftPolicy, "attachments.procedure_draft_id")(viewer)}`,
);
