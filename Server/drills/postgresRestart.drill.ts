import { test } from "vitest";
import { tempFolder } from "../test/support/process";
import {
  ownPostgres,
  program,
  serveThroughOutage,
  untilFailing,
} from "./support";

test("PostgreSQL is restarted under load, five times in order and five times by force", async () => {
  const postgres = await ownPostgres();
  const { startLoad, expectRecovered } = await serveThroughOutage({
    program,
    DATA_DIR: await tempFolder(),
    DATABASE_URL: postgres.url,
  });
  const load = startLoad();
  for (let round = 0; round < 10; round++) {
    await load.advance(100);
    postgres.stop(round % 2 ? "immediate" : "fast");
    await untilFailing(load, "503 unavailable", 100);
    postgres.start();
  }
  await expectRecovered(load, ["503 unavailable"]);
});
