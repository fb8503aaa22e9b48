import type { Socket } from "node:net";
import pg from "pg";

const LOOK_EVERY_MS = 3000;
const PROBE_MS = 5000;

/** A refusal, such as for too many connections, is an answer too. */
async function answers(url: string): Promise<boolean> {
  try {
    const probe = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: PROBE_MS,
    });
    await probe.on("error", () => undefined).connect();
    void probe.end();
    return true;
  } catch (error) {
    return error instanceof pg.DatabaseError;
  }
}

function bytesRead({ connection }: pg.PoolClient): number {
  return (connection.stream as Socket).bytesRead;
}

/**
 * Cuts the connections that wait on a server which has stopped answering. A time limit would also cut long work,
 * so a silent connection is cut only if the server does not greet a new one either. Returns how to stop watching.
 */
export function watchForSilence(pool: pg.Pool, url: string): () => void {
  /** The connections in use, and how much each had received at the last look. */
  const inUse = new Map<pg.PoolClient, number | undefined>();
  pool
    .on("acquire", (client) => inUse.set(client, undefined))
    .on("release", (_, client) => inUse.delete(client));
  const silent = (): pg.PoolClient[] =>
    [...inUse.keys()].filter(
      (client) => inUse.get(client) === bytesRead(client),
    );

  async function look(): Promise<void> {
    if (silent().length > 0 && !(await answers(url)))
      for (const client of silent()) client.connection.stream.destroy();
    for (const client of inUse.keys()) inUse.set(client, bytesRead(client));
    if (!stopped) timer.refresh();
  }
  let stopped = false;
  const timer = setTimeout(() => void look(), LOOK_EVERY_MS).unref();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
