import type { Input, Suggestion } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { ACTIVE_CASE, uuids } from "../../utils/sql/fragments";
import {
  APPROVED_BY_CATEGORY,
  IMPORTED_BY_CATEGORY,
  PLANNED_STEPS,
  TO_REVIEW_BY_CATEGORY,
} from "../../views/progress";
import {
  activeStudents,
  byCategory,
  categoriesOf,
  type Counts,
  requiredByClass,
  sumOf,
} from "../progress/classCounts";

const SUGGESTED = 5;

type Candidate = Omit<Suggestion, "needs"> & {
  covered: Counts;
};

/** Every active student, with what they have done or have in hand in these categories. */
async function candidatesFor(
  viewer: Viewer,
  categoryIds: string[],
): Promise<Candidate[]> {
  const wanted = uuids(categoryIds);
  const logged = sumOf(
    APPROVED_BY_CATEGORY,
    IMPORTED_BY_CATEGORY,
    TO_REVIEW_BY_CATEGORY,
  );
  const students = await viewer.db.rows<Candidate>(sql`
    select id, full_name as "fullName", cohort_year as "cohortYear",
      (select count(*) from cases where student_id = users.id and ${sql.raw(ACTIVE_CASE)}) as "caseLoad",
      ${byCategory(sql`select * from (${logged}) every where category_id = any(${wanted})`)} as covered
    ${activeStudents(viewer)} order by full_name`);

  // One pass over the school's plans is several times less work than a pass for each student.
  const planned = await viewer.db.rows<{
    studentId: string;
    categoryId: string;
    count: number;
  }>(sql`
    select cases.student_id as "studentId", plan_steps.category_id as "categoryId", count(*)
    ${PLANNED_STEPS} and cases.school_id = ${viewer.school.id} and plan_steps.category_id = any(${wanted}) group by 1, 2`);
  const coveredBy = new Map(students.map(({ id, covered }) => [id, covered]));
  for (const { studentId, categoryId, count } of planned) {
    const covered = coveredBy.get(studentId);
    if (covered) covered[categoryId] = (covered[categoryId] ?? 0) + count;
  }
  return students;
}

export async function suggestStudents(
  viewer: Viewer,
  { body: { plans, exceptId } }: Input<"suggestStudents">,
): Promise<{ items: Suggestion[][] }> {
  const categories = await categoriesOf(viewer);
  const classes = await requiredByClass(viewer);
  const stepsOfPlans = plans.map((plan) =>
    plan.flatMap((name) =>
      categories.filter(
        (category) => category.name.toLowerCase() === name.toLowerCase(),
      ),
    ),
  );
  const candidates = (
    await candidatesFor(
      viewer,
      [...new Set(stepsOfPlans.flat())].map(({ id }) => id),
    )
  ).filter(({ id }) => id !== exceptId);

  const items = stepsOfPlans.map((steps) => {
    const ranked = candidates
      .map((student) => {
        const needs = [...new Set(steps)]
          .map(({ id, name }) => ({
            category: name,
            lacking:
              (classes.get(student.cohortYear)?.[id] ?? 0) -
              (student.covered[id] ?? 0),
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
