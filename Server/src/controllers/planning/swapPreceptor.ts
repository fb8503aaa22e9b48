import type { BodyOf, Impact, Input } from "@chairtime/contract";
import type { Viewer, Write } from "../../context";
import { covers } from "../../policies/supervision";
import { refused } from "../../utils/problem";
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
  return reviseSessions(viewer, sessions, (session) => ({
    ...session,
    preceptorIds: [
      ...new Set(
        session.preceptorIds.map((id) => (id === swap.fromId ? swap.toId : id)),
      ),
    ],
  }));
}

export async function previewPreceptorSwap(
  viewer: Viewer,
  { body }: Input<"previewPreceptorSwap">,
): Promise<Impact> {
  return (await planSwap(viewer, body)).report.impact;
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
