import {
  CHAIR_TIME_AFTER_MS,
  type CheckCall,
  type Home,
} from "@chairtime/contract";
import { callPolicy } from "../policies/records";
import { endsAfter, nameOf } from "../utils/sql/fragments";
import { jsonArray, jsonObject, type Shape } from "../utils/sql/json";
import type { View } from "./view";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";
import { covers } from "../policies/supervision";

const CALL: Shape<CheckCall> = {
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
};

const callJson = jsonObject(CALL);

export const callView: View<CheckCall> = {
  policy: callPolicy,
  json: () => callJson,
};

/** The calls of the sessions now in progress that the viewer made, or should answer. */
export function waitingCalls({ actor, school, now }: Viewer): SQL {
  const item = jsonObject<Home["calls"][number]>({
    ...CALL,
    sessionId: "bookings.session_id",
    chairNumber: "bookings.chair_number",
    studentName: nameOf("bookings.student_id"),
  });
  return jsonArray(
    item,
    sql`from check_calls join bookings on bookings.id = check_calls.booking_id
      where check_calls.status = 'waiting' and check_calls.school_id = ${school.id} and ${endsAfter("bookings", new Date(now.getTime() - CHAIR_TIME_AFTER_MS))}
        and ${actor.role === "student" ? sql`bookings.student_id = ${actor.id}` : covers(actor.id, "bookings.session_id")}
      order by check_calls.sequence`,
  );
}
