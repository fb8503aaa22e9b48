import { type ImportColumn, LIMITS } from "@chairtime/contract";
import {
  readTables,
  type Table,
  unreadable,
} from "../../utils/sheets/readTables";

const TITLE_ROWS = 30;
/** As in Excel. Each column has a lower limit of its own, which gives a better message. */
const LONGEST_CELL = 32_767;
const FORMULA_ERROR =
  /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!)$/;
/** Leaves room for a blank row after every row. */
const ROWS_READ = 2 * (LIMITS.importRows + TITLE_ROWS);

export interface Row<Field extends string> {
  line: number;
  cells: Record<Field, string>;
}

export interface Sheet<Field extends string> {
  rows: Row<Field>[];
  /** Each field's heading as the file spells it. */
  headings: Partial<Record<Field, string>>;
  ignored: string[];
}

function plain(heading: string): string {
  return heading.toLowerCase().replace(/\([^()]*\)|[^a-z0-9]/g, "");
}

/** A column formatted as numbers saves 14 as "14.0". Three zeros could be a thousand, and stay. */
export function withoutZeroDecimals(cell: string): string {
  return cell.replace(/^(\d+)[.,]0{1,2}$/, "$1");
}

function cellFault(cell: string): string | undefined {
  if (cell.length > LONGEST_CELL)
    return `This cell has more than ${LONGEST_CELL.toLocaleString("en-US")} characters.`;
  if (FORMULA_ERROR.test(cell))
    return `A formula gave ${cell}. Correct it, or empty the cell.`;
  return undefined;
}

/** Finds the heading row among title rows, and gives the rows under it by field. */
export async function readRows<Field extends string>(
  file: Uint8Array,
  columns: Record<Field, ImportColumn>,
): Promise<Sheet<Field>> {
  const fields = Object.keys(columns) as Field[];
  const spellings = new Map(
    fields.flatMap((field) =>
      [field, columns[field].heading, ...(columns[field].aliases ?? [])].map(
        (name) => [plain(name), field],
      ),
    ),
  );

  let best:
    | {
        table: Table;
        at: number;
        names: string[];
        named: (Field | undefined)[];
        missing: Field[];
        score: number;
      }
    | undefined;
  for (const table of await readTables(file)) {
    table(TITLE_ROWS).forEach((names, at) => {
      const named = names.map((name) =>
        spellings.get(plain(name.slice(0, 200))),
      );
      const missing = fields.filter(
        (field) => columns[field].required && !named.includes(field),
      );
      const score =
        new Set(named.filter(Boolean)).size - missing.length * fields.length;
      if (!best || score > best.score)
        best = { table, at, names, named, missing, score };
    });
  }
  if (!best) throw unreadable("This file has no rows.");
  const { table, at, names, named, missing } = best;
  if (missing.length > 0)
    throw unreadable(
      `No column is headed ${missing.map((field) => `"${columns[field].heading}"`).join(" or ")}. The template shows the headings.`,
    );
  const twice = named.findIndex(
    (field, index) => field && named.indexOf(field) !== index,
  );
  if (twice >= 0)
    throw unreadable(
      `"${names[named.indexOf(named[twice])]}" and "${names[twice]}" mean the same column. Remove or rename one.`,
    );

  const all = table(ROWS_READ + 1);
  const repeatedHeadings = names.join();
  const rows = all
    .map((cells, index) => ({ line: index + 1, cells }))
    .slice(at + 1)
    .filter(
      ({ cells }) =>
        cells.some((cell, index) => named[index] && cell.trim()) &&
        cells.join() !== repeatedHeadings,
    );
  if (rows.length > LIMITS.importRows || all.length > ROWS_READ)
    throw unreadable(
      `A file holds at most ${LIMITS.importRows.toLocaleString("en-US")} rows. Split it, and remove any empty rows at its end.`,
    );
  if (rows.length === 0)
    throw unreadable("This file has headings but no rows.");
  const overlong = rows.find(({ cells }) =>
    cells.slice(names.length).some((cell) => cell.trim()),
  );
  if (overlong)
    throw unreadable(
      `Line ${overlong.line} has more cells than there are headings. Text that holds the separator needs quotation marks around it.`,
    );
  for (const { line, cells } of rows)
    cells.forEach((cell, index) => {
      const fault = named[index] && cellFault(cell);
      if (fault) throw unreadable(`Line ${line}, ${names[index]}: ${fault}`);
    });

  const places = fields.map((field) => [field, named.indexOf(field)] as const);
  return {
    rows: rows.map(({ line, cells }) => ({
      line,
      cells: Object.fromEntries(
        places.map(([field, place]) => [field, (cells[place] ?? "").trim()]),
      ) as Record<Field, string>,
    })),
    headings: Object.fromEntries(
      places.map(([field, place]) => [field, names[place]?.trim()]),
    ) as Partial<Record<Field, string>>,
    ignored: names
      .filter((name, index) => !named[index] && name.trim())
      .slice(0, 50)
      .map((name) => name.slice(0, 200)),
  };
}
