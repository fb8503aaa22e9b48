import { type Attachment, formatMoment } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useViewer } from "../../provider/viewer";
import { usePicture } from "../../services/api/usePicture";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import ConfirmSheet from "../dialogs/ConfirmSheet";
import Overlay from "../dialogs/Overlay";
import Loaded from "../states/Loaded";
import Words from "../text/Words";
import ZoomableImage from "./ZoomableImage";

function Picture({ photo }: { photo: Attachment }): ReactElement {
  const [full, small] = [
    usePicture("getPicture", photo.id),
    usePicture("getThumbnail", photo.id),
  ];
  // Offline, the device has only the thumbnail.
  return (
    <Loaded
      reading={{
        ...full,
        data: full.data ?? (full.error ? small.data : undefined),
      }}
    >
      {(uri) => <ZoomableImage uri={uri} label={photo.caption ?? t("Photo")} />}
    </Loaded>
  );
}

export default function PhotoViewer({
  photos,
  openId,
  onOpen,
}: {
  photos: Attachment[];
  openId?: string;
  onOpen(id?: string): void;
}): ReactElement | null {
  const [{ zone }, { top, bottom, left, right }] = [
    useViewer(),
    useSafeAreaInsets(),
  ];
  const [removing, setRemoving] = useState<string>();
  const index = photos.findIndex(({ id }) => id === openId);
  const photo = photos[index];
  if (!photo) return null;
  return (
    <Overlay label={t("Photo")} onClose={() => onOpen()}>
      <GestureHandlerRootView>
        <View
          className="flex-1 bg-page"
          style={{
            paddingTop: top,
            paddingBottom: bottom,
            paddingLeft: left,
            paddingRight: right,
          }}
        >
          {/* On a phone the caption goes under the buttons. */}
          <View className="flex-row flex-wrap-reverse items-center justify-end py-2 pl-4 pr-1">
            <View className="shrink grow basis-[280px] pr-3">
              <Words size="strong">
                {photo.caption ?? t("Photo {{number}}", { number: index + 1 })}
              </Words>
              <Words size="tiny" tone="muted">
                {dots(photo.uploaderName, formatMoment(photo.createdAt, zone))}
              </Words>
            </View>
            <View className="flex-row">
              {photo.removable && (
                <IconAction
                  icon="trashCanOutline"
                  label={t("Remove photo")}
                  onPress={() => setRemoving(photo.id)}
                />
              )}
              <IconAction
                icon="chevronLeft"
                label={t("Previous photo")}
                disabled={index === 0}
                onPress={() => onOpen(photos[index - 1]?.id)}
              />
              <IconAction
                icon="chevronRight"
                label={t("Next photo")}
                disabled={index === photos.length - 1}
                onPress={() => onOpen(photos[index + 1]?.id)}
              />
              <IconAction
                icon="close"
                label={t("Close")}
                onPress={() => onOpen()}
              />
            </View>
          </View>
          <Picture key={photo.id} photo={photo} />
        </View>
        {removing === photo.id && (
          <ConfirmSheet
            title={t("Remove this photo?")}
            text={[
              photo.entryId &&
                t("It belongs to an entry, which may already be signed."),
              t("It is deleted for good."),
              photo.ownerType === "case" &&
                t("The case's timeline records who removed it."),
            ]
              .filter(Boolean)
              .join(" ")}
            confirm={t("Remove")}
            done={t("Photo removed")}
            endpoint="removeAttachment"
            call={() => ({ id: photo.id })}
            onClose={() => setRemoving(undefined)}
          />
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
}
