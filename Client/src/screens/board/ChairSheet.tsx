import {
  type Booking,
  type CheckCall,
  type EntrySummary,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import EndVisitRow from "../../components/booking/EndVisitRow";
import OutcomeSheet from "../../components/booking/OutcomeSheet";
import ActionButton from "../../components/buttons/ActionButton";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Sheet from "../../components/dialogs/Sheet";
import { usePanes } from "../../routes/panes";
import type { Destination } from "../../routes/screenMap";
import { dots, workName } from "../../services/wording";
import { t } from "../../translations/i18n";
import CallCard from "./CallCard";

export default function ChairSheet({
  booking,
  toSign,
  waiting,
  lastAnswer,
  onClose,
}: {
  booking: Booking;
  toSign?: EntrySummary;
  waiting?: CheckCall;
  lastAnswer?: CheckCall;
  onClose(): void;
}): ReactElement {
  const { open } = usePanes();
  const [ending, setEnding] = useState(false);
  const { id, caseId, outcome } = booking;
  const endsNext =
    lastAnswer?.kind === "final" &&
    lastAnswer.status === "passed" &&
    !waiting &&
    !outcome;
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
      footer={
        endsNext && (
          <ActionButton
            icon="checkCircleOutline"
            label={t("End the visit")}
            needsServer
            onPress={() => setEnding(true)}
          />
        )
      }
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
        {!endsNext && (
          <EndVisitRow booking={booking} onPress={() => setEnding(true)} />
        )}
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
