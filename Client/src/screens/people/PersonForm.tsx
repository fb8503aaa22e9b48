import type { User } from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import EmailField from "../../components/forms/EmailField";
import FullNameField from "../../components/forms/FullNameField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";
import { type PersonValues, readPerson } from "./personValues";
import RoleFields from "./RoleFields";

export default function PersonForm({ person }: { person: User }): ReactElement {
  const finish = useFinish(t("Changes saved"));
  const form = useApiForm<"editUser", PersonValues>({
    endpoint: "editUser",
    defaults: {
      fullName: person.fullName,
      email: person.email ?? "",
      role: person.role,
      cohortYear: String(person.cohortYear ?? ""),
    },
    version: person.version,
    toCall: (values, version) => ({
      id: person.id,
      body: {
        ...readPerson(values),
        email: person.invitationPending ? values.email : undefined,
        version,
      },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Edit person")}
      form={form}
      submitLabel={t("Save changes")}
    >
      <FullNameField control={form.control} name="fullName" />
      {person.invitationPending && (
        <EmailField
          control={form.control}
          name="email"
          hint={t(
            "A corrected address gets a new invitation, and the old link stops working.",
          )}
        />
      )}
      <RoleFields control={form.control} />
    </EditorPane>
  );
}
