import type { ProgressItem } from "@chairtime/contract";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { usePanes } from "../../routes/panes";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import Panel from "../cards/Panel";
import Words from "../text/Words";

function Bar({
  item: { approvedCount, toReviewCount, plannedCount, requiredCount, percent },
}: {
  item: ProgressItem;
}): ReactElement {
  const upTo = (count: number): { width: `${number}%` } => ({
    width: `${Math.min(100, (100 * count) / requiredCount)}%`,
  });
  return (
    <View className="h-2.5 overflow-hidden rounded-full bg-line">
      <View
        className="absolute h-2.5 rounded-full bg-outline opacity-50"
        style={upTo(approvedCount + toReviewCount + plannedCount)}
      />
      <View
        className="absolute h-2.5 rounded-full bg-waiting"
        style={upTo(toReviewCount > 0 ? approvedCount + toReviewCount : 0)}
      />
      <View
        className={`absolute h-2.5 rounded-full ${percent === 100 ? "bg-done" : "bg-underWay"}`}
        style={{ width: `${percent ?? 0}%` }}
      />
    </View>
  );
}

/** Each bar shows what is approved, then what awaits review, then what is planned. A tap lists the category's entries. */
export default function CompetencyChart({
  studentId,
  items,
}: {
  studentId: string;
  items: ProgressItem[];
}): ReactElement {
  const { open } = usePanes();
  return (
    <Panel>
      {items.length === 0 && (
        <Words tone="muted">
          {t("Approved procedures will add up here, by category.")}
        </Words>
      )}
      {items.map((item) => {
        const {
          category,
          approvedCount,
          requiredCount,
          importedCount,
          toReviewCount,
          plannedCount,
          percent,
        } = item;
        const tally =
          percent === null
            ? t("{{approvedCount}} · No requirement", { approvedCount })
            : t("{{approvedCount}} of {{requiredCount}}", {
                approvedCount,
                requiredCount,
              });
        const rest = dots(
          importedCount > 0 &&
            t("{{importedCount}} imported", { importedCount }),
          toReviewCount > 0 &&
            t("{{toReviewCount}} to review", { toReviewCount }),
          plannedCount > 0 && t("{{plannedCount}} planned", { plannedCount }),
        );
        return (
          <Pressable
            key={category}
            role="button"
            aria-label={dots(`${category}: ${tally}`, rest)}
            onPress={() =>
              open({
                name: "CategoryEntries",
                params: { id: studentId, category },
              })
            }
            className="min-h-12 justify-center gap-1 active:opacity-60"
          >
            <View className="flex-row justify-between gap-3">
              <Words className="shrink">{category}</Words>
              <Words size="strong" className="max-w-[60%] shrink-0 text-right">
                {tally}
              </Words>
            </View>
            {percent !== null && <Bar item={item} />}
            {rest ? (
              <Words size="tiny" tone="muted">
                {rest}
              </Words>
            ) : null}
          </Pressable>
        );
      })}
    </Panel>
  );
}
