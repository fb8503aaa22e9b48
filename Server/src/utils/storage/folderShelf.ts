import { existsSync } from "node:fs";
import {
  mkdir,
  open,
  readdir,
  readFile,
  rm,
  writeFile,
} from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Shelf } from "./shelf";

async function syncFolder(folder: string): Promise<void> {
  if (process.platform === "win32") return;
  const entries = await open(folder);
  await entries.sync().finally(() => entries.close());
}

export function folderShelf(root: string): Shelf {
  async function* keysUnder(prefix: string): AsyncIterable<string> {
    const folder = join(root, prefix);
    if (!existsSync(folder)) return;
    for (const entry of await readdir(folder, { withFileTypes: true }))
      if (entry.isDirectory()) yield* keysUnder(`${prefix}${entry.name}/`);
      else yield prefix + entry.name;
  }

  return {
    async put(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { mode: 0o600, flush: true });
      await syncFolder(dirname(path));
    },
    get: (key) => readFile(join(root, key)),
    delete: (key) => rm(join(root, key), { force: true }),
    keysUnder,
  };
}
