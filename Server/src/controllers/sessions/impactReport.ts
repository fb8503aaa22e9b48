import {
  type Findings,
  FINDINGS_SHOWN,
  formatMoment,
  type Impact,
  type Refusal,
  schoolClock,
  schoolDay,
  type Span,
  weekdayOf,
} from "@chairtime/contract";
import { refused } from "../../utils/problem";

type Place = Span & { clinicName: string };

/** Collects what a change to the schedule would do. A preview shows it; a save is refused by its clashes. */
export class ImpactReport {
  readonly impact: Impact = {
    sessionCount: 0,
    bookingCount: 0,
    weeks: [],
    skipped: { count: 0, items: [] },
    clashes: { count: 0, items: [] },
    warnings: { count: 0, items: [] },
  };
  private firstClash?: Refusal & { place: Place };
  private sessions: readonly Place[] = [];

  skip(place: Place, detail: string): void {
    this.add(this.impact.skipped, place, detail);
  }

  warn(place: Place, detail: string): void {
    this.add(this.impact.warnings, place, detail);
  }

  clash(place: Place, refusal: Refusal): void {
    this.firstClash ??= { ...refusal, place };
    this.add(this.impact.clashes, place, refusal.detail);
  }

  /** The sessions that the change makes or touches, in order of time. */
  count(sessions: readonly (Place & { bookedCount?: number })[]): void {
    this.sessions = sessions;
    this.impact.sessionCount = sessions.length;
    this.impact.bookingCount = sessions.reduce(
      (sum, { bookedCount = 0 }) => sum + bookedCount,
      0,
    );
  }

  /** Also sums the sessions up by clinic and hours, which a save has no need of. */
  preview(zone: string): Impact {
    const weeks = new Map<string, Impact["weeks"][number]>();
    for (const { clinicName, start, end } of this.sessions) {
      const [day, startTime, endTime] = [
        schoolDay(start, zone),
        schoolClock(start, zone),
        schoolClock(end, zone),
      ];
      const key = `${clinicName} ${startTime} ${endTime}`;
      const {
        weekdays = [],
        firstDate = day,
        count = 0,
      } = weeks.get(key) ?? {};
      weeks.set(key, {
        clinicName,
        startTime,
        endTime,
        firstDate,
        lastDate: day,
        count: count + 1,
        weekdays: [...new Set([...weekdays, weekdayOf(day)])].sort(),
      });
    }
    return {
      ...this.impact,
      weeks: [...weeks]
        .sort(([one], [other]) => one.localeCompare(other))
        .slice(0, FINDINGS_SHOWN)
        .map(([, week]) => week),
    };
  }

  /** `zone` is given where the change spans several sessions, so that the message says which one. */
  refuseClashes(zone?: string): void {
    if (!this.firstClash) return;
    const { code, detail, field, place } = this.firstClash;
    const others = this.impact.clashes.count - 1;
    const where = zone
      ? `${place.clinicName}, ${formatMoment(place.start, zone)}: `
      : "";
    throw refused(
      code,
      `${where}${detail}${others > 0 ? ` (${others} more ${others === 1 ? "clash" : "clashes"})` : ""}`,
      field,
    );
  }

  /** One cause is listed once, at its first session, however often it comes up. */
  private add(
    findings: Findings,
    { clinicName, start, end }: Place,
    detail: string,
  ): void {
    findings.count++;
    const listed = findings.items.find((finding) => finding.detail === detail);
    if (listed) listed.times++;
    else if (findings.items.length < FINDINGS_SHOWN)
      findings.items.push({
        clinicName,
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
        detail,
        times: 1,
      });
  }
}
