import type { EntrySummary } from "@chairtime/contract";
import type { ReactElement } from "react";
import StatusChip from "../cards/StatusChip";

export default function EntryChip({
  entry,
}: {
  entry: EntrySummary;
}): ReactElement {
  return <StatusChip status={entry.withdrawn ? "withdrawn" : entry.status} />;
}
