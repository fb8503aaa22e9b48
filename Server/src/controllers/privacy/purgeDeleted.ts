import { HOUR_MS } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import { purgeMailFiles } from "../../utils/email/mailer";
import { at, uuids } from "../../utils/sql/fragments";
import { deletePhoto } from "../../utils/storage/photoStore";

const FAREWELL_HOURS = 72;

/**
 * Finishes completed deletions: their files, and after three days the last mail, sent or not.
 * The files are swept on each run until then, since a mail may have been on its way.
 */
export async function purgeDeleted({
  db,
  settings,
  clock,
}: Services): Promise<void> {
  const cutoff = new Date(clock().getTime() - FAREWELL_HOURS * HOUR_MS);
  const unfinished = await db.rows<{
    id: string;
    files: string[];
    overdue: boolean;
  }>(
    sql`select id, to_json(files_to_purge) as files, decided_at <= ${at(cutoff)} as overdue from deletion_requests where files_to_purge <> '{}'`,
  );
  const files = unfinished.flatMap((request) => request.files);
  const overdue = unfinished
    .filter((request) => request.overdue)
    .map(({ id }) => id);

  await purgeMailFiles(settings, [...files, ...overdue]);
  for (const file of files) await deletePhoto(settings, file);
  if (overdue.length > 0)
    await db.rows(
      sql`update deletion_requests set farewell_to = null, files_to_purge = '{}' where id = any(${uuids(overdue)})`,
    );
}
