import type { Booking } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useViewer } from "../../provider/viewer";
import { dots, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import LinkRow from "../cards/LinkRow";
import BookingChip from "./BookingChip";

/** A booking away from its session, which it opens. */
export default function BookingRow({
  booking,
  inCase,
}: {
  booking: Booking;
  inCase?: boolean;
}): ReactElement {
  const { user, zone } = useViewer();
  return (
    <LinkRow
      title={whenOf(booking, zone)}
      subtitle={dots(
        !inCase && booking.studentId !== user.id && booking.studentName,
        booking.clinicName,
        t("chair {{chair}}", { chair: booking.chairNumber }),
        !inCase && (booking.caseCode ?? t("on duty")),
      )}
      trailing={<BookingChip booking={booking} />}
      to={{ name: "Session", params: { id: booking.sessionId } }}
    />
  );
}
