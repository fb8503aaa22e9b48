import type { Booking } from "@chairtime/contract";
import type { ReactElement } from "react";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { t } from "../../translations/i18n";

export default function CancelBookingSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}): ReactElement {
  return (
    <ConfirmSheet
      title={t("Cancel this booking?")}
      text={t("Chair {{chair}} becomes free for another student.", {
        chair: booking.chairNumber,
      })}
      asks={t("Reason (optional)")}
      confirm={t("Cancel booking")}
      done={t("Booking cancelled")}
      endpoint="cancelBooking"
      call={(reason) => ({ id: booking.id, body: { reason } })}
      onClose={onClose}
    />
  );
}
