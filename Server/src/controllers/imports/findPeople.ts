import type { Person, Role } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";

/** "Núñez, Zoë" and "zoe nunez" are one name. */
function nameKey(name: string): string {
  const words = name
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .split(/[\s,.]+/);
  return words
    .filter((word) => word && word !== "dr")
    .sort()
    .join(" ");
}

/** Finds an active person by e-mail address or by name. Where it cannot, it gives the reason. */
export async function peopleFinder(
  { db, school }: Viewer,
  role: Role,
): Promise<(typed: string) => Person | string> {
  const people = await db.rows<Person & { email: string }>(sql`
    select users.id, full_name as "fullName", email from users join accounts on accounts.id = account_id where school_id = ${school.id} and role = ${role} and active`);
  const matches = new Map<string, Person[]>();
  for (const person of people)
    for (const key of [person.email, nameKey(person.fullName)])
      matches.set(key, [...(matches.get(key) ?? []), person]);

  return (typed) => {
    if (!typed) return `Enter the ${role}'s e-mail address or name.`;
    const [person, namesake] =
      matches.get(
        typed.includes("@")
          ? typed.toLowerCase()
          : nameKey(typed.slice(0, 200)),
      ) ?? [];
    if (namesake) return `Two ${role}s have this name. Use the e-mail address.`;
    return (
      person ??
      `No active ${role} has this ${typed.includes("@") ? "address" : "name"}.`
    );
  };
}
