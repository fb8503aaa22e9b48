import type { Role } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../context";

/** The rows of one table that a viewer may see, as a condition that scopes the list and the single read alike. */
export interface Policy {
  table: string;
  allows(viewer: Viewer): SQL;
  /** The same, for a row that is already in hand, where that is cheaper than listing all that the viewer may see. */
  allowsRow?(viewer: Viewer): SQL;
}

export type Rule = (viewer: Viewer) => SQL;

export const wholeSchool: Rule = () => sql`true`;

export function inSchool(
  table: string,
  { school }: Pick<Viewer, "school">,
): SQL {
  return sql`${sql.raw(table)}.school_id = ${school.id}`;
}

export function rowAllowed(policy: Policy, viewer: Viewer): SQL {
  return policy.allowsRow?.(viewer) ?? policy.allows(viewer);
}

/** A role without a rule sees nothing. */
export function policy(
  table: string,
  rules: Partial<Record<Role, Rule>>,
): Policy {
  return {
    table,
    allows: (viewer) =>
      sql`${inSchool(table, viewer)} and (${rules[viewer.actor.role]?.(viewer) ?? sql`false`})`,
  };
}

export function everyRole(table: string, rule: Rule = wholeSchool): Policy {
  return policy(table, { student: rule, preceptor: rule, admin: rule });
}

export function isViewer(column: string): Rule {
  return ({ actor }) => sql`${sql.raw(column)} = ${actor.id}`;
}

/** For a part of another record: seen by whoever sees that record. */
export function through(owner: Policy, column: string): Rule {
  return (viewer) =>
    sql`exists (select from ${sql.raw(owner.table)} where ${sql.raw(`${owner.table}.id = ${column}`)} and ${rowAllowed(owner, viewer)})`;
}
