import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { Driver } from "../../config/driver";
import { loggable } from "../loggable";

export const MAIL_QUEUE = "send-mail";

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
  const jobs = new PgBoss({ db: { executeSql }, deleteAfterDays: 1 });
  jobs.on("error", (error) => log.error(loggable(error), "background jobs"));
  await jobs.start();
  // Twelve doubling delays ride out a mail outage of more than a day.
  await jobs.createQueue(MAIL_QUEUE, {
    name: MAIL_QUEUE,
    retryLimit: 12,
    retryDelay: 15,
    retryBackoff: true,
  });
  return jobs;
}
