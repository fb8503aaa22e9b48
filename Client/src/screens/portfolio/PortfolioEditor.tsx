import { portfolioGap } from "@chairtime/contract";
import type { ReactElement } from "react";
import DraftPane from "../../components/drafts/DraftPane";
import DraftPhotos from "../../components/drafts/DraftPhotos";
import { useDraftForm } from "../../components/drafts/useDraftForm";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import CategoryField from "../../components/steps/CategoryField";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";
import { useLinkOptions } from "./useLinkOptions";

export default function PortfolioEditor({ id }: { id: string }): ReactElement {
  const finish = useFinish(t("Sent for review"));
  const form = useDraftForm("portfolio", id, {
    endpoint: "submitPortfolioEntry",
    defaults: {
      title: "",
      body: "",
      competency: "",
      linkedCaseId: "",
      linkedEvaluationId: "",
    },
    toCall: () => ({ id }),
    check: portfolioGap,
    onSaved: () => finish({ name: "PortfolioEntry", params: { id } }),
  });
  const { control } = form;
  const { cases, evaluations } = useLinkOptions(
    form.draft?.values.linkedCaseId,
  );
  return (
    <DraftPane
      title={t("Portfolio entry")}
      form={form}
      submitLabel={t("Submit for review")}
      question={{
        title: t("Submit this entry?"),
        text: t(
          "Your school's preceptors can then read it, and you can no longer change it.",
        ),
        applies: () => !portfolioGap(form.getValues()),
      }}
    >
      <TextField control={control} name="title" label={t("Title")} clinical />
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
      <DraftPhotos form={form} />
    </DraftPane>
  );
}
