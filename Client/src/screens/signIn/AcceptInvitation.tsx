import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import NewPasswordField from "../../components/forms/NewPasswordField";
import OwnDeviceField from "../../components/forms/OwnDeviceField";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import Doorway from "../../components/layout/Doorway";
import { announce } from "../../services/announcements";
import { OWN_DEVICE_BY_DEFAULT } from "../../services/storage/tokenVault";
import { t } from "../../translations/i18n";
import { enter } from "./enter";
import OpenInApp from "./OpenInApp";

export default function AcceptInvitation({
  token,
  onDone,
}: {
  token: string;
  onDone(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "acceptInvitation",
    defaults: { password: "", ownDevice: OWN_DEVICE_BY_DEFAULT },
    toCall: (values) => ({ body: { token, ...values } }),
    refreshes: false,
    async onSaved(signIn): Promise<void> {
      await enter(signIn, form.getValues());
      if (signIn.keptPassword)
        announce(
          t("You already had a password, and it has not changed."),
          "failure",
        );
      onDone();
    },
  });
  return (
    <Doorway
      title={t("Welcome")}
      text={t("Choose a password to join your school on Chairtime.")}
    >
      <NewPasswordField control={form.control} onSubmit={form.submit} />
      <OwnDeviceField control={form.control} />
      <SubmitBar form={form} label={t("Join")} />
      <OpenInApp />
      <ActionButton
        kind="link"
        label={t("Sign in another way")}
        onPress={onDone}
      />
    </Doorway>
  );
}
