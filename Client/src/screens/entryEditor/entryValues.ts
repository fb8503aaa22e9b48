import {
  type Booking,
  type CaseDetail,
  fields,
  formatClock,
  millis,
  type Moment,
  type PlanStep,
  refusal,
  type Refusal,
  schoolClock,
  schoolDay,
  schoolInstant,
} from "@chairtime/contract";
import { currentEntryOf } from "../../components/entries/currentEntryOf";
import {
  readTypedClock,
  readTypedDay,
  showDay,
} from "../../services/typedTime";
import { t } from "../../translations/i18n";

export interface EntryValues {
  planStepId: string;
  sessionId: string;
  date: string;
  time: string;
  notes: string;
}

export function loggableSteps(detail: CaseDetail): PlanStep[] {
  return detail.planSteps.filter(
    ({ id }) =>
      (currentEntryOf(detail, id)?.status ?? "returned") === "returned",
  );
}

export function shownTime(
  moment: Moment,
  zone: string,
): Pick<EntryValues, "date" | "time"> {
  return {
    date: showDay(schoolDay(moment, zone)),
    time: formatClock(schoolClock(moment, zone)),
  };
}

/** Now, unless the visit is already over. */
export function timeOfVisit(
  visit: Booking | undefined,
  now: number,
  zone: string,
): Pick<EntryValues, "date" | "time"> {
  return shownTime(Math.min(now, visit ? millis(visit.end) : now), zone);
}

export function entryBody(
  { planStepId, sessionId, date, time, notes }: EntryValues,
  zone: string,
): {
  planStepId: string;
  sessionId: string | null;
  performedAt: string;
  notes: string;
} {
  const [day, clock] = [
    fields.day.safeParse(readTypedDay(date)).data,
    fields.clockTime.safeParse(readTypedClock(time)).data,
  ];
  return {
    planStepId,
    sessionId: sessionId || null,
    performedAt: clock
      ? schoolInstant(day ?? "2000-01-01", clock, zone).toISOString()
      : "",
    notes,
  };
}

export const ENTRY_MAPPING = {
  check: ({ date }: EntryValues): Refusal | null =>
    fields.day.safeParse(readTypedDay(date)).success
      ? null
      : refusal("invalid", t("Enter a date."), "date"),
  fieldFor: (field: string): string | undefined =>
    field === "performedAt" ? "time" : undefined,
};
