import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { get } from "node:https";
import { join } from "node:path";
import { buildApp } from "../../src/app";
import { readSettings } from "../../src/config/settings";
import { expect, test } from "../support/harness";
import {
  migratedFolder,
  runCommand,
  startCommand,
  tempFolder,
} from "../support/process";

const BEHIND_PROXY = {
  TRUST_PROXY: "true",
  PUBLIC_URL: "https://chairtime.example",
};

test.for([
  [{ HOST: "0.0.0.0" }, "Plain HTTP"],
  [{ HOST: "::" }, "Plain HTTP"],
  [{ PUBLIC_URL: "https://chairtime.example" }, "Plain HTTP"],
  [
    { ...BEHIND_PROXY, PUBLIC_URL: "http://chairtime.example" },
    "Set PUBLIC_URL",
  ],
  [{ TLS_CERT: "cert.pem" }, "TLS_KEY"],
  [{ PORT: "http" }, "PORT"],
])("the settings %j are refused", ([variables, message]) => {
  expect(() => readSettings(variables)).toThrow(message);
});

test("sample accounts are allowed only on this machine alone", () => {
  expect(
    [{}, { HOST: "::1" }, BEHIND_PROXY].map(
      (variables) => readSettings(variables).allowsSample,
    ),
  ).toEqual([true, true, false]);
});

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
  expect(secure.headers).toHaveProperty("strict-transport-security");
});

test("with a certificate the server speaks TLS", async ({ skip }) => {
  const DATA_DIR = await migratedFolder();
  const [TLS_CERT, TLS_KEY] = ["cert.pem", "key.pem"].map((name) =>
    join(DATA_DIR, name),
  );
  const options =
    "req -x509 -newkey rsa:2048 -nodes -subj /CN=chairtime -addext subjectAltName=IP:127.0.0.1";
  const made = spawnSync("openssl", [
    ...options.split(" "),
    "-keyout",
    TLS_KEY,
    "-out",
    TLS_CERT,
  ]);
  skip(
    Boolean(made.error) && !process.env.CI,
    "Install openssl, which makes this test's certificate.",
  );
  const { origin } = await startCommand(["serve"], {
    DATA_DIR,
    TLS_CERT,
    TLS_KEY,
  });
  const [response] = await once(
    get(`${origin}/health`, { ca: await readFile(TLS_CERT), agent: false }),
    "response",
  );
  response.resume();
  expect(response.statusCode).toBe(200);
});
