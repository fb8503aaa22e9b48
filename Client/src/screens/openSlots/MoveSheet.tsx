import {
  type Booking,
  isInsideCutoff,
  type Session,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { useOccasion, useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useWholeList } from "../../services/api/reads";
import { dots, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function MoveSheet({
  booking,
  to,
  onClose,
}: {
  booking: Booking;
  to: Session;
  onClose(): void;
}): ReactElement {
  const [{ zone }, occasion, { restart }] = [
    useViewer(),
    useOccasion(),
    usePanes(),
  ];
  const clinic = useWholeList("listClinics").data?.find(
    ({ id }) => id === to.clinicId,
  );
  const lines = [
    t("From {{from}}\nto {{to}}", {
      from: dots(whenOf(booking, zone), booking.clinicName),
      to: dots(whenOf(to, zone), to.clinicName),
    }),
    occasion.role === "student" &&
      booking.status === "approved" &&
      !clinic?.autoApprove &&
      t("The booking goes back to Requested until it is approved again."),
    occasion.role === "student" &&
      isInsideCutoff(to.start, occasion) &&
      t("The cutoff has passed, so you could not cancel this yourself."),
  ];
  return (
    <ConfirmSheet
      title={t("Move this booking?")}
      text={lines.filter(Boolean).join("\n\n")}
      confirm={t("Move booking")}
      done={t("Booking moved")}
      endpoint="moveBooking"
      call={() => ({ id: booking.id, body: { sessionId: to.id } })}
      onDone={() => restart({ name: "Session", params: { id: to.id } })}
      onClose={onClose}
    />
  );
}
