import {
  fieldErrors,
  fields,
  fullName,
  schoolSettings,
} from "@chairtime/contract";
import {
  INVITATION_DAYS,
  issueInvitation,
} from "../controllers/auth/invitation";
import { createSchool } from "../controllers/school/createSchool";
import { requireKnownZone } from "../controllers/school/settings";
import { inTransaction } from "../middleware/transaction";
import { OperatorError } from "../utils/operatorError";
import { Problem } from "../utils/problem";
import { openFromEnvironment } from "./serve";

const options = schoolSettings
  .pick({ name: true, state: true, timezone: true })
  .extend({ adminName: fullName, adminEmail: fields.email });

export async function createSchoolCommand(given: unknown): Promise<void> {
  const parsed = options.safeParse(given);
  if (!parsed.success) {
    const flag = (field: string): string =>
      `--${field.replace(/[A-Z]/g, "-$&").toLowerCase()}`;
    throw new OperatorError(
      Object.entries(fieldErrors(parsed.error.issues))
        .map(([field, message]) => `${flag(field)}: ${message}`)
        .join("\n"),
    );
  }

  const services = await openFromEnvironment();
  try {
    await requireKnownZone(services, parsed.data.timezone).catch(
      (error: unknown) => {
        throw error instanceof Problem
          ? new OperatorError(`--timezone: ${error.message}`)
          : error;
      },
    );
    const link = await inTransaction(services, async (db) =>
      issueInvitation(
        services,
        db,
        (await createSchool(db, parsed.data)).adminId,
      ),
    );
    console.log(
      `Created ${parsed.data.name}. Give this link to ${parsed.data.adminName}; it works for ${INVITATION_DAYS} days:\n${link}`,
    );
  } finally {
    await services.close();
  }
}
