import type { Attachment } from "@chairtime/contract";

export interface PhotoOwner {
  type: Attachment["ownerType"];
  id: string;
}

export interface PhotoTarget {
  owner: PhotoOwner;
  /** The procedure entry, for a photo of a case. */
  entryId?: string;
}
