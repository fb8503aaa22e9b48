import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import ChipGroup from "../buttons/ChipGroup";
import type { Option } from "../dialogs/OptionSheet";
import FieldFrame, { type FieldProps } from "./FieldFrame";

/** Any number of a few short options. */
export default function ChipsField<
  Values extends FieldValues,
  Value extends string | number,
>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Value[]> & { options: Option<Value>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen: Value[] = field.value;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup
        role="checkbox"
        label={label}
        options={options}
        chosen={chosen}
        onPress={(value) =>
          field.onChange(
            chosen.includes(value)
              ? chosen.filter((each) => each !== value)
              : [...chosen, value],
          )
        }
      />
    </FieldFrame>
  );
}
