import { fields, INVITATION_DAYS } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../config/database";
import { forgetAttempts } from "../controllers/auth/attempts";
import { issueInvitation } from "../controllers/auth/invitation";
import { issueMagicLink, LINK_MINUTES } from "../controllers/auth/magicLink";
import { auditEvents } from "../models";
import { OperatorError } from "../utils/operatorError";
import { type Operation, parseOptions } from "./operation";

const options = z.object({ email: fields.email });

interface Administrator {
  id: string;
  accountId: string;
  schoolId: string;
  fullName: string;
  email: string;
  school: string;
  joined: boolean;
}

/** Those who have joined their school come first. */
function activeAdministrators(db: Db): Promise<Administrator[]> {
  return db.rows<Administrator>(sql`
    select users.id, account_id as "accountId", school_id as "schoolId", full_name as "fullName", email,
      schools.name as school, joined_at is not null as joined
    from users join accounts on accounts.id = account_id join schools on schools.id = school_id
    where role = 'admin' and active order by joined desc, school, email`);
}

/** Gives a link by hand, so it needs neither the password, the mailbox nor a working mail server. */
export const recoverAdminOperation: Operation = async (site, given) => {
  const { email } = parseOptions(options, given);
  const services = await site.services();
  const { db } = services;
  const administrators = await activeAdministrators(db);
  const admin = administrators.find((each) => each.email === email);
  if (!admin)
    throw new OperatorError(
      [
        `No active administrator has the address ${email}.`,
        ...administrators.map(
          (each) => `  ${each.school}: ${each.fullName}, ${each.email}`,
        ),
      ].join("\n"),
    );

  await db.insert(auditEvents).values({
    schoolId: admin.schoolId,
    action: "update",
    recordType: "users",
    recordId: admin.id,
    fields: ["recovery_link"],
  });
  await forgetAttempts(services, email);
  const whom = `Give this link to ${admin.fullName} of ${admin.school}`;
  if (!admin.joined)
    return `${whom}, who has not joined yet; it works for ${INVITATION_DAYS} days:\n${await issueInvitation(services, db, admin.id)}`;
  const { link } = await issueMagicLink(services, admin.accountId);
  return `${whom}. It works once, for ${LINK_MINUTES} minutes, and lets them set a new password:\n${link}`;
};
