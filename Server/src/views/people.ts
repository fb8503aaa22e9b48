import type { Person, User } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import { userPolicy } from "../policies/records";
import { jsonObject } from "../utils/sql/json";
import type { View } from "./view";

export const personJson = jsonObject<Person>({
  id: "users.id",
  fullName: "users.full_name",
});

export function userJson(showsContact: SQL): SQL {
  return jsonObject<User>({
    id: "users.id",
    schoolId: "users.school_id",
    role: "users.role",
    fullName: "users.full_name",
    email: sql`(select accounts.email from accounts where accounts.id = users.account_id and ${showsContact})`,
    phone: sql`case when ${showsContact} then users.phone end`,
    cohortYear: "users.cohort_year",
    active: "users.active",
    deleted: "users.account_id is null",
    invitationPending: "users.joined_at is null",
    createdAt: "users.created_at",
    version: "users.version",
  });
}

export const userView: View<User> = {
  policy: userPolicy,
  json: ({ actor }) =>
    userJson(actor.role === "admin" ? sql`true` : sql`users.id = ${actor.id}`),
};
