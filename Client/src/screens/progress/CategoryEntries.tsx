import type { ReactElement } from "react";
import PagedRows from "../../components/cards/PagedRows";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import EntryRow from "../../components/entries/EntryRow";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import type { ScreenProps } from "../../routes/screenMap";
import { usePagedList, useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function CategoryEntries({
  params: { id, category },
}: ScreenProps<"CategoryEntries">): ReactElement {
  const { role } = useViewer();
  const imported =
    useRead("getProgress", { id }).data?.imported.filter(
      (credit) => credit.category === category,
    ) ?? [];
  return (
    <Pane
      fixed
      title={category}
      subtitle={
        role === "preceptor"
          ? t("Only the entries that you supervise or signed.")
          : undefined
      }
    >
      <RowGroup>
        {imported.map(({ source, count }) => (
          <Row
            key={source}
            title={source}
            subtitle={t("procedures", { count })}
            trailing={<StatusChip status="closed" label={t("Imported")} />}
          />
        ))}
      </RowGroup>
      <PagedRows
        reading={usePagedList("listEntries", { studentId: id, category })}
        row={(entry) => <EntryRow entry={entry} />}
        empty={
          <Placeholder
            icon="clipboardTextOutline"
            title={t("No entries in this category")}
          />
        }
      />
    </Pane>
  );
}
