import { getTableName, isTable } from "drizzle-orm";
import type { Connection } from "../../config/driver";
import {
  forgetMigrations,
  lastMigration,
  migrationsThrough,
} from "../../config/migrations";
import * as models from "../../models";
import { OperatorError } from "../operatorError";
import { listTables, notOfAnExtension, quoted } from "./catalog";

const OWN_TABLES = Object.values<unknown>(models)
  .filter(isTable)
  .map(getTableName);

function notEmpty(holding: string): OperatorError {
  return new OperatorError(
    `The database is not empty: it holds ${holding}. Restore into a new database, or a new DATA_DIR. Nothing was changed.`,
  );
}

/** A database that a server has set up counts as empty until it has a school. Returns that one's tables. */
export async function requireEmpty(connection: Connection): Promise<string[]> {
  const migration = await lastMigration(connection);
  if (migration) migrationsThrough(migration, "database");
  const tables = (await listTables(connection)).map(({ name }) => name);
  const other = tables.find((name) => !migration || !OWN_TABLES.includes(name));
  if (other) throw notEmpty(`the table ${other}`);
  if (!migration) return [];
  const [school] = (await connection.query(
    "select name from schools limit 1",
    [],
  )) as { name: string }[];
  if (school) throw notEmpty(school.name);
  return tables;
}

/** Takes an empty database back to before its first migration, since the backup may be older than its last. */
export async function clearTarget(connection: Connection): Promise<void> {
  const tables = await requireEmpty(connection);
  if (tables.length === 0) return;
  const list = tables.map(quoted).join();
  // A school may have been created since the first look.
  await connection.query(`lock ${list}`, []);
  await requireEmpty(connection);
  await connection.query(`drop table ${list} cascade`, []);
  const routines = (await connection.query(
    `select oid::regprocedure::text as name from pg_proc
    where pronamespace = 'public'::regnamespace and ${notOfAnExtension("pg_proc.oid")}`,
    [],
  )) as { name: string }[];
  await connection.query(
    `drop routine ${routines.map(({ name }) => name).join()}`,
    [],
  );
  await forgetMigrations(connection);
}
