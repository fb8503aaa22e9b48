import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { found } from "../../utils/problem";
import { forgetAttempts } from "../auth/attempts";

/** Rows that are the person's alone, by table and the column that names them. */
const OWN_ROWS = {
  portfolio_entries: "student_id",
  procedure_drafts: "student_id",
  device_keys: "user_id",
  notices: "user_id",
  calendar_feeds: "user_id",
  saved_comments: "user_id",
  time_away: "student_id",
  waitlist_places: "student_id",
  idempotency_keys: "user_id",
};

/**
 * Removes a deactivated user's personal data. Bookings, entries and evaluations stay, under a pseudonym.
 * Returns their address, and the ids that their photo and mail files are named by.
 */
export async function erasePerson(
  write: Write,
  userId: string,
): Promise<{ email: string; fileIds: string[] }> {
  const { db } = write;
  const account = found(
    await db.rows<{ id: string; email: string }>(
      sql`select accounts.id, email from accounts join users on account_id = accounts.id where users.id = ${userId} for update of accounts`,
    ),
  );
  const photos = await db.rows<{ id: string }>(
    sql`delete from attachments where portfolio_entry_id in (select id from portfolio_entries where student_id = ${userId})
      or procedure_draft_id in (select id from procedure_drafts where student_id = ${userId}) returning id`,
  );
  for (const [table, column] of Object.entries(OWN_ROWS))
    await db.rows(
      sql`delete from ${sql.raw(table)} where ${sql.raw(column)} = ${userId}`,
    );
  await db.rows(
    sql`delete from evaluations where status = 'draft' and ${userId} in (student_id, evaluator_id)`,
  );
  await db.rows(
    sql`update deletion_requests set reason = null where user_id = ${userId}`,
  );
  // The schedule lock, which deactivation took, keeps two deletions from counting to one number.
  await db.rows(sql`
    update users set phone = null, cohort_year = null, account_id = null, full_name = 'Former ' || role || ' ' ||
      (select count(*) + 1 from users erased where erased.school_id = users.school_id and erased.role = users.role and erased.account_id is null)
    where id = ${userId}`);
  write.notices.splice(
    0,
    Infinity,
    ...write.notices.filter((notice) => notice.userId !== userId),
  );

  const ownFiles = [userId, ...photos.map(({ id }) => id)];
  const accountGone = await eraseAccount(write, account);
  return {
    email: account.email,
    fileIds: accountGone ? [...ownFiles, account.id] : ownFiles,
  };
}

/** An address that another school also knows is that school's to remove. The credentials stay only if they are in use there. */
export async function eraseAccount(
  write: Write,
  account: { id: string; email: string },
): Promise<boolean> {
  const { db } = write;
  const elsewhere = await db.rows<{ inUse: boolean }>(
    sql`select active and joined_at is not null as "inUse" from users where account_id = ${account.id}`,
  );
  if (elsewhere.some(({ inUse }) => inUse)) return false;

  for (const table of ["sign_ins", "magic_links", "email_changes"])
    await db.rows(
      sql`delete from ${sql.raw(table)} where account_id = ${account.id}`,
    );
  await forgetAttempts(write, account.email);
  const unknown = elsewhere.length === 0;
  await db.rows(
    unknown
      ? sql`delete from accounts where id = ${account.id}`
      : sql`update accounts set password_hash = null where id = ${account.id}`,
  );
  return unknown;
}
