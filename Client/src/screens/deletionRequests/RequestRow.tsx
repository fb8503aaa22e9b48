import type { DeletionRequest } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import LinkRow from "../../components/cards/LinkRow";
import StatusChip from "../../components/cards/StatusChip";
import ButtonRow from "../../components/layout/ButtonRow";
import { useViewer } from "../../provider/viewer";
import { t } from "../../translations/i18n";
import type { Decision } from "./DecisionSheet";
import { requestDetail } from "./requestDetail";

export default function RequestRow({
  request,
  onDecide,
}: {
  request: DeletionRequest;
  onDecide(decision: Decision): void;
}): ReactElement {
  const { zone } = useViewer();
  const { userId, userName, status } = request;
  return (
    <View>
      <LinkRow
        title={userName}
        subtitle={requestDetail(request, zone)}
        trailing={<StatusChip status={status} />}
        to={{ name: "Person", params: { id: userId } }}
      />
      {status === "pending" && (
        <View className="mx-1 mb-1 rounded-small bg-pane p-2.5">
          <ButtonRow>
            <ActionButton
              grow
              kind="outline"
              label={t("Reject")}
              spokenLabel={t("Reject the request of {{userName}}", {
                userName,
              })}
              onPress={() => onDecide({ request, outcome: "rejected" })}
            />
            <ActionButton
              grow
              label={t("Complete")}
              spokenLabel={t("Complete the request of {{userName}}", {
                userName,
              })}
              onPress={() => onDecide({ request, outcome: "completed" })}
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}
