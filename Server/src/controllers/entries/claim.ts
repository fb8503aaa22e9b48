import { millis, MINUTE_MS } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { found, refused } from "../../utils/problem";
import { live, uuid } from "../../utils/sql/fragments";

/** Allows for a device whose clock runs ahead. */
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

interface Claim {
  caseId: string;
  planStepId?: string | null;
  sessionId?: string | null;
  performedAt?: string;
}

/** Checks those of an entry's or a note's step, session and time that are given. */
export async function requireSoundClaim(
  { db, actor, now }: Write,
  { caseId, planStepId, sessionId, performedAt }: Claim,
): Promise<void> {
  if (performedAt && millis(performedAt) > millis(now) + CLOCK_SLACK_MS)
    throw refused(
      "in_the_future",
      "This time is still to come.",
      "performedAt",
    );
  const { state, booked } = found(
    await db.rows<{ state: string | null; booked: boolean }>(sql`select
      (select state from plan_steps where id = ${uuid(planStepId)} and case_id = ${caseId}),
      exists (select from bookings where session_id = ${uuid(sessionId)} and student_id = ${actor.id} and ${live()} and (case_id = ${caseId} or case_id is null)) as booked`),
  );
  if (planStepId && !state)
    throw refused(
      "step_unavailable",
      "Choose a step of this case's plan.",
      "planStepId",
    );
  if (state === "withdrawn" || state === "returned")
    throw refused(
      "step_unavailable",
      `This step was ${state}. Choose another.`,
      "planStepId",
    );
  if (sessionId && !booked)
    throw refused(
      "not_booked",
      "You have no booking for this case in that session.",
      "sessionId",
    );
}
