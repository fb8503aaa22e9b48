import { openPostgres } from "../../src/config/postgresDriver";
import { openServices } from "../../src/config/services";
import { readSettings } from "../../src/config/settings";
import { createDatabase } from "./postgres";

/** Migrates once, into a database for each test file to copy. */
export default async function setup(project) {
  const { name, url, drop } = await createDatabase();
  await (await openServices(readSettings({}), openPostgres(url))).close();
  project.provide("template", { databaseName: name });
  return drop;
}
