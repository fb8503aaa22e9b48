import type { Booking } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Write } from "../../context";
import { allOf } from "../../utils/sql/fragments";

export async function hasLoggedWork(
  { db }: Write,
  { sessionId, studentId, caseId }: Booking,
): Promise<boolean> {
  const ofVisit = allOf(
    sql`session_id = ${sessionId} and student_id = ${studentId}`,
    caseId && sql`case_id = ${caseId}`,
  );
  const work = await db.rows(
    sql`select from procedure_entries where ${ofVisit} and not withdrawn limit 1`,
  );
  return work.length > 0;
}
