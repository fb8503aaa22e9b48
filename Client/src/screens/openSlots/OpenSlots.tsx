import { freeSlots, type Session } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import Pane from "../../components/layout/Pane";
import ClinicFilter from "../../components/planning/ClinicFilter";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { announce, announceFailure } from "../../services/announcements";
import { useRead } from "../../services/api/reads";
import { useWrite } from "../../services/api/useWrite";
import { dots, namesOf, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";

/** The earliest sessions that fit: to book, or to move a booking to with one tap. */
export default function OpenSlots({
  params: { caseId, moving } = {},
}: ScreenProps<"OpenSlots">): ReactElement {
  const [{ zone }, { open, restart }] = [useViewer(), usePanes()];
  const [clinicId, setClinicId] = useState<string>();
  const slots = useRead(
    "listOpenSlots",
    { query: { clinicId, movingBookingId: moving } },
    { keepPrevious: true },
  );
  const move = useWrite("moveBooking");

  function choose({ id }: Session): void {
    if (!moving) return open({ name: "Session", params: { id, caseId } });
    move.send({ id: moving, body: { sessionId: id } }).then(() => {
      announce(t("Booking moved"));
      restart({ name: "Session", params: { id } });
    }, announceFailure);
  }

  return (
    <Pane
      title={moving ? t("Move to") : t("Next free slot")}
      subtitle={
        moving
          ? t("You keep your chair unless the move succeeds.")
          : t("The earliest sessions that you can book.")
      }
    >
      <View className="flex-row">
        <ClinicFilter clinicId={clinicId} onChoose={setClinicId} />
      </View>
      <Loaded reading={slots}>
        {({ items }) =>
          items.length === 0 ? (
            <Placeholder
              icon="calendarSearch"
              title={t("Nothing is free")}
              text={t(
                "Open a full session in the schedule to join its waitlist.",
              )}
            />
          ) : (
            <RowGroup>
              {items.map((session) => (
                <Row
                  key={session.id}
                  title={whenOf(session, zone)}
                  subtitle={dots(
                    session.clinicName,
                    namesOf(session.preceptors),
                  )}
                  trailing={
                    <StatusChip
                      status="in_treatment"
                      label={t("{{free}} free", { free: freeSlots(session) })}
                    />
                  }
                  disabled={move.pending}
                  onPress={() => choose(session)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Pane>
  );
}
