import { formatDay, type Input } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { terms } from "../../models";
import { found, refused } from "../../utils/problem";
import { termView } from "../../views/school";
import { load } from "../../views/view";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { saveEdit } from "./editRecord";

export async function createTerm(
  write: Write,
  { body }: Input<"createTerm">,
): Promise<string> {
  return found(
    await write.db
      .insert(terms)
      .values({ ...body, schoolId: write.school.id })
      .returning({ id: terms.id }),
  ).id;
}

export async function editTerm(
  write: Write,
  { id, body }: Input<"editTerm">,
): Promise<string> {
  await reshapeSchedule(write);
  const term = await load(write, termView, id);
  const zone = write.school.timezone;
  const { first, last } = found(
    await write.db.rows<{ first: string | null; last: string | null }>(sql`
      select (min(starts_at) at time zone ${zone})::date as first, ((max(ends_at) - interval '1 millisecond') at time zone ${zone})::date as last
      from sessions where term_id = ${id} and status = 'scheduled'`),
  );
  const stranded = (day: string, field: string): Error =>
    refused(
      "sessions_outside",
      `This term has a session on ${formatDay(day, "EEE, MMM d, yyyy")}.`,
      field,
    );
  if (first && body.startDate && body.startDate > first)
    throw stranded(first, "startDate");
  if (last && body.endDate && body.endDate < last)
    throw stranded(last, "endDate");
  return saveEdit(write, terms, term, body);
}
