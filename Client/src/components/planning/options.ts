import { type Clinic, type Term } from "@chairtime/contract";
import { serverNow } from "../../services/clock";
import { daysOf, weekdayName } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { Option } from "../dialogs/OptionSheet";

export const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
  value,
  label: weekdayName(value),
}));

export function clinicOptions(clinics: Clinic[] = []): Option[] {
  return clinics
    .filter(({ active }) => active)
    .map(({ id, name, chairCount }) => ({
      value: id,
      label: name,
      detail: t("chairs", { count: chairCount }),
    }));
}

export function termOptions(terms: Term[]): Option[] {
  return terms.map(({ id, name, startDate, endDate }) => ({
    value: id,
    label: name,
    detail: daysOf(startDate, endDate),
  }));
}

/** The classes now in a four-year program, and any already chosen. */
export function classYears(chosen: number[] = []): number[] {
  const thisYear = new Date(serverNow()).getFullYear();
  const enrolled = [0, 1, 2, 3, 4].map((ahead) => thisYear + ahead);
  return [...new Set([...chosen, ...enrolled])].sort();
}

export function classOptions(chosen: number[]): Option<number>[] {
  return classYears(chosen).map((value) => ({ value, label: String(value) }));
}

/** For choosing a single class. */
export function classChoices(years: number[]): Option[] {
  return years.map((year) => ({
    value: String(year),
    label: t("Class of {{year}}", { year }),
  }));
}
