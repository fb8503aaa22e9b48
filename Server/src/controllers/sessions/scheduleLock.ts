import { sql } from "drizzle-orm";
import type { Work } from "../../context";
import { settleWaitlists } from "../bookings/settleWaitlists";

/** For writes that only take a slot. Any number run at once, while the schedule holds still. */
export async function holdSchedule({ db, school }: Work): Promise<void> {
  await db.ahead(
    sql`select pg_advisory_xact_lock_shared(hashtextextended(${school.id}, 0))`,
  );
}

/**
 * For writes that may free a slot or change who can have one. They run alone in their school
 * and end by serving the waitlists, so no controller has to remember to.
 */
export async function reshapeSchedule(work: Work): Promise<void> {
  await work.db.ahead(
    sql`select pg_advisory_xact_lock(hashtextextended(${work.school.id}, 0))`,
  );
  work.finishers.add(settleWaitlists);
}
