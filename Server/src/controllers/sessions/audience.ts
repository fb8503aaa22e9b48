import type { Session } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Work } from "../../context";
import { live, uuids } from "../../utils/sql/fragments";
import type { NoticeDraft } from "../../views/noticeKinds";
import { notify } from "../notices/storeNotices";

type News = Pick<NoticeDraft, "kind" | "subjectId">;

/** Tells the students who are booked into these sessions. */
export async function tellBooked(
  work: Work,
  sessions: readonly Pick<Session, "id">[],
  news: News,
): Promise<void> {
  if (sessions.length === 0) return;
  const rows = await work.db.rows<{ sessionId: string; studentId: string }>(sql`
    select session_id as "sessionId", student_id as "studentId" from bookings
    where session_id = any(${uuids(sessions.map(({ id }) => id))}) and ${live()} order by starts_at`);
  for (const { sessionId, studentId } of rows)
    notify(work, [studentId], { ...news, sessionId });
}

/** Also tells their preceptors, and the students who wait for a chair. */
export async function tellEveryone(
  work: Work,
  sessions: readonly Pick<Session, "id" | "preceptorIds">[],
  forStudents: News,
  forPreceptors = forStudents,
): Promise<void> {
  if (sessions.length === 0) return;
  const ids = uuids(sessions.map(({ id }) => id));
  const students = await work.db.rows<{
    sessionId: string;
    studentId: string;
  }>(sql`
    select session_id as "sessionId", student_id as "studentId" from (
      select session_id, student_id from bookings where session_id = any(${ids}) and ${live()}
      union select session_id, student_id from waitlist_places where session_id = any(${ids}) and lapsed_at is null
    ) told join sessions on sessions.id = session_id order by sessions.starts_at`);
  for (const { sessionId, studentId } of students)
    notify(work, [studentId], { ...forStudents, sessionId });
  for (const { id, preceptorIds } of sessions)
    notify(work, preceptorIds, { ...forPreceptors, sessionId: id });
}
