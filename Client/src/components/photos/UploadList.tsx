import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useColors } from "../../provider/theme";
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
  const { underWay } = useColors();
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
                  needsServer
                  label={t("Try again")}
                  onPress={() => retryUpload(key)}
                />
              )}
            </ButtonRow>
          </Callout>
        ) : (
          <View
            key={key}
            accessible
            role="progressbar"
            aria-label={t("Uploading {{name}}", { name })}
            aria-valuenow={Math.round(100 * share)}
            className="gap-1"
          >
            <Words size="small" tone="muted" numberOfLines={1}>
              {t("Uploading {{name}}", { name })}
            </Words>
            {/* Paper's own bar gives a browser no value to read out. */}
            <View aria-hidden className="h-2">
              <ProgressBar
                progress={share}
                color={underWay}
                style={{ height: 8, borderRadius: 4 }}
              />
            </View>
          </View>
        ),
      )}
    </>
  );
}
