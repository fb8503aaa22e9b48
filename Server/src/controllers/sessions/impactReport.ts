import {
  type Findings,
  FINDINGS_SHOWN,
  formatMoment,
  type Impact,
  type Refusal,
  type Span,
} from "@chairtime/contract";
import { refused } from "../../utils/problem";

type Place = Span & { clinicName: string };

/** Collects what a change to the schedule would do. A preview shows it; a save is refused by its clashes. */
export class ImpactReport {
  readonly impact: Impact = {
    sessionCount: 0,
    bookingCount: 0,
    skipped: { count: 0, items: [] },
    clashes: { count: 0, items: [] },
    warnings: { count: 0, items: [] },
  };
  private firstClash?: Refusal & { place: Place };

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

  count(sessions: readonly { bookedCount: number }[]): void {
    this.impact.sessionCount += sessions.length;
    this.impact.bookingCount += sessions.reduce(
      (sum, { bookedCount }) => sum + bookedCount,
      0,
    );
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

  private add(
    findings: Findings,
    { clinicName, start, end }: Place,
    detail: string,
  ): void {
    if (findings.count++ < FINDINGS_SHOWN)
      findings.items.push({
        clinicName,
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
        detail,
      });
  }
}
