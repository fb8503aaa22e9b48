import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { OWN_SCRATCH } from "./scratchFiles";

export function readBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Reads a picked file, and deletes the picker's unencrypted copy. */
export async function takeBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  if (uri.startsWith(Paths.cache.uri)) file.delete();
  return bytes;
}

/** The system's uploader and image view take only files. This one lasts as long as `borrow` does. */
export async function lendAsFile<Result>(
  bytes: Uint8Array,
  borrow: (uri: string) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, OWN_SCRATCH, `${randomUUID()}.jpg`);
  try {
    file.create({ intermediates: true });
    file.write(bytes);
    return await borrow(file.uri);
  } finally {
    if (file.exists) file.delete();
  }
}
