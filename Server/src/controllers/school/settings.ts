import type { Input, School } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { schools } from "../../models";
import { found, refused } from "../../utils/problem";
import { endsAfter } from "../../utils/sql/fragments";
import { schoolJson } from "../../views/school";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { saveEdit } from "./editRecord";

export async function readSchool(
  { db }: Pick<Viewer, "db">,
  id: string,
): Promise<School> {
  return found(
    await db.rows<{ school: School }>(
      sql`select ${schoolJson} as school from schools where id = ${id}`,
    ),
  ).school;
}

/** Intl accepts retired names that PostgreSQL lacks or reads as something else, and both tell school time. */
export async function requireKnownZone(
  { db }: Pick<Viewer, "db">,
  zone: string,
): Promise<void> {
  const known = await db.rows(
    sql`select from pg_timezone_names where name = ${zone}`,
  );
  if (known.length === 0)
    throw refused(
      "invalid",
      "Enter a time zone by its current name, such as America/New_York.",
      "timezone",
    );
}

export async function editSchool(
  write: Write,
  { body }: Input<"editSchool">,
): Promise<string> {
  await reshapeSchedule(write);
  const current = await readSchool(write, write.school.id);
  if (body.timezone && body.timezone !== current.timezone) {
    await requireKnownZone(write, body.timezone);
    const coming = await write.db.rows(
      sql`select from sessions where school_id = ${current.id} and status = 'scheduled' and ${endsAfter("sessions", write.now)} limit 1`,
    );
    if (coming.length > 0)
      throw refused(
        "sessions_scheduled",
        "Coming sessions would shift to other hours. Cancel them before changing the time zone.",
        "timezone",
      );
  }
  await saveEdit(write, schools, current, body);
  // The waitlists are settled next, under the new rules.
  write.school = await readSchool(write, current.id);
  return current.id;
}
