import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import ChipGroup from "../buttons/ChipGroup";
import type { Option } from "../dialogs/OptionSheet";
import FieldFrame, { type FieldProps } from "./FieldFrame";

/** One of a few short options. Tapping the chosen one lets go of it. */
export default function ChoiceChips<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FieldProps<Values, string> & { options: Option[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <ChipGroup
        role="radio"
        label={label}
        options={options}
        chosen={[field.value]}
        onPress={(value) => field.onChange(field.value === value ? "" : value)}
      />
    </FieldFrame>
  );
}
