import { type ReactElement, useState } from "react";
import type { PickedPhoto } from "../../services/photos/pickPhotos";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Sheet from "../dialogs/Sheet";
import PhotoPicker from "./PhotoPicker";

export default function AddPhotoButton({
  onAdd,
}: {
  onAdd(photos: PickedPhoto[]): void;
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
