import { formatDay } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import Words from "../text/Words";
import type { WeekDay } from "./week";

export default function DayHeadings({
  days,
  gutter,
}: {
  days: WeekDay[];
  gutter: number;
}): ReactElement {
  return (
    <View
      className="flex-row border-b border-line pb-2"
      style={{ paddingLeft: gutter }}
    >
      {days.map(({ day, isToday, notes }) => (
        <View key={day} className="flex-1 items-center px-0.5">
          <Words
            size={gutter > 60 ? "strong" : "tinyStrong"}
            tone={isToday ? "accent" : "ink"}
            className={`text-center ${isToday ? "underline" : ""}`}
          >
            {formatDay(day, "EEE d")}
          </Words>
          {notes.map((note) => (
            <Words
              key={note.id}
              size="tiny"
              tone="muted"
              numberOfLines={2}
              className="text-center"
            >
              {note.text}
            </Words>
          ))}
        </View>
      ))}
    </View>
  );
}
