import { z } from "zod";
import {
  ADMIN,
  defineEndpoints,
  pageOf,
  paging,
  ROLES,
  shortlistOf,
} from "../endpoint";
import {
  cohortYear,
  email,
  id,
  instant,
  optionalText,
  singleLine,
  version,
} from "../fields";
import { caseSummary } from "./cases";
import { session } from "./sessions";

export const INVITATION_DAYS = 7;

export const fullName = singleLine(120, "Enter a name.");
export const role = z.enum(ROLES, "Choose student, preceptor or admin.");

export const user = z.object({
  id,
  schoolId: id,
  role,
  fullName: z.string(),
  email: z
    .string()
    .nullable()
    .describe("Shown to administrators and to the person"),
  phone: z
    .string()
    .nullable()
    .describe("Shown to administrators and to the person"),
  cohortYear: z.int().nullable(),
  active: z.boolean(),
  deleted: z.boolean().describe("Only a pseudonym is left"),
  invitationPending: z.boolean(),
  createdAt: instant,
  version,
});
export type User = z.infer<typeof user>;

export const me = user.extend({
  pendingEmail: z
    .string()
    .nullable()
    .describe("A new address that has yet to be confirmed"),
});
export type Me = z.infer<typeof me>;

const phone = optionalText(40).regex(
  /^(\+?[\d\s().-]{7,}(\s*(x|ext\.?)\s*\d+)?)?$/i,
  "Enter a phone number, such as (212) 555-0142.",
);

export const peopleEndpoints = defineEndpoints({
  getMe: {
    route: "GET /me",
    summary: "The signed-in user",
    access: ROLES,
    reply: me,
  },
  editMe: {
    route: "PATCH /me",
    summary: "Change one's name or phone number",
    access: ROLES,
    body: z.object({
      version,
      fullName: fullName.optional(),
      phone: phone.nullish(),
    }),
    reply: user,
  },
  listUsers: {
    route: "GET /users",
    summary: "List people; a student sees only preceptors and themselves",
    access: ROLES,
    query: paging.extend({
      q: optionalText(120)
        .optional()
        .describe("Part of a name or, for an administrator, of an address"),
      role: role.optional(),
      cohortYear: z.coerce.number<number>().pipe(cohortYear).optional(),
      active: z.enum(["true", "false"]).optional(),
    }),
    reply: pageOf(user),
  },
  getUser: {
    route: "GET /users/:id",
    summary: "Read a person",
    access: ROLES,
    reply: user,
  },
  inviteUser: {
    route: "POST /users",
    summary: "Invite a person by e-mail",
    access: ADMIN,
    body: z.object({ email, fullName, role, cohortYear: cohortYear.nullish() }),
    reply: user,
    status: 201,
  },
  editUser: {
    route: "PATCH /users/:id",
    summary:
      "Correct a name, role or class, or the address of someone who has yet to join",
    access: ADMIN,
    body: z.object({
      version,
      fullName: fullName.optional(),
      email: email.optional(),
      role: role.optional(),
      cohortYear: cohortYear.nullish(),
    }),
    reply: user,
  },
  getCommitments: {
    route: "GET /users/:id/commitments",
    summary:
      "The active cases and coming sessions that need a new owner if this person leaves",
    access: ADMIN,
    reply: z.object({
      ownCases: shortlistOf(caseSummary),
      supervisedCases: shortlistOf(caseSummary),
      sessions: shortlistOf(session),
    }),
  },
  reactivateUser: {
    route: "POST /users/:id/reactivate",
    summary: "Let a deactivated person in again",
    access: ADMIN,
    reply: user,
  },
  resendInvitation: {
    route: "POST /users/:id/resend-invitation",
    summary: "Send a fresh invitation",
    access: ADMIN,
    reply: user,
  },
  deactivateUser: {
    route: "POST /users/:id/deactivate",
    summary: "Deactivate a person and cancel their future bookings",
    access: ADMIN,
    reply: user,
  },
});
