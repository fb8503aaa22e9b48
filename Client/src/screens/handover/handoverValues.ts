import {
  type BodyOf,
  type CaseSummary,
  completionRefusal,
  type Person,
  type Suggestion,
} from "@chairtime/contract";

export interface CaseChoice {
  action: "transfer" | "complete" | "skip";
  studentId: Person[];
  note: string;
}

export interface HandoverValues {
  /** One for each case, in the same order. */
  choices: CaseChoice[];
}

export function firstChoice(
  summary: CaseSummary,
  suggestions: Suggestion[] = [],
): CaseChoice {
  return {
    action: completionRefusal(summary) ? "transfer" : "complete",
    studentId: suggestions
      .slice(0, 1)
      .map(({ id, fullName }) => ({ id, fullName })),
    note: "",
  };
}

/** How the rows become the request's two lists, and a refusal in either finds its row. */
export function handoverMapping(
  cases: CaseSummary[],
  choices: CaseChoice[],
): {
  body: BodyOf<"transferCases">;
  fieldFor(field: string): string | undefined;
} {
  const rows = choices.map((choice, index) => ({
    ...choice,
    index,
    caseId: cases[index]?.id ?? "",
  }));
  const transferred = rows.filter(({ action }) => action === "transfer");
  const completed = rows.filter(({ action }) => action === "complete");
  return {
    body: {
      transfers: transferred.map(({ caseId, studentId, note }) => ({
        caseId,
        studentId: studentId[0]?.id ?? "",
        note,
      })),
      completeIds: completed.map(({ caseId }) => caseId),
    },
    fieldFor(field) {
      const [list, place, name = "action"] = field.split(".");
      const row = (list === "transfers" ? transferred : completed)[
        Number(place)
      ];
      return row && `choices.${row.index}.${name}`;
    },
  };
}
