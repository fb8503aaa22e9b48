import type { PlanStep } from "@chairtime/contract";
import type { ReactElement } from "react";
import Sheet from "../../components/dialogs/Sheet";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import StepInputs from "../../components/steps/StepInputs";
import {
  BLANK_STEP,
  readStep,
  showStep,
  type StepValues,
} from "../../components/steps/stepValues";
import { useViewer } from "../../provider/viewer";
import { announce } from "../../services/announcements";
import { t } from "../../translations/i18n";

export default function StepSheet({
  caseId,
  step,
  onClose,
}: {
  caseId: string;
  step?: PlanStep;
  onClose(): void;
}): ReactElement {
  const proposing = useViewer().role === "student";
  const form = useApiForm<"addStep" | "editStep", StepValues>({
    endpoint: step ? "editStep" : "addStep",
    defaults: step ? showStep(step) : BLANK_STEP,
    version: step?.version,
    toCall: (values, version) => ({
      id: step?.id ?? caseId,
      body: { ...readStep(values), version },
    }),
    onSaved() {
      announce(proposing ? t("Step proposed") : t("Step saved"));
      onClose();
    },
  });
  return (
    <Sheet
      title={
        step
          ? t("Edit step")
          : proposing
            ? t("Propose a step")
            : t("Add a step")
      }
      onClose={onClose}
      footer={
        <SubmitBar
          form={form}
          label={proposing ? t("Propose") : t("Save step")}
        />
      }
    >
      <StepInputs form={form} />
    </Sheet>
  );
}
