import { execFileSync } from "node:child_process";
import {
  mkdirSync,
  readdirSync,
  rmSync,
  statfsSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { openEmbedded } from "../src/config/embeddedDriver";
import { openPostgres } from "../src/config/postgresDriver";
import { runCommand, tempFolder } from "../test/support/process";
import {
  ownPostgres,
  program,
  serveThroughOutage,
  untilFailing,
} from "./support";

const FULL = "507 storage_full";
const AWAY = "503 unavailable";
const LOG_FILE_BYTES = 16 * 1024 * 1024;

/** A small disk in memory, mounted for this drill alone. It needs Linux and root. */
async function smallDisk(folder) {
  const path = folder ?? (await tempFolder());
  mkdirSync(path, { recursive: true });
  execFileSync("mount", ["-t", "tmpfs", "-o", "size=200m", "tmpfs", path]);
  onTestFinished(() => void execFileSync("umount", ["--lazy", path]));
  const ballast = join(path, "ballast");
  return {
    path,
    fill(leaving = 0) {
      const { bavail, bsize } = statfsSync(path);
      try {
        writeFileSync(ballast, Buffer.alloc(bavail * bsize - leaving), {
          flag: "a",
        });
      } catch (error) {
        if (error.code !== "ENOSPC") throw error;
      }
    },
    free: () => rmSync(ballast),
  };
}

function writeToLog(driver, bytes) {
  return driver.query(
    `select pg_logical_emit_message(true, 'drill', repeat('x', ${bytes}))`,
    [],
  );
}

test("the photos' disk fills: uploads are refused, and booking goes on", async () => {
  const settings = { program, DATA_DIR: await tempFolder() };
  const disk = await smallDisk(join(settings.DATA_DIR, "photos"));
  const { school, startLoad, expectRecovered } =
    await serveThroughOutage(settings);
  const load = startLoad();
  await load.advance(100);
  disk.fill();
  await untilFailing(load, FULL);
  await school.admin.createClinic({ name: "Clinic B", chairCount: 2 });
  disk.free();
  await expectRecovered(load, [FULL]);
  const files = readdirSync(disk.path, { recursive: true });
  expect(files.filter((path) => path.endsWith(".picture"))).toHaveLength(
    load.photos.length,
  );
});

/** Brings the embedded database's log near the end of a file, and gives that file's name. */
async function nearlyFillLogFile(dataDir) {
  const driver = await openEmbedded(dataDir);
  await driver.script("select pg_switch_wal()");
  await writeToLog(driver, LOG_FILE_BYTES - 1_000_000);
  const [{ name }] = await driver.script(
    "select pg_walfile_name(pg_current_wal_insert_lsn()) as name",
  );
  await driver.close();
  return name;
}

test("the embedded database's disk fills: no room for its log, then none for its tables", async () => {
  const disk = await smallDisk();
  let inUse;
  const { server, startLoad, expectRecovered } = await serveThroughOutage(
    { program, DATA_DIR: disk.path },
    async () => (inUse = await nearlyFillLogFile(disk.path)),
  );
  // Without the blank files that it keeps ready, the load soon needs a new one.
  const log = join(disk.path, "database", "pg_wal");
  for (const name of readdirSync(log))
    if (name.length === inUse.length && name > inUse) rmSync(join(log, name));
  disk.fill(LOG_FILE_BYTES / 2);
  const load = startLoad();
  await untilFailing(load, FULL);
  expect(server.output).toContain("The embedded database stopped");
  // Long enough for it to try to start again, with no room at all.
  disk.fill();
  await untilFailing(load, FULL, 500);
  disk.free();

  await load.advance(100);
  disk.fill();
  await expect.poll(() => server.output).toContain("could not extend file");
  disk.free();
  await expectRecovered(load, [FULL]);
});

test("PostgreSQL's disk fills, until it cannot write its log", async () => {
  const disk = await smallDisk();
  const postgres = await ownPostgres(disk.path);
  const { startLoad, expectRecovered } = await serveThroughOutage({
    program,
    DATA_DIR: await tempFolder(),
    DATABASE_URL: postgres.url,
  });
  const load = startLoad();
  await load.advance(100);
  disk.fill();
  await untilFailing(load, FULL);
  const driver = openPostgres(postgres.url);
  await expect(writeToLog(driver, 4 * LOG_FILE_BYTES)).rejects.toThrow();
  await driver.close();
  await expect.poll(postgres.running).toBe(false);
  await untilFailing(load, AWAY);
  disk.free();
  postgres.start();
  await expectRecovered(load, [FULL, AWAY]);
});

test("a backup's disk fills: no file is left, and the server carries on", async () => {
  const settings = { program, DATA_DIR: await tempFolder() };
  const { startLoad, expectRecovered } = await serveThroughOutage(settings);
  const load = startLoad();
  await load.advance(100);
  const disk = await smallDisk();
  disk.fill(32 * 1024);
  expect(
    await runCommand(["backup", join(disk.path, "school.tar")], settings),
  ).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^A disk is full/m),
  });
  expect(readdirSync(disk.path)).toEqual(["ballast"]);
  await expectRecovered(load, []);
});
