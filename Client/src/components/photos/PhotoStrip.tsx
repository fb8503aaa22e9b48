import type { Attachment } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { Image, Pressable, View } from "react-native";
import { usePicture } from "../../services/api/usePicture";
import { t } from "../../translations/i18n";
import Icon from "../icons/Icon";
import Words from "../text/Words";
import PhotoViewer from "./PhotoViewer";

function Thumbnail({
  photo,
  label,
  onPress,
}: {
  photo: Attachment;
  label: string;
  onPress(): void;
}): ReactElement {
  const uri = usePicture("getThumbnail", photo.id).data;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="w-[104px] gap-1 active:opacity-60"
    >
      <View className="h-[78px] items-center justify-center overflow-hidden rounded-small bg-line">
        {uri ? (
          <Image
            source={{ uri }}
            alt=""
            style={{ width: "100%", height: "100%" }}
          />
        ) : (
          <Icon name="imageOutline" />
        )}
      </View>
      {photo.caption ? (
        <Words size="tiny" tone="muted" numberOfLines={2}>
          {photo.caption}
        </Words>
      ) : null}
    </Pressable>
  );
}

export default function PhotoStrip({
  photos,
}: {
  photos: Attachment[];
}): ReactElement | null {
  const [openId, setOpenId] = useState<string>();
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          label={[t("Photo {{number}}", { number: index + 1 }), photo.caption]
            .filter(Boolean)
            .join(": ")}
          onPress={() => setOpenId(photo.id)}
        />
      ))}
      <PhotoViewer photos={photos} openId={openId} onOpen={setOpenId} />
    </View>
  );
}
