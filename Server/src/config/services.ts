import type PgBoss from "pg-boss";
import { type Logger, pino } from "pino";
import { openJobQueue } from "../utils/scheduler/jobQueue";
import { type Db, dbOn, migrateDatabase, oneAtATime } from "./database";
import type { Driver } from "./driver";
import type { Settings } from "./settings";

/** What one process holds. None of it is state: that lives in the database. */
export interface Services {
  settings: Settings;
  driver: Driver;
  db: Db;
  jobs: PgBoss;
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
    const close = async (): Promise<void> => {
      await jobs.stop({ timeout: 5000 });
      await driver.close();
    };
    return { settings, driver, db: dbOn(driver), jobs, log, clock, close };
  } catch (error) {
    await driver.close();
    throw error;
  }
}
