import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useSpoken } from "../../services/useSpoken";
import Icon from "../icons/Icon";
import Words from "../text/Words";
import type { FieldProps } from "./FieldFrame";

/** Paper's Checkbox.Item nests one checkbox in another, and tells a browser's screen reader of neither's state. */
export default function CheckField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  useSpoken(fieldState.error && `${label}: ${fieldState.error.message}`);
  return (
    <TouchableRipple
      borderless
      role="checkbox"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      style={{ borderRadius: 10 }}
    >
      <View className="min-h-12 flex-row items-center gap-3">
        <Icon
          name={field.value ? "checkboxMarked" : "checkboxBlankOutline"}
          size={26}
        />
        <View className="flex-1">
          <Words>{label}</Words>
          {hint ? (
            <Words size="tiny" tone="muted">
              {hint}
            </Words>
          ) : null}
          {fieldState.error && (
            <Words role="alert" size="small" tone="accent">
              {fieldState.error.message}
            </Words>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}
