import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import FullNameField from "../../components/forms/FullNameField";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";

export default function EditProfile(): ReactElement {
  const { user } = useViewer();
  const finish = useFinish(t("Contact details saved"));
  const form = useApiForm({
    endpoint: "editMe",
    defaults: { fullName: user.fullName, phone: user.phone ?? "" },
    version: user.version,
    toCall: ({ fullName, phone }, version) => ({
      body: { fullName, phone: phone.trim() || null, version },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Edit contact details")}
      form={form}
      submitLabel={t("Save changes")}
    >
      <FullNameField
        control={form.control}
        name="fullName"
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t("Phone (optional)")}
        hint={t("Only you and the administrators see it.")}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
    </EditorPane>
  );
}
