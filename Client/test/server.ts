import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { promisify } from "node:util";

const COMMAND = join(__dirname, "../../Server/dist/cli/chairtime.js");

export interface Server {
  url: string;
  mailFolder: string;
  /** Of everyone in the sample school. */
  password: string;
}

/** Runs the built `chairtime` command on a free port, and reads from its output what a user would. */
export async function startServer(
  command: "stand-in" | "start" | "serve",
  settings: { DATA_DIR?: string } = {},
): Promise<{ server: Server; stop(): Promise<void> }> {
  const child = spawn(process.execPath, [COMMAND, command], {
    // Nothing else is inherited, so a developer's own database and mail server stay out of reach.
    env: { PATH: process.env.PATH, PORT: "0", ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const server = await new Promise<Server>((resolve, reject) => {
    let output = "";
    child.stdout.on("data", (chunk) => {
      output += chunk;
      const [, mailFolder, url] =
        /mail is written to (.+)[^]*running at (\S+)\/app\//.exec(output) ?? [];
      const [, password = ""] = /admin@\S+ +(\S+)\n/.exec(output) ?? [];
      if (mailFolder && url && (password || command === "serve"))
        resolve({ url, mailFolder, password });
    });
    exited.then(
      () => reject(new Error(`The server stopped:\n${output}`)),
      reject,
    );
  });
  return {
    server,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** Runs `chairtime create-school`, and returns the invitation link that it prints. */
export async function createSchool(
  DATA_DIR: string,
  options: Record<string, string>,
): Promise<URL> {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [COMMAND, "create-school", ...flags],
    { env: { PATH: process.env.PATH, DATA_DIR } },
  );
  return new URL(/^http\S+/m.exec(stdout)![0]);
}
