import { type Refusal, refusal } from "./refusal";

const NEEDED = [
  ["title", "Enter a title."],
  ["body", "Write the entry before you submit it."],
  ["competency", "Name the competency before you submit."],
] as const;

/** What a draft still lacks to be submitted. */
export function portfolioGap(
  entry: Record<(typeof NEEDED)[number][0], string>,
): Refusal | null {
  const [field, detail] = NEEDED.find(([name]) => !entry[name].trim()) ?? [];
  return detail ? refusal("incomplete", detail, field) : null;
}
