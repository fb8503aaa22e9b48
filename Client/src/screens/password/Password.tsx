import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import NewPasswordField from "../../components/forms/NewPasswordField";
import CurrentPasswordField from "../../components/forms/CurrentPasswordField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";

export default function Password(): ReactElement {
  const finish = useFinish(t("Password saved"));
  const form = useApiForm({
    endpoint: "setPassword",
    defaults: { currentPassword: "", password: "" },
    toCall: ({ password, currentPassword }) => ({
      body: { password, currentPassword: currentPassword || undefined },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Change password")}
      subtitle={t("This signs you out on your other devices.")}
      form={form}
      submitLabel={t("Save password")}
    >
      <CurrentPasswordField control={form.control} name="currentPassword" />
      <NewPasswordField control={form.control} onSubmit={form.submit} />
    </EditorPane>
  );
}
