import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { schoolInstant } from "@chairtime/contract";
import { inject } from "vitest";
import { buildApp } from "../../src/app";
import { openInMemory } from "../../src/config/embeddedDriver";
import { openPostgres } from "../../src/config/postgresDriver";
import { openServices } from "../../src/config/services";
import { readSettings } from "../../src/config/settings";
import { composeMail } from "../../src/utils/email/composeMail";
import { MAIL_QUEUE } from "../../src/utils/scheduler/jobQueue";
import { SCHEDULED_JOBS } from "../../src/utils/scheduler/startJobs";
import { clientOn } from "./client";
import { createDatabase } from "./postgres";

export const ZONE = "America/New_York";

/** The instant of a wall time such as "2027-03-10 09:00". */
export function at(wallTime, zone = ZONE) {
  return schoolInstant(...wallTime.split(" "), zone).toISOString();
}

function newClock() {
  let now = 0;
  return {
    now: () => new Date(now),
    set: (wallTime) => void (now = Date.parse(at(wallTime))),
    advance: (ms) => void (now += ms),
  };
}

async function openTestDatabase() {
  const { dumpFile, databaseName } = inject("template");
  if (dumpFile)
    return { driver: await openInMemory(new Blob([await readFile(dumpFile)])) };
  const { url, drop } = await createDatabase(databaseName);
  return { driver: openPostgres(url), url, drop };
}

/** The real app on a database of its own. Its clock moves a millisecond with each request, and jobs run only when asked to. */
export async function openServer() {
  const clock = newClock();
  const dataDir = await mkdtemp(join(tmpdir(), "chairtime-test-"));
  const { driver, url, drop } = await openTestDatabase();
  const services = await openServices(
    // A test sends in seconds what a person sends in a term.
    readSettings({ DATA_DIR: dataDir, REQUESTS_PER_MINUTE: "1000000" }),
    driver,
    clock.now,
  );
  const app = await buildApp(services);
  const send = (request) => app.inject(request).finally(() => clock.advance(1));
  const letters = [];
  let origin;

  return {
    services,
    clock,
    send,
    databaseUrl: url,
    /** Also serves on a loopback port, and gives the address. */
    listen: () => (origin ??= app.listen({ host: "127.0.0.1", port: 0 })),
    guest: clientOn(send),
    clientWith: (token) => clientOn(send, token),
    sql: (text, ...values) => driver.query(text, values),
    runJob: (name) => SCHEDULED_JOBS[name].run(services),
    /** Composes the queued mail, and returns all that this address ever got. */
    async mailTo(address) {
      for (const { data } of await services.jobs.fetch(MAIL_QUEUE, {
        batchSize: 10_000,
        // Otherwise a job queued in this very millisecond is not yet due.
        ignoreStartAfter: true,
      }))
        letters.push(await composeMail(services, data));
      return letters.filter((letter) => letter?.to === address);
    },
    /** Every row of the database as text, the job queue included. */
    async everythingStored() {
      const tables = await driver.query(
        "select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')",
        [],
      );
      const rows = await driver.query(
        tables
          .map(({ name }) => `select stored::text from ${name} stored`)
          .join(" union all "),
        [],
      );
      return JSON.stringify(rows);
    },
    /** The paths of this photo's files. */
    filesOf: async ({ id }) =>
      (await readdir(dataDir, { recursive: true })).filter((path) =>
        path.includes(id),
      ),
    async close() {
      await app.close();
      await services.close();
      await drop?.();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export function tokenIn(link) {
  return link.match(/[#?]token=([\w-]+)$/)[1];
}
