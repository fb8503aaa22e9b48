import type { PortfolioEntry } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import IconAction from "../../components/buttons/IconAction";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import ButtonRow from "../../components/layout/ButtonRow";
import AddPhotoButton from "../../components/photos/AddPhotoButton";
import Words from "../../components/text/Words";
import { usePanes } from "../../routes/panes";
import { useUploads } from "../../services/photos/uploads";
import { t } from "../../translations/i18n";
import EntryPane from "./EntryPane";

/** A submitted entry takes no more photos, so those on their way hold it back too. */
function whyNotReady(
  { body, competency }: PortfolioEntry,
  uploading: boolean,
): string | undefined {
  if (!body && !competency)
    return t("Add a reflection and a competency before you submit.");
  if (!body) return t("Add a reflection before you submit.");
  if (!competency) return t("Add a competency before you submit.");
  return uploading
    ? t("You can submit once each photo is added or discarded.")
    : undefined;
}

export default function DraftPane({
  draft,
}: {
  draft: PortfolioEntry;
}): ReactElement {
  const { id } = draft;
  const { open, back } = usePanes();
  const [asking, setAsking] = useState<"submit" | "delete">();
  const uploading = useUploads(({ uploads }) =>
    uploads.some(({ owner }) => owner.id === id),
  );
  const obstacle = whyNotReady(draft, uploading);
  const close = (): void => setAsking(undefined);
  return (
    <EntryPane
      entry={draft}
      actions={
        <IconAction
          icon="trashCanOutline"
          label={t("Delete draft")}
          onPress={() => setAsking("delete")}
        />
      }
      belowPhotos={<AddPhotoButton owner={{ type: "portfolio", id }} />}
      footer={
        <>
          {obstacle ? (
            <Words size="small" tone="muted">
              {obstacle}
            </Words>
          ) : null}
          <ButtonRow>
            <ActionButton
              grow
              kind="outline"
              label={t("Edit")}
              onPress={() =>
                open({ name: "EditPortfolioEntry", params: { id } })
              }
            />
            <ActionButton
              grow
              label={t("Submit for review")}
              disabled={Boolean(obstacle)}
              onPress={() => setAsking("submit")}
            />
          </ButtonRow>
        </>
      }
    >
      {asking === "submit" && (
        <ConfirmSheet
          title={t("Submit this entry?")}
          text={t(
            "Your school's preceptors can then read it, and you can no longer change it.",
          )}
          confirm={t("Submit")}
          done={t("Sent for review")}
          endpoint="submitPortfolioEntry"
          call={() => ({ id })}
          onClose={close}
        />
      )}
      {asking === "delete" && (
        <ConfirmSheet
          title={t("Delete this draft?")}
          text={t("It is deleted for good, with its photos.")}
          confirm={t("Delete")}
          done={t("Draft deleted")}
          endpoint="deletePortfolioEntry"
          call={() => ({ id })}
          onDone={back}
          onClose={close}
        />
      )}
    </EntryPane>
  );
}
