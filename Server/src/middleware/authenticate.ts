import { type Access, NOT_LINKED, type School } from "@chairtime/contract";
import DataLoader from "dataloader";
import { sql } from "drizzle-orm";
import type { Services } from "../config/services";
import type { Actor } from "../context";
import { forbidden, Problem } from "../utils/problem";
import { fingerprint } from "../utils/secrets";
import { at } from "../utils/sql/fragments";
import { schoolJson } from "../views/school";

export interface Caller {
  tokenHash: string;
  accountId: string;
  actor: Actor | null;
  school: School | null;
}

export type Authenticate = (
  access: Exclude<Access, "public">,
  tokenHash: string,
) => Promise<Caller>;

/** Who is behind each of these tokens that still works. */
export async function findCallers(
  { db, clock, settings }: Services,
  tokenHashes: readonly string[],
): Promise<Map<string, Caller>> {
  const rows = await db.rows<{
    tokenHash: string;
    accountId: string;
    id: string | null;
    role: Actor["role"];
    school: School;
  }>(sql`
    select sign_ins.token_hash as "tokenHash", sign_ins.account_id as "accountId", users.id, users.role, ${schoolJson} as school
    from sign_ins left join users on users.id = sign_ins.user_id left join schools on schools.id = users.school_id
    where sign_ins.token_hash = any(${sql.param(tokenHashes)}::text[]) and sign_ins.expires_at > ${at(clock())}
      and (users.id is null or (users.active and (${settings.allowsSample} or not schools.is_sample)))`);
  return new Map(
    rows.map(({ tokenHash, accountId, id, role, school }) => [
      tokenHash,
      {
        tokenHash,
        accountId,
        actor: id ? { id, role } : null,
        school: id ? school : null,
      },
    ]),
  );
}

export function tokenHashOf(authorization = ""): string {
  return fingerprint(authorization.replace(/^bearer +/i, ""));
}

/**
 * Checks the token, the user's `active` flag and their role, on every request. Requests that arrive
 * together share one look-up, which starts after the last of them, and no answer is kept.
 */
export function authenticator(services: Services): Authenticate {
  const callers = new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const callerOf = await findCallers(services, tokenHashes);
      return tokenHashes.map((tokenHash) => callerOf.get(tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return async (access, tokenHash) => {
    const caller = await callers.load(tokenHash);
    if (!caller) throw new Problem(401, "signed_out", "You were signed out.");
    if (access !== "account") {
      if (!caller.actor) throw new Problem(403, "no_membership", NOT_LINKED);
      if (!access.includes(caller.actor.role)) throw forbidden();
    }
    return caller;
  };
}
