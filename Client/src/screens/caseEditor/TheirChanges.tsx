import type { ReactElement } from "react";
import Callout from "../../components/states/Callout";
import { namesOf, stepName } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { CaseValues } from "./caseValues";

function linesOf({
  caseCode,
  discipline,
  chiefComplaint,
  preceptorId,
  planSteps,
}: CaseValues): string[] {
  return [
    `${t("Case code")}: ${caseCode}`,
    `${t("Discipline")}: ${discipline}`,
    `${t("Chief complaint")}: ${chiefComplaint}`,
    `${t("Preceptor")}: ${namesOf(preceptorId) || t("none")}`,
    ...planSteps.map(
      (step) => `${t("Step")}: ${stepName(step)} (${step.category})`,
    ),
  ];
}

/** What someone else saved while this form was open, so that nobody replaces words they have not seen. */
export default function TheirChanges({
  opened,
  latest,
}: {
  opened: CaseValues;
  latest: CaseValues;
}): ReactElement | null {
  const before = linesOf(opened);
  const changes = linesOf(latest).filter((line) => !before.includes(line));
  return changes.length > 0 ? (
    <Callout
      kind="warning"
      text={[
        t("Saved by someone else since you opened this:"),
        ...changes,
      ].join("\n")}
    />
  ) : null;
}
