import type { ReactElement } from "react";
import { Chip } from "react-native-paper";
import { FONTS, useColors } from "../../provider/theme";
import Icon from "../icons/Icon";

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
  const { card, idle, ink, onChip } = useColors();
  return (
    <Chip
      compact
      accessibilityRole={role}
      selected={on}
      selectedColor={on ? onChip : ink}
      icon={
        on
          ? ({ size }) => <Icon name="check" size={size} color={onChip} />
          : undefined
      }
      onPress={onPress}
      style={{
        maxWidth: "100%",
        borderWidth: 0,
        borderRadius: 10,
        backgroundColor: on ? idle : card,
      }}
      // Paper sizes a chip by its label, so the label makes up the 48 points.
      textStyle={{
        flexShrink: 1,
        minWidth: on ? 0 : 24,
        marginVertical: 14,
        textAlign: "center",
        fontFamily: FONTS.body,
      }}
    >
      {label}
    </Chip>
  );
}
