import { type ReactElement, useState } from "react";
import type { PickedPhoto } from "../../services/photos/pickPhotos";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Sheet from "../dialogs/Sheet";
import PhotoPicker from "./PhotoPicker";

export default function AddPhotoButton({
  onAdd,
  needsServer,
}: {
  onAdd(photos: PickedPhoto[]): void;
  /** The photos are uploaded at once, rather than kept with a draft. */
  needsServer?: boolean;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const add = (): void => {
    onAdd(photos);
    setPhotos([]);
    setOpen(false);
  };
  return (
    <>
      <ActionButton
        kind="outline"
        icon="cameraOutline"
        label={t("Add photo")}
        needsServer={needsServer}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t("Add photo")}
          onClose={() => setOpen(false)}
          footer={
            photos.length > 0 && (
              <ActionButton
                label={t("addPhotos", { count: photos.length })}
                needsServer={needsServer}
                onPress={add}
              />
            )
          }
        >
          <PhotoPicker photos={photos} onChange={setPhotos} />
        </Sheet>
      )}
    </>
  );
}
