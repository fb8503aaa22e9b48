import type { Attachment } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import { attachmentPolicy } from "../policies/records";
import { nameOf } from "../utils/sql/fragments";
import { jsonObject } from "../utils/sql/json";
import type { View } from "./view";

export const attachmentView: View<Attachment> = {
  policy: attachmentPolicy,
  audited: true,
  json: ({ actor }) =>
    jsonObject<Attachment>({
      id: "attachments.id",
      ownerType:
        "case when attachments.case_id is not null then 'case' when attachments.portfolio_entry_id is not null then 'portfolio' else 'procedure_draft' end",
      ownerId:
        "coalesce(attachments.case_id, attachments.portfolio_entry_id, attachments.procedure_draft_id)",
      entryId: "attachments.entry_id",
      uri: "'/attachments/' || attachments.id || '/picture'",
      thumbnailUri: "'/attachments/' || attachments.id || '/thumbnail'",
      mime: "attachments.mime",
      sizeBytes: "attachments.size_bytes",
      width: "attachments.width",
      height: "attachments.height",
      caption: "attachments.caption",
      uploaderName: nameOf("attachments.uploader_id"),
      removable:
        actor.role === "student"
          ? sql`attachments.uploader_id = ${actor.id} and not exists (select from procedure_entries signed where signed.id = attachments.entry_id and signed.status = 'approved')
            and not exists (select from portfolio_entries sent where sent.id = attachments.portfolio_entry_id and sent.status <> 'draft')`
          : "attachments.case_id is not null",
      createdAt: "attachments.created_at",
    }),
};
