import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import { email, id, instant } from "../fields";
import { role, user } from "./people";
import { school } from "./school";

export const NOT_LINKED =
  "Your account is not linked to a school; contact your administrator";

const typedPassword = z
  .string("Enter your password.")
  .min(1, "Enter your password.")
  .max(200, "Use at most 200 characters.");
const newPassword = z
  .string("Choose a password.")
  .min(10, "Use at least 10 characters.")
  .max(200, "Use at most 200 characters.");
const linkToken = z.string().min(1).max(200);
const typedCode = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "Enter the six digits from the e-mail.");

const ownDevice = z
  .boolean()
  .default(true)
  .describe("False on a shared device, whose sign-in ends after 12 hours");

export const signIn = z.object({
  token: z.string(),
  expiresAt: instant,
  deviceKey: z
    .string()
    .nullable()
    .describe("The user's AES-256 key, in hex, for what a device stores"),
  user: user.nullable(),
  membership: z.object({ schoolId: id, role }).nullable(),
  school: school.nullable(),
});
export type SignIn = z.infer<typeof signIn>;

export const authEndpoints = defineEndpoints({
  login: {
    route: "POST /auth/login",
    summary: "Sign in with a password",
    access: "public",
    body: z.object({ email, password: typedPassword, ownDevice }),
    reply: signIn,
  },
  sendMagicLink: {
    route: "POST /auth/magic-link",
    summary: "Mail a sign-in link and code; answers alike for any address",
    access: "public",
    body: z.object({ email }),
    status: 202,
  },
  verifyMagicLink: {
    route: "POST /auth/magic-link/verify",
    summary:
      "Sign in with a link's token, or with the address and the mailed code",
    access: "public",
    body: z
      .object({
        token: linkToken.optional(),
        email: email.optional(),
        code: typedCode.optional(),
        ownDevice,
      })
      .refine((body) => body.token ?? (body.email && body.code), {
        path: ["code"],
        error: "Send a token, or an address and a code.",
      }),
    reply: signIn,
  },
  acceptInvitation: {
    route: "POST /auth/invitation/accept",
    summary: "Join a school; an account that has a password keeps it",
    access: "public",
    body: z.object({ token: linkToken, password: newPassword, ownDevice }),
    reply: signIn.extend({ keptPassword: z.boolean() }),
  },
  setPassword: {
    route: "POST /auth/password",
    summary:
      "Set a password and end other sign-ins; just after a magic link the current one is not needed",
    access: "account",
    body: z.object({
      password: newPassword,
      currentPassword: typedPassword.optional(),
    }),
    status: 204,
  },
  checkPassword: {
    route: "POST /auth/password/check",
    summary: "Check the caller's password, as a locked device does",
    access: "account",
    body: z.object({ password: typedPassword }),
    status: 204,
  },
  changeEmail: {
    route: "POST /auth/email",
    summary: "Mail a confirmation link to a new address",
    access: "account",
    body: z.object({ email, currentPassword: typedPassword.optional() }),
    status: 202,
  },
  confirmEmail: {
    route: "POST /auth/email/confirm",
    summary: "Make the new address the account's",
    access: "public",
    body: z.object({ token: linkToken }),
    status: 204,
  },
  logout: {
    route: "POST /auth/logout",
    summary: "End this sign-in",
    access: "account",
    status: 204,
  },
});
