import type { Clinic } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import ChipsField from "../../components/forms/ChipsField";
import DateField from "../../components/forms/DateField";
import PeopleField from "../../components/forms/PeopleField";
import SelectField from "../../components/forms/SelectField";
import TimeField from "../../components/forms/TimeField";
import type { ApiForm } from "../../components/forms/useApiForm";
import Columns from "../../components/layout/Columns";
import { busyNotes, useShifts } from "../../components/planning/busyPreceptors";
import CapacityField from "../../components/planning/CapacityField";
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
  const [clinicId, preceptors, cohortYears, date, start, end] = useWatch({
    control,
    name: [
      "clinicId",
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
  return (
    <>
      <SelectField
        control={control}
        name="clinicId"
        label={t("Clinic")}
        options={clinicOptions(clinics)}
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
      <CapacityField
        control={control}
        name="capacity"
        hint={t("How many students can book.")}
        clinic={clinics.find(({ id }) => id === clinicId)}
        hours={hours}
        stored={sameDay}
        preceptorCount={preceptors.length}
        onSuggest={(capacity) => form.setValue("capacity", capacity)}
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
