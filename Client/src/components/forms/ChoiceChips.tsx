import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import ToggleChip from "../buttons/ToggleChip";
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
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(({ value, label: text }) => (
          <ToggleChip
            key={value}
            role="radio"
            label={text}
            on={field.value === value}
            onPress={() => field.onChange(field.value === value ? "" : value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
