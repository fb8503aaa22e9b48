import { join } from "node:path";
import { expect, test } from "vitest";
import { openDriver } from "../src/config/database";
import { readSettings } from "../src/config/settings";
import { getPhoto, listPhotos } from "../src/utils/storage/photoStore";
import { plainPicture } from "../test/support/files";
import { runCommand, startCommand, tempFolder } from "../test/support/process";
import { foundSchool } from "../test/support/runningSchool";
import { startLoad, UNDER_LOAD } from "../test/support/writeLoad";
import { startSeaweed } from "./cluster/seaweed";
import { ownPostgres, program, report } from "./support";

const BACKUPS = 5;

/** Adds a photo and removes it again, until the returned function is called. */
function churnPhotos({ admin, students: [student] }) {
  let stopping = false;
  async function churn() {
    const file = await plainPicture().jpeg().toBuffer();
    const owner = { ownerType: "case", ownerId: student.case.id };
    while (!stopping) {
      const { id } = await student.addAttachment({ ...owner, file });
      await admin.removeAttachment({ id });
    }
  }
  const running = Promise.all([churn(), churn(), churn()]);
  return () => ((stopping = true), running);
}

/** Bookings, their audit rows and notices, and photos and their files, are all of one moment. */
async function expectOneMoment(variables, bookedBefore) {
  const settings = readSettings(variables);
  const driver = await openDriver(settings);
  const column = async (text) => (await driver.query(text, [], "array")).flat();
  try {
    expect(await column("select id from bookings")).toEqual(
      expect.arrayContaining(bookedBefore),
    );
    const [writes, audited, noticed] = await column(`select
      (select sum(array_position(array['requested', 'approved', 'cancelled'], status)) from bookings),
      (select count(*) from audit_events where record_type = 'bookings'),
      (select count(*) from notices where kind like 'booking%')`);
    expect([audited, noticed]).toEqual([writes, writes]);
    const files = [];
    for await (const id of listPhotos(settings)) files.push(id);
    expect(files.sort()).toEqual(
      await column("select id from attachments order by id"),
    );
  } finally {
    await driver.close();
  }
}

test.for(["embedded", "PostgreSQL"])(
  `${BACKUPS} backups under load, while photos are deleted, each restore to one moment: %s`,
  async (database) => {
    const settings = { program, DATA_DIR: await tempFolder() };
    if (database !== "embedded")
      settings.DATABASE_URL = (await ownPostgres()).url;
    const server = await startCommand(["serve"], {
      ...settings,
      ...UNDER_LOAD,
    });
    const school = await foundSchool(server, settings, 6);
    const [load, stopChurn] = [
      startLoad(() => server, school),
      churnPhotos(school),
    ];
    const backups = [];
    while (backups.length < BACKUPS) {
      await load.advance(20);
      const file = join(await tempFolder(), "school.tar");
      backups.push({ file, bookedBefore: [...load.bookings] });
      expect(await runCommand(["backup", file], settings)).toMatchObject({
        exitCode: 0,
      });
    }
    await Promise.all([load.finish(), stopChurn()]);
    expect(load.failures).toEqual({});

    for (const { file, bookedBefore } of backups) {
      const target = { program, DATA_DIR: await tempFolder() };
      expect(await runCommand(["restore", file], target)).toMatchObject({
        exitCode: 0,
      });
      await expectOneMoment(target, bookedBefore);
    }
    report(load);
  },
);

test("photos move into a bucket and out again, and a store that is down fails the backup", async () => {
  const source = { program, DATA_DIR: await tempFolder() };
  const server = await startCommand(["serve"], source);
  const {
    students: [student],
  } = await foundSchool(server, source, 1);
  const { id } = await student.addAttachment({
    ownerType: "case",
    ownerId: student.case.id,
    file: await plainPicture().jpeg().toBuffer(),
  });
  const { bytes } = await student.getPicture({ id });
  await server.stop();

  const store = await startSeaweed();
  const inBucket = {
    program,
    DATA_DIR: await tempFolder(),
    DATABASE_URL: (await ownPostgres()).url,
    ...store.settings,
  };
  const back = { program, DATA_DIR: await tempFolder() };
  const file = join(await tempFolder(), "school.tar");
  const backUp = (settings) =>
    runCommand(["backup", file, "--replace"], settings);
  for (const [from, to] of [
    [source, inBucket],
    [inBucket, back],
  ]) {
    expect(await backUp(from)).toMatchObject({ exitCode: 0 });
    expect(await runCommand(["restore", file], to)).toMatchObject({
      exitCode: 0,
    });
    expect(
      Buffer.from(await getPhoto(readSettings(to), id, "picture")),
    ).toEqual(bytes);
  }

  await store.stop();
  expect(await backUp(inBucket)).toEqual({
    exitCode: 1,
    output: expect.stringContaining("ECONNREFUSED"),
  });
});
