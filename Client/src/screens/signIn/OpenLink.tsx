import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import OwnDeviceField from "../../components/forms/OwnDeviceField";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import Doorway from "../../components/layout/Doorway";
import { replaceLink } from "../../services/links/incomingLink";
import { OWN_DEVICE_BY_DEFAULT } from "../../services/storage/tokenVault";
import { t } from "../../translations/i18n";
import { enter } from "./enter";
import OpenInApp from "./OpenInApp";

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
    toCall: ({ ownDevice }) => ({ body: { token, ownDevice } }),
    refreshes: false,
    async onSaved(signIn): Promise<void> {
      const wanted = await enter(signIn, {
        ...form.getValues(),
        offerPassword: true,
      });
      onDone();
      replaceLink(wanted);
    },
  });
  return (
    <Doorway title={t("Chairtime")} text={t("One tap to finish signing in.")}>
      <OwnDeviceField control={form.control} />
      <SubmitBar form={form} label={t("Sign in here")} />
      <OpenInApp />
      <ActionButton
        kind="link"
        label={t("Sign in another way")}
        onPress={onDone}
      />
    </Doorway>
  );
}
