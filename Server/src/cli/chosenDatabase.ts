import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { openDriver } from "../config/database";
import type { Driver } from "../config/driver";
import { describePostgres, requirePostgres } from "../config/postgresServer";
import type { Settings } from "../config/settings";
import { OperatorError } from "../utils/operatorError";

// A forgotten setting selects another database, so no command uses one without saying which.

function markIn(dataDir: string): string {
  return join(dataDir, "uses-postgresql");
}

function embeddedIn(dataDir: string): string {
  return join(dataDir, "database");
}

export function announceDatabase({ databaseUrl, dataDir }: Settings): void {
  console.log(
    `Database: ${databaseUrl ? describePostgres(databaseUrl) : `embedded, in ${dataDir}`}`,
  );
}

/** From now on, a command that is given this folder without DATABASE_URL is refused. */
export function rememberPostgres(settings: Settings): void {
  const { databaseUrl, dataDir, smtp, bucket } = settings;
  if (!databaseUrl || existsSync(markIn(dataDir))) return;
  // A server that keeps nothing in the folder need not be able to write there.
  if (smtp && bucket && !existsSync(embeddedIn(dataDir))) return;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  writeFileSync(
    markIn(dataDir),
    "While this file exists, Chairtime opens no embedded database in this folder.\n",
  );
}

export async function openChosenDatabase(
  settings: Settings,
  { create = true } = {},
): Promise<Driver> {
  const { databaseUrl, dataDir } = settings;
  if (!databaseUrl && existsSync(markIn(dataDir)))
    throw new OperatorError(
      `DATABASE_URL is not set, but ${dataDir} has been used with PostgreSQL. Set it as for the server. To use an embedded database there after all, delete ${markIn(dataDir)}.`,
    );
  const isNew = !databaseUrl && !existsSync(embeddedIn(dataDir));
  const driver = await openDriver(settings, { create });
  if (databaseUrl)
    await requirePostgres(driver, databaseUrl).catch(async (error: unknown) => {
      await driver.close();
      throw error;
    });
  announceDatabase(settings);
  if (isNew)
    console.log(
      "There was none, so a new one was made. To use another, set DATA_DIR or DATABASE_URL.",
    );
  return driver;
}
