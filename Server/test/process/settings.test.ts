import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";
import pg from "pg";
import { expect, test, vi } from "vitest";
import { readSettings } from "../../src/config/settings";
import { checkMail } from "../../src/utils/email/smtp";
import { checkPhotoStore } from "../../src/utils/storage/photoStore";
import { makeCertificate } from "../support/certificates";
import { migratedFolder, runCommand, tempFolder } from "../support/process";
import { smtpRefusal, startSmtp } from "../support/smtp";

// The remote names below are only ever parsed. Nothing connects to them.
const BEHIND_PROXY = {
  TRUST_PROXY: "true",
  PUBLIC_URL: "https://chairtime.example",
};
const DATABASE = "postgres://app:secret@db.example/chairtime";
const MAIL = "smtp://app:secret@mail.example";
const KEYS = { S3_ACCESS_KEY: "app", S3_SECRET_KEY: "secret" };

async function closedPort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

test.for([
  [{ HOST: "0.0.0.0" }, "Plain HTTP"],
  [{ HOST: "::" }, "Plain HTTP"],
  [{ PUBLIC_URL: "https://chairtime.example" }, "Plain HTTP"],
  [
    { ...BEHIND_PROXY, PUBLIC_URL: "http://chairtime.example" },
    "Set PUBLIC_URL",
  ],
  [{ TRUST_PROXY: "true" }, "Set PUBLIC_URL"],
  [{ PUBLIC_URL: "https://chairtime.example/app" }, "PUBLIC_URL:"],
  [{ HOST: "http://localhost" }, "HOST:"],
  [{ PORT: "http" }, "PORT:"],
  [{ TLS_CERT: "cert.pem" }, "TLS_KEY:"],
  [{ TLS_KEY: "key.pem" }, "TLS_CERT:"],
  [{ ...BEHIND_PROXY, TRUST_PROXY: "yes" }, "TRUST_PROXY:"],
  [{ ...BEHIND_PROXY, TRUST_PROXY: "10.0.0.1,10.0.0.0/40" }, "TRUST_PROXY:"],
  [{ ...BEHIND_PROXY, TRUST_PROXY: "0.0.0.0/0" }, "TRUST_PROXY:"],
  [{ MAIL_FROM: "Chairtime" }, "MAIL_FROM:"],
  [{ MAIL_FROM: "a@school.example, b@school.example" }, "MAIL_FROM:"],
  [{ SMTP_URL: "mail.example:587" }, "SMTP_URL:.*$"],
  [
    { SMTP_URL: "smtp://app:12#secret@mail.example" },
    "SMTP_URL: percent-encode",
  ],
  [{ SMTP_URL: `${MAIL}?ignoreTLS=true` }, "SMTP_URL:"],
  [{ SMTP_URL: `${MAIL}?tls.rejectUnauthorized=false` }, "SMTP_URL:"],
  [{ DATABASE_URL: "mysql://app:secret@db.example" }, "DATABASE_URL:"],
  [
    { DATABASE_URL: "postgres://app:secret@db.example:port/x" },
    "DATABASE_URL:",
  ],
  [{ DATABASE_URL: `${DATABASE}?sslmode=disable` }, "DATABASE_URL:"],
  [{ DATABASE_URL: `${DATABASE}?sslmode=no-verify` }, "DATABASE_URL:"],
  [{ DATABASE_URL: `${DATABASE}?sslmode=allow` }, "DATABASE_URL:"],
  [{ DATABASE_URL: `${DATABASE}?sslrootcert=/no/such.pem` }, "DATABASE_URL:"],
  [
    { DATABASE_URL: "postgres://localhost/x?host=db.example&sslmode=disable" },
    "DATABASE_URL:",
  ],
  [{ S3_URL: "https://store.example/photos" }, "S3_ACCESS_KEY, S3_SECRET_KEY:"],
  [KEYS, "S3_URL:"],
  [{ ...KEYS, S3_URL: "https://store.example" }, "S3_URL:"],
  [{ ...KEYS, S3_URL: "http://store.example/photos" }, "S3_URL:"],
  [{ PRIVATE_LINKS: "all" }, "PRIVATE_LINKS:"],
  [{ LOG_LEVEL: "loud" }, "LOG_LEVEL:"],
  [{ REQUESTS_PER_MINUTE: "0" }, "REQUESTS_PER_MINUTE:"],
  [{ NODE_TLS_REJECT_UNAUTHORIZED: "0" }, "NODE_TLS_REJECT_UNAUTHORIZED:"],
  [{ DATA_DIR: join(import.meta.filename, "data") }, "DATA_DIR:"],
])("the settings %j are refused with %s", ([variables, start]) => {
  expect(() => readSettings(variables)).toThrow(new RegExp(`^${start}`));
  expect(() => readSettings(variables)).not.toThrow("secret");
});

test("sample accounts and a quiet log are for this machine alone", () => {
  expect([{}, { HOST: "::1" }, BEHIND_PROXY].map(readSettings)).toMatchObject([
    { allowsSample: true, logLevel: "warn" },
    { allowsSample: true, logLevel: "warn" },
    { allowsSample: false, logLevel: "info" },
  ]);
});

