import { LIMITS } from "@chairtime/contract";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { t } from "../../translations/i18n";
import { readBytes } from "../files/fileBytes";
import type { PickedFile } from "../files/pickedFile";

const SHRUNK_SIDE = 4096;
const JPEG_START = [0xff, 0xd8, 0xff];
const PNG_START = [0x89, 0x50, 0x4e, 0x47];

export interface PickedPhoto {
  /** Also its idempotency key. */
  key: string;
  file: PickedFile;
  caption: string;
}

/** Converts HEIC and shrinks a picture past the limit. What the device cannot decode stays as it is. */
async function fitToUpload({
  uri,
  fileName,
  mimeType = "",
  fileSize = 0,
  width,
  height,
}: ImagePickerAsset): Promise<PickedFile> {
  const name = fileName ?? "photo.jpg";
  const needsWork = /hei[cf]/i.test(mimeType) || fileSize > LIMITS.uploadBytes;
  // An unreadable picture is 0 wide on iOS and in a browser, and -1 on Android.
  if (!needsWork || width <= 0 || width * height > 4 * LIMITS.picturePixels)
    return { uri, name };
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > SHRUNK_SIDE)
    editing.resize(
      width >= height ? { width: SHRUNK_SIDE } : { height: SHRUNK_SIDE },
    );
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
  });
  // Each holds the decoded pixels, which twenty photos would pile up until the next garbage collection.
  editing.release();
  image.release();
  return { uri: saved.uri, name };
}

/** By the bytes, since a name can lie, and a draft's photo may not meet the server for hours. */
async function refusalOf({ uri, name }: PickedFile): Promise<string | null> {
  const bytes = await readBytes(uri);
  const startsWith = (start: number[]): boolean =>
    start.every((byte, index) => bytes[index] === byte);
  if (![JPEG_START, PNG_START].some(startsWith))
    return t("{{name}} was left out. It is not a JPEG or PNG.", { name });
  return bytes.length > LIMITS.uploadBytes
    ? t("{{name}} was left out. It is larger than 10 MB.", { name })
    : null;
}

/** The system's own library picker needs no permission; the camera does. */
export async function pickPhotos(
  source: "camera" | "library",
): Promise<{ photos: PickedPhoto[]; refusals: string[] } | "denied"> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
    return "denied";
  const options = { mediaTypes: "images", quality: 1 } as const;
  const { assets } = await (source === "camera"
    ? launchCameraAsync(options)
    : launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: true,
        selectionLimit: 20,
      }));
  const photos: PickedPhoto[] = [];
  const refusals: string[] = [];
  for (const asset of assets ?? []) {
    const file = await fitToUpload(asset);
    const refusal = await refusalOf(file);
    if (refusal) refusals.push(refusal);
    else photos.push({ key: randomUUID(), file, caption: "" });
  }
  return { photos, refusals };
}
