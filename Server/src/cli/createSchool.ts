import {
  fields,
  fullName,
  INVITATION_DAYS,
  schoolSettings,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Db } from "../config/database";
import { issueInvitation } from "../controllers/auth/invitation";
import {
  createSchool,
  type NewSchool,
} from "../controllers/school/createSchool";
import { requireKnownZone } from "../controllers/school/settings";
import { inTransaction } from "../middleware/transaction";
import { OperatorError } from "../utils/operatorError";
import { Problem } from "../utils/problem";
import { type Operation, parseOptions } from "./operation";

const options = schoolSettings
  .pick({ name: true, state: true, timezone: true })
  .extend({ adminName: fullName, adminEmail: fields.email });

const RECOVER =
  "For a new link for its administrator, run recover-admin. Nothing was changed.";

/** The command is often run again for a mislaid link, and one person can work at only one school. */
async function requireNew(
  db: Db,
  { name, adminEmail }: NewSchool,
): Promise<void> {
  await db.rows(
    sql`select pg_advisory_xact_lock(hashtext('chairtime.create-school'))`,
  );
  const [namesake] = await db.rows<{ name: string }>(
    sql`select name from schools where lower(name) = lower(${name})`,
  );
  if (namesake)
    throw new OperatorError(
      `--name: ${namesake.name} exists already. ${RECOVER}`,
    );
  const [member] = await db.rows<{ school: string }>(sql`
    select schools.name as school
    from users join accounts on accounts.id = account_id join schools on schools.id = school_id
    where email = ${adminEmail} and active and (joined_at is not null or role = 'admin')`);
  if (member)
    throw new OperatorError(
      `--admin-email: ${adminEmail} already belongs to ${member.school}, so another school needs another address. ${RECOVER}`,
    );
}

export const createSchoolOperation: Operation = async (site, given) => {
  const school = parseOptions(options, given);
  const services = await site.services();
  await requireKnownZone(services, school.timezone).catch((error: unknown) => {
    throw error instanceof Problem
      ? new OperatorError(`--timezone: ${error.message}`)
      : error;
  });
  const link = await inTransaction(services, async (db) => {
    await requireNew(db, school);
    return issueInvitation(
      services,
      db,
      (await createSchool(db, school)).adminId,
    );
  });
  return `Created ${school.name}. Give this link to ${school.adminName}; it works for ${INVITATION_DAYS} days:\n${link}`;
};
