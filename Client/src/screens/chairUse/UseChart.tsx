import { type ChairUse, formatDay } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import Panel from "../../components/cards/Panel";
import Words from "../../components/text/Words";
import { t } from "../../translations/i18n";

const PARTS: {
  ground: string;
  label: string;
  chairs(week: ChairUse): number;
}[] = [
  { ground: "bg-done", label: t("seen"), chairs: (week) => week.seen },
  { ground: "bg-refused", label: t("missed"), chairs: missed },
  {
    ground: "bg-underWay",
    label: t("booked"),
    chairs: (week) => week.booked - week.seen - missed(week),
  },
  {
    ground: "bg-line",
    label: t("free"),
    chairs: (week) => week.offered - week.booked,
  },
  {
    ground: "bg-waiting",
    label: t("waitlisted"),
    chairs: (week) => week.waitlisted,
  },
];

function missed(week: ChairUse): number {
  return week.patientNoShow + week.patientCancelled + week.studentAbsent;
}

/** One clinic, with a bar per week: how its booked chairs were used, those left free, and those waited for. */
export default function UseChart({
  weeks,
}: {
  weeks: ChairUse[];
}): ReactElement {
  const longest = Math.max(
    ...weeks.map(({ offered, waitlisted }) => offered + waitlisted),
  );
  const ended = (
    ["seen", "patientNoShow", "patientCancelled", "studentAbsent"] as const
  ).map(
    (field) =>
      [field, weeks.reduce((sum, week) => sum + week[field], 0)] as const,
  );
  return (
    <Panel>
      <Words size="heading">{weeks[0]?.clinicName}</Words>
      {weeks.map((week) => {
        const { weekStart, offered, booked, waitlisted } = week;
        const day = formatDay(weekStart, "MMM d");
        return (
          <View
            key={weekStart}
            accessible
            role="img"
            aria-label={t(
              "Week of {{day}}: {{booked}} of {{offered}} booked, {{waitlisted}} waitlisted",
              { day, offered, booked, waitlisted },
            )}
            className="flex-row items-center gap-2"
          >
            <Words size="small" tone="muted" className="min-w-12">
              {day}
            </Words>
            <View className="h-3 flex-1 flex-row">
              {PARTS.map(({ ground, chairs }) => (
                <View
                  key={ground}
                  className={ground}
                  style={{ width: `${(100 * chairs(week)) / longest}%` }}
                />
              ))}
            </View>
            <Words
              size="label"
              className="min-w-[84px] text-right"
            >{`${booked}/${offered}${waitlisted > 0 ? ` +${waitlisted}` : ""}`}</Words>
          </View>
        );
      })}
      <View aria-hidden className="flex-row flex-wrap gap-x-3">
        {PARTS.map(({ ground, label }) => (
          <View key={ground} className="flex-row items-center gap-1.5">
            <View className={`size-3 ${ground}`} />
            <Words size="tiny" tone="muted">
              {label}
            </Words>
          </View>
        ))}
      </View>
      <Words size="small">
        {t(
          "Visits ended: {{seen}} seen, {{patientNoShow}} patient no-show, {{patientCancelled}} patient cancelled, {{studentAbsent}} student absent.",
          Object.fromEntries(ended),
        )}
      </Words>
    </Panel>
  );
}
