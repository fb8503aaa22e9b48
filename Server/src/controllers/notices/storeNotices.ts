import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import type { Work } from "../../context";
import { rowsOf } from "../../utils/sql/fragments";
import { type NoticeDraft, wordingOf } from "../../views/noticeKinds";

interface FoldedNotice extends NoticeDraft {
  id: string;
  count: number;
  lastSessionId?: string | null;
}

/** Notices of several sessions are given in order of time, since they fold into the first and the last. */
export function notify(
  work: Work,
  userIds: readonly (string | null)[],
  notice: Omit<NoticeDraft, "userId">,
): void {
  for (const userId of new Set(userIds))
    if (userId) work.notices.push({ ...notice, userId });
}

/** Nobody hears of their own action, and several notices of one kind to one person become one. */
export async function storeNotices(work: Work): Promise<void> {
  const folded = new Map<string, FoldedNotice>();
  for (const draft of work.notices) {
    const actorId = draft.actorId ?? work.actor?.id;
    // A waitlist can answer a student because of their own action, and that is still news.
    if (
      work.actor &&
      draft.userId === actorId &&
      wordingOf(draft.kind).text.includes("{actor}")
    )
      continue;
    const key = `${draft.userId} ${draft.kind}`;
    const earlier = folded.get(key);
    if (earlier) {
      earlier.count++;
      earlier.lastSessionId = draft.sessionId;
    } else folded.set(key, { ...draft, actorId, id: randomUUID(), count: 1 });
  }
  if (folded.size === 0) return;

  const notices = [...folded.values()];
  await work.db.ahead(sql`
    insert into notices (school_id, id, user_id, kind, actor_id, session_id, last_session_id, case_id, subject_id, count)
    select ${work.school.id}, given.*
    from ${rowsOf(notices, `id uuid, "userId" uuid, kind text, "actorId" uuid, "sessionId" uuid, "lastSessionId" uuid, "caseId" uuid, "subjectId" uuid, count int`)}`);
  for (const { id, kind } of notices)
    if (wordingOf(kind).mailSubject) work.mail.push({ kind: "notice", id });
}
