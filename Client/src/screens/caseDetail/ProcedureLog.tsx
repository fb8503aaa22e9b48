import type {
  CaseDetail,
  ProcedureEntry,
  ProgressNote,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import EntryRow from "../../components/entries/EntryRow";
import { useViewer } from "../../provider/viewer";
import { dayOf, dots, workName } from "../../services/wording";
import { t } from "../../translations/i18n";

/** Entries and progress notes together, latest first. */
export default function ProcedureLog({
  detail: { procedureEntries, progressNotes, planSteps },
}: {
  detail: CaseDetail;
}): ReactElement {
  const { zone } = useViewer();
  const records: (ProcedureEntry | ProgressNote)[] = [
    ...procedureEntries,
    ...progressNotes,
  ].sort((one, other) => other.performedAt.localeCompare(one.performedAt));
  return (
    <RowGroup title={t("Procedure log")}>
      {records.map((record) => {
        if ("status" in record)
          return <EntryRow key={record.id} entry={record} inCase />;
        const step = planSteps.find(({ id }) => id === record.planStepId);
        return (
          <Row
            key={record.id}
            title={dots(t("Progress note"), step && workName(step))}
            subtitle={`${dots(record.studentName, dayOf(record.performedAt, zone))}\n${record.notes}`}
          />
        );
      })}
      {records.length === 0 && (
        <Row icon="clipboardTextOutline" title={t("Nothing logged yet")} />
      )}
    </RowGroup>
  );
}
