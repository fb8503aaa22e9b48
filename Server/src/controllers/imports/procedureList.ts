import {
  categoryOfCode,
  fields,
  IMPORT_COLUMNS,
  type Procedure,
  stepFields,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import { found } from "../../utils/problem";
import { rowsOf } from "../../utils/sql/fragments";
import { procedureView } from "../../views/steps";
import { nestedList } from "../../views/view";
import { categoryIdsFor } from "../school/categories";
import { compare, type Importer } from "./importer";

const listed = stepFields
  .pick({ procedureCode: true, category: true })
  .extend({ description: fields.singleLine(200, "Describe the procedure.") });

function meaning({ description, category }: Omit<Procedure, "id">): string {
  return `${description}\n${category.toLowerCase()}`;
}

export const procedureImporter: Importer<
  keyof typeof IMPORT_COLUMNS.procedures
> = {
  columns: IMPORT_COLUMNS.procedures,
  async plan(viewer, rows, faults) {
    const { list } = found(
      await viewer.db.rows<{ list: Procedure[] }>(
        sql`select ${nestedList(viewer, procedureView, "true", "procedures.procedure_code")} as list`,
      ),
    );
    const stored = new Map(list.map((each) => [each.procedureCode, each]));
    const read = new Map<string, Omit<Procedure, "id"> & { line: number }>();

    for (const row of rows) {
      const parsed = faults.parse(row, listed);
      if (!parsed) continue;
      const { procedureCode } = parsed;
      const procedure = {
        ...parsed,
        line: row.line,
        category:
          parsed.category ||
          stored.get(procedureCode)?.category ||
          categoryOfCode(procedureCode),
      };
      const earlier = read.get(procedureCode);
      if (!earlier) read.set(procedureCode, procedure);
      else if (meaning(earlier) !== meaning(procedure))
        faults.add(
          row,
          "procedureCode",
          `Line ${earlier.line} gives this code another meaning.`,
        );
    }

    const procedures = [...read.values()];
    const storedMeaning = ({
      procedureCode,
    }: {
      procedureCode: string;
    }): string | undefined =>
      [stored.get(procedureCode)].map((each) => each && meaning(each))[0];
    const { toWrite, ...counts } = compare(procedures, storedMeaning, meaning);
    return {
      ...counts,
      lines: procedures.map(
        ({ procedureCode, description, category }) =>
          `${procedureCode} ${description} · ${category}`,
      ),
      async save(write) {
        const categoryId = await categoryIdsFor(
          write,
          toWrite.map(({ category }) => category),
        );
        await write.db.rows(sql`
          insert into procedures (school_id, procedure_code, description, category_id)
          select ${write.school.id}, given.* from ${rowsOf(
            toWrite.map((each) => ({
              ...each,
              category: categoryId(each.category),
            })),
            `"procedureCode" text, description text, category uuid`,
          )}
          on conflict (school_id, procedure_code) do update set description = excluded.description, category_id = excluded.category_id`);
      },
    };
  },
};
