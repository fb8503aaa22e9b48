import { formatDay } from "@chairtime/contract";
import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { t } from "../../translations/i18n";
import RowGroup from "../cards/RowGroup";
import Callout from "../states/Callout";
import Placeholder from "../states/Placeholder";
import Words from "../text/Words";
import SessionRow from "./SessionRow";
import { inOrder, type WeekDay } from "./week";

/** One day at a time, for a screen too narrow for the grid. */
export default function DayList({
  days,
  date,
  onPickDay,
}: {
  days: WeekDay[];
  date: string;
  onPickDay(day: string): void;
}): ReactElement {
  const shown = days.find(({ day }) => day === date) ?? days.at(-1);
  const sessions = inOrder(shown?.sessions ?? []);
  return (
    <View className="flex-1 gap-3">
      <View
        role="radiogroup"
        aria-label={t("Day")}
        className="flex-row gap-1.5"
      >
        {days.map((each) => (
          <Pressable
            key={each.day}
            role="radio"
            aria-checked={each === shown}
            aria-label={formatDay(each.day)}
            onPress={() => onPickDay(each.day)}
            className={`min-h-14 flex-1 items-center justify-center rounded-medium active:opacity-70 ${each === shown ? "bg-action" : "bg-pane"}`}
          >
            <Words
              size="tiny"
              tone={
                each === shown ? "white" : each.isToday ? "accent" : "muted"
              }
            >
              {each.isToday ? t("Today") : formatDay(each.day, "EEE")}
            </Words>
            <Words size="heading" tone={each === shown ? "white" : "ink"}>
              {formatDay(each.day, "d")}
            </Words>
          </Pressable>
        ))}
      </View>
      <ScrollView contentContainerClassName="grow gap-3 pb-1">
        {shown?.notes.map((note) => (
          <Callout key={note.id} text={note.text} />
        ))}
        <RowGroup>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </RowGroup>
        {sessions.length === 0 && (
          <Placeholder
            icon="calendarBlankOutline"
            title={t("No sessions on this day")}
            text={t("Choose another day, or swipe to another week.")}
          />
        )}
      </ScrollView>
    </View>
  );
}
