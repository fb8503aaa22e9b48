import type { ReactElement } from "react";
import { usePanes } from "../../routes/panes";
import { announceFailure } from "../../services/announcements";
import { refusalOf } from "../../services/drafts/draft";
import { ownDrafts, type ShownDraft } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Callout from "../states/Callout";
import Conflict from "./Conflict";
import { describeDraft } from "./describeDraft";

/** Why a draft needs attention, and the way on. */
export default function DraftTrouble({
  draft,
}: {
  draft: ShownDraft;
}): ReactElement {
  const { finish } = usePanes();
  const [refusal, [rival]] = [refusalOf(draft), draft.rivals];
  const saveAsNew = (): void =>
    void ownDrafts()
      .outbox.saveAsNew(draft.id)
      .then(
        (id) => finish(describeDraft({ ...draft, id }).to),
        announceFailure,
      );
  return (
    <>
      {draft.unsafe && (
        <Callout
          kind="error"
          text={t(
            "This device has no room to save the draft. Free some space, or keep the app open until the draft has synced.",
          )}
        />
      )}
      {rival && <Conflict draft={draft} rival={rival} />}
      {draft.gone && (
        <Callout
          kind="error"
          text={t(
            "This draft was submitted or deleted somewhere else. What you wrote here is only on this device.",
          )}
        >
          <ActionButton
            kind="outline"
            label={t("Save as a new draft")}
            onPress={saveAsNew}
          />
        </Callout>
      )}
      {refusal ? (
        <Callout
          kind="error"
          text={t(
            "The server did not take this draft, so it stays on this device. {{refusal}}",
            { refusal },
          )}
        >
          <ActionButton
            needsServer
            kind="outline"
            label={t("Try again")}
            onPress={() =>
              void ownDrafts().outbox.tryAgain(draft.id).catch(announceFailure)
            }
          />
        </Callout>
      ) : null}
    </>
  );
}
