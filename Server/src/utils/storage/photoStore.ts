import { randomUUID } from "node:crypto";
import type { Settings } from "../../config/settings";
import { OperatorError, reasonFor } from "../operatorError";
import { bucketShelf } from "./bucketShelf";
import { folderShelf } from "./folderShelf";
import type { Shelf } from "./shelf";

const PREFIX = "photos/";
const SIZES = ["picture", "thumbnail"] as const;
export type PhotoSize = (typeof SIZES)[number];

function shelfOf({ bucket, dataDir }: Settings): Shelf {
  return bucket ? bucketShelf(bucket) : folderShelf(dataDir);
}

function keyOf(id: string, size: PhotoSize): string {
  return `${PREFIX}${id.slice(0, 2)}/${id}.${size}`;
}

/** Stored before it returns, so that no record is committed ahead of its files. */
export async function putPhoto(
  settings: Settings,
  id: string,
  files: Record<PhotoSize, Uint8Array>,
): Promise<void> {
  const shelf = shelfOf(settings);
  // In turn, so that nothing is still being written when a failure is cleaned up.
  for (const size of SIZES) await shelf.put(keyOf(id, size), files[size]);
}

export function getPhoto(
  settings: Settings,
  id: string,
  size: PhotoSize,
): Promise<Uint8Array> {
  return shelfOf(settings).get(keyOf(id, size));
}

export async function deletePhoto(
  settings: Settings,
  id: string,
): Promise<void> {
  const shelf = shelfOf(settings);
  await Promise.all(SIZES.map((size) => shelf.delete(keyOf(id, size))));
}

/** The id of every stored picture, in no set order. */
export async function* listPhotos(settings: Settings): AsyncIterable<string> {
  for await (const key of shelfOf(settings).keysUnder(PREFIX)) {
    const [, id] = /([\da-f-]{36})\.picture$/.exec(key) ?? [];
    if (id) yield id;
  }
}

/** Writes, reads and removes a file, so that a wrong setting shows at the start and not at the first upload. */
export async function checkPhotoStore(settings: Settings): Promise<void> {
  const [shelf, key] = [shelfOf(settings), `${PREFIX}check-${randomUUID()}`];
  try {
    await shelf.put(key, new Uint8Array());
    await shelf.get(key);
    await shelf.delete(key);
  } catch (error) {
    throw new OperatorError(
      settings.bucket
        ? `S3_URL: photos cannot be stored there (${reasonFor(error)}). Check the bucket, S3_ACCESS_KEY, S3_SECRET_KEY and S3_REGION.`
        : `DATA_DIR: photos cannot be stored there (${reasonFor(error)}).`,
    );
  }
}
