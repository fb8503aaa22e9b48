import { type Person, shiftDay } from "@chairtime/contract";
import type { ReactElement } from "react";
import CheckField from "../../components/forms/CheckField";
import ChipsField from "../../components/forms/ChipsField";
import DateRangeFields, {
  readRange,
  showRange,
} from "../../components/forms/DateRangeFields";
import EditorPane from "../../components/forms/EditorPane";
import PeopleField, { idsOf } from "../../components/forms/PeopleField";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import Columns from "../../components/layout/Columns";
import {
  clinicOptions,
  WEEKDAY_OPTIONS,
} from "../../components/planning/options";
import { usePreviewedForm } from "../../components/planning/usePreviewedForm";
import { useToday, useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";

const PARTS_OF_DAY = [
  { value: "all", label: t("Mornings and afternoons") },
  { value: "morning", label: t("Mornings") },
  { value: "afternoon", label: t("Afternoons") },
];

export default function NewRotation(): ReactElement {
  const [{ role }, today, finish, clinics] = [
    useViewer(),
    useToday(),
    useFinish(t("Rotation saved")),
    useWholeList("listClinics").data,
  ];
  const { form, sheet } = usePreviewedForm({
    endpoint: "createRotation",
    preview: "previewRotation",
    labels: { sessions: "sessionsCovered", bookings: "dutiesMade" },
    confirm: t("Roster them"),
    defaults: {
      name: "",
      clinicId: "",
      studentIds: [] as Person[],
      weekdays: [1, 2, 3, 4, 5],
      partOfDay: "all" as "all" | "morning" | "afternoon",
      skipClashes: false,
      ...showRange(shiftDay(today, 1), shiftDay(today, 14)),
    },
    toCall: (values) => ({
      body: {
        ...values,
        ...readRange(values),
        studentIds: idsOf(values.studentIds),
      },
    }),
    onSaved: () => finish(),
  });
  const { control } = form;
  return (
    <EditorPane
      title={t("New rotation")}
      subtitle={role === "preceptor" ? t("Into your own sessions.") : undefined}
      form={form}
      submitLabel={t("Preview")}
    >
      <Columns least={240}>
        <TextField control={control} name="name" label={t("Name")} />
        <SelectField
          control={control}
          name="clinicId"
          label={t("Clinic")}
          options={clinicOptions(clinics)}
        />
      </Columns>
      <PeopleField
        control={control}
        name="studentIds"
        label={t("Students")}
        role="student"
        multiple
      />
      <DateRangeFields control={control} />
      <ChipsField
        control={control}
        name="weekdays"
        label={t("Days")}
        options={WEEKDAY_OPTIONS}
      />
      <SelectField
        control={control}
        name="partOfDay"
        label={t("Sessions")}
        options={PARTS_OF_DAY}
      />
      <CheckField
        control={control}
        name="skipClashes"
        label={t("Leave out the duties that clash")}
        hint={t("Otherwise one clash stops the whole rotation.")}
      />
      {sheet}
    </EditorPane>
  );
}
