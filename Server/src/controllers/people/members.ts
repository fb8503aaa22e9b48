import type { BodyOf, Input, Page, User } from "@chairtime/contract";
import { eq, type SQL, sql } from "drizzle-orm";
import type { Db } from "../../config/database";
import type { Viewer, Write } from "../../context";
import { accounts, invitations, signIns, users } from "../../models";
import { found, refused } from "../../utils/problem";
import { allOf, contains } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { userView } from "../../views/people";
import { load, loadLocked, readPage } from "../../views/view";
import { endFutureBookings } from "../bookings/endBookings";
import { eraseAccount } from "../privacy/erasePerson";
import { saveEdit } from "../school/editRecord";
import { reshapeSchedule } from "../sessions/scheduleLock";
import { requireNoCommitments } from "./commitments";

/** Only those who may read addresses can search by them. */
function matches({ actor }: Viewer, text: string): SQL {
  const byName = contains("users.full_name", text);
  return actor.role === "admin"
    ? sql`(${byName} or exists (select from accounts where accounts.id = users.account_id and ${contains("accounts.email", text)}))`
    : byName;
}

export function listUsers(
  viewer: Viewer,
  { query }: Input<"listUsers">,
): Promise<JsonText<Page<User>>> {
  const filters = allOf(
    query.q && matches(viewer, query.q),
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
async function accountFor(db: Db, email: string): Promise<string> {
  return found(
    await db
      .insert(accounts)
      .values({ email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning({ id: accounts.id }),
  ).id;
}

export async function addMember(
  db: Db,
  schoolId: string,
  { email, ...member }: BodyOf<"inviteUser">,
): Promise<string> {
  const accountId = await accountFor(db, email);
  return found(
    await db
      .insert(users)
      .values({ ...member, schoolId, accountId })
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

/** Moves an invitation to another address. The link sent to the first stops working. */
async function readdress(
  write: Write,
  user: User,
  email: string,
): Promise<void> {
  const { db } = write;
  // A former member who was invited afresh has records, which must not pass to whoever holds another mailbox.
  const acted = await db.rows(
    sql`select from audit_events where record_id = ${user.id} and actor_id = ${user.id} limit 1`,
  );
  if (!user.invitationPending || acted.length > 0)
    throw refused(
      "already_joined",
      `${user.fullName} has signed in before, so only they can change their address.`,
      "email",
    );

  const mistyped = found(
    await db.rows<{ id: string; email: string; shared: boolean }>(sql`
      select id, email, exists (select from users where account_id = accounts.id and users.id <> ${user.id}) as shared
      from accounts where email = ${user.email} for update`),
  );
  await db.delete(invitations).where(eq(invitations.userId, user.id));
  await db
    .update(users)
    .set({ accountId: await accountFor(db, email) })
    .where(eq(users.id, user.id));
  if (!mistyped.shared) await eraseAccount(write, mistyped);
  write.mail.push({ kind: "invitation", id: user.id });
}

export async function editUser(
  write: Write,
  { id, body: { email, ...body } }: Input<"editUser">,
): Promise<string> {
  const user = await memberToChange(write, id);
  await saveEdit(write, users, user, body);
  if (email && email !== user.email) await readdress(write, user, email);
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
