import type { ProgressItem } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { t } from "../../translations/i18n";
import Panel from "../cards/Panel";
import Words from "../text/Words";

export default function CompetencyChart({
  items,
}: {
  items: ProgressItem[];
}): ReactElement {
  return (
    <Panel>
      {items.length === 0 && (
        <Words tone="muted">
          {t("Approved procedures will add up here, by category.")}
        </Words>
      )}
      {items.map(({ category, approvedCount, requiredCount, percent }) => {
        const tally =
          percent === null
            ? t("{{approvedCount}} · No requirement", { approvedCount })
            : t("{{approvedCount}} of {{requiredCount}}", {
                approvedCount,
                requiredCount,
              });
        return (
          <View
            key={category}
            accessible
            role="progressbar"
            aria-label={`${category}: ${tally}`}
            aria-valuenow={percent ?? 0}
            className="gap-1.5"
          >
            <View className="flex-row justify-between gap-3">
              <Words className="shrink">{category}</Words>
              <Words size="strong">{tally}</Words>
            </View>
            {percent !== null && (
              <View className="h-2 overflow-hidden rounded-full bg-line">
                <View
                  className={`h-2 rounded-full ${percent === 100 ? "bg-done" : "bg-underWay"}`}
                  style={{ width: `${percent}%` }}
                />
              </View>
            )}
          </View>
        );
      })}
    </Panel>
  );
}
