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

export async function openJobQueue(
  driver: Driver,
  log: Logger,
): Promise<PgBoss> {
  const executeSql = async (
    text: string,
    values?: unknown[],
  ): Promise<{ rows: unknown[] }> => ({
    rows: await (values?.length
      ? driver.query(text, values)
      : driver.script(text)),
  });
  await createQueues({ executeSql });
  const jobs = new PgBoss({
    db: { executeSql },
    deleteAfterDays: 1,
    maintenanceIntervalSeconds: 30,
  });
  jobs.on("error", (error) => log.error(loggable(error), "background jobs"));
  return jobs.start();
}
