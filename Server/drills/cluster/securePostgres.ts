import { chown, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";

export async function queryOnce(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** Makes a running throw-away server take connections over TLS alone. */
export async function requireTlsOn(url: string, { cert, key }) {
  const [{ data_directory: data }] = await queryOnce(
    url,
    "show data_directory",
  );
  const { uid, gid } = await stat(data);
  await queryOnce(url, "alter system set ssl = on");
  const files = {
    "server.crt": cert,
    "server.key": key,
    "pg_hba.conf": "hostssl all all 127.0.0.1/32 trust\n",
  };
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(data, name), content, { mode: 0o600 });
    await chown(join(data, name), uid, gid);
  }
  await queryOnce(url, "select pg_reload_conf()");
}
