import { sql } from "drizzle-orm";
import type { Work } from "../../context";
import { rowsOf, uuids } from "../../utils/sql/fragments";
import { notify } from "../notices/storeNotices";

export async function preceptorsOf(
  { db }: Work,
  sessionId: string,
): Promise<string[]> {
  return (
    await db.rows<{ id: string }>(
      sql`select preceptor_id as id from session_preceptors where session_id = ${sessionId}`,
    )
  ).map(({ id }) => id);
}

/** Makes each session's preceptors the given ones, tells those who gain or lose a session, and gives those who gained one. */
export async function staffSessions(
  work: Work,
  sessions: readonly { id: string; preceptorIds: string[] }[],
): Promise<string[]> {
  const pairs = sessions.flatMap(({ id, preceptorIds }) =>
    preceptorIds.map((preceptorId) => ({ id, preceptorId })),
  );
  const changes = await work.db.rows<{
    sessionId: string;
    preceptorId: string;
    gained: boolean;
  }>(sql`
    with wanted as (select * from ${rowsOf(pairs, `id uuid, "preceptorId" uuid`)}),
    lost as (
      delete from session_preceptors where session_id = any(${uuids(sessions.map(({ id }) => id))})
        and not exists (select from wanted where wanted.id = session_id and wanted."preceptorId" = preceptor_id)
      returning session_id, preceptor_id, false as gained),
    gained as (
      insert into session_preceptors (session_id, preceptor_id, school_id, starts_at)
      select wanted.*, school_id, starts_at from wanted join sessions using (id)
      on conflict do nothing returning session_id, preceptor_id, true as gained)
    select session_id as "sessionId", preceptor_id as "preceptorId", gained
    from (table lost union all table gained) change join sessions on sessions.id = session_id order by sessions.starts_at`);
  // Notices of a kind fold into one, which can name only one colleague.
  const lost = changes.filter(({ gained }) => !gained);
  const [replaced, ...others] = new Set(
    lost.map(({ preceptorId }) => preceptorId),
  );
  const covered = new Set(
    others.length > 0 ? [] : lost.map(({ sessionId }) => sessionId),
  );
  for (const { sessionId, preceptorId, gained } of changes)
    notify(
      work,
      [preceptorId],
      gained && covered.has(sessionId)
        ? { kind: "session_covered", sessionId, subjectId: replaced }
        : {
            kind: gained ? "session_assigned" : "session_unassigned",
            sessionId,
          },
    );
  return [
    ...new Set(
      changes
        .filter(({ gained }) => gained)
        .map(({ preceptorId }) => preceptorId),
    ),
  ];
}
