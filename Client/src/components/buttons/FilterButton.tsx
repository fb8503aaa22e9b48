import type { ReactElement } from "react";
import { Pressable } from "react-native";
import Icon, { type IconName } from "../icons/Icon";
import Words from "../text/Words";

export default function FilterButton({
  name,
  value,
  icon,
  onPress,
}: {
  name: string;
  value: string;
  icon?: IconName;
  onPress(): void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={value ? `${name}: ${value}` : name}
      onPress={onPress}
      className="min-h-12 max-w-[230px] shrink flex-row items-center gap-1.5 rounded-medium bg-card px-3 active:opacity-70"
    >
      {icon && <Icon name={icon} />}
      {value ? (
        <Words numberOfLines={1} className="shrink">
          {value}
        </Words>
      ) : null}
      {!icon && <Icon name="menuDown" />}
    </Pressable>
  );
}
