import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { notAvailable } from "../../utils/problem";

/** Looks names up in the school's list whatever their letter case, adding those it lacks. */
export async function categoryIdsFor(
  write: Write,
  names: readonly string[],
): Promise<(name: string) => string> {
  const named = sql`unnest(${sql.param([...new Set(names)])}::text[]) named`;
  await write.db.rows(
    sql`insert into categories (school_id, name) select ${write.school.id}, named from ${named} on conflict do nothing`,
  );
  const rows = await write.db.rows<{ named: string; id: string }>(sql`
    select named, categories.id from ${named} join categories on school_id = ${write.school.id} and lower(name) = lower(named)`);
  const ids = new Map(rows.map((row) => [row.named, row.id]));
  return (name) => {
    const id = ids.get(name);
    if (!id) throw notAvailable();
    return id;
  };
}
