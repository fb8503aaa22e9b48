import { type Access, NOT_LINKED, type School } from "@chairtime/contract";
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

/** Checks the token, the user's `active` flag and their role, on every request. */
export async function authenticate(
  services: Services,
  access: Exclude<Access, "public">,
  authorization = "",
): Promise<Caller> {
  const tokenHash = fingerprint(authorization.replace(/^bearer +/i, ""));
  const [row] = await services.db.rows<{
    account_id: string;
    id: string | null;
    role: Actor["role"];
    school: School;
  }>(sql`
    select sign_ins.account_id, users.id, users.role, ${schoolJson} as school
    from sign_ins left join users on users.id = sign_ins.user_id left join schools on schools.id = users.school_id
    where sign_ins.token_hash = ${tokenHash} and sign_ins.expires_at > ${at(services.clock())}
      and (users.id is null or (users.active and (${services.settings.allowsSample} or not schools.is_sample)))`);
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
