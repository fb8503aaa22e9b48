import type { DeletionRequest } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import RowGroup from "../../components/cards/RowGroup";
import Pane from "../../components/layout/Pane";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import { usePanes } from "../../routes/panes";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import DecisionSheet, { type Decision } from "./DecisionSheet";
import RequestRow from "./RequestRow";

export default function DeletionRequests(): ReactElement {
  const { open } = usePanes();
  const [decision, setDecision] = useState<Decision>();
  const requests = useWholeList("listDeletionRequests", {}, { polled: true });
  const row = (request: DeletionRequest): ReactElement => (
    <RequestRow key={request.id} request={request} onDecide={setDecision} />
  );
  return (
    <Pane title={t("Deletion requests")}>
      <Loaded reading={requests}>
        {(items) =>
          items.length === 0 ? (
            <Placeholder
              icon="accountOffOutline"
              title={t("No deletion requests")}
              text={t(
                "People ask from their own profile. To end someone's access, deactivate them instead.",
              )}
              action={{
                label: t("Open People"),
                onPress: () => open({ name: "People" }),
              }}
            />
          ) : (
            <>
              <RowGroup title={t("To decide")}>
                {items.filter(({ status }) => status === "pending").map(row)}
              </RowGroup>
              <RowGroup title={t("Decided")}>
                {items.filter(({ status }) => status !== "pending").map(row)}
              </RowGroup>
            </>
          )
        }
      </Loaded>
      {decision && (
        <DecisionSheet
          decision={decision}
          onClose={() => setDecision(undefined)}
        />
      )}
    </Pane>
  );
}
