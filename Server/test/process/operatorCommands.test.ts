import { readdir, rename, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import {
  CREATE_SCHOOL,
  migratedFolder,
  runCommand,
  startCommand,
  tempFolder,
} from "../support/process";
import { tokenIn } from "../support/server";

const email = "pat.lee@school.example";
const RECOVER = ["recover-admin", "--email", email];

async function modeOf(path) {
  return (await stat(path)).mode & 0o777;
}

test("the commands work through a running server on the embedded database", async () => {
  // Too long for the path of a socket.
  const DATA_DIR = join(await tempFolder(), "deep".repeat(30));
  await rename(await migratedFolder(), DATA_DIR);
  const server = await startCommand(["serve"], { DATA_DIR });
  const { guest, clientWith } = server;
  const linkFrom = async (command) =>
    tokenIn((await runCommand(command, { DATA_DIR })).output.trim());
  expect(await modeOf(join(DATA_DIR, "control"))).toBe(0o700);

  const folder = await tempFolder();
  const file = join(folder, "school.tar");
  const named = `Database: embedded, in ${DATA_DIR}\n`;
  expect(server.output).toContain(named);
  expect(await runCommand(["backup", file], { DATA_DIR })).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`${named}This database holds no school`),
  });
  expect(await readdir(folder)).toEqual([]);

  // The first invitation is mislaid, then the password is forgotten and guessed at too often.
  await linkFrom(CREATE_SCHOOL);
  await guest.acceptInvitation({
    token: await linkFrom(RECOVER),
    password: "a forgotten password",
  });
  const again = (...options) =>
    runCommand([...CREATE_SCHOOL, ...options], { DATA_DIR });
  expect(
    await Promise.all([
      again("--name", "LAKESIDE dental", "--admin-email", "new@school.example"),
      again("--name", "Hillside Dental"),
    ]),
  ).toEqual(
    [/--name: .* exists.*recover-admin/, /--admin-email: .*recover-admin/].map(
      (reason) => ({ exitCode: 1, output: expect.stringMatching(reason) }),
    ),
  );
  const guess = () => guest.login({ email, password: "a wrong guess" });
  await Promise.allSettled(Array.from({ length: 10 }, guess));
  await expect(guess()).toBeRefused("slow_down");
  const link = await linkFrom(RECOVER);
  const { token } = await guest.verifyMagicLink({ token: link });
  await clientWith(token).setPassword({ password: "a new password" });
  expect(
    await guest.login({ email, password: "a new password" }),
  ).toMatchObject({ user: { role: "admin" } });
  await expect(guest.verifyMagicLink({ token: link })).toBeRefused(
    "link_invalid",
  );
  expect(
    await runCommand(["recover-admin", "--email", "who@school.example"], {
      DATA_DIR,
    }),
  ).toEqual({
    exitCode: 1,
    output: `${named}No active administrator has the address who@school.example.\n  Lakeside Dental: Pat Lee, ${email}\n`,
  });

  expect(await runCommand(["backup", file], { DATA_DIR })).toEqual({
    exitCode: 0,
    output: expect.stringMatching(
      /^Backed up Lakeside Dental\. Records: [1-9]/m,
    ),
  });
  expect(await readdir(folder)).toEqual(["school.tar"]);
  expect(await modeOf(file)).toBe(0o600);
  expect(await runCommand(["restore", file], { DATA_DIR })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      /^A running Chairtime .* name a new DATA_DIR/,
    ),
  });
});

test("a folder that cannot hold the socket is named, and the server starts all the same", async () => {
  const DATA_DIR = await migratedFolder();
  await writeFile(join(DATA_DIR, "control"), "in the way");
  const server = await startCommand(["serve"], { DATA_DIR });
  await server.stop();
  expect(server.output).toContain("cannot hold the control socket");
});

test("a backup that cannot be made says why, and leaves the folder as it was", async () => {
  const [DATA_DIR, folder] = [await tempFolder(), await tempFolder()];
  await writeFile(join(folder, "only.tar"), "the only backup");
  const refusals = {
    "new.tar": "^There is no database in",
    "only.tar": "only.tar exists",
    "nowhere/new.tar": "^The folder .*nowhere does not exist",
  };
  for (const [name, reason] of Object.entries(refusals))
    expect(
      await runCommand(["backup", join(folder, name)], { DATA_DIR }),
    ).toEqual({ exitCode: 1, output: expect.stringMatching(reason) });
  expect(
    await Promise.all([
      runCommand(["backup", "-"], { DATA_DIR }),
      runCommand(["restore", join(folder, "none.tar")], { DATA_DIR }),
    ]),
  ).toEqual(
    [/^A backup cannot go to standard output/, /^There is no file/].map(
      (reason) => ({ exitCode: 1, output: expect.stringMatching(reason) }),
    ),
  );
  expect(await readdir(folder)).toEqual(["only.tar"]);
  expect(await readdir(DATA_DIR)).toEqual([]);
});
