import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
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
  return (
    <Columns least={170}>
      <DateField control={range} name="firstDate" label={t("First day")} />
      <DateField control={range} name="lastDate" label={t("Last day")} />
    </Columns>
  );
}
