import { randomInt } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { expect } from "vitest";
import { startCommand } from "./process";
import { foundSchool } from "./runningSchool";
import { expectAllStored, startLoad, UNDER_LOAD } from "./writeLoad";

/** Kills the server at a random moment of the load, and starts it again, this many times. */
export async function surviveCrashes(settings, rounds) {
  const serve = () => startCommand(["serve"], { ...settings, ...UNDER_LOAD });
  let server = await serve();
  const load = startLoad(() => server, await foundSchool(server, settings, 6));
  for (let round = 0; round < rounds; round++) {
    await load.advance(randomInt(10, 40));
    await pause(randomInt(50));
    await server.stop("SIGKILL");
    server = await serve();
  }
  await load.finish();
  expect(await server.stop()).toBe(0);
  expect(Object.keys(load.failures)).toEqual(["no reply"]);
  await expectAllStored(settings, load);
  return load;
}
