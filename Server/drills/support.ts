import { fileURLToPath } from "node:url";
import { expect, onTestFinished } from "vitest";
import {
  createPostgres,
  findPostgres,
  freePort,
} from "../../scripts/throwAwayPostgres";
import { listenAs } from "../test/support/live";
import { startCommand } from "../test/support/process";
import { foundSchool, mailedToken } from "../test/support/runningSchool";
import {
  expectAllStored,
  startLoad,
  UNDER_LOAD,
} from "../test/support/writeLoad";

/** The built server, as the `program` of a command's settings. */
export const program = [
  process.execPath,
  fileURLToPath(new URL("../dist/cli/chairtime.js", import.meta.url)),
];

/** A job that was running when the database went is given up after five minutes. */
const JOBS_BACK_MS = 8 * 60_000;

/** A PostgreSQL server of the drill's own, which syncs its commits. */
export async function ownPostgres(parent) {
  const binaries = findPostgres();
  if (!binaries) throw new Error("This drill needs PostgreSQL installed.");
  const postgres = await createPostgres(binaries, [], parent);
  onTestFinished(postgres.remove);
  return postgres;
}

export function report({ writes, bookings, photos, failures }) {
  console.log(
    `${writes} acknowledged writes (${bookings.length} bookings, ${photos.length} photos). Failed tries: ${JSON.stringify(failures)}`,
  );
}

/**
 * A server with a school and an open socket, for an outage that it must ride out with no restart.
 * `prepare` has the database to itself, once the school is in it.
 */
export async function serveThroughOutage(settings, prepare) {
  const PORT = String(await freePort());
  const serve = () =>
    startCommand(["serve"], {
      ...settings,
      ...UNDER_LOAD,
      PORT,
      LOG_LEVEL: "info",
    });
  let server = await serve();
  const school = await foundSchool(server, settings, 6);
  if (prepare) {
    await server.stop();
    await prepare();
    server = await serve();
  }
  const { admin, preceptor } = school;
  const socket = await listenAs(server.origin, preceptor);

  async function expectRecovered(load, clearErrors) {
    await load.advance(100);
    await load.finish();
    const logged = server.output.length;
    expect(clearErrors).toEqual(
      expect.arrayContaining(Object.keys(load.failures)),
    );

    const patientCase = await admin.createCase({
      caseCode: "After",
      studentId: school.students[0].id,
      preceptorId: preceptor.id,
      discipline: "Restorative",
      chiefComplaint: "None",
      planSteps: [],
    });
    await socket.until((heard) =>
      JSON.stringify(heard).includes(patientCase.id),
    );

    await server.guest.sendMagicLink({ email: admin.email });
    await server.guest.verifyMagicLink({
      token: await mailedToken(settings, admin.email, "link"),
    });
    await expect
      .poll(() => server.output.slice(logged), {
        timeout: JOBS_BACK_MS,
        interval: 1000,
      })
      .toMatch(/"job":"tend-bookings".*"job done"/);

    expect(await server.stop()).toBe(0);
    await expectAllStored(settings, load);
    report(load);
  }

  return {
    server,
    school,
    startLoad: () => startLoad(() => server, school),
    expectRecovered,
  };
}

/** Waits until the load has met this many more errors of a kind. */
export function untilFailing(load, kind, count = 20) {
  const goal = (load.failures[kind] ?? 0) + count;
  return expect
    .poll(() => load.failures[kind] ?? JSON.stringify(load.failures))
    .toSatisfy((met) => met >= goal);
}
