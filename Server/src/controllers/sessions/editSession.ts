import {
  type BodyOf,
  daysBetween,
  type Impact,
  type Input,
  millis,
  refusal,
  schoolClock,
  schoolDay,
  schoolInstant,
  type Session,
  shiftDay,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { refused, requireVersion } from "../../utils/problem";
import { uuids } from "../../utils/sql/fragments";
import { sessionView } from "../../views/sessions";
import { load } from "../../views/view";
import { requirePeople } from "../people/requirePeople";
import { tellBooked, tellEveryone } from "./audience";
import { placementRows } from "./createSession";
import { ImpactReport } from "./impactReport";
import { placeSessions } from "./placement";
import { reshapeSchedule } from "./scheduleLock";
import { sessionsInScope } from "./seriesScope";
import { staffSessions } from "./staffing";
import { reportStrandedBookings } from "./strandedBookings";

const PLAIN_FIELDS = [
  "clinicId",
  "termId",
  "capacity",
  "preceptorIds",
  "cohortYears",
] as const;

function same(one: unknown, other: unknown): boolean {
  return [one].flat().sort().join() === [other].flat().sort().join();
}

function retimed(
  before: Session,
  after: Pick<Session, "start" | "end">,
): boolean {
  return (
    millis(before.start) !== millis(after.start) ||
    millis(before.end) !== millis(after.end)
  );
}

/** Only what differs on the chosen session spreads through its series, so that one-off changes to the others survive. */
function spreader(
  chosen: Session,
  body: BodyOf<"editSession">,
  zone: string,
): (session: Session) => Session {
  const changed = Object.fromEntries(
    PLAIN_FIELDS.filter(
      (field) => body[field] && !same(body[field], chosen[field]),
    ).map((field) => [field, body[field]]),
  );
  const { start = chosen.start, end = chosen.end } = body;
  const nights = daysBetween(schoolDay(start, zone), schoolDay(end, zone));

  return (session) => {
    if (session.id === chosen.id) return { ...session, ...changed, start, end };
    if (!retimed(chosen, { start, end })) return { ...session, ...changed };
    const day = schoolDay(session.start, zone);
    return {
      ...session,
      ...changed,
      start: schoolInstant(day, schoolClock(start, zone), zone).toISOString(),
      end: schoolInstant(
        shiftDay(day, nights),
        schoolClock(end, zone),
        zone,
      ).toISOString(),
    };
  };
}

export interface Revision {
  report: ImpactReport;
  revised: Session[];
  moved: Session[];
  restaffed: Session[];
}

/** Works out and checks what `change` would make of each session. */
export async function reviseSessions(
  viewer: Viewer,
  sessions: Session[],
  change: (session: Session) => Session,
): Promise<Revision> {
  const report = new ImpactReport();
  const revised = await placeSessions(
    viewer,
    sessions.map(change),
    report,
    "clash",
  );
  const revision: Revision = { report, revised, moved: [], restaffed: [] };
  report.count(revised);

  revised.forEach((after, index) => {
    const before = sessions[index] ?? after;
    const intoPast = (edge: "start" | "end"): boolean =>
      millis(after[edge]) !== millis(before[edge]) &&
      millis(after[edge]) <= millis(viewer.now);
    const past = (["start", "end"] as const).find(intoPast);
    if (past)
      report.clash(
        after,
        refusal("in_the_past", "Choose a time that is still to come.", past),
      );
    if (after.capacity < after.bookedCount)
      report.clash(
        after,
        refusal(
          "below_bookings",
          `${after.bookedCount} chairs are already booked.`,
          "capacity",
        ),
      );
    if (retimed(before, after) || before.clinicId !== after.clinicId)
      revision.moved.push(after);
    else if (!same(before.preceptorIds, after.preceptorIds))
      revision.restaffed.push(after);
  });
  await reportStrandedBookings(viewer, revision.moved, report);
  return revision;
}

export async function saveRevision(
  write: Write,
  { report, revised, moved, restaffed }: Revision,
): Promise<void> {
  report.refuseClashes(revised.length > 1 ? write.school.timezone : undefined);
  await write.db.rows(sql`
    update sessions set (clinic_id, term_id, starts_at, ends_at, capacity, cohort_years) =
      (given.clinic_id, given.term_id, given.starts_at, given.ends_at, given.capacity, given.cohort_years)
    from ${placementRows(revised)} where sessions.id = given.id`);
  // A session that is put off after it began has a waitlist again.
  const putOff = moved.filter(({ start }) => millis(start) > millis(write.now));
  await write.db.rows(sql`
    update waitlist_places set lapsed_at = null, told_at = null
    where session_id = any(${uuids(putOff.map(({ id }) => id))}) and lapsed_at is not null`);
  const [newcomer, ...others] = await staffSessions(write, revised);
  await tellEveryone(write, moved, { kind: "session_moved" });
  // Notices of a kind fold into one, which can name only one preceptor.
  const takenOver =
    newcomer &&
    others.length === 0 &&
    restaffed.every(({ preceptorIds }) => preceptorIds.includes(newcomer));
  await tellBooked(
    write,
    restaffed,
    takenOver
      ? { kind: "session_taken_over", subjectId: newcomer }
      : { kind: "session_restaffed" },
  );
}

async function planEdit(
  viewer: Viewer,
  { id, body }: Input<"editSession">,
): Promise<Revision> {
  const zone = viewer.school.timezone;
  const chosen = await load(viewer, sessionView, id);
  requireVersion(chosen, body.version);
  const sessions = await sessionsInScope(viewer, chosen, body.scope);
  if (
    sessions.length > 1 &&
    body.start &&
    schoolDay(body.start, zone) !== schoolDay(chosen.start, zone)
  ) {
    throw refused(
      "new_day_for_series",
      "A new date applies to one session only. For other weekdays, cancel these and add a new series.",
      "start",
    );
  }
  const added = (body.preceptorIds ?? []).filter(
    (preceptorId) => !chosen.preceptorIds.includes(preceptorId),
  );
  await requirePeople(viewer, added, "preceptor", "preceptorIds");
  return reviseSessions(viewer, sessions, spreader(chosen, body, zone));
}

export async function previewSessionEdit(
  viewer: Viewer,
  input: Input<"editSession">,
): Promise<Impact> {
  return (await planEdit(viewer, input)).report.preview(viewer.school.timezone);
}

export async function editSession(
  write: Write,
  input: Input<"editSession">,
): Promise<string> {
  await reshapeSchedule(write);
  await saveRevision(write, await planEdit(write, input));
  return input.id;
}
