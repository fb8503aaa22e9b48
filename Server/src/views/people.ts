import type { Me, Person, User } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import { userPolicy } from "../policies/records";
import { at } from "../utils/sql/fragments";
import { jsonObject, type Shape } from "../utils/sql/json";
import type { View } from "./view";

export const personJson = jsonObject<Person>({
  id: "users.id",
  fullName: "users.full_name",
});

function userShape(showsContact: SQL): Shape<User> {
  return {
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
  };
}

export function userJson(showsContact: SQL): SQL {
  return jsonObject<User>(userShape(showsContact));
}

export const userView: View<User> = {
  policy: userPolicy,
  json: ({ actor }) =>
    userJson(actor.role === "admin" ? sql`true` : sql`users.id = ${actor.id}`),
};

export const meView: View<Me> = {
  policy: userPolicy,
  json: ({ now }) =>
    jsonObject<Me>({
      ...userShape(sql`true`),
      pendingEmail: sql`(select email from email_changes where account_id = users.account_id and expires_at > ${at(now)})`,
    }),
};
