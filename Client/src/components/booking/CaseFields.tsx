import { caseBookingRefusal, type CaseSummary } from "@chairtime/contract";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useViewer } from "../../provider/viewer";
import {
  dayOf,
  dots,
  stepName,
  unbroken,
  workName,
} from "../../services/wording";
import { t } from "../../translations/i18n";
import ChipsField from "../forms/ChipsField";
import RadioField from "../forms/RadioField";

export interface CaseChoice {
  caseId: string;
  planStepIds: string[];
}

/** The case for a chair and, once it is chosen, the steps planned for the visit. */
export default function CaseFields<Values extends CaseChoice>({
  cases,
  ...props
}: {
  control: Control<Values>;
  cases: CaseSummary[];
}): ReactElement {
  const control = props.control as unknown as Control<CaseChoice>;
  const { zone } = useViewer();
  const [chosen, steps] = [
    useController({ control, name: "caseId" }).field,
    useController({ control, name: "planStepIds" }).field,
  ];
  const openSteps =
    cases.find(({ id }) => id === chosen.value)?.openSteps ?? [];
  const options = cases.map((each) => {
    const [refusal, next] = [caseBookingRefusal(each), each.openSteps[0]];
    const outlook = dots(
      next ? t("Next: {{step}}", { step: workName(next) }) : t("No steps left"),
      each.nextVisit &&
        unbroken(t("booked {{day}}", { day: dayOf(each.nextVisit, zone) })),
    );
    return {
      value: each.id,
      label: each.caseCode,
      detail: refusal?.detail ?? outlook,
      disabled: Boolean(refusal),
    };
  });
  return (
    <>
      <RadioField
        control={control}
        name="caseId"
        label={t("Case")}
        options={options}
        onChosen={() => steps.onChange([])}
      />
      {openSteps.length > 0 && (
        <ChipsField
          control={control}
          name="planStepIds"
          label={t("Planned for this visit (optional)")}
          options={openSteps.map((step) => ({
            value: step.id,
            label: stepName(step),
          }))}
        />
      )}
    </>
  );
}
