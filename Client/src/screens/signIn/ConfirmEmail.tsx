import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import Doorway from "../../components/layout/Doorway";
import { announce } from "../../services/announcements";
import { t } from "../../translations/i18n";

/** The link is spent by a tap, so that a mail scanner that opens it changes nothing. */
export default function ConfirmEmail({
  token,
  onDone,
}: {
  token: string;
  onDone(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "confirmEmail",
    defaults: {},
    toCall: () => ({ body: { token } }),
    onSaved() {
      announce(t("E-mail address changed"));
      onDone();
    },
  });
  return (
    <Doorway
      title={t("Confirm your address")}
      text={t("From then on you sign in with the address that got this link.")}
    >
      <SubmitBar form={form} label={t("Use this address")} />
      <ActionButton kind="link" label={t("Not now")} onPress={onDone} />
    </Doorway>
  );
}
