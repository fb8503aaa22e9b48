import type { DeletionRequest } from "@chairtime/contract";
import { deletionPolicy } from "../policies/records";
import { nameOf } from "../utils/sql/fragments";
import { jsonObject } from "../utils/sql/json";
import type { View } from "./view";

const requestJson = jsonObject<DeletionRequest>({
  id: "deletion_requests.id",
  userId: "deletion_requests.user_id",
  userName: nameOf("deletion_requests.user_id"),
  requestedAt: "deletion_requests.requested_at",
  status: "deletion_requests.status",
  reason: "deletion_requests.reason",
});

export const deletionView: View<DeletionRequest> = {
  policy: deletionPolicy,
  json: () => requestJson,
};
