import { randomBytes } from "node:crypto";
import { DAY_MS, ROLES } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../config/services";
import { createSchool } from "../controllers/school/createSchool";
import { inTransaction } from "../middleware/transaction";
import { tidyEmbedded } from "../utils/scheduler/startJobs";
import { slowHash } from "../utils/secrets";
import { at } from "../utils/sql/fragments";
import { ADMIN_NAME, MAIL_DOMAIN, SCHOOL } from "./cast";
import { liveClinicDays } from "./clinicDays";
import { foundSchool } from "./founding";
import { Stage } from "./stage";
import { addAssessments } from "./assessments";

export function newSamplePassword(): string {
  return randomBytes(9)
    .toString("hex")
    .replace(/(.{6})(?=.)/g, "$1-");
}

export function sampleSignIns(password: string): string {
  return [
    "Sign in to the sample school as:",
    ...ROLES.map(
      (role) =>
        `  ${role.padEnd(10)} ${`${role}@${MAIL_DOMAIN}`.padEnd(31)} ${password}`,
    ),
  ].join("\n");
}

/** One transaction, so that an interrupted first start leaves no half-made school. Everyone in it has the same password. */
export async function addSample(
  services: Services,
  password: string,
): Promise<void> {
  const now = services.clock();
  const passwordHash = await slowHash(password);
  await inTransaction(services, async (db) => {
    const { school, adminId } = await createSchool(db, {
      ...SCHOOL,
      isSample: true,
      adminName: ADMIN_NAME,
      adminEmail: `admin@${MAIL_DOMAIN}`,
    });
    const stage = new Stage(db, school, now);
    const founded = await foundSchool(stage, { id: adminId, role: "admin" });
    await db.rows(sql`analyze`);
    await liveClinicDays(stage, founded);
    await addAssessments(stage, founded);

    await db.rows(
      sql`update users set joined_at = created_at where school_id = ${school.id}`,
    );
    await db.rows(
      sql`update accounts set password_hash = ${passwordHash} where id in (select account_id from users where school_id = ${school.id})`,
    );
    await db.rows(
      sql`update notices set read = true where school_id = ${school.id} and created_at < ${at(new Date(now.getTime() - DAY_MS))}`,
    );
  });
  await tidyEmbedded(services);
}
