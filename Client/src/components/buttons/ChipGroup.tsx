import type { ReactElement } from "react";
import { View } from "react-native";
import type { Option } from "../dialogs/OptionSheet";
import ToggleChip from "./ToggleChip";

export default function ChipGroup<Value extends string | number>({
  label,
  role,
  options,
  chosen,
  onPress,
}: {
  label: string;
  role: "checkbox" | "radio";
  options: Option<Value>[];
  chosen: (string | number)[];
  onPress(value: Value): void;
}): ReactElement {
  return (
    <View
      role={role === "radio" ? "radiogroup" : "group"}
      aria-label={label}
      className="flex-row flex-wrap gap-1.5"
    >
      {options.map((option) => (
        <ToggleChip
          key={option.value}
          role={role}
          label={option.label}
          on={chosen.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
}
