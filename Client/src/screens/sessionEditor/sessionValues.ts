import {
  capacityRefusal,
  fields,
  formatClock,
  type Person,
  refusal,
  type Refusal,
  schoolClock,
  schoolDay,
  schoolInstant,
  type SeriesScope,
  type Session,
  timingRefusal,
} from "@chairtime/contract";
import { idsOf } from "../../components/forms/PeopleField";
import type { CalendarBasics } from "../../components/planning/useCalendarBasics";
import {
  readTypedClock,
  readTypedDay,
  readTypedNumber,
  showDay,
} from "../../services/typedTime";
import { t } from "../../translations/i18n";

export interface SessionValues {
  clinicId: string;
  date: string;
  startTime: string;
  endTime: string;
  preceptors: Person[];
  capacity: string;
  cohortYears: number[];
  scope: SeriesScope;
}

export function valuesOf(session: Session, zone: string): SessionValues {
  return {
    clinicId: session.clinicId,
    date: showDay(schoolDay(session.start, zone)),
    startTime: formatClock(schoolClock(session.start, zone)),
    endTime: formatClock(schoolClock(session.end, zone)),
    preceptors: session.preceptors,
    capacity: String(session.capacity),
    cohortYears: session.cohortYears,
    scope: "one",
  };
}

type SessionBody = Pick<
  Session,
  | "clinicId"
  | "termId"
  | "start"
  | "end"
  | "preceptorIds"
  | "capacity"
  | "cohortYears"
>;

/** How the session form's fields become a request, and a refusal finds its field. The term follows from the date. */
export function sessionMapping(
  { clinics, terms }: CalendarBasics,
  zone: string,
  currentTermId?: string,
): {
  toBody(values: SessionValues): SessionBody;
  check(values: SessionValues): Refusal | null;
  fieldFor(field: string): string | undefined;
} {
  const dayOf = (values: SessionValues): string | undefined =>
    fields.day.safeParse(readTypedDay(values.date)).data;
  const termOn = (day = ""): string | undefined => {
    const running = terms.filter(
      ({ startDate, endDate }) => startDate <= day && day <= endDate,
    );
    return (running.find(({ id }) => id === currentTermId) ?? running.at(-1))
      ?.id;
  };
  // With a bad date the times are still read, so that only the field at fault is marked.
  const instantOf = (day = "2000-01-01", typed = ""): string => {
    const clock = fields.clockTime.safeParse(readTypedClock(typed)).data;
    return clock ? schoolInstant(day, clock, zone).toISOString() : "";
  };

  return {
    toBody: (values) => ({
      clinicId: values.clinicId,
      termId: termOn(dayOf(values)) ?? "",
      start: instantOf(dayOf(values), values.startTime),
      end: instantOf(dayOf(values), values.endTime),
      preceptorIds: idsOf(values.preceptors),
      capacity: readTypedNumber(values.capacity),
      cohortYears: values.cohortYears,
    }),
    check(values) {
      const [day, clinic] = [
        dayOf(values),
        clinics.find(({ id }) => id === values.clinicId),
      ];
      if (!day) return refusal("invalid", t("Enter a date."), "termId");
      if (!termOn(day))
        return refusal(
          "outside_term",
          t("No term includes this date."),
          "termId",
        );
      const [start, end] = [
        instantOf(day, values.startTime),
        instantOf(day, values.endTime),
      ];
      const term = terms.find(({ id }) => id === termOn(day));
      return (
        (clinic &&
          capacityRefusal(readTypedNumber(values.capacity) || 0, clinic)) ??
        (term && start && end
          ? timingRefusal({ start, end }, term, zone)
          : null)
      );
    },
    fieldFor: (field) =>
      ({
        termId: "date",
        start: "startTime",
        end: "endTime",
        preceptorIds: "preceptors",
      })[field],
  };
}
