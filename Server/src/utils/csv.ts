import { stringify } from "csv-stringify/sync";

/** For Excel: the byte order mark makes it read UTF-8, and text that looks like a formula stays text. */
export function toCsv<Row extends object>(
  rows: Row[],
  headers: Partial<Record<keyof Row, string>>,
): string {
  return stringify(rows, {
    columns: headers as Record<string, string>,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    quoted_match: /[\r\n]/,
  });
}
