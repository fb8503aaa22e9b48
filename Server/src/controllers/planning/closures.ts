import {
  type BodyOf,
  type Closure,
  type Impact,
  type Input,
  millis,
  type Page,
  schoolSpan,
  type Session,
} from "@chairtime/contract";
import { eq, type SQL, sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { closures } from "../../models";
import { found } from "../../utils/problem";
import {
  allOf,
  at,
  endsAfter,
  startsWithin,
  uuids,
} from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { closureView } from "../../views/planning";
import { clinicView } from "../../views/school";
import { load, readPage } from "../../views/view";
import { notify } from "../notices/storeNotices";
import { cancelSessions } from "../sessions/cancelSession";
import { ImpactReport } from "../sessions/impactReport";
import { findSessions, placeSessions } from "../sessions/placement";
import { reshapeSchedule } from "../sessions/scheduleLock";

export function listClosures(
  viewer: Viewer,
  { query }: Input<"listClosures">,
): Promise<JsonText<Page<Closure>>> {
  return readPage(
    viewer,
    closureView,
    query,
    { by: "closures.first_date", type: "date" },
    query.from && sql`closures.last_date >= ${query.from}`,
  );
}

/** The scheduled sessions on some days that have not ended, in one clinic or all. */
export async function sessionsOnDays(
  viewer: Viewer,
  days: { firstDate: string; lastDate: string; clinicId?: string | null },
  also?: SQL,
): Promise<Session[]> {
  if (days.clinicId) await load(viewer, clinicView, days.clinicId);
  return findSessions(
    viewer,
    allOf(
      "sessions.status = 'scheduled'",
      startsWithin(
        "sessions",
        schoolSpan(days.firstDate, days.lastDate, viewer.school.timezone),
      ),
      endsAfter("sessions", viewer.now),
      days.clinicId && sql`sessions.clinic_id = ${days.clinicId}`,
      also,
    ),
  );
}

async function planClosure(
  viewer: Viewer,
  body: BodyOf<"createClosure">,
): Promise<{ report: ImpactReport; sessions: Session[] }> {
  const report = new ImpactReport();
  const sessions = (await sessionsOnDays(viewer, body)).filter((session) => {
    const begun = millis(session.start) <= millis(viewer.now);
    if (begun)
      report.skip(
        session,
        "Already under way. Cancel it by itself if it must stop.",
      );
    return !begun;
  });
  report.count(sessions);
  return { report, sessions };
}

export async function previewClosure(
  viewer: Viewer,
  { body }: Input<"previewClosure">,
): Promise<Impact> {
  return (await planClosure(viewer, body)).report.preview(
    viewer.school.timezone,
  );
}

export async function createClosure(
  write: Write,
  { body }: Input<"createClosure">,
): Promise<string> {
  await reshapeSchedule(write);
  const { sessions } = await planClosure(write, body);
  const { id } = found(
    await write.db
      .insert(closures)
      .values({ ...body, schoolId: write.school.id })
      .returning({ id: closures.id }),
  );
  await cancelSessions(write, sessions, id);
  return id;
}

/** The sessions come back empty, since their students may have made other plans. */
export async function removeClosure(
  write: Write,
  { id }: Input<"removeClosure">,
): Promise<void> {
  await reshapeSchedule(write);
  await load(write, closureView, id);
  const coming = await findSessions(
    write,
    sql`sessions.closure_id = ${id} and sessions.starts_at > ${at(write.now)}`,
  );
  // Another closure of the same day takes its sessions over.
  await write.db.rows(sql`
    update sessions set closure_id = (
      select other.id from closures other
      where other.school_id = sessions.school_id and other.id <> ${id} and coalesce(other.clinic_id, sessions.clinic_id) = sessions.clinic_id
        and (sessions.starts_at at time zone ${write.school.timezone})::date between other.first_date and other.last_date limit 1)
    where school_id = ${write.school.id} and closure_id = ${id}`);
  await write.db.delete(closures).where(eq(closures.id, id));

  const report = new ImpactReport();
  const reopened = await placeSessions(write, coming, report, "skip");
  report.refuseClashes(write.school.timezone);
  await write.db.rows(
    sql`update sessions set status = 'scheduled' where id = any(${uuids(reopened.map((session) => session.id))})`,
  );
  for (const session of reopened)
    notify(write, session.preceptorIds, {
      kind: "session_reopened",
      sessionId: session.id,
    });
}
