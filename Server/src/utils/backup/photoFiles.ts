import type { Settings } from "../../config/settings";
import { getPhoto, type PhotoSize } from "../storage/photoStore";

export type PhotoFiles = Record<PhotoSize, Uint8Array>;

/** Gives nothing if either file is not in the store. */
export async function readPhotoFiles(
  settings: Settings,
  id: string,
): Promise<PhotoFiles | undefined> {
  try {
    const [picture, thumbnail] = await Promise.all([
      getPhoto(settings, id, "picture"),
      getPhoto(settings, id, "thumbnail"),
    ]);
    return { picture, thumbnail };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined;
    throw error;
  }
}
