import { isInsideCutoff, seatRefusal } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Work } from "../../context";
import { at } from "../../utils/sql/fragments";
import { bookedCount } from "../../views/seating";
import { notify } from "../notices/storeNotices";
import { nextFreeChair, seat, seatFacts, type Wish } from "./seat";

interface Place extends Wish {
  id: string;
  /** Already told of this opening: nobody has booked the session since. */
  told: boolean;
}

/** Drops places that can no longer be served, and returns those beside a free slot in order of joining. */
async function placesBesideFreeSlots({
  db,
  school,
  now,
}: Work): Promise<Place[]> {
  return db.rows<Place>(sql`
    with waiting as (
      select place.*, sessions.starts_at <= ${at(now)} as started, ${bookedCount} < sessions.capacity as has_room,
        sessions.status = 'scheduled' and users.active and users.role = 'student' and cases.student_id = place.student_id and cases.status in ('open', 'in_treatment') as wanted
      from waitlist_places place
        join sessions on sessions.id = place.session_id join cases on cases.id = place.case_id join users on users.id = place.student_id
      where place.school_id = ${school.id} and place.lapsed_at is null),
    dropped as (delete from waitlist_places where id in (select id from waiting where not wanted)),
    lapsed as (update waitlist_places set lapsed_at = ${at(now)} where id in (select id from waiting where wanted and started))
    select id, session_id as "sessionId", student_id as "studentId", case_id as "caseId", note, to_json(plan_step_ids) as "planStepIds",
      told_at is not null and not exists (select from bookings where bookings.session_id = waiting.session_id and bookings.created_at > told_at) as told
    from waiting where wanted and has_room and not started order by sequence`);
}

/** Before the cutoff a free slot goes to the first eligible student. Inside it, everyone waiting is told. */
export async function settleWaitlists(work: Work): Promise<void> {
  const filled = new Set<string>();
  for (const place of await placesBesideFreeSlots(work)) {
    if (filled.has(place.sessionId)) continue;
    const { room, standing, caseBusy } = await seatFacts(work, place);
    const chair = nextFreeChair(room);
    if (chair === null) {
      filled.add(room.id);
    } else if (isInsideCutoff(room.start, work)) {
      if (place.told) continue;
      await work.db.rows(
        sql`update waitlist_places set told_at = ${at(work.now)} where id = ${place.id}`,
      );
      notify(work, [place.studentId], {
        kind: "waitlist_opening",
        sessionId: room.id,
      });
    } else if (
      !caseBusy &&
      !seatRefusal(room, standing, { ...work, role: "student" })
    ) {
      await seat(work, room, place, chair);
      notify(work, [place.studentId], {
        kind: "waitlist_seated",
        sessionId: room.id,
      });
    }
  }
}
