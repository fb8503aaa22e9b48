import type { School } from "@chairtime/contract";
import type { Db } from "../../config/database";
import { schools } from "../../models";
import { found } from "../../utils/problem";
import { addMember } from "../people/members";
import { readSchool } from "./settings";

export interface NewSchool extends Pick<School, "name" | "state" | "timezone"> {
  adminName: string;
  adminEmail: string;
  isSample?: boolean;
}

export async function createSchool(
  db: Db,
  { adminName, adminEmail, ...values }: NewSchool,
): Promise<{ school: School; adminId: string }> {
  const { id } = found(
    await db.insert(schools).values(values).returning({ id: schools.id }),
  );
  const adminId = await addMember(db, id, {
    role: "admin",
    fullName: adminName,
    email: adminEmail,
  });
  return { school: await readSchool({ db }, id), adminId };
}
