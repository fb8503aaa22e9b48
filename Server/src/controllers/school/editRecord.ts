import { eq } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Write } from "../../context";
import { requireVersion } from "../../utils/problem";

/** Saves a PATCH onto a record that the caller has locked. The trigger raises the version. */
export async function saveEdit<Table extends PgTable & { id: PgColumn }>(
  write: Write,
  table: Table,
  current: { id: string; version: number },
  changes: Partial<Table["$inferInsert"]> & { version: number },
): Promise<string> {
  requireVersion(current, changes.version);
  await write.db.update(table).set(changes).where(eq(table.id, current.id));
  return current.id;
}
