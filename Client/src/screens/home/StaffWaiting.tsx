import {
  type Home,
  STUCK_ENTRY_DAYS,
  STUCK_REQUEST_HOURS,
} from "@chairtime/contract";
import { TabActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { t } from "../../translations/i18n";
import CaseRow from "../cases/CaseRow";
import { queueCount, queueItems } from "../queue/queueItems";
import QueueRow from "../queue/QueueRow";

const ROWS = 8;
const STUCK_ROWS = 3;
const NONE = { count: 0, items: [] };
const EMPTY_QUEUE = {
  requests: NONE,
  entries: NONE,
  portfolios: NONE,
  proposals: NONE,
  cases: NONE,
};

export default function StaffWaiting({ home }: { home: Home }): ReactElement {
  const isAdmin = useViewer().role === "admin";
  const [{ split, open }, navigation] = [usePanes(), useNavigation()];
  // Its own tab has room for the list beside each item.
  const openQueue = (): void =>
    split
      ? navigation.dispatch(TabActions.jumpTo("Queue"))
      : open({ name: "WholeQueue" });
  const count = queueCount(home);
  const stuckRequests = queueItems({
    ...EMPTY_QUEUE,
    requests: home.stuckRequests,
  }).slice(0, STUCK_ROWS);
  const stuckEntries = isAdmin
    ? queueItems({ ...EMPTY_QUEUE, entries: home.entries }).slice(0, STUCK_ROWS)
    : [];
  const shownAbove = [...stuckRequests, ...stuckEntries].map(({ id }) => id);
  const waiting = queueItems(home)
    .filter(({ id }) => !shownAbove.includes(id))
    .slice(0, ROWS);
  return (
    <>
      <RowGroup
        title={t("Undecided within {{hours}} hours of the session", {
          hours: STUCK_REQUEST_HOURS,
        })}
        aside={String(home.stuckRequests.count)}
      >
        {stuckRequests.map((item) => (
          <QueueRow key={item.id} item={item} />
        ))}
      </RowGroup>
      <RowGroup
        title={t("Unsigned for {{days}} days, or with no supervisor", {
          days: STUCK_ENTRY_DAYS,
        })}
        aside={String(home.entries.count)}
      >
        {stuckEntries.map((item) => (
          <QueueRow key={item.id} item={item} />
        ))}
      </RowGroup>
      <RowGroup
        title={t("Handovers not confirmed")}
        aside={String(home.stuckHandovers.count)}
      >
        {home.stuckHandovers.items.slice(0, STUCK_ROWS).map((summary) => (
          <CaseRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
      <RowGroup
        title={t("Waiting for you")}
        aside={count > 0 ? String(count) : undefined}
      >
        {waiting.map((item) => (
          <QueueRow key={item.id} item={item} />
        ))}
        {count === 0 ? (
          <Row icon="checkCircleOutline" title={t("Nothing waits for you")} />
        ) : (
          <Row title={t("The whole queue")} onPress={openQueue} />
        )}
      </RowGroup>
    </>
  );
}
