import {
  eachDay,
  millis,
  schoolClock,
  schoolDay,
  type Session,
  shiftDay,
  type Span,
  weekdayOf,
} from "@chairtime/contract";

/** A closure, or the student's own time away. */
export interface DayNote {
  id: string;
  text: string;
  firstDate: string;
  lastDate: string;
}

export interface WeekDay {
  day: string;
  isToday: boolean;
  sessions: Session[];
  notes: DayNote[];
}

/** Monday to Friday, and any weekend day that has sessions. */
export function weekDays(
  monday: string,
  today: string,
  sessions: Session[],
  notes: DayNote[],
  zone: string,
): WeekDay[] {
  const days = sessions.map((session) => schoolDay(session.start, zone));
  return eachDay(monday, shiftDay(monday, 6))
    .map((day) => ({
      day,
      isToday: day === today,
      sessions: sessions.filter((_, index) => days[index] === day),
      notes: notes.filter(
        ({ firstDate, lastDate }) => firstDate <= day && day <= lastDate,
      ),
    }))
    .filter(
      ({ day, sessions: held }) => weekdayOf(day) <= 5 || held.length > 0,
    );
}

export function inOrder(sessions: Session[]): Session[] {
  return [...sessions].sort(
    (one, other) =>
      millis(one.start) - millis(other.start) ||
      one.clinicName.localeCompare(other.clinicName),
  );
}

export function hourOfDay(moment: Span["start"], zone: string): number {
  const [hours = 0, minutes = 0] = schoolClock(moment, zone)
    .split(":")
    .map(Number);
  return hours + minutes / 60;
}

/** A session that runs past midnight is drawn to the foot of its first day. */
export function hoursOfSpan(
  span: Span,
  zone: string,
): { from: number; until: number } {
  const [from, until] = [
    hourOfDay(span.start, zone),
    hourOfDay(span.end, zone),
  ];
  return { from, until: until > from ? until : 24 };
}

export interface Laned<Item> {
  item: Item;
  lane: number;
  lanes: number;
}

/** Gives overlapping items lanes side by side. Each takes the first lane that has come free. */
export function assignLanes<Item extends Span>(items: Item[]): Laned<Item>[] {
  const clusters: {
    laneEnds: number[];
    members: { item: Item; lane: number }[];
  }[] = [];
  for (const item of [...items].sort(
    (one, other) => millis(one.start) - millis(other.start),
  )) {
    const isFree = (end: number): boolean => end <= millis(item.start);
    let cluster = clusters.at(-1);
    if (!cluster || cluster.laneEnds.every(isFree))
      clusters.push((cluster = { laneEnds: [], members: [] }));
    const lane = cluster.laneEnds.some(isFree)
      ? cluster.laneEnds.findIndex(isFree)
      : cluster.laneEnds.length;
    cluster.laneEnds[lane] = millis(item.end);
    cluster.members.push({ item, lane });
  }
  return clusters.flatMap(({ laneEnds, members }) =>
    members.map((member) => ({ ...member, lanes: laneEnds.length })),
  );
}

export const HOUR_GUTTER = 44;
const THINNEST_TILE = 58;
const GRID_WIDTH = 600;

/**
 * One person or clinic gets the hours, while every tile stays wide enough to read.
 * Otherwise a wide screen gets a row per clinic, and a narrow one a list.
 */
export function weekLayout(
  days: Pick<WeekDay, "sessions">[],
  width: number,
  filtered: boolean,
): "hours" | "clinics" | "week list" | "day list" {
  const lanes = Math.max(
    1,
    ...days.flatMap(({ sessions }) =>
      assignLanes(sessions).map((each) => each.lanes),
    ),
  );
  if (filtered && (width - HOUR_GUTTER) / days.length / lanes >= THINNEST_TILE)
    return "hours";
  if (width >= GRID_WIDTH) return "clinics";
  return filtered ? "week list" : "day list";
}
