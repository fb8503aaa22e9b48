import fs from "node:fs";
import { expect, test, vi } from "vitest";
import { openEmbedded } from "../../src/config/embeddedDriver";
import { CREATE_SCHOOL, migratedFolder, runCommand } from "../support/process";

test("a commit reaches fsync", async ({ onTestFinished }) => {
  const driver = await openEmbedded(await migratedFolder());
  onTestFinished(driver.close);
  const fsync = vi.spyOn(fs, "fsyncSync");
  onTestFinished(() => fsync.mockRestore());
  await driver.transaction(async (connection) => {
    await connection.query(
      "insert into accounts (email) values ('pat@school.example')",
      [],
    );
    fsync.mockClear();
  });
  expect(fsync).toHaveBeenCalled();
});

test("a second process is kept out of the folder", async ({
  onTestFinished,
}) => {
  const DATA_DIR = await migratedFolder();
  onTestFinished((await openEmbedded(DATA_DIR)).close);
  expect(await runCommand(CREATE_SCHOOL, { DATA_DIR })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Another Chairtime process is using/),
  });
});
