import type { Booking } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import ButtonRow from "../../components/layout/ButtonRow";
import { useAction } from "../../services/api/useAction";
import { useOffline } from "../../services/offline/connection";
import { t } from "../../translations/i18n";

export default function RequestButtons({
  booking: { id, studentName },
}: {
  booking: Booking;
}): ReactElement {
  const approve = useAction(
    "approveBooking",
    t("Approved for {{studentName}}", { studentName }),
  );
  const [declining, setDeclining] = useState(false);
  const offline = useOffline();
  return (
    <ButtonRow>
      <ActionButton
        grow
        kind="outline"
        label={t("Decline")}
        spokenLabel={t("Decline {{studentName}}", { studentName })}
        disabled={offline}
        onPress={() => setDeclining(true)}
      />
      <ActionButton
        grow
        needsServer
        kind="approve"
        icon="check"
        label={t("Approve")}
        spokenLabel={t("Approve {{studentName}}", { studentName })}
        busy={approve.pending}
        onPress={() => approve.run({ id, body: {} })}
      />
      {declining && (
        <ConfirmSheet
          title={t("Decline this request?")}
          text={t("{{studentName}} is told, and the chair becomes free.", {
            studentName,
          })}
          asks={t("Reason")}
          insists={t("Say why, so that the student knows what to do.")}
          confirm={t("Decline")}
          done={t("Request declined")}
          endpoint="declineBooking"
          call={(reason) => ({ id, body: { reason } })}
          onClose={() => setDeclining(false)}
        />
      )}
    </ButtonRow>
  );
}
