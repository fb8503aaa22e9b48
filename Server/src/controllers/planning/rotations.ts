import type { Impact, Input, Page, Rotation } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { rotations } from "../../models";
import { found, refused } from "../../utils/problem";
import { rowsOf, uuids } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { rotationView } from "../../views/planning";
import { load, readPage } from "../../views/view";
import { endFutureBookings } from "../bookings/endBookings";
import { notify } from "../notices/storeNotices";
import { saveEdit } from "../school/editRecord";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { type Duty, planRotation } from "./planRotation";

export function listRotations(
  viewer: Viewer,
  { query }: Input<"listRotations">,
): Promise<JsonText<Page<Rotation>>> {
  return readPage(
    viewer,
    rotationView,
    query,
    { by: "rotations.first_date", type: "date" },
    query.from && sql`rotations.last_date >= ${query.from}`,
  );
}

async function addDuties(
  write: Write,
  id: string,
  duties: Duty[],
): Promise<void> {
  await write.db.rows(sql`
    with duties as (select * from ${rowsOf(duties, `"sessionId" uuid, "studentId" uuid, chair int`)}),
    served as (delete from waitlist_places where (session_id, student_id) in (select "sessionId", "studentId" from duties))
    insert into bookings (school_id, session_id, clinic_id, starts_at, ends_at, student_id, rotation_id, chair_number, status, decided_by)
    select school_id, id, clinic_id, starts_at, ends_at, "studentId", ${id}, chair, 'approved', ${write.actor.id}
    from duties join sessions on sessions.id = "sessionId"`);
  for (const { studentId, sessionId } of duties)
    notify(write, [studentId], { kind: "rostered", sessionId });
}

export async function previewRotation(
  viewer: Viewer,
  { body }: Input<"previewRotation">,
): Promise<Impact> {
  return (await planRotation(viewer, body)).report.preview(
    viewer.school.timezone,
  );
}

export async function createRotation(
  write: Write,
  { body }: Input<"createRotation">,
): Promise<string> {
  await reshapeSchedule(write);
  const { report, duties } = await planRotation(write, body);
  report.refuseClashes(write.school.timezone);
  if (duties.length === 0)
    throw refused(
      "no_sessions",
      "No coming session on those days has room for these students.",
      "lastDate",
    );

  const { id } = found(
    await write.db
      .insert(rotations)
      .values({ ...body, schoolId: write.school.id, createdBy: write.actor.id })
      .returning({ id: rotations.id }),
  );
  await addDuties(write, id, duties);
  return id;
}

export async function previewRotationEdit(
  viewer: Viewer,
  { id, body }: Input<"previewRotationEdit">,
): Promise<Impact> {
  await load(viewer, rotationView, id);
  const { report } = await planRotation(viewer, body, id);
  return report.preview(viewer.school.timezone);
}

export async function editRotation(
  write: Write,
  { id, body }: Input<"editRotation">,
): Promise<string> {
  await reshapeSchedule(write);
  const current = await load(write, rotationView, id);
  const { report, duties, droppedIds } = await planRotation(write, body, id);
  report.refuseClashes(write.school.timezone);
  await saveEdit(write, rotations, current, body);
  await endFutureBookings(
    write,
    sql`bookings.id = any(${uuids(droppedIds)})`,
    "rotation_ended",
  );
  await addDuties(write, id, duties);
  return id;
}

export async function endRotation(
  write: Write,
  { id }: Input<"endRotation">,
): Promise<string> {
  await reshapeSchedule(write);
  await load(write, rotationView, id);
  await endFutureBookings(
    write,
    sql`bookings.rotation_id = ${id}`,
    "rotation_ended",
  );
  return id;
}
