import type { Input, Suggestion } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { uuids } from "../../utils/sql/fragments";
import {
  ACTIVE_CASE,
  APPROVED_BY_CATEGORY,
  IMPORTED_BY_CATEGORY,
  PLANNED_BY_CATEGORY,
  REQUIRED_BY_CATEGORY,
  TO_REVIEW_BY_CATEGORY,
} from "../../views/progress";
import {
  activeStudents,
  byCategory,
  categoriesOf,
  type Counts,
  sumOf,
} from "../progress/classCounts";

const SUGGESTED = 5;

type Candidate = Omit<Suggestion, "needs"> & {
  required: Counts;
  covered: Counts;
};

export async function suggestStudents(
  viewer: Viewer,
  { body: { plans, exceptId } }: Input<"suggestStudents">,
): Promise<{ items: Suggestion[][] }> {
  const categories = await categoriesOf(viewer);
  const stepsOfPlans = plans.map((plan) =>
    plan.flatMap((name) =>
      categories.filter(
        (category) => category.name.toLowerCase() === name.toLowerCase(),
      ),
    ),
  );
  const planned = uuids([...new Set(stepsOfPlans.flat())].map(({ id }) => id));
  const covered = sumOf(
    APPROVED_BY_CATEGORY,
    IMPORTED_BY_CATEGORY,
    TO_REVIEW_BY_CATEGORY,
    PLANNED_BY_CATEGORY,
  );
  const students = await viewer.db.rows<Candidate>(sql`
    select id, full_name as "fullName", cohort_year as "cohortYear", (select count(*) from cases where student_id = users.id and ${sql.raw(ACTIVE_CASE)}) as "caseLoad",
      ${byCategory(REQUIRED_BY_CATEGORY)} as required,
      ${byCategory(sql`select * from (${covered}) every where category_id = any(${planned})`)} as covered
    ${activeStudents(viewer)} order by full_name`);
  const candidates = students.filter(({ id }) => id !== exceptId);

  const items = stepsOfPlans.map((steps) => {
    const ranked = candidates
      .map((student) => {
        const needs = [...new Set(steps)]
          .map(({ id, name }) => ({
            category: name,
            lacking: (student.required[id] ?? 0) - (student.covered[id] ?? 0),
          }))
          .filter(({ lacking }) => lacking > 0);
        return {
          student,
          needs,
          total: needs.reduce((sum, { lacking }) => sum + lacking, 0),
        };
      })
      .sort(
        (one, other) =>
          other.total - one.total ||
          one.student.caseLoad - other.student.caseLoad,
      )
      .slice(0, SUGGESTED);
    const suggestions = ranked.map(
      ({ student: { id, fullName, cohortYear, caseLoad }, needs }) => ({
        id,
        fullName,
        cohortYear,
        caseLoad,
        needs,
      }),
    );

    // The next plan is weighed as if this one went to its first choice, which spreads a leaver's cases.
    const first = ranked[0]?.student;
    if (first) {
      first.caseLoad++;
      for (const { id } of steps)
        first.covered[id] = (first.covered[id] ?? 0) + 1;
    }
    return suggestions;
  });
  return { items };
}
