import {
  type CaseSummary,
  completionRefusal,
  type Suggestion,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { View } from "react-native";
import Panel from "../../components/cards/Panel";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import StudentField, { reasonFor } from "../../components/steps/StudentField";
import Words from "../../components/text/Words";
import { dots, workName } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { HandoverValues } from "./handoverValues";

export default function HandoverCard({
  control,
  index,
  summary,
  suggestions,
}: {
  control: Control<HandoverValues>;
  index: number;
  summary: CaseSummary;
  suggestions?: Suggestion[];
}): ReactElement {
  const at = `choices.${index}` as const;
  const { action, studentId } = useWatch({ control, name: at });
  const suggested = suggestions?.find(({ id }) => id === studentId[0]?.id);
  const finished = !completionRefusal(summary);
  return (
    <View role="group" aria-label={summary.caseCode}>
      <Panel>
        <View>
          <Words size="heading">
            {dots(summary.caseCode, summary.discipline)}
          </Words>
          <Words size="small" tone="muted">
            {finished
              ? t("Every step is done")
              : summary.openSteps.map(workName).join("; ") ||
                t("No steps left")}
          </Words>
        </View>
        <SelectField
          control={control}
          name={`${at}.action`}
          label={t("What happens to it")}
          options={[
            ...(finished
              ? [{ value: "complete", label: t("Confirm as completed") }]
              : []),
            { value: "transfer", label: t("Hand over") },
            { value: "skip", label: t("Leave it for now") },
          ]}
        />
        {action === "transfer" && (
          <>
            <StudentField
              control={control}
              name={`${at}.studentId`}
              label={t("New student")}
              hint={suggested && reasonFor(suggested)}
              suggestions={suggestions}
            />
            <TextField
              control={control}
              name={`${at}.note`}
              label={t("Handover note (optional)")}
              clinical
            />
          </>
        )}
      </Panel>
    </View>
  );
}
