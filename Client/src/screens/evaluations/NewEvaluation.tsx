import type { Criterion, EvaluationForm, Person } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import PeopleField from "../../components/forms/PeopleField";
import SelectField from "../../components/forms/SelectField";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import type { ScreenProps } from "../../routes/screenMap";
import { bothOf, useRead, useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import { showScores } from "./evaluationValues";
import EvaluationPane from "./EvaluationPane";
import MarkFields from "./MarkFields";
import { useEvaluationForm } from "./useEvaluationForm";

function Editor({
  forms,
  student,
  sessionId,
}: {
  forms: EvaluationForm[];
  student?: Person;
  sessionId?: string;
}): ReactElement {
  const active = forms.filter((each) => each.active);
  const only = active.length === 1 ? active[0] : undefined;
  const criteriaOf = (formId: string): Criterion[] =>
    forms.find(({ id }) => id === formId)?.criteria ?? [];
  const form = useEvaluationForm({
    defaults: {
      student: student ? [{ id: student.id, fullName: student.fullName }] : [],
      formId: only?.id ?? "",
      scores: showScores(only?.criteria),
      comment: "",
    },
    criteriaOf,
    sessionId,
  });
  const formId = useWatch({ control: form.control, name: "formId" });

  function startScores(chosenId: string): void {
    if (chosenId === formId) return;
    form.clearFailures();
    form.setValue("scores", showScores(criteriaOf(chosenId)));
  }

  if (active.length === 0 && !formId)
    return (
      <Pane title={t("New evaluation")}>
        <Placeholder
          icon="formatListChecks"
          title={t("No form to evaluate with")}
          text={t("Ask an administrator to add an evaluation form.")}
        />
      </Pane>
    );
  return (
    <EvaluationPane title={t("New evaluation")} form={form}>
      <PeopleField
        control={form.control}
        name="student"
        label={t("Student")}
        role="student"
        required
      />
      <SelectField
        control={form.control}
        name="formId"
        label={t("Form")}
        options={active.map(({ id, title, criteria }) => ({
          value: id,
          label: title,
          detail: t("criteria", { count: criteria.length }),
        }))}
        onChosen={startScores}
      />
      <MarkFields form={form} criteria={criteriaOf(formId)} />
    </EvaluationPane>
  );
}

export default function NewEvaluation({
  params,
}: ScreenProps<"NewEvaluation">): ReactElement {
  const { studentId = "", sessionId } = params ?? {};
  const forms = useWholeList("listForms");
  const student = useRead(
    "getUser",
    { id: studentId },
    { enabled: Boolean(studentId) },
  );
  return (
    <LoadedPane
      title={t("New evaluation")}
      reading={studentId ? bothOf(forms, student, (all) => all) : forms}
    >
      {(all) => (
        <Editor forms={all} student={student.data} sessionId={sessionId} />
      )}
    </LoadedPane>
  );
}
