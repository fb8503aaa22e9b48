import { findPostgres, startPostgres } from "./throwAwayPostgres";
import { findChromium, run } from "./tools";

const binaries = findPostgres();
const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ??
  (binaries && (await startPostgres(binaries, ["fsync=off"])));
const CHROMIUM = findChromium();

const leftOut = [
  !TEST_DATABASE_URL &&
    "Left out: the API and race tests on a PostgreSQL server. Install PostgreSQL 15 or later, or set TEST_DATABASE_URL to a server where the tests may create databases.",
  !CHROMIUM &&
    "Left out: the browser journeys. Install Chromium, or set CHROMIUM to the path of Chromium or Chrome.",
].filter(Boolean);
if (process.env.CI && leftOut.length > 0)
  throw new Error(`CI must run everything.\n${leftOut.join("\n")}`);
process.on("exit", () => leftOut.forEach((line) => console.log(line)));

run("tsx scripts/build.ts");
run("vitest run", { env: { TEST_DATABASE_URL } });
run("jest", { cwd: "Client" });
if (CHROMIUM)
  run("vitest run --config Client/e2e/vitest.config.ts", { env: { CHROMIUM } });
