import {
  type BodyOf,
  changeRefusal,
  endedCaseRefusal,
  type Input,
} from "@chairtime/contract";
import type { Write } from "../../context";
import { cases } from "../../models";
import { found, refused, refuseIf, requireVersion } from "../../utils/problem";
import { caseView } from "../../views/cases";
import { loadLocked } from "../../views/view";
import { bookingToActOn } from "../bookings/decideBooking";
import { notify } from "../notices/storeNotices";
import { requirePeople } from "../people/requirePeople";
import { savePlan } from "../plans/savePlan";
import { saveEdit } from "../school/editRecord";
import { recordCaseEvent } from "./caseEvents";

const DETAIL_NAMES = {
  caseCode: "case code",
  preceptorId: "preceptor",
  discipline: "discipline",
  chiefComplaint: "chief complaint",
};

export async function createCase(
  write: Write,
  {
    body: { planSteps, ...values },
    sessionId,
  }: { body: BodyOf<"createCase">; sessionId?: string },
): Promise<string> {
  await requirePeople(write, [values.studentId], "student", "studentId");
  if (values.preceptorId)
    await requirePeople(
      write,
      [values.preceptorId],
      "preceptor",
      "preceptorId",
    );
  const { id } = found(
    await write.db
      .insert(cases)
      .values({ ...values, schoolId: write.school.id })
      .returning({ id: cases.id }),
  );
  await savePlan(write, id, planSteps);
  await recordCaseEvent(write, id, {
    kind: "opened",
    studentId: values.studentId,
    sessionId,
  });
  notify(write, [values.studentId, values.preceptorId ?? null], {
    kind: "case_assigned",
    caseId: id,
  });
  return id;
}

/** The duty stays a duty, since more patients may walk in. Entries on the new case can name its session. */
export async function openWalkIn(
  write: Write,
  { id, body }: Input<"openWalkIn">,
): Promise<string> {
  const duty = await bookingToActOn(write, id);
  if (duty.caseId !== null)
    throw refused("not_a_duty", "This chair already has a case.");
  // Paperwork often follows the session.
  refuseIf(changeRefusal(duty, duty.start));
  return createCase(write, {
    sessionId: duty.sessionId,
    body: {
      ...body,
      studentId: duty.studentId,
      preceptorId: write.actor.role === "preceptor" ? write.actor.id : null,
    },
  });
}

export async function editCase(
  write: Write,
  { id, body: { planSteps, ...changes } }: Input<"editCase">,
): Promise<string> {
  const current = await loadLocked(write, caseView, id);
  requireVersion(current, changes.version);
  refuseIf(endedCaseRefusal(current));
  if (changes.preceptorId && changes.preceptorId !== current.preceptorId) {
    await requirePeople(
      write,
      [changes.preceptorId],
      "preceptor",
      "preceptorId",
    );
    notify(write, [changes.preceptorId], { kind: "case_assigned", caseId: id });
  }
  if (planSteps) await savePlan(write, id, planSteps, current.planSteps);
  const edited = (
    Object.keys(DETAIL_NAMES) as (keyof typeof DETAIL_NAMES)[]
  ).filter(
    (field) =>
      changes[field] !== undefined && changes[field] !== current[field],
  );
  // The complaint is clinical text, so the words that it replaces stay on the timeline.
  const text = edited.includes("chiefComplaint")
    ? `Was: ${current.chiefComplaint}`
    : null;
  if (edited.length > 0)
    await recordCaseEvent(write, id, {
      kind: "edited",
      subject: edited.map((field) => DETAIL_NAMES[field]).join(", "),
      text,
    });
  return saveEdit(write, cases, current, changes);
}
