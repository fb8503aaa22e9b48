import {
  formatClock,
  formatDay,
  schoolClock,
  schoolDay,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../../provider/theme";
import { useToday, useViewer } from "../../provider/viewer";
import { useOffline } from "../../services/offline/connection";
import { useStaleSince } from "../../services/offline/useStaleSince";
import { useSpoken } from "../../services/useSpoken";
import { t } from "../../translations/i18n";
import Icon from "../icons/Icon";
import Words from "../text/Words";

export default function OfflineBanner(): ReactElement {
  const [{ zone }, today, { onChip }] = [useViewer(), useToday(), useColors()];
  const [offline, since, { top }] = [
    useOffline(),
    useStaleSince(),
    useSafeAreaInsets(),
  ];

  function lastUpdated(moment: number): string {
    const [time, day] = [
      formatClock(schoolClock(moment, zone)),
      schoolDay(moment, zone),
    ];
    return day === today
      ? t("Offline – last updated {{time}}", { time })
      : t("Offline – last updated {{time}} on {{day}}", {
          time,
          day: formatDay(day),
        });
  }

  useSpoken(offline && t("Offline"));

  // The region stays, since a screen reader announces only changes to one that it knows.
  return (
    <View aria-live="polite">
      {(offline || since !== undefined) && (
        <View className="bg-waiting" style={{ paddingTop: top }}>
          <View className="flex-row items-center justify-center gap-2 px-4 py-1.5">
            <Icon name="wifiOff" size={18} color={onChip} />
            <Words size="label" tone="onChip" className="shrink">
              {since ? lastUpdated(since) : t("Offline")}
            </Words>
          </View>
        </View>
      )}
    </View>
  );
}
