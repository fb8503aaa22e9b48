import { test } from "vitest";
import { surviveCrashes } from "../support/crashes";
import { migratedFolder } from "../support/process";

test("a kill during writes loses nothing that was acknowledged", async () => {
  await surviveCrashes({ DATA_DIR: await migratedFolder() }, 1);
});
