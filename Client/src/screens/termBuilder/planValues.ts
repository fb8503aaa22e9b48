import {
  formatClock,
  type Person,
  type TermPattern,
  type WeeklyPattern,
} from "@chairtime/contract";
import type { DayRange } from "../../components/forms/DateRangeFields";
import { idsOf } from "../../components/forms/PeopleField";
import { readTypedClock, readTypedNumber } from "../../services/typedTime";

/** Its fields are named as the request's are, so that each refusal finds its field. */
export interface PatternValues {
  clinicId: string;
  weekdays: number[];
  startTime: string;
  endTime: string;
  preceptorIds: Person[];
  capacity: string;
  cohortYears: number[];
}

export interface PlanValues extends DayRange {
  termId: string;
  patterns: PatternValues[];
}

export function showPattern({
  clinicId,
  weekdays,
  startTime,
  endTime,
  preceptors,
  capacity,
  cohortYears = [],
}: TermPattern): PatternValues {
  return {
    clinicId,
    weekdays,
    cohortYears,
    startTime: formatClock(startTime),
    endTime: formatClock(endTime),
    preceptorIds: preceptors,
    capacity: String(capacity),
  };
}

export function readPattern(values: PatternValues): WeeklyPattern {
  return {
    ...values,
    startTime: readTypedClock(values.startTime),
    endTime: readTypedClock(values.endTime),
    preceptorIds: idsOf(values.preceptorIds),
    capacity: readTypedNumber(values.capacity),
  };
}
