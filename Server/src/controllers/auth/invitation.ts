import {
  DAY_MS,
  type Input,
  INVITATION_DAYS,
  type ReplyOf,
} from "@chairtime/contract";
import { and, eq, gt, isNull, sql } from "drizzle-orm";
import type { Db } from "../../config/database";
import type { Services } from "../../config/services";
import { inTransaction, stamp } from "../../middleware/transaction";
import { accounts, invitations } from "../../models";
import { found, Problem } from "../../utils/problem";
import { fingerprint, newToken, slowHash } from "../../utils/secrets";
import { at } from "../../utils/sql/fragments";
import { startSignIn } from "./signIn";

/** Returns the link, which replaces any earlier one. */
export async function issueInvitation(
  services: Services,
  db: Db,
  userId: string,
): Promise<string> {
  const token = newToken();
  const fresh = {
    tokenHash: fingerprint(token),
    expiresAt: new Date(services.clock().getTime() + INVITATION_DAYS * DAY_MS),
  };
  await db
    .insert(invitations)
    .values({ userId, ...fresh })
    .onConflictDoUpdate({ target: invitations.userId, set: fresh });
  return `${services.settings.publicUrl}/app/invitation#token=${token}`;
}

async function join(db: Db, userId: string, now: Date): Promise<string> {
  await stamp(db, now, userId);
  await db.delete(invitations).where(eq(invitations.userId, userId));
  return found(
    await db.rows<{ accountId: string }>(
      sql`update users set joined_at = ${at(now)} where id = ${userId} returning account_id as "accountId"`,
    ),
  ).accountId;
}

/** A magic link proves the same mailbox as an invitation, so it also gets in someone with exactly one school to join. */
export async function joinOnlyInvitation(
  services: Services,
  db: Db,
  accountId: string,
): Promise<void> {
  const now = services.clock();
  const open = await db.rows<{ id: string }>(sql`
    select users.id from users join invitations on invitations.user_id = users.id
    where users.account_id = ${accountId} and users.active and invitations.expires_at > ${at(now)}
      and not exists (select from users member where member.account_id = ${accountId} and member.active and member.joined_at is not null)`);
  if (open.length === 1) await join(db, found(open).id, now);
}

export function acceptInvitation(
  services: Services,
  { body }: Input<"acceptInvitation">,
): Promise<ReplyOf<"acceptInvitation">> {
  const now = services.clock();
  return inTransaction(services, async (db) => {
    const [invitation] = await db
      .delete(invitations)
      .where(
        and(
          eq(invitations.tokenHash, fingerprint(body.token)),
          gt(invitations.expiresAt, now),
        ),
      )
      .returning({ userId: invitations.userId });
    if (!invitation)
      throw new Problem(
        401,
        "link_invalid",
        "This invitation was already used or has expired. Sign in, or ask your administrator to send it again.",
      );

    const accountId = await join(db, invitation.userId, now);
    const given = await db
      .update(accounts)
      .set({ passwordHash: await slowHash(body.password) })
      .where(and(eq(accounts.id, accountId), isNull(accounts.passwordHash)))
      .returning({ id: accounts.id });
    return {
      ...(await startSignIn(services, db, accountId, {
        proof: "password",
        ownDevice: body.ownDevice,
      })),
      keptPassword: given.length === 0,
    };
  });
}
