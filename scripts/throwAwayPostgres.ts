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

export function freePort(): Promise<number> {
  return new Promise((resolve) => {
    const probe = createServer().listen(0, "127.0.0.1", () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

export interface ThrowAwayPostgres {
  url: string;
  running(): boolean;
  start(): void;
  stop(mode: "fast" | "immediate"): void;
  /** Stops it, and deletes its data. */
  remove(): void;
}

/** Starts a server on loopback, with its data in a new folder under `parent`. */
export async function createPostgres(
  binaries: string,
  settings: string[] = [],
  parent = tmpdir(),
): Promise<ThrowAwayPostgres> {
  const data = mkdtempSync(join(parent, "chairtime-postgres-"));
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
  const flags = options.map((option) => `-c ${option}`).join(" ");
  const postgres: ThrowAwayPostgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    running: () => existsSync(join(data, "postmaster.pid")),
    start: () =>
      run("pg_ctl", "-w", "-l", join(data, "log"), "-o", flags, "start"),
    stop: (mode) => run("pg_ctl", "-m", mode, "stop"),
    remove() {
      if (postgres.running()) postgres.stop("immediate");
      rmSync(data, { recursive: true, force: true });
    },
  };
  postgres.start();
  return postgres;
}

/** Starts a server that goes, with its data, when this process ends. Returns its address. */
export async function startPostgres(
  binaries: string,
  settings: string[] = [],
): Promise<string> {
  const { url, remove } = await createPostgres(binaries, settings);
  process.on("exit", remove);
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => process.exit(1));
  return url;
}
