import { statSync } from "node:fs";
import { resolve } from "node:path";
import { DatabaseInUse } from "../config/driver";
import { readSettings } from "../config/settings";
import { openBackup, restoreBackup } from "../utils/backup/restoreBackup";
import { OperatorError } from "../utils/operatorError";
import { openChosenDatabase, rememberPostgres } from "./chosenDatabase";

export async function restore(file: string): Promise<void> {
  const settings = readSettings(process.env);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(
      `There is no file ${resolve(file)}. Name a file that backup wrote.`,
    );
  const backup = await openBackup(file);
  const driver = await openChosenDatabase(settings).catch((error: unknown) => {
    throw error instanceof DatabaseInUse
      ? new OperatorError(
          `A running Chairtime is using ${settings.dataDir}. A restore needs an empty database: name a new DATA_DIR, or stop that server if it has no school yet.`,
        )
      : error;
  });
  const { takenAt, records, photos, leftOut } = await restoreBackup(
    settings,
    driver,
    backup,
  ).finally(() => driver.close());
  rememberPostgres(settings);
  console.log(
    `Restored the backup of ${takenAt}. Records: ${records}. Photos: ${photos}.`,
  );
  if (leftOut.length > 0)
    console.log(`Left out, as no part of Chairtime: ${leftOut.join(", ")}`);
}
