import { isUtf8 } from "node:buffer";
import { LIMITS } from "@chairtime/contract";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { unzipSync } from "fflate";
import { fileTypeFromBuffer } from "file-type";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/node";
import { type Problem, refused } from "../problem";

const DELIMITERS = [",", ";", "\t", "|"];

/** A reading of the file, which gives its first `limit` rows of text. */
export type Table = (limit: number) => string[][];

export function unreadable(detail: string): Problem {
  return refused("unreadable", detail, "file");
}

async function workbookTables(bytes: Uint8Array): Promise<Table[]> {
  let unpacked = 0;
  try {
    // Only adds up the sizes in the archive's index; nothing is unpacked.
    unzipSync(bytes, {
      filter: ({ originalSize }) => (unpacked += originalSize) < 0,
    });
    if (unpacked <= LIMITS.unpackedSheetBytes) {
      return (await readWorkbook(Buffer.from(bytes))).map(
        ({ data }) =>
          (limit) =>
            data
              .slice(0, limit)
              .map((row) =>
                row.map((cell) =>
                  cell instanceof Date
                    ? cell.toISOString().slice(0, 10)
                    : String(cell ?? ""),
                ),
              ),
      );
    }
  } catch {
    throw unreadable(
      "This workbook cannot be read. Save it again as .xlsx or CSV.",
    );
  }
  throw unreadable(
    "This workbook is larger than 100 MB when unpacked. Save the sheet as CSV.",
  );
}

function textTable(text: string, delimiter: string): Table {
  return (limit) => {
    const { data, errors } = Papa.parse<string[]>(text, {
      delimiter,
      preview: limit,
    });
    // An open quote would swallow every row after it.
    const open =
      limit > LIMITS.importRows &&
      errors.find(({ code }) => code === "MissingQuotes");
    if (open)
      throw unreadable(
        `Line ${(open.row ?? 0) + 1} opens a quotation mark that never closes.`,
      );
    return data;
  };
}

/** Each sheet of a workbook, or a text file read with each separator. The caller takes the one that has its headings. */
export async function readTables(bytes: Uint8Array): Promise<Table[]> {
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext;
  if (type === "xlsx" || type === "xlsm" || type === "zip")
    return workbookTables(bytes);
  if (type && ["cfb", "ods", "pdf", "docx", "png", "jpg"].includes(type))
    throw unreadable(
      `This is ${type === "cfb" ? "an old or protected Excel" : `a ${type.toUpperCase()}`} file. Save it as .xlsx or CSV.`,
    );
  const text = legacyHookDecode(
    bytes,
    isUtf8(bytes) ? "utf-8" : "windows-1252",
  ).replace(/\r\n?/g, "\n");
  return DELIMITERS.map((delimiter) => textTable(text, delimiter));
}
