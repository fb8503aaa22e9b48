import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { useColors } from "../../provider/theme";
import Icon from "../icons/Icon";
import Words from "../text/Words";

export default function ToggleChip({
  label,
  on,
  role = "checkbox",
  onPress,
}: {
  label: string;
  on: boolean;
  role?: "checkbox" | "radio";
  onPress(): void;
}): ReactElement {
  const { onChip } = useColors();
  return (
    <Pressable
      role={role}
      aria-checked={on}
      onPress={onPress}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-medium px-3 py-1 active:opacity-70 ${on ? "bg-idle" : "bg-card"}`}
    >
      {on && <Icon name="check" size={18} color={onChip} />}
      <Words tone={on ? "onChip" : "ink"} className="shrink">
        {label}
      </Words>
    </Pressable>
  );
}
