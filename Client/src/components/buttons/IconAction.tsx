import type { ReactElement } from "react";
import { Pressable } from "react-native";
import Icon, { type IconName } from "../icons/Icon";

export default function IconAction({
  icon,
  label,
  onPress,
  disabled,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`size-12 items-center justify-center rounded-medium active:opacity-50 ${disabled ? "opacity-30" : ""}`}
    >
      <Icon name={icon} size={24} />
    </Pressable>
  );
}
