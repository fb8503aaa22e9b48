import { type Clinic, staffingWarning } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import ChipsField from "../../components/forms/ChipsField";
import DateField from "../../components/forms/DateField";
import PeopleField from "../../components/forms/PeopleField";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import TimeField from "../../components/forms/TimeField";
import type { ApiForm } from "../../components/forms/useApiForm";
import Columns from "../../components/layout/Columns";
import { busyNotes, useShifts } from "../../components/planning/busyPreceptors";
import { classOptions, clinicOptions } from "../../components/planning/options";
import { useViewer } from "../../provider/viewer";
import { readTypedClock, readTypedDay } from "../../services/typedTime";
import { zoneName } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { SessionValues } from "./sessionValues";

export default function SessionFields({
  form,
  clinics,
  sessionId,
}: {
  form: ApiForm<SessionValues>;
  clinics: Clinic[];
  sessionId?: string;
}): ReactElement {
  const { control } = form;
  const { school } = useViewer();
  const [capacity, preceptors, cohortYears, date, start, end] = useWatch({
    control,
    name: [
      "capacity",
      "preceptors",
      "cohortYears",
      "date",
      "startTime",
      "endTime",
    ],
  });
  const sameDay = useShifts(readTypedDay(date)).filter(
    ({ id }) => id !== sessionId,
  );
  const hours = {
    weekdays: sameDay[0]?.weekdays ?? [],
    startTime: readTypedClock(start),
    endTime: readTypedClock(end),
  };
  const suggestCapacity = (clinicId: string): void => {
    if (!capacity)
      form.setValue(
        "capacity",
        String(clinics.find(({ id }) => id === clinicId)?.chairCount ?? ""),
      );
  };
  return (
    <>
      <SelectField
        control={control}
        name="clinicId"
        label={t("Clinic")}
        options={clinicOptions(clinics)}
        onChosen={suggestCapacity}
      />
      <DateField control={control} name="date" label={t("Date")} />
      <Columns least={120}>
        <TimeField
          control={control}
          name="startTime"
          label={t("Start")}
          hint={zoneName(school.timezone)}
        />
        <TimeField control={control} name="endTime" label={t("End")} />
      </Columns>
      <PeopleField
        control={control}
        name="preceptors"
        label={t("Preceptors")}
        role="preceptor"
        notes={busyNotes([hours], sameDay)}
        multiple
      />
      <TextField
        control={control}
        name="capacity"
        label={t("Capacity")}
        inputMode="numeric"
        hint={
          staffingWarning(
            Number(capacity) || 0,
            preceptors.length,
            school.chairsPerPreceptor,
          ) ?? t("How many students can book.")
        }
      />
      <ChipsField
        control={control}
        name="cohortYears"
        label={t("Only for these classes")}
        hint={t("Choose none to admit every class.")}
        options={classOptions(cohortYears)}
      />
    </>
  );
}
