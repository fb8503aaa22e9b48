import type { Evaluation } from "@chairtime/contract";
import type { ReactElement } from "react";
import StatusChip from "../../components/cards/StatusChip";
import { t } from "../../translations/i18n";

/** A submitted entry reads "To review", but nobody reviews an evaluation. */
export default function EvaluationChip({
  status,
}: Pick<Evaluation, "status">): ReactElement {
  return (
    <StatusChip
      status={status}
      label={status === "submitted" ? t("Submitted") : undefined}
    />
  );
}
