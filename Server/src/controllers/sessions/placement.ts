import {
  capacityRefusal,
  type Clinic,
  type Closure,
  millis,
  peakChairs,
  refusal,
  type Refusal,
  schoolDay,
  type Session,
  staffingWarning,
  type Term,
  timingRefusal,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { found, notAvailable } from "../../utils/problem";
import {
  allOf,
  at,
  clinicNameOf,
  endsAfter,
  type Fragment,
  mayEndAfter,
  uuids,
} from "../../utils/sql/fragments";
import { jsonArray, jsonObject } from "../../utils/sql/json";
import { closureView } from "../../views/planning";
import { clinicView, termView } from "../../views/school";
import { PRECEPTOR_IDS, sessionView } from "../../views/sessions";
import { nestedList, visibleRows } from "../../views/view";
import type { ImpactReport } from "./impactReport";
import { SpanIndex } from "./spanIndex";

/** A session as it would be after a change. */
export type Placement = Pick<
  Session,
  | "id"
  | "clinicId"
  | "termId"
  | "seriesId"
  | "start"
  | "end"
  | "capacity"
  | "preceptorIds"
  | "cohortYears"
>;

type Named = Placement & { clinicName: string };
type Neighbor = Omit<Named, "termId" | "seriesId" | "cohortYears">;

interface Surroundings {
  clinics: Clinic[];
  terms: Term[];
  closures: Closure[];
  names: Record<string, string>;
  /** The sessions of those days that share a clinic or a preceptor with any of them. */
  stored: Neighbor[];
}

export async function findSessions(
  viewer: Viewer,
  where: Fragment,
): Promise<Session[]> {
  const rows = await viewer.db.rows<{ session: Session }>(
    sql`select ${sessionView.json(viewer)} as session ${visibleRows(viewer, sessionView, where)} order by sessions.starts_at, sessions.id`,
  );
  return rows.map((row) => row.session);
}

const neighborJson = jsonObject<Neighbor>({
  id: "sessions.id",
  clinicId: "sessions.clinic_id",
  clinicName: clinicNameOf("sessions.clinic_id"),
  start: "sessions.starts_at",
  end: "sessions.ends_at",
  capacity: "sessions.capacity",
  preceptorIds: PRECEPTOR_IDS,
});

async function surroundingsOf(
  viewer: Viewer,
  placements: Placement[],
): Promise<Surroundings> {
  const first = new Date(
    Math.min(...placements.map(({ start }) => millis(start))),
  );
  const last = new Date(Math.max(...placements.map(({ end }) => millis(end))));
  const idsOf = (pick: (placement: Placement) => string | string[]): SQL =>
    uuids([...new Set(placements.flatMap(pick))]);
  const clinicIds = idsOf((each) => each.clinicId);
  const preceptorIds = idsOf((each) => each.preceptorIds);
  const neighboring = allOf(
    "sessions.status = 'scheduled'",
    endsAfter("sessions", first),
    sql`sessions.starts_at < ${at(last)}`,
    sql`sessions.clinic_id = any(${clinicIds}) or sessions.id in (
      select session_id from session_preceptors cover
      where preceptor_id = any(${preceptorIds}) and ${mayEndAfter("cover", first)} and cover.starts_at < ${at(last)})`,
  );
  return found(
    await viewer.db.rows<Surroundings>(sql`select
      ${nestedList(viewer, clinicView, sql`clinics.id = any(${clinicIds})`, "clinics.name")} as clinics,
      ${nestedList(viewer, termView, sql`terms.id = any(${idsOf((each) => each.termId)})`, "terms.name")} as terms,
      ${nestedList(viewer, closureView, sql`closures.last_date >= ${schoolDay(first, viewer.school.timezone)}`, "closures.first_date")} as closures,
      (select json_object_agg(id, full_name) from users where school_id = ${viewer.school.id} and id = any(${preceptorIds})) as names,
      ${jsonArray(neighborJson, sql`${visibleRows(viewer, sessionView, neighboring)} order by sessions.starts_at, sessions.id`)} as stored`),
  );
}

function crowdingRefusal(
  placement: Placement,
  beside: Neighbor[],
  clinic: Clinic,
): Refusal | null {
  const left = clinic.chairCount - peakChairs(placement, beside);
  if (placement.capacity <= left) return null;
  return refusal(
    "chairs_in_use",
    `Other sessions at this time leave ${left} of the ${clinic.chairCount} chairs in ${clinic.name}.`,
    "capacity",
  );
}

/**
 * Checks sessions against their clinic, their term, closures, the stored sessions and each other.
 * Returns those that no closure left out; the report says whether they can be saved.
 */
export async function placeSessions<P extends Placement>(
  viewer: Viewer,
  placements: P[],
  report: ImpactReport,
  onClosure: "skip" | "clash",
): Promise<(P & Named)[]> {
  if (placements.length === 0) return [];
  const { timezone, chairsPerPreceptor } = viewer.school;
  const { clinics, terms, closures, names, stored } = await surroundingsOf(
    viewer,
    placements,
  );

  const index = new SpanIndex<Neighbor>();
  const file = (session: Neighbor): void =>
    [session.clinicId, ...session.preceptorIds].forEach((owner) =>
      index.add(owner, session),
    );
  const changing = new Set(placements.map(({ id }) => id));
  stored.filter(({ id }) => !changing.has(id)).forEach(file);
  // A closure spares a session that is under way, which can then still be changed where it stands.
  const spared = ({ id, clinicId, start }: Placement): boolean =>
    stored.some(
      (held) =>
        held.id === id &&
        held.clinicId === clinicId &&
        millis(held.start) === millis(start),
    );

  return placements.flatMap((each) => {
    const clinic = clinics.find(({ id }) => id === each.clinicId);
    const term = terms.find(({ id }) => id === each.termId);
    if (!clinic || !term) throw notAvailable();
    const placement = { ...each, clinicName: clinic.name };

    const day = schoolDay(placement.start, timezone);
    const closure = closures.find(
      ({ clinicId, firstDate, lastDate }) =>
        (clinicId ?? clinic.id) === clinic.id &&
        firstDate <= day &&
        day <= lastDate,
    );
    if (closure && onClosure === "skip") {
      report.skip(placement, `Closed: ${closure.name}`);
      return [];
    }

    const beside = index.overlapping(clinic.id, placement);
    const clash =
      capacityRefusal(placement.capacity, clinic) ??
      timingRefusal(placement, term, timezone) ??
      (closure && !spared(placement)
        ? refusal("closed", `Closed on that day: ${closure.name}.`, "start")
        : null) ??
      crowdingRefusal(placement, beside, clinic);
    if (clash) {
      report.clash(placement, clash);
      return [placement];
    }

    if (beside.length > 0)
      report.warn(placement, "Shares the clinic with another session.");
    for (const preceptorId of placement.preceptorIds) {
      const [elsewhere] = index.overlapping(preceptorId, placement);
      if (elsewhere)
        report.warn(
          placement,
          `${names[preceptorId]} is also in ${elsewhere.clinicName} then.`,
        );
    }
    const stretched = staffingWarning(
      placement.capacity,
      placement.preceptorIds.length,
      chairsPerPreceptor,
    );
    if (stretched) report.warn(placement, stretched);
    file(placement);
    return [placement];
  });
}
