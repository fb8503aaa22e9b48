import type { Input } from "@chairtime/contract";
import type { Write } from "../../context";
import { requirements } from "../../models";
import { found } from "../../utils/problem";
import { requirementView } from "../../views/school";
import { loadLocked } from "../../views/view";
import { categoryIdsFor } from "./categories";
import { saveEdit } from "./editRecord";
import { eq } from "drizzle-orm";

export async function createRequirement(
  write: Write,
  { body }: Input<"createRequirement">,
): Promise<string> {
  const categoryId = (await categoryIdsFor(write, [body.category]))(
    body.category,
  );
  return found(
    await write.db
      .insert(requirements)
      .values({
        schoolId: write.school.id,
        categoryId,
        requiredCount: body.requiredCount,
        cohortYear: body.cohortYear,
      })
      .returning({ id: requirements.id }),
  ).id;
}

export async function editRequirement(
  write: Write,
  { id, body: { category, ...changes } }: Input<"editRequirement">,
): Promise<string> {
  const current = await loadLocked(write, requirementView, id);
  const categoryId =
    category && (await categoryIdsFor(write, [category]))(category);
  return saveEdit(write, requirements, current, { ...changes, categoryId });
}

export async function removeRequirement(
  write: Write,
  { id }: Input<"removeRequirement">,
): Promise<void> {
  await loadLocked(write, requirementView, id);
  await write.db.delete(requirements).where(eq(requirements.id, id));
}
