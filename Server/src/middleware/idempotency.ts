import { DAY_MS } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { found, refused } from "../utils/problem";
import { fingerprint } from "../utils/secrets";
import { at } from "../utils/sql/fragments";

const KEPT_MS = 30 * DAY_MS;

export interface Repeatable {
  key?: string;
  /** All that makes this request the one it is. */
  request: unknown;
}

/** Runs `act` unless this user's key has been seen. The key is stored in the write's own transaction. */
export async function once<Outcome>(
  { db, actor, now }: Viewer,
  { key, request }: Repeatable,
  act: () => Promise<Outcome>,
): Promise<{ outcome: Outcome; replayed: boolean }> {
  if (!key) return { outcome: await act(), replayed: false };
  const [keyHash, requestHash] = [
    fingerprint(key),
    fingerprint(JSON.stringify(request)),
  ];
  const thisKey = sql`user_id = ${actor.id} and key_hash = ${keyHash}`;
  const insert = sql`insert into idempotency_keys (user_id, key_hash, request_hash, expires_at)
    values (${actor.id}, ${keyHash}, ${requestHash}, ${at(new Date(now.getTime() + KEPT_MS))})`;

  // A twin that is still running makes this insert wait for its commit or rollback.
  const claimed = await db.rows(
    sql`${insert} on conflict do nothing returning 1`,
  );
  if (claimed.length === 0) {
    const earlier = found(
      await db.rows<{ request_hash: string; outcome: Outcome }>(
        sql`select request_hash, outcome from idempotency_keys where ${thisKey}`,
      ),
    );
    if (earlier.request_hash !== requestHash)
      throw refused(
        "key_reused",
        "This Idempotency-Key was already used for a different request.",
      );
    return { outcome: earlier.outcome, replayed: true };
  }

  const outcome = await act();
  // An upsert always uses the key's index. An update planned on a quiet day would read the whole table in a rush.
  await db.ahead(
    sql`${insert} on conflict (user_id, key_hash) do update set outcome = ${JSON.stringify(outcome ?? null)}::text::jsonb`,
  );
  return { outcome, replayed: false };
}
