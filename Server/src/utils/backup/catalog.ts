import type { Connection } from "../../config/driver";

// Everything here asks the database what it holds, so a new table needs no mention.

export interface Table {
  name: string;
  /** Without those that the database computes. */
  columns: { name: string; type: string }[];
}

export function quoted(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

export function notOfAnExtension(oid: string): string {
  return `not exists (select from pg_depend where objid = ${oid} and deptype = 'e')`;
}

export function listTables(connection: Connection): Promise<Table[]> {
  return connection.query(
    `select relname as name, json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
    where relnamespace = 'public'::regnamespace and relkind = 'r' and ${notOfAnExtension("pg_class.oid")}
    group by relname order by relname`,
    [],
  ) as Promise<Table[]>;
}

export interface KeyOrIndex {
  table: string;
  foreign: boolean;
  drop: string;
  create: string;
}

/** Foreign keys come first, which is the order to drop them in. */
export function listKeysAndIndexes(
  connection: Connection,
): Promise<KeyOrIndex[]> {
  return connection.query(
    `select conrelid::regclass::text as table, contype = 'f' as foreign,
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as create
    from pg_constraint where connamespace = 'public'::regnamespace and contype in ('f', 'p', 'u', 'x') and ${notOfAnExtension("conrelid")}
    union all
    select tablename, false, format('drop index %I', indexname), indexdef
    from pg_indexes where schemaname = 'public' and indexname not in (select conname from pg_constraint)
    order by 2 desc`,
    [],
  ) as Promise<KeyOrIndex[]>;
}

export async function listPhotoIds(connection: Connection): Promise<string[]> {
  const rows = await connection.query("select id from attachments", []);
  return (rows as { id: string }[]).map(({ id }) => id);
}

/** Lifts, for one transaction, any limits that the server sets for ordinary requests. */
export async function allowLongWork(connection: Connection): Promise<void> {
  await connection.query(
    "select set_config(name, '0', true) from pg_settings where name in ('statement_timeout', 'lock_timeout', 'idle_in_transaction_session_timeout', 'transaction_timeout')",
    [],
  );
}
