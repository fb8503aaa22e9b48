import { formatMoment, type TimelineItem } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import Pane from "../../components/layout/Pane";
import Loaded from "../../components/states/Loaded";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { dots, wrapWell } from "../../services/wording";
import { t } from "../../translations/i18n";

function headlineOf({ kind, subject }: TimelineItem): string {
  const named = kind.startsWith("check_")
    ? t(`check.${subject}`)
    : kind === "visit_ended"
      ? t(`outcome.${subject}`)
      : subject;
  return [t(`timeline.${kind}`), named]
    .filter(Boolean)
    .join(kind === "opened" || kind === "transferred" ? " " : ": ");
}

export default function Timeline({
  params: { id },
}: ScreenProps<"Timeline">): ReactElement {
  const { zone } = useViewer();
  return (
    <Pane title={t("Timeline")}>
      <Loaded reading={useRead("getTimeline", { id })}>
        {({ items }) => (
          <View role="list">
            {items.map((item, index) => (
              <View
                key={items.length - index}
                role="listitem"
                className={`ml-1.5 border-l-2 pb-4 pl-4 ${index === items.length - 1 ? "border-transparent" : "border-line"}`}
              >
                <View
                  className={`absolute -left-1.5 top-1.5 size-2.5 rounded-full ${item.kind === "viewed" ? "bg-line" : "bg-underWay"}`}
                />
                <Words size={item.kind === "viewed" ? "body" : "strong"}>
                  {wrapWell(headlineOf(item))}
                </Words>
                <Words size="small" tone="muted">
                  {wrapWell(dots(item.actorName, formatMoment(item.at, zone)))}
                </Words>
                {item.text ? <Words size="small">{item.text}</Words> : null}
              </View>
            ))}
          </View>
        )}
      </Loaded>
    </Pane>
  );
}
