import { INVITATION_DAYS } from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import EmailField from "../../components/forms/EmailField";
import FullNameField from "../../components/forms/FullNameField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";
import { type PersonValues, readPerson } from "./personValues";
import RoleFields from "./RoleFields";

export default function InvitePerson(): ReactElement {
  const finish = useFinish(t("Invitation sent"));
  const form = useApiForm<"inviteUser", PersonValues>({
    endpoint: "inviteUser",
    defaults: { fullName: "", email: "", role: "student", cohortYear: "" },
    toCall: (values) => ({ body: readPerson(values) }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Invite someone")}
      subtitle={t("They get a link by e-mail, which works for {{days}} days.", {
        days: INVITATION_DAYS,
      })}
      form={form}
      submitLabel={t("Send invitation")}
    >
      <FullNameField control={form.control} name="fullName" />
      <EmailField control={form.control} name="email" />
      <RoleFields control={form.control} />
    </EditorPane>
  );
}
