import { execFileSync } from "node:child_process";
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
} from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { findProgram } from "./tools";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** The folder with initdb, pg_ctl and pgbench. Debian keeps it off the PATH. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) =>
        join(DEBIAN_VERSIONS, version, "bin"),
      )
    : [];
  const initdb = findProgram(["initdb"], debian);
  return initdb && dirname(realpathSync(initdb));
}

function freePort(): Promise<number> {
  return new Promise((resolve) => {
    const probe = createServer().listen(0, "127.0.0.1", () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

/** Starts a server on loopback that goes, with its data, when this process ends. Returns its address. */
export async function startPostgres(
  binaries: string,
  settings: string[] = [],
): Promise<string> {
  const data = mkdtempSync(join(tmpdir(), "chairtime-postgres-"));
  // PostgreSQL refuses to run as root.
  const asOwner =
    process.getuid?.() === 0 ? ["runuser", "-u", "postgres", "--"] : [];
  if (asOwner.length > 0) execFileSync("chown", ["postgres", data]);
  const run = (program: string, ...options: string[]): void => {
    const [command = "", ...rest] = [
      ...asOwner,
      join(binaries, program),
      "-D",
      data,
      ...options,
    ];
    execFileSync(command, rest, {
      cwd: data,
      stdio: ["ignore", "ignore", "inherit"],
    });
  };

  const port = await freePort();
  run(
    "initdb",
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--locale=C.UTF-8",
    "--no-sync",
  );
  const options = [
    `port=${port}`,
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=''",
    ...settings,
  ];
  run(
    "pg_ctl",
    "-w",
    "-l",
    join(data, "log"),
    "-o",
    options.map((option) => `-c ${option}`).join(" "),
    "start",
  );
  process.on("exit", () => {
    run("pg_ctl", "-m", "immediate", "stop");
    rmSync(data, { recursive: true, force: true });
  });
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => process.exit(1));
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}
