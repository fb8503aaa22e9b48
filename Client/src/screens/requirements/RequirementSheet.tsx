import type { Requirement } from "@chairtime/contract";
import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import Sheet from "../../components/dialogs/Sheet";
import SelectField from "../../components/forms/SelectField";
import SubmitBar from "../../components/forms/SubmitBar";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { classChoices, classYears } from "../../components/planning/options";
import CategoryField from "../../components/steps/CategoryField";
import { announce } from "../../services/announcements";
import { useAction } from "../../services/api/useAction";
import { readTypedNumber } from "../../services/typedTime";
import { t } from "../../translations/i18n";

export default function RequirementSheet({
  requirement,
  onClose,
}: {
  requirement?: Requirement;
  onClose(): void;
}): ReactElement {
  const remove = useAction("removeRequirement", t("Requirement removed"));
  const form = useApiForm<
    "createRequirement" | "editRequirement",
    Record<"category" | "requiredCount" | "cohortYear", string>
  >({
    endpoint: requirement ? "editRequirement" : "createRequirement",
    defaults: {
      category: requirement?.category ?? "",
      requiredCount: String(requirement?.requiredCount ?? ""),
      cohortYear: String(requirement?.cohortYear ?? ""),
    },
    version: requirement?.version,
    toCall({ category, requiredCount, cohortYear }, version) {
      const body = {
        category,
        requiredCount: readTypedNumber(requiredCount),
        cohortYear: Number(cohortYear) || null,
      };
      return requirement
        ? { id: requirement.id, body: { ...body, version } }
        : { body };
    },
    onSaved() {
      announce(t("Requirement saved"));
      onClose();
    },
  });
  const classes = classChoices(
    classYears(requirement?.cohortYear ? [requirement.cohortYear] : []),
  );
  const removeButton = requirement && (
    <ActionButton
      grow
      kind="outline"
      label={t("Remove")}
      needsServer
      onPress={() => {
        remove.run({ id: requirement.id });
        onClose();
      }}
    />
  );
  return (
    <Sheet
      title={requirement ? t("Edit requirement") : t("New requirement")}
      onClose={onClose}
      footer={<SubmitBar form={form} label={t("Save")} beside={removeButton} />}
    >
      <CategoryField
        control={form.control}
        name="category"
        label={t("Category")}
      />
      <TextField
        control={form.control}
        name="requiredCount"
        label={t("Required count")}
        inputMode="numeric"
      />
      <SelectField
        control={form.control}
        name="cohortYear"
        label={t("Applies to")}
        hint={t("A class's own count replaces the general one.")}
        options={[{ value: "", label: t("Every class") }, ...classes]}
      />
    </Sheet>
  );
}
