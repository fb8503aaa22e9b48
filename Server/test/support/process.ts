import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { inject, onTestFinished } from "vitest";
import { clientOn, overHttp } from "./client";

const CLI = fileURLToPath(
  new URL("../../src/cli/chairtime.ts", import.meta.url),
);

/** The program as a command line: from its source, unless a drill names a built or installed one. */
const FROM_SOURCE = [process.execPath, "--import", "tsx", CLI];

/** A folder that goes when the test ends. */
export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), "chairtime-test-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A data folder whose embedded database is migrated and empty. */
export async function migratedFolder() {
  const folder = await tempFolder();
  await cp(
    join(inject("template").dataDir, "database"),
    join(folder, "database"),
    { recursive: true },
  );
  return folder;
}

/** No setting is inherited, so a developer's own database and mail server are out of reach. */
function launch(
  args,
  { program: [command, ...lead] = FROM_SOURCE, ...settings },
) {
  const child = spawn(command, [...lead, ...args], {
    env: { PORT: "0", TMPDIR: tmpdir(), ...settings },
  });
  const run = { child, output: "", closed: once(child, "close") };
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (text) => (run.output += text));
  run.stop = async (signal = "SIGTERM") => {
    child.kill(signal);
    return (await run.closed)[0];
  };
  return run;
}

export async function runCommand(args, settings) {
  const run = launch(args, settings);
  onTestFinished(() => run.stop());
  const [exitCode] = await run.closed;
  return { exitCode, output: run.output };
}

/** Resolves once the command prints its address. `whenDone` registers the clean-up. */
export async function startCommand(args, settings, whenDone = onTestFinished) {
  const run = launch(args, settings);
  whenDone(() => run.stop());
  const origin = await new Promise((resolve, reject) => {
    run.child.stdout.on("data", function look() {
      const running = run.output.match(/running at (\S+)\/app\//);
      if (!running) return;
      run.child.stdout.off("data", look);
      resolve(running[1]);
    });
    void run.closed.then(() =>
      reject(new Error(`The server ended:\n${run.output}`)),
    );
  });
  const clientWith = (token) => clientOn(overHttp(origin), token);
  return Object.assign(run, { origin, clientWith, guest: clientWith() });
}

export const CREATE_SCHOOL = [
  "create-school",
  "--name",
  "Lakeside Dental",
  "--state",
  "il",
  "--timezone",
  "America/Chicago",
  "--admin-name",
  "Pat Lee",
  "--admin-email",
  "Pat.Lee@School.example",
];
