import { randomUUID } from "node:crypto";
import type { BodyOf, Criterion, Input } from "@chairtime/contract";
import type { Write } from "../../context";
import { evaluationForms } from "../../models";
import { found } from "../../utils/problem";
import { formView } from "../../views/assessment";
import { loadLocked } from "../../views/view";
import { saveEdit } from "../school/editRecord";

function keyed(criteria: BodyOf<"createForm">["criteria"]): Criterion[] {
  return criteria.map((criterion) => ({
    ...criterion,
    key: criterion.key ?? randomUUID(),
  }));
}

export async function createForm(
  write: Write,
  { body }: Input<"createForm">,
): Promise<string> {
  return found(
    await write.db
      .insert(evaluationForms)
      .values({
        ...body,
        criteria: keyed(body.criteria),
        schoolId: write.school.id,
      })
      .returning({ id: evaluationForms.id }),
  ).id;
}

export async function editForm(
  write: Write,
  { id, body }: Input<"editForm">,
): Promise<string> {
  return saveEdit(
    write,
    evaluationForms,
    await loadLocked(write, formView, id),
    { ...body, criteria: body.criteria && keyed(body.criteria) },
  );
}
