import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createWriteStream, rmSync } from "node:fs";
import { open, rename } from "node:fs/promises";
import { dirname } from "node:path";
import type { Writable } from "node:stream";
import { finished } from "node:stream/promises";

/** The file is its owner's alone, and has its name only once all of it is on the disk. */
export async function writePrivateFile<T>(
  path: string,
  fill: (output: Writable) => Promise<T>,
): Promise<T> {
  const partial = `${path}.${randomBytes(4).toString("hex")}.partial`;
  process.on("exit", () => rmSync(partial, { force: true }));
  // A signal's default would skip the line above.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => process.exit(1));

  const output = createWriteStream(partial, {
    flags: "wx",
    mode: 0o600,
    flush: true,
    highWaterMark: 1024 * 1024,
  });
  await once(output, "open");
  const [result] = await Promise.all([
    fill(output).then((filled) => (output.end(), filled)),
    finished(output),
  ]);
  await rename(partial, path);
  if (process.platform !== "win32") {
    const folder = await open(dirname(path));
    await folder.sync().finally(() => folder.close());
  }
  return result;
}
