import type { EvaluationForm } from "@chairtime/contract";
import type { ReactElement } from "react";
import CheckField from "../../components/forms/CheckField";
import EditorPane from "../../components/forms/EditorPane";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import Callout from "../../components/states/Callout";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";
import { BLANK_CRITERION, type BuilderValues } from "./builderValues";
import CriteriaFields from "./CriteriaFields";

export default function FormBuilder({
  saved,
}: {
  saved?: EvaluationForm;
}): ReactElement {
  const finish = useFinish(t("Form saved"));
  const form = useApiForm<"createForm" | "editForm", BuilderValues>({
    endpoint: saved ? "editForm" : "createForm",
    defaults: saved
      ? { title: saved.title, criteria: saved.criteria, active: saved.active }
      : { title: "", criteria: [BLANK_CRITERION], active: true },
    version: saved?.version,
    toCall: (body, version) =>
      saved ? { id: saved.id, body: { ...body, version } } : { body },
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={saved ? t("Edit form") : t("New form")}
      form={form}
      submitLabel={t("Save form")}
    >
      {saved && (
        <Callout
          text={t("Evaluations already begun keep the criteria they have now.")}
        />
      )}
      <TextField control={form.control} name="title" label={t("Title")} />
      <CheckField
        control={form.control}
        name="active"
        label={t("Active")}
        hint={t("Preceptors can choose it for a new evaluation.")}
      />
      <CriteriaFields control={form.control} />
    </EditorPane>
  );
}
