import { type CaseSummary, millis } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useNow } from "../../services/clock";
import { t } from "../../translations/i18n";
import Callout from "../states/Callout";

export default function InChairWarning({
  summary: { nextVisit, studentName },
}: {
  summary: CaseSummary;
}): ReactElement | null {
  const now = useNow();
  if (!nextVisit || millis(nextVisit) > now) return null;
  return (
    <Callout
      kind="warning"
      text={t(
        "{{studentName}} has this patient in a chair now, and could no longer log the visit. Wait until it has ended, if you can.",
        { studentName },
      )}
    />
  );
}
