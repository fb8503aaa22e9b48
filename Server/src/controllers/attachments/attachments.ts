import { randomUUID } from "node:crypto";
import {
  type Attachment,
  type BodyOf,
  endedCaseRefusal,
  type Input,
  type Picture,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import type { Viewer, Write } from "../../context";
import { attachments } from "../../models";
import { refused, refuseIf } from "../../utils/problem";
import {
  getPhoto,
  type PhotoSize,
  putPhoto,
} from "../../utils/storage/photoStore";
import type { CleanPicture } from "../../utils/storage/pictures";
import { attachmentView } from "../../views/attachments";
import { caseSummaryView } from "../../views/cases";
import { procedureDraftView } from "../../views/drafts";
import { entrySummaryView } from "../../views/entries";
import { load, loadLocked, readOne, type View } from "../../views/view";
import { recordCaseEvent } from "../cases/caseEvents";
import { recordRound } from "../entries/entryRounds";
import { portfolioView } from "../../views/assessment";
import { portfolioDraft } from "../portfolio/portfolio";
import { announcePhoto, keepPhoto, sweepPhoto } from "./loosePhotos";

const OWNER_VIEWS: Record<Attachment["ownerType"], View<unknown>> = {
  case: caseSummaryView,
  portfolio: portfolioView,
  procedure_draft: procedureDraftView,
};

export interface StagedPhoto extends Pick<
  CleanPicture,
  "mime" | "width" | "height"
> {
  id: string;
  sizeBytes: number;
}

/** The slow part of an upload, done before its transaction opens and only for someone who may see its owner. */
export async function stagePhoto(
  services: Services,
  viewer: Viewer,
  { body, file }: Input<"addAttachment">,
): Promise<StagedPhoto> {
  await load(viewer, OWNER_VIEWS[body.ownerType], body.ownerId);
  // The image library is large, and loaded when first needed.
  const { picture, thumbnail, ...facts } = await (
    await import("../../utils/storage/pictures")
  ).cleanPicture(file);
  const id = randomUUID();
  await announcePhoto(services, id);
  await putPhoto(services.settings, id, { picture, thumbnail }).catch(
    async (error: unknown) => {
      await sweepPhoto(services, id);
      throw error;
    },
  );
  return { ...facts, id, sizeBytes: picture.length };
}

/** A signature names a version, so it must not cover a photo that came or went after the preceptor looked. */
async function touchEntry({ db }: Write, id?: string | null): Promise<void> {
  if (id)
    await db.rows(
      sql`update procedure_entries set version = version where id = ${id} and status = 'submitted'`,
    );
}

/** Checks that a photo may join this case, and records that one did. */
async function admitToCase(
  write: Write,
  caseId: string,
  entryId?: string,
): Promise<void> {
  refuseIf(endedCaseRefusal(await loadLocked(write, caseSummaryView, caseId)));
  if (entryId) {
    const entry = await load(write, entrySummaryView, entryId);
    if (entry.caseId !== caseId || entry.studentId !== write.actor.id)
      throw refused(
        "other_entry",
        "Choose one of your entries on this case.",
        "entryId",
      );
    if (entry.status === "approved" || entry.withdrawn)
      throw refused(
        "entry_locked",
        "This entry can no longer change. Add the photo to the case instead.",
        "entryId",
      );
  }
  await touchEntry(write, entryId);
  await recordCaseEvent(write, caseId, { kind: "photo_added" });
}

/** Locks an owner that takes photos, and returns the columns that name it. */
async function admit(
  write: Write,
  { ownerType, ownerId, entryId }: BodyOf<"addAttachment">,
): Promise<Partial<typeof attachments.$inferInsert>> {
  switch (ownerType) {
    case "case":
      await admitToCase(write, ownerId, entryId);
      return { caseId: ownerId, entryId };
    case "portfolio":
      await portfolioDraft(write, ownerId);
      return { portfolioEntryId: ownerId };
    case "procedure_draft":
      await loadLocked(write, procedureDraftView, ownerId);
      return { procedureDraftId: ownerId };
  }
}

export async function addAttachment(
  write: Write,
  body: BodyOf<"addAttachment">,
  photo: StagedPhoto,
): Promise<string> {
  const owner = await admit(write, body);
  await keepPhoto(write, photo.id);
  await write.db.insert(attachments).values({
    ...photo,
    ...owner,
    schoolId: write.school.id,
    uploaderId: write.actor.id,
    caption: body.caption || null,
  });
  return photo.id;
}

export async function removeAttachment(
  write: Write,
  { id }: Input<"removeAttachment">,
): Promise<void> {
  const photo = await loadLocked(write, attachmentView, id);
  if (photo.ownerType === "portfolio")
    await portfolioDraft(write, photo.ownerId);
  if (!photo.removable)
    throw refused(
      "staff_only",
      "Ask a preceptor or an administrator to remove this photo.",
    );
  await write.db.delete(attachments).where(eq(attachments.id, id));
  if (photo.ownerType !== "case") return;
  await touchEntry(write, photo.entryId);
  // A signed entry is locked, so a change to it is an addendum.
  const entry =
    photo.entryId && (await load(write, entrySummaryView, photo.entryId));
  if (entry && entry.status === "approved")
    await recordRound(write, entry.id, "addendum", "A photo was removed.");
  await recordCaseEvent(write, photo.ownerId, { kind: "photo_removed" });
}

export async function readPhoto(
  services: Services,
  viewer: Viewer,
  id: string,
  size: PhotoSize,
): Promise<Picture> {
  const { mime } = JSON.parse(
    (await readOne(viewer, attachmentView, id)).text,
  ) as Attachment;
  return {
    mime: size === "picture" ? mime : "image/jpeg",
    bytes: await getPhoto(services.settings, id, size),
  };
}
