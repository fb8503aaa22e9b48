import {
  freeSlots,
  lowestFreeChair,
  type Session,
  type Standing,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Work } from "../../context";
import { found, refused, slotUnavailable } from "../../utils/problem";
import { live, overlapping, uuid, uuids } from "../../utils/sql/fragments";
import { jsonObject } from "../../utils/sql/json";
import { bookedCount, standingJson, takenChairs } from "../../views/seating";
import { PRECEPTOR_IDS } from "../../views/sessions";
import { notify } from "../notices/storeNotices";
import { OPEN_STEP } from "../../views/steps";

export interface Room extends Pick<
  Session,
  | "id"
  | "clinicId"
  | "status"
  | "start"
  | "end"
  | "cohortYears"
  | "capacity"
  | "bookedCount"
  | "preceptorIds"
> {
  chairCount: number;
  takenChairs: number[];
  autoApprove: boolean;
}

export const roomJson = jsonObject<Room>(
  {
    id: "sessions.id",
    clinicId: "sessions.clinic_id",
    status: "sessions.status",
    start: "sessions.starts_at",
    end: "sessions.ends_at",
    cohortYears: "sessions.cohort_years",
    capacity: "sessions.capacity",
    bookedCount,
    preceptorIds: PRECEPTOR_IDS,
    chairCount: "clinics.chair_count",
    takenChairs,
    autoApprove: "clinics.auto_approve",
  },
  "from clinics where clinics.id = sessions.clinic_id",
);

export interface Wish {
  sessionId: string;
  studentId: string;
  caseId: string;
  note?: string | null;
  planStepIds?: string[];
}

export interface SeatFacts {
  room: Room;
  standing: Standing;
  /** Still in a chair with its former student. */
  caseBusy: boolean;
  openStepIds: string[];
}

export function openStepIdsOf(caseId: string): SQL {
  return sql`array(select id from plan_steps where case_id = ${caseId} and ${sql.raw(OPEN_STEP)})`;
}

/** The columns of `SeatFacts`, for the row named `sessions`. */
export function seatFactColumns(
  { school }: Work,
  studentId: SQL,
  caseId: string,
): SQL {
  return sql`${roomJson} as room, ${standingJson(studentId, school.timezone)} as standing,
    exists (select from bookings held where held.case_id = ${caseId} and held.student_id <> ${studentId} and ${live("held")} and ${overlapping("held", "sessions")}) as "caseBusy",
    to_json(${openStepIdsOf(caseId)}) as "openStepIds"`;
}

export async function seatFacts(
  work: Work,
  { sessionId, studentId, caseId }: Wish,
): Promise<SeatFacts> {
  return found(
    await work.db.rows<SeatFacts>(sql`
      select ${seatFactColumns(work, uuid(studentId), caseId)}
      from sessions where sessions.id = ${sessionId} and sessions.school_id = ${work.school.id}`),
  );
}

export function requireOpenSteps(
  planStepIds: string[] = [],
  openStepIds: string[],
): void {
  if (planStepIds.some((id) => !openStepIds.includes(id)))
    throw refused(
      "step_unavailable",
      "Choose steps of this case that are not done yet.",
      "planStepIds",
    );
}

export function nextFreeChair(room: Room): number | null {
  return freeSlots(room) > 0
    ? lowestFreeChair(room.chairCount, room.takenChairs)
    : null;
}

export function requireFreeChair(
  room: Pick<Room, "chairCount" | "takenChairs">,
  chair: number,
): void {
  if (chair > room.chairCount)
    throw refused(
      "no_such_chair",
      `Choose a chair from 1 to ${room.chairCount}.`,
      "chairNumber",
    );
  if (room.takenChairs.includes(chair)) throw slotUnavailable();
}

/** Stores a booking whose rules have been checked. `approvedBy` is the staff member who made it, if one did. */
export async function seat(
  work: Work,
  room: Room,
  wish: Wish,
  chair: number,
  approvedBy?: string,
): Promise<string> {
  const status = approvedBy || room.autoApprove ? "approved" : "requested";
  const { id } = found(
    await work.db.rows<{ id: string }>(sql`
      with served as (delete from waitlist_places where session_id = ${room.id} and student_id = ${wish.studentId})
      insert into bookings (school_id, session_id, clinic_id, starts_at, ends_at, student_id, case_id, chair_number, status, note, plan_step_ids, decided_by)
      select school_id, id, clinic_id, starts_at, ends_at, ${wish.studentId}, ${wish.caseId}, ${chair}, ${status}, ${wish.note || null}, ${uuids(wish.planStepIds ?? [])}, ${uuid(approvedBy)}
      from sessions where id = ${room.id} returning id`),
  );
  if (status === "requested")
    notify(work, room.preceptorIds, {
      kind: "booking_requested",
      actorId: wish.studentId,
      sessionId: room.id,
      subjectId: id,
    });
  return id;
}
