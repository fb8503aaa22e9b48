import { Readable, type Writable } from "node:stream";
import { promisify } from "node:util";
import { constants, gzip } from "node:zlib";
import type { Connection } from "../../config/driver";
import {
  hasTable,
  lastMigration,
  migrationsThrough,
  readMigrations,
} from "../../config/migrations";
import { VERSION } from "../../config/paths";
import type { Services } from "../../config/services";
import type { Settings } from "../../config/settings";
import type { MailJob } from "../email/mailJob";
import { OperatorError } from "../operatorError";
import { MAIL_QUEUE } from "../scheduler/jobQueue";
import { type AddEntry, type Entry, writeArchive } from "./archive";
import {
  allowLongWork,
  listPhotoIds,
  listTables,
  quoted,
  type Table,
} from "./catalog";
import { FORMAT, jsonEntry } from "./format";
import { readPhotoFiles } from "./photoFiles";

const ROWS_PER_ENTRY = 2000;
/** How many entries are being read or compressed while one is written. */
const AHEAD = { concurrency: 3 };

export interface Counts {
  records: number;
  photos: number;
}

/** Returns the ids of those that were gone. */
async function addPhotos(
  settings: Settings,
  ids: string[],
  add: AddEntry,
): Promise<string[]> {
  const gone: string[] = [];
  await Readable.from(ids)
    .map(async (id: string) => {
      const files = await readPhotoFiles(settings, id);
      if (!files) gone.push(id);
      return Object.entries(files ?? {}).map(([size, bytes]) => ({
        name: `photos/${id}.${size}`,
        bytes,
      }));
    }, AHEAD)
    .forEach(async (entries: Entry[]) => {
      for (const entry of entries) await add(entry);
    });
  return gone;
}

interface Batch {
  name: string;
  rows: [json: string][];
}

async function* batchesOf(
  connection: Connection,
  tables: Table[],
): AsyncGenerator<Batch> {
  for (const { name, columns } of tables) {
    const values = columns.map((column) => `${quoted(column.name)}::text`);
    await connection.query(
      `declare backup no scroll cursor for select to_json(array[${values.join()}])::text from only ${quoted(name)}`,
      [],
    );
    for (let part = 1; ; part++) {
      const rows = (await connection.query(
        `fetch ${ROWS_PER_ENTRY} from backup`,
        [],
        "array",
      )) as Batch["rows"];
      if (rows.length === 0) break;
      yield { name: `records/${name}/${part}.json.gz`, rows };
    }
    await connection.query("close backup", []);
  }
}

async function unsentMail(connection: Connection): Promise<MailJob[]> {
  // The job queue is set up after the migrations, at the first start.
  if (!(await hasTable(connection, "pgboss.job"))) return [];
  const jobs = await connection.query(
    "select data from pgboss.job where name = $1 and state < 'completed' order by created_on",
    [MAIL_QUEUE],
  );
  return (jobs as { data: MailJob }[]).map(({ data }) => data);
}

/** Returns how many there were. */
async function addRecords(
  connection: Connection,
  add: AddEntry,
): Promise<number> {
  const tables = await listTables(connection);
  // A migration that rewrote a table would make it look empty to this snapshot.
  await connection.query(
    `lock ${tables.map(({ name }) => quoted(name)).join()} in access share mode`,
    [],
  );
  const sequences = await connection.query(
    "select sequencename, last_value::text from pg_sequences where schemaname = 'public' and last_value is not null",
    [],
    "array",
  );
  await add(
    jsonEntry("snapshot.json", {
      takenAt: new Date().toISOString(),
      tables: Object.fromEntries(
        tables.map(({ name, columns }) => [
          name,
          columns.map((column) => column.name),
        ]),
      ),
      sequences: Object.fromEntries(sequences as [string, string][]),
      unsentMail: await unsentMail(connection),
    }),
  );

  let count = 0;
  await Readable.from(batchesOf(connection, tables), { highWaterMark: 1 })
    .map(async ({ name, rows }: Batch): Promise<Entry> => {
      count += rows.length;
      const bytes = await promisify(gzip)(
        `[${rows.map(([json]) => json).join(",\n")}]`,
        {
          level: constants.Z_BEST_SPEED,
          chunkSize: 256 * 1024,
        },
      );
      return { name, bytes };
    }, AHEAD)
    .forEach(add);
  return count;
}

function lostPhotos(ids: string[]): OperatorError {
  return new OperatorError(
    `The files of ${ids.length} of the photos are missing, such as ${ids[0]}. Check that this command has the server's settings. If they are lost, add --skip-missing-photos.`,
  );
}

/**
 * Photos are copied first, with no transaction open. The records then come from one snapshot, after the few
 * photos that are new in it. If one of those has been deleted meanwhile, a later snapshot is taken instead.
 */
export async function writeBackup(
  { driver, settings }: Pick<Services, "driver" | "settings">,
  output: Writable,
  { skipMissingPhotos = false, migrations = readMigrations() } = {},
): Promise<Counts & { missingPhotos: number }> {
  const migration = await lastMigration(driver);
  if (!migration)
    throw new OperatorError(
      "This database holds no Chairtime records. Check DATABASE_URL and DATA_DIR.",
    );
  migrationsThrough(migration, "database", migrations);

  return writeArchive(output, async (add) => {
    await add(
      jsonEntry("backup.json", { format: FORMAT, release: VERSION, migration }),
    );
    const tried = new Set<string>();
    const gone = new Set<string>();
    /** Says whether all the new ones were there. */
    async function addNewPhotos(ids: string[]): Promise<boolean> {
      const fresh = ids.filter((id) => !tried.has(id));
      for (const id of fresh) tried.add(id);
      const missed = await addPhotos(settings, fresh, add);
      for (const id of missed) gone.add(id);
      return missed.length === 0;
    }

    await addNewPhotos(await listPhotoIds(driver));
    for (;;) {
      const counts = await driver.transaction(async (connection) => {
        await connection.query(
          "set transaction isolation level repeatable read, read only",
          [],
        );
        await allowLongWork(connection);
        if ((await lastMigration(connection)) !== migration)
          throw new OperatorError(
            "The database was upgraded during the backup. Run it again.",
          );
        const ids = await listPhotoIds(connection);
        // Files go only after their record, so a record that outlives its files has lost them.
        const lost = ids.filter((id) => gone.has(id));
        if (lost.length > 0 && !skipMissingPhotos) throw lostPhotos(lost);
        if (!(await addNewPhotos(ids))) return undefined;
        return {
          records: await addRecords(connection, add),
          photos: ids.length - lost.length,
          missingPhotos: lost.length,
        };
      });
      if (counts) return counts;
    }
  });
}
