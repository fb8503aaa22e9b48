import {
  fields,
  schoolClock,
  schoolDay,
  shiftDay,
  weekdayOf,
  type WeeklyPattern,
} from "@chairtime/contract";
import { useViewer } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { dots, weekdayName } from "../../services/wording";
import { t } from "../../translations/i18n";

export type Hours = Pick<WeeklyPattern, "weekdays" | "startTime" | "endTime">;

/** Where and when some preceptors teach, in a stored session or in one still being planned. */
export interface Shift extends Hours {
  id?: string;
  clinicName: string;
  preceptorIds: string[];
}

/** The sessions of a range's first week, which stands for the rest. The days may be half typed. */
export function useShifts(firstDate: string, lastDate = firstDate): Shift[] {
  const { zone } = useViewer();
  const [from, last] = [firstDate, lastDate].map(
    (day) => fields.day.safeParse(day).data,
  );
  const to =
    from && last && from <= last
      ? [last, shiftDay(from, 6)].sort()[0]
      : undefined;
  const sessions = useWholeList(
    "listSessions",
    { from, to },
    { enabled: Boolean(to) },
  );
  return (sessions.data ?? [])
    .filter(({ status }) => status === "scheduled")
    .map(({ id, clinicName, preceptorIds, start, end }) => ({
      id,
      clinicName,
      preceptorIds,
      weekdays: [weekdayOf(schoolDay(start, zone))],
      startTime: schoolClock(start, zone),
      endTime: schoolClock(end, zone),
    }));
}

/** For each preceptor who teaches at any of the wanted hours, a line that says where. */
export function busyNotes(
  wanted: Hours[],
  shifts: Shift[],
): Record<string, string> {
  const meetings = shifts.flatMap((shift) =>
    wanted
      .filter(
        ({ startTime, endTime }) =>
          startTime < shift.endTime && shift.startTime < endTime,
      )
      .flatMap(({ weekdays }) =>
        weekdays.filter((day) => shift.weekdays.includes(day)),
      )
      .map((weekday) => ({ ...shift, weekday })),
  );
  const listed = (names: string[]): string => [...new Set(names)].join(", ");
  const noteOn = (id: string): string => {
    const own = meetings.filter(({ preceptorIds }) =>
      preceptorIds.includes(id),
    );
    return dots(
      t("Busy in {{clinics}}", {
        clinics: listed(own.map(({ clinicName }) => clinicName)),
      }),
      listed(
        own
          .map(({ weekday }) => weekday)
          .sort()
          .map(weekdayName),
      ),
    );
  };
  const busy = new Set(meetings.flatMap(({ preceptorIds }) => preceptorIds));
  return Object.fromEntries([...busy].map((id) => [id, noteOn(id)]));
}
