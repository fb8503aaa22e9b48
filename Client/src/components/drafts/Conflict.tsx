import type { ReactElement } from "react";
import { announceFailure } from "../../services/announcements";
import type { Draft } from "../../services/drafts/draft";
import { joined } from "../../services/drafts/draftText";
import { ownDrafts } from "../../services/drafts/useDrafts";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Panel from "../cards/Panel";
import Columns from "../layout/Columns";
import Callout from "../states/Callout";
import Words from "../text/Words";
import { describeDraft } from "./describeDraft";

type Values = Draft["values"];

/** Shows both texts, and lets their author choose. */
export default function Conflict({
  draft,
  rival,
}: {
  draft: Draft;
  rival: Values;
}): ReactElement {
  const settle = (choose: (mine: Values, theirs: Values) => Values): void =>
    void ownDrafts().outbox.settle(draft.id, choose).catch(announceFailure);

  function side(
    heading: string,
    values: Values,
    label: string,
    choose: typeof joined,
  ): ReactElement {
    const { title, facts, text } = describeDraft({ ...draft, values });
    return (
      <Panel>
        <Words size="strong">{heading}</Words>
        <Words size="small" tone="mutedOnCard">
          {dots(title, facts)}
        </Words>
        <Words selectable>{text || t("Nothing written.")}</Words>
        <ActionButton
          kind="outline"
          label={label}
          onPress={() => settle(choose)}
        />
      </Panel>
    );
  }

  return (
    <Callout
      kind="error"
      text={t(
        "This draft was also changed somewhere else. Choose what to keep.",
      )}
    >
      <ActionButton label={t("Keep both")} onPress={() => settle(joined)} />
      <Words size="small" tone="muted">
        {t(
          "Keeping both joins the texts. Where another field differs, it takes what was written here.",
        )}
      </Words>
      <Columns least={240}>
        {side(
          t("Written here"),
          draft.values,
          t("Keep only this"),
          (mine) => mine,
        )}
        {side(
          t("Written elsewhere"),
          rival,
          t("Keep only that"),
          (_, theirs) => theirs,
        )}
      </Columns>
    </Callout>
  );
}
