import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import { Problem } from "../../utils/problem";
import { fingerprint } from "../../utils/secrets";
import { at } from "../../utils/sql/fragments";

const FREE_ATTEMPTS = 10;
const FIRST_WAIT_SECONDS = 5;
const LONGEST_WAIT_SECONDS = 900;
const PURPOSES = ["password", "code", "mail"] as const;

type Purpose = (typeof PURPOSES)[number];

/**
 * Counts by address, not by network, since a whole school shares one. The count goes up before
 * the secret is checked, so parallel guesses gain nothing; past the free ones, each wait doubles.
 */
export async function takeAttempt(
  { db, clock }: Services,
  purpose: Purpose,
  email: string,
): Promise<boolean> {
  const taken = await db.rows(sql`
    insert into attempt_counts as counted (key_hash, attempts, last_at) values (${fingerprint(`${purpose} ${email}`)}, 1, ${at(clock())})
    on conflict (key_hash) do update set attempts = counted.attempts + 1, last_at = excluded.last_at
    where counted.attempts < ${FREE_ATTEMPTS} or excluded.last_at >= counted.last_at
      + make_interval(secs => least(${LONGEST_WAIT_SECONDS}, ${FIRST_WAIT_SECONDS} * 2 ^ least(counted.attempts - ${FREE_ATTEMPTS}, 16)))
    returning 1`);
  return taken.length > 0;
}

export async function requireAttempt(
  services: Services,
  purpose: Purpose,
  email: string,
): Promise<void> {
  if (!(await takeAttempt(services, purpose, email)))
    throw new Problem(
      429,
      "slow_down",
      "Too many tries. Wait a few minutes, or use the link in a sign-in e-mail.",
    );
}

export async function forgetAttempts(
  { db }: Pick<Services, "db">,
  email: string,
): Promise<void> {
  await db.rows(
    sql`delete from attempt_counts where key_hash = any(${sql.param(PURPOSES.map((purpose) => fingerprint(`${purpose} ${email}`)))}::text[])`,
  );
}
