import { type Booking, outcomeRefusal } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useViewer } from "../../provider/viewer";
import { useNow } from "../../services/clock";
import { useOfflineReason } from "../../services/offline/connection";
import { t } from "../../translations/i18n";
import Row from "../cards/Row";

/** Says how a visit ended, and leads to the choice. An absence is for staff alone to take back. */
export default function EndVisitRow({
  booking,
  onPress,
}: {
  booking: Booking;
  onPress(): void;
}): ReactElement {
  const [{ role }, now, offline] = [useViewer(), useNow(), useOfflineReason()];
  const { outcome } = booking;
  const title = outcome
    ? t("Visit ended: {{outcome}}", { outcome: t(`outcome.${outcome}`) })
    : t("End the visit");
  if (role === "student" && outcome === "student_absent")
    return <Row icon="checkCircleOutline" title={title} />;
  const reason = outcomeRefusal(booking, now)?.detail ?? offline;
  return (
    <Row
      icon="checkCircleOutline"
      title={title}
      subtitle={reason}
      disabled={Boolean(reason)}
      onPress={onPress}
    />
  );
}
