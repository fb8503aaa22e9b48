import { LIMITS, schoolInstant, shiftDay } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";

/** A plain string here is SQL written in this codebase, never a user's text. */
export type Fragment = SQL | string;

export function fragment(part: Fragment): SQL {
  return typeof part === "string" ? sql.raw(part) : part;
}

export function at(moment: Date | string): SQL {
  return sql`${new Date(moment).toISOString()}::timestamptz`;
}

export function uuid(id: string | null | undefined): SQL {
  return sql`${id ?? null}::uuid`;
}

export function uuids(ids: readonly string[]): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}

/** Any number of rows as one value, to select from. `columns` is as in "id uuid, name text". */
export function rowsOf(rows: readonly object[], columns: string): SQL {
  return sql`jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as given(${sql.raw(columns)})`;
}

/** Joins the conditions that apply, skipping those that are absent. */
export function allOf(
  ...conditions: (Fragment | false | null | undefined | 0)[]
): SQL {
  const present = conditions.flatMap((condition) =>
    condition ? [sql`(${fragment(condition)})`] : [],
  );
  return present.length > 0 ? sql.join(present, sql` and `) : sql`true`;
}

/** For a short list of ids, which is then read first and looked up by key. As a join, the planner may walk the whole table. */
export function amongFew(column: string, ids: SQL): SQL {
  return sql`${sql.raw(column)} = any(array(${ids}))`;
}

export function contains(column: string, text: string): SQL {
  return sql`strpos(lower(${sql.raw(column)}), (select lower(${text}))) > 0`;
}

export const ACTIVE_CASE =
  "cases.status in ('open', 'in_treatment', 'transferred')";

export function live(bookings = "bookings"): SQL {
  return sql.raw(`${bookings}.status in ('requested', 'approved')`);
}

/** Two rows share some time. The first bound follows from the longest session, and lets an index on the start do the work. */
export function overlapping(one: string, other: string): SQL {
  return sql.raw(
    `${one}.starts_at > ${other}.starts_at - interval '${LIMITS.sessionHours} hours' and ${one}.starts_at < ${other}.ends_at and ${one}.ends_at > ${other}.starts_at`,
  );
}

export function startsWithin(
  table: string,
  span: { start: Date; end: Date },
): SQL {
  return sql`${sql.raw(table)}.starts_at >= ${at(span.start)} and ${sql.raw(table)}.starts_at < ${at(span.end)}`;
}

/** School days, both included. Either end may be open. */
export function startsOnDays(
  table: string,
  { from, to }: { from?: string; to?: string },
  zone: string,
): SQL {
  const start = sql.raw(`${table}.starts_at`);
  return allOf(
    from && sql`${start} >= ${at(schoolInstant(from, "00:00", zone))}`,
    to && sql`${start} < ${at(schoolInstant(shiftDay(to, 1), "00:00", zone))}`,
  );
}

/** Follows from the longest session, and lets an index on the start do the work. */
export function mayEndAfter(table: string, moment: Date): SQL {
  return sql`${sql.raw(table)}.starts_at > ${at(moment)} - interval '${sql.raw(String(LIMITS.sessionHours))} hours'`;
}

export function endsAfter(table: string, moment: Date): SQL {
  return sql`${sql.raw(table)}.ends_at > ${at(moment)} and ${mayEndAfter(table, moment)}`;
}

export function nameOf(userId: string): string {
  return `(select named.full_name from users named where named.id = ${userId})`;
}

export function clinicNameOf(clinicId: string): string {
  return `(select named.name from clinics named where named.id = ${clinicId})`;
}
