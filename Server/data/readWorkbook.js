// Run by utils/sheets/readTables.ts: reads an .xlsx file from standard input, and prints its sheets as JSON rows of text.
import { buffer } from "node:stream/consumers";
import { unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";

const [DAMAGED, TOO_LARGE] = [2, 3];
const [maxBytes, maxCells] = process.argv.slice(2).map(Number);

function textOf(cell) {
  return cell instanceof Date
    ? cell.toISOString().slice(0, 10)
    : String(cell ?? "");
}

/** The library reads a cell such as #N/A as empty. Marked as text, it shows. */
function withErrorsAsText(xml) {
  return Buffer.from(
    Buffer.from(xml)
      .toString("latin1")
      .replace(/(<(?:\w+:)?c [^<>]*\bt=["'])e\b/g, "$1str"),
    "latin1",
  );
}

try {
  let unpacked = 0;
  // Unpacking by the archive's index stops each part at its stated size. The library would trust other headers.
  const parts = unzipSync(await buffer(process.stdin), {
    filter({ name, size, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      return unpacked <= maxBytes || process.exit(TOO_LARGE);
    },
  });
  for (const name in parts) parts[name] = withErrorsAsText(parts[name]);
  const { buffer: repacked } = zipSync(parts, { level: 0 });
  const sheets = (await readWorkbook(Buffer.from(repacked))).map(
    ({ data }) => data,
  );
  if (sheets.flat().reduce((cells, row) => cells + row.length, 0) > maxCells)
    process.exit(TOO_LARGE);
  process.stdout.write(
    JSON.stringify(sheets.map((rows) => rows.map((row) => row.map(textOf)))),
  );
} catch {
  process.exit(DAMAGED);
}
