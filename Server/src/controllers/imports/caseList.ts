import { randomUUID } from "node:crypto";
import {
  caseFields,
  IMPORT_COLUMNS,
  LIMITS,
  type Person,
  PHASES,
  stepFields,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { rowsOf } from "../../utils/sql/fragments";
import { stepSubject } from "../cases/caseEvents";
import { notify } from "../notices/storeNotices";
import {
  type FullStep,
  NO_DESCRIPTION,
  stepFiller,
} from "../plans/resolveSteps";
import { upsertSteps } from "../plans/savePlan";
import { categoryIdsFor } from "../school/categories";
import { peopleFinder } from "./findPeople";
import type { Faults, Importer } from "./importer";
import { type Row, withoutZeroDecimals } from "./readRows";

type Field = keyof typeof IMPORT_COLUMNS.cases;

/** One statement for a whole file takes memory that the embedded database never gives back. */
const CASES_AT_A_TIME = 250;
const CASE_FIELDS = [
  "student",
  "preceptor",
  "discipline",
  "chiefComplaint",
] as const;
const STEP_FIELDS = [
  "procedureCode",
  "description",
  "category",
  "phase",
  "site",
  "surfaces",
] as const;
const heading = caseFields.pick({
  caseCode: true,
  discipline: true,
  chiefComplaint: true,
});

interface ReadCase {
  id: string;
  caseCode: string;
  discipline: string;
  chiefComplaint: string;
  student: Person;
  preceptor?: Person;
  steps: FullStep[];
}

function fold(text: string): string {
  return text.normalize("NFC").replace(/\s+/g, " ").toLowerCase();
}

/** Rows with one code are one case. A row with only a step belongs to the case above it, as under a merged cell. */
function groupByCase(rows: Row<Field>[]): Row<Field>[][] {
  const groups = new Map<string, Row<Field>[]>();
  let key = "";
  for (const row of rows) {
    if (row.cells.caseCode) key = fold(row.cells.caseCode);
    else if (CASE_FIELDS.some((field) => row.cells[field]))
      key = `\n${row.line}`;
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

function readStep(
  row: Row<Field>,
  faults: Faults<Field>,
  fill: Awaited<ReturnType<typeof stepFiller>>,
): FullStep[] {
  const { cells } = row;
  if (STEP_FIELDS.every((field) => !cells[field])) return [];
  const letters = (text: string): string =>
    text.toLowerCase().replace(/phase|[^a-z]/g, "");
  const phase = PHASES.find((each) => letters(each) === letters(cells.phase));
  if (cells.phase && !phase)
    faults.add(
      row,
      "phase",
      `Use one of: ${PHASES.join(", ").replaceAll("_", " ")}.`,
    );
  const parsed = faults.parse(row, stepFields, {
    ...cells,
    phase,
    site: `${withoutZeroDecimals(cells.site)} ${cells.surfaces}`,
  });
  if (!cells.site && cells.surfaces)
    faults.add(row, "site", "Surfaces need a tooth.");
  const step = parsed && fill(parsed);
  if (step && !step.description) faults.add(row, "description", NO_DESCRIPTION);
  return step ? [step] : [];
}

async function saveCases(write: Write, cases: ReadCase[]): Promise<void> {
  const { db, school, actor } = write;
  const rows = cases.map(
    ({ id, caseCode, discipline, chiefComplaint, student, preceptor }) => ({
      id,
      caseCode,
      discipline,
      chiefComplaint,
      student: student.id,
      preceptor: preceptor?.id,
    }),
  );
  await db.rows(sql`
    with added as (
      insert into cases (school_id, id, case_code, discipline, chief_complaint, student_id, preceptor_id)
      select ${school.id}, given.* from ${rowsOf(rows, `id uuid, "caseCode" text, discipline text, "chiefComplaint" text, student uuid, preceptor uuid`)} returning *)
    insert into case_events (school_id, case_id, kind, actor_id, student_id) select school_id, id, 'opened', ${actor.id}, student_id from added`);
  const categoryId = await categoryIdsFor(
    write,
    cases.flatMap(({ steps }) => steps.map(({ category }) => category)),
  );
  await upsertSteps(
    write,
    cases.flatMap(({ id, steps }) =>
      steps.map((step, index) => ({
        ...step,
        id: randomUUID(),
        caseId: id,
        categoryId: categoryId(step.category),
        position: index + 1,
      })),
    ),
  );
  for (const { id, student, preceptor } of rows)
    notify(write, [student, preceptor ?? null], {
      kind: "case_assigned",
      caseId: id,
    });
}

export const caseImporter: Importer<Field> = {
  columns: IMPORT_COLUMNS.cases,
  async plan(viewer, rows, faults) {
    const finders = {
      student: await peopleFinder(viewer, "student"),
      preceptor: await peopleFinder(viewer, "preceptor"),
    };
    const fill = await stepFiller(
      viewer,
      rows
        .map(({ cells }) => cells.procedureCode.toUpperCase())
        .filter((code) => /^D\d{4}$/.test(code)),
    );
    const stored = new Set(
      (
        await viewer.db.rows<{ code: string }>(
          sql`select case_code as code from cases where school_id = ${viewer.school.id}`,
        )
      ).map(({ code }) => fold(code)),
    );
    const cases: ReadCase[] = [];
    let unchanged = 0;

    for (const group of groupByCase(rows)) {
      const [first] = group;
      if (!first) continue;
      if (stored.has(fold(first.cells.caseCode))) {
        unchanged++;
        continue;
      }

      const faultsBefore = faults.list.length;
      const cells = { ...first.cells };
      for (const row of group) {
        for (const field of CASE_FIELDS) {
          cells[field] ||= row.cells[field];
          if (row.cells[field] && fold(row.cells[field]) !== fold(cells[field]))
            faults.add(
              row,
              field,
              `This differs from the same case on line ${first.line}.`,
            );
        }
      }
      const find = (role: keyof typeof finders): Person | undefined => {
        const person = finders[role](cells[role]);
        return typeof person === "string"
          ? faults.add(first, role, person)
          : person;
      };
      const [parsed, student, preceptor] = [
        faults.parse(first, heading, cells),
        find("student"),
        cells.preceptor ? find("preceptor") : undefined,
      ];
      const steps = group.flatMap((row) => readStep(row, faults, fill));
      if (steps.length > LIMITS.planSteps)
        faults.add(
          first,
          "caseCode",
          `A plan has at most ${LIMITS.planSteps} steps.`,
        );
      // One bad row leaves its whole case out, since a later run would not add to a case that exists.
      if (parsed && student && faults.list.length === faultsBefore)
        cases.push({ ...parsed, id: randomUUID(), student, preceptor, steps });
    }

    return {
      created: cases.length,
      updated: 0,
      unchanged,
      lines: cases.map(({ caseCode, student, discipline, steps }) =>
        `${caseCode} · ${student.fullName} · ${discipline}\n${steps.map(stepSubject).join("; ")}`.trim(),
      ),
      async save(write) {
        for (let first = 0; first < cases.length; first += CASES_AT_A_TIME)
          await saveCases(write, cases.slice(first, first + CASES_AT_A_TIME));
      },
    };
  },
};
