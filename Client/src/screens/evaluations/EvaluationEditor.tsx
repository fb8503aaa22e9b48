import {
  type Evaluation,
  type EvaluationForm,
  type Person,
  type Refusal,
  refusal,
  scoreErrors,
} from "@chairtime/contract";
import { type ReactElement, useEffect } from "react";
import { type Path, useWatch } from "react-hook-form";
import DraftPane from "../../components/drafts/DraftPane";
import { useDraftForm } from "../../components/drafts/useDraftForm";
import PeopleField from "../../components/forms/PeopleField";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import Section from "../../components/layout/Section";
import { useFinish } from "../../routes/panes";
import type { DraftValues } from "../../services/drafts/draft";
import { readScores, showScores } from "../../services/drafts/draftServer";
import { useDraft } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";
import ScoreField from "./ScoreField";

type Values = DraftValues["evaluation"];

interface Props {
  id: string;
  forms: EvaluationForm[];
  student?: Person;
  sessionId?: string;
}

export default function EvaluationEditor({
  id,
  forms,
  student,
  sessionId,
}: Props): ReactElement {
  const finish = useFinish(t("Evaluation submitted"));
  const begunOn = useDraft("evaluation", id)?.wording;
  const choices = [
    ...(begunOn ? [{ ...begunOn, id: begunOn.formId }] : []),
    ...forms.filter((each) => each.active && each.id !== begunOn?.formId),
  ];
  const only = choices.length === 1 ? choices[0] : undefined;
  const criteriaOf = (formId: string): Evaluation["criteria"] =>
    [...choices, ...forms].find((each) => each.id === formId)?.criteria ?? [];

  function gapsIn({
    student,
    formId,
    scores,
  }: Values): [field: Path<Values>, message: string][] {
    return Object.entries({
      ...(student.length === 0 && { student: t("Choose a student.") }),
      ...(!formId && { formId: t("Choose a form.") }),
      ...scoreErrors(criteriaOf(formId), readScores(scores), true),
    }) as [Path<Values>, string][];
  }

  const form = useDraftForm("evaluation", id, {
    endpoint: "submitEvaluation",
    defaults: {
      student: student ? [{ id: student.id, fullName: student.fullName }] : [],
      formId: only?.id ?? "",
      sessionId: sessionId ?? null,
      scores: showScores(only?.criteria),
      comment: "",
    },
    toCall: () => ({ id }),
    check(values): Refusal | undefined {
      const gaps = gapsIn(values);
      // A refusal names one field, and every blank criterion must be marked.
      for (const [field, message] of gaps) form.setError(field, { message });
      return gaps[0] && refusal("incomplete", gaps[0][1], gaps[0][0]);
    },
    onSaved: () => finish({ name: "Evaluation", params: { id } }),
  });
  const { control } = form;
  const [formId, scores] = useWatch({ control, name: ["formId", "scores"] });
  const criteria = criteriaOf(formId);

  function startScores(chosenId: string): void {
    if (chosenId === formId) return;
    form.clearFailures();
    form.setValue("scores", showScores(criteriaOf(chosenId)));
  }

  // An administrator may have changed the form before the server had this draft.
  const { setValue } = form;
  const fitted = JSON.stringify(showScores(criteria, scores));
  const misfit =
    criteria.length > 0 &&
    Object.keys(scores).sort().join() !==
      criteria
        .map(({ key }) => key)
        .sort()
        .join();
  useEffect(() => {
    if (misfit) setValue("scores", JSON.parse(fitted) as Values["scores"]);
  }, [misfit, fitted, setValue]);

  return (
    <DraftPane
      title={t("Evaluation")}
      form={form}
      submitLabel={t("Submit")}
      question={{
        title: t("Submit the evaluation?"),
        text: t("The student can then read it, and it cannot change."),
        applies: () => gapsIn(form.getValues()).length === 0,
      }}
    >
      <PeopleField
        control={control}
        name="student"
        label={t("Student")}
        role="student"
        required
      />
      <SelectField
        control={control}
        name="formId"
        label={t("Form")}
        options={choices.map((each) => ({
          value: each.id,
          label: each.title,
          detail: t("criteria", { count: each.criteria.length }),
        }))}
        onChosen={startScores}
      />
      {criteria.length > 0 && (
        <Section
          title={t("Scores")}
          aside={
            criteria.some(({ scale }) => scale === "five_point")
              ? t("5 is best")
              : undefined
          }
        >
          {criteria.map((criterion) => (
            <ScoreField
              key={`${formId} ${criterion.key}`}
              control={control}
              criterion={criterion}
            />
          ))}
        </Section>
      )}
      <TextField
        control={control}
        name="comment"
        label={t("Comment (optional)")}
        clinical
        multiline
      />
    </DraftPane>
  );
}
