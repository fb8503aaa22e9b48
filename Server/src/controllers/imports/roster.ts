import {
  type BodyOf,
  endpoints,
  IMPORT_COLUMNS,
  type Role,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import { rowsOf } from "../../utils/sql/fragments";
import type { Importer } from "./importer";

const ROLE_SPELLINGS = new Map<string, Role>([
  ["administrator", "admin"],
  ["faculty", "preceptor"],
]);

const ROLE_NAMES: Record<Role, string> = {
  student: "Student",
  preceptor: "Preceptor",
  admin: "Administrator",
};

/** Invites everyone new. Someone whose address the school already has is left as they are. */
export const rosterImporter: Importer<keyof typeof IMPORT_COLUMNS.people> = {
  columns: IMPORT_COLUMNS.people,
  async plan(viewer, rows, faults) {
    const members = await viewer.db.rows<{ email: string }>(
      sql`select email from users join accounts on accounts.id = account_id where school_id = ${viewer.school.id}`,
    );
    const stored = new Set(members.map(({ email }) => email));
    const lines = new Map<string, number>();
    const people: BodyOf<"inviteUser">[] = [];

    for (const row of rows) {
      const { fullName, firstName, lastName, email, role, cohortYear } =
        row.cells;
      const earlier = lines.get(email.toLowerCase());
      if (earlier)
        faults.add(row, "email", `Line ${earlier} has the same address.`);
      else if (email) lines.set(email.toLowerCase(), row.line);
      const person = faults.parse(row, endpoints.inviteUser.body, {
        email,
        fullName: fullName || `${firstName} ${lastName}`,
        role: ROLE_SPELLINGS.get(role.toLowerCase()) ?? role.toLowerCase(),
        cohortYear: cohortYear
          ? Number(cohortYear.replace(/^class of /i, ""))
          : null,
      });
      if (person && !earlier) people.push(person);
    }

    const newcomers = people.filter(({ email }) => !stored.has(email));
    return {
      created: newcomers.length,
      updated: 0,
      unchanged: people.length - newcomers.length,
      lines: people.map(
        ({ fullName, email, role, cohortYear }) =>
          `${fullName}\n${[email, ROLE_NAMES[role], cohortYear && `class of ${cohortYear}`].filter(Boolean).join(" · ")}`,
      ),
      async save({ db, school, mail }) {
        const given = rowsOf(
          newcomers,
          `email text, "fullName" text, role text, "cohortYear" int`,
        );
        await db.rows(
          sql`insert into accounts (email) select email from ${given} order by email on conflict do nothing`,
        );
        const added = await db.rows<{ id: string }>(sql`
          insert into users (school_id, account_id, full_name, role, cohort_year)
          select ${school.id}, (select id from accounts where accounts.email = given.email), "fullName", role, "cohortYear" from ${given} returning id`);
        for (const { id } of added) mail.push({ kind: "invitation", id });
      },
    };
  },
};
