import type { ReactElement } from "react";
import { View } from "react-native";
import {
  discardUpload,
  retryUpload,
  useUploads,
} from "../../services/photos/uploads";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import ButtonRow from "../layout/ButtonRow";
import Callout from "../states/Callout";
import Words from "../text/Words";

/** The photos that are on their way, or failed to get there. Without `ownerId`, all of them. */
export default function UploadList({
  ownerId,
}: {
  ownerId?: string;
}): ReactElement {
  const uploads = useUploads((state) => state.uploads).filter(
    (upload) => !ownerId || upload.caseId === ownerId,
  );
  return (
    <>
      {uploads.map(({ key, file: { name }, share, failure, hopeless }) =>
        failure ? (
          <Callout
            key={key}
            kind="error"
            text={t("{{name}} was not added. {{failure}}", { name, failure })}
          >
            <ButtonRow>
              <ActionButton
                grow
                kind="outline"
                label={t("Discard")}
                onPress={() => discardUpload(key)}
              />
              {!hopeless && (
                <ActionButton
                  grow
                  label={t("Try again")}
                  onPress={() => retryUpload(key)}
                />
              )}
            </ButtonRow>
          </Callout>
        ) : (
          <View
            key={key}
            role="progressbar"
            aria-label={t("Uploading {{name}}", { name })}
            aria-valuenow={Math.round(100 * share)}
            className="gap-1"
          >
            <Words size="small" tone="muted" numberOfLines={1}>
              {t("Uploading {{name}}", { name })}
            </Words>
            <View className="h-2 overflow-hidden rounded-full bg-line">
              <View
                className="h-2 bg-underWay"
                style={{ width: `${100 * share}%` }}
              />
            </View>
          </View>
        ),
      )}
    </>
  );
}
