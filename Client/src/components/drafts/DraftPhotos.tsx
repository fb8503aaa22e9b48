import type { ReactElement } from "react";
import { announceFailure } from "../../services/announcements";
import type { DraftKind } from "../../services/drafts/draft";
import { ownDrafts } from "../../services/drafts/useDrafts";
import { takeBytes } from "../../services/files/fileBytes";
import type { PickedPhoto } from "../../services/photos/pickPhotos";
import AddPhotoButton from "../photos/AddPhotoButton";
import PhotoStrip from "../photos/PhotoStrip";
import QueuedPhotoRow from "./QueuedPhotoRow";
import type { DraftEditing } from "./useDraftForm";

export default function DraftPhotos({
  form: { draft, keep },
}: {
  form: DraftEditing<DraftKind>;
}): ReactElement {
  async function add(picked: PickedPhoto[]): Promise<void> {
    const [{ outbox }, id] = [ownDrafts(), await keep()];
    for (const { key, caption, file } of picked)
      await outbox.addPhoto(
        id,
        { key, caption, name: file.name },
        await takeBytes(file.uri),
      );
  }
  return (
    <>
      <PhotoStrip photos={draft?.attachments ?? []} />
      {draft?.photos.map((photo) => (
        <QueuedPhotoRow key={photo.key} draftId={draft.id} photo={photo} />
      ))}
      <AddPhotoButton
        onAdd={(picked) => void add(picked).catch(announceFailure)}
      />
    </>
  );
}
