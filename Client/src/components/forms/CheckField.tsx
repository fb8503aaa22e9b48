import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Pressable, View } from "react-native";
import Icon from "../icons/Icon";
import Words from "../text/Words";
import type { FieldProps } from "./FieldFrame";

export default function CheckField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Pressable
      role="checkbox"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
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
    </Pressable>
  );
}
