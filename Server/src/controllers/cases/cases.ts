import {
  type CaseSummary,
  endedCaseRefusal,
  type Input,
  type Page,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { cases } from "../../models";
import { found, refuseIf, requireVersion } from "../../utils/problem";
import { allOf, contains } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { caseSummaryView, caseView } from "../../views/cases";
import { loadLocked, readPage } from "../../views/view";
import { notify } from "../notices/storeNotices";
import { requirePeople } from "../people/requirePeople";
import { saveEdit } from "../school/editRecord";
import { requirePlanKeepsEntries, savePlan } from "./plan";

export function listCases(
  viewer: Viewer,
  { query }: Input<"listCases">,
): Promise<JsonText<Page<CaseSummary>>> {
  const filters = allOf(
    query.q && contains("cases.case_code", query.q),
    query.status === "active"
      ? "cases.status in ('open', 'in_treatment', 'transferred')"
      : query.status && sql`cases.status = ${query.status}`,
    query.studentId && sql`cases.student_id = ${query.studentId}`,
  );
  return readPage(
    viewer,
    caseSummaryView,
    query,
    { by: "lower(cases.case_code)", type: "text" },
    filters,
  );
}

export async function createCase(
  write: Write,
  { body: { planSteps, ...values } }: Input<"createCase">,
): Promise<string> {
  await requirePeople(write, [values.studentId], "student", "studentId");
  if (values.preceptorId)
    await requirePeople(
      write,
      [values.preceptorId],
      "preceptor",
      "preceptorId",
    );
  const { id } = found(
    await write.db
      .insert(cases)
      .values({ ...values, schoolId: write.school.id })
      .returning({ id: cases.id }),
  );
  await savePlan(
    write,
    id,
    planSteps.map((step) => ({ ...step, id: undefined })),
  );
  notify(write, [values.studentId, values.preceptorId ?? null], {
    kind: "case_assigned",
    caseId: id,
  });
  return id;
}

export async function editCase(
  write: Write,
  { id, body: { planSteps, ...changes } }: Input<"editCase">,
): Promise<string> {
  const current = await loadLocked(write, caseView, id);
  requireVersion(current, changes.version);
  refuseIf(endedCaseRefusal(current));
  if (changes.preceptorId && changes.preceptorId !== current.preceptorId) {
    await requirePeople(
      write,
      [changes.preceptorId],
      "preceptor",
      "preceptorId",
    );
    notify(write, [changes.preceptorId], { kind: "case_assigned", caseId: id });
  }
  if (planSteps) {
    requirePlanKeepsEntries(current, planSteps);
    await savePlan(write, id, planSteps);
  }
  return saveEdit(write, cases, current, changes);
}
