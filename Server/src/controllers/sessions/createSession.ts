import { randomUUID } from "node:crypto";
import type { Input } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { rowsOf } from "../../utils/sql/fragments";
import { requirePeople } from "../people/requirePeople";
import { ImpactReport } from "./impactReport";
import { type Placement, placeSessions } from "./placement";
import { reshapeSchedule } from "./scheduleLock";
import { staffSessions } from "./staffing";

export function placementRows(placements: readonly Placement[]): SQL {
  const rows = placements.map((each) => ({
    id: each.id,
    clinic_id: each.clinicId,
    term_id: each.termId,
    series_id: each.seriesId,
    // Cut to milliseconds, which is all that JavaScript can hand back.
    starts_at: new Date(each.start),
    ends_at: new Date(each.end),
    capacity: each.capacity,
    cohort_years: each.cohortYears,
  }));
  return rowsOf(
    rows,
    "id uuid, clinic_id uuid, term_id uuid, series_id uuid, starts_at timestamptz, ends_at timestamptz, capacity int, cohort_years int[]",
  );
}

export async function insertSessions(
  write: Write,
  placements: readonly Placement[],
): Promise<void> {
  await write.db.rows(sql`
    insert into sessions (school_id, id, clinic_id, term_id, series_id, starts_at, ends_at, capacity, cohort_years)
    select ${write.school.id}, given.* from ${placementRows(placements)}`);
  await staffSessions(write, placements);
}

export async function createSession(
  write: Write,
  { body }: Input<"createSession">,
): Promise<string> {
  await reshapeSchedule(write);
  const placement = {
    ...body,
    id: randomUUID(),
    seriesId: null,
    cohortYears: body.cohortYears ?? [],
  };
  const report = new ImpactReport();
  await requirePeople(write, body.preceptorIds, "preceptor", "preceptorIds");
  await placeSessions(write, [placement], report, "clash");
  report.refuseClashes();
  await insertSessions(write, [placement]);
  return placement.id;
}
