import type { School } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import { inTransaction, performAndTell } from "../../middleware/transaction";
import type { MailJob } from "../../utils/email/mailJob";
import { schoolJson } from "../../views/school";
import { notify } from "./storeNotices";

/** A school that has only invited an address learns nothing of that account's own mail. */
function memberWithAccount(id: string): SQL {
  return sql`users.account_id = ${id} and users.active and users.joined_at is not null`;
}

const ADDRESSEES: Record<MailJob["kind"], (id: string) => SQL> = {
  magicLink: memberWithAccount,
  emailChange: memberWithAccount,
  invitation: (id) => sql`users.id = ${id}`,
  notice: (id) =>
    sql`users.id = (select user_id from notices where id = ${id})`,
  farewell: (id) =>
    sql`users.id = (select user_id from deletion_requests where id = ${id})`,
};

/** Tells the addressee's administrators. An outage makes one unread notice for each of them, and a failure one for each addressee. */
export async function reportMailTrouble(
  services: Services,
  mail: MailJob,
  kind: "mail_delayed" | "mail_failed",
): Promise<void> {
  const [addressee] = await services.db.rows<{ id: string; school: School }>(
    sql`select users.id, ${schoolJson} as school from users join schools on schools.id = users.school_id where ${ADDRESSEES[mail.kind](mail.id)}`,
  );
  if (!addressee) return;
  const { id, school } = addressee;

  await inTransaction(services, (db) =>
    performAndTell(
      services,
      db,
      { school, now: services.clock() },
      async (work) => {
        await db.rows(
          sql`select pg_advisory_xact_lock(hashtext('chairtime.mail-trouble'))`,
        );
        const unaware = await db.rows<{ id: string }>(sql`
          select id from users where school_id = ${school.id} and role = 'admin' and active
            and not exists (select from notices where user_id = users.id and not read and kind = ${kind} and (kind = 'mail_delayed' or subject_id = ${id}))`);
        notify(
          work,
          unaware.map((admin) => admin.id),
          { kind, actorId: id, subjectId: id },
        );
      },
    ),
  );
}
