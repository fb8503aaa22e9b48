import type { Input } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Work, Write } from "../../context";
import { noticePolicy } from "../../policies/records";
import { found } from "../../utils/problem";
import { uuids } from "../../utils/sql/fragments";

export async function readNotice(
  write: Write,
  { id }: Input<"readNotice">,
): Promise<string> {
  found(
    await write.db.rows(
      sql`update notices set read = true where id = ${id} and ${noticePolicy.allows(write)} returning id`,
    ),
  );
  return id;
}

export async function readAllNotices(write: Write): Promise<void> {
  await write.db.rows(
    sql`update notices set read = true where not read and ${noticePolicy.allows(write)}`,
  );
}

/** A call to act stops being news, for everyone who got it, once someone has acted. */
export async function retireCallsToAct(
  work: Work,
  subjectIds: string[],
): Promise<void> {
  await work.db.ahead(sql`
    update notices set read = true
    where not read and subject_id = any(${uuids(subjectIds)}) and count = 1 and kind in ('booking_requested', 'entry_submitted', 'entry_returned', 'evaluation_submitted', 'deletion_requested')`);
}
