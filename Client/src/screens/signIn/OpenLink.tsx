import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import OwnDeviceField from "../../components/forms/OwnDeviceField";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import Doorway from "../../components/layout/Doorway";
import { APP_SCHEME } from "../../routes/links";
import { beginSignIn } from "../../services/signIn";
import { OWN_DEVICE_BY_DEFAULT } from "../../services/storage/tokenVault";
import { t } from "../../translations/i18n";

/** The link is spent by a tap, so that a mail scanner that opens it does not use it up. */
export default function OpenLink({
  token,
  onDone,
}: {
  token: string;
  onDone(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "verifyMagicLink",
    defaults: { ownDevice: OWN_DEVICE_BY_DEFAULT },
    toCall: () => ({ body: { token } }),
    refreshes: false,
    async onSaved(signIn): Promise<void> {
      await beginSignIn(signIn, { ...form.getValues(), offerPassword: true });
      onDone();
    },
  });
  return (
    <Doorway title={t("Chairtime")} text={t("One tap to finish signing in.")}>
      <OwnDeviceField control={form.control} />
      <SubmitBar form={form} label={t("Sign in here")} />
      {Platform.OS === "web" && (
        <ActionButton
          kind="outline"
          label={t("Open in the phone app")}
          onPress={() => void openURL(`${APP_SCHEME}app/link#token=${token}`)}
        />
      )}
      <ActionButton
        kind="link"
        label={t("Sign in another way")}
        onPress={onDone}
      />
    </Doorway>
  );
}
