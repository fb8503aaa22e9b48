import type { ReactElement } from "react";
import { IconButton } from "react-native-paper";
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
    <IconButton
      icon={() => <Icon name={icon} size={24} />}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={onPress}
      style={{
        width: 48,
        height: 48,
        margin: 0,
        borderRadius: 10,
        opacity: disabled ? 0.3 : 1,
      }}
    />
  );
}
