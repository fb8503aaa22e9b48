import {
  type BodyOf,
  LIMITS,
  refusal,
  type Refusal,
  schoolClock,
  schoolDay,
  seatRefusal,
  type Session,
  type Span,
  type Standing,
  weekdayOf,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { covers } from "../../policies/supervision";
import { found, refused } from "../../utils/problem";
import {
  at,
  clinicNameOf,
  live,
  nameOf,
  uuids,
} from "../../utils/sql/fragments";
import { standingJson } from "../../views/seating";
import { nextFreeChair, type Room, roomJson } from "../bookings/seat";
import { requirePeople } from "../people/requirePeople";
import { ImpactReport } from "../sessions/impactReport";
import { SpanIndex } from "../sessions/spanIndex";
import { sessionsOnDays } from "./closures";

type Roster = BodyOf<"createRotation">;

export interface Duty extends Span {
  sessionId: string;
  studentId: string;
  chair: number;
}

interface EarlierDuty extends Duty {
  id: string;
  studentName: string;
  clinicName: string;
  isLive: boolean;
  isToCome: boolean;
}

interface RotationPlan {
  report: ImpactReport;
  duties: Duty[];
  /** The coming duties that no longer fit the roster. */
  droppedIds: string[];
}

/** A rotation's live duties, and those that staff cancelled one by one, which a correction must not bring back. */
function earlierDuties(
  { db, now }: Viewer,
  rotationId: string,
): Promise<EarlierDuty[]> {
  return db.rows<EarlierDuty>(sql`
    select id, session_id as "sessionId", student_id as "studentId", chair_number as chair, starts_at as start, ends_at as end,
      ${sql.raw(nameOf("bookings.student_id"))} as "studentName", ${sql.raw(clinicNameOf("bookings.clinic_id"))} as "clinicName",
      ${live()} as "isLive", starts_at > ${at(now)} as "isToCome"
    from bookings where rotation_id = ${rotationId} and cancel_cause is null order by starts_at, chair_number`);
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

/** The duties to add for a roster and, where it corrects a rotation, those to cancel. */
export async function planRotation(
  viewer: Viewer,
  roster: Roster,
  rotationId?: string,
): Promise<RotationPlan> {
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
  const sessionIds = new Set(sessions.map(({ id }) => id));
  const earlier = rotationId ? await earlierDuties(viewer, rotationId) : [];
  const dropped = earlier.filter(
    ({ isLive, isToCome, sessionId, studentId }) =>
      isLive &&
      isToCome &&
      !(sessionIds.has(sessionId) && roster.studentIds.includes(studentId)),
  );
  const droppedIds = dropped.map(({ id }) => id);
  const facts = await viewer.db.rows<{
    room: Room;
    standings: Record<string, Standing>;
  }>(sql`
    select ${roomJson} as room,
      (select json_object_agg(rostered, ${standingJson(sql`rostered`, viewer.school.timezone, droppedIds)}) from unnest(${uuids(roster.studentIds)}) rostered) as standings
    from sessions where sessions.id = any(${uuids([...sessionIds])}) order by sessions.starts_at, sessions.id`);

  const report = new ImpactReport();
  const duties: Duty[] = [];
  const tally = new Map<string, number>();
  const dutiesOf = ({ id }: { id: string }): number => tally.get(id) ?? 0;
  const countDuty = (id: string, by = 1): void =>
    void tally.set(id, dutiesOf({ id }) + by);
  for (const duty of earlier) if (duty.isLive) countDuty(duty.studentId);
  for (const duty of dropped) {
    countDuty(duty.studentId, -1);
    report.warn(duty, `${duty.studentName} comes off duty.`);
  }
  const planned = new SpanIndex<Duty>();
  for (const { room, standings } of facts) {
    const place = { ...room, clinicName: sessions[0]?.clinicName ?? "" };
    const beside = planned.overlapping(room.clinicId, room);
    const freed = dropped
      .filter(({ sessionId }) => sessionId === room.id)
      .map(({ chair }) => chair);
    const settled = earlier
      .filter(({ sessionId }) => sessionId === room.id)
      .map(({ studentId }) => studentId);
    room.bookedCount -= freed.length;
    room.takenChairs = [
      ...room.takenChairs.filter((chair) => !freed.includes(chair)),
      ...beside.map(({ chair }) => chair),
    ];

    // Where chairs are short, those with the fewest duties so far go first.
    for (const { id: studentId, fullName } of students
      .filter(({ id }) => !settled.includes(id))
      .sort((one, other) => dutiesOf(one) - dutiesOf(other))) {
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
        countDuty(studentId);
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
  return { report, duties, droppedIds };
}
