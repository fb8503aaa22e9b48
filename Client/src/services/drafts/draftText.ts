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

/** Both texts, one after the other, with the first's other fields. */
export function joined(mine: Values, theirs: Values): Values {
  const [own, other] = [textOf(mine), textOf(theirs)];
  const text = own.includes(other)
    ? own
    : other.includes(own)
      ? other
      : `${own}\n\n${other}`;
  return { ...mine, [textField(mine)]: text };
}
