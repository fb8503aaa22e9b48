import { randomUUID } from "node:crypto";
import {
  eachDay,
  type Impact,
  type Input,
  LIMITS,
  schoolInstant,
  type SessionSeries,
  termDayRefusal,
  type TermPlan,
  weekdayOf,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { notAvailable, refused, refuseIf } from "../../utils/problem";
import { termView } from "../../views/school";
import { load } from "../../views/view";
import { requirePeople } from "../people/requirePeople";
import { insertSessions } from "../sessions/createSession";
import { ImpactReport } from "../sessions/impactReport";
import {
  findSessions,
  type Placement,
  placeSessions,
} from "../sessions/placement";
import { reshapeSchedule } from "../sessions/scheduleLock";

function expand(
  { termId, firstDate, lastDate, patterns }: TermPlan,
  zone: string,
): Placement[] {
  const days = eachDay(firstDate, lastDate).map((day) => ({
    day,
    weekday: weekdayOf(day),
  }));
  const series = patterns.map((pattern) => ({
    pattern,
    dates: days.filter(({ weekday }) => pattern.weekdays.includes(weekday)),
  }));
  if (
    series.reduce((sum, { dates }) => sum + dates.length, 0) >
    LIMITS.sessionsPerPlan
  ) {
    throw refused(
      "too_many",
      `One plan makes at most ${LIMITS.sessionsPerPlan} sessions. Split it into shorter ranges.`,
      "lastDate",
    );
  }

  // Clinics share their hours, and each conversion from school time is slow.
  const instants = new Map<string, string>();
  const instantOf = (day: string, clock: string): string => {
    const instant =
      instants.get(day + clock) ??
      schoolInstant(day, clock, zone).toISOString();
    instants.set(day + clock, instant);
    return instant;
  };

  return series.flatMap(
    ({
      pattern: {
        clinicId,
        capacity,
        preceptorIds,
        cohortYears = [],
        startTime,
        endTime,
      },
      dates,
    }) => {
      const shared = {
        seriesId: randomUUID(),
        termId,
        clinicId,
        capacity,
        preceptorIds,
        cohortYears,
      };
      return dates.map(({ day }) => ({
        ...shared,
        id: randomUUID(),
        start: instantOf(day, startTime),
        end: instantOf(day, endTime),
      }));
    },
  );
}

async function planTerm(
  viewer: Viewer,
  plan: TermPlan,
): Promise<{ report: ImpactReport; placements: Placement[] }> {
  const term = await load(viewer, termView, plan.termId);
  refuseIf(
    termDayRefusal(plan.firstDate, term, "firstDate") ??
      termDayRefusal(plan.lastDate, term, "lastDate"),
  );
  await requirePeople(
    viewer,
    plan.patterns.flatMap((pattern) => pattern.preceptorIds),
    "preceptor",
    "preceptorIds",
  );
  const report = new ImpactReport();
  const wanted = expand(plan, viewer.school.timezone).sort((one, other) =>
    one.start.localeCompare(other.start),
  );
  const placements = await placeSessions(viewer, wanted, report, "skip");
  report.count(placements);
  return { report, placements };
}

async function savePlan(write: Write, plan: TermPlan): Promise<Placement[]> {
  await reshapeSchedule(write);
  const { report, placements } = await planTerm(write, plan);
  report.refuseClashes(write.school.timezone);
  if (placements.length === 0)
    throw refused(
      "no_sessions",
      "No open day in this range falls on those weekdays.",
      "lastDate",
    );
  await insertSessions(write, placements);
  return placements;
}

export async function previewTermPlan(
  viewer: Viewer,
  { body }: Input<"previewTermPlan">,
): Promise<Impact> {
  return (await planTerm(viewer, body)).report.preview(viewer.school.timezone);
}

export async function buildTerm(
  write: Write,
  { body }: Input<"buildTerm">,
): Promise<{ sessionCount: number }> {
  return { sessionCount: (await savePlan(write, body)).length };
}

export async function createSeries(
  write: Write,
  { body }: Input<"createSeries">,
): Promise<string> {
  const [first] = await savePlan(write, { ...body, patterns: [body] });
  return first?.seriesId ?? "";
}

export async function readSeries(
  viewer: Viewer,
  id: string,
): Promise<SessionSeries> {
  const sessions = await findSessions(viewer, sql`sessions.series_id = ${id}`);
  if (!sessions[0]) throw notAvailable();
  return {
    id,
    termId: sessions[0].termId,
    clinicId: sessions[0].clinicId,
    sessionCount: sessions.length,
    sessionIds: sessions.map((session) => session.id),
  };
}
