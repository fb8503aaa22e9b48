import { formatDay } from "@chairtime/contract";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { t } from "../../translations/i18n";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
import SessionRow from "./SessionRow";
import { inOrder, type WeekDay } from "./week";

/** The days that hold something, one under the other, where the hours would not fit. */
export default function WeekList({ days }: { days: WeekDay[] }): ReactElement {
  return (
    <ScrollView contentContainerClassName="gap-4 pb-1">
      {days.map(({ day, isToday, notes, sessions }) => (
        <RowGroup
          key={day}
          title={formatDay(day)}
          aside={isToday ? t("Today") : undefined}
        >
          {notes.map(({ id, text }) => (
            <Row key={id} icon="informationOutline" title={text} />
          ))}
          {inOrder(sessions).map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </RowGroup>
      ))}
    </ScrollView>
  );
}
