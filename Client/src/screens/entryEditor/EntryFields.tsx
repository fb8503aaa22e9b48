import type { CaseDetail } from "@chairtime/contract";
import type { ReactElement } from "react";
import DateField from "../../components/forms/DateField";
import RadioField from "../../components/forms/RadioField";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import TimeField from "../../components/forms/TimeField";
import type { ApiForm } from "../../components/forms/useApiForm";
import Columns from "../../components/layout/Columns";
import { useViewer } from "../../provider/viewer";
import { serverNow } from "../../services/clock";
import { stepName, whenOf, zoneName } from "../../services/wording";
import { t } from "../../translations/i18n";
import { type EntryValues, loggableSteps, timeOfVisit } from "./entryValues";

/** Without `detail`, as after a transfer, the step and the visit stay as they are. */
export default function EntryFields({
  form,
  detail,
}: {
  form: ApiForm<EntryValues>;
  detail?: CaseDetail;
}): ReactElement {
  const { control } = form;
  const visits = detail?.visits ?? [];
  const { zone } = useViewer();
  const followVisit = (sessionId: string): void => {
    const { date, time } = timeOfVisit(
      visits.find((visit) => visit.sessionId === sessionId),
      serverNow(),
      zone,
    );
    form.setValue("date", date);
    form.setValue("time", time);
  };
  return (
    <>
      {detail && (
        <RadioField
          control={control}
          name="planStepId"
          label={t("Plan step")}
          options={loggableSteps(detail).map((step) => ({
            value: step.id,
            label: stepName(step),
            detail: step.category,
          }))}
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t("What you did")}
        clinical
        multiline
      />
      {detail && (
        <SelectField
          control={control}
          name="sessionId"
          label={t("Visit")}
          hint={t("That session's preceptors are asked to sign.")}
          options={[
            ...visits.map((visit) => ({
              value: visit.sessionId,
              label: whenOf(visit, zone),
              detail: visit.clinicName,
            })),
            { value: "", label: t("Not in a booked session") },
          ]}
          onChosen={followVisit}
        />
      )}
      <Columns least={160}>
        <DateField control={control} name="date" label={t("Date")} />
        <TimeField
          control={control}
          name="time"
          label={t("Time")}
          hint={zoneName(zone)}
        />
      </Columns>
    </>
  );
}
