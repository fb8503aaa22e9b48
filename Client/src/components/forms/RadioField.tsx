import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import OptionRows from "../cards/OptionRows";
import type { Option } from "../dialogs/OptionSheet";
import FieldFrame, { type FieldProps } from "./FieldFrame";

/** A choice with all its options in view. */
export default function RadioField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  onChosen,
}: FieldProps<Values, string> & {
  options: Option[];
  onChosen?(value: string): void;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <OptionRows
        options={options}
        value={field.value}
        onChoose={(value) => {
          field.onChange(value);
          onChosen?.(value);
        }}
      />
    </FieldFrame>
  );
}
