import type { Session } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Work } from "../../context";
import { live, uuids } from "../../utils/sql/fragments";
import type { NoticeKind } from "../../views/noticeKinds";
import { notify } from "../notices/storeNotices";

/** Tells the students who are booked into these sessions. */
export async function tellBooked(
  work: Work,
  sessions: readonly Pick<Session, "id">[],
  kind: NoticeKind,
): Promise<void> {
  if (sessions.length === 0) return;
  const rows = await work.db.rows<{ sessionId: string; studentId: string }>(sql`
    select session_id as "sessionId", student_id as "studentId" from bookings
    where session_id = any(${uuids(sessions.map(({ id }) => id))}) and ${live()} order by starts_at`);
  for (const { sessionId, studentId } of rows)
    notify(work, [studentId], { kind, sessionId });
}

/** Also tells their preceptors, and the students who wait for a slot. */
export async function tellEveryone(
  work: Work,
  sessions: readonly Pick<Session, "id" | "preceptorIds">[],
  kind: NoticeKind,
): Promise<void> {
  if (sessions.length === 0) return;
  await tellBooked(work, sessions, kind);
  const waiting = await work.db.rows<{
    sessionId: string;
    studentId: string;
  }>(sql`
    select session_id as "sessionId", student_id as "studentId" from waitlist_places
    where session_id = any(${uuids(sessions.map(({ id }) => id))}) and lapsed_at is null`);
  for (const { sessionId, studentId } of waiting)
    notify(work, [studentId], { kind, sessionId });
  for (const { id, preceptorIds } of sessions)
    notify(work, preceptorIds, { kind, sessionId: id });
}
