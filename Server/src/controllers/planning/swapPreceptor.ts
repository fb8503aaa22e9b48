import {
  type BodyOf,
  type Impact,
  type Input,
  type Session,
  sessionChangeRefusal,
} from "@chairtime/contract";
import type { Viewer, Write } from "../../context";
import { covers } from "../../policies/supervision";
import { forbidden, refused, refuseIf } from "../../utils/problem";
import { userView } from "../../views/people";
import { load } from "../../views/view";
import { requirePeople } from "../people/requirePeople";
import {
  reviseSessions,
  type Revision,
  saveRevision,
} from "../sessions/editSession";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { sessionsOnDays } from "./closures";
import { sessionView } from "../../views/sessions";

function swapIn(
  viewer: Viewer,
  sessions: Session[],
  { fromId, toId }: { fromId: string; toId: string },
): Promise<Revision> {
  return reviseSessions(viewer, sessions, (session) => ({
    ...session,
    preceptorIds: [
      ...new Set(session.preceptorIds.map((id) => (id === fromId ? toId : id))),
    ],
  }));
}

async function planSwap(
  viewer: Viewer,
  swap: BodyOf<"swapPreceptor">,
): Promise<Revision> {
  await load(viewer, userView, swap.fromId);
  await requirePeople(viewer, [swap.toId], "preceptor", "toId");
  const sessions = await sessionsOnDays(
    viewer,
    swap,
    covers(swap.fromId, "sessions.id"),
  );
  return swapIn(viewer, sessions, swap);
}

export async function previewPreceptorSwap(
  viewer: Viewer,
  { body }: Input<"previewPreceptorSwap">,
): Promise<Impact> {
  return (await planSwap(viewer, body)).report.preview(viewer.school.timezone);
}

export async function swapPreceptor(
  write: Write,
  { body }: Input<"swapPreceptor">,
): Promise<{ sessionCount: number }> {
  await reshapeSchedule(write);
  const revision = await planSwap(write, body);
  if (revision.revised.length === 0)
    throw refused(
      "no_sessions",
      "That preceptor has no coming sessions on those days.",
      "fromId",
    );
  await saveRevision(write, revision);
  return { sessionCount: revision.revised.length };
}

export async function handOverSession(
  write: Write,
  { id, body: { toId } }: Input<"handOverSession">,
): Promise<string> {
  await reshapeSchedule(write);
  const session = await load(write, sessionView, id);
  if (!session.preceptorIds.includes(write.actor.id)) throw forbidden();
  refuseIf(sessionChangeRefusal(session, write.now));
  if (toId === write.actor.id)
    throw refused("same_person", "Choose someone else.", "toId");
  await requirePeople(write, [toId], "preceptor", "toId");
  await saveRevision(
    write,
    await swapIn(write, [session], { fromId: write.actor.id, toId }),
  );
  return id;
}
