import {
  type Closure,
  formatClockRange,
  formatDay,
  type Moment,
  type Person,
  describeSite,
  millis,
  MINUTE_MS,
  type StepLabel,
  schoolClock,
  schoolDay,
  type Span,
  type User,
} from "@chairtime/contract";
import { t } from "../translations/i18n";

export function dayOf(moment: Moment, zone: string): string {
  return formatDay(schoolDay(moment, zone));
}

/** "9:00–11:45 AM" */
export function hoursOf({ start, end }: Span, zone: string): string {
  return formatClockRange(schoolClock(start, zone), schoolClock(end, zone));
}

/** "9:00–11:45", where room is short. */
export function shortHoursOf(span: Span, zone: string): string {
  return hoursOf(span, zone).replace(/ [AP]M/g, "");
}

export function whenOf(span: Span, zone: string): string {
  return dots(dayOf(span.start, zone), hoursOf(span, zone));
}

/** "Mar 8 – 12, 2027" */
export function daysOf(first: string, last: string): string {
  if (first === last) return formatDay(first, "EEE, MMM d, yyyy");
  const sameYear = first.slice(0, 4) === last.slice(0, 4);
  return `${formatDay(first, sameYear ? "MMM d" : "MMM d, yyyy")} – ${formatDay(last, first.slice(0, 7) === last.slice(0, 7) ? "d, yyyy" : "MMM d, yyyy")}`;
}

/** Monday is 1, as 1 January 2024 was. */
export function weekdayName(weekday: number): string {
  return formatDay(`2024-01-0${weekday}`, "EEE");
}

export function namesOf(people: Person[]): string {
  return people.map((person) => person.fullName).join(", ");
}

type Work = Pick<StepLabel, "description" | "site">;

/** "Composite · tooth 14 MO" */
export function workName({ description, site }: Work): string {
  return dots(description, site && describeSite(site));
}

export function stepName(
  step: Work & Pick<StepLabel, "procedureCode">,
): string {
  return `${step.procedureCode} ${workName(step)}`;
}

/** "3 min", "5 h" or "2 d" */
export function waitedFor(since: Moment, now: number): string {
  const minutes = Math.max(0, Math.floor((now - millis(since)) / MINUTE_MS));
  if (minutes < 1) return t("<1 min");
  if (minutes < 60) return t("{{minutes}} min", { minutes });
  return minutes < 24 * 60
    ? t("{{hours}} h", { hours: Math.floor(minutes / 60) })
    : t("{{days}} d", { days: Math.floor(minutes / (24 * 60)) });
}

export function dots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function personDetail({
  role,
  cohortYear,
}: Pick<User, "role" | "cohortYear">): string {
  return dots(
    t(`role.${role}`),
    cohortYear !== null && t("class of {{year}}", { year: cohortYear }),
  );
}

export function closureName({ name, clinicName }: Closure): string {
  return clinicName
    ? t("{{clinicName}} closed: {{name}}", { clinicName, name })
    : t("Closed: {{name}}", { name });
}

/** "New York time" */
export function zoneName(zone: string): string {
  return t("{{place}} time", {
    place: (zone.split("/").at(-1) ?? zone).replaceAll("_", " "),
  });
}

const PHRASES =
  /\d [AP]M\b|\b(?:Mon,|Tue,|Wed,|Thu,|Fri,|Sat,|Sun,) \w+(?: \d+)?|\b(?:tooth|chair) \w+(?: [A-Z]+\b)?|\d+ of \d+(?: done)?| ·| [A-Z]$/g;

/** Stops a line from breaking inside a time, a date or a tooth, or before a dot or a last lone letter. */
export function wrapWell(text: string): string {
  return text.replace(PHRASES, unbroken);
}

/** Keeps a short phrase on one line. */
export function unbroken(phrase: string): string {
  return phrase.replaceAll(" ", "\u00A0");
}
