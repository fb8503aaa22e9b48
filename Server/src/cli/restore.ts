import { openDriver } from "../config/database";
import { readSettings } from "../config/settings";
import { openBackup, restoreBackup } from "../utils/backup/restoreBackup";

export async function restore(file: string): Promise<void> {
  const settings = readSettings(process.env);
  const backup = await openBackup(file);
  const driver = await openDriver(settings);
  const { takenAt, records, photos, leftOut } = await restoreBackup(
    settings,
    driver,
    backup,
  ).finally(() => driver.close());
  console.log(
    `Restored the backup of ${takenAt}. Records: ${records}. Photos: ${photos}.`,
  );
  if (leftOut.length > 0)
    console.log(`Left out, as no part of Chairtime: ${leftOut.join(", ")}`);
}
