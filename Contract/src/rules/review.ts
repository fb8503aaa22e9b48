import type { CaseSummary } from "../api/cases";
import type { EntrySummary } from "../api/entries";
import { refusal, type Refusal } from "./refusal";
import { millis, type Moment } from "./schoolTime";
import type { PlanStep } from "../api/steps";
import type { Role } from "../endpoint";

type CaseState = Pick<
  CaseSummary,
  "status" | "stepCount" | "doneCount" | "proposedCount" | "toReviewCount"
>;
type EntryState = Pick<EntrySummary, "status" | "withdrawn" | "reviewerName">;

export const COVER_DAYS = 14;

export function endedCaseRefusal({
  status,
}: Pick<CaseSummary, "status">): Refusal | null {
  return status === "completed" || status === "closed"
    ? refusal("case_ended", `This case is ${status}.`, "caseId")
    : null;
}

export function completionRefusal(patientCase: CaseState): Refusal | null {
  const left = patientCase.stepCount - patientCase.doneCount;
  const ended = endedCaseRefusal(patientCase);
  if (ended) return ended;
  if (patientCase.doneCount === 0)
    return refusal("nothing_done", "No plan step is done yet.");
  if (left === 0 && patientCase.proposedCount > 0)
    return refusal("review_pending", "A proposed step still awaits review.");
  return left > 0
    ? refusal(
        "steps_left",
        `${left} plan ${left === 1 ? "step is" : "steps are"} not done yet.`,
      )
    : null;
}

export function closingRefusal(patientCase: CaseState): Refusal | null {
  if (patientCase.toReviewCount > 0)
    return refusal("review_pending", "An entry still awaits review.");
  return endedCaseRefusal(patientCase);
}

/** A student who lost the case in the middle of a visit could not log that visit. */
export function transferRefusal(
  patientCase: Pick<CaseSummary, "status" | "nextVisit" | "studentName">,
  now: Moment,
  checkedInEarly = false,
): Refusal | null {
  const { nextVisit, studentName } = patientCase;
  if (checkedInEarly || (nextVisit && millis(nextVisit) <= millis(now)))
    return refusal(
      "in_a_chair",
      `${studentName} has this patient in a chair now. The case can move once the visit has ended.`,
    );
  return endedCaseRefusal(patientCase);
}

/** Why an entry is not in one of the states that an action needs. */
export function entryStateRefusal(
  entry: EntryState,
  ...needed: EntrySummary["status"][]
): Refusal | null {
  if (entry.withdrawn)
    return refusal("entry_withdrawn", "This entry was withdrawn.");
  if (needed.includes(entry.status)) return null;
  if (entry.status === "submitted")
    return refusal("awaits_review", "This entry awaits review.");
  return refusal(
    "already_decided",
    `This entry was already ${entry.status} by ${entry.reviewerName ?? "a preceptor"}.`,
  );
}

/** Never rounds up to 100 before the requirement is met. */
export function progressPercent(
  approvedCount: number,
  requiredCount: number,
): number | null {
  if (requiredCount === 0) return null;
  return approvedCount >= requiredCount
    ? 100
    : Math.min(99, Math.round((100 * approvedCount) / requiredCount));
}

/** Why a step cannot be edited or removed. A student changes only proposals. */
export function stepChangeRefusal(
  step: Pick<PlanStep, "state" | "hasRecords">,
  role: Role,
): Refusal | null {
  if (step.state === "withdrawn")
    return refusal("step_withdrawn", "This step was withdrawn.");
  if (step.hasRecords)
    return refusal(
      "step_has_entry",
      "This step has an entry or a note, so it cannot change.",
    );
  return role === "student" && step.state === "planned"
    ? refusal(
        "step_accepted",
        "Only a preceptor or an administrator changes an accepted step.",
      )
    : null;
}

export function stepWithdrawalRefusal(
  step: Pick<PlanStep, "state" | "done">,
  awaitsReview: boolean,
): Refusal | null {
  if (step.state === "withdrawn")
    return refusal("step_withdrawn", "This step was withdrawn.");
  if (step.done)
    return refusal(
      "step_done",
      "This step is done. Revoke its approval first.",
    );
  return awaitsReview
    ? refusal("review_pending", "Its entry still awaits review.")
    : null;
}
