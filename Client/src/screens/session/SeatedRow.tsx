import {
  type Booking,
  changeRefusal,
  type SessionDetail,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ChairMap from "../../components/booking/ChairMap";
import ActionMenu from "../../components/buttons/ActionMenu";
import Row from "../../components/cards/Row";
import BookingChip from "../../components/booking/BookingChip";
import Sheet from "../../components/dialogs/Sheet";
import { usePanes } from "../../routes/panes";
import { useAction } from "../../services/api/useAction";
import { useNow } from "../../services/clock";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import CancelBookingSheet from "./CancelBookingSheet";
import SwapCaseSheet from "./SwapCaseSheet";

export default function SeatedRow({
  session,
  booking,
  inCharge,
}: {
  session: SessionDetail;
  booking: Booking;
  inCharge: boolean;
}): ReactElement {
  const { id, caseId, studentName } = booking;
  const { open } = usePanes();
  const [sheet, setSheet] = useState<"chair" | "swap" | "cancel">();
  const close = (): void => setSheet(undefined);
  const changeChair = useAction("changeChair", t("Chair changed"));
  const reason = changeRefusal(booking, useNow())?.detail;

  const menu = inCharge && (
    <ActionMenu
      title={t("Booking of {{studentName}}", { studentName })}
      items={[
        {
          icon: "seatReclineExtra",
          label: t("Move to another chair"),
          reason,
          needsServer: true,
          onPress: () => setSheet("chair"),
        },
        caseId !== null && {
          icon: "calendarSearch",
          label: t("Move to another session"),
          reason,
          onPress: () => open({ name: "OpenSlots", params: { moving: id } }),
        },
        caseId !== null && {
          icon: "calendarMultiple",
          label: t("Book again"),
          onPress: () => open({ name: "OpenSlots", params: { caseId } }),
        },
        caseId === null && {
          icon: "plus",
          label: t("Open a walk-in case"),
          onPress: () => open({ name: "WalkIn", params: { id } }),
        },
        caseId !== null && {
          icon: "swapHorizontal",
          label: t("Swap the case"),
          reason,
          onPress: () => setSheet("swap"),
        },
        {
          icon: "close",
          label: t("Cancel booking"),
          reason,
          onPress: () => setSheet("cancel"),
        },
      ]}
    />
  );
  const moveTo = (chairNumber: number): void => {
    changeChair.run({ id, body: { chairNumber } });
    close();
  };

  return (
    <>
      <Row
        title={studentName}
        subtitle={dots(
          t("Chair {{chair}}", { chair: booking.chairNumber }),
          booking.caseCode ?? t("on duty"),
        )}
        trailing={<BookingChip booking={booking} />}
        accessory={menu}
        onPress={
          caseId
            ? () => open({ name: "Case", params: { id: caseId } })
            : undefined
        }
      />
      {sheet === "cancel" && (
        <CancelBookingSheet booking={booking} onClose={close} />
      )}
      {sheet === "swap" && <SwapCaseSheet booking={booking} onClose={close} />}
      {sheet === "chair" && (
        <Sheet title={t("Move to another chair")} onClose={close}>
          <ChairMap
            chairCount={session.chairCount}
            taken={session.takenChairs}
            chosen={booking.chairNumber}
            onPick={moveTo}
          />
        </Sheet>
      )}
    </>
  );
}
