import type { DeletionRequest } from "@chairtime/contract";
import type { ReactElement } from "react";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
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
  const consequences = [
    t(
      "This removes their personal details and portfolio, deactivates their account and cancels their future bookings. Bookings, procedure entries and evaluations stay under a pseudonym. It cannot be undone.",
    ),
    commitments && describeOpenWork(commitments),
  ];
  return outcome === "completed" ? (
    <ConfirmSheet
      title={t("Delete the data of {{userName}}?", { userName })}
      text={consequences.filter(Boolean).join("\n\n")}
      confirm={t("Delete data")}
      done={t("Personal data deleted")}
      endpoint="completeDeletion"
      call={() => ({ id })}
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
