import type { CaseDetail, Person } from "@chairtime/contract";
import {
  BLANK_STEP,
  showStep,
  type StepValues,
} from "../../components/steps/stepValues";

export type PlannedValues = StepValues & { id?: string };

export interface CaseValues {
  caseCode: string;
  studentId: Person[];
  preceptorId: Person[];
  discipline: string;
  chiefComplaint: string;
  planSteps: PlannedValues[];
}

export function valuesOf(detail?: CaseDetail): CaseValues {
  if (!detail)
    return {
      caseCode: "",
      studentId: [],
      preceptorId: [],
      discipline: "",
      chiefComplaint: "",
      planSteps: [BLANK_STEP],
    };
  const { caseCode, discipline, chiefComplaint, preceptorId, preceptorName } =
    detail;
  return {
    caseCode,
    discipline,
    chiefComplaint,
    studentId: [],
    preceptorId: preceptorId
      ? [{ id: preceptorId, fullName: preceptorName ?? "" }]
      : [],
    planSteps: detail.planSteps
      .filter(({ state }) => state === "planned")
      .map((step) => ({ id: step.id, ...showStep(step) })),
  };
}

function same(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

function mergeFields<Values extends object>(
  opened: Values,
  mine: Values,
  theirs: Values,
): Values {
  return Object.fromEntries(
    (Object.keys(mine) as (keyof Values)[]).map((field) => [
      field,
      same(mine[field], opened[field]) ? theirs[field] : mine[field],
    ]),
  ) as Values;
}

/** Lays what this user changed since opening the form over the latest case. Where both changed one field, this user's wins. */
export function mergeCase(
  opened: CaseValues,
  mine: CaseValues,
  theirs: CaseValues,
): CaseValues {
  const find = (
    { planSteps }: CaseValues,
    id?: string,
  ): PlannedValues | undefined =>
    planSteps.find((step) => id && step.id === id);
  const kept = mine.planSteps.flatMap((step) => {
    const [before, latest] = [find(opened, step.id), find(theirs, step.id)];
    if (!before) return [step];
    if (latest) return [mergeFields(before, step, latest)];
    return same(mergeFields(before, step, before), before)
      ? []
      : [{ ...step, id: undefined }];
  });
  return {
    ...mergeFields(opened, mine, theirs),
    planSteps: [
      ...kept,
      ...theirs.planSteps.filter(({ id }) => !find(opened, id)),
    ],
  };
}
