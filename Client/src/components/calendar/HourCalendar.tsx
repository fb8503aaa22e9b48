import { formatClock } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { useViewer } from "../../provider/viewer";
import { useNow } from "../../services/clock";
import Words from "../text/Words";
import DayHeadings from "./DayHeadings";
import SessionTile from "./SessionTile";
import {
  assignLanes,
  HOUR_GUTTER,
  hourOfDay,
  hoursOfSpan,
  type WeekDay,
} from "./week";

const LEAST_HOUR_HEIGHT = 48;
const NARROW_TILE = 100;
const TOP_MARGIN = 12;

/** The week of one person or one clinic, with its hours fitted to the sessions. */
export default function HourCalendar({
  days,
}: {
  days: WeekDay[];
}): ReactElement {
  const [{ zone }, now] = [useViewer(), useNow()];
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const spans = days.flatMap(({ sessions }) =>
    sessions.map((session) => hoursOfSpan(session, zone)),
  );
  const first = Math.floor(Math.min(8, ...spans.map(({ from }) => from)));
  const last = Math.ceil(Math.max(16, ...spans.map(({ until }) => until)));
  const hourHeight = Math.max(
    LEAST_HOUR_HEIGHT,
    (height - 2 * TOP_MARGIN) / (last - first),
  );
  const topOf = (hour: number): number =>
    TOP_MARGIN + (hour - first) * hourHeight;
  const hourNow = hourOfDay(now, zone);

  return (
    <View className="flex-1">
      <DayHeadings days={days} gutter={HOUR_GUTTER} />
      <ScrollView onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <View
          className="flex-row"
          style={{ height: topOf(last) + TOP_MARGIN, paddingLeft: HOUR_GUTTER }}
        >
          {Array.from(
            { length: last - first + 1 },
            (_, index) => first + index,
          ).map((hour) => (
            <View
              key={hour}
              aria-hidden
              className="absolute inset-x-0 h-4 flex-row items-center"
              style={{ top: topOf(hour) - 8 }}
            >
              <Words
                size="tiny"
                tone="muted"
                maxFontSizeMultiplier={1}
                style={{ width: HOUR_GUTTER }}
              >
                {formatClock(
                  `${String(hour % 24).padStart(2, "0")}:00`,
                ).replace(":00", "")}
              </Words>
              <View className="h-px flex-1 bg-line" />
            </View>
          ))}
          {days.map(({ day, isToday, sessions }) => (
            <View key={day} className="flex-1">
              {assignLanes(sessions).map(({ item, lane, lanes }) => {
                const { from, until } = hoursOfSpan(item, zone);
                const narrow =
                  (width - HOUR_GUTTER) / days.length / lanes < NARROW_TILE;
                return (
                  <View
                    key={item.id}
                    className={`absolute ${narrow ? "px-0.5" : "px-1"}`}
                    style={{
                      top: topOf(from),
                      height: Math.max(
                        LEAST_HOUR_HEIGHT,
                        (until - from) * hourHeight - 2,
                      ),
                      left: `${(100 * lane) / lanes}%`,
                      width: `${100 / lanes}%`,
                    }}
                  >
                    <SessionTile tall narrow={narrow} session={item} />
                  </View>
                );
              })}
              {isToday && hourNow >= first && hourNow <= last && (
                <View
                  testID="now-line"
                  className="absolute inset-x-0 -mt-0.5 h-1 justify-center border-y border-page bg-accent"
                  style={{ top: topOf(hourNow), pointerEvents: "none" }}
                >
                  <View className="-ml-1 size-3 rounded-full border border-page bg-accent" />
                </View>
              )}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
