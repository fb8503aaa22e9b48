import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import NewPasswordField from "../../components/forms/NewPasswordField";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import Doorway from "../../components/layout/Doorway";
import { announce } from "../../services/announcements";
import { useSignIn } from "../../services/signIn";
import { t } from "../../translations/i18n";

function goOn(): void {
  useSignIn.setState({ offerPassword: false });
}

export default function OfferPassword(): ReactElement {
  const form = useApiForm({
    endpoint: "setPassword",
    defaults: { password: "" },
    toCall: (body) => ({ body }),
    onSaved() {
      announce(t("Password saved"));
      goOn();
    },
  });
  return (
    <Doorway
      title={t("You are signed in")}
      text={t("Set a new password now, if you need one.")}
    >
      <NewPasswordField control={form.control} onSubmit={form.submit} />
      <SubmitBar form={form} label={t("Save password")} />
      <ActionButton kind="outline" label={t("Not now")} onPress={goOn} />
    </Doorway>
  );
}
