import { memo, type ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import Row, { type RowProps } from "../../components/cards/Row";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { useNow } from "../../services/clock";
import { dots, waitedFor, whenOf, workName } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { QueueItem } from "./queueItems";

function describe(
  item: QueueItem,
  zone: string,
): Pick<RowProps, "icon" | "title" | "subtitle"> {
  switch (item.kind) {
    case "request":
      return {
        icon: "seatReclineExtra",
        title: t("{{name}} asks for a chair", {
          name: item.booking.studentName,
        }),
        subtitle: dots(whenOf(item.booking, zone), item.booking.clinicName),
      };
    case "entry":
      return {
        icon: "clipboardTextOutline",
        title: workName(item.entry),
        subtitle: dots(t("Entry"), item.entry.studentName, item.entry.caseCode),
      };
    case "portfolio":
      return {
        icon: "folderAccountOutline",
        title: item.entry.title,
        subtitle: dots(t("Portfolio"), item.entry.studentName),
      };
    case "proposal":
      return {
        icon: "plus",
        title: t("proposedSteps", { count: item.summary.proposedCount }),
        subtitle: dots(item.summary.studentName, item.summary.caseCode),
      };
    case "case":
      return {
        icon: "checkCircleOutline",
        title: t("{{caseCode}} is ready to confirm", {
          caseCode: item.summary.caseCode,
        }),
        subtitle: item.summary.studentName,
      };
  }
}

/** With `selection`, a tap ticks the row rather than opening it. */
export default memo(function QueueRow({
  item,
  selection,
}: {
  item: QueueItem;
  selection?: { checked: boolean; toggle(): void };
}): ReactElement {
  const [{ zone }, now] = [useViewer(), useNow()];
  const row = {
    ...describe(item, zone),
    trailing: (
      <Words size="tiny" tone="mutedOnCard">
        {waitedFor(item.since, now)}
      </Words>
    ),
  };
  return selection ? (
    <Row
      {...row}
      choice={{ role: "checkbox", checked: selection.checked }}
      onPress={selection.toggle}
    />
  ) : (
    <LinkRow {...row} to={item.to} />
  );
});
