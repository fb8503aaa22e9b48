import { createWriteStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { finished } from "node:stream/promises";
import { inject, onTestFinished } from "vitest";
import { openInMemory } from "../../src/config/embeddedDriver";
import { openPostgres } from "../../src/config/postgresDriver";
import { readSettings } from "../../src/config/settings";
import {
  openBackup,
  restoreBackup,
} from "../../src/utils/backup/restoreBackup";
import { writeBackup } from "../../src/utils/backup/writeBackup";
import { createDatabase } from "./postgres";
import { tempFolder } from "./process";

export async function backUp(site, options) {
  const file = join(await tempFolder(), "school.tar");
  const output = createWriteStream(file);
  const counts = await writeBackup(site, output, options);
  await finished(output.end());
  return { file, ...counts };
}

/** A database of the kind under test that a server has set up, with no school, and a data folder. */
export async function emptyTarget() {
  const settings = readSettings({ DATA_DIR: await tempFolder() });
  const { dumpFile, databaseName } = inject("template");
  const database = dumpFile ? undefined : await createDatabase(databaseName);
  const driver = database
    ? openPostgres(database.url)
    : await openInMemory(new Blob([await readFile(dumpFile)]));
  onTestFinished(async () => {
    await driver.close();
    await database?.drop();
  });
  return {
    settings,
    driver,
    restore: async (file, migrations) =>
      restoreBackup(settings, driver, await openBackup(file, migrations)),
  };
}

/** Every row of every table, each sequence's place, and each key, index and trigger. */
export async function contentsOf(driver) {
  const column = async (text) =>
    (await driver.query(text, [], "array")).flat().sort();
  const contents = {
    sequences: await column(
      "select sequencename || ' ' || last_value from pg_sequences where schemaname = 'public' and last_value is not null",
    ),
    schema: await column(`
      select conname || convalidated from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
      union all select indexdef from pg_indexes where schemaname = 'public'
      union all select tgrelid::regclass::text || tgname || tgenabled::text from pg_trigger where not tgisinternal`),
  };
  for (const table of await column(
    "select tablename from pg_tables where schemaname = 'public'",
  ))
    contents[table] = await column(`select each::text from ${table} each`);
  return contents;
}
