import { type ChairUse, formatDay } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import Panel from "../../components/cards/Panel";
import Words from "../../components/text/Words";
import { t } from "../../translations/i18n";

const LEGEND = {
  "bg-underWay": t("booked"),
  "bg-line": t("offered"),
  "bg-waiting": t("waitlisted"),
};

/** One clinic, with a bar per week: the chairs booked out of those offered, and then those waited for. */
export default function UseChart({
  weeks,
}: {
  weeks: ChairUse[];
}): ReactElement {
  const longest = Math.max(
    ...weeks.map(({ offered, waitlisted }) => offered + waitlisted),
  );
  const width = (chairs: number): { width: `${number}%` } => ({
    width: `${(100 * chairs) / longest}%`,
  });
  return (
    <Panel>
      <Words size="heading">{weeks[0]?.clinicName}</Words>
      {weeks.map(({ weekStart, offered, booked, waitlisted }) => (
        <View
          key={weekStart}
          accessible
          role="img"
          aria-label={t(
            "Week of {{day}}: {{booked}} of {{offered}} booked, {{waitlisted}} waitlisted",
            { day: formatDay(weekStart, "MMM d"), offered, booked, waitlisted },
          )}
          className="flex-row items-center gap-2"
        >
          <Words size="small" tone="muted" className="min-w-12">
            {formatDay(weekStart, "MMM d")}
          </Words>
          <View className="h-3 flex-1 flex-row">
            <View className="bg-underWay" style={width(booked)} />
            <View className="bg-line" style={width(offered - booked)} />
            <View className="bg-waiting" style={width(waitlisted)} />
          </View>
          <Words
            size="label"
            className="min-w-[84px] text-right"
          >{`${booked}/${offered}${waitlisted > 0 ? ` +${waitlisted}` : ""}`}</Words>
        </View>
      ))}
      <View aria-hidden className="flex-row gap-4">
        {Object.entries(LEGEND).map(([ground, label]) => (
          <View key={ground} className="flex-row items-center gap-1.5">
            <View className={`size-3 ${ground}`} />
            <Words size="tiny" tone="muted">
              {label}
            </Words>
          </View>
        ))}
      </View>
    </Panel>
  );
}
