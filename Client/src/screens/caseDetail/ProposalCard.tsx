import type { PlanStep } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import Panel from "../../components/cards/Panel";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import ButtonRow from "../../components/layout/ButtonRow";
import Words from "../../components/text/Words";
import { useAction } from "../../services/api/useAction";
import { dots, stepName } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function ProposalCard({
  step,
}: {
  step: PlanStep;
}): ReactElement {
  const { id, version } = step;
  const accept = useAction("acceptStep", t("Step accepted"));
  const [returning, setReturning] = useState(false);
  return (
    <Panel>
      <View>
        <Words size="heading">{stepName(step)}</Words>
        <Words size="small" tone="muted">
          {dots(
            t("Proposed step"),
            step.category,
            step.phase && t(`phase.${step.phase}`),
          )}
        </Words>
      </View>
      <ButtonRow>
        <ActionButton
          grow
          kind="outline"
          label={t("Return step")}
          onPress={() => setReturning(true)}
        />
        <ActionButton
          grow
          kind="approve"
          icon="check"
          label={t("Accept step")}
          busy={accept.pending}
          needsServer
          onPress={() => accept.run({ id, body: { version } })}
        />
      </ButtonRow>
      {returning && (
        <ConfirmSheet
          title={t("Return this step?")}
          text={t("The student can change it and propose it again.")}
          asks={t("Reason")}
          confirm={t("Return step")}
          done={t("Step returned")}
          endpoint="returnStep"
          call={(reason) => ({ id, body: { version, reason } })}
          onClose={() => setReturning(false)}
        />
      )}
    </Panel>
  );
}
