import { crc32 } from "node:zlib";
import { LIMITS } from "@chairtime/contract";
import { strToU8, unzipSync, zipSync } from "fflate";
import { plainPicture, workbook } from "./files";

const SHEET = "xl/worksheets/sheet1.xml";

export function cell(address, text) {
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

/** A workbook whose sheet holds this XML under the headings of a procedure list. */
export async function workbookWith(rows) {
  const headings = `<row r="1">${cell("A1", "Code")}${cell("B1", "Description")}</row>`;
  return Buffer.from(
    zipSync(
      {
        ...unzipSync(await workbook([[{ value: "replaced" }]])),
        [SHEET]: strToU8(
          `<worksheet><sheetData>${headings}${rows}</sheetData></worksheet>`,
        ),
      },
      { level: 1 },
    ),
  );
}

/** The same archive, with an index that gives the sheet's size as 100 bytes. */
export function understated(archive) {
  const copy = Buffer.from(archive);
  copy.writeUInt32LE(100, copy.lastIndexOf(SHEET) - 22);
  return copy;
}

export function filledWith(text) {
  return Buffer.alloc(LIMITS.uploadBytes, text);
}

/** A small JPEG whose header claims this size. */
export async function jpegClaiming(width, height) {
  const bytes = await plainPicture().jpeg().toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

/** A small PNG in 16-bit colour whose header claims this size. */
export async function deepPngClaiming(width, height) {
  const bytes = await plainPicture().toColourspace("rgb16").png().toBuffer();
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}
