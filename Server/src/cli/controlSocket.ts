import { once } from "node:events";
import { chmodSync, mkdirSync, rmSync } from "node:fs";
import { mkdtemp, rm, symlink } from "node:fs/promises";
import {
  createServer,
  type IncomingMessage,
  request,
  type ServerResponse,
} from "node:http";
import { connect, type Socket } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Writable } from "node:stream";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import type { Services } from "../config/services";
import { OperatorError } from "../utils/operatorError";
import { explain } from "./explain";
import type { Operation } from "./operation";

// Only one process can open the embedded database, so a running server does the operator's work itself.
// It is asked over HTTP, on a socket in a folder that only the data's owner can enter.

const LONGEST_SOCKET_PATH = 100;
/** A backup holds the database, so a command that stops reading must not hold it for ever. */
const STALLED_MS = 15_000;

function folderIn(dataDir: string): string {
  return join(dataDir, "control");
}

/** A socket's path must be short. In a deep folder it is reached through a link. */
async function withSocketPath<T>(
  dataDir: string,
  use: (path: string) => Promise<T>,
): Promise<T> {
  const path = join(folderIn(dataDir), "socket");
  if (process.platform === "win32") return use(join("\\\\?\\pipe", path));
  if (Buffer.byteLength(path) <= LONGEST_SOCKET_PATH) return use(path);
  const scratch = await mkdtemp(join(tmpdir(), "chairtime-"));
  try {
    await symlink(folderIn(dataDir), join(scratch, "control"));
    return await use(join(scratch, "control", "socket"));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** The caller holds the embedded database, so any socket already there is a dead server's. */
export async function serveOperations(
  services: Services,
  operations: Record<string, Operation>,
): Promise<void> {
  const { settings, driver } = services;
  const site = { settings, driver, services: () => Promise.resolve(services) };

  async function perform(
    asked: IncomingMessage,
    reply: ServerResponse,
  ): Promise<string> {
    const operation = operations[asked.url?.slice(1) ?? ""];
    if (!operation)
      throw new OperatorError("The running server has no such command.");
    return operation(site, await json(asked), reply);
  }

  const server = createServer((asked, reply) => {
    reply.on("timeout", () => reply.writableNeedDrain && reply.destroy());
    reply.setTimeout(STALLED_MS).flushHeaders();
    // The outcome is known only after the output, so it follows as a trailer.
    void perform(asked, reply)
      .then(
        (message) => ({ done: encodeURIComponent(message) }),
        (error: unknown) => ({ failed: encodeURIComponent(explain(error)) }),
      )
      .then((outcome) => (reply.addTrailers(outcome), reply.end()));
  }).unref();

  const folder = folderIn(settings.dataDir);
  mkdirSync(folder, { recursive: true });
  chmodSync(folder, 0o700);
  rmSync(join(folder, "socket"), { force: true });
  await withSocketPath(settings.dataDir, (path) =>
    once(server.listen(path), "listening"),
  );
}

/** Gives nothing if no server is listening there. */
export function reachServer(dataDir: string): Promise<Socket | undefined> {
  return withSocketPath(dataDir, async (path) => {
    const socket = connect(path);
    return once(socket, "connect").then(
      () => socket,
      () => undefined,
    );
  });
}

export async function askServer(
  socket: Socket,
  name: string,
  options: unknown,
  output: Writable,
): Promise<string> {
  const asked = request({
    method: "POST",
    path: `/${name}`,
    createConnection: () => socket,
    maxHeaderSize: 1024 * 1024,
  }).end(JSON.stringify(options));
  try {
    const [reply] = (await once(asked, "response")) as [IncomingMessage];
    await pipeline(reply, output, { end: false });
    const { done, failed = "" } = reply.trailers;
    if (done === undefined) throw new OperatorError(decodeURIComponent(failed));
    return decodeURIComponent(done);
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === "ECONNRESET"
      ? new OperatorError(
          "The server broke off before the command had finished.",
        )
      : error;
  }
}
