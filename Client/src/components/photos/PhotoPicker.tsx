import { type ReactElement, useEffect, useState } from "react";
import { Image, View } from "react-native";
import {
  HOW_TO_ALLOW,
  isPhotoAccessDenied,
  showSettings,
} from "../../services/photos/photoAccess";
import { type PickedPhoto, pickPhotos } from "../../services/photos/pickPhotos";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import IconAction from "../buttons/IconAction";
import InputBox from "../forms/InputBox";
import ButtonRow from "../layout/ButtonRow";
import Callout from "../states/Callout";
import Words from "../text/Words";

/** Takes or chooses photos and their captions. Sending them is the caller's step. */
export default function PhotoPicker({
  photos,
  onChange,
}: {
  photos: PickedPhoto[];
  onChange(photos: PickedPhoto[]): void;
}): ReactElement {
  const [denied, setDenied] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);
  useEffect(() => void isPhotoAccessDenied().then(setDenied), []);

  function pick(source: "camera" | "library"): void {
    setRefusals([]);
    pickPhotos(source).then(
      (picked) => {
        if (picked === "denied") return setDenied(true);
        // The camera worked, so it has been allowed since.
        if (source === "camera" && picked.photos.length > 0) setDenied(false);
        setRefusals(picked.refusals);
        onChange([...photos, ...picked.photos]);
      },
      () =>
        setRefusals([
          t("That could not be opened as a photo. Use a JPEG or PNG."),
        ]),
    );
  }

  return (
    <View className="gap-3">
      {denied && (
        <Callout kind="warning" text={HOW_TO_ALLOW}>
          {showSettings && (
            <ActionButton
              kind="outline"
              label={t("Open Settings")}
              onPress={() => void showSettings?.()}
            />
          )}
        </Callout>
      )}
      {refusals.length > 0 && (
        <Callout kind="error" text={refusals.join("\n")} />
      )}
      {photos.map((photo, index) => (
        <View key={photo.key} className="flex-row items-center gap-2">
          <View className="size-14 overflow-hidden rounded-small bg-line">
            <Image
              source={{ uri: photo.file.uri }}
              alt={photo.file.name}
              style={{ flex: 1 }}
            />
          </View>
          <View className="flex-1">
            <InputBox
              aria-label={t("Caption of photo {{number}}", {
                number: index + 1,
              })}
              placeholder={t("Add a caption")}
              maxLength={200}
              value={photo.caption}
              onChangeText={(caption) =>
                onChange(
                  photos.map((each) =>
                    each === photo ? { ...photo, caption } : each,
                  ),
                )
              }
            />
          </View>
          <IconAction
            icon="close"
            label={t("Leave out photo {{number}}", { number: index + 1 })}
            onPress={() => onChange(photos.filter((each) => each !== photo))}
          />
        </View>
      ))}
      <ButtonRow>
        <ActionButton
          grow
          kind="outline"
          icon="cameraOutline"
          label={t("Camera")}
          onPress={() => pick("camera")}
        />
        <ActionButton
          grow
          kind="outline"
          icon="imageOutline"
          label={t("Library")}
          onPress={() => pick("library")}
        />
      </ButtonRow>
      <Words size="tiny" tone="muted">
        {t(
          "Keep the patient's name and face out of the picture and its caption.",
        )}
      </Words>
    </View>
  );
}
