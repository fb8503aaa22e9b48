import {
  categoryOfCode,
  type Phase,
  type Procedure,
  type StepFields,
  type StepLabel,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { found, refused } from "../../utils/problem";
import { categoryView } from "../../views/school";
import { procedureView } from "../../views/steps";
import { nestedList } from "../../views/view";
import { categoryIdsFor } from "../school/categories";

export type FullStep = StepLabel & { phase: Phase | null };

export const NO_DESCRIPTION =
  "Describe the step. This code is not in the school's procedure list.";

/** Fills a step's blanks from the school's procedure list, and its category from the code's range after that. */
export async function stepFiller(
  viewer: Viewer,
  codes: string[],
): Promise<(step: StepFields) => FullStep> {
  const wanted = nestedList(
    viewer,
    procedureView,
    sql`procedures.procedure_code = any(${sql.param([...new Set(codes)])}::text[])`,
    "procedures.procedure_code",
  );
  const listed = new Map(
    found(
      await viewer.db.rows<{ list: Procedure[] }>(
        sql`select ${wanted} as list`,
      ),
    ).list.map((each) => [each.procedureCode, each]),
  );
  return ({ procedureCode, description, category, phase, site }) => ({
    procedureCode,
    description: description || listed.get(procedureCode)?.description || "",
    category:
      category ||
      listed.get(procedureCode)?.category ||
      categoryOfCode(procedureCode),
    phase: phase ?? null,
    site: site || null,
  });
}

/** Only an administrator names a new category, so that a slip of the finger cannot split a count. */
async function requireKnownCategories(
  write: Write,
  steps: FullStep[],
  fieldOf: (index: number) => string,
): Promise<void> {
  const { known } = found(
    await write.db.rows<{ known: { name: string }[] }>(
      sql`select ${nestedList(write, categoryView, "true", "categories.name")} as known`,
    ),
  );
  steps.forEach(({ category, procedureCode }, index) => {
    const names = [
      ...known.map(({ name }) => name),
      categoryOfCode(procedureCode),
    ];
    if (!names.some((name) => name.toLowerCase() === category.toLowerCase()))
      throw refused(
        "unknown_category",
        "Choose one of the school's categories.",
        `${fieldOf(index)}category`,
      );
  });
}

/** `fieldOf` gives the start of each step's field names in the request. */
export async function resolveSteps(
  write: Write,
  steps: StepFields[],
  fieldOf: (index: number) => string,
): Promise<(FullStep & { categoryId: string })[]> {
  const filled = steps.map(
    await stepFiller(
      write,
      steps.map((step) => step.procedureCode),
    ),
  );
  const vague = filled.findIndex((step) => !step.description);
  if (vague >= 0)
    throw refused("invalid", NO_DESCRIPTION, `${fieldOf(vague)}description`);
  if (write.actor.role !== "admin")
    await requireKnownCategories(write, filled, fieldOf);
  const categoryId = await categoryIdsFor(
    write,
    filled.map((step) => step.category),
  );
  return filled.map((step) => ({
    ...step,
    categoryId: categoryId(step.category),
  }));
}

export async function resolveStep(
  write: Write,
  step: StepFields,
  field = "",
): Promise<FullStep & { categoryId: string }> {
  return found(await resolveSteps(write, [step], () => field));
}
