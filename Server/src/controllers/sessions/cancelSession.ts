import type { Impact, Input, Session } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { uuid, uuids } from "../../utils/sql/fragments";
import { sessionView } from "../../views/sessions";
import { load } from "../../views/view";
import { endBookings } from "../bookings/endBookings";
import { tellEveryone } from "./audience";
import { ImpactReport } from "./impactReport";
import { reshapeSchedule } from "./scheduleLock";
import { sessionsInScope } from "./seriesScope";

export async function cancelSessions(
  write: Write,
  sessions: Session[],
  closureId?: string,
): Promise<void> {
  const ids = uuids(sessions.map(({ id }) => id));
  if (closureId)
    await tellEveryone(
      write,
      sessions,
      { kind: "closed_for_student", subjectId: closureId },
      { kind: "closed_for_preceptor", subjectId: closureId },
    );
  else
    await tellEveryone(
      write,
      sessions,
      { kind: "cancelled_for_student" },
      { kind: "session_cancelled" },
    );
  await endBookings(write, sql`bookings.session_id = any(${ids})`, {
    cause: "session_cancelled",
  });
  await write.db.rows(
    sql`update sessions set status = 'cancelled', closure_id = ${uuid(closureId)} where id = any(${ids})`,
  );
}

async function sessionsToCancel(
  viewer: Viewer,
  { id, body }: Input<"cancelSession">,
): Promise<Session[]> {
  return sessionsInScope(
    viewer,
    await load(viewer, sessionView, id),
    body.scope,
  );
}

export async function previewSessionCancel(
  viewer: Viewer,
  input: Input<"cancelSession">,
): Promise<Impact> {
  const report = new ImpactReport();
  report.count(await sessionsToCancel(viewer, input));
  return report.preview(viewer.school.timezone);
}

export async function cancelSession(
  write: Write,
  input: Input<"cancelSession">,
): Promise<string> {
  await reshapeSchedule(write);
  await cancelSessions(write, await sessionsToCancel(write, input));
  return input.id;
}
