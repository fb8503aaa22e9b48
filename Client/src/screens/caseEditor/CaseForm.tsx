import type { CaseDetail, Person, StepFields } from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import PeopleField from "../../components/forms/PeopleField";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import Columns from "../../components/layout/Columns";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";
import PlanFields, { BLANK_STEP } from "./PlanFields";

export interface CaseValues {
  caseCode: string;
  studentId: Person[];
  preceptorId: Person[];
  discipline: string;
  chiefComplaint: string;
  planSteps: StepFields[];
}

function valuesOf(detail?: CaseDetail): CaseValues {
  if (!detail)
    return {
      caseCode: "",
      studentId: [],
      preceptorId: [],
      discipline: "",
      chiefComplaint: "",
      planSteps: [BLANK_STEP],
    };
  const { caseCode, discipline, chiefComplaint, preceptorId, preceptorName } =
    detail;
  return {
    caseCode,
    discipline,
    chiefComplaint,
    studentId: [],
    preceptorId: preceptorId
      ? [{ id: preceptorId, fullName: preceptorName ?? "" }]
      : [],
    planSteps: detail.planSteps.map(
      ({ id, procedureCode, description, category }) => ({
        id,
        procedureCode,
        description,
        category,
      }),
    ),
  };
}

export default function CaseForm({
  detail,
}: {
  detail?: CaseDetail;
}): ReactElement {
  const finish = useFinish(t("Case saved"));
  const form = useApiForm<"createCase" | "editCase", CaseValues>({
    endpoint: detail ? "editCase" : "createCase",
    defaults: valuesOf(detail),
    version: detail?.version,
    toCall({ studentId, preceptorId, ...values }, version) {
      const body = { ...values, preceptorId: preceptorId[0]?.id ?? null };
      return detail
        ? { id: detail.id, body: { ...body, version } }
        : { body: { ...body, studentId: studentId[0]?.id ?? "" } };
    },
    onSaved: ({ id }) =>
      finish(detail ? undefined : { name: "Case", params: { id } }),
  });
  const { control } = form;
  return (
    <EditorPane
      title={detail ? t("Edit case") : t("New case")}
      subtitle={detail?.studentName}
      form={form}
      submitLabel={t("Save case")}
    >
      <Columns least={240}>
        <TextField
          control={control}
          name="caseCode"
          label={t("Case code")}
          hint={t("The patient's code, never their name.")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="discipline"
          label={t("Discipline")}
        />
      </Columns>
      <Columns least={240}>
        {!detail && (
          <PeopleField
            control={control}
            name="studentId"
            label={t("Student")}
            role="student"
          />
        )}
        <PeopleField
          control={control}
          name="preceptorId"
          label={t("Preceptor (optional)")}
          role="preceptor"
        />
      </Columns>
      <TextField
        control={control}
        name="chiefComplaint"
        label={t("Chief complaint")}
        clinical
        multiline
      />
      <PlanFields
        control={control}
        lockedIds={
          detail?.procedureEntries.map((entry) => entry.planStepId) ?? []
        }
      />
    </EditorPane>
  );
}
