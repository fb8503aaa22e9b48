import { z } from "zod";
import { ADMIN, defineEndpoints, pageOf, paging, ROLES } from "../endpoint";
import { id, instant, requiredText } from "../fields";

export const DELETION_STATUSES = ["pending", "completed", "rejected"] as const;

const deletionRequest = z.object({
  id,
  userId: id,
  userName: z.string(),
  requestedAt: instant,
  status: z.enum(DELETION_STATUSES),
  reason: z.string().nullable().describe("Why it was rejected"),
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

export const privacyEndpoints = defineEndpoints({
  listDeletionRequests: {
    route: "GET /deletion-requests",
    summary: "List one's own requests, or the school's, latest first",
    access: ROLES,
    query: paging.extend({ userId: id.optional() }),
    reply: pageOf(deletionRequest),
  },
  requestDeletion: {
    route: "POST /deletion-requests",
    summary: "Ask for one's personal data to be deleted",
    access: ROLES,
    reply: deletionRequest,
    status: 201,
  },
  completeDeletion: {
    route: "POST /deletion-requests/:id/complete",
    summary:
      "Remove the user's personal data; academic records stay under a pseudonym",
    access: ADMIN,
    reply: deletionRequest,
  },
  rejectDeletion: {
    route: "POST /deletion-requests/:id/reject",
    summary: "Reject a request",
    access: ADMIN,
    body: z.object({
      reason: requiredText(1000, "Say why the request is rejected."),
    }),
    reply: deletionRequest,
  },
});
