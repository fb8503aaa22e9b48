import { LIMITS, type StepFields } from "@chairtime/contract";
import type { ReactElement } from "react";
import { type Control, useFieldArray } from "react-hook-form";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import IconAction from "../../components/buttons/IconAction";
import Panel from "../../components/cards/Panel";
import TextField from "../../components/forms/TextField";
import Columns from "../../components/layout/Columns";
import Section from "../../components/layout/Section";
import Words from "../../components/text/Words";
import { useWholeList } from "../../services/api/reads";
import { stepName } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { CaseValues } from "./CaseForm";
import CategoryField from "./CategoryField";

export const BLANK_STEP: StepFields = {
  procedureCode: "",
  description: "",
  category: "",
};

export default function PlanFields({
  control,
  lockedIds,
}: {
  control: Control<CaseValues>;
  lockedIds: string[];
}): ReactElement {
  const {
    fields: steps,
    append,
    remove,
    swap,
  } = useFieldArray({ control, name: "planSteps", keyName: "key" });
  const categories = useWholeList("listCategories").data ?? [];
  return (
    <Section title={t("Treatment plan")}>
      {steps.map((step, index) => {
        const [number, locked] = [index + 1, lockedIds.includes(step.id ?? "")];
        return (
          <Panel key={step.key}>
            <View className="-my-2 -mr-2 flex-row items-center">
              <Words size="strong" className="flex-1">
                {t("Step {{number}}", { number })}
              </Words>
              <IconAction
                icon="arrowUp"
                label={t("Move step {{number}} up", { number })}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconAction
                icon="arrowDown"
                label={t("Move step {{number}} down", { number })}
                disabled={number === steps.length}
                onPress={() => swap(index, number)}
              />
              <IconAction
                icon="trashCanOutline"
                label={t("Remove step {{number}}", { number })}
                disabled={locked}
                onPress={() => remove(index)}
              />
            </View>
            {locked ? (
              <Words>
                {t("{{step}} has an entry, so it cannot change.", {
                  step: stepName(step),
                })}
              </Words>
            ) : (
              <Columns least={190}>
                <TextField
                  control={control}
                  name={`planSteps.${index}.procedureCode`}
                  label={t("Procedure code")}
                  autoCapitalize="characters"
                  autoCorrect={false}
                  tidy={(typed) => typed.trim().toUpperCase()}
                />
                <TextField
                  control={control}
                  name={`planSteps.${index}.description`}
                  label={t("Description")}
                />
                <CategoryField
                  control={control}
                  name={`planSteps.${index}.category`}
                  label={t("Category")}
                  categories={categories}
                />
              </Columns>
            )}
          </Panel>
        );
      })}
      <ActionButton
        kind="outline"
        icon="plus"
        label={t("Add a step")}
        disabled={steps.length >= LIMITS.planSteps}
        onPress={() => append(BLANK_STEP)}
      />
    </Section>
  );
}
