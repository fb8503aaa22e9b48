import { LIMITS } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import IconAction from "../../components/buttons/IconAction";
import Panel from "../../components/cards/Panel";
import type { ApiForm } from "../../components/forms/useApiForm";
import Section from "../../components/layout/Section";
import StepInputs from "../../components/steps/StepInputs";
import { BLANK_STEP } from "../../components/steps/stepValues";
import Words from "../../components/text/Words";
import { stepName } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { CaseValues } from "./caseValues";

export default function PlanFields({
  form,
  lockedIds,
}: {
  form: ApiForm<CaseValues>;
  lockedIds: string[];
}): ReactElement {
  const {
    fields: steps,
    append,
    remove,
    swap,
  } = useFieldArray({
    control: form.control,
    name: "planSteps",
    keyName: "key",
  });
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
                {t("{{step}} has an entry or a note, so it cannot change.", {
                  step: stepName(step),
                })}
              </Words>
            ) : (
              <StepInputs form={form} at={`planSteps.${index}.`} />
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
