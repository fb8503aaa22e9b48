import {
  caseBookingRefusal,
  changeRefusal,
  type Input,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { bookings } from "../../models";
import { inSchool } from "../../policies/policy";
import { refused, refuseIf } from "../../utils/problem";
import { caseSummaryView } from "../../views/cases";
import { sessionDetailView } from "../../views/sessions";
import { load } from "../../views/view";
import { notify } from "../notices/storeNotices";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { bookingToActOn, giveUpBooking } from "./decideBooking";
import { hasLoggedWork } from "./loggedWork";
import { takeChair, vetWish } from "./requestBooking";
import { requireFreeChair, requireOpenSteps } from "./seat";
import { recordCaseEvent } from "../cases/caseEvents";
import { answerCalls } from "../checks/calls";

/** One transaction, so a refusal of the new slot leaves the old one as it was. */
export async function moveBooking(
  write: Write,
  { id, body }: Input<"moveBooking">,
): Promise<string> {
  const old = await giveUpBooking(write, id, { cause: "moved" });
  if (old.caseId === null)
    throw refused(
      "rostered_duty",
      "A duty cannot be moved. Cancel it and roster the student again.",
    );
  if (old.sessionId === body.sessionId)
    throw refused("same_session", "Choose another session.", "sessionId");
  const planStepIds = old.plannedSteps.map((step) => step.id);
  const asked = {
    sessionId: body.sessionId,
    caseId: old.caseId,
    note: old.note,
    planStepIds,
  };
  // The old booking vouches for the case, since a preceptor's cover of it has just ended with that booking.
  const vetted = await vetWish(write, asked, inSchool("cases", write));
  if (vetted.wish.studentId !== old.studentId)
    throw refused(
      "case_transferred",
      "This case went to another student. Cancel the booking instead.",
    );
  notify(write, [old.studentId], {
    kind: "booking_moved",
    sessionId: body.sessionId,
    subjectId: old.sessionId,
  });
  return takeChair(write, vetted, body.chairNumber);
}

export async function swapBookingCase(
  write: Write,
  { id, body }: Input<"swapBookingCase">,
): Promise<string> {
  await reshapeSchedule(write);
  const booking = await bookingToActOn(write, id);
  const next = await load(write, caseSummaryView, body.caseId);
  refuseIf(changeRefusal(booking, write.now) ?? caseBookingRefusal(next));
  if (booking.caseId === null)
    throw refused("rostered_duty", "A duty has no case to swap.");
  if (next.studentId !== booking.studentId)
    throw refused(
      "other_student",
      "Choose one of this student's cases.",
      "caseId",
    );
  const swapped = next.id !== booking.caseId;
  if (swapped && (await hasLoggedWork(write, booking)))
    throw refused(
      "work_logged",
      "A procedure is logged for this visit, so its case cannot be swapped. If that entry is a mistake, withdraw it first.",
      "caseId",
    );
  requireOpenSteps(
    body.planStepIds,
    next.openSteps.map((step) => step.id),
  );

  // The note, the outcome and a waiting call were about the other patient. An absence is about the student.
  const note = swapped ? null : booking.note;
  await write.db
    .update(bookings)
    .set({
      caseId: next.id,
      planStepIds: body.planStepIds ?? [],
      note,
      ...(swapped && booking.outcome !== "student_absent" && { outcome: null }),
    })
    .where(eq(bookings.id, id));
  if (!swapped) return id;
  await answerCalls(write, sql`booking_id = ${id}`, "withdrawn");
  await recordCaseEvent(write, booking.caseId, { kind: "case_swapped" });
  notify(write, [...booking.preceptorIds, booking.studentId], {
    kind: "case_swapped",
    sessionId: booking.sessionId,
    caseId: next.id,
  });
  return id;
}

export async function changeChair(
  write: Write,
  { id, body }: Input<"changeChair">,
): Promise<string> {
  await reshapeSchedule(write);
  const booking = await bookingToActOn(write, id);
  refuseIf(changeRefusal(booking, write.now));
  if (booking.chairNumber === body.chairNumber) return id;
  requireFreeChair(
    await load(write, sessionDetailView, booking.sessionId),
    body.chairNumber,
  );
  await write.db.update(bookings).set(body).where(eq(bookings.id, id));
  notify(write, [booking.studentId], {
    kind: "chair_changed",
    sessionId: booking.sessionId,
  });
  return id;
}
