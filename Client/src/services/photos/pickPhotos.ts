import { LIMITS } from "@chairtime/contract";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { PickedFile } from "../files/pickedFile";

const SHRUNK_SIDE = 4096;

export interface PickedPhoto {
  /** Also its idempotency key. */
  key: string;
  file: PickedFile;
  caption: string;
}

/** Converts HEIC and shrinks a picture past the limit. What the device cannot decode goes as it is, and the server names the format. */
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

/** The system's own library picker needs no permission; the camera does. */
export async function pickPhotos(
  source: "camera" | "library",
): Promise<PickedPhoto[] | "denied"> {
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
  // A name can lie, and the server goes by the bytes. This only spares the wait where the type is plainly wrong.
  if (
    assets?.some(
      ({ mimeType }) => mimeType && !/jpe?g|png|hei[cf]/i.test(mimeType),
    )
  )
    throw new Error("Not a JPEG or PNG.");
  const photos: PickedPhoto[] = [];
  for (const asset of assets ?? [])
    photos.push({
      key: randomUUID(),
      file: await fitToUpload(asset),
      caption: "",
    });
  return photos;
}
