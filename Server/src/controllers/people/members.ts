import type { BodyOf, Input, Page, User } from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../../config/database";
import type { Viewer, Write } from "../../context";
import { accounts, invitations, signIns, users } from "../../models";
import { found, refused } from "../../utils/problem";
import { allOf, contains } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { userView } from "../../views/people";
import { load, loadLocked, readPage } from "../../views/view";
import { endFutureBookings } from "../bookings/endBookings";
import { saveEdit } from "../school/editRecord";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { requireNoCommitments } from "./commitments";

export function listUsers(
  viewer: Viewer,
  { query }: Input<"listUsers">,
): Promise<JsonText<Page<User>>> {
  const filters = allOf(
    query.q && contains("users.full_name", query.q),
    query.role && sql`users.role = ${query.role}`,
    query.cohortYear && sql`users.cohort_year = ${query.cohortYear}`,
    query.active && sql`users.active = ${query.active === "true"}`,
  );
  return readPage(
    viewer,
    userView,
    query,
    { by: "lower(users.full_name)", type: "text" },
    filters,
  );
}

/** Goes the same way whether or not the address has an account, so it reveals nothing of other schools. */
export async function addMember(
  db: Db,
  schoolId: string,
  { email, ...member }: BodyOf<"inviteUser">,
): Promise<string> {
  const account = found(
    await db
      .insert(accounts)
      .values({ email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning({ id: accounts.id }),
  );
  return found(
    await db
      .insert(users)
      .values({ ...member, schoolId, accountId: account.id })
      .returning({ id: users.id }),
  ).id;
}

export async function inviteUser(
  write: Write,
  { body }: Input<"inviteUser">,
): Promise<string> {
  const id = await addMember(write.db, write.school.id, body);
  write.mail.push({ kind: "invitation", id });
  return id;
}

export async function resendInvitation(
  write: Write,
  { id }: Input<"resendInvitation">,
): Promise<string> {
  const user = await load(write, userView, id);
  if (!user.active || !user.invitationPending)
    throw refused(
      "no_invitation",
      `${user.fullName} ${user.active ? "has already joined" : "is deactivated"}.`,
    );
  write.mail.push({ kind: "invitation", id });
  return id;
}

export async function editMe(
  write: Write,
  { body }: Input<"editMe">,
): Promise<string> {
  return saveEdit(
    write,
    users,
    await loadLocked(write, userView, write.actor.id),
    { ...body, phone: body.phone === "" ? null : body.phone },
  );
}

async function requireAnAdmin(
  { db, school }: Write,
  field?: string,
): Promise<void> {
  const admins = await db.rows(
    sql`select from users where school_id = ${school.id} and role = 'admin' and active and joined_at is not null limit 1`,
  );
  if (admins.length === 0)
    throw refused(
      "last_admin",
      "A school needs at least one active administrator.",
      field,
    );
}

async function memberToChange(write: Write, id: string): Promise<User> {
  await reshapeSchedule(write);
  const user = await loadLocked(write, userView, id);
  if (user.deleted)
    throw refused("user_deleted", "This person's data was deleted.");
  return user;
}

export async function editUser(
  write: Write,
  { id, body }: Input<"editUser">,
): Promise<string> {
  const user = await memberToChange(write, id);
  await saveEdit(write, users, user, body);
  await requireAnAdmin(write, "role");
  if (body.role && body.role !== user.role)
    await requireNoCommitments(write, user);
  return id;
}

export async function reactivateUser(
  write: Write,
  { id }: Input<"reactivateUser">,
): Promise<string> {
  const user = await memberToChange(write, id);
  if (user.active)
    throw refused("already_active", `${user.fullName} is already active.`);
  // Someone who has since joined another school is invited afresh, which reveals less than a refusal would.
  const { joined } = found(
    await write.db.rows<{ joined: boolean }>(sql`
      update users set active = true,
        joined_at = case when not exists (select from users other where other.account_id = users.account_id and other.active and other.joined_at is not null) then joined_at end
      where id = ${id} returning joined_at is not null as joined`),
  );
  if (!joined) write.mail.push({ kind: "invitation", id });
  return id;
}

export async function deactivateUser(
  write: Write,
  { id }: { id: string },
): Promise<string> {
  // The lock also keeps two administrators from deactivating each other at once.
  await reshapeSchedule(write);
  await load(write, userView, id);
  await write.db.update(users).set({ active: false }).where(eq(users.id, id));
  await requireAnAdmin(write);

  await write.db.delete(signIns).where(eq(signIns.userId, id));
  await write.db.delete(invitations).where(eq(invitations.userId, id));
  await endFutureBookings(
    write,
    sql`bookings.student_id = ${id}`,
    "student_left",
  );
  return id;
}
