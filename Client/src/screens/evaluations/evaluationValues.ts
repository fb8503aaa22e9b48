import type { Criterion, Evaluation, Person } from "@chairtime/contract";

export interface EvaluationValues {
  student: Person[];
  formId: string;
  /** By criterion, and "" while unscored. */
  scores: Record<string, string>;
  comment: string;
}

export function showScores(
  criteria: Criterion[] = [],
  scores: Evaluation["scores"] = {},
): EvaluationValues["scores"] {
  const given = new Map(Object.entries(scores));
  return Object.fromEntries(
    criteria.map(({ key }) => [key, String(given.get(key) ?? "")]),
  );
}

export function readScores(
  criteria: Criterion[],
  chosen: EvaluationValues["scores"],
): Evaluation["scores"] {
  return Object.fromEntries(
    criteria
      .filter(({ key }) => chosen[key])
      .map(({ key }) => [key, Number(chosen[key])]),
  );
}
