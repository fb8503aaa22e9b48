import { type ReactElement, useMemo, useState } from "react";
import { useApproveMany } from "../../components/booking/useApproveMany";
import ActionButton from "../../components/buttons/ActionButton";
import PagedRows from "../../components/cards/PagedRows";
import ButtonRow from "../../components/layout/ButtonRow";
import Page from "../../components/layout/Page";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import Words from "../../components/text/Words";
import { usePanes } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import { queueCount, queueItems } from "./queueItems";
import QueueRow from "./QueueRow";
import { useNextItem } from "./useNextItem";

export default function Queue(): ReactElement {
  const Frame = usePanes().side === "list" ? Page : Pane;
  const queue = useRead("getQueue", {}, { polled: true });
  const items = useMemo(
    () => queue.data && queueItems(queue.data),
    [queue.data],
  );
  const requests = queue.data?.requests.items ?? [];
  const [ticked, setTicked] = useState<string[]>();
  const chosen = requests.filter(({ id }) => ticked?.includes(id));
  const { approve, pending, sheet } = useApproveMany();
  const unlisted =
    queue.data && items ? queueCount(queue.data) - items.length : 0;
  useNextItem(items);

  const toggle = (id: string): void =>
    setTicked(
      ticked?.includes(id)
        ? ticked.filter((each) => each !== id)
        : [...(ticked ?? []), id],
    );
  const approveChosen = (): void => {
    approve(chosen);
    setTicked(undefined);
  };

  return (
    <Frame
      fixed
      title={t("Queue")}
      actions={
        (ticked || requests.length > 1) && (
          <ActionButton
            kind="link"
            label={ticked ? t("Done") : t("Select requests")}
            busy={pending}
            onPress={() => setTicked(ticked ? undefined : [])}
          />
        )
      }
    >
      <PagedRows
        reading={{
          ...queue,
          data: ticked
            ? items?.filter(({ kind }) => kind === "request")
            : items,
        }}
        row={(item) => (
          <QueueRow
            item={item}
            selection={
              ticked && {
                checked: ticked.includes(item.id),
                toggle: () => toggle(item.id),
              }
            }
          />
        )}
        empty={
          <Placeholder
            icon="checkCircleOutline"
            title={t("Nothing waits for you")}
          />
        }
      />
      {unlisted > 0 && (
        <Words size="small" tone="muted">
          {t("{{unlisted}} newer items appear as you decide these.", {
            unlisted,
          })}
        </Words>
      )}
      {ticked && (
        <ButtonRow>
          <ActionButton
            grow
            kind="outline"
            label={t("Select all")}
            onPress={() => setTicked(requests.map(({ id }) => id))}
          />
          <ActionButton
            grow
            kind="approve"
            icon="check"
            label={t("Approve {{number}}", { number: chosen.length })}
            needsServer
            disabled={chosen.length === 0}
            onPress={approveChosen}
          />
        </ButtonRow>
      )}
      {sheet}
    </Frame>
  );
}
