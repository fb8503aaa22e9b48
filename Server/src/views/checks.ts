import type { CheckCall } from "@chairtime/contract";
import { callPolicy } from "../policies/records";
import { nameOf } from "../utils/sql/fragments";
import { jsonObject } from "../utils/sql/json";
import type { View } from "./view";

const callJson = jsonObject<CheckCall>({
  id: "check_calls.id",
  bookingId: "check_calls.booking_id",
  kind: "check_calls.kind",
  status: "check_calls.status",
  position: `case check_calls.status when 'waiting' then (
    select count(*) from check_calls ahead where ahead.session_id = check_calls.session_id and ahead.status = 'waiting' and ahead.sequence <= check_calls.sequence) end`,
  comment: "check_calls.comment",
  answeredByName: nameOf("check_calls.answered_by"),
  answeredAt: "check_calls.answered_at",
  createdAt: "check_calls.created_at",
});

export const callView: View<CheckCall> = {
  policy: callPolicy,
  json: () => callJson,
};
