import type { ReactElement } from "react";
import type { ShownDraft } from "../../services/drafts/useDrafts";
import RowGroup from "../cards/RowGroup";
import DraftRow from "./DraftRow";

/** Latest first, and nothing at all if there are none. */
export default function DraftGroup({
  title,
  drafts,
}: {
  title?: string;
  drafts: ShownDraft[];
}): ReactElement {
  return (
    <RowGroup title={title}>
      {[...drafts].reverse().map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </RowGroup>
  );
}
