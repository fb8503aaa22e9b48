import {
  type BodyOf,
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
import { BLANK_STEP, readStep } from "../../components/steps/stepValues";
import type { DraftValues } from "../../services/drafts/draft";
import {
  readTypedClock,
  readTypedDay,
  showDay,
} from "../../services/typedTime";
import { t } from "../../translations/i18n";

/** In place of a step's id, for work that the plan did not have. */
export const UNPLANNED = "unplanned";

export type EntryValues = DraftValues["procedure"];

export const PLAIN_ENTRY = {
  unfinished: false,
  differed: false,
  actualStep: BLANK_STEP,
  competencyAttempt: false,
  notes: "",
};

export function loggableSteps(detail: CaseDetail): PlanStep[] {
  return detail.planSteps.filter(
    ({ id, state }) =>
      (state === "planned" || state === "proposed") &&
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
  {
    planStepId,
    differed,
    actualStep,
    competencyAttempt,
    sessionId,
    date,
    time,
    notes,
  }: EntryValues,
  zone: string,
): Omit<BodyOf<"logEntry">, "caseId"> {
  const [day, clock] = [
    fields.day.safeParse(readTypedDay(date)).data,
    fields.clockTime.safeParse(readTypedClock(time)).data,
  ];
  return {
    planStepId: planStepId === UNPLANNED ? undefined : planStepId,
    actualStep:
      differed || planStepId === UNPLANNED ? readStep(actualStep) : null,
    competencyAttempt,
    sessionId: sessionId || null,
    performedAt: clock
      ? schoolInstant(day ?? "2000-01-01", clock, zone).toISOString()
      : "",
    notes,
  };
}

export const ENTRY_MAPPING = {
  check({ date, planStepId }: EntryValues): Refusal | null {
    if (!planStepId)
      return refusal("invalid", t("Choose a plan step."), "planStepId");
    return fields.day.safeParse(readTypedDay(date)).success
      ? null
      : refusal("invalid", t("Enter a date."), "date");
  },
  fieldFor: (field: string): string | undefined =>
    field === "performedAt" ? "time" : undefined,
};
