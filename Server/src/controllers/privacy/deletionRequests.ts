import type { DeletionRequest, Input, Page } from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { deletionRequests } from "../../models";
import { found, refused } from "../../utils/problem";
import type { JsonText } from "../../utils/sql/json";
import { deletionView } from "../../views/privacy";
import { loadLocked, readPage } from "../../views/view";
import { retireCallsToAct } from "../notices/notices";
import { notify } from "../notices/storeNotices";
import { deactivateUser } from "../people/members";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { erasePerson } from "./erasePerson";

export function listDeletionRequests(
  viewer: Viewer,
  { query }: Input<"listDeletionRequests">,
): Promise<JsonText<Page<DeletionRequest>>> {
  return readPage(
    viewer,
    deletionView,
    query,
    {
      by: "deletion_requests.requested_at",
      type: "timestamptz",
      descending: true,
    },
    query.userId && sql`deletion_requests.user_id = ${query.userId}`,
  );
}

export async function requestDeletion(write: Write): Promise<string> {
  const { db, school, actor } = write;
  const { id } = found(
    await db
      .insert(deletionRequests)
      .values({ schoolId: school.id, userId: actor.id })
      .returning({ id: deletionRequests.id }),
  );
  const admins = await db.rows<{ id: string }>(
    sql`select id from users where school_id = ${school.id} and role = 'admin' and active`,
  );
  notify(
    write,
    admins.map((admin) => admin.id),
    { kind: "deletion_requested", subjectId: id },
  );
  return id;
}

async function requestToDecide(
  write: Write,
  id: string,
): Promise<DeletionRequest> {
  await reshapeSchedule(write);
  const request = await loadLocked(write, deletionView, id);
  if (request.status !== "pending")
    throw refused(
      "already_decided",
      `This request was already ${request.status}.`,
    );
  await retireCallsToAct(write, [id]);
  return request;
}

export async function rejectDeletion(
  write: Write,
  { id, body: { reason } }: Input<"rejectDeletion">,
): Promise<string> {
  const { userId } = await requestToDecide(write, id);
  await write.db
    .update(deletionRequests)
    .set({ status: "rejected", reason, decidedAt: write.now })
    .where(eq(deletionRequests.id, id));
  notify(write, [userId], { kind: "deletion_rejected" });
  return id;
}

export async function completeDeletion(
  write: Write,
  { id }: Input<"completeDeletion">,
): Promise<string> {
  const { userId } = await requestToDecide(write, id);
  await deactivateUser(write, { id: userId });
  const { email, fileIds } = await erasePerson(write, userId);
  await write.db
    .update(deletionRequests)
    .set({
      status: "completed",
      decidedAt: write.now,
      farewellTo: email,
      filesToPurge: fileIds,
    })
    .where(eq(deletionRequests.id, id));
  write.mail.push({ kind: "farewell", id });
  return id;
}
