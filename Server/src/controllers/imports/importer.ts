import {
  fieldErrors,
  type ImportColumn,
  type ImportError,
  type ImportReport,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { z } from "zod";
import type { Viewer, Write } from "../../context";
import { Problem } from "../../utils/problem";
import type { Row, Sheet } from "./readRows";

const ERRORS_SHOWN = 200;
const SAMPLE_SHOWN = 5;

/** Collects the faults of a file's rows. */
export class Faults<Field extends string> {
  readonly list: {
    line: number;
    field: Field;
    value: string;
    message: string;
  }[] = [];

  add({ line, cells }: Row<Field>, field: Field, message: string): undefined {
    this.list.push({
      line,
      field,
      value: [...cells[field].slice(0, 120)].slice(0, 60).join(""),
      message,
    });
  }

  /** The row as its schema reads it, or nothing if it has faults. */
  parse<Value>(
    row: Row<Field>,
    schema: z.ZodType<Value>,
    cells: object = row.cells,
  ): Value | undefined {
    const { data, error } = schema.safeParse(cells);
    for (const [field, message] of Object.entries(
      fieldErrors(error?.issues ?? []),
    ))
      this.add(row, field as Field, message);
    return data;
  }
}

export interface ImportPlan extends Pick<
  ImportReport,
  "created" | "updated" | "unchanged"
> {
  /** One line for each good record, as it was understood. */
  lines: string[];
  save(write: Write): Promise<void>;
}

/** One kind of import. `plan` stores nothing, and leaves out the records that have faults. */
export interface Importer<Field extends string> {
  columns: Record<Field, ImportColumn>;
  plan(
    viewer: Viewer,
    rows: Row<Field>[],
    faults: Faults<Field>,
  ): Promise<ImportPlan>;
}

async function examine<Field extends string>(
  viewer: Viewer,
  importer: Importer<Field>,
  sheet: Sheet<Field>,
): Promise<{ plan: ImportPlan; report: ImportReport }> {
  const faults = new Faults<Field>();
  const plan = await importer.plan(viewer, sheet.rows, faults);
  const errors = faults.list
    .sort((one, other) => one.line - other.line)
    .slice(0, ERRORS_SHOWN)
    .map(({ line, field, value, message }): ImportError => ({
      line,
      value,
      column: sheet.headings[field] ?? importer.columns[field].heading,
      message,
    }));
  const { created, updated, unchanged, lines } = plan;
  return {
    plan,
    report: {
      created,
      updated,
      unchanged,
      errors,
      errorCount: faults.list.length,
      sample: lines.slice(0, SAMPLE_SHOWN),
      ignoredColumns: sheet.ignored,
    },
  };
}

export async function previewImport<Field extends string>(
  viewer: Viewer,
  importer: Importer<Field>,
  sheet: Sheet<Field>,
): Promise<ImportReport> {
  return (await examine(viewer, importer, sheet)).report;
}

/** Answers with counts alone, since that is all that may rest beside an idempotency key. */
export async function saveImport<Field extends string>(
  write: Write,
  importer: Importer<Field>,
  sheet: Sheet<Field>,
  skipErrors: boolean,
): Promise<ImportReport> {
  await write.db.rows(
    sql`select pg_advisory_xact_lock(hashtextextended(${write.school.id}, 1))`,
  );
  const { plan, report } = await examine(write, importer, sheet);
  const [first] = report.errors;
  if (first && !skipErrors) {
    const errors = Object.fromEntries(
      report.errors.map(({ line, column, message }) => [
        `line ${line}, ${column}`,
        message,
      ]),
    );
    throw new Problem(
      422,
      "rows_invalid",
      `Nothing was imported. Line ${first.line}, ${first.column}: ${first.message}${report.errorCount > 1 ? ` (${report.errorCount - 1} more)` : ""}`,
      errors,
    );
  }
  await plan.save(write);
  return { ...report, errors: [], sample: [], ignoredColumns: [] };
}

/** Counts records as new, changed or unchanged against what is stored under the same key, and keeps those to write. */
export function compare<Item>(
  items: Item[],
  storedFor: (item: Item) => unknown,
  valueOf: (item: Item) => unknown,
): Pick<ImportPlan, "created" | "updated" | "unchanged"> & { toWrite: Item[] } {
  const toWrite = items.filter((item) => storedFor(item) !== valueOf(item));
  const created = toWrite.filter(
    (item) => storedFor(item) === undefined,
  ).length;
  return {
    toWrite,
    created,
    updated: toWrite.length - created,
    unchanged: items.length - toWrite.length,
  };
}
