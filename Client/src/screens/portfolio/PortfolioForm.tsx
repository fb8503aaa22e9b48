import type { PortfolioEntry } from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import CategoryField from "../../components/steps/CategoryField";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";
import { useLinkOptions } from "./useLinkOptions";

type Values = Record<
  "title" | "body" | "competency" | "linkedCaseId" | "linkedEvaluationId",
  string
>;

export default function PortfolioForm({
  draft,
}: {
  draft?: PortfolioEntry;
}): ReactElement {
  const finish = useFinish(t("Draft saved"));
  const { cases, evaluations } = useLinkOptions(draft);
  const form = useApiForm<
    "createPortfolioEntry" | "editPortfolioEntry",
    Values
  >({
    endpoint: draft ? "editPortfolioEntry" : "createPortfolioEntry",
    defaults: {
      title: draft?.title ?? "",
      body: draft?.body ?? "",
      competency: draft?.competency ?? "",
      linkedCaseId: draft?.linkedCaseId ?? "",
      linkedEvaluationId: draft?.linkedEvaluationId ?? "",
    },
    version: draft?.version,
    toCall(values, version) {
      const body = {
        ...values,
        linkedCaseId: values.linkedCaseId || null,
        linkedEvaluationId: values.linkedEvaluationId || null,
      };
      return draft ? { id: draft.id, body: { ...body, version } } : { body };
    },
    onSaved: ({ id }) =>
      finish(draft ? undefined : { name: "PortfolioEntry", params: { id } }),
  });
  const { control } = form;
  return (
    <EditorPane
      title={draft ? t("Edit draft") : t("New portfolio entry")}
      subtitle={
        draft ? undefined : t("Save the draft, then add photos and submit it.")
      }
      form={form}
      submitLabel={t("Save draft")}
    >
      <TextField control={control} name="title" label={t("Title")} />
      <TextField
        control={control}
        name="body"
        label={t("Reflection")}
        clinical
        multiline
        numberOfLines={8}
      />
      <CategoryField
        control={control}
        name="competency"
        label={t("Competency")}
      />
      <SelectField
        control={control}
        name="linkedCaseId"
        label={t("Linked case (optional)")}
        options={cases}
      />
      <SelectField
        control={control}
        name="linkedEvaluationId"
        label={t("Linked evaluation (optional)")}
        options={evaluations}
      />
    </EditorPane>
  );
}
