import { readMigrationFiles } from "drizzle-orm/migrator";
import { OperatorError } from "../utils/operatorError";
import type { Connection, Driver } from "./driver";
import { MIGRATIONS_DIR, VERSION } from "./paths";

/** Drizzle's own table, in which a migration is known by the time when it was written. */
const APPLIED = "drizzle.__drizzle_migrations";

export interface Migration {
  id: number;
  hash: string;
  statements: string[];
}

export function readMigrations(): Migration[] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(
    ({ folderMillis, hash, sql }) => ({
      id: folderMillis,
      hash,
      statements: sql,
    }),
  );
}

export async function hasTable(
  connection: Connection,
  name: string,
): Promise<boolean> {
  const found = await connection.query(
    "select where to_regclass($1) is not null",
    [name],
  );
  return found.length > 0;
}

/** The last migration that the database has had, if it has had any. */
export async function lastMigration(
  connection: Connection,
): Promise<number | undefined> {
  if (!(await hasTable(connection, APPLIED))) return undefined;
  const [last] = (await connection.query(
    `select created_at::bigint as id from ${APPLIED} order by created_at desc limit 1`,
    [],
  )) as { id: number }[];
  return last?.id;
}

/** The migrations up to and including `id`. Refuses one that this program does not have. */
export function migrationsThrough(
  id: number,
  subject: "database" | "backup",
  known = readMigrations(),
): Migration[] {
  const count = known.findIndex((migration) => migration.id === id) + 1;
  if (count > 0) return known.slice(0, count);
  throw new OperatorError(
    known.every((migration) => migration.id < id)
      ? `This ${subject} comes from a newer Chairtime than this one (${VERSION}). Install the newer release. Nothing was changed.`
      : `This ${subject} comes from a build of Chairtime with other migrations than this one (${VERSION}). Use that build. Nothing was changed.`,
  );
}

/** Until the transaction ends, no other process migrates or restores. */
export async function lockSchema(connection: Connection): Promise<void> {
  await connection.query(
    "select pg_advisory_xact_lock(hashtext('chairtime.migrations'))",
    [],
  );
}

/** Drizzle's migrator can neither stop at a given migration nor notice a newer database. */
export async function applyMigrations(
  connection: Connection,
  migrations: Migration[],
): Promise<void> {
  const last = await lastMigration(connection);
  const applied = last ? migrationsThrough(last, "database", migrations) : [];
  if (!last)
    for (const statement of [
      "create schema if not exists drizzle",
      `create table if not exists ${APPLIED} (id serial primary key, hash text not null, created_at numeric)`,
    ])
      await connection.query(statement, []);
  for (const { id, hash, statements } of migrations.slice(applied.length)) {
    for (const statement of statements) await connection.query(statement, []);
    await connection.query(
      `insert into ${APPLIED} (hash, created_at) values ($1, $2)`,
      [hash, id],
    );
  }
}

export async function forgetMigrations(connection: Connection): Promise<void> {
  await connection.query(`delete from ${APPLIED}`, []);
}

export function migrateDatabase(driver: Driver): Promise<void> {
  return driver.transaction(async (connection) => {
    await lockSchema(connection);
    await applyMigrations(connection, readMigrations());
  });
}
