import { randomInt } from "node:crypto";
import { type Input, MINUTE_MS, type SignIn } from "@chairtime/contract";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import { inTransaction } from "../../middleware/transaction";
import { accounts, magicLinks } from "../../models";
import { queueMail } from "../../utils/email/mailJob";
import { Problem } from "../../utils/problem";
import {
  fingerprint,
  matchesSlowHash,
  newToken,
  slowHash,
} from "../../utils/secrets";
import { requireAttempt, takeAttempt } from "./attempts";
import { joinOnlyInvitation } from "./invitation";
import { startSignIn } from "./signIn";

export const LINK_MINUTES = 15;
const CODE_TRIES = 5;

export async function sendMagicLink(
  services: Services,
  { body }: Input<"sendMagicLink">,
): Promise<void> {
  if (!(await takeAttempt(services, "mail", body.email))) return;
  const [account] = await services.db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.email, body.email));
  // An unknown address queues a job too, which finds nobody, so both take as long.
  await queueMail(services, services.db, [
    { kind: "magicLink", id: account?.id ?? crypto.randomUUID() },
  ]);
}

/** Called as the mail is sent, so that the queue never holds a usable token. It replaces any earlier link. */
export async function issueMagicLink(
  services: Services,
  accountId: string,
): Promise<{ link: string; code: string }> {
  const token = newToken();
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = {
    tokenHash: fingerprint(token),
    codeHash: await slowHash(code),
    codeTries: 0,
    expiresAt: new Date(services.clock().getTime() + LINK_MINUTES * MINUTE_MS),
  };
  await services.db
    .insert(magicLinks)
    .values({ accountId, ...fresh })
    .onConflictDoUpdate({ target: magicLinks.accountId, set: fresh });
  return {
    link: `${services.settings.publicUrl}/app/link#token=${token}`,
    code,
  };
}

async function linkForCode(
  services: Services,
  email: string,
  code: string,
): Promise<string | undefined> {
  await requireAttempt(services, "code", email);
  const [link] = await services.db.rows<{
    token_hash: string;
    code_hash: string;
  }>(sql`
    update magic_links set code_tries = code_tries + 1 from accounts
    where accounts.id = account_id and email = ${email} and code_tries < ${CODE_TRIES} returning token_hash, code_hash`);
  return (await matchesSlowHash(link?.code_hash, code))
    ? link?.token_hash
    : undefined;
}

export async function verifyMagicLink(
  services: Services,
  {
    body: { token, email = "", code = "", ownDevice },
  }: Input<"verifyMagicLink">,
): Promise<SignIn> {
  const tokenHash = token
    ? fingerprint(token)
    : await linkForCode(services, email, code);
  return inTransaction(services, async (db) => {
    const [spent] = await db
      .delete(magicLinks)
      .where(
        and(
          eq(magicLinks.tokenHash, tokenHash ?? ""),
          gt(magicLinks.expiresAt, services.clock()),
        ),
      )
      .returning({ accountId: magicLinks.accountId });
    if (!spent)
      throw new Problem(
        401,
        "link_invalid",
        token
          ? "This link was already used or has expired. Ask for a new one."
          : "This code is not right, or has expired.",
      );
    await joinOnlyInvitation(services, db, spent.accountId);
    return startSignIn(services, db, spent.accountId, {
      proof: "mailbox",
      ownDevice,
    });
  });
}
