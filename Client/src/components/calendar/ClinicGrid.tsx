import type { Clinic } from "@chairtime/contract";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { t } from "../../translations/i18n";
import Words from "../text/Words";
import DayHeadings from "./DayHeadings";
import SessionTile from "./SessionTile";
import type { WeekDay } from "./week";

const GUTTER = 122;
/** A browser then lays out and paints only the rows in view. */
const DRAWN_IN_VIEW =
  "web:[content-visibility:auto] web:[contain-intrinsic-height:auto_140px]";

/** A row per clinic and a column per day. Cells and tiles are keyed by place, so that the next week reuses them. */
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
  return (
    <View className="flex-1">
      <DayHeadings days={days} gutter={GUTTER} />
      <ScrollView>
        {shown.map((clinic) => (
          <View
            key={clinic.id}
            className={`flex-row border-b border-line py-2 ${DRAWN_IN_VIEW}`}
          >
            <View className="pr-1" style={{ width: GUTTER }}>
              <Words size="strong" numberOfLines={4}>
                {clinic.name}
              </Words>
              <Words size="small" tone="muted">
                {t("chairs", { count: clinic.chairCount })}
              </Words>
            </View>
            {days.map(({ sessions }, column) => (
              <View key={column} className="flex-1 gap-1.5 px-1">
                {sessions
                  .filter(({ clinicId }) => clinicId === clinic.id)
                  .map((session, place) => (
                    <SessionTile key={place} session={session} />
                  ))}
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
