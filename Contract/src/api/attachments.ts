import { z } from "zod";
import { defineEndpoints, ROLES } from "../endpoint";
import { id, instant, optionalText } from "../fields";

const OWNER_TYPES = ["case", "portfolio", "procedure_draft"] as const;

export const attachment = z.object({
  id,
  ownerType: z.enum(OWNER_TYPES),
  ownerId: id,
  entryId: id.nullable(),
  uri: z.string().describe("A path that serves the picture to a bearer token"),
  thumbnailUri: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  width: z.int(),
  height: z.int(),
  caption: z.string().nullable(),
  uploaderName: z.string(),
  removable: z.boolean(),
  createdAt: instant,
});
export type Attachment = z.infer<typeof attachment>;

export const attachmentEndpoints = defineEndpoints({
  addAttachment: {
    route: "POST /attachments",
    summary: "Add a JPEG or PNG; it is stored upright and without metadata",
    access: ROLES,
    upload: true,
    body: z.object({
      ownerType: z.enum(OWNER_TYPES),
      ownerId: id,
      entryId: id.optional(),
      caption: optionalText(200).optional(),
    }),
    reply: attachment,
    status: 201,
  },
  getPicture: {
    route: "GET /attachments/:id/picture",
    summary: "The picture",
    access: ROLES,
    reply: "image/*",
  },
  getThumbnail: {
    route: "GET /attachments/:id/thumbnail",
    summary: "A small JPEG of the picture",
    access: ROLES,
    reply: "image/*",
  },
  removeAttachment: {
    route: "DELETE /attachments/:id",
    summary:
      "Remove a photo; a student, only their own and not from a signed entry",
    access: ROLES,
    status: 204,
  },
});
