import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { openServices, type Services } from "../config/services";
import { readSettings } from "../config/settings";
import { schools } from "../models";
import {
  addSample,
  newSamplePassword,
  sampleSignIns,
} from "../sample/addSample";
import { loggable } from "../utils/loggable";
import { openChosenDatabase, rememberPostgres } from "./chosenDatabase";
import { serveOperations } from "./controlSocket";
import { listen } from "./listen";
import { OPERATIONS } from "./operate";

async function openFromEnvironment(): Promise<Services> {
  const settings = readSettings(process.env);
  const services = await openServices(
    settings,
    await openChosenDatabase(settings),
  );
  rememberPostgres(settings);
  // Some shared folders cannot hold a socket, which is no reason not to serve.
  if (services.driver.embedded)
    await serveOperations(services, OPERATIONS).catch((error: unknown) =>
      services.log.warn(
        loggable(error),
        "DATA_DIR cannot hold the control socket, so the operator's commands need the server stopped",
      ),
    );
  return services;
}

export async function serve(): Promise<void> {
  await listen(await openFromEnvironment());
}

/** Gives an empty embedded database the sample school. Its password is kept beside the data, to print on later starts. */
async function sampleFooter(services: Services): Promise<string | undefined> {
  const { dataDir, allowsSample } = services.settings;
  if (!services.driver.embedded || !allowsSample) return undefined;
  const passwordFile = join(dataDir, "sample-password.txt");
  if ((await services.db.select().from(schools).limit(1)).length === 0) {
    console.log("Adding a sample school. This happens once.");
    const password = newSamplePassword();
    await writeFile(passwordFile, password, { mode: 0o600 });
    await addSample(services, password);
  }
  return existsSync(passwordFile)
    ? sampleSignIns(await readFile(passwordFile, "utf8"))
    : undefined;
}

export async function start(): Promise<void> {
  const services = await openFromEnvironment();
  await listen(services, { footer: await sampleFooter(services) });
}
