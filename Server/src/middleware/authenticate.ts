import { type Access, NOT_LINKED, type School } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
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

function goodSignIns({ clock, settings }: Services): SQL {
  return sql`from sign_ins left join users on users.id = sign_ins.user_id left join schools on schools.id = users.school_id
    where sign_ins.expires_at > ${at(clock())} and (users.id is null or (users.active and (${settings.allowsSample} or not schools.is_sample)))`;
}

/** The present role behind each of these tokens that still works. */
export async function stillSignedIn(
  services: Services,
  tokenHashes: string[],
): Promise<Map<string, Actor["role"]>> {
  const rows = await services.db.rows<{
    token_hash: string;
    role: Actor["role"];
  }>(sql`
    select token_hash, users.role ${goodSignIns(services)} and token_hash = any(${sql.param(tokenHashes)}::text[])`);
  return new Map(rows.map((row) => [row.token_hash, row.role]));
}

export function tokenHashOf(authorization = ""): string {
  return fingerprint(authorization.replace(/^bearer +/i, ""));
}

/** Checks the token, the user's `active` flag and their role, on every request. */
export async function authenticate(
  services: Services,
  access: Exclude<Access, "public">,
  authorization: string | undefined,
): Promise<Caller> {
  const tokenHash = tokenHashOf(authorization);
  const [row] = await services.db.rows<{
    account_id: string;
    id: string | null;
    role: Actor["role"];
    school: School;
  }>(sql`
    select sign_ins.account_id, users.id, users.role, ${schoolJson} as school
    ${goodSignIns(services)} and sign_ins.token_hash = ${tokenHash}`);
  if (!row) throw new Problem(401, "signed_out", "Please sign in again.");

  const actor = row.id ? { id: row.id, role: row.role } : null;
  if (access !== "account") {
    if (!actor) throw new Problem(403, "no_membership", NOT_LINKED);
    if (!access.includes(actor.role)) throw forbidden();
  }
  return {
    tokenHash,
    accountId: row.account_id,
    actor,
    school: actor && row.school,
  };
}
