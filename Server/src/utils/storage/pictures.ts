import { LIMITS } from "@chairtime/contract";
import { fileTypeFromBuffer } from "file-type";
import sharp, { type Sharp } from "sharp";
import { refused } from "../problem";
import { inTurns } from "../turns";

const THUMBNAIL_SIDE = 360;

// Each upload is seen once, so caching would only hold memory.
sharp.cache(false);
// A small file can hold a picture that takes hundreds of megabytes to decode.
const decodingTurn = inTurns(2);

export interface CleanPicture {
  mime: string;
  width: number;
  height: number;
  picture: Buffer;
  thumbnail: Buffer;
}

async function reencode(bytes: Uint8Array): Promise<CleanPicture> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type?.ext !== "jpg" && type?.ext !== "png")
    throw refused(
      "wrong_type",
      `${type ? `This is a ${type.ext.toUpperCase()} file.` : "This is not a picture."} Use a JPEG or PNG.`,
      "file",
    );
  const damaged = (): never => {
    throw refused(
      "damaged",
      "This picture is damaged and cannot be read.",
      "file",
    );
  };

  const { width, height, depth, channels } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(damaged);
  // Colour in 16 bits takes twice the memory.
  const mostPixels =
    LIMITS.picturePixels / (depth === "ushort" && channels > 2 ? 2 : 1);
  if (width * height > mostPixels)
    throw refused(
      "too_many_pixels",
      `This picture is ${width} × ${height} pixels. The limit is ${mostPixels / 1e6} megapixels.`,
      "file",
    );

  const upright = (): Sharp =>
    sharp(bytes, { autoOrient: true, failOn: "error" });
  // A 16-bit radiograph keeps its depth.
  const png = (): Sharp =>
    (depth === "ushort"
      ? upright().toColourspace(channels < 3 ? "grey16" : "rgb16")
      : upright()
    ).png();
  const { data, info } = await (
    type.ext === "png" ? png() : upright().jpeg({ quality: 92 })
  )
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const thumbnail = await upright()
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer()
    .catch(damaged);
  return {
    mime: type.mime,
    width: info.width,
    height: info.height,
    picture: data,
    thumbnail,
  };
}

/** Decodes and encodes again, upright, which leaves every kind of metadata behind. */
export function cleanPicture(bytes: Uint8Array): Promise<CleanPicture> {
  return decodingTurn(() => reencode(bytes));
}
