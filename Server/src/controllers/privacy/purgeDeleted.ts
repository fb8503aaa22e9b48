import { HOUR_MS } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import { purgeMailFiles } from "../../utils/email/mailer";
import { at } from "../../utils/sql/fragments";
import { deletePhoto } from "../../utils/storage/photoStore";

const FAREWELL_HOURS = 72;

/** Finishes completed deletions: their files, and after three days the last mail, sent or not. */
export async function purgeDeleted({
  db,
  settings,
  clock,
}: Services): Promise<void> {
  for (const { id, files } of await db.rows<{ id: string; files: string[] }>(
    sql`select id, to_json(files_to_purge) as files from deletion_requests where files_to_purge <> '{}'`,
  )) {
    await purgeMailFiles(settings, files);
    for (const file of files) await deletePhoto(settings, file);
    await db.rows(
      sql`update deletion_requests set files_to_purge = '{}' where id = ${id}`,
    );
  }

  const overdue = sql`status = 'completed' and decided_at <= ${at(new Date(clock().getTime() - FAREWELL_HOURS * HOUR_MS))}`;
  await db.rows(
    sql`update deletion_requests set farewell_to = null where farewell_to is not null and ${overdue}`,
  );
  await purgeMailFiles(
    settings,
    (
      await db.rows<{ id: string }>(
        sql`select id from deletion_requests where ${overdue}`,
      )
    ).map(({ id }) => id),
  );
}
