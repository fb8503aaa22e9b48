import { sql } from "drizzle-orm";
import { type Db, dbOn } from "../config/database";
import type { Services } from "../config/services";
import type { Work } from "../context";
import { storeNotices } from "../controllers/notices/storeNotices";
import { type MailJob, queueMail } from "../utils/email/mailJob";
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
      return await services.driver.transaction((connection) =>
        run(dbOn(connection)),
      );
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
  await db.rows(
    sql`select set_config('chairtime.actor', ${actorId}, true), set_config('chairtime.now', ${now.toISOString()}, true)`,
  );
}

type Setting = Pick<Work, "now" | "school" | "actor">;

/** Runs a controller inside an open transaction, with all that must be stored beside its change. */
export async function perform<S extends Setting, T>(
  db: Db,
  setting: S,
  act: (work: Work & S) => Promise<T>,
): Promise<{ outcome: T; mail: MailJob[] }> {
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
  return { outcome, mail: work.mail };
}

export async function performAndMail<S extends Setting, T>(
  services: Services,
  db: Db,
  setting: S,
  act: (work: Work & S) => Promise<T>,
): Promise<T> {
  const { outcome, mail } = await perform(db, setting, act);
  await queueMail(services, db, mail);
  return outcome;
}
