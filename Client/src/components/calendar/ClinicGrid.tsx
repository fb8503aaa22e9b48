import type { Clinic } from "@chairtime/contract";
import { type ReactElement, useDeferredValue } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import ClinicRow, { GUTTER, ROW_HEIGHT } from "./ClinicRow";
import DayHeadings from "./DayHeadings";
import type { WeekDay } from "./week";

/** A row per clinic and a column per day. */
export default function ClinicGrid({
  days,
  clinics,
  filtered,
}: {
  days: WeekDay[];
  clinics: Clinic[];
  /** Leaves out the clinics with no session. */
  filtered: boolean;
}): ReactElement {
  const shown = clinics.filter(
    ({ id, active }) =>
      (active && !filtered) ||
      days.some(({ sessions }) =>
        sessions.some(({ clinicId }) => clinicId === id),
      ),
  );
  // Another week first fills one screenful of rows, and the rest straight after that frame.
  const rowsInView = useWindowDimensions().height / ROW_HEIGHT;
  const laterDays = useDeferredValue(days);
  return (
    <View className="flex-1">
      <DayHeadings days={days} gutter={GUTTER} />
      <ScrollView>
        {shown.map((clinic, row) => (
          <ClinicRow
            key={clinic.id}
            clinic={clinic}
            days={row < rowsInView ? days : laterDays}
          />
        ))}
      </ScrollView>
    </View>
  );
}
