import type { Home } from "@chairtime/contract";
import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import EntryRow from "../../components/entries/EntryRow";
import { t } from "../../translations/i18n";
import CaseRow from "../cases/CaseRow";

export default function StudentWaiting({
  home: { entries, proposals, cases },
}: {
  home: Home;
}): ReactElement {
  return (
    <>
      <RowGroup title={t("Returned to you")}>
        {entries.items.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {proposals.items.map(({ id, caseCode }) => (
          <LinkRow
            key={id}
            title={t("Proposed step")}
            subtitle={caseCode}
            trailing={<StatusChip status="returned" />}
            to={{ name: "Case", params: { id } }}
          />
        ))}
      </RowGroup>
      <RowGroup title={t("Handed to you")}>
        {cases.items.map((summary) => (
          <CaseRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </>
  );
}
