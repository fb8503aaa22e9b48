import { mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Settings } from "../../config/settings";

const SIZES = ["picture", "thumbnail"] as const;
export type PhotoSize = (typeof SIZES)[number];

function pathOf({ dataDir }: Settings, id: string, size: PhotoSize): string {
  return join(dataDir, "photos", id.slice(0, 2), `${id}.${size}`);
}

/** On disk before it returns, so that no record is committed ahead of its files. */
export async function putPhoto(
  settings: Settings,
  id: string,
  files: Record<PhotoSize, Uint8Array>,
): Promise<void> {
  const folder = dirname(pathOf(settings, id, "picture"));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await Promise.all(
    SIZES.map((size) =>
      writeFile(pathOf(settings, id, size), files[size], {
        mode: 0o600,
        flush: true,
      }),
    ),
  );
  if (process.platform === "win32") return;
  const entries = await open(folder);
  await entries.sync().finally(() => entries.close());
}

export function getPhoto(
  settings: Settings,
  id: string,
  size: PhotoSize,
): Promise<Uint8Array> {
  return readFile(pathOf(settings, id, size));
}

export async function deletePhoto(
  settings: Settings,
  id: string,
): Promise<void> {
  await Promise.all(
    SIZES.map((size) => rm(pathOf(settings, id, size), { force: true })),
  );
}
