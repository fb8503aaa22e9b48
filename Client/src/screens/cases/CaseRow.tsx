import {
  type CaseSummary,
  completionRefusal,
  endedCaseRefusal,
} from "@chairtime/contract";
import { memo, type ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import StatusChip, { type Status } from "../../components/cards/StatusChip";
import { useViewer } from "../../provider/viewer";
import { dayOf, dots } from "../../services/wording";
import { t } from "../../translations/i18n";

/** What the case waits for matters more in a list than its state. */
function headlineOf(summary: CaseSummary): Status {
  if (summary.status === "transferred") return "transferred";
  if (
    summary.toReviewCount + summary.proposedCount > 0 &&
    !endedCaseRefusal(summary)
  )
    return "submitted";
  return completionRefusal(summary) ? summary.status : "ready";
}

export default memo(function CaseRow({
  summary,
}: {
  summary: CaseSummary;
}): ReactElement {
  const { role, zone } = useViewer();
  const { id, doneCount, stepCount, nextVisit } = summary;
  return (
    <LinkRow
      title={summary.caseCode}
      subtitle={[
        dots(
          role === "student" ? summary.discipline : summary.studentName,
          t("{{doneCount}} of {{stepCount}} done", { doneCount, stepCount }),
        ),
        nextVisit && t("Next visit {{day}}", { day: dayOf(nextVisit, zone) }),
      ]
        .filter(Boolean)
        .join("\n")}
      trailing={<StatusChip status={headlineOf(summary)} />}
      to={{ name: "Case", params: { id } }}
    />
  );
});
