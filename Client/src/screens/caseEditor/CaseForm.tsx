import type { CaseDetail } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import EditorPane from "../../components/forms/EditorPane";
import PeopleField from "../../components/forms/PeopleField";
import TextField from "../../components/forms/TextField";
import { type ApiForm, useApiForm } from "../../components/forms/useApiForm";
import Columns from "../../components/layout/Columns";
import { readStep } from "../../components/steps/stepValues";
import StudentField from "../../components/steps/StudentField";
import { useFinish } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { useDebounced } from "../../services/useDebounced";
import { t } from "../../translations/i18n";
import { type CaseValues, mergeCase, valuesOf } from "./caseValues";
import PlanFields from "./PlanFields";
import ListedField from "../../components/steps/ListedField";
import TheirChanges from "./TheirChanges";

function SuggestedStudent({
  control,
}: Pick<ApiForm<CaseValues>, "control">): ReactElement {
  const categories = useDebounced(
    useWatch({ control, name: "planSteps" })
      .map(({ category }) => category.trim().slice(0, 60))
      .join("\n"),
  );
  const suggestions = useRead(
    "suggestStudents",
    { body: { plans: [categories.split("\n")] } },
    { enabled: categories.trim() !== "", keepPrevious: true },
  ).data?.items[0];
  return (
    <StudentField
      control={control}
      name="studentId"
      label={t("Student")}
      hint={t("Those who need this plan most are suggested first.")}
      suggestions={suggestions}
    />
  );
}

/** A new case, an existing one, or a walk-in for the student whose duty is `dutyId`. */
export default function CaseForm({
  detail,
  dutyId,
}: {
  detail?: CaseDetail;
  dutyId?: string;
}): ReactElement {
  const finish = useFinish(t("Case saved"));
  const [opened] = useState(() => valuesOf(detail));
  const form = useApiForm<"createCase" | "editCase" | "openWalkIn", CaseValues>(
    {
      endpoint: detail ? "editCase" : dutyId ? "openWalkIn" : "createCase",
      defaults: opened,
      version: detail?.version,
      whenStale: t(
        "Someone changed this case after you opened it, as the top of this form shows. Save again to keep their changes and yours; where you both changed the same field, yours replaces theirs.",
      ),
      toCall(typed, version) {
        const { studentId, preceptorId, planSteps, ...values } =
          detail?.version === version
            ? mergeCase(opened, typed, valuesOf(detail))
            : typed;
        const body = {
          ...values,
          planSteps: planSteps.map(readStep),
          preceptorId: preceptorId[0]?.id ?? null,
        };
        if (detail) return { id: detail.id, body: { ...body, version } };
        return dutyId
          ? { id: dutyId, body }
          : { body: { ...body, studentId: studentId[0]?.id ?? "" } };
      },
      onSaved: ({ id }) =>
        finish(detail ? undefined : { name: "Case", params: { id } }),
    },
  );
  const { control } = form;
  const disciplines = useRead("listDisciplines", {}).data?.items ?? [];
  const duty = useRead(
    "getBooking",
    { id: dutyId ?? "" },
    { enabled: Boolean(dutyId) },
  ).data;
  return (
    <EditorPane
      title={
        detail ? t("Edit case") : dutyId ? t("Walk-in case") : t("New case")
      }
      subtitle={(detail ?? duty)?.studentName}
      form={form}
      submitLabel={t("Save case")}
    >
      {detail && !form.pending && (
        <TheirChanges opened={opened} latest={valuesOf(detail)} />
      )}
      <Columns least={240}>
        <TextField
          control={control}
          name="caseCode"
          label={t("Case code")}
          hint={t("The patient's code, never their name.")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ListedField
          control={control}
          name="discipline"
          label={t("Discipline")}
          listed={disciplines}
          ifNew={t("No other case has this discipline.")}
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
        form={form}
        lockedIds={
          detail?.planSteps
            .filter(({ hasRecords }) => hasRecords)
            .map(({ id }) => id) ?? []
        }
      />
      {!dutyId && (
        <Columns least={240}>
          {!detail && <SuggestedStudent control={control} />}
          <PeopleField
            control={control}
            name="preceptorId"
            label={t("Preceptor (optional)")}
            role="preceptor"
          />
        </Columns>
      )}
    </EditorPane>
  );
}
