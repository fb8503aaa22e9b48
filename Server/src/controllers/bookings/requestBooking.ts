import {
  caseBookingRefusal,
  type CaseStatus,
  type Input,
  seatRefusal,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { rowAllowed } from "../../policies/policy";
import { casePolicy, sessionPolicy } from "../../policies/records";
import {
  forbidden,
  found,
  refused,
  refuseIf,
  slotUnavailable,
} from "../../utils/problem";
import { overlapping } from "../../utils/sql/fragments";
import { notify } from "../notices/storeNotices";
import { holdSchedule } from "../sessions/scheduleLock";
import {
  nextFreeChair,
  requireFreeChair,
  requireOpenSteps,
  seat,
  type SeatFacts,
  seatFactColumns,
  type Wish,
} from "./seat";

type Asked = Omit<Wish, "studentId">;

/** Sessions that overlap in one clinic draw on the same chairs, so all are locked, in a fixed order. */
async function lockChairs(write: Write, sessionId: string): Promise<void> {
  await write.db.ahead(sql`
      select beside.id from sessions join sessions beside
        on beside.school_id = sessions.school_id and beside.clinic_id = sessions.clinic_id and ${overlapping("beside", "sessions")}
      where sessions.id = ${sessionId} and ${sessionPolicy.allows(write)}
      order by beside.id for no key update of beside`);
}

/** Checks every rule but the one about free chairs. Rivals for the same chairs, or by the same student, wait their turn here. */
export async function vetWish(
  write: Write,
  asked: Asked,
  caseAllowed: SQL = rowAllowed(casePolicy, write),
): Promise<SeatFacts & { wish: Wish }> {
  const { actor } = write;
  await lockChairs(write, asked.sessionId);
  const askedCase = sql`cases join users on users.id = cases.student_id where cases.id = ${asked.caseId} and ${caseAllowed}`;
  await write.db.ahead(
    sql`select from ${askedCase} for no key update of users`,
  );
  // A statement of its own, so that it sees what the last holder of those locks committed.
  const { studentId, status, active, ...facts } = found(
    await write.db.rows<
      SeatFacts & { studentId: string; status: CaseStatus; active: boolean }
    >(sql`
      select cases.student_id as "studentId", cases.status, users.active and users.role = 'student' as active,
        ${seatFactColumns(write, sql`cases.student_id`, asked.caseId)}
      from sessions, ${askedCase} and sessions.id = ${asked.sessionId} and ${sessionPolicy.allows(write)}`),
  );

  if (actor.role === "preceptor" && !facts.room.preceptorIds.includes(actor.id))
    throw forbidden();
  if (!active)
    throw refused(
      "student_inactive",
      "This case's student is no longer active. Transfer the case first.",
      "caseId",
    );
  refuseIf(
    caseBookingRefusal({ status }) ??
      seatRefusal(facts.room, facts.standing, { ...write, role: actor.role }),
  );
  if (facts.caseBusy)
    throw refused(
      "overlap",
      "This case has another booking at this time.",
      "caseId",
    );
  return { ...facts, wish: { ...asked, studentId } };
}

export async function takeChair(
  write: Write,
  { room, wish }: SeatFacts & { wish: Wish },
  chairNumber?: number | null,
): Promise<string> {
  if (chairNumber) requireFreeChair(room, chairNumber);
  const free = nextFreeChair(room);
  if (free === null) throw slotUnavailable();
  return seat(
    write,
    room,
    wish,
    chairNumber ?? free,
    write.actor.role === "student" ? undefined : write.actor.id,
  );
}

export async function requestBooking(
  write: Write,
  { body }: Input<"requestBooking">,
): Promise<string> {
  await holdSchedule(write);
  const vetted = await vetWish(write, body);
  requireOpenSteps(body.planStepIds, vetted.openStepIds);
  notify(write, [vetted.wish.studentId], {
    kind: "booked_for_you",
    sessionId: body.sessionId,
  });
  return takeChair(write, vetted, body.chairNumber);
}
