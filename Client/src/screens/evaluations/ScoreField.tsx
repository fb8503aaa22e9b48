import { type Criterion, SCORES_OF } from "@chairtime/contract";
import type { ReactElement } from "react";
import { type Control, useFormState } from "react-hook-form";
import { View } from "react-native";
import ChoiceChips from "../../components/forms/ChoiceChips";
import { t } from "../../translations/i18n";
import type { DraftValues } from "../../services/drafts/draft";
import { scoreName } from "../../services/scoreName";

export default function ScoreField({
  control,
  criterion: { key, label, scale, required },
}: {
  control: Control<DraftValues["evaluation"]>;
  criterion: Criterion;
}): ReactElement {
  const { errors } = useFormState({ control });
  const name = required ? label : t("{{label}} (optional)", { label });
  return (
    <View
      role="group"
      aria-label={name}
      className={`border-b pb-3 ${errors.scores?.[key] ? "border-accent" : "border-line"}`}
    >
      <ChoiceChips
        control={control}
        name={`scores.${key}`}
        label={name}
        options={SCORES_OF[scale].map((score) => ({
          value: String(score),
          label: scoreName(scale, score),
        }))}
      />
    </View>
  );
}
