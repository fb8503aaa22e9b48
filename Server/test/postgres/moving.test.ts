import { randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { openEmbedded } from "../../src/config/embeddedDriver";
import { openPostgres } from "../../src/config/postgresDriver";
import { readSettings } from "../../src/config/settings";
import {
  openBackup,
  restoreBackup,
} from "../../src/utils/backup/restoreBackup";
import { backUp, contentsOf } from "../support/backup";
import { expect, test } from "../support/harness";
import { createDatabase } from "../support/postgres";
import { runCommand, startCommand, tempFolder } from "../support/process";

/** The address of a new database whose owner has no other rights. */
async function ordinaryDatabase(server) {
  const { name, url, drop } = await createDatabase();
  const password = randomBytes(12).toString("hex");
  await server.sql(`create role ${name} login password '${password}'`);
  await server.sql(`alter database ${name} owner to ${name}`);
  onTestFinished(async () => {
    await drop();
    await server.sql(`drop role ${name}`);
  });
  return Object.assign(new URL(url), { username: name, password }).href;
}

test("a school moves from the embedded database to PostgreSQL, as an ordinary owner, and carries on", async ({
  server,
  admin,
  ana,
  session,
}) => {
  const booking = await ana.book(session);
  const photo = await ana.addPhoto();
  await server.sql(
    "update sign_ins set expires_at = now() + interval '1 year'",
  );
  const before = await contentsOf(server.services.driver);

  const embedded = { DATA_DIR: await tempFolder() };
  const driver = await openEmbedded(embedded.DATA_DIR);
  await restoreBackup(
    readSettings(embedded),
    driver,
    await openBackup((await backUp(server.services)).file),
  ).finally(driver.close);

  const file = join(await tempFolder(), "move.tar");
  const moved = {
    ...embedded,
    DATABASE_URL: await ordinaryDatabase(server),
  };
  expect((await runCommand(["backup", file], embedded)).exitCode).toBe(0);
  expect(await runCommand(["restore", file], moved)).toEqual({
    exitCode: 0,
    output: expect.stringMatching(
      /^Database: "chairtime_test_\w+" on PostgreSQL at \S+, as \w+\nRestored .* Photos: 1\.\n$/,
    ),
  });
  // The embedded database is left behind, and a forgotten DATABASE_URL must not reach it.
  const mark = join(embedded.DATA_DIR, "uses-postgresql");
  const forgetful = () => runCommand(["backup", file, "--replace"], embedded);
  expect(await forgetful()).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`delete ${mark}`),
  });
  await rm(mark);
  expect((await forgetful()).exitCode).toBe(0);

  const postgres = openPostgres(moved.DATABASE_URL);
  expect(await contentsOf(postgres).finally(postgres.close)).toEqual(before);

  const { clientWith } = await startCommand(["serve"], moved);
  expect((await forgetful()).exitCode).toBe(1);
  const anaThere = clientWith(ana.token);
  expect(await anaThere.getPicture({ id: photo.id })).toEqual(
    await ana.getPicture({ id: photo.id }),
  );
  expect(await anaThere.getBooking({ id: booking.id })).toMatchObject({
    sessionId: session.id,
  });
  expect(
    await clientWith(admin.token).createClinic({ name: "B", chairCount: 2 }),
  ).toMatchObject({ name: "B" });
  expect(await runCommand(["backup", file, "--replace"], moved)).toMatchObject({
    exitCode: 0,
  });
});
