import {
  type Booking,
  cancelRefusal,
  decisionRefusal,
  type Input,
} from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { forbidden, refuseIf } from "../../utils/problem";
import { bookingView } from "../../views/bookings";
import { loadLocked } from "../../views/view";
import { retireCallsToAct } from "../notices/notices";
import { notify } from "../notices/storeNotices";
import { holdSchedule, reshapeSchedule } from "../sessions/scheduleLock";
import { preceptorsOf } from "../sessions/staffing";
import { endBookings, type Ending } from "./endBookings";

/** A preceptor acts on the bookings of their own sessions, though they may see others of a case they supervise. */
export async function bookingToActOn(
  write: Write,
  id: string,
): Promise<Booking & { preceptorIds: string[] }> {
  const booking = await loadLocked(write, bookingView, id);
  const preceptorIds = await preceptorsOf(write, booking.sessionId);
  if (
    write.actor.role === "preceptor" &&
    !preceptorIds.includes(write.actor.id)
  )
    throw forbidden();
  return { ...booking, preceptorIds };
}

export async function approveBooking(
  write: Write,
  { id }: { id: string },
): Promise<string> {
  await holdSchedule(write);
  const booking = await bookingToActOn(write, id);
  refuseIf(decisionRefusal(booking, write.now));
  await write.db.rows(
    sql`update bookings set status = 'approved', decided_by = ${write.actor.id}, decided_at = write_time() where id = ${id}`,
  );
  await retireCallsToAct(write, [id]);
  notify(write, [booking.studentId], {
    kind: "booking_approved",
    sessionId: booking.sessionId,
  });
  return id;
}

export async function declineBooking(
  write: Write,
  { id, body }: Input<"declineBooking">,
): Promise<string> {
  await reshapeSchedule(write);
  refuseIf(decisionRefusal(await bookingToActOn(write, id), write.now));
  await endBookings(write, sql`bookings.id = ${id}`, {
    status: "declined",
    reason: body.reason,
    notice: "booking_declined",
  });
  return id;
}

/** Cancelling and moving both start here. */
export async function giveUpBooking(
  write: Write,
  id: string,
  ending: Ending,
): Promise<Booking> {
  await reshapeSchedule(write);
  const booking = await bookingToActOn(write, id);
  refuseIf(cancelRefusal(booking, { ...write, role: write.actor.role }));
  await endBookings(write, sql`bookings.id = ${id}`, ending);
  if (write.actor.role === "student" && booking.status === "approved")
    notify(write, booking.preceptorIds, {
      kind: "booking_given_up",
      sessionId: booking.sessionId,
    });
  return booking;
}

export async function cancelBooking(
  write: Write,
  { id, body }: Input<"cancelBooking">,
): Promise<string> {
  await giveUpBooking(write, id, {
    reason: body.reason,
    notice: "booking_cancelled",
  });
  return id;
}

/** Passing a check or signing a visit's work shows that the visit took place, even if its request lapsed in the meantime. */
export async function approveVisit(write: Write, which: SQL): Promise<void> {
  const approved = await write.db.rows<{ id: string }>(sql`
    update bookings set status = 'approved', cancel_cause = null, decided_by = ${write.actor.id}, decided_at = write_time()
    where ${which} and (status = 'requested' or cancel_cause = 'expired') returning id`);
  if (approved.length > 0)
    await retireCallsToAct(
      write,
      approved.map(({ id }) => id),
    );
}
