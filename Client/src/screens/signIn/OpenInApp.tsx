import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import { phoneLinkTo } from "../../services/links/phoneLink";
import { t } from "../../translations/i18n";

/** Mail holds https links, which open the web app. This hands the page on. */
export default function OpenInApp(): ReactElement | null {
  if (Platform.OS !== "web") return null;
  return (
    <ActionButton
      kind="outline"
      label={t("Open in the phone app")}
      onPress={() => void openURL(phoneLinkTo(location))}
    />
  );
}
