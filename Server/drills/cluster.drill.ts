import { execSync, spawn } from "node:child_process";
import { hash, randomBytes, randomUUID, X509Certificate } from "node:crypto";
import { once } from "node:events";
import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { findChromium } from "../../scripts/tools";
import { addSample, newSamplePassword } from "../src/sample/addSample";
import { listPhotos } from "../src/utils/storage/photoStore";
import { plainPicture } from "../test/support/files";
import { addSchool } from "../test/support/school";
import { startCluster } from "./cluster/startCluster";

const ROOT = join(import.meta.dirname, "../..");
const HOUR_MS = 3_600_000;
const BETWEEN_KILLS_MS = 20_000;
const WRITER_PAUSE_MS = 20;
/** Long enough for the proxy to notice that a process has gone, or come back. */
const PROXY_NOTICES_MS = 4000;

async function restart(node, signal) {
  const exitCode = await node.stop(signal);
  await delay(PROXY_NOTICES_MS);
  await node.start();
  await delay(PROXY_NOTICES_MS);
  return exitCode;
}

/** Chromium, trusting the drill's certificate and no other stranger. */
async function trustingBrowser({ folder, certificate }) {
  const { publicKey } = new X509Certificate(certificate.cert);
  const pin = hash(
    "sha256",
    publicKey.export({ type: "spki", format: "der" }),
    "base64",
  );
  const path = join(folder, "chromium");
  await writeFile(
    path,
    `#!/bin/sh\nexec "${findChromium()}" --ignore-certificate-errors-spki-list=${pin} "$@"\n`,
    { mode: 0o700 },
  );
  return path;
}

function expectCleanLogs({ nodes, proxy }, ...secrets) {
  for (const node of nodes) {
    expect(node.log()).toContain('"msg":"request"');
    expect(node.log().match(/.*"level":"error".*/g)).toBeNull();
  }
  for (const log of [proxy.output, ...nodes.map((node) => node.log())])
    for (const secret of [...secrets, "Bearer", "token="])
      expect(log.includes(secret), `a log holds "${secret}"`).toBe(false);
}

test("every write through the proxy succeeds, and takes effect once, while the processes are killed and stopped in turn", async () => {
  const cluster = await startCluster({ REQUESTS_PER_MINUTE: "1000000" });
  const school = await addSchool(cluster);
  const student = await school.addStudent();
  const saved = [];
  let running = true;
  async function keepWriting() {
    while (running) {
      const name = randomUUID();
      await school.admin.createClinic(
        { name, chairCount: 1 },
        { "idempotency-key": name },
      );
      saved.push(name);
      await school.admin.listCases({ q: "confidential" });
      await delay(WRITER_PAUSE_MS);
    }
  }
  async function disturb() {
    for (const signal of ["SIGKILL", "SIGKILL", "SIGTERM"])
      for (const node of cluster.nodes)
        expect(await restart(node, signal)).toBe(
          signal === "SIGTERM" ? 0 : null,
        );
  }
  await Promise.all([
    ...Array.from({ length: 8 }, keepWriting),
    disturb().finally(() => (running = false)),
  ]);

  const stored = await cluster.sql(
    "select name from clinics where chair_count = 1",
  );
  expect(stored.map(({ name }) => name).sort()).toEqual(saved.sort());

  // Too large for the proxy to hold, and sent before it knows that a process has gone.
  const file = Buffer.concat([
    await plainPicture().jpeg().toBuffer(),
    randomBytes(9_000_000),
  ]);
  await cluster.nodes[0].stop("SIGKILL");
  const photos = await Promise.all([
    student.addPhoto({ file }),
    student.addPhoto({ file }),
  ]);
  for (const { id } of photos)
    expect((await student.getPicture({ id })).mime).toBe("image/jpeg");

  expectCleanLogs(cluster, "confidential", school.admin.token);
  console.log(`${saved.length} writes`);
});

test(
  "the browser journeys pass while the processes are killed and restarted in turn",
  { timeout: HOUR_MS },
  async () => {
    execSync("npm run build", { cwd: ROOT, stdio: "inherit" });
    const cluster = await startCluster();
    const { url, mailFolder, nodes, services } = cluster;
    const password = newSamplePassword();
    await addSample(services, password);
    // A public server shuts the sample's accounts out.
    await cluster.sql("update schools set is_sample = false");

    const journeys = spawn(
      process.execPath,
      [
        "node_modules/vitest/vitest.mjs",
        ..."run --config Client/e2e/vitest.config.ts --project journeys".split(
          " ",
        ),
        ...(process.env.JOURNEYS?.split(" ") ?? []),
      ],
      {
        cwd: ROOT,
        stdio: "inherit",
        env: {
          PATH: process.env.PATH,
          HOME: process.env.HOME,
          NO_COLOR: process.env.NO_COLOR,
          CHROMIUM: await trustingBrowser(cluster),
          NODE_EXTRA_CA_CERTS: cluster.certificate.certFile,
          JOURNEY_SERVER: JSON.stringify({ url, mailFolder, password }),
        },
      },
    );
    onTestFinished(() => void journeys.kill());
    let [running, kills] = [true, 0];
    const ended = once(journeys, "exit").finally(() => (running = false));
    while (running) {
      await Promise.race([ended, delay(BETWEEN_KILLS_MS)]);
      if (running) await restart(nodes[kills++ % 2], "SIGKILL");
    }
    console.log(`${kills} kills`);

    expect((await ended)[0]).toBe(0);
    expect(kills).toBeGreaterThan(0);
    const inBucket = [];
    for await (const id of listPhotos(services.settings)) inBucket.push(id);
    const recorded = await cluster.sql("select id from attachments");
    expect(recorded).not.toEqual([]);
    expect(inBucket).toEqual(
      expect.arrayContaining(recorded.map(({ id }) => id)),
    );
    for (const { dataDir } of nodes) expect(await readdir(dataDir)).toEqual([]);
    expectCleanLogs(cluster, password, "Sensitive to cold", "journeys.example");
  },
);
