import { shiftDay } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { t } from "../../translations/i18n";
import FilterButton from "../buttons/FilterButton";
import IconAction from "../buttons/IconAction";
import CalendarSheet from "../dialogs/CalendarSheet";
import Words from "../text/Words";

interface Props {
  label: string;
  date: string;
  today: string;
  step: "day" | "week";
  onChange(date: string): void;
}

/** A calendar button, then back, today and forward. */
export default function DateStepper({
  label,
  date,
  today,
  step,
  onChange,
}: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const days = step === "week" ? 7 : 1;
  return (
    <View className="max-w-full grow flex-row items-center justify-between">
      <FilterButton
        name={t("Date")}
        icon="calendarOutline"
        value={label}
        onPress={() => setPicking(true)}
      />
      <View className="flex-row items-center">
        <IconAction
          icon="chevronLeft"
          label={step === "week" ? t("Previous week") : t("Previous day")}
          onPress={() => onChange(shiftDay(date, -days))}
        />
        <Pressable
          role="button"
          onPress={() => onChange(today)}
          className="min-h-12 min-w-12 items-center justify-center active:opacity-50"
        >
          <Words size="strong">{t("Today")}</Words>
        </Pressable>
        <IconAction
          icon="chevronRight"
          label={step === "week" ? t("Next week") : t("Next day")}
          onPress={() => onChange(shiftDay(date, days))}
        />
      </View>
      {picking && (
        <CalendarSheet
          title={t("Go to a date")}
          day={date}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
