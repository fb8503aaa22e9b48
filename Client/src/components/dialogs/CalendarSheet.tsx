import { eachDay, formatDay, mondayOf, shiftDay } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { useToday } from "../../provider/viewer";
import { weekdayName } from "../../services/wording";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import Words from "../text/Words";
import Sheet from "./Sheet";

const CELL = { width: "14.28%" } as const;

function firstOfMonth(day: string): string {
  return `${day.slice(0, 8)}01`;
}

/** Works in the school's calendar days. Ready-made pickers take "today" from the device, which may be in another zone. */
export default function CalendarSheet({
  title,
  day,
  onPick,
  onClose,
}: {
  title: string;
  day: string;
  onPick(day: string): void;
  onClose(): void;
}): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(day));
  const pick = (picked: string): void => {
    onPick(picked);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconAction
          icon="chevronLeft"
          label={t("Previous month")}
          onPress={() => setMonth(firstOfMonth(shiftDay(month, -1)))}
        />
        <Words size="heading">{formatDay(month, "MMMM yyyy")}</Words>
        <IconAction
          icon="chevronRight"
          label={t("Next month")}
          onPress={() => setMonth(firstOfMonth(shiftDay(month, 31)))}
        />
      </View>
      <View className="-mx-3 flex-row flex-wrap">
        {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
          <Words
            key={weekday}
            size="tiny"
            tone="muted"
            className="pb-2 text-center"
            style={CELL}
          >
            {weekdayName(weekday)}
          </Words>
        ))}
        {eachDay(mondayOf(month), shiftDay(mondayOf(month), 41)).map((each) => (
          <Pressable
            key={each}
            role="button"
            aria-label={`${formatDay(each, "EEEE, MMMM d, yyyy")}${each === today ? t(", today") : ""}`}
            onPress={() => pick(each)}
            className={`min-h-12 items-center justify-center rounded-medium border-2 active:opacity-50 ${each === day ? "bg-action" : ""} ${each === today ? "border-accent" : "border-transparent"}`}
            style={CELL}
          >
            <Words
              size={firstOfMonth(each) === month ? "strong" : "body"}
              tone={
                each === day
                  ? "white"
                  : firstOfMonth(each) === month
                    ? "ink"
                    : "muted"
              }
            >
              {formatDay(each, "d")}
            </Words>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
