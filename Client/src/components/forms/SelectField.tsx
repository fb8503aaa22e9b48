import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import OptionSheet, { type Option } from "../dialogs/OptionSheet";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import PickerBox from "./PickerBox";

export default function SelectField<Values extends FieldValues>({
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
  const [open, setOpen] = useState(false);
  const choose = (value: string): void => {
    field.onChange(value);
    onChosen?.(value);
  };
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={options.find(({ value }) => value === field.value)?.label}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
