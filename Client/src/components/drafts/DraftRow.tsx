import type { ReactElement } from "react";
import { whatIsMissing } from "../../services/drafts/draftServer";
import type { ShownDraft } from "../../services/drafts/useDrafts";
import LinkRow from "../cards/LinkRow";
import { describeDraft } from "./describeDraft";
import DraftChip from "./DraftChip";

const EXCERPT = /^.{0,60}/u;

export default function DraftRow({
  draft,
}: {
  draft: ShownDraft;
}): ReactElement {
  const { title, facts, text, to } = describeDraft(draft);
  const whole = text.trim();
  const excerpt = EXCERPT.exec(whole)?.[0] ?? "";
  return (
    <LinkRow
      title={title}
      subtitle={
        whatIsMissing(draft) ??
        (excerpt === whole ? whole || facts : `${excerpt}…`)
      }
      trailing={<DraftChip draft={draft} />}
      to={to}
    />
  );
}
