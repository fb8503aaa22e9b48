import { fieldErrors } from "@chairtime/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ZodError } from "zod";
import { databaseCause, loggable } from "../utils/loggable";
import { type Outage, outageOf } from "../utils/outage";
import { idInUse, Problem, refused, slotUnavailable } from "../utils/problem";

/** What to tell the user when a constraint, rather than a controller, stops a write. */
const CONSTRAINT_PROBLEMS: Record<string, () => Problem> = {
  bookings_capacity: slotUnavailable,
  bookings_chair_overlap: slotUnavailable,
  bookings_student_overlap: () =>
    refused(
      "overlap",
      "The student has another booking at this time.",
      "sessionId",
    ),
  bookings_case_overlap: () =>
    refused("overlap", "This case has another booking at this time.", "caseId"),
  waitlist_one_place: () =>
    refused(
      "already_waiting",
      "You are already on this waitlist.",
      "sessionId",
    ),
  entries_one_per_step: () =>
    refused(
      "step_logged",
      "This step already has an entry that is submitted or approved.",
      "planStepId",
    ),
  check_calls_one_waiting: () =>
    refused("already_waiting", "You are already waiting for a check."),
  accounts_email_unique: () =>
    refused("duplicate", "Another account has this address.", "email"),
  deletion_requests_one_pending: () =>
    refused("already_requested", "You already have a request pending."),
  evaluations_pkey: idInUse,
  portfolio_entries_pkey: idInUse,
  cases_code: () =>
    refused("duplicate", "Another case has this code.", "caseCode"),
  clinics_name: () =>
    refused("duplicate", "Another clinic has this name.", "name"),
  terms_name: () => refused("duplicate", "Another term has this name.", "name"),
  evaluation_forms_title: () =>
    refused("duplicate", "Another form has this title.", "title"),
  terms_order: () =>
    refused(
      "ends_before_start",
      "The last day cannot be before the first.",
      "endDate",
    ),
  requirements_category: () =>
    refused(
      "duplicate",
      "This category already has a requirement for that class.",
      "category",
    ),
  users_account: () =>
    refused(
      "duplicate",
      "Someone at this school already has this address.",
      "email",
    ),
  users_one_membership: () =>
    refused(
      "other_school",
      "Your account is active at another school. Ask that school to deactivate it first.",
    ),
};

const FAULTS: Record<
  Outage | "server_error",
  [status: number, detail: string]
> = {
  unavailable: [
    503,
    "The server cannot reach its records just now. Please try again in a moment.",
  ],
  storage_full: [
    507,
    "The server has run out of storage space. Tell your IT department, and try again later.",
  ],
  server_error: [500, "Something went wrong on the server. Please try again."],
};

function faultFrom(error: unknown): Problem {
  const code = outageOf(error) ?? "server_error";
  const [status, detail] = FAULTS[code];
  return new Problem(status, code, detail);
}

export function problemFrom(error: unknown): Problem | undefined {
  if (error instanceof Problem) return error;
  if (error instanceof ZodError) {
    const errors = fieldErrors(error.issues);
    const [field, message] = Object.entries(errors)[0] ?? [];
    return new Problem(422, "invalid", `${field}: ${message}`, errors);
  }
  const {
    constraint = "",
    statusCode = 500,
    message,
  } = databaseCause(error) as FastifyError & { constraint?: string };
  if (statusCode < 500)
    return new Problem(
      statusCode,
      statusCode === 413 ? "too_large" : "bad_request",
      message,
    );
  return CONSTRAINT_PROBLEMS[constraint]?.();
}

export function sendProblem(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = problemFrom(error);
  if (!problem)
    request.log.error(
      { ...loggable(error), route: request.routeOptions.url },
      "request failed",
    );
  const { body } = problem ?? faultFrom(error);
  if (body.status === 401) void reply.header("www-authenticate", "Bearer");
  void reply
    .code(body.status)
    .type("application/problem+json")
    .send(JSON.stringify(body));
}
