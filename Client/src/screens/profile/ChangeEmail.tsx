import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import CurrentPasswordField from "../../components/forms/CurrentPasswordField";
import EmailField from "../../components/forms/EmailField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";

export default function ChangeEmail(): ReactElement {
  const { user } = useViewer();
  const finish = useFinish(t("Open the link sent to your new address"));
  const form = useApiForm({
    endpoint: "changeEmail",
    defaults: { email: "", currentPassword: "" },
    toCall: ({ email, currentPassword }) => ({
      body: { email, currentPassword: currentPassword || undefined },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Change e-mail")}
      subtitle={t(
        "Your address stays {{email}} until you open the link that we send to the new one.",
        { email: user.email ?? "" },
      )}
      form={form}
      submitLabel={t("Send the link")}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t("New e-mail")}
        autoComplete="email"
      />
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        onSubmitEditing={form.submit}
      />
    </EditorPane>
  );
}
