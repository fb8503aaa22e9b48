import { fields, formatClock } from "@chairtime/contract";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { readTypedClock } from "../../services/typedTime";
import type { FieldProps } from "./FieldFrame";
import TextField from "./TextField";

function tidy(typed: string): string {
  const clock = fields.clockTime.safeParse(readTypedClock(typed)).data;
  return clock ? formatClock(clock) : typed;
}

/** Holds the time as typed; `readTypedClock` makes a clock time of it. */
export default function TimeField<Values extends FieldValues>(
  props: FieldProps<Values, string> & { readOnly?: boolean },
): ReactElement {
  return (
    <TextField
      {...props}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      tidy={tidy}
    />
  );
}
