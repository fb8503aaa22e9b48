import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import NewPasswordField from "../../components/forms/NewPasswordField";
import TextField from "../../components/forms/TextField";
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
      <TextField
        control={form.control}
        name="currentPassword"
        label={t("Current password")}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
      />
      <NewPasswordField control={form.control} onSubmit={form.submit} />
    </EditorPane>
  );
}
