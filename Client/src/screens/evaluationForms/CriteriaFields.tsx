import { LIMITS } from "@chairtime/contract";
import type { ReactElement } from "react";
import { type Control, useFieldArray } from "react-hook-form";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import IconAction from "../../components/buttons/IconAction";
import Panel from "../../components/cards/Panel";
import CheckField from "../../components/forms/CheckField";
import ChoiceChips from "../../components/forms/ChoiceChips";
import TextField from "../../components/forms/TextField";
import Section from "../../components/layout/Section";
import Words from "../../components/text/Words";
import { t } from "../../translations/i18n";
import { BLANK_CRITERION, type BuilderValues } from "./builderValues";

export default function CriteriaFields({
  control,
}: {
  control: Control<BuilderValues>;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: "criteria",
  });
  return (
    <Section title={t("Criteria")}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        const name = t("Criterion {{number}}", { number });
        return (
          <View key={id} role="group" aria-label={name}>
            <Panel>
              <View className="-my-2 -mr-2 flex-row items-center">
                <Words size="strong" className="flex-1">
                  {name}
                </Words>
                <IconAction
                  icon="trashCanOutline"
                  label={t("Remove criterion {{number}}", { number })}
                  disabled={fields.length === 1}
                  onPress={() => remove(index)}
                />
              </View>
              <TextField
                control={control}
                name={`criteria.${index}.label`}
                label={t("Label")}
              />
              <ChoiceChips
                control={control}
                name={`criteria.${index}.scale`}
                label={t("Scale")}
                options={[
                  { value: "five_point", label: t("1–5") },
                  { value: "pass_fail", label: t("Pass/fail") },
                ]}
              />
              <CheckField
                control={control}
                name={`criteria.${index}.required`}
                label={t("Required")}
              />
            </Panel>
          </View>
        );
      })}
      <ActionButton
        kind="outline"
        icon="plus"
        label={t("Add a criterion")}
        disabled={fields.length >= LIMITS.criteria}
        onPress={() => append(BLANK_CRITERION)}
      />
    </Section>
  );
}
