import { describeSite, type StepLabel } from "@chairtime/contract";
import type { Write } from "../../context";
import { caseEvents } from "../../models";

type Event = Pick<
  typeof caseEvents.$inferInsert,
  "kind" | "studentId" | "sessionId" | "subject" | "text"
>;

export async function recordCaseEvent(
  { db, school, actor }: Write,
  caseId: string,
  ...events: Event[]
): Promise<void> {
  if (events.length > 0)
    await db.ahead(
      db
        .insert(caseEvents)
        .values(
          events.map((event) => ({
            ...event,
            text: event.text || null,
            schoolId: school.id,
            caseId,
            actorId: actor.id,
          })),
        )
        .getSQL(),
    );
}

export function stepSubject({
  procedureCode,
  description,
  site,
}: Omit<StepLabel, "category">): string {
  return `${procedureCode} ${description}${site ? ` · ${describeSite(site)}` : ""}`;
}
