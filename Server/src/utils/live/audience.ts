import type { LiveMessage } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import type { Actor } from "../../context";
import { supervision } from "../../policies/supervision";
import { live, uuids } from "../sql/fragments";

export function idsOf(topics: string[], kind: string): string[] {
  return topics
    .filter((topic) => topic.startsWith(`${kind}:`))
    .map((topic) => topic.slice(kind.length + 1));
}

/** What each user of the school should hear of these topics: only what they may see. */
export async function addressees(
  { db, clock }: Services,
  topics: string[],
): Promise<(actor: Actor) => LiveMessage | undefined> {
  if (topics.includes("*")) return () => ({ everything: true });
  const [sessions, boards, cases, users] = [
    idsOf(topics, "session"),
    idsOf(topics, "board"),
    idsOf(topics, "case"),
    new Set(idsOf(topics, "user")),
  ];
  const rows = await db.rows<{
    kind: "cases" | "sessions";
    id: string;
    userId: string;
  }>(sql`
    select 'cases' as kind, id, student_id as "userId" from cases where id = any(${uuids(cases)})
    union select 'cases', case_id, preceptor_id from ${supervision(clock())} where case_id = any(${uuids(cases)})
    union select 'sessions', session_id, student_id from bookings where session_id = any(${uuids(boards)}) and ${live()}
    union select 'sessions', session_id, preceptor_id from session_preceptors where session_id = any(${uuids([...boards, ...sessions])})`);
  const concerned = new Map<string, typeof rows>();
  for (const row of rows)
    concerned.set(row.userId, [...(concerned.get(row.userId) ?? []), row]);

  const drafters = idsOf(topics, "drafts");

  return ({ id, role }) => {
    const own = concerned.get(id) ?? [];
    const seen = (kind: "cases" | "sessions", all: string[]): string[] =>
      role === "admin"
        ? all
        : own.filter((row) => row.kind === kind).map((row) => row.id);
    // Free chairs are public within a school. What happens in them is not.
    const message = {
      sessions: [...new Set([...sessions, ...seen("sessions", boards)])],
      cases: seen("cases", cases),
    };
    const drafts = drafters.includes(id) || undefined;
    const mine =
      users.has(id) ||
      topics.includes(`role:${role}`) ||
      message.cases.length > 0 ||
      (role === "preceptor" && own.length > 0);
    return mine
      ? { ...message, mine, drafts }
      : message.sessions.length > 0 || drafts
        ? { ...message, drafts }
        : undefined;
  };
}
