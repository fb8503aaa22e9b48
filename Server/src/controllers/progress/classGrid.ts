import {
  type ClassGrid,
  type ClassRow,
  type Input,
  progressPercent,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { toCsv } from "../../utils/csv";
import { allOf } from "../../utils/sql/fragments";
import {
  APPROVED_BY_CATEGORY,
  IMPORTED_BY_CATEGORY,
} from "../../views/progress";
import {
  activeStudents,
  byCategory,
  categoriesOf,
  type Counts,
  requiredByClass,
  sumOf,
} from "./classCounts";

type Counted = Omit<ClassRow, "percent" | "approved" | "required"> & {
  approved: Counts;
};

function total(counts: number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

export async function getClassGrid(
  viewer: Viewer,
  { query: { cohortYear } }: Input<"getClassGrid">,
): Promise<ClassGrid> {
  const students = await viewer.db.rows<Counted>(sql`
    select id, full_name as "fullName", cohort_year as "cohortYear",
      (select count(*) from procedure_entries where student_id = users.id and competency_passed) as "competenciesPassed",
      ${byCategory(sumOf(APPROVED_BY_CATEGORY, IMPORTED_BY_CATEGORY))} as approved
    ${activeStudents(viewer)} and ${allOf(cohortYear && sql`cohort_year = ${cohortYear}`)} order by lower(full_name)`);
  const classes = await requiredByClass(viewer);
  const requiredOf = (student: Counted): Counts =>
    classes.get(student.cohortYear) ?? {};
  const categories = (await categoriesOf(viewer)).filter(({ id }) =>
    students.some((student) => requiredOf(student)[id] || student.approved[id]),
  );

  const items = students.map((student) => {
    const [approved, required] = [
      categories.map(({ id }) => student.approved[id] ?? 0),
      categories.map(({ id }) => requiredOf(student)[id] ?? 0),
    ];
    const counted = total(
      approved.map((count, index) => Math.min(count, required[index] ?? 0)),
    );
    return {
      row: {
        ...student,
        approved,
        required,
        percent: progressPercent(counted, total(required)),
      },
      share: total(required) > 0 ? counted / total(required) : 2,
    };
  });
  return {
    categories: categories.map(({ name }) => name),
    cohortYears: [...classes.keys()].filter((year) => year !== null),
    items: items
      .sort((one, other) => one.share - other.share)
      .map(({ row }) => row),
  };
}

export async function exportClassGrid(
  viewer: Viewer,
  input: Input<"exportClassGrid">,
): Promise<string> {
  const { categories, items } = await getClassGrid(viewer, input);
  // Two columns each, since Excel would read "3/12" as a date.
  const paired = (approved: unknown[], required: unknown[]): object =>
    Object.fromEntries(
      categories.flatMap((_, index) => [
        [`approved${index}`, approved[index]],
        [`required${index}`, required[index]],
      ]),
    );
  return toCsv(
    items.map((row) => ({ ...row, ...paired(row.approved, row.required) })),
    {
      fullName: "Student",
      cohortYear: "Class",
      percent: "Percent met",
      competenciesPassed: "Competencies passed",
      ...paired(
        categories,
        categories.map((name) => `${name} required`),
      ),
    },
  );
}
