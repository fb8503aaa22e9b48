import type { ReactElement } from "react";
import { type ShownDraft, standingOf } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";
import StatusChip from "../cards/StatusChip";

const CHIPS = {
  attention: { status: "returned", label: t("Needs attention") },
  waiting: { status: "pending", label: t("On this device") },
  synced: { status: "draft", label: t("Draft synced") },
} as const;

export default function DraftChip({
  draft,
}: {
  draft: ShownDraft;
}): ReactElement {
  return <StatusChip {...CHIPS[standingOf(draft)]} />;
}
