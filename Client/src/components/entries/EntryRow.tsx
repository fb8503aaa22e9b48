import type { EntrySummary } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useViewer } from "../../provider/viewer";
import { dayOf, dots, workName } from "../../services/wording";
import LinkRow from "../cards/LinkRow";
import EntryChip from "./EntryChip";

export default function EntryRow({
  entry,
  inCase,
}: {
  entry: EntrySummary;
  inCase?: boolean;
}): ReactElement {
  const { user, zone } = useViewer();
  return (
    <LinkRow
      title={workName(entry)}
      subtitle={dots(
        entry.studentId !== user.id && entry.studentName,
        !inCase && entry.caseCode,
        dayOf(entry.performedAt, zone),
      )}
      trailing={<EntryChip entry={entry} />}
      to={{ name: "Entry", params: { id: entry.id } }}
    />
  );
}
