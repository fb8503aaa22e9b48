import type { DeletionRequest } from "@chairtime/contract";
import type { ReactElement } from "react";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { usePanes } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import { describeOpenWork } from "../people/openWork";

export interface Decision {
  request: DeletionRequest;
  outcome: "completed" | "rejected";
}

export default function DecisionSheet({
  decision: {
    request: { id, userId, userName },
    outcome,
  },
  onClose,
}: {
  decision: Decision;
  onClose(): void;
}): ReactElement {
  const commitments = useRead("getCommitments", { id: userId }).data;
  const openWork = commitments && describeOpenWork(commitments);
  const { open } = usePanes();
  const consequences = [
    t(
      "This removes their personal details and portfolio, deactivates their account and cancels their future bookings. Bookings, procedure entries and evaluations stay under a pseudonym. It cannot be undone.",
    ),
    openWork &&
      `${openWork} ${t("Their page opens next, where you can hand these over.")}`,
  ];
  return outcome === "completed" ? (
    <ConfirmSheet
      title={t("Delete the data of {{userName}}?", { userName })}
      text={consequences.filter(Boolean).join("\n\n")}
      confirm={t("Delete data")}
      done={t("Personal data deleted")}
      endpoint="completeDeletion"
      call={() => ({ id })}
      onDone={() => {
        if (openWork) open({ name: "Person", params: { id: userId } });
      }}
      onClose={onClose}
    />
  ) : (
    <ConfirmSheet
      title={t("Reject the request?")}
      text={t("{{userName}} is told, and sees your reason.", { userName })}
      asks={t("Reason")}
      notClinical
      confirm={t("Reject request")}
      done={t("Request rejected")}
      endpoint="rejectDeletion"
      call={(reason) => ({ id, body: { reason } })}
      onClose={onClose}
    />
  );
}
