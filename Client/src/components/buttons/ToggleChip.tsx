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
  // A row of scores or surfaces has no room for a tick, so the chosen one turns bold.
  const ticked = on && label.length > 2;
  return (
    <Chip
      compact
      accessibilityRole={role}
      selected={on}
      selectedColor={on ? onChip : ink}
      showSelectedCheck={false}
      icon={
        ticked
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
        minWidth: ticked ? 0 : 24,
        marginVertical: 14,
        textAlign: "center",
        fontFamily: on && !ticked ? FONTS.heavy : FONTS.body,
      }}
    >
      {label}
    </Chip>
  );
}
