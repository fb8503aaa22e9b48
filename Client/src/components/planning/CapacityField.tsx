import {
  type Clinic,
  peakChairs,
  staffingWarning,
  suggestedCapacity,
} from "@chairtime/contract";
import { type ReactElement, useEffect, useState } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useViewer } from "../../provider/viewer";
import { t } from "../../translations/i18n";
import type { FieldProps } from "../forms/FieldFrame";
import TextField from "../forms/TextField";
import { type Hours, meetingDays, type StoredShift } from "./busyPreceptors";

/** The chairs that stored sessions leave at those hours. Where they leave none, saving says why. */
function freeChairs(
  { id, chairCount }: Clinic,
  hours: Hours,
  stored: StoredShift[],
): number {
  const spanOn = (date: string, { startTime, endTime }: Hours) => ({
    start: `${date}T${startTime}Z`,
    end: `${date}T${endTime}Z`,
  });
  const rivals = stored.filter(
    (shift) => shift.clinicId === id && meetingDays(hours, shift).length > 0,
  );
  const spans = rivals.map((shift) => ({
    ...spanOn(shift.date, shift),
    capacity: shift.capacity,
  }));
  const held = Math.max(
    0,
    ...rivals.map(({ date }) => peakChairs(spanOn(date, hours), spans)),
  );
  return held < chairCount ? chairCount - held : chairCount;
}

/** One that starts blank holds the most that can be saved without a warning, until it is typed in. */
export default function CapacityField<Values extends FieldValues>({
  control,
  name,
  hint,
  clinic,
  hours,
  stored,
  preceptorCount,
  onSuggest,
}: Omit<FieldProps<Values, string>, "label"> & {
  clinic: Clinic | undefined;
  hours: Hours;
  stored: StoredShift[];
  preceptorCount: number;
  onSuggest(capacity: string): void;
}): ReactElement {
  const { chairsPerPreceptor } = useViewer().school;
  const capacity: string = useWatch({ control, name });
  const [suggesting, setSuggesting] = useState(capacity === "");
  const suggested =
    suggesting && clinic
      ? String(
          suggestedCapacity(
            freeChairs(clinic, hours, stored),
            preceptorCount,
            chairsPerPreceptor,
          ),
        )
      : capacity;
  useEffect(() => {
    if (suggested !== capacity) onSuggest(suggested);
  });
  return (
    <TextField
      control={control}
      name={name}
      label={t("Capacity")}
      inputMode="numeric"
      hint={
        staffingWarning(
          Number(capacity) || 0,
          preceptorCount,
          chairsPerPreceptor,
        ) ?? hint
      }
      onTyped={() => setSuggesting(false)}
    />
  );
}
