import { type Booking, VISIT_OUTCOMES } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useViewer } from "../../provider/viewer";
import { useAction } from "../../services/api/useAction";
import { t } from "../../translations/i18n";
import OptionSheet from "../dialogs/OptionSheet";

export default function OutcomeSheet({
  booking: { id, outcome, studentName },
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}): ReactElement {
  const { role } = useViewer();
  const end = useAction("endVisit");
  const options = VISIT_OUTCOMES.filter(
    (each) => role !== "student" || each !== "student_absent",
  ).map((value) => ({ value, label: t(`outcome.${value}`) }));
  return (
    <OptionSheet
      title={
        role === "student"
          ? t("How did the visit end?")
          : t("How did {{studentName}}'s visit end?", { studentName })
      }
      options={
        outcome
          ? [...options, { value: "" as const, label: t("It has not ended") }]
          : options
      }
      value={outcome ?? undefined}
      onChoose={(chosen) => end.run({ id, body: { outcome: chosen || null } })}
      onClose={onClose}
    />
  );
}
