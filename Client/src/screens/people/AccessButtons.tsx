import type { User } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import ButtonRow from "../../components/layout/ButtonRow";
import { useAction } from "../../services/api/useAction";
import { t } from "../../translations/i18n";
import { describeOpenWork, type OpenWork } from "./openWork";

export default function AccessButtons({
  person: { id, fullName, active, invitationPending },
  commitments,
}: {
  person: User;
  commitments?: OpenWork;
}): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const resend = useAction("resendInvitation", t("Invitation sent again"));
  const reactivate = useAction("reactivateUser", t("Reactivated"));
  const consequences = [
    t(
      "They can no longer sign in, and their future bookings are cancelled. Their records stay, and you can reactivate them.",
    ),
    commitments && describeOpenWork(commitments),
  ];
  return (
    <ButtonRow>
      {active ? (
        <ActionButton
          grow
          kind="outline"
          label={t("Deactivate")}
          onPress={() => setConfirming(true)}
        />
      ) : (
        <ActionButton
          grow
          kind="outline"
          label={t("Reactivate")}
          needsServer
          busy={reactivate.pending}
          onPress={() => reactivate.run({ id })}
        />
      )}
      {active && invitationPending && (
        <ActionButton
          grow
          label={t("Resend")}
          spokenLabel={t("Resend invitation")}
          needsServer
          busy={resend.pending}
          onPress={() => resend.run({ id })}
        />
      )}
      {confirming && (
        <ConfirmSheet
          title={t("Deactivate {{fullName}}?", { fullName })}
          text={consequences.filter(Boolean).join("\n\n")}
          confirm={t("Deactivate")}
          done={t("Deactivated")}
          endpoint="deactivateUser"
          call={() => ({ id })}
          onClose={() => setConfirming(false)}
        />
      )}
    </ButtonRow>
  );
}
