import {
  DAY_MS,
  type Input,
  MINUTE_MS,
  type School,
  type SignIn,
  type User,
} from "@chairtime/contract";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Db } from "../../config/database";
import type { Services } from "../../config/services";
import type { Caller } from "../../middleware/authenticate";
import { inTransaction, stamp } from "../../middleware/transaction";
import { accounts, emailChanges, signIns, users } from "../../models";
import { found, Problem, refused } from "../../utils/problem";
import {
  fingerprint,
  matchesSlowHash,
  newToken,
  slowHash,
} from "../../utils/secrets";
import { userJson } from "../../views/people";
import { schoolJson } from "../../views/school";
import { forgetAttempts, requireAttempt } from "./attempts";
import { deviceKeyOf } from "./deviceKey";

const OWN_DEVICE_MS = 30 * DAY_MS;
const SHARED_DEVICE_MS = DAY_MS / 2;
const RESET_WINDOW_MS = 15 * MINUTE_MS;

function badCredentials(): Problem {
  return new Problem(
    401,
    "bad_credentials",
    "The e-mail address or password is not right.",
  );
}

export async function startSignIn(
  services: Services,
  db: Db,
  accountId: string,
  { proof, ownDevice }: { proof: "password" | "mailbox"; ownDevice: boolean },
): Promise<SignIn> {
  const now = services.clock().getTime();
  const { email, user, school, isSample } = found(
    await db.rows<{
      email: string;
      user: User;
      school: School;
      isSample: boolean | null;
    }>(sql`
      select accounts.email, ${userJson(sql`true`)} as user, ${schoolJson} as school, schools.is_sample as "isSample"
      from accounts left join users on users.account_id = accounts.id and users.active and users.joined_at is not null
        left join schools on schools.id = users.school_id
      where accounts.id = ${accountId}`),
  );
  if (isSample && !services.settings.allowsSample) throw badCredentials();

  const token = newToken();
  const expiresAt = new Date(
    now + (ownDevice ? OWN_DEVICE_MS : SHARED_DEVICE_MS),
  );
  await db.insert(signIns).values({
    tokenHash: fingerprint(token),
    accountId,
    userId: user.id,
    mayResetUntil: proof === "mailbox" ? new Date(now + RESET_WINDOW_MS) : null,
    expiresAt,
  });
  await forgetAttempts({ db }, email);
  const pass = { token, expiresAt: expiresAt.toISOString() };
  return user.id
    ? {
        ...pass,
        deviceKey: await deviceKeyOf(db, user.id),
        user,
        school,
        membership: { schoolId: user.schoolId, role: user.role },
      }
    : { ...pass, deviceKey: null, user: null, school: null, membership: null };
}

export async function login(
  services: Services,
  { body }: Input<"login">,
): Promise<SignIn> {
  await requireAttempt(services, "password", body.email);
  const [account] = await services.db
    .select()
    .from(accounts)
    .where(eq(accounts.email, body.email));
  if (
    !(await matchesSlowHash(account?.passwordHash, body.password)) ||
    !account
  )
    throw badCredentials();
  return inTransaction(services, async (db) => {
    // The password may have changed during the check. A later change waits for this lock, and then ends this sign-in.
    const unchanged = await db.rows(
      sql`select 1 from accounts where id = ${account.id} and password_hash = ${account.passwordHash} for share`,
    );
    if (unchanged.length === 0) throw badCredentials();
    return startSignIn(services, db, account.id, {
      proof: "password",
      ownDevice: body.ownDevice,
    });
  });
}

/** Has every process look again at this account's open sockets. */
async function announceSignOut(
  { db, live }: Services,
  { accountId }: Caller,
): Promise<void> {
  for (const { id, schoolId } of await db
    .select({ id: users.id, schoolId: users.schoolId })
    .from(users)
    .where(eq(users.accountId, accountId)))
    live.publish(schoolId, [`access:${id}`]);
}

export async function logout(
  services: Services,
  caller: Caller,
): Promise<void> {
  await services.db
    .delete(signIns)
    .where(eq(signIns.tokenHash, caller.tokenHash));
  await announceSignOut(services, caller);
}

/** A token alone is not enough to take an account over: it takes the password, or a magic link of the last minutes. */
export async function proveOwner(
  services: Services,
  caller: Caller,
  currentPassword?: string,
): Promise<{ id: string; email: string }> {
  const { accounts: account, sign_ins: signIn } = found(
    await services.db
      .select()
      .from(signIns)
      .innerJoin(accounts, eq(accounts.id, signIns.accountId))
      .where(eq(signIns.tokenHash, caller.tokenHash)),
  );

  if (!signIn.mayResetUntil || signIn.mayResetUntil <= services.clock()) {
    if (!currentPassword)
      throw refused(
        "password_needed",
        "Enter your current password, or sign in again with an e-mailed link.",
        "currentPassword",
      );
    await requireAttempt(services, "password", account.email);
    if (!(await matchesSlowHash(account.passwordHash, currentPassword)))
      throw refused(
        "wrong_password",
        "This is not your current password.",
        "currentPassword",
      );
  }

  return account;
}

export async function setPassword(
  services: Services,
  caller: Caller,
  { body }: Input<"setPassword">,
): Promise<void> {
  const thisSignIn = eq(signIns.tokenHash, caller.tokenHash);
  const account = await proveOwner(services, caller, body.currentPassword);
  const passwordHash = await slowHash(body.password);
  await inTransaction(services, async (db) => {
    await stamp(db, services.clock(), caller.actor?.id);
    await db
      .update(accounts)
      .set({ passwordHash })
      .where(eq(accounts.id, account.id));
    const kept = await db
      .update(signIns)
      .set({ mayResetUntil: null })
      .where(thisSignIn)
      .returning({ accountId: signIns.accountId });
    // A rival change came first, and ended this sign-in.
    if (kept.length === 0)
      throw new Problem(401, "signed_out", "Please sign in again.");
    await db
      .delete(signIns)
      .where(
        and(
          eq(signIns.accountId, account.id),
          ne(signIns.tokenHash, caller.tokenHash),
        ),
      );
    await db.delete(emailChanges).where(eq(emailChanges.accountId, account.id));
    await forgetAttempts({ db }, account.email);
  });
  await announceSignOut(services, caller);
}
