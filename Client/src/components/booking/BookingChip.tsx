import type { Booking } from "@chairtime/contract";
import type { ReactElement } from "react";
import { t } from "../../translations/i18n";
import StatusChip from "../cards/StatusChip";

/** Once a visit has ended, how it ended says more than its approval. */
export default function BookingChip({
  booking: { status, outcome },
}: {
  booking: Booking;
}): ReactElement {
  return outcome ? (
    <StatusChip
      status={outcome === "seen" ? "done" : "declined"}
      label={t(`outcome.${outcome}`)}
    />
  ) : (
    <StatusChip status={status} />
  );
}
