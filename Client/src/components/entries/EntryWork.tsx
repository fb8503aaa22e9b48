import { formatMoment, type ProcedureEntry } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useViewer } from "../../provider/viewer";
import { dots, stepName, wrapWell } from "../../services/wording";
import { t } from "../../translations/i18n";
import PhotoStrip from "../photos/PhotoStrip";
import Callout from "../states/Callout";
import Words from "../text/Words";
import SinceReturn from "./SinceReturn";

/** Everything that a signature covers. */
export default function EntryWork({
  entry,
}: {
  entry: ProcedureEntry;
}): ReactElement {
  const { zone } = useViewer();
  const { changedStep, competencyPassed, rating } = entry;
  const attempt =
    entry.competencyAttempt &&
    (competencyPassed === null
      ? t("Competency attempt")
      : competencyPassed
        ? t("Competency passed")
        : t("Competency not passed"));
  const marks = dots(attempt, rating && t(`rating.${rating}`));
  return (
    <>
      <View>
        <Words size="small" tone="muted">
          {wrapWell(
            dots(
              entry.studentName,
              formatMoment(entry.performedAt, zone),
              entry.clinicName,
            ),
          )}
        </Words>
        {marks ? <Words size="label">{marks}</Words> : null}
      </View>
      {changedStep && (
        <Callout
          kind="warning"
          text={t(
            "Done instead: {{step}} ({{category}}). Approving changes the plan to match.",
            { step: stepName(changedStep), category: changedStep.category },
          )}
        />
      )}
      {entry.addsStep && (
        <Callout
          kind="warning"
          text={t("This step is not in the plan yet. Approving adds it.")}
        />
      )}
      <Words selectable>{entry.notes}</Words>
      <PhotoStrip photos={entry.attachments} />
      {entry.status === "submitted" && <SinceReturn entry={entry} />}
    </>
  );
}
