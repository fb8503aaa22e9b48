import type { Input, Page, TimeAway } from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { timeAway } from "../../models";
import { found, refused } from "../../utils/problem";
import type { JsonText } from "../../utils/sql/json";
import { timeAwayView } from "../../views/planning";
import { load, readPage } from "../../views/view";
import { requirePeople } from "../people/requirePeople";
import { reshapeSchedule } from "../sessions/scheduleLock";

export function listTimeAway(
  viewer: Viewer,
  { query }: Input<"listTimeAway">,
): Promise<JsonText<Page<TimeAway>>> {
  return readPage(
    viewer,
    timeAwayView,
    query,
    { by: "time_away.first_date", type: "date" },
    query.from && sql`time_away.last_date >= ${query.from}`,
  );
}

/** Bookings on those days stay, and are listed as collisions: each has a patient whom someone must call. */
export async function addTimeAway(
  write: Write,
  { body }: Input<"addTimeAway">,
): Promise<string> {
  await reshapeSchedule(write);
  await requirePeople(write, [body.studentId], "student", "studentId");
  return found(
    await write.db
      .insert(timeAway)
      .values({ ...body, schoolId: write.school.id, createdBy: write.actor.id })
      .returning({ id: timeAway.id }),
  ).id;
}

export async function removeTimeAway(
  write: Write,
  { id }: Input<"removeTimeAway">,
): Promise<void> {
  await reshapeSchedule(write);
  if (!(await load(write, timeAwayView, id)).removable)
    throw refused(
      "set_by_school",
      "An administrator set this, so only an administrator can remove it.",
    );
  await write.db.delete(timeAway).where(eq(timeAway.id, id));
}
