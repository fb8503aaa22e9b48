import type { Clinic, Term } from "@chairtime/contract";
import { bothOf, type Reading, useWholeList } from "../../services/api/reads";

export interface CalendarBasics {
  clinics: Clinic[];
  terms: Term[];
}

/** What every form that makes sessions needs first. */
export function useCalendarBasics(): Reading<CalendarBasics> {
  return bothOf(
    useWholeList("listClinics"),
    useWholeList("listTerms"),
    (clinics, terms) => ({ clinics, terms }),
  );
}
