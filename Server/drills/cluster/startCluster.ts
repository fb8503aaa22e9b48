import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdir, rename, writeFile } from "node:fs/promises";
import { request } from "node:https";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { expect, onTestFinished } from "vitest";
import { freePort } from "../../../scripts/throwAwayPostgres";
import { openDriver } from "../../src/config/database";
import { openServices } from "../../src/config/services";
import { readSettings } from "../../src/config/settings";
import { makeCertificate } from "../../test/support/certificates";
import { clientOn } from "../../test/support/client";
import { tempFolder } from "../../test/support/process";
import { startSmtp } from "../../test/support/smtp";
import { ownPostgres, program } from "../support";
import { requireProgram, startProgram } from "./programs";
import { startSeaweed } from "./seaweed";
import { requireTlsOn } from "./securePostgres";

const CADDYFILE = join(import.meta.dirname, "../../Caddyfile");

/** Takes mail over TLS alone, and files it as the journeys expect. */
async function startMailServer(folder: string, { cert, key }) {
  await mkdir(folder);
  return startSmtp({
    cert,
    key,
    authOptional: false,
    onAuth: ({ username }, _, done) => done(null, { user: username }),
    async onData(stream, _, done) {
      const name = join(folder, `${Date.now()}-${randomUUID()}`);
      await writeFile(name, await buffer(stream));
      await rename(name, `${name}.eml`);
      done();
    },
  });
}

/** The built server, on a port that it keeps from one life to the next. */
async function startNode(settings) {
  const [PORT, DATA_DIR] = [await freePort(), await tempFolder()];
  const lives = [];
  const node = {
    address: `127.0.0.1:${PORT}`,
    dataDir: DATA_DIR,
    log: () => lives.map(({ output }) => output).join(""),
    stop: (signal) => lives.at(-1).stop(signal),
    async start() {
      const life = startProgram(program[0], [program[1], "serve"], {
        ...settings,
        PORT,
        DATA_DIR,
      });
      lives.push(life);
      await life.until(() => expect(life.output).toContain("running at"));
    },
  };
  await node.start();
  return node;
}

function overHttps(origin: string, ca: Buffer) {
  return async ({ url, body, ...options }) => {
    const [reply] = await once(
      request(origin + url, { ...options, ca }).end(body),
      "response",
    );
    const rawPayload = await buffer(reply);
    return {
      statusCode: reply.statusCode,
      headers: reply.headers,
      body: String(rawPayload),
      rawPayload,
    };
  };
}

/** Two processes behind the project's own Caddyfile, on PostgreSQL, SeaweedFS and SMTP. They share no folder. */
export async function startCluster(more = {}) {
  const caddy = requireProgram("caddy", "Caddy");
  const folder = await tempFolder();
  const certificate = makeCertificate(folder);
  const { url: database } = await ownPostgres();
  await requireTlsOn(database, certificate);
  const mailFolder = join(folder, "mail");
  const [store, smtp] = await Promise.all([
    startSeaweed(),
    startMailServer(mailFolder, certificate),
  ]);

  const url = `https://127.0.0.1:${await freePort()}`;
  const settings = {
    ...store.settings,
    DATABASE_URL: `${database}?sslmode=verify-full&sslrootcert=${certificate.certFile}`,
    SMTP_URL: smtp.url.replace("//", "//chairtime:secret@"),
    NODE_EXTRA_CA_CERTS: certificate.certFile,
    PUBLIC_URL: url,
    TRUST_PROXY: "127.0.0.1",
    ...more,
  };
  const nodes = await Promise.all([startNode(settings), startNode(settings)]);

  const proxy = startProgram(caddy, ["run", "--config", CADDYFILE], {
    HOME: folder,
    BIND: "127.0.0.1",
    HTTP_PORT: await freePort(),
    PUBLIC_URL: url,
    TLS_CERT: certificate.certFile,
    TLS_KEY: certificate.keyFile,
    UPSTREAMS: nodes.map(({ address }) => address).join(" "),
  });
  const send = overHttps(url, certificate.cert);
  await proxy.until(async () =>
    expect((await send({ url: "/ready" })).statusCode).toBe(200),
  );

  const parsed = readSettings(settings);
  const services = await openServices(parsed, await openDriver(parsed));
  onTestFinished(() => services.close());
  return {
    url,
    folder,
    mailFolder,
    certificate,
    nodes,
    proxy,
    store,
    services,
    send,
    clientWith: (token) => clientOn(send, token),
    sql: (text, ...values) => services.driver.query(text, values),
  };
}
