import type { User } from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import TextField from "../../components/forms/TextField";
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
      role: person.role,
      cohortYear: String(person.cohortYear ?? ""),
    },
    version: person.version,
    toCall: (values, version) => ({
      id: person.id,
      body: { ...readPerson(values), version },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Edit person")}
      form={form}
      submitLabel={t("Save changes")}
    >
      <TextField
        control={form.control}
        name="fullName"
        label={t("Full name")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <RoleFields control={form.control} />
    </EditorPane>
  );
}
