import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import type { Connection } from "../../config/driver";
import type { Entry } from "./archive";
import { listKeysAndIndexes, listTables, quoted, type Table } from "./catalog";
import type { Snapshot } from "./format";

function insertInto({ name, columns }: Table, saved: string[]): string {
  const values = columns.map(
    (column) => `(saved ->> ${saved.indexOf(column.name)})::${column.type}`,
  );
  return `with added as (
    insert into ${quoted(name)} (${columns.map((column) => quoted(column.name)).join()}) overriding system value
    select ${values.join()} from jsonb_array_elements($1::text::jsonb) saved returning 1
  ) select count(*) from added`;
}

/** What somebody added to the source database by hand, and no migration makes. */
function withoutAPlace(snapshot: Snapshot, tables: Table[]): string[] {
  return Object.entries(snapshot.tables).flatMap(([name, saved]) => {
    const table = tables.find((each) => each.name === name);
    if (!table) return [name];
    return saved
      .filter((column) => !table.columns.some((each) => each.name === column))
      .map((column) => `${name}.${column}`);
  });
}

/**
 * Fills the tables of the backup's own migration. Keys and indexes are taken off for the load and put back
 * after it, which is quicker, needs no order of tables, and still checks every row. Triggers are off, so
 * versions and the audit trail stay as they were. A table's owner may do all of this.
 */
export async function loadRecords(
  connection: Connection,
  snapshot: Snapshot,
  entries: AsyncIterable<Entry>,
): Promise<{ records: number; leftOut: string[] }> {
  const run = async (...statements: string[]): Promise<void> => {
    for (const statement of statements) await connection.query(statement, []);
  };
  const tables = await listTables(connection);
  const names = tables.map(({ name }) => quoted(name));
  const keys = await listKeysAndIndexes(connection);
  await run(
    "set local maintenance_work_mem = '128MB'",
    "set local work_mem = '64MB'",
    ...keys.map(({ drop }) => drop),
    ...names.map((name) => `alter table ${name} disable trigger user`),
    // The backup also has any rows that a migration put in.
    `truncate ${names.join()}`,
  );

  let records = 0;
  for await (const { name, bytes } of entries) {
    const table = tables.find((each) => each.name === name.split("/")[1]);
    if (!table) continue;
    const saved = snapshot.tables[table.name] ?? [];
    const columns = table.columns.filter((each) => saved.includes(each.name));
    const rows = await promisify(gunzip)(bytes, { chunkSize: 1024 * 1024 });
    const [[added]] = (await connection.query(
      insertInto({ ...table, columns }, saved),
      [rows.toString()],
      "array",
    )) as [[number]];
    records += added;
  }
  for (const [name, value] of Object.entries(snapshot.sequences))
    await connection.query("select setval(to_regclass($1), $2::text::bigint)", [
      quoted(name),
      value,
    ]);

  await run(
    ...keys.filter((key) => !key.foreign).map(({ create }) => create),
    `analyze ${names.join()}`,
    ...keys.filter((key) => key.foreign).map(({ create }) => create),
    ...names.map((name) => `alter table ${name} enable trigger user`),
  );
  return { records, leftOut: withoutAPlace(snapshot, tables) };
}
