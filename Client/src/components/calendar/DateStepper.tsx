import { shiftDay } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "react-native-paper";
import { FONTS, useColors } from "../../provider/theme";
import { t } from "../../translations/i18n";
import FilterButton from "../buttons/FilterButton";
import IconAction from "../buttons/IconAction";
import CalendarSheet from "../dialogs/CalendarSheet";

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
  const { ink } = useColors();
  const days = step === "week" ? 7 : 1;
  return (
    <View className="max-w-full grow flex-row items-center justify-between">
      <FilterButton
        name={t("Date")}
        icon="calendarOutline"
        value={label}
        onPress={() => setPicking(true)}
      />
      <View className="-mr-3 flex-row items-center">
        <IconAction
          icon="chevronLeft"
          label={step === "week" ? t("Previous week") : t("Previous day")}
          onPress={() => onChange(shiftDay(date, -days))}
        />
        <Button
          compact
          textColor={ink}
          onPress={() => onChange(today)}
          contentStyle={{ minHeight: 48, minWidth: 48 }}
          labelStyle={{ marginHorizontal: 0, fontFamily: FONTS.heavy }}
        >
          {t("Today")}
        </Button>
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
