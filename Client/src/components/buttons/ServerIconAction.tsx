import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { useOffline } from "../../services/offline/connection";
import { t } from "../../translations/i18n";
import Words from "../text/Words";
import IconAction from "./IconAction";

/** An icon whose tap goes straight to the server. Offline it is disabled, beside the reason. */
export default function ServerIconAction({
  disabled,
  ...action
}: ComponentProps<typeof IconAction>): ReactElement {
  const offline = useOffline();
  return (
    <View className="flex-row items-center">
      {offline && (
        <Words size="tiny" tone="mutedOnCard" className="text-right">
          {t("Needs a\nconnection")}
        </Words>
      )}
      <IconAction {...action} disabled={disabled || offline} />
    </View>
  );
}
