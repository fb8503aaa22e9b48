import type { EntrySummary } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useViewer } from "../../provider/viewer";
import { dayOf, dots } from "../../services/wording";
import LinkRow from "../cards/LinkRow";
import EntryChip from "./EntryChip";

export default function EntryRow({
  entry,
}: {
  entry: EntrySummary;
}): ReactElement {
  const { user, zone } = useViewer();
  return (
    <LinkRow
      title={entry.description}
      subtitle={dots(
        entry.studentId !== user.id && entry.studentName,
        entry.caseCode,
        dayOf(entry.performedAt, zone),
      )}
      trailing={<EntryChip entry={entry} />}
      to={{ name: "Entry", params: { id: entry.id } }}
    />
  );
}
