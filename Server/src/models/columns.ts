import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  check,
  type CheckBuilder,
  foreignKey,
  type ForeignKeyBuilder,
  integer,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers each column's type from its builder. */
export const primaryId = () => uuid().primaryKey().defaultRandom();
export const instant = () => timestamp({ withTimezone: true });
export const createdAt = () =>
  instant()
    .notNull()
    .default(sql`write_time()`);
/** Raised by a trigger on every update. */
export const version = () => integer().notNull().default(1);
/* eslint-enable @typescript-eslint/explicit-module-boundary-types */

interface SchoolOwned {
  id: AnyPgColumn;
  schoolId: AnyPgColumn;
}

/** A reference that cannot point into another school. */
export function sameSchool(
  name: string,
  from: { schoolId: AnyPgColumn },
  column: AnyPgColumn,
  to: SchoolOwned,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [column, from.schoolId],
    foreignColumns: [to.id, to.schoolId],
  });
}

export function oneOf(
  name: string,
  column: AnyPgColumn,
  values: readonly string[],
): CheckBuilder {
  return check(
    name,
    sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(", "))})`,
  );
}
