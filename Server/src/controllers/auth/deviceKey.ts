import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import type { Db } from "../../config/database";
import { found } from "../../utils/problem";

/** The same at every sign-in, so that drafts left on a device open for their author again. */
export async function deviceKeyOf(db: Db, userId: string): Promise<string> {
  return found(
    await db.rows<{ key: string }>(sql`
      insert into device_keys (user_id, key) values (${userId}, ${randomBytes(32).toString("hex")})
      on conflict (user_id) do update set key = device_keys.key returning key`),
  ).key;
}
