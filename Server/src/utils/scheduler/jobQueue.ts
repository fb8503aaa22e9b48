import { setImmediate } from "node:timers/promises";
import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { Driver } from "../../config/driver";
import { loggable } from "../loggable";

export const MAIL_QUEUE = "send-mail";

export const SCHEDULED_QUEUES = [
  "tend-bookings",
  "forget-expired",
  "purge-deleted",
  "sweep-photos",
  "tidy-embedded",
] as const;

/** Making a queue alters the job table, which can deadlock with a worker, so it happens before any runs. */
async function createQueues(db: PgBoss.Db): Promise<void> {
  const idle = await new PgBoss({
    db,
    supervise: false,
    schedule: false,
  }).start();
  try {
    await idle.createQueue(MAIL_QUEUE);
    for (const name of SCHEDULED_QUEUES)
      await idle.createQueue(name, {
        name,
        policy: "stately",
        retryLimit: 0,
        // One that a crashed process was running holds up the next until then.
        expireInSeconds: 300,
      });
  } finally {
    await idle.stop({ graceful: false });
  }
}

const LAST_JOBS_MS = 5000;

export interface JobQueue extends PgBoss {
  /** Takes no more jobs and finishes those in hand. The database may then close. */
  finish(): Promise<void>;
}

export async function openJobQueue(
  driver: Driver,
  log: Logger,
): Promise<JobQueue> {
  const underWay = new Set<Promise<unknown>>();
  async function executeSql(
    text: string,
    values?: unknown[],
  ): Promise<{ rows: unknown[] }> {
    const rows = values?.length
      ? driver.query(text, values)
      : driver.script(text);
    underWay.add(rows);
    return { rows: await rows.finally(() => underWay.delete(rows)) };
  }
  async function settle(): Promise<void> {
    do {
      await Promise.allSettled(underWay);
      // One statement's result may start the next.
      await setImmediate();
    } while (underWay.size > 0);
  }
  await createQueues({ executeSql });
  const jobs = new PgBoss({
    db: { executeSql },
    deleteAfterDays: 1,
    maintenanceIntervalSeconds: 30,
  });
  jobs.on("error", (error) => log.error(loggable(error), "background jobs"));
  // pg-boss's own stop waits neither for a job that is being fetched, nor for the statement that closes one.
  async function finish(): Promise<void> {
    for (const name of [MAIL_QUEUE, ...SCHEDULED_QUEUES])
      await jobs.offWork(name);
    await settle();
    await jobs.stop({ timeout: LAST_JOBS_MS });
    await settle();
  }
  return Object.assign(await jobs.start(), { finish });
}
