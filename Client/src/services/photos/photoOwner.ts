import type { Attachment } from "@chairtime/contract";

export interface PhotoOwner {
  type: Attachment["ownerType"];
  id: string;
}

/** Where photos go. A case can be named by its id alone, and only a case has procedure entries. */
export type PhotoTarget =
  | { owner: PhotoOwner; entryId?: undefined }
  | { caseId: string; entryId?: string };

export function ownerOf(target: PhotoTarget): PhotoOwner {
  return "owner" in target ? target.owner : { type: "case", id: target.caseId };
}
