import {
  type BodyOf,
  type Impact,
  type Input,
  LIMITS,
  type Page,
  refusal,
  type Refusal,
  type Rotation,
  schoolClock,
  schoolDay,
  seatRefusal,
  type Session,
  type Span,
  type Standing,
  weekdayOf,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { rotations } from "../../models";
import { covers } from "../../policies/supervision";
import { found, refused } from "../../utils/problem";
import { rowsOf, uuids } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { rotationView } from "../../views/planning";
import { standingJson } from "../../views/seating";
import { load, readPage } from "../../views/view";
import { endFutureBookings } from "../bookings/endBookings";
import { nextFreeChair, type Room, roomJson } from "../bookings/seat";
import { notify } from "../notices/storeNotices";
import { requirePeople } from "../people/requirePeople";
import { ImpactReport } from "../sessions/impactReport";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { SpanIndex } from "../sessions/spanIndex";
import { sessionsOnDays } from "./closures";

type Roster = BodyOf<"createRotation">;

interface Duty extends Span {
  sessionId: string;
  studentId: string;
  chair: number;
}

export function listRotations(
  viewer: Viewer,
  { query }: Input<"listRotations">,
): Promise<JsonText<Page<Rotation>>> {
  return readPage(
    viewer,
    rotationView,
    query,
    { by: "rotations.first_date", type: "date" },
    query.from && sql`rotations.last_date >= ${query.from}`,
  );
}

async function sessionsOf(viewer: Viewer, roster: Roster): Promise<Session[]> {
  const { actor, school } = viewer;
  const sessions = await sessionsOnDays(
    viewer,
    roster,
    actor.role === "preceptor" ? covers(actor.id, "sessions.id") : undefined,
  );
  return sessions.filter(({ start }) => {
    const partOfDay =
      schoolClock(start, school.timezone) < "12:00" ? "morning" : "afternoon";
    return (
      roster.weekdays.includes(weekdayOf(schoolDay(start, school.timezone))) &&
      ["all", partOfDay].includes(roster.partOfDay)
    );
  });
}

async function planRotation(
  viewer: Viewer,
  roster: Roster,
): Promise<{ report: ImpactReport; duties: Duty[] }> {
  const students = await requirePeople(
    viewer,
    roster.studentIds,
    "student",
    "studentIds",
  );
  const sessions = await sessionsOf(viewer, roster);
  if (sessions.length * students.length > LIMITS.dutiesPerRotation)
    throw refused(
      "too_many",
      `One rotation makes at most ${LIMITS.dutiesPerRotation} duties.`,
      "lastDate",
    );
  const facts = await viewer.db.rows<{
    room: Room;
    standings: Record<string, Standing>;
  }>(sql`
    select ${roomJson} as room,
      (select json_object_agg(rostered, ${standingJson(sql`rostered`, viewer.school.timezone)}) from unnest(${uuids(roster.studentIds)}) rostered) as standings
    from sessions where sessions.id = any(${uuids(sessions.map(({ id }) => id))}) order by sessions.starts_at, sessions.id`);

  const report = new ImpactReport();
  const duties: Duty[] = [];
  const tally = new Map<string, number>();
  const dutiesOf = ({ id }: { id: string }): number => tally.get(id) ?? 0;
  const planned = new SpanIndex<Duty>();
  for (const { room, standings } of facts) {
    const place = { ...room, clinicName: sessions[0]?.clinicName ?? "" };
    const beside = planned.overlapping(room.clinicId, room);
    room.takenChairs.push(...beside.map((duty) => duty.chair));

    // Where chairs are short, those with the fewest duties so far go first.
    for (const { id: studentId, fullName } of [...students].sort(
      (one, other) => dutiesOf(one) - dutiesOf(other),
    )) {
      const standing = found(
        [standings[studentId]].filter((each) => each !== undefined),
      );
      standing.overlapping ||= beside.some(
        (duty) => duty.studentId === studentId,
      );
      const chair = nextFreeChair(room);
      const obstacle: Refusal | null =
        seatRefusal(room, standing, { ...viewer, role: viewer.actor.role }) ??
        (chair
          ? null
          : refusal("session_full", "The student finds no free chair."));
      if (obstacle) {
        const detail = obstacle.detail.replace("The student", () => fullName);
        if (roster.skipClashes) report.skip(place, detail);
        else report.clash(place, { code: obstacle.code, detail });
      } else if (chair) {
        const duty = {
          sessionId: room.id,
          studentId,
          chair,
          start: room.start,
          end: room.end,
        };
        duties.push(duty);
        tally.set(studentId, dutiesOf({ id: studentId }) + 1);
        planned.add(room.clinicId, duty);
        room.takenChairs.push(chair);
        room.bookedCount++;
      }
    }
  }
  report.count(sessions);
  report.impact.bookingCount = duties.length;
  for (const student of students)
    if (sessions[0] && dutiesOf(student) === 0)
      report.warn(sessions[0], `${student.fullName} gets no duty at all.`);
  return { report, duties };
}

export async function previewRotation(
  viewer: Viewer,
  { body }: Input<"previewRotation">,
): Promise<Impact> {
  return (await planRotation(viewer, body)).report.preview(
    viewer.school.timezone,
  );
}

export async function createRotation(
  write: Write,
  { body }: Input<"createRotation">,
): Promise<string> {
  await reshapeSchedule(write);
  const { report, duties } = await planRotation(write, body);
  report.refuseClashes(write.school.timezone);
  if (duties.length === 0)
    throw refused(
      "no_sessions",
      "No coming session on those days has room for these students.",
      "lastDate",
    );

  const { id } = found(
    await write.db
      .insert(rotations)
      .values({ ...body, schoolId: write.school.id, createdBy: write.actor.id })
      .returning({ id: rotations.id }),
  );
  await write.db.rows(sql`
    with duties as (select * from ${rowsOf(duties, `"sessionId" uuid, "studentId" uuid, chair int`)}),
    served as (delete from waitlist_places where (session_id, student_id) in (select "sessionId", "studentId" from duties))
    insert into bookings (school_id, session_id, clinic_id, starts_at, ends_at, student_id, rotation_id, chair_number, status, decided_by)
    select school_id, id, clinic_id, starts_at, ends_at, "studentId", ${id}, chair, 'approved', ${write.actor.id}
    from duties join sessions on sessions.id = "sessionId"`);
  for (const { studentId, sessionId } of duties)
    notify(write, [studentId], { kind: "rostered", sessionId });
  return id;
}

export async function endRotation(
  write: Write,
  { id }: Input<"endRotation">,
): Promise<string> {
  await reshapeSchedule(write);
  await load(write, rotationView, id);
  await endFutureBookings(
    write,
    sql`bookings.rotation_id = ${id}`,
    "rotation_ended",
  );
  return id;
}
