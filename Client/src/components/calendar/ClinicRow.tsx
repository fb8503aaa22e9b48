import type { Clinic } from "@chairtime/contract";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { t } from "../../translations/i18n";
import Words from "../text/Words";
import SessionTile from "./SessionTile";
import type { WeekDay } from "./week";

export const GUTTER = 122;
/** With a morning and an afternoon session. */
export const ROW_HEIGHT = 140;
/** A browser then lays out and paints only the rows in view. */
const DRAWN_IN_VIEW =
  "web:[content-visibility:auto] web:[contain-intrinsic-height:auto_140px]";

/** Cells and tiles are keyed by place, so that the next week reuses them. */
export default memo(function ClinicRow({
  clinic,
  days,
}: {
  clinic: Clinic;
  days: WeekDay[];
}): ReactElement {
  return (
    <View className={`flex-row border-b border-line py-2 ${DRAWN_IN_VIEW}`}>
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
  );
});
