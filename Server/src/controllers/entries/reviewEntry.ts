import {
  entryStateRefusal,
  type Input,
  type ProcedureEntry,
} from "@chairtime/contract";
import { and, eq } from "drizzle-orm";
import type { Write } from "../../context";
import { cases, planSteps, procedureEntries } from "../../models";
import {
  forbidden,
  refused,
  refuseIf,
  requireVersion,
} from "../../utils/problem";
import { approveVisit } from "../bookings/decideBooking";
import { notify } from "../notices/storeNotices";
import { entryToChange, recordRound } from "./entryRounds";

type Verdict = "approved" | "returned" | "revoked";

/** The preceptor who signed may take a signature back after their cover has run out. */
async function review(
  write: Write,
  id: string,
  version: number,
  verdict: Verdict,
  comment?: string | null,
): Promise<ProcedureEntry> {
  const entry = await entryToChange(write, id);
  refuseIf(
    entryStateRefusal(entry, verdict === "revoked" ? "approved" : "submitted"),
  );
  if (entry.studentId === write.actor.id)
    throw refused("own_work", "You cannot review your own work.");
  requireVersion(entry, version);

  const status = verdict === "approved" ? "approved" : "returned";
  await write.db
    .update(procedureEntries)
    .set({
      status,
      reviewerId: write.actor.id,
      reviewComment: comment || null,
      reviewedAt: write.now,
    })
    .where(eq(procedureEntries.id, id));
  await write.db
    .update(planSteps)
    .set({ done: status === "approved" })
    .where(eq(planSteps.id, entry.planStepId));
  await recordRound(write, id, verdict, comment);
  notify(write, [entry.studentId], {
    kind: `entry_${verdict}`,
    caseId: entry.caseId,
    subjectId: id,
  });
  return entry;
}

async function putInTreatment(
  write: Write,
  caseId: string,
  from: "open" | "completed",
): Promise<void> {
  await write.db
    .update(cases)
    .set({ status: "in_treatment" })
    .where(and(eq(cases.id, caseId), eq(cases.status, from)));
}

export async function approveEntry(
  write: Write,
  { id, body }: Input<"approveEntry">,
): Promise<string> {
  const { caseId, studentId, sessionId } = await review(
    write,
    id,
    body.version,
    "approved",
    body.reviewComment,
  );
  await putInTreatment(write, caseId, "open");
  if (sessionId) await approveVisit(write, { sessionId, studentId, caseId });
  return id;
}

export async function returnEntry(
  write: Write,
  { id, body }: Input<"returnEntry">,
): Promise<string> {
  return (await review(write, id, body.version, "returned", body.reviewComment))
    .id;
}

export async function revokeApproval(
  write: Write,
  { id, body }: Input<"revokeApproval">,
): Promise<string> {
  const { caseId } = await review(
    write,
    id,
    body.version,
    "revoked",
    body.reason,
  );
  await putInTreatment(write, caseId, "completed");
  return id;
}

export async function addAddendum(
  write: Write,
  { id, body }: Input<"addAddendum">,
): Promise<string> {
  const entry = await entryToChange(write, id);
  if (write.actor.role === "student" && entry.studentId !== write.actor.id)
    throw forbidden();
  refuseIf(entryStateRefusal(entry, "approved"));
  notify(write, [entry.studentId, entry.reviewerId], {
    kind: "entry_amended",
    caseId: entry.caseId,
    subjectId: id,
  });
  return recordRound(write, id, "addendum", body.text);
}
