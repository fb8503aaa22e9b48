import {
  fields,
  fullName,
  INVITATION_DAYS,
  schoolSettings,
} from "@chairtime/contract";
import { issueInvitation } from "../controllers/auth/invitation";
import { createSchool } from "../controllers/school/createSchool";
import { requireKnownZone } from "../controllers/school/settings";
import { inTransaction } from "../middleware/transaction";
import { OperatorError } from "../utils/operatorError";
import { Problem } from "../utils/problem";
import { type Operation, parseOptions } from "./operation";

const options = schoolSettings
  .pick({ name: true, state: true, timezone: true })
  .extend({ adminName: fullName, adminEmail: fields.email });

export const createSchoolOperation: Operation = async (site, given) => {
  const school = parseOptions(options, given);
  const services = await site.services();
  await requireKnownZone(services, school.timezone).catch((error: unknown) => {
    throw error instanceof Problem
      ? new OperatorError(`--timezone: ${error.message}`)
      : error;
  });
  const link = await inTransaction(services, async (db) =>
    issueInvitation(services, db, (await createSchool(db, school)).adminId),
  );
  return `Created ${school.name}. Give this link to ${school.adminName}; it works for ${INVITATION_DAYS} days:\n${link}`;
};
