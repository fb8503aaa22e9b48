import { isUtf8 } from "node:buffer";
import { execFile, type ExecFileException } from "node:child_process";
import { promisify } from "node:util";
import { LIMITS } from "@chairtime/contract";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { fileTypeFromBuffer } from "file-type";
import Papa from "papaparse";
import { WORKBOOK_READER } from "../../config/paths";
import { type Problem, refused } from "../problem";
import { inTurns } from "../turns";

const DELIMITERS = [",", ";", "\t", "|"];
const WORKBOOK_MS = 60_000;
const DAMAGED_EXIT = 2;

const workbookTurn = inTurns(1);

/** A reading of the file, which gives its first `limit` rows of text. */
export type Table = (limit: number) => string[][];

export function unreadable(detail: string): Problem {
  return refused("unreadable", detail, "file");
}

function tooLarge(): Problem {
  return unreadable(
    `A file holds at most ${LIMITS.importCells.toLocaleString("en-US")} cells, empty ones included, and ${LIMITS.unpackedSheetBytes / 2 ** 20} MB when unpacked. Copy just the rows to import into a new file.`,
  );
}

/**
 * A tiny workbook can name a cell a million rows down, or lie about its sizes, and the library would
 * fill the memory. So it runs in a process of its own, which can run out of memory or time alone.
 */
async function workbookTables(bytes: Uint8Array): Promise<Table[]> {
  const { stdout } = await workbookTurn(() => {
    const reading = promisify(execFile)(
      process.execPath,
      [
        "--max-old-space-size=256",
        WORKBOOK_READER,
        String(LIMITS.unpackedSheetBytes),
        String(LIMITS.importCells),
      ],
      { env: {}, timeout: WORKBOOK_MS, maxBuffer: 2 * LIMITS.uploadBytes },
    );
    // A reader that ends early closes the pipe, and its exit tells why.
    reading.child.stdin?.on("error", () => undefined).end(bytes);
    return reading;
  }).catch((error: ExecFileException) => {
    if (error.syscall) throw error;
    throw error.code === DAMAGED_EXIT
      ? unreadable(
          "This workbook cannot be read. Save it again as .xlsx or CSV.",
        )
      : tooLarge();
  });
  return (JSON.parse(stdout) as string[][][]).map(
    (rows) => (limit) => rows.slice(0, limit),
  );
}

function occursMoreThan(times: number, mark: RegExp, text: string): boolean {
  let count = 0;
  while (mark.test(text)) if (++count > times) return true;
  return false;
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
  );
  if (
    occursMoreThan(LIMITS.importCells, /[,;\t|\n]|\r\n?/g, text) ||
    occursMoreThan(2 * LIMITS.importCells, /"/g, text)
  )
    throw tooLarge();
  const lines = text.replace(/\r\n?/g, "\n");
  return DELIMITERS.map((delimiter) => textTable(lines, delimiter));
}
