import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { btree_gist } from "@electric-sql/pglite/contrib/btree_gist";
import { openEmbedded } from "../../src/config/embeddedDriver";
import { openServices } from "../../src/config/services";
import { readSettings } from "../../src/config/settings";

/** Migrates once, and leaves a dump for each test file to start from. */
export default async function setup(project) {
  const dataDir = await mkdtemp(join(tmpdir(), "chairtime-template-"));
  await (
    await openServices(readSettings({}), await openEmbedded(dataDir))
  ).close();
  const database = await PGlite.create(join(dataDir, "database"), {
    extensions: { btree_gist },
  });
  const dumpFile = join(dataDir, "dump.tar");
  await writeFile(dumpFile, (await database.dumpDataDir("none")).stream());
  await database.close();
  project.provide("template", { dataDir, dumpFile });
  return () => rm(dataDir, { recursive: true, force: true });
}
