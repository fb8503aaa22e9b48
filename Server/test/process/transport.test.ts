import { once } from "node:events";
import { get } from "node:https";
import { vi } from "vitest";
import { buildApp } from "../../src/app";
import { readCertificate } from "../../src/config/certificate";
import { readSettings } from "../../src/config/settings";
import { makeCertificate } from "../support/certificates";
import { expect, test } from "../support/harness";
import {
  migratedFolder,
  runCommand,
  startCommand,
  tempFolder,
} from "../support/process";
import { startSmtp } from "../support/smtp";

const BEHIND_PROXY = {
  TRUST_PROXY: "true",
  PUBLIC_URL: "https://chairtime.example",
};

test("serve does not start for a public address without TLS", async () => {
  expect(
    await runCommand(["serve"], {
      PUBLIC_URL: "http://chairtime.example",
      DATA_DIR: await tempFolder(),
    }),
  ).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Plain HTTP is served to this machine only/),
  });
});

test("behind a proxy, only requests that came over TLS are served", async ({
  server,
  onTestFinished,
}) => {
  const app = await buildApp({
    ...server.services,
    settings: readSettings(BEHIND_PROXY),
  });
  onTestFinished(() => app.close());
  expect((await app.inject("/me")).json().code).toBe("https_required");
  const secure = await app.inject({
    url: "/me",
    headers: { "x-forwarded-proto": "https" },
  });
  expect(secure.json().code).toBe("signed_out");
  expect(secure.headers["strict-transport-security"]).toContain(
    "max-age=31536000",
  );
  const stranger = await app.inject({
    url: "/me",
    remoteAddress: "203.0.113.9",
    headers: { "x-forwarded-proto": "https" },
  });
  expect(stranger.json().code).toBe("https_required");
  for (const probe of ["/health", "/ready"])
    expect((await app.inject(probe)).statusCode).toBe(200);
});

test("a page may run only the app's own scripts, and may not be framed", async ({
  server,
}) => {
  const { headers } = await server.send({ url: "/app/" });
  expect(headers["content-security-policy"].split(";")).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ]),
  );
});

test("a certificate that a browser would refuse is refused by name", async () => {
  const folder = await tempFolder();
  const [own, other] = ["chairtime.example", "other.example"].map((name) =>
    makeCertificate(folder, `DNS:${name}`),
  );
  const log = { warn: vi.fn() };
  const reading =
    (TLS_CERT, TLS_KEY, now = new Date(), more = {}) =>
    () =>
      readCertificate(
        readSettings({
          PUBLIC_URL: "https://chairtime.example",
          TLS_CERT,
          TLS_KEY,
          ...more,
        }),
        now,
        log,
      );
  expect(reading(own.certFile, own.keyFile)().cert).toBe(String(own.cert));
  expect(reading(`${folder}/none`, own.keyFile)).toThrow(/^TLS_CERT: .*ENOENT/);
  expect(reading(own.keyFile, own.keyFile)).toThrow(/^TLS_CERT: .* PEM/);
  expect(reading(own.certFile, own.certFile)).toThrow(/^TLS_KEY: .* PEM/);
  expect(reading(own.certFile, other.keyFile)).toThrow(
    /^TLS_KEY: this is not the key/,
  );
  expect(reading(other.certFile, other.keyFile)).toThrow(
    /^TLS_CERT: it is not for chairtime.example/,
  );
  const misnamed = (more) =>
    reading(other.certFile, other.keyFile, new Date(), more);
  expect(misnamed({ PUBLIC_URL: "https://localhost" })).toThrow(
    /^TLS_CERT: it is not for localhost/,
  );
  expect(log.warn).not.toHaveBeenCalled();
  expect(misnamed(BEHIND_PROXY)().cert).toBe(String(other.cert));
  expect(log.warn).toHaveBeenCalledWith(
    expect.stringMatching(/^TLS_CERT: it is not for chairtime.example/),
  );
  expect(reading(own.certFile, own.keyFile, new Date("2999-01-01"))).toThrow(
    /^TLS_CERT: it expired/,
  );
});

test("with certificates the server speaks TLS, to browsers and to a mail server whose authority it is given", async () => {
  const DATA_DIR = await migratedFolder();
  const { certFile, keyFile, cert, key } = makeCertificate(DATA_DIR);
  const greeted = [];
  const smtp = await startSmtp({
    cert,
    key,
    onClose: ({ secure }) => greeted.push(secure),
  });
  const { origin } = await startCommand(["serve"], {
    DATA_DIR,
    TLS_CERT: certFile,
    TLS_KEY: keyFile,
    SMTP_URL: smtp.url,
    NODE_EXTRA_CA_CERTS: certFile,
  });
  const [response] = await once(
    get(`${origin}/ready`, { ca: cert, agent: false }),
    "response",
  );
  response.resume();
  expect(response.statusCode).toBe(200);
  expect(response.headers).toHaveProperty("strict-transport-security");
  await expect.poll(() => greeted).toEqual([true]);
});
