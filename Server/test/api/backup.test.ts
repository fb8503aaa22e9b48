import { createHash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Writable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import tar from "tar-stream";
import { onTestFinished } from "vitest";
import {
  applyMigrations,
  lastMigration,
  migrateDatabase,
  readMigrations,
} from "../../src/config/migrations";
import { writeBackup } from "../../src/utils/backup/writeBackup";
import { deletePhoto, getPhoto } from "../../src/utils/storage/photoStore";
import { backUp, contentsOf, emptyTarget } from "../support/backup";
import { expect, test } from "../support/harness";

const AWKWARD = 'Tab\t, "quotes", back\\slash, {braces}, NULL,\nline, 歯 🦷';

/** This release's migrations, and one that a later release adds. */
function withLater(...statements) {
  const known = readMigrations();
  return [...known, { id: known.at(-1).id + 1, hash: "later", statements }];
}

async function photoFilesIn({ settings }) {
  const files = await readdir(settings.dataDir, { recursive: true });
  return files.filter((path) => /\.(picture|thumbnail)$/.test(path));
}

/** The server's site, where `interfere` runs once: just before the first transaction, or after this statement in it. */
function disturbed({ services }, interfere, afterStatement) {
  const { driver } = services;
  let pending = interfere;
  const once = async () => {
    const run = pending;
    pending = undefined;
    await run?.();
  };
  const watched = (connection) => ({
    async query(text, ...rest) {
      const rows = await connection.query(text, ...rest);
      if (text === afterStatement) await once();
      return rows;
    },
  });
  async function transaction(work) {
    if (!afterStatement) await once();
    return driver.transaction((connection) => work(watched(connection)));
  }
  return { ...services, driver: { ...driver, transaction } };
}

test("a restore gives back every row, photo, key, trigger and unsent mail", async ({
  server,
  preceptor,
  ana,
  session,
}) => {
  const booking = await ana.book(session);
  await preceptor.approveBooking({ id: booking.id });
  await ana.log({ notes: AWKWARD });
  const photo = await ana.addPhoto();
  await server.guest.sendMagicLink({ email: ana.email });
  // More rows than one entry of the archive holds.
  await server.sql(
    "insert into audit_events (action, record_type, record_id) select 'read', 'cases', gen_random_uuid() from generate_series(1, 4500)",
  );
  const { file, records, photos } = await backUp(server.services);

  const target = await emptyTarget();
  expect(await target.restore(file)).toMatchObject({
    records,
    photos,
    leftOut: [],
  });
  expect(await contentsOf(target.driver)).toEqual(
    await contentsOf(server.services.driver),
  );
  for (const size of ["picture", "thumbnail"])
    expect(await getPhoto(target.settings, photo.id, size)).toEqual(
      await getPhoto(server.services.settings, photo.id, size),
    );
  const mail = "select data from pgboss.job where data ? 'kind' order by 1";
  expect(await server.sql(mail)).not.toEqual([]);
  expect(await target.driver.query(mail, [])).toEqual(await server.sql(mail));
});

test("photos that come and go during a backup agree with its records", async ({
  server,
  admin,
  ana,
}) => {
  const removed = await ana.addPhoto();
  let added;
  const { file } = await backUp(
    disturbed(server, async () => {
      await admin.removeAttachment({ id: removed.id });
      added = await ana.addPhoto();
    }),
  );
  const target = await emptyTarget();
  await target.restore(file);
  const files = (await photoFilesIn(target)).join();
  const { attachments } = await contentsOf(target.driver);
  for (const holder of [files, attachments.join()]) {
    expect(holder).toContain(added.id);
    expect(holder).not.toContain(removed.id);
  }
});

// The embedded database lets nothing happen during a snapshot.
test("a write during the snapshot is left out whole, and a photo deleted then brings a new snapshot", async ({
  server,
  admin,
  ana,
  session,
  skip,
}) => {
  skip(server.services.driver.embedded);
  let photo, booking;
  const withNewPhoto = disturbed(server, async () => {
    photo = await ana.addPhoto();
  });
  const thenDeleted = disturbed(
    { services: withNewPhoto },
    () => admin.removeAttachment({ id: photo.id }),
    "select id from attachments",
  );
  const { file } = await backUp(
    disturbed(
      { services: thenDeleted },
      async () => (booking = await ana.book(session)),
      "close backup",
    ),
  );
  const target = await emptyTarget();
  await target.restore(file);
  const contents = await contentsOf(target.driver);
  expect(contents.attachments.join()).not.toContain(photo.id);
  expect(JSON.stringify(contents)).not.toContain(booking.id);
});

test("a lost photo stops a backup, unless the operator says to go on", async ({
  server,
  admin,
  ana,
}) => {
  const { id } = await ana.addPhoto();
  onTestFinished(() => admin.removeAttachment({ id }));
  await deletePhoto(server.services.settings, id);
  await expect(backUp(server.services)).rejects.toThrow(
    `missing, such as ${id}`,
  );
  expect(
    await backUp(server.services, { skipMissingPhotos: true }),
  ).toMatchObject({ missingPhotos: 1 });
});

test("a backup whose output fails lets go of the database", async ({
  server,
  admin,
}) => {
  const output = new Writable({
    write: (chunk, _, done) =>
      done(chunk.includes("records/") ? new Error("no room") : null),
  });
  await expect(writeBackup(server.services, output)).rejects.toThrow("no room");
  expect(await admin.createClinic({ name: "B", chairCount: 2 })).toBeDefined();
});

test("a later release restores at the backup's migration, then migrates; its own tables need no mention", async ({
  server,
  school,
}) => {
  const { file } = await backUp(server.services);
  const later = withLater(
    "alter table clinics rename column chair_count to chairs",
    "create table rooms (id int generated always as identity primary key, clinic_id uuid references clinics, chairs int, twice int generated always as (chairs * 2) stored, plan bytea, extra jsonb)",
    `insert into rooms (clinic_id, chairs, plan, extra) select id, chairs, '\\x00ff', 'null' from clinics`,
  );
  const target = await emptyTarget();
  await target.restore(file, later);
  expect(
    await target.driver.query("select twice from rooms where clinic_id = $1", [
      school.clinic.id,
    ]),
  ).toEqual([{ twice: 40 }]);

  const newer = await backUp(target, { migrations: later });
  const next = await emptyTarget();
  await expect(next.restore(newer.file)).rejects.toThrow(
    "This backup comes from a newer Chairtime",
  );
  await next.restore(newer.file, later);
  expect(await contentsOf(next.driver)).toEqual(
    await contentsOf(target.driver),
  );
});

test("an older program neither starts on, backs up nor restores into a newer database", async ({
  server,
}) => {
  const { file } = await backUp(server.services);
  const target = await emptyTarget();
  await applyMigrations(target.driver, withLater("select 1"));
  for (const attempt of [
    () => migrateDatabase(target.driver),
    () => backUp(target),
    () => target.restore(file),
  ])
    await expect(attempt()).rejects.toThrow(
      "This database comes from a newer Chairtime",
    );
});

test("a damaged file, a failure midway and a target in use each change nothing", async ({
  server,
  ana,
}) => {
  await ana.addPhoto();
  const { file } = await backUp(server.services);
  const target = await emptyTarget();
  const empty = await contentsOf(target.driver);

  const sound = await readFile(file);
  const flipped = (at) => sound.map((byte, i) => (i === at ? byte ^ 1 : byte));
  for (const damaged of [
    ...[0, 700, sound.length >> 1, sound.length - 600, sound.length - 2].map(
      flipped,
    ),
    sound.subarray(0, -1),
    sound.subarray(0, -512),
    sound.subarray(0, 2048),
    "",
    "not a backup",
  ]) {
    await writeFile(`${file}.damaged`, damaged);
    await expect(target.restore(`${file}.damaged`)).rejects.toThrow(
      "is damaged or incomplete",
    );
  }

  await expect(target.restore(file, withLater("select 1 / 0"))).rejects.toThrow(
    "division by zero",
  );
  expect(await contentsOf(target.driver)).toEqual(empty);
  expect(await lastMigration(target.driver)).toBe(readMigrations().at(-1).id);
  expect(await photoFilesIn(target)).toEqual([]);

  await target.driver.script("create table payroll (id int)");
  await expect(target.restore(file)).rejects.toThrow("the table payroll");
  await target.driver.script("drop table payroll");

  await target.restore(file);
  const restored = await contentsOf(target.driver);
  const files = await photoFilesIn(target);
  await expect(target.restore(file)).rejects.toThrow(
    "not empty: it holds Test School",
  );
  expect(await contentsOf(target.driver)).toEqual(restored);
  expect(await photoFilesIn(target)).toEqual(files);
});

test("a restore beside the source's own photos, as in a move, never takes one away", async ({
  server,
  ana,
}) => {
  const { id } = await ana.addPhoto();
  const picture = await ana.getPicture({ id });
  const { file } = await backUp(server.services);
  const target = await emptyTarget();
  target.settings.dataDir = server.services.settings.dataDir;
  await expect(target.restore(file, withLater("select 1 / 0"))).rejects.toThrow(
    "division by zero",
  );
  expect(await ana.getPicture({ id })).toEqual(picture);
});

test("format 1 stays readable, and a later format is refused", async () => {
  const target = await emptyTarget();
  const migration = readMigrations()[2].id;
  async function archiveIn(format) {
    const pack = tar.pack();
    pack.entry(
      { name: "backup.json" },
      JSON.stringify({ format, release: "9.0.0", migration }),
    );
    pack.entry(
      { name: "snapshot.json" },
      '{"takenAt":"2027-01-06T12:00:00.000Z","tables":{"schools":["name","state","timezone"]},"sequences":{},"unsentMail":[]}',
    );
    pack.entry(
      { name: "records/schools/1.json.gz" },
      gzipSync('[["Old School","NY","America/New_York"]]'),
    );
    pack.finalize();
    const bytes = await buffer(pack);
    const seal = `\nchairtime sha256 ${createHash("sha256").update(bytes).digest("hex")}\n`;
    const file = join(target.settings.dataDir, `${format}.tar`);
    await writeFile(file, [bytes, seal.padStart(512)]);
    return file;
  }
  await expect(target.restore(await archiveIn(99))).rejects.toThrow(
    "a newer Chairtime (9.0.0)",
  );
  await target.restore(await archiveIn(1));
  expect(await target.driver.query("select name from schools", [])).toEqual([
    { name: "Old School" },
  ]);
});

test("a table or column added by hand is named, and does not stop a restore", async ({
  server,
}) => {
  const { driver } = server.services;
  await driver.script(
    "create table scratch as select 1 as n; alter table terms add column remark text default 'x'",
  );
  onTestFinished(() =>
    driver.script("drop table scratch; alter table terms drop column remark"),
  );
  const { file } = await backUp(server.services);
  expect((await (await emptyTarget()).restore(file)).leftOut).toEqual([
    "scratch",
    "terms.remark",
  ]);
});
