import type PgBoss from "pg-boss";
import type { Logger } from "pino";
import { databaseCause } from "../utils/loggable";
import { OperatorError, reasonFor } from "../utils/operatorError";
import { openJobQueue } from "../utils/scheduler/jobQueue";
import { type Db, dbOn, oneAtATime } from "./database";
import type { Driver } from "./driver";
import { openLog } from "./log";
import { migrateDatabase } from "./migrations";
import { requirePostgres } from "./postgresServer";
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

/** A missing right, a missing extension, and a read-only standby. */
const UNFIT_DATABASE = ["42501", "0A000", "58P01", "25006"];

/** Migrates a PostgreSQL server, and names the setting where that server is out of reach or unfit. */
async function prepareServer(
  { databaseUrl }: Settings,
  driver: Driver,
): Promise<void> {
  await requirePostgres(driver, databaseUrl);
  await migrateDatabase(driver).catch((error: unknown) => {
    const { code = "" } = databaseCause(error) as { code?: string };
    throw UNFIT_DATABASE.includes(code)
      ? new OperatorError(
          `DATABASE_URL: ${reasonFor(error)}. The user must own a writable database, with btree_gist available.`,
        )
      : error;
  });
}

export async function openServices(
  settings: Settings,
  driver: Driver,
  clock = (): Date => new Date(),
): Promise<Services> {
  const log = openLog(settings);
  try {
    await (driver.embedded
      ? migrateDatabase(driver)
      : prepareServer(settings, driver));
    const jobs = await oneAtATime(driver, () => openJobQueue(driver, log));
    const db = dbOn(driver);
    const live = createPublisher(db, log);
    const close = async (): Promise<void> => {
      await jobs.finish();
      await live.flush();
      await driver.close();
    };
    return { settings, driver, db, jobs, live, log, clock, close };
  } catch (error) {
    await driver.close();
    throw error;
  }
}
