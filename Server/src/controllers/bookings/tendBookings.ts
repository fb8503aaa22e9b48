import { DAY_MS, type School } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import type { Work } from "../../context";
import { inTransaction, performAndTell } from "../../middleware/transaction";
import { at } from "../../utils/sql/fragments";
import { schoolJson } from "../../views/school";
import { notify } from "../notices/storeNotices";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { endBookings } from "./endBookings";

const REMINDER_LEAD_MS = DAY_MS;

async function remindPreceptors(work: Work): Promise<void> {
  const reminders = await work.db.rows<{
    sessionId: string;
    preceptorId: string;
  }>(sql`
    with due as (
      insert into session_reminders
      select distinct session_id from bookings
      where school_id = ${work.school.id} and status = 'requested' and starts_at > ${at(work.now)} and starts_at <= ${at(new Date(work.now.getTime() + REMINDER_LEAD_MS))}
      on conflict do nothing returning session_id)
    select session_id as "sessionId", preceptor_id as "preceptorId" from due join session_preceptors using (session_id)`);
  for (const { sessionId, preceptorId } of reminders)
    notify(work, [preceptorId], { kind: "requests_waiting", sessionId });
}

/** What the passing of time does to one school's bookings and waitlists. */
export async function tendBookings(work: Work): Promise<void> {
  await reshapeSchedule(work);
  await endBookings(
    work,
    sql`bookings.status = 'requested' and bookings.ends_at <= ${at(work.now)}`,
    { cause: "expired", notice: "booking_expired" },
  );
  await remindPreceptors(work);
}

export async function tendAllBookings(services: Services): Promise<void> {
  const schools = await services.db.rows<{ school: School }>(sql`
    select ${schoolJson} as school from schools
    where exists (select from bookings where school_id = schools.id and status = 'requested')
      or exists (select from waitlist_places where school_id = schools.id and lapsed_at is null)`);
  for (const { school } of schools)
    await inTransaction(services, (db) =>
      performAndTell(
        services,
        db,
        { school, now: services.clock() },
        tendBookings,
      ),
    );
}
