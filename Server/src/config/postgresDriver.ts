import pg from "pg";
import { type Connection, type Driver, PARSERS } from "./driver";
import { watchForSilence } from "./postgresWatchdog";
import { SESSION_SETTINGS, statementName } from "./statements";

export const SESSION_OPTIONS = SESSION_SETTINGS.map(
  (setting) => `-c ${setting}`,
).join(" ");

function connectionOn(client: pg.Pool | pg.PoolClient): Connection {
  return {
    query: async (text, values, rowMode) =>
      (
        await client.query({
          name: statementName(text, values),
          text,
          values,
          rowMode,
        } as pg.QueryConfig)
      ).rows as unknown[],
  };
}

/** A connection on which statements can wait, and then leave in one packet with the next query. */
function pipelineOn(client: pg.PoolClient): Required<Connection> {
  const { query } = connectionOn(client);
  const { stream } = client.connection;
  const waiting: (() => Promise<void>)[] = [];
  return {
    sendAhead: (text, values, onRows) =>
      void waiting.push(() => query(text, values).then(onRows)),
    async query(text, values, rowMode) {
      stream.cork();
      const earlier = waiting.splice(0).map((send) => send());
      const rows = query(text, values, rowMode);
      stream.uncork();
      // The error is that of the first statement to fail. Those after it only say that one did.
      for (const reply of await Promise.allSettled([...earlier, rows]))
        if (reply.status === "rejected") throw reply.reason;
      return rows;
    },
  };
}

const RELISTEN_MS = 1000;

/** Listens on a connection of its own, and takes a new one whenever that is lost. */
function listenerOn(url: string): Driver["listen"] {
  return async (channel, onPayload, onGap) => {
    let client: pg.Client;
    let retry: NodeJS.Timeout | undefined;
    let stopped = false;

    async function connect(): Promise<void> {
      client = new pg.Client({
        connectionString: url,
        keepAlive: true,
        connectionTimeoutMillis: 10_000,
      });
      client
        .on("error", () => undefined)
        .on("notification", ({ payload }) => onPayload(payload ?? ""))
        .once("end", connectLater);
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    }
    function connectLater(): void {
      clearTimeout(retry);
      if (!stopped)
        retry = setTimeout(
          () => void connect().then(onGap, connectLater),
          RELISTEN_MS,
        ).unref();
    }

    await connect();
    return () => {
      stopped = true;
      clearTimeout(retry);
      return client.end();
    };
  };
}

export function openPostgres(url: string): Driver {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(PARSERS))
    types.setTypeParser(Number(type), parse);
  const pool = new pg.Pool({
    connectionString: url,
    max: 10,
    pipeline: true,
    keepAlive: true,
    types,
    connectionTimeoutMillis: 10_000,
    options: SESSION_OPTIONS,
  });
  // A lost connection fails the statement that is using it; without listeners it would also end the process.
  const ignore = (): void => undefined;
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  const stopWatching = watchForSilence(pool, url);

  return {
    ...connectionOn(pool),
    embedded: false,
    script: async (text) =>
      [await pool.query(text)]
        .flat()
        .flatMap((result) => result.rows as unknown[]),
    async transaction(work) {
      const client = await pool.connect();
      try {
        const connection = pipelineOn(client);
        connection.sendAhead("begin", []);
        const result = await work(connection);
        await connection.query("commit", []);
        client.release();
        return result;
      } catch (error) {
        await client.query("rollback").then(
          () => client.release(),
          () => client.release(true),
        );
        throw error;
      }
    },
    listen: listenerOn(url),
    close: () => pool.end().finally(stopWatching),
  };
}
