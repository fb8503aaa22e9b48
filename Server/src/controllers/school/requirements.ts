import type { Input } from "@chairtime/contract";
import type { Write } from "../../context";
import { requirements } from "../../models";
import { found } from "../../utils/problem";
import { requirementView } from "../../views/school";
import { loadLocked } from "../../views/view";
import { categoryIdsFor } from "./categories";
import { saveEdit } from "./editRecord";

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
