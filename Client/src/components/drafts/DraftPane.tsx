import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { useFinish } from "../../routes/panes";
import { announceFailure } from "../../services/announcements";
import type { DraftKind } from "../../services/drafts/draft";
import { whatIsMissing } from "../../services/drafts/draftServer";
import { ownDrafts } from "../../services/drafts/useDrafts";
import { useOffline } from "../../services/offline/connection";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import IconAction from "../buttons/IconAction";
import QuestionSheet from "../dialogs/QuestionSheet";
import SubmitBar from "../forms/SubmitBar";
import type { Submittable } from "../forms/useApiForm";
import Pane from "../layout/Pane";
import Callout from "../states/Callout";
import Words from "../text/Words";
import DraftChip from "./DraftChip";
import DraftTrouble from "./DraftTrouble";
import type { DraftEditing } from "./useDraftForm";

interface Props {
  title: string;
  subtitle?: string;
  form: Submittable & DraftEditing<DraftKind>;
  submitLabel: string;
  reason?: string;
  /** Asked before a submission that cannot be undone, unless the form is about to be refused. */
  question?: { title: string; text: string; applies(): boolean };
  children: ReactNode;
}

/** An editor that is saved as it is typed, so leaving it needs no question. */
export default function DraftPane({
  form,
  submitLabel,
  reason,
  question,
  children,
  ...heading
}: Props): ReactElement {
  const { draft } = form;
  const [asking, setAsking] = useState<"submit" | "delete">();
  const [saved, deleted, offline] = [
    useFinish(t("Draft saved")),
    useFinish(t("Draft deleted")),
    useOffline(),
  ];
  const obstacle = offline
    ? t("You are offline. You can submit once you are back online.")
    : draft?.rivals[0] && t("Choose what to keep before you submit.");
  const close = (): void => setAsking(undefined);

  function submit(): void {
    close();
    form.submit();
  }

  function discard(id: string): void {
    deleted();
    ownDrafts().outbox.discard(id).catch(announceFailure);
  }

  return (
    <Pane
      {...heading}
      chip={draft && <DraftChip draft={draft} />}
      actions={
        draft && (
          <IconAction
            icon="trashCanOutline"
            label={t("Delete draft")}
            onPress={() => setAsking("delete")}
          />
        )
      }
      footer={
        <>
          {obstacle && (
            <Words size="small" tone="muted">
              {obstacle}
            </Words>
          )}
          <SubmitBar
            form={{
              ...form,
              submit: () =>
                question?.applies() ? setAsking("submit") : submit(),
            }}
            label={submitLabel}
            reason={reason}
            needsServer={false}
            disabled={Boolean(obstacle)}
            beside={
              <ActionButton
                grow
                kind="outline"
                label={t("Save draft")}
                disabled={form.pending || !draft || draft.unsafe}
                onPress={() => saved()}
              />
            }
          />
        </>
      }
    >
      <View className="gap-4">
        {form.ended && (
          <Callout
            kind="warning"
            text={t("This is no longer a draft: it was submitted or deleted.")}
          />
        )}
        {draft && <DraftTrouble draft={draft} />}
        {children}
        <Words size="small" tone="muted">
          {(draft && whatIsMissing(draft)) ??
            t("Saved as you type. Only you see a draft.")}
        </Words>
      </View>
      {asking === "submit" && question && (
        <QuestionSheet
          title={question.title}
          text={question.text}
          confirm={t("Submit now")}
          onConfirm={submit}
          onClose={close}
        />
      )}
      {asking === "delete" && draft && (
        <QuestionSheet
          title={t("Delete this draft?")}
          text={t("It is deleted for good, on all your devices.")}
          confirm={t("Delete")}
          onConfirm={() => discard(draft.id)}
          onClose={close}
        />
      )}
    </Pane>
  );
}
