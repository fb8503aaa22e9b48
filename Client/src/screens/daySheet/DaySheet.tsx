import { formatDay } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { Platform, View } from "react-native";
import DateStepper from "../../components/calendar/DateStepper";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import Pane from "../../components/layout/Pane";
import ClinicFilter from "../../components/planning/ClinicFilter";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import { useToday, useViewer } from "../../provider/viewer";
import { useRead } from "../../services/api/reads";
import { dots, hoursOf, namesOf, stepName } from "../../services/wording";
import { t } from "../../translations/i18n";
import PrintButton from "./PrintButton";

export default function DaySheet(): ReactElement {
  const [{ zone }, today] = [useViewer(), useToday()];
  const [date, setDate] = useState(today);
  const [clinicId, setClinicId] = useState<string>();
  const sheet = useRead("getDaySheet", { query: { date, clinicId } });
  return (
    <Pane
      title={t("Day sheet")}
      footer={
        Platform.OS === "web" && (
          <PrintButton date={date} sessions={sheet.data?.items ?? []} />
        )
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <ClinicFilter clinicId={clinicId} onChoose={setClinicId} />
        <DateStepper
          step="day"
          label={formatDay(date)}
          date={date}
          today={today}
          onChange={setDate}
        />
      </View>
      <Loaded reading={sheet}>
        {({ items }) =>
          items.length === 0 ? (
            <Placeholder
              icon="calendarBlankOutline"
              title={t("No sessions on this day")}
            />
          ) : (
            items.map((session) => (
              <RowGroup
                key={session.id}
                title={dots(session.clinicName, hoursOf(session, zone))}
              >
                <Row
                  icon="accountGroupOutline"
                  title={namesOf(session.preceptors)}
                  subtitle={t("{{bookedCount}} of {{capacity}} chairs booked", {
                    bookedCount: session.bookedCount,
                    capacity: session.capacity,
                  })}
                />
                {session.bookings.map((booking) => (
                  <Row
                    key={booking.id}
                    title={dots(
                      t("Chair {{chair}}", { chair: booking.chairNumber }),
                      booking.studentName,
                    )}
                    subtitle={dots(
                      booking.caseCode ?? t("on duty"),
                      booking.plannedSteps.map(stepName).join(", "),
                    )}
                    trailing={<StatusChip status={booking.status} />}
                  />
                ))}
              </RowGroup>
            ))
          )
        }
      </Loaded>
    </Pane>
  );
}
