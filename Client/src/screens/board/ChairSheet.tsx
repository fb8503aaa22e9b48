import {
  type Booking,
  type CheckCall,
  type EntrySummary,
  outcomeRefusal,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import OutcomeSheet from "../../components/booking/OutcomeSheet";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Sheet from "../../components/dialogs/Sheet";
import { usePanes } from "../../routes/panes";
import type { Destination } from "../../routes/screenMap";
import { useNow } from "../../services/clock";
import { dots, workName } from "../../services/wording";
import { t } from "../../translations/i18n";
import CallCard from "./CallCard";

export default function ChairSheet({
  booking,
  toSign,
  waiting,
  onClose,
}: {
  booking: Booking;
  toSign?: EntrySummary;
  waiting?: CheckCall;
  onClose(): void;
}): ReactElement {
  const [{ open }, now] = [usePanes(), useNow()];
  const [ending, setEnding] = useState(false);
  const { id, caseId, outcome } = booking;
  const reason = outcomeRefusal(booking, now)?.detail;
  const go = (to: Destination) => (): void => {
    onClose();
    open(to);
  };
  return (
    <Sheet
      title={dots(
        t("Chair {{chair}}", { chair: booking.chairNumber }),
        booking.studentName,
      )}
      onClose={onClose}
    >
      {waiting && (
        <CallCard
          call={waiting}
          booking={booking}
          toSign={toSign}
          onLeave={onClose}
        />
      )}
      <RowGroup>
        {toSign && (
          <Row
            icon="clipboardTextOutline"
            title={t("Open the entry")}
            subtitle={workName(toSign)}
            onPress={go({ name: "Entry", params: { id: toSign.id } })}
          />
        )}
        {booking.status === "requested" && (
          <Row
            icon="seatReclineExtra"
            title={t("Decide the request")}
            onPress={go({ name: "Request", params: { id } })}
          />
        )}
        {caseId ? (
          <Row
            icon="toothOutline"
            title={t("Open case {{caseCode}}", {
              caseCode: booking.caseCode ?? "",
            })}
            subtitle={booking.plannedSteps.map(workName).join("; ")}
            onPress={go({ name: "Case", params: { id: caseId } })}
          />
        ) : (
          <Row
            icon="plus"
            title={t("Open a walk-in case")}
            onPress={go({ name: "WalkIn", params: { id } })}
          />
        )}
        <Row
          icon="checkCircleOutline"
          title={
            outcome
              ? t("Visit ended: {{outcome}}", {
                  outcome: t(`outcome.${outcome}`),
                })
              : t("End the visit")
          }
          subtitle={reason}
          disabled={Boolean(reason)}
          onPress={() => setEnding(true)}
        />
        {outcome && caseId ? (
          <Row
            icon="calendarSearch"
            title={t("Book again")}
            onPress={go({ name: "OpenSlots", params: { caseId } })}
          />
        ) : null}
      </RowGroup>
      {ending && <OutcomeSheet booking={booking} onClose={onClose} />}
    </Sheet>
  );
}
