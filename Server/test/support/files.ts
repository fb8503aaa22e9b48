import Papa from "papaparse";
import sharp from "sharp";
import writeWorkbook from "write-excel-file/node";

export function plainPicture(width = 8, height = 6) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

export function csv(...lines) {
  return Buffer.from(lines.map((line) => `${line}\r\n`).join(""));
}

/** An .xlsx file with a sheet for each list of rows. */
export function workbook(...sheets) {
  return writeWorkbook(sheets.map((data) => ({ data }))).toBuffer();
}

/** The rows of an export, by heading. */
export function rowsIn(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
