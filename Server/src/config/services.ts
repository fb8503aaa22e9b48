import type PgBoss from "pg-boss";
import { type Logger, pino } from "pino";
import { openJobQueue } from "../utils/scheduler/jobQueue";
import { type Db, dbOn, migrateDatabase, oneAtATime } from "./database";
import type { Driver } from "./driver";
import type { Settings } from "./settings";
import { createPublisher, type Publisher } from "../utils/live/publisher";

/** What one process holds. None of it is state: that lives in the database. */
export interface Services {
  settings: Settings;
  driver: Driver;
  db: Db;
  jobs: PgBoss;
  live: Publisher;
  log: Logger;
  clock(): Date;
  close(): Promise<void>;
}

export async function openServices(
  settings: Settings,
  driver: Driver,
  clock = (): Date => new Date(),
): Promise<Services> {
  const log = pino({ level: "warn" });
  try {
    await migrateDatabase(driver);
    const jobs = await oneAtATime(driver, () => openJobQueue(driver, log));
    const db = dbOn(driver);
    const live = createPublisher(db, log);
    const close = async (): Promise<void> => {
      await jobs.stop({ timeout: 5000 });
      await live.flush();
      await driver.close();
    };
    return { settings, driver, db, jobs, live, log, clock, close };
  } catch (error) {
    await driver.close();
    throw error;
  }
}
