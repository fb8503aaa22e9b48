import { type ReactElement, useEffect, useRef } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { readTypedDay, showDay } from "../../services/typedTime";
import { t } from "../../translations/i18n";
import Columns from "../layout/Columns";
import DateField from "./DateField";

export interface DayRange {
  firstDate: string;
  lastDate: string;
}

export function showRange(firstDay: string, lastDay = firstDay): DayRange {
  return { firstDate: showDay(firstDay), lastDate: showDay(lastDay) };
}

export function readRange({ firstDate, lastDate }: DayRange): DayRange {
  return {
    firstDate: readTypedDay(firstDate),
    lastDate: readTypedDay(lastDate),
  };
}

export default function DateRangeFields<Values extends DayRange>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const range = control as unknown as Control<DayRange>;
  const first = useWatch({ control: range, name: "firstDate" });
  const { field: last } = useController({ control: range, name: "lastDate" });

  // A range that starts as one day stays one day, until its last day is changed.
  const oneDay = useRef(first && first === last.value ? first : null);
  useEffect(() => {
    if (oneDay.current !== last.value) oneDay.current = null;
    else if (first !== last.value) last.onChange((oneDay.current = first));
  }, [first, last]);

  return (
    <Columns least={170}>
      <DateField control={range} name="firstDate" label={t("First day")} />
      <DateField control={range} name="lastDate" label={t("Last day")} />
    </Columns>
  );
}
