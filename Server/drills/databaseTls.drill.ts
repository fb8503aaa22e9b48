import { expect, test } from "vitest";
import { openDriver } from "../src/config/database";
import { openServices } from "../src/config/services";
import { readSettings } from "../src/config/settings";
import { makeCertificate } from "../test/support/certificates";
import { tempFolder } from "../test/support/process";
import { queryOnce, requireTlsOn } from "./cluster/securePostgres";
import { ownPostgres } from "./support";

/** Opens a server on loopback with the options that a remote one is given. */
async function openAsRemote(url, options = "") {
  const settings = readSettings({
    DATABASE_URL: `postgres://db.example/x${options}`,
  });
  const databaseUrl = url + new URL(settings.databaseUrl).search;
  const services = await openServices(
    settings,
    await openDriver({ ...settings, databaseUrl }),
  );
  return services.driver
    .query("select ssl from pg_stat_ssl where pid = pg_backend_pid()", [])
    .finally(() => services.close());
}

test("a remote database must speak TLS, with a known certificate in its own name", async () => {
  const folder = await tempFolder();
  const [url, misnamedUrl] = [
    (await ownPostgres()).url,
    (await ownPostgres()).url,
  ];
  await expect(openAsRemote(url)).rejects.toThrow(
    /^DATABASE_URL: .*does not support SSL.*PRIVATE_LINKS/,
  );

  const [own, misnamed] = [
    makeCertificate(folder),
    makeCertificate(folder, "DNS:other.example"),
  ];
  await requireTlsOn(url, own);
  await requireTlsOn(misnamedUrl, misnamed);
  await expect(openAsRemote(url, "?sslmode=require")).rejects.toThrow(
    /^DATABASE_URL: .*self-signed/,
  );
  await expect(
    openAsRemote(
      misnamedUrl,
      `?sslmode=verify-ca&sslrootcert=${misnamed.certFile}`,
    ),
  ).rejects.toThrow(/^DATABASE_URL: .*does not match/);
  expect(await openAsRemote(url, `?sslrootcert=${own.certFile}`)).toEqual([
    { ssl: true },
  ]);
});

test("a database that is missing, or is not the user's own, is named", async () => {
  const { url } = await ownPostgres();
  await queryOnce(url, "create role app login");
  await queryOnce(url, "create database own owner app");
  async function open(database) {
    const settings = readSettings({
      DATABASE_URL: `postgres://app@${new URL(url).host}/${database}`,
    });
    await (await openServices(settings, await openDriver(settings))).close();
  }
  await expect(open("none")).rejects.toThrow(/^DATABASE_URL: .*does not exist/);
  await expect(open("postgres")).rejects.toThrow(
    /^DATABASE_URL: permission denied/,
  );
  await open("own");
});
