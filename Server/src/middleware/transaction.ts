import { sql } from "drizzle-orm";
import { type Db, dbOn } from "../config/database";
import type { Services } from "../config/services";
import type { Work } from "../context";
import { storeNotices } from "../controllers/notices/storeNotices";
import { queueMail } from "../utils/email/mailJob";
import { databaseCause } from "../utils/loggable";

const ATTEMPTS = 4;
const DEADLOCK = "40P01";
const EXCLUSION_VIOLATION = "23P01";

/** A transaction that lost a race runs again; its own checks then see the winner and give the exact reason. */
export async function inTransaction<T>(
  services: Services,
  run: (db: Db) => Promise<T>,
): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      const { db, result } = await services.driver.transaction(
        async (connection) => {
          const db = dbOn(connection);
          return { db, result: await run(db) };
        },
      );
      for (const follow of db.afterCommit) follow();
      return result;
    } catch (error) {
      const { code } = databaseCause(error) as { code?: string };
      if (
        attempt === ATTEMPTS ||
        (code !== DEADLOCK && code !== EXCLUSION_VIOLATION)
      )
        throw error;
    }
  }
}

/** Tells the audit triggers who is writing, and when. */
export async function stamp(db: Db, now: Date, actorId = ""): Promise<void> {
  await db.ahead(
    sql`select set_config('chairtime.actor', ${actorId}, true), set_config('chairtime.now', ${now.toISOString()}, true)`,
  );
}

type Setting = Pick<Work, "now" | "school" | "actor">;

/** Runs a controller inside an open transaction, with all that must be stored beside its change. */
export async function perform<S extends Setting, T>(
  db: Db,
  setting: S,
  act: (work: Work & S) => Promise<T>,
): Promise<{ outcome: T; work: Work }> {
  const work: Work & S = {
    ...setting,
    db,
    notices: [],
    mail: [],
    finishers: new Set(),
  };
  await stamp(db, work.now, work.actor?.id);
  const outcome = await act(work);
  for (const finish of work.finishers) await finish(work);
  await storeNotices(work);
  return { outcome, work };
}

function topicsOf({ actor, notices }: Work, changed: string[]): string[] {
  // A draft is saved at every pause in the typing, and no other screen shows it.
  const onlyDrafts =
    changed.length > 0 && changed.every((topic) => topic.startsWith("drafts:"));
  return [
    ...changed,
    ...notices.map(({ userId }) => `user:${userId}`),
    ...(actor && !onlyDrafts ? [`user:${actor.id}`] : []),
  ];
}

/** Also queues the write's mail, and announces its changes once it has committed. */
export async function performAndTell<S extends Setting, T>(
  services: Services,
  db: Db,
  setting: S,
  act: (work: Work & S) => Promise<T>,
): Promise<T> {
  const { outcome, work } = await perform(db, setting, act);
  await queueMail(services, db, work.mail);
  // The audit triggers list what changed, so no controller has to.
  await db.ahead<{ topics: string | null }>(
    // With a value, the statement is prepared once.
    sql`select current_setting(${"chairtime.topics"}, true) as topics`,
    ([noted]) =>
      db.afterCommit.push(() =>
        services.live.publish(
          work.school.id,
          topicsOf(work, noted?.topics?.match(/\S+/g) ?? []),
        ),
      ),
  );
  return outcome;
}
