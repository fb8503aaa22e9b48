import type { Clinic, Term } from "@chairtime/contract";
import {
  bothOf,
  type Reading,
  useRead,
  useWholeList,
} from "../../services/api/reads";

export interface CalendarBasics {
  clinics: Clinic[];
  terms: Term[];
  hasPreceptors: boolean;
}

/** What every form that makes sessions needs first. */
export function useCalendarBasics(): Reading<CalendarBasics> {
  const lists = bothOf(
    useWholeList("listClinics"),
    useWholeList("listTerms"),
    (clinics, terms) => ({ clinics, terms }),
  );
  const preceptors = useRead("listUsers", {
    query: { role: "preceptor", active: "true", limit: 1 },
  });
  return bothOf(lists, preceptors, (basics, { items }) => ({
    ...basics,
    hasPreceptors: items.length > 0,
  }));
}
