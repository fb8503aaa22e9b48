import type { Booking } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import Panel from "../../components/cards/Panel";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import Icon from "../../components/icons/Icon";
import ButtonRow from "../../components/layout/ButtonRow";
import Words from "../../components/text/Words";
import { usePanes } from "../../routes/panes";
import { useAction } from "../../services/api/useAction";
import { dots, stepName } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function RequestCard({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { id, studentName, caseId } = booking;
  const { open } = usePanes();
  const approve = useAction(
    "approveBooking",
    t("Approved for {{studentName}}", { studentName }),
  );
  const [declining, setDeclining] = useState(false);
  return (
    <Panel>
      <Pressable
        role="button"
        onPress={() => caseId && open({ name: "Case", params: { id: caseId } })}
        className="min-h-12 flex-row items-center gap-3 active:opacity-60"
      >
        <Words
          size="figure"
          aria-label={t("Chair {{chair}}", { chair: booking.chairNumber })}
          className="min-w-9"
        >
          {booking.chairNumber}
        </Words>
        <View className="flex-1">
          <Words size="heading">{studentName}</Words>
          <Words size="small" tone="muted">
            {dots(
              booking.caseCode,
              booking.plannedSteps.map(stepName).join(", "),
            )}
          </Words>
        </View>
        <Icon name="chevronRight" />
      </Pressable>
      {booking.note ? <Words>{`“${booking.note}”`}</Words> : null}
      <ButtonRow>
        <ActionButton
          grow
          kind="outline"
          label={t("Decline")}
          spokenLabel={t("Decline {{studentName}}", { studentName })}
          onPress={() => setDeclining(true)}
        />
        <ActionButton
          grow
          kind="approve"
          icon="check"
          label={t("Approve")}
          spokenLabel={t("Approve {{studentName}}", { studentName })}
          busy={approve.pending}
          onPress={() => approve.run({ id, body: {} })}
        />
      </ButtonRow>
      {declining && (
        <ConfirmSheet
          title={t("Decline this request?")}
          text={t("{{studentName}} is told, and the chair becomes free.", {
            studentName,
          })}
          asks={t("Reason (optional)")}
          confirm={t("Decline")}
          done={t("Request declined")}
          endpoint="declineBooking"
          call={(reason) => ({ id, body: { reason } })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Panel>
  );
}
