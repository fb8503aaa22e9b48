import {
  callRefusal,
  type CheckCall,
  type Input,
  outcomeRefusal,
} from "@chairtime/contract";
import { eq, type SQL, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { bookings, checkCalls } from "../../models";
import { found, refused, refuseIf } from "../../utils/problem";
import { at } from "../../utils/sql/fragments";
import { callView } from "../../views/checks";
import { load } from "../../views/view";
import { approveVisit, bookingToActOn } from "../bookings/decideBooking";
import { hasLoggedWork } from "../bookings/loggedWork";
import { recordCaseEvent } from "../cases/caseEvents";
import { holdSchedule } from "../sessions/scheduleLock";

export async function answerCalls(
  { db, actor, now }: Write,
  which: SQL,
  status: CheckCall["status"],
  comment: string | null = null,
): Promise<void> {
  await db.rows(
    sql`update check_calls set status = ${status}, comment = ${comment}, answered_by = ${actor.id}, answered_at = ${at(now)} where status = 'waiting' and ${which}`,
  );
}

/** A final check that stood at "not yet" for a returned entry passes once no work of that visit is left to sign. */
export async function passCorrectedFinal(
  { db, actor, now }: Write,
  visit: SQL,
): Promise<void> {
  await db.ahead(sql`
    update check_calls set status = 'passed', answered_by = ${actor.id}, answered_at = ${at(now)}
    where kind = 'final' and status = 'not_yet' and comment is null and id = (
      select id from check_calls where (session_id, booking_id) in (select session_id, id from bookings where ${visit}) order by sequence desc limit 1)
      and not exists (select from procedure_entries where ${visit} and status <> 'approved' and not withdrawn)`);
}

export async function callForCheck(
  write: Write,
  { id, body }: Input<"callForCheck">,
): Promise<string> {
  await holdSchedule(write);
  const booking = await bookingToActOn(write, id);
  refuseIf(callRefusal(booking, write.now));
  const call = {
    ...body,
    schoolId: write.school.id,
    bookingId: id,
    sessionId: booking.sessionId,
    caseId: booking.caseId,
  };
  return found(
    await write.db
      .insert(checkCalls)
      .values(call)
      .returning({ id: checkCalls.id }),
  ).id;
}

/** Returns the call's booking. */
async function answer(
  write: Write,
  id: string,
  status: CheckCall["status"],
  comment?: string,
): Promise<string> {
  await holdSchedule(write);
  const booking = await bookingToActOn(
    write,
    (await load(write, callView, id)).bookingId,
  );
  const call = await load(write, callView, id);
  if (call.status !== "waiting")
    throw refused(
      "already_decided",
      call.status === "withdrawn"
        ? "This call was taken back."
        : `${call.answeredByName} already answered this call.`,
    );
  if (status !== "withdrawn" && booking.studentId === write.actor.id)
    throw refused("own_work", "You cannot review your own work.");
  await answerCalls(write, sql`id = ${id}`, status, comment);
  return booking.id;
}

export async function passCheck(
  write: Write,
  { id }: Input<"passCheck">,
): Promise<string> {
  await approveVisit(write, sql`id = ${await answer(write, id, "passed")}`);
  return id;
}

export async function deferCheck(
  write: Write,
  { id, body }: Input<"deferCheck">,
): Promise<string> {
  await answer(write, id, "not_yet", body.comment);
  return id;
}

export async function withdrawCall(
  write: Write,
  { id }: Input<"withdrawCall">,
): Promise<string> {
  await answer(write, id, "withdrawn");
  return id;
}

export async function endVisit(
  write: Write,
  { id, body: { outcome } }: Input<"endVisit">,
): Promise<string> {
  await holdSchedule(write);
  const booking = await bookingToActOn(write, id);
  refuseIf(outcomeRefusal(booking, write.now));
  if (
    write.actor.role === "student" &&
    [outcome, booking.outcome].includes("student_absent")
  )
    throw refused(
      "staff_only",
      "Only a preceptor or an administrator records or changes an absence.",
    );
  if (outcome && outcome !== "seen" && (await hasLoggedWork(write, booking)))
    throw refused(
      "work_logged",
      "A procedure is logged for this visit, so the patient was seen. If that entry is a mistake, withdraw it first.",
      "outcome",
    );
  await write.db.update(bookings).set({ outcome }).where(eq(bookings.id, id));
  if (outcome) await answerCalls(write, sql`booking_id = ${id}`, "withdrawn");
  if (booking.caseId && outcome !== booking.outcome)
    await recordCaseEvent(write, booking.caseId, {
      kind: "visit_ended",
      subject: outcome ?? "reopened",
    });
  return id;
}
