import { existsSync, statSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { PassThrough, type Writable } from "node:stream";
import { DatabaseInUse, type Driver } from "../config/driver";
import { openServices, type Services } from "../config/services";
import { readSettings, type Settings } from "../config/settings";
import { OperatorError } from "../utils/operatorError";
import { backupOperation } from "./backup";
import {
  announceDatabase,
  openChosenDatabase,
  rememberPostgres,
} from "./chosenDatabase";
import { askServer, reachServer } from "./controlSocket";
import { createSchoolOperation } from "./createSchool";
import type { Operation, Site } from "./operation";
import { writePrivateFile } from "./privateFile";
import { recoverAdminOperation } from "./recoverAdmin";

/** The commands that also work while the server runs. */
export const OPERATIONS = {
  backup: backupOperation,
  "create-school": createSchoolOperation,
  "recover-admin": recoverAdminOperation,
} satisfies Record<string, Operation>;

type Name = keyof typeof OPERATIONS;

async function runHere(
  settings: Settings,
  driver: Driver,
  run: (site: Site) => Promise<string>,
): Promise<string> {
  let opened: Promise<Services> | undefined;
  try {
    return await run({
      settings,
      driver,
      services: () => (opened ??= openServices(settings, driver)),
    });
  } finally {
    // Services that fail to open close the driver themselves.
    await (opened?.then(
      (services) => services.close(),
      () => undefined,
    ) ?? driver.close());
  }
}

async function operate(
  name: Name,
  options: unknown,
  output: Writable = new PassThrough(),
): Promise<string> {
  const settings = readSettings(process.env);
  let driver: Driver;
  try {
    driver = await openChosenDatabase(settings, {
      create: name === "create-school",
    });
  } catch (error) {
    const server =
      error instanceof DatabaseInUse && (await reachServer(settings.dataDir));
    if (!server) throw error;
    announceDatabase(settings);
    return askServer(server, name, options, output);
  }
  const outcome = await runHere(settings, driver, (site) =>
    OPERATIONS[name](site, options, output),
  );
  if (name === "create-school") rememberPostgres(settings);
  return outcome;
}

export function command(name: Name): (options: unknown) => Promise<void> {
  return async (options) => console.log(await operate(name, options));
}

export async function backup(
  file: string,
  options: { replace?: boolean },
): Promise<void> {
  if (file === "-")
    throw new OperatorError(
      "A backup cannot go to standard output. Name a file to write.",
    );
  const folder = dirname(resolve(file));
  if (!existsSync(folder))
    throw new OperatorError(
      `The folder ${folder} does not exist. Make it first.`,
    );
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !existing.isFile())
    throw new OperatorError(`${file} is not a file. Name a file to write.`);
  // Typed in place of restore, it would otherwise write over the only backup.
  if (existing?.size && !options.replace)
    throw new OperatorError(
      `${file} exists. Choose another name, or add --replace.`,
    );
  console.log(
    await writePrivateFile(file, (output) =>
      operate("backup", options, output),
    ),
  );
}
