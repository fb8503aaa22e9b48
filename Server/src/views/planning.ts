import type { Closure, Rotation, TimeAway } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import {
  closurePolicy,
  rotationPolicy,
  timeAwayPolicy,
} from "../policies/records";
import {
  at,
  clinicNameOf,
  endsAfter,
  live,
  nameOf,
} from "../utils/sql/fragments";
import { jsonArray, jsonObject } from "../utils/sql/json";
import { bookingView } from "./bookings";
import { personJson } from "./people";
import { nestedList, type View } from "./view";

export const closureView: View<Closure> = {
  policy: closurePolicy,
  json: () =>
    jsonObject<Closure>({
      id: "closures.id",
      name: "closures.name",
      clinicId: "closures.clinic_id",
      clinicName: clinicNameOf("closures.clinic_id"),
      firstDate: "closures.first_date",
      lastDate: "closures.last_date",
      version: "closures.version",
    }),
};

export const rotationView: View<Rotation> = {
  policy: rotationPolicy,
  json: ({ now }) =>
    jsonObject<Rotation>({
      id: "rotations.id",
      name: "rotations.name",
      clinicId: "rotations.clinic_id",
      clinicName: clinicNameOf("rotations.clinic_id"),
      firstDate: "rotations.first_date",
      lastDate: "rotations.last_date",
      weekdays: "rotations.weekdays",
      partOfDay: "rotations.part_of_day",
      students: jsonArray(
        personJson,
        "from users where users.id = any(rotations.student_ids) and users.active and users.role = 'student' order by users.full_name",
      ),
      dutyCount: sql`(select count(*) from bookings where rotation_id = rotations.id and ${live()})`,
      comingDutyCount: sql`(select count(*) from bookings where rotation_id = rotations.id and ${live()} and starts_at > ${at(now)})`,
      version: "rotations.version",
    }),
};

export const timeAwayView: View<TimeAway> = {
  policy: timeAwayPolicy,
  json: (viewer) =>
    jsonObject<TimeAway>({
      id: "time_away.id",
      studentId: "time_away.student_id",
      studentName: nameOf("time_away.student_id"),
      reason: "time_away.reason",
      firstDate: "time_away.first_date",
      lastDate: "time_away.last_date",
      // A student cannot lift a block that the school placed.
      removable:
        viewer.actor.role === "admin"
          ? "true"
          : sql`time_away.created_by = ${viewer.actor.id}`,
      collisions: nestedList(
        viewer,
        bookingView,
        sql`bookings.student_id = time_away.student_id and ${live()} and ${endsAfter("bookings", viewer.now)}
          and (bookings.starts_at at time zone ${viewer.school.timezone})::date between time_away.first_date and time_away.last_date`,
        "bookings.starts_at",
      ),
    }),
};
