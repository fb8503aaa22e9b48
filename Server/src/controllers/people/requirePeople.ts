import type { Person, Role } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { userPolicy } from "../../policies/records";
import { refused } from "../../utils/problem";
import { uuids } from "../../utils/sql/fragments";

/** The same answer for a stranger, a wrong role and an id that does not exist. */
export async function requirePeople(
  viewer: Viewer,
  ids: readonly string[],
  role: Role,
  field: string,
): Promise<Person[]> {
  const wanted = [...new Set(ids)];
  if (wanted.length === 0) return [];
  const people = await viewer.db.rows<Person>(sql`
    select id, full_name as "fullName" from users
    where id = any(${uuids(wanted)}) and active and role = ${role} and ${userPolicy.allows(viewer)} order by full_name`);
  if (people.length < wanted.length)
    throw refused(
      "wrong_person",
      `Choose an active ${role} of this school.`,
      field,
    );
  return people;
}
