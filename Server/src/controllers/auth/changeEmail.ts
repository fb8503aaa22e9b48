import { HOUR_MS, type Input } from "@chairtime/contract";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import type { Caller } from "../../middleware/authenticate";
import { inTransaction, stamp } from "../../middleware/transaction";
import { accounts, emailChanges, magicLinks } from "../../models";
import { queueMail } from "../../utils/email/mailJob";
import { Problem } from "../../utils/problem";
import { fingerprint, newToken } from "../../utils/secrets";
import { requireAttempt } from "./attempts";
import { proveOwner } from "./signIn";

export const CONFIRM_HOURS = 24;

/** Asks for the password, since whoever holds the address holds the account. */
export async function changeEmail(
  services: Services,
  caller: Caller,
  { body }: Input<"changeEmail">,
): Promise<void> {
  const account = await proveOwner(services, caller, body.currentPassword);
  await requireAttempt(services, "mail", account.email);
  const fresh = {
    email: body.email,
    tokenHash: null,
    expiresAt: new Date(services.clock().getTime() + CONFIRM_HOURS * HOUR_MS),
  };
  await inTransaction(services, async (db) => {
    await db
      .insert(emailChanges)
      .values({ accountId: account.id, ...fresh })
      .onConflictDoUpdate({ target: emailChanges.accountId, set: fresh });
    await queueMail(services, db, [{ kind: "emailChange", id: account.id }]);
  });
}

export async function issueConfirmation(
  { db, settings }: Services,
  accountId: string,
): Promise<{ to: string; link: string } | undefined> {
  const token = newToken();
  const [change] = await db
    .update(emailChanges)
    .set({ tokenHash: fingerprint(token) })
    .where(eq(emailChanges.accountId, accountId))
    .returning({ email: emailChanges.email });
  return (
    change && {
      to: change.email,
      link: `${settings.publicUrl}/app/email#token=${token}`,
    }
  );
}

export function confirmEmail(
  services: Services,
  { body }: Input<"confirmEmail">,
): Promise<void> {
  const now = services.clock();
  return inTransaction(services, async (db) => {
    const [change] = await db
      .delete(emailChanges)
      .where(
        and(
          eq(emailChanges.tokenHash, fingerprint(body.token)),
          gt(emailChanges.expiresAt, now),
        ),
      )
      .returning();
    if (!change)
      throw new Problem(
        401,
        "link_invalid",
        "This link was already used or has expired. Ask for a new one from your profile.",
      );
    await stamp(db, now);
    await db
      .update(accounts)
      .set({ email: change.email })
      .where(eq(accounts.id, change.accountId));
    // Both kinds of link sign in, and they lie in the old mailbox.
    await db
      .delete(magicLinks)
      .where(eq(magicLinks.accountId, change.accountId));
    await db.rows(
      sql`delete from invitations where user_id in (select id from users where account_id = ${change.accountId})`,
    );
  });
}