const clientFor = (variables) =>
  new pg.Client(readSettings(variables).databaseUrl);

test.for([
  "",
  "?ssl=0",
  "?sslmode=prefer",
  "?sslmode=require&uselibpqcompat=true",
  "?sslmode=verify-ca",
])(
  "pg checks a remote database's certificate and name, given %j",
  (options) => {
    const { ssl, password } = clientFor({ DATABASE_URL: DATABASE + options });
    expect(ssl).toEqual({});
    expect(password).toBe("secret");
  },
);

test("TLS is not required on this machine, or on a link that is declared private", () => {
  for (const DATABASE_URL of [
    "postgres://localhost/x",
    "postgres://app@/x?host=/run/postgresql",
  ])
    expect(clientFor({ DATABASE_URL }).ssl).toBe(false);
  const remote = { DATABASE_URL: DATABASE, SMTP_URL: MAIL };
  expect(clientFor({ ...remote, PRIVATE_LINKS: "database" }).ssl).toBe(false);
  expect(
    readSettings({ ...remote, PRIVATE_LINKS: "database" }).smtp.requireTls,
  ).toBe(true);
  expect(
    readSettings({
      ...remote,
      ...KEYS,
      S3_URL: "http://store.example/photos",
      PRIVATE_LINKS: "mail, photos",
    }),
  ).toMatchObject({
    smtp: { requireTls: false },
    bucket: { url: "http://store.example/photos" },
    databaseUrl: `${DATABASE}?sslmode=verify-full`,
  });
});

/** Checks a mail server on loopback as strictly as a remote one. */
function checkAsRemote(url, log) {
  const settings = readSettings({ SMTP_URL: MAIL });
  return checkMail({
    settings: { ...settings, smtp: { ...settings.smtp, url } },
    log,
  });
}

test("a mail server without TLS, or with an unknown certificate, stops the start", async () => {
  await expect(checkAsRemote((await startSmtp()).url)).rejects.toThrow(
    /^SMTP_URL: .*STARTTLS.*PRIVATE_LINKS/,
  );
  const { cert, key } = makeCertificate(await tempFolder());
  await expect(
    checkAsRemote((await startSmtp({ cert, key })).url),
  ).rejects.toThrow(/^SMTP_URL: self-signed certificate.*NODE_EXTRA_CA_CERTS/);
  const { url } = await startSmtp({ cert, key, secure: true });
  await expect(checkAsRemote(url.replace("smtp", "smtps"))).rejects.toThrow(
    /^SMTP_URL: self-signed certificate/,
  );
});

test("smtps:// on a port for STARTTLS is explained", async () => {
  const { url } = await startSmtp();
  await expect(checkAsRemote(url.replace("smtp", "smtps"))).rejects.toThrow(
    /^SMTP_URL: that port .* Write smtp:/,
  );
});

test("a wrong mail password stops the start, and a mail server that is down does not", async () => {
  const { url, stop } = await startSmtp({
    allowInsecureAuth: true,
    onAuth: (_, __, done) => done(smtpRefusal(535, "Wrong password")),
  });
  const log = { warn: vi.fn() };
  const settings = readSettings({
    SMTP_URL: url.replace("//", "//app:secret@"),
  });
  await expect(checkMail({ settings, log })).rejects.toThrow(
    /^SMTP_URL: .*Wrong password/,
  );
  await stop();
  await checkMail({ settings, log });
  expect(log.warn).toHaveBeenCalledWith(
    expect.anything(),
    expect.stringMatching(/^SMTP_URL/),
  );
});

test("a photo store that takes no file is named", async () => {
  const S3_URL = `http://127.0.0.1:${await closedPort()}/photos`;
  await expect(
    checkPhotoStore(readSettings({ ...KEYS, S3_URL })),
  ).rejects.toThrow(/^S3_URL: .*ECONNREFUSED/);
  const DATA_DIR = await tempFolder();
  await writeFile(join(DATA_DIR, "photos"), "");
  await expect(checkPhotoStore(readSettings({ DATA_DIR }))).rejects.toThrow(
    /^DATA_DIR: /,
  );
});

test.for(["serve", "backup"])(
  "%s names a database that does not answer, but not its password",
  async (command) => {
    const file =
      command === "backup" ? [join(await tempFolder(), "x.tar")] : [];
    const port = await closedPort();
    expect(
      await runCommand([command, ...file], {
        DATABASE_URL: `postgres://app:secret@127.0.0.1:${port}/chairtime`,
        DATA_DIR: await tempFolder(),
      }),
    ).toEqual({
      exitCode: 1,
      output: `DATABASE_URL: cannot connect (connect ECONNREFUSED 127.0.0.1:${port}).\n`,
    });
  },
);

test("a public server with no mail does not start", async () => {
  expect(
    await runCommand(["serve"], {
      ...BEHIND_PROXY,
      DATA_DIR: await migratedFolder(),
    }),
  ).toEqual({ exitCode: 1, output: expect.stringMatching(/^SMTP_URL: /m) });
});
