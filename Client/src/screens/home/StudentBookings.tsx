import type { Home } from "@chairtime/contract";
import type { ReactElement } from "react";
import BookingRow from "../../components/booking/BookingRow";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import { useViewer } from "../../provider/viewer";
import { whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import EntryRow from "../../components/entries/EntryRow";

const COMING_ROWS = 5;

export default function StudentBookings({
  home: { requests, waitlist, upcoming, inReview, proposed },
}: {
  home: Home;
}): ReactElement {
  const { zone } = useViewer();
  return (
    <>
      <RowGroup title={t("Waiting for an answer")}>
        {requests.items.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
        {inReview.items.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {proposed.items.map(({ id, caseCode }) => (
          <LinkRow
            key={id}
            title={t("Proposed step")}
            subtitle={caseCode}
            trailing={<StatusChip status="proposed" />}
            to={{ name: "Case", params: { id } }}
          />
        ))}
        {waitlist.map((place) => (
          <LinkRow
            key={place.id}
            title={whenOf(place, zone)}
            subtitle={place.clinicName}
            trailing={
              <StatusChip
                status="waitlisted"
                label={t("Waitlist · no. {{waitlistPosition}}", {
                  waitlistPosition: place.position,
                })}
              />
            }
            to={{ name: "Session", params: { id: place.sessionId } }}
          />
        ))}
      </RowGroup>
      <RowGroup title={t("Coming up")}>
        {upcoming.items.slice(0, COMING_ROWS).map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
        <LinkRow
          icon="calendarSearch"
          title={t("Find a free chair")}
          to={{ name: "OpenSlots" }}
        />
      </RowGroup>
    </>
  );
}
