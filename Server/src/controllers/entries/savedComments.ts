import { type Input, LIMITS } from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Write } from "../../context";
import { savedComments } from "../../models";
import { found, refused } from "../../utils/problem";
import { savedCommentView } from "../../views/entries";
import { load, visibleRows } from "../../views/view";

export async function saveComment(
  write: Write,
  { body: { text } }: Input<"saveComment">,
): Promise<string> {
  const { id } = found(
    await write.db
      .insert(savedComments)
      .values({ schoolId: write.school.id, userId: write.actor.id, text })
      .onConflictDoUpdate({
        target: [savedComments.userId, savedComments.text],
        set: { text },
      })
      .returning({ id: savedComments.id }),
  );
  const kept = await write.db.rows(
    sql`select ${visibleRows(write, savedCommentView)}`,
  );
  if (kept.length > LIMITS.savedComments)
    throw refused(
      "too_many",
      `You can keep ${LIMITS.savedComments} comments. Remove one first.`,
      "text",
    );
  return id;
}

export async function removeSavedComment(
  write: Write,
  { id }: Input<"removeSavedComment">,
): Promise<void> {
  await load(write, savedCommentView, id);
  await write.db.delete(savedComments).where(eq(savedComments.id, id));
}
