import { PARTS_OF_DAY, type Rotation, shiftDay } from "@chairtime/contract";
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
import { useFinish, usePanes } from "../../routes/panes";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import EndRotation from "./EndRotation";

const PART_OPTIONS = PARTS_OF_DAY.map((value) => ({
  value,
  label: t(`partOfDay.${value}`),
}));

export default function RotationForm({
  rotation,
}: {
  rotation?: Rotation;
}): ReactElement {
  const [{ role }, today, finish, clinics] = [
    useViewer(),
    useToday(),
    useFinish(t("Rotation saved")),
    useWholeList("listClinics").data,
  ];
  const { form, sheet } = usePreviewedForm({
    endpoint: rotation ? "editRotation" : "createRotation",
    preview: rotation ? "previewRotationEdit" : "previewRotation",
    labels: { sessions: "sessionsCovered", bookings: "dutiesMade" },
    confirm: rotation ? t("Save changes") : t("Roster them"),
    ifNoSessions: rotation
      ? undefined
      : t("That clinic has no coming sessions on those days."),
    defaults: {
      name: rotation?.name ?? "",
      clinicId: rotation?.clinicId ?? "",
      studentIds: rotation?.students ?? [],
      weekdays: rotation?.weekdays ?? [1, 2, 3, 4, 5],
      partOfDay: rotation?.partOfDay ?? "all",
      skipClashes: false,
      ...(rotation
        ? showRange(rotation.firstDate, rotation.lastDate)
        : showRange(shiftDay(today, 1), shiftDay(today, 14))),
    },
    version: rotation?.version,
    toCall(values, version) {
      const body = {
        ...values,
        ...readRange(values),
        studentIds: idsOf(values.studentIds),
      };
      return rotation
        ? { id: rotation.id, body: { ...body, version } }
        : { body };
    },
    onSaved: () => finish(),
  });
  const { control } = form;
  const leave = usePanes().finish;
  return (
    <EditorPane
      title={rotation ? t("Edit rotation") : t("New rotation")}
      subtitle={
        rotation
          ? t("Duties that still fit stay as they are.")
          : role === "preceptor"
            ? t("Into your own sessions.")
            : undefined
      }
      form={form}
      submitLabel={t("Preview")}
      beside={
        rotation && <EndRotation rotation={rotation} onEnded={() => leave()} />
      }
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
        options={PART_OPTIONS}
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
