import type { Booking } from "@chairtime/contract";
import { t } from "../../translations/i18n";

/** Who ended a booking, and why. */
export function endingOf({
  status,
  cancelCause,
  decidedByName,
  reason,
}: Booking): string {
  if (cancelCause) return t(`cause.${cancelCause}`);
  const by = t(
    status === "declined" ? "Declined by {{name}}." : "Cancelled by {{name}}.",
    { name: decidedByName ?? "" },
  );
  return reason ? `${by} “${reason}”` : by;
}
