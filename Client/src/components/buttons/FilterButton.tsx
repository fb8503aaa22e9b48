import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useColors } from "../../provider/theme";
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
    <TouchableRipple
      borderless
      role="button"
      aria-label={value ? `${name}: ${value}` : name}
      onPress={onPress}
      style={{
        minWidth: icon ? 0 : 104,
        maxWidth: 230,
        flexShrink: 1,
        justifyContent: "center",
        borderRadius: 10,
        backgroundColor: useColors().card,
      }}
    >
      <View className="min-h-12 flex-row items-center gap-1.5 px-3">
        {icon && <Icon name={icon} />}
        {value ? (
          <Words numberOfLines={1} className="shrink">
            {value}
          </Words>
        ) : null}
        {!icon && <Icon name="menuDown" />}
      </View>
    </TouchableRipple>
  );
}
