import type { DeletionRequest } from "@chairtime/contract";
import { dayOf, dots } from "../../services/wording";
import { t } from "../../translations/i18n";

/** When it was made and, if it was rejected, why. */
export function requestDetail(
  { requestedAt, reason }: DeletionRequest,
  zone: string,
): string {
  return dots(
    t("Requested {{day}}", { day: dayOf(requestedAt, zone) }),
    reason,
  );
}
