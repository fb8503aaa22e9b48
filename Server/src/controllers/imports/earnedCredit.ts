import { fields, IMPORT_COLUMNS } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { rowsOf } from "../../utils/sql/fragments";
import { categoriesOf } from "../progress/classCounts";
import { peopleFinder } from "./findPeople";
import { compare, type Importer } from "./importer";
import { withoutZeroDecimals } from "./readRows";

const DEFAULT_SOURCE = "Earlier credit";
const earned = z.object({
  count: fields.wholeNumber(0, 1000),
  source: fields.singleLine(80, "Enter the source."),
});

interface Credit {
  studentId: string;
  categoryId: string;
  source: string;
  count: number;
}

function keyOf({ studentId, categoryId, source }: Credit): string {
  return `${studentId} ${categoryId} ${source.toLowerCase()}`;
}

/** A row sets a count rather than adding to it, so a corrected file can be run again. */
export const creditImporter: Importer<keyof typeof IMPORT_COLUMNS.credit> = {
  columns: IMPORT_COLUMNS.credit,
  async plan(viewer, rows, faults) {
    const findStudent = await peopleFinder(viewer, "student");
    const categories = new Map(
      (await categoriesOf(viewer)).map((category) => [
        category.name.toLowerCase(),
        category,
      ]),
    );
    const credits = await viewer.db.rows<Credit>(
      sql`select student_id as "studentId", category_id as "categoryId", source, count from imported_credits where school_id = ${viewer.school.id}`,
    );
    const stored = new Map(
      credits.map((credit) => [keyOf(credit), credit.count]),
    );
    const read = new Map<string, Credit & { line: number; shown: string }>();

    for (const row of rows) {
      const { cells } = row;
      const student = findStudent(cells.student);
      if (typeof student === "string") faults.add(row, "student", student);
      const category =
        categories.get(
          cells.category.normalize("NFC").replace(/\s+/g, " ").toLowerCase(),
        ) ??
        faults.add(
          row,
          "category",
          "The school has no such category. Check the spelling, or add its requirement first.",
        );
      const count = withoutZeroDecimals(cells.count);
      const parsed = faults.parse(row, earned, {
        source: cells.source || DEFAULT_SOURCE,
        count: /^\d+$/.test(count) ? Number(count) : NaN,
      });
      if (typeof student === "string" || !category || !parsed) continue;

      const credit = {
        ...parsed,
        studentId: student.id,
        categoryId: category.id,
      };
      const earlier = read.get(keyOf(credit));
      if (earlier)
        faults.add(
          row,
          "category",
          `Line ${earlier.line} has the same student, category and source. Add them up in one row.`,
        );
      else
        read.set(keyOf(credit), {
          ...credit,
          line: row.line,
          shown: `${student.fullName} · ${category.name} · ${parsed.count} · ${parsed.source}`,
        });
    }

    const { toWrite, ...counts } = compare(
      [...read.values()],
      (credit) => stored.get(keyOf(credit)),
      (credit) => credit.count,
    );
    return {
      ...counts,
      lines: [...read.values()].map(({ shown }) => shown),
      async save({ db, school }) {
        await db.rows(sql`
          insert into imported_credits (school_id, student_id, category_id, source, count)
          select ${school.id}, given.* from ${rowsOf(toWrite, `"studentId" uuid, "categoryId" uuid, source text, count int`)}
          on conflict (student_id, category_id, lower(source)) do update set count = excluded.count`);
      },
    };
  },
};
