import { formatDay, freeSlots, type Session } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import FilterButton from "../../components/buttons/FilterButton";
import { inOrder } from "../../components/calendar/week";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import CalendarSheet from "../../components/dialogs/CalendarSheet";
import Pane from "../../components/layout/Pane";
import ClinicFilter from "../../components/planning/ClinicFilter";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import { useToday, useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { dots, namesOf, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import BookSheet from "./BookSheet";
import MoveSheet from "./MoveSheet";

/** The earliest sessions that fit, to book or to move a booking to. */
export default function OpenSlots({
  params: { caseId, moving } = {},
}: ScreenProps<"OpenSlots">): ReactElement {
  const [{ role, zone }, today, { open }] = [
    useViewer(),
    useToday(),
    usePanes(),
  ];
  const [clinicId, setClinicId] = useState<string>();
  const [from, setFrom] = useState<string>();
  const [picking, setPicking] = useState(false);
  const [target, setTarget] = useState<Session>();
  const slots = useRead(
    "listOpenSlots",
    { query: { clinicId, from, caseId, movingBookingId: moving } },
    { keepPrevious: true },
  );
  const booking = useRead(
    "getBooking",
    { id: moving ?? "" },
    { enabled: Boolean(moving) },
  ).data;

  return (
    <Pane
      title={moving ? t("Move to") : t("Next free chair")}
      subtitle={
        moving
          ? t("The old chair is kept unless the move succeeds.")
          : t("The earliest sessions that you can book.")
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <ClinicFilter clinicId={clinicId} onChoose={setClinicId} />
        <FilterButton
          name={t("Earliest day")}
          icon="calendarOutline"
          value={t("From {{day}}", {
            day: from ? formatDay(from) : t("today"),
          })}
          onPress={() => setPicking(true)}
        />
      </View>
      <Loaded reading={slots}>
        {({ items }) =>
          items.length === 0 ? (
            <Placeholder
              icon="calendarSearch"
              title={t("Nothing is free")}
              text={
                role === "student"
                  ? t(
                      "Open a full session in the schedule to join its waitlist.",
                    )
                  : t("Try another clinic or an earlier day.")
              }
            />
          ) : (
            <RowGroup>
              {inOrder(items).map((session) => (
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
                  onPress={() =>
                    moving || role !== "student"
                      ? setTarget(session)
                      : open({
                          name: "Session",
                          params: { id: session.id, caseId },
                        })
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {picking && (
        <CalendarSheet
          title={t("Earliest day")}
          day={from ?? today}
          onPick={setFrom}
          onClose={() => setPicking(false)}
        />
      )}
      {booking && target && (
        <MoveSheet
          booking={booking}
          to={target}
          onClose={() => setTarget(undefined)}
        />
      )}
      {caseId && target ? (
        <BookSheet
          caseId={caseId}
          session={target}
          onClose={() => setTarget(undefined)}
        />
      ) : null}
    </Pane>
  );
}
