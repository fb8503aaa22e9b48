import type { Criterion } from "../api/evaluations";

export const SCORES_OF: Record<Criterion["scale"], number[]> = {
  five_point: [1, 2, 3, 4, 5],
  pass_fail: [1, 0],
};

/** A message for each score at fault, by field. Only a submission needs its required criteria scored, and a fail is a score. */
export function scoreErrors(
  criteria: Criterion[],
  scores: Record<string, number>,
  submitting: boolean,
): Record<string, string> {
  const given = new Map(Object.entries(scores));
  const errors: Record<string, string> = {};
  for (const { key, scale, required } of criteria) {
    const score = given.get(key);
    given.delete(key);
    if (score === undefined && required && submitting)
      errors[`scores.${key}`] = "Score this before you submit.";
    if (score !== undefined && !SCORES_OF[scale].includes(score))
      errors[`scores.${key}`] =
        scale === "five_point"
          ? "Use 1 to 5."
          : "Use 1 for pass or 0 for fail.";
  }
  for (const key of given.keys())
    errors[`scores.${key}`] = "This form has no such criterion.";
  return errors;
}
