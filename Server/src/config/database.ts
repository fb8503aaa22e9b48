import { type SQL, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { drizzle, type PgRemoteDatabase } from "drizzle-orm/pg-proxy";
import type { Connection, Driver } from "./driver";
import { type Rendered, renderSql } from "./renderSql";
import type { Settings } from "./settings";

const dialect = new PgDialect({ casing: "snake_case" });

/** Drizzle's query builder, plus `rows` for statements written in SQL. */
export type Db = PgRemoteDatabase & {
  connection: Connection;
  /** In a transaction: what to do once it has committed. */
  afterCommit: (() => void)[];
  rows<Row>(statement: SQL): Promise<Row[]>;
  /** For a statement whose rows nobody waits for. It runs before the next one, which fails with its error if it fails. */
  ahead<Row>(statement: SQL, onRows?: (rows: Row[]) => void): Promise<void>;
};

function render(statement: SQL): Rendered {
  return renderSql(statement) ?? dialect.sqlToQuery(statement);
}

export function dbOn(connection: Connection): Db {
  const builder = drizzle(
    async (text, values, method) => ({
      rows: await connection.query(
        text,
        values,
        method === "all" ? "array" : undefined,
      ),
    }),
    {},
    () => dialect,
  );
  return Object.assign(builder, {
    connection,
    afterCommit: [],
    rows<Row>(statement: SQL): Promise<Row[]> {
      const query = render(statement);
      return connection.query(query.sql, query.params) as Promise<Row[]>;
    },
    async ahead<Row>(
      statement: SQL,
      onRows?: (rows: Row[]) => void,
    ): Promise<void> {
      const query = render(statement);
      const take = (rows: unknown[]): void => onRows?.(rows as Row[]);
      if (connection.sendAhead)
        connection.sendAhead(query.sql, query.params, take);
      else take(await connection.query(query.sql, query.params));
    },
  });
}

/** Runs `setUp` in one process at a time, for work that takes its own connections. The embedded database has only one process. */
export function oneAtATime<T>(
  driver: Driver,
  setUp: () => Promise<T>,
): Promise<T> {
  if (driver.embedded) return setUp();
  return driver.transaction(async (connection) => {
    await dbOn(connection).rows(
      sql`select pg_advisory_xact_lock(hashtext('chairtime.setup'))`,
    );
    return setUp();
  });
}

export async function openDriver(
  { databaseUrl, dataDir }: Settings,
  { create = true } = {},
): Promise<Driver> {
  // Loaded on demand, so that a server on PostgreSQL never holds the embedded engine in memory.
  return databaseUrl
    ? (await import("./postgresDriver")).openPostgres(databaseUrl)
    : (await import("./embeddedDriver")).openEmbedded(dataDir, { create });
}
