import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import SubmitBar from "../../components/forms/SubmitBar";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import Doorway from "../../components/layout/Doorway";
import { t } from "../../translations/i18n";
import { enter } from "./enter";

export default function TypeCode({
  email,
  ownDevice,
  onBack,
}: {
  email: string;
  ownDevice: boolean;
  onBack(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "verifyMagicLink",
    defaults: { code: "" },
    toCall: ({ code }) => ({ body: { email, code, ownDevice } }),
    onSaved: async (signIn) =>
      void (await enter(signIn, { ownDevice, offerPassword: true })),
  });
  return (
    <Doorway
      title={t("Check your e-mail")}
      text={t(
        "If {{email}} has an account, a link and a code are on their way. Open the link, or type the code here.",
        { email: email.trim() },
      )}
    >
      <TextField
        control={form.control}
        name="code"
        label={t("Code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitBar form={form} label={t("Sign in")} />
      <ActionButton kind="link" label={t("Send it again")} onPress={onBack} />
    </Doorway>
  );
}
