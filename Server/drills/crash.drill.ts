import { test } from "vitest";
import { surviveCrashes } from "../test/support/crashes";
import { tempFolder } from "../test/support/process";
import { ownPostgres, program, report } from "./support";

const ROUNDS = 50;

test.for(["embedded", "PostgreSQL"])(
  `${ROUNDS} kills during writes lose nothing: %s`,
  async (database) => {
    const settings = { program, DATA_DIR: await tempFolder() };
    if (database !== "embedded")
      settings.DATABASE_URL = (await ownPostgres()).url;
    report(await surviveCrashes(settings, ROUNDS));
  },
);
