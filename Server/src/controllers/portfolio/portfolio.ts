import {
  type BodyOf,
  type Input,
  type Page,
  type PortfolioEntry,
  portfolioGap,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Viewer, Write } from "../../context";
import { attachments, portfolioEntries } from "../../models";
import { found, refused, refuseIf } from "../../utils/problem";
import type { JsonText } from "../../utils/sql/json";
import { evaluationView, portfolioView } from "../../views/assessment";
import { caseSummaryView } from "../../views/cases";
import { load, loadLocked, readPage } from "../../views/view";
import { notify } from "../notices/storeNotices";
import { saveEdit } from "../school/editRecord";

type Links = Pick<
  BodyOf<"createPortfolioEntry">,
  "linkedCaseId" | "linkedEvaluationId"
>;

export function listPortfolio(
  viewer: Viewer,
  { query }: Input<"listPortfolio">,
): Promise<JsonText<Page<PortfolioEntry>>> {
  return readPage(
    viewer,
    portfolioView,
    query,
    {
      by: "portfolio_entries.updated_at",
      type: "timestamptz",
      descending: true,
    },
    query.studentId && sql`portfolio_entries.student_id = ${query.studentId}`,
  );
}

/** A link that is already there may stay, though its case has since gone to someone else. */
async function requireLinks(
  write: Write,
  { linkedCaseId, linkedEvaluationId }: Links,
  stored: Links = {},
): Promise<void> {
  if (linkedCaseId && linkedCaseId !== stored.linkedCaseId)
    await load(write, caseSummaryView, linkedCaseId);
  if (linkedEvaluationId) await load(write, evaluationView, linkedEvaluationId);
}

export async function portfolioDraft(
  write: Write,
  id: string,
): Promise<PortfolioEntry> {
  const draft = await loadLocked(write, portfolioView, id);
  if (draft.status !== "draft")
    throw refused("read_only", "A submitted entry cannot change.");
  return draft;
}

export async function createPortfolioEntry(
  write: Write,
  { body }: Input<"createPortfolioEntry">,
): Promise<string> {
  await requireLinks(write, body);
  return found(
    await write.db
      .insert(portfolioEntries)
      .values({ ...body, schoolId: write.school.id, studentId: write.actor.id })
      .returning({ id: portfolioEntries.id }),
  ).id;
}

export async function editPortfolioEntry(
  write: Write,
  { id, body }: Input<"editPortfolioEntry">,
): Promise<string> {
  const draft = await portfolioDraft(write, id);
  await requireLinks(write, body, draft);
  return saveEdit(write, portfolioEntries, draft, {
    ...body,
    updatedAt: write.now,
  });
}

/** Returns its photos' ids, whose files go after the commit. */
export async function deletePortfolioEntry(
  write: Write,
  { id }: Input<"deletePortfolioEntry">,
): Promise<string[]> {
  const draft = await portfolioDraft(write, id);
  await write.db
    .delete(attachments)
    .where(eq(attachments.portfolioEntryId, id));
  await write.db.delete(portfolioEntries).where(eq(portfolioEntries.id, id));
  return draft.attachments.map((photo) => photo.id);
}

/** Any preceptor may review a submitted entry, so each one's lists change with it. */
async function tellPreceptors({ db }: Write): Promise<void> {
  await db.ahead(sql`select note_topic('role:preceptor')`);
}

export async function submitPortfolioEntry(
  write: Write,
  { id }: Input<"submitPortfolioEntry">,
): Promise<string> {
  refuseIf(portfolioGap(await portfolioDraft(write, id)));
  await write.db
    .update(portfolioEntries)
    .set({ status: "submitted", updatedAt: write.now })
    .where(eq(portfolioEntries.id, id));
  await tellPreceptors(write);
  return id;
}

export async function reviewPortfolioEntry(
  write: Write,
  { id, body: { feedback } }: Input<"reviewPortfolioEntry">,
): Promise<string> {
  const { status, studentId, reviewerName } = await loadLocked(
    write,
    portfolioView,
    id,
  );
  if (status !== "submitted")
    throw refused(
      "already_decided",
      `This entry was already reviewed by ${reviewerName}.`,
    );
  if (studentId === write.actor.id)
    throw refused("own_work", "You cannot review your own work.");
  await write.db
    .update(portfolioEntries)
    .set({
      status: "reviewed",
      feedback,
      reviewerId: write.actor.id,
      updatedAt: write.now,
    })
    .where(eq(portfolioEntries.id, id));
  await tellPreceptors(write);
  notify(write, [studentId], { kind: "portfolio_reviewed", subjectId: id });
  return id;
}
