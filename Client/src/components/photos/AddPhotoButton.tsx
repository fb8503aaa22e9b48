import { type ReactElement, useState } from "react";
import type { PhotoTarget } from "../../services/photos/photoOwner";
import type { PickedPhoto } from "../../services/photos/pickPhotos";
import { startUploads } from "../../services/photos/uploads";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Sheet from "../dialogs/Sheet";
import PhotoPicker from "./PhotoPicker";

export default function AddPhotoButton(target: PhotoTarget): ReactElement {
  const [open, setOpen] = useState(false);
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const upload = (): void => {
    startUploads(photos, target);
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
                label={t("uploadPhotos", { count: photos.length })}
                onPress={upload}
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
