import { formatMoment, type Input, peakChairs } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { clinics } from "../../models";
import { found, refused } from "../../utils/problem";
import { endsAfter, live } from "../../utils/sql/fragments";
import { clinicView } from "../../views/school";
import { load } from "../../views/view";
import { findSessions } from "../sessions/placement";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { saveEdit } from "./editRecord";

export async function createClinic(
  write: Write,
  { body }: Input<"createClinic">,
): Promise<string> {
  return found(
    await write.db
      .insert(clinics)
      .values({ ...body, schoolId: write.school.id })
      .returning({ id: clinics.id }),
  ).id;
}

export async function editClinic(
  write: Write,
  { id, body }: Input<"editClinic">,
): Promise<string> {
  await reshapeSchedule(write);
  const clinic = await load(write, clinicView, id);
  const zone = write.school.timezone;
  const coming = await findSessions(
    write,
    sql`sessions.clinic_id = ${id} and sessions.status = 'scheduled' and ${endsAfter("sessions", write.now)}`,
  );

  if (body.active === false && coming[0]) {
    throw refused(
      "sessions_scheduled",
      `Cancel its coming sessions first. It has ${coming.length}, the next on ${formatMoment(coming[0].start, zone)}.`,
      "active",
    );
  }
  if (body.chairCount && body.chairCount < clinic.chairCount) {
    const [booked] = await write.db.rows<{ chair: number; start: Date }>(sql`
      select chair_number as chair, starts_at as start from bookings
      where school_id = ${write.school.id} and clinic_id = ${id} and chair_number > ${body.chairCount} and ${live()} and ${endsAfter("bookings", write.now)}
      order by starts_at limit 1`);
    if (booked)
      throw refused(
        "chair_booked",
        `Chair ${booked.chair} is booked on ${formatMoment(booked.start, zone)}.`,
        "chairCount",
      );
    const peak = peakChairs({ start: write.now, end: "2100-01-01" }, coming);
    if (peak > body.chairCount)
      throw refused(
        "chairs_offered",
        `Coming sessions offer up to ${peak} chairs at once. Lower their capacity first.`,
        "chairCount",
      );
  }
  return saveEdit(write, clinics, clinic, body);
}
