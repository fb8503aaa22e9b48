import { fromByteArray } from "base64-js";
import { type ReactElement, useEffect, useState } from "react";
import { Image, View } from "react-native";
import { announceFailure } from "../../services/announcements";
import type { QueuedPhoto } from "../../services/drafts/draft";
import { ownDrafts } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import Words from "../text/Words";

/** A photo that only this device has. */
export default function QueuedPhotoRow({
  draftId,
  photo: { key, name, caption, refusal },
}: {
  draftId: string;
  photo: QueuedPhoto;
}): ReactElement {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    ownDrafts()
      .outbox.shelf.getPhoto(key)
      .then(
        (bytes) =>
          setUri(bytes && `data:image/jpeg;base64,${fromByteArray(bytes)}`),
        announceFailure,
      );
  }, [key]);
  return (
    <View className="flex-row items-center gap-3">
      <View className="size-14 overflow-hidden rounded-small bg-line">
        {uri ? (
          <Image
            source={{ uri }}
            alt=""
            resizeMethod="resize"
            style={{ flex: 1 }}
          />
        ) : null}
      </View>
      <View className="flex-1">
        <Words numberOfLines={1}>{caption || name}</Words>
        <Words
          size="small"
          tone={refusal ? "accent" : "muted"}
          role={refusal ? "alert" : undefined}
        >
          {refusal ?? t("On this device, waiting to sync")}
        </Words>
      </View>
      <IconAction
        icon="close"
        label={t("Leave out {{name}}", { name: caption || name })}
        onPress={() =>
          void ownDrafts()
            .outbox.leaveOutPhoto(draftId, key)
            .catch(announceFailure)
        }
      />
    </View>
  );
}
