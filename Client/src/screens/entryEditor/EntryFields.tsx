import type { Booking, CaseDetail } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import Panel from "../../components/cards/Panel";
import DraftPhotos from "../../components/drafts/DraftPhotos";
import type { DraftEditing } from "../../components/drafts/useDraftForm";
import CheckField from "../../components/forms/CheckField";
import DateField from "../../components/forms/DateField";
import RadioField from "../../components/forms/RadioField";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import TimeField from "../../components/forms/TimeField";
import type { ApiForm } from "../../components/forms/useApiForm";
import Columns from "../../components/layout/Columns";
import StepInputs from "../../components/steps/StepInputs";
import { BLANK_STEP, showStep } from "../../components/steps/stepValues";
import { useViewer } from "../../provider/viewer";
import { serverNow } from "../../services/clock";
import { dots, stepName, whenOf, zoneName } from "../../services/wording";
import { t } from "../../translations/i18n";
import {
  type EntryValues,
  loggableSteps,
  timeOfVisit,
  UNPLANNED,
} from "./entryValues";

interface Props {
  form: ApiForm<EntryValues> & DraftEditing<"procedure">;
  /** Without it, as after a transfer, the step and the visit stay as they are. */
  detail?: CaseDetail;
  visits: Booking[];
  /** A first submission can also be a progress note, or add a step. */
  isNew?: boolean;
}

export default function EntryFields({
  form,
  detail,
  visits,
  isNew,
}: Props): ReactElement {
  const { control } = form;
  const { zone } = useViewer();
  const [planStepId, unfinished, differed] = useWatch({
    control,
    name: ["planStepId", "unfinished", "differed"],
  });
  const steps = detail ? loggableSteps(detail) : [];
  const unplanned = planStepId === UNPLANNED;

  function followStep(id: string): void {
    const step = steps.find((each) => each.id === id);
    form.setValue("actualStep", step ? showStep(step) : BLANK_STEP);
  }

  function followVisit(sessionId: string): void {
    const { date, time } = timeOfVisit(
      visits.find((visit) => visit.sessionId === sessionId),
      serverNow(),
      zone,
    );
    form.setValue("date", date);
    form.setValue("time", time);
  }

  const stepOptions = steps.map((step) => ({
    value: step.id,
    label: stepName(step),
    detail: dots(step.category, step.state === "proposed" && t("proposed")),
  }));
  const visitOptions = visits.map((visit) => ({
    value: visit.sessionId,
    label: whenOf(visit, zone),
    detail: dots(visit.clinicName, !visit.caseId && t("on duty")),
  }));

  return (
    <>
      {detail && (
        <RadioField
          control={control}
          name="planStepId"
          label={t("Plan step")}
          options={
            isNew
              ? [
                  ...stepOptions,
                  { value: UNPLANNED, label: t("Something not in the plan") },
                ]
              : stepOptions
          }
          onChosen={followStep}
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t("What you did")}
        clinical
        multiline
      />
      {isNew && (
        <CheckField
          control={control}
          name="unfinished"
          label={t("The step is not finished yet")}
          hint={t("Saves a progress note: no signature, no credit.")}
        />
      )}
      {!unfinished && (
        <>
          {!unplanned && (
            <CheckField
              control={control}
              name="differed"
              label={t("The work differed from the plan")}
              hint={t("One signature accepts the work and the change.")}
            />
          )}
          {(unplanned || differed) && (
            <Panel>
              <StepInputs
                form={form}
                at="actualStep."
                withoutPhase={!unplanned}
              />
            </Panel>
          )}
          <CheckField
            control={control}
            name="competencyAttempt"
            label={t("This is a competency attempt")}
          />
        </>
      )}
      <DraftPhotos form={form} />
      {detail && (
        <SelectField
          control={control}
          name="sessionId"
          label={t("Visit")}
          hint={
            unfinished
              ? undefined
              : t("That session's preceptors are asked to sign.")
          }
          options={[
            ...visitOptions,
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
