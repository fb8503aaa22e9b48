import {
  type Booking,
  cancelRefusal,
  changeRefusal,
  cutoffOf,
  formatMoment,
  millis,
  outcomeRefusal,
  type SessionDetail,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ChairMap from "../../components/booking/ChairMap";
import ActionButton from "../../components/buttons/ActionButton";
import LinkRow from "../../components/cards/LinkRow";
import Panel from "../../components/cards/Panel";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import ButtonRow from "../../components/layout/ButtonRow";
import Section from "../../components/layout/Section";
import Words from "../../components/text/Words";
import { useOccasion } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { stepName } from "../../services/wording";
import { t } from "../../translations/i18n";
import CancelBookingSheet from "./CancelBookingSheet";
import SessionPane from "./SessionPane";
import SwapCaseSheet from "./SwapCaseSheet";
import AtTheChair from "./AtTheChair";

function standingOf({ status, decidedByName, caseId }: Booking): string {
  if (status === "requested")
    return t("The chair is held for you until a preceptor decides.");
  if (!decidedByName) return t("Approved automatically.");
  return t(
    caseId ? "Approved by {{name}}." : "You are on duty, rostered by {{name}}.",
    { name: decidedByName },
  );
}

export default function OwnBooking({
  session,
  booking,
}: {
  session: SessionDetail;
  booking: Booking;
}): ReactElement {
  const [occasion, { open }] = [useOccasion(), usePanes()];
  const [sheet, setSheet] = useState<"cancel" | "swap">();
  const close = (): void => setSheet(undefined);
  const [refusal, over] = [
    cancelRefusal(booking, occasion),
    changeRefusal(booking, occasion.now),
  ];
  const { caseId } = booking;

  const checkedIn = session.calls.some(
    ({ bookingId }) => bookingId === booking.id,
  );

  const footer = !over &&
    !checkedIn &&
    millis(session.start) > occasion.now && (
      <>
        <Words size="small" tone="muted">
          {refusal?.detail ??
            t("You can cancel until {{moment}}.", {
              moment: formatMoment(
                cutoffOf(session.start, occasion.school),
                occasion.school.timezone,
              ),
            })}
        </Words>
        <ButtonRow>
          <ActionButton
            grow
            kind="outline"
            label={t("Move")}
            disabled={Boolean(refusal)}
            onPress={() =>
              open({ name: "OpenSlots", params: { moving: booking.id } })
            }
          />
          <ActionButton
            grow
            kind="outline"
            label={t("Cancel booking")}
            disabled={Boolean(refusal)}
            onPress={() => setSheet("cancel")}
          />
        </ButtonRow>
      </>
    );

  return (
    <SessionPane session={session} footer={footer}>
      <Panel>
        <View className="flex-row items-center justify-between gap-2">
          <Words size="title">
            {t("Chair {{chair}}", { chair: booking.chairNumber })}
          </Words>
          <StatusChip status={booking.status} />
        </View>
        <Words>{standingOf(booking)}</Words>
        {booking.note ? (
          <Words tone="muted">{`“${booking.note}”`}</Words>
        ) : null}
      </Panel>
      {!outcomeRefusal(booking, occasion.now) && (
        <AtTheChair session={session} booking={booking} />
      )}
      {caseId ? (
        <RowGroup>
          <LinkRow
            icon="toothOutline"
            title={booking.caseCode ?? ""}
            subtitle={booking.plannedSteps.map(stepName).join(", ")}
            to={{ name: "Case", params: { id: caseId } }}
          />
          {!over && (
            <Row
              icon="swapHorizontal"
              title={t("Swap the case")}
              subtitle={t("If your patient cancels, keep the chair.")}
              onPress={() => setSheet("swap")}
            />
          )}
        </RowGroup>
      ) : null}
      <Section title={t("Chairs")}>
        <ChairMap
          chairCount={session.chairCount}
          taken={session.takenChairs}
          chosen={booking.chairNumber}
        />
      </Section>
      {sheet === "swap" && <SwapCaseSheet booking={booking} onClose={close} />}
      {sheet === "cancel" && (
        <CancelBookingSheet booking={booking} onClose={close} />
      )}
    </SessionPane>
  );
}
