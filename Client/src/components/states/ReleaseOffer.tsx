import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOW } from "../../provider/theme";
import {
  startNewRelease,
  watchReleases,
} from "../../services/releases/releases";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import IconAction from "../buttons/IconAction";
import Words from "../text/Words";

/** Floats over the title, so that nothing moves under a finger and typing goes on. */
export default function ReleaseOffer(): ReactElement | null {
  const [ready, setReady] = useState(false);
  const { top } = useSafeAreaInsets();
  useEffect(() => watchReleases(() => setReady(true)), []);
  if (!ready) return null;
  return (
    <View
      role="status"
      className="absolute flex-row items-center self-center rounded-medium border border-line bg-pane pl-4"
      style={[SHADOW, { top: top + 6 }]}
    >
      <Words>{t("A new version is ready.")}</Words>
      <ActionButton kind="link" label={t("Update")} onPress={startNewRelease} />
      <IconAction
        icon="close"
        label={t("Later")}
        onPress={() => setReady(false)}
      />
    </View>
  );
}
