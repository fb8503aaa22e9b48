import { hashKey } from "@tanstack/react-query";
import type { Draft } from "./draft";

type Values = Draft["values"];

const TEXT_FIELDS = ["body", "comment", "notes"];

function textField(values: Values): string {
  return TEXT_FIELDS.find((field) => field in values) ?? "";
}

/** The one long text that each kind of draft has. */
export function textOf(values: Values): string {
  return (values as unknown as Record<string, string>)[textField(values)] ?? "";
}

export function sameValues(one: Values, other: Values): boolean {
  return hashKey([one]) === hashKey([other]);
}

/** The first's fields, with the second's where those are blank. */
function filledFrom<Fields extends object>(
  mine: Fields,
  theirs: Fields,
): Fields {
  return Object.fromEntries(
    Object.entries(mine).map(([field, value]) => [
      field,
      value === "" ? (theirs[field as keyof Fields] ?? "") : value,
    ]),
  ) as Fields;
}

/** Both texts, one after the other. Of any other field, the first's unless it is blank. */
export function joined(mine: Values, theirs: Values): Values {
  const [own, other] = [textOf(mine), textOf(theirs)];
  const text = own.includes(other.trim())
    ? own
    : other.includes(own.trim())
      ? other
      : `${own}\n\n${other}`;
  const both = { ...filledFrom(mine, theirs), [textField(mine)]: text };
  return "scores" in mine && "scores" in theirs && mine.formId === theirs.formId
    ? ({ ...both, scores: filledFrom(mine.scores, theirs.scores) } as Values)
    : both;
}
