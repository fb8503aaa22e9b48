import {
  fields,
  formatDay,
  schoolClock,
  schoolDay,
  weekdayOf,
  type WeeklyPattern,
} from "@chairtime/contract";
import { useMemo } from "react";
import { useViewer } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { dots, weekdayName } from "../../services/wording";
import { t } from "../../translations/i18n";

export interface Hours extends Pick<
  WeeklyPattern,
  "weekdays" | "startTime" | "endTime"
> {
  /** Where they fall on one day, rather than every week. */
  date?: string;
}

/** Where and when some preceptors teach, in a stored session or in one still being planned. */
export interface Shift extends Hours {
  id?: string;
  clinicName: string;
  preceptorIds: string[];
}

export type StoredShift = Required<Shift> &
  Pick<WeeklyPattern, "clinicId" | "capacity">;

/** A few days are named, and more are summed up by their weekdays. */
const NAMED_DATES = 3;

/** The scheduled sessions of a range, whose days may be half typed. */
export function useShifts(
  firstDate: string,
  lastDate = firstDate,
): StoredShift[] {
  const { zone } = useViewer();
  const [from, to] = [firstDate, lastDate].map(
    (day) => fields.day.safeParse(day).data,
  );
  const sessions = useWholeList(
    "listSessions",
    { from, to },
    { enabled: Boolean(from && to && from <= to) },
  ).data;
  return useMemo(
    () =>
      (sessions ?? [])
        .filter(({ status }) => status === "scheduled")
        .map((session) => {
          const date = schoolDay(session.start, zone);
          return {
            ...session,
            date,
            weekdays: [weekdayOf(date)],
            startTime: schoolClock(session.start, zone),
            endTime: schoolClock(session.end, zone),
          };
        }),
    [sessions, zone],
  );
}

/** The weekdays on which the two overlap. */
export function meetingDays(one: Hours, other: Hours): number[] {
  const apart =
    one.startTime >= other.endTime ||
    other.startTime >= one.endTime ||
    (one.date && other.date && one.date !== other.date);
  return apart
    ? []
    : one.weekdays.filter((day) => other.weekdays.includes(day));
}

/** For each preceptor who teaches at any of the wanted hours, a line that says where and when. */
export function busyNotes(
  wanted: Hours[],
  shifts: Shift[],
): Record<string, string> {
  const meetings = shifts
    .map((shift) => ({
      ...shift,
      weekdays: wanted.flatMap((hours) => meetingDays(hours, shift)),
    }))
    .filter(({ weekdays }) => weekdays.length > 0);
  const listed = (names: string[], between = ", "): string =>
    [...new Set(names)].join(between);
  const noteOn = (id: string): string => {
    const own = meetings.filter(({ preceptorIds }) =>
      preceptorIds.includes(id),
    );
    const dates = own.flatMap(({ date }) => date ?? []);
    return dots(
      t("Busy in {{clinics}}", {
        clinics: listed(own.map(({ clinicName }) => clinicName)),
      }),
      dates.length === own.length && dates.length <= NAMED_DATES
        ? listed(
            dates.map((date) => formatDay(date)),
            "; ",
          )
        : listed(
            own
              .flatMap(({ weekdays }) => weekdays)
              .sort()
              .map(weekdayName),
          ),
    );
  };
  const busy = new Set(meetings.flatMap(({ preceptorIds }) => preceptorIds));
  return Object.fromEntries([...busy].map((id) => [id, noteOn(id)]));
}
