import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";
import { type PersonValues, readPerson } from "./personValues";
import RoleFields from "./RoleFields";

export default function InvitePerson(): ReactElement {
  const finish = useFinish(t("Invitation sent"));
  const form = useApiForm<"inviteUser", PersonValues & { email: string }>({
    endpoint: "inviteUser",
    defaults: { fullName: "", email: "", role: "student", cohortYear: "" },
    toCall: (values) => ({
      body: { ...readPerson(values), email: values.email },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Invite someone")}
      subtitle={t("They get a link by e-mail, which works for 7 days.")}
      form={form}
      submitLabel={t("Send invitation")}
    >
      <TextField
        control={form.control}
        name="fullName"
        label={t("Full name")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="email"
        label={t("E-mail")}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleFields control={form.control} />
    </EditorPane>
  );
}
