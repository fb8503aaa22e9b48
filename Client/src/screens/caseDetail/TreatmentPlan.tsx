import { type CaseDetail, endedCaseRefusal, PHASES } from "@chairtime/contract";
import { Fragment, type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import Section from "../../components/layout/Section";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { t } from "../../translations/i18n";
import PlanRow from "./PlanRow";
import StepSheet from "./StepSheet";

export default function TreatmentPlan({
  detail,
}: {
  detail: CaseDetail;
}): ReactElement {
  const { role } = useViewer();
  const [adding, setAdding] = useState(false);
  const { doneCount, stepCount, planSteps } = detail;
  const phases = [...PHASES, null]
    .map((phase) => ({
      phase,
      steps: planSteps.filter((step) => step.phase === phase),
    }))
    .filter(({ steps }) => steps.length > 0);
  return (
    <Section
      title={t("Treatment plan")}
      aside={t("{{doneCount}} of {{stepCount}} done", { doneCount, stepCount })}
    >
      <View>
        {planSteps.length === 0 && (
          <Words tone="muted">{t("No steps yet.")}</Words>
        )}
        {phases.map(({ phase, steps }) => (
          <Fragment key={phase}>
            <View className="border-b border-line">
              {(phase !== null || phases.length > 1) && (
                <Words size="small" tone="muted" className="pb-1 pt-2.5">
                  {phase ? t(`phase.${phase}`) : t("No phase")}
                </Words>
              )}
            </View>
            {steps.map((step) => (
              <PlanRow key={step.id} detail={detail} step={step} />
            ))}
          </Fragment>
        ))}
      </View>
      {!endedCaseRefusal(detail) && (
        <ActionButton
          kind="outline"
          icon="plus"
          label={role === "student" ? t("Propose a step") : t("Add a step")}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <StepSheet caseId={detail.id} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}
