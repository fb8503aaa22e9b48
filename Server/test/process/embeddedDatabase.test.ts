import fs from "node:fs";
import { expect, test, vi } from "vitest";
import { openEmbedded } from "../../src/config/embeddedDriver";
import { outageOf } from "../../src/utils/outage";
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

test("a log that cannot be written gives a clear error, and the database comes back with its listeners", async ({
  onTestFinished,
}) => {
  const driver = await openEmbedded(await migratedFolder());
  onTestFinished(driver.close);
  const [heard, onGap] = [vi.fn(), vi.fn()];
  await driver.listen("news", heard, onGap);
  const add = (email) =>
    driver.query("insert into accounts (email) values ($1)", [email]);
  await add("before@school.example");

  const fsync = vi.spyOn(fs, "fsyncSync").mockImplementation(() => {
    throw Object.assign(new Error("full"), { code: "ENOSPC" });
  });
  onTestFinished(() => fsync.mockRestore());
  for (const email of ["during@school.example", "still@school.example"])
    expect(await add(email).catch(outageOf)).toBe("storage_full");
  fsync.mockRestore();

  await vi.waitUntil(() => onGap.mock.calls.length > 0, { timeout: 60_000 });
  await add("after@school.example");
  await driver.script("notify news, 'back'");
  expect(heard).toHaveBeenCalledWith("back");
  expect(
    (await driver.query("select email from accounts", [], "array")).flat(),
  ).toEqual(
    expect.arrayContaining(["before@school.example", "after@school.example"]),
  );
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
