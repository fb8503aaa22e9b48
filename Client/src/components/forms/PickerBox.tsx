import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useColors } from "../../provider/theme";
import { t } from "../../translations/i18n";
import Icon from "../icons/Icon";
import Words from "../text/Words";

/** Looks like a field, and opens a list to choose from. */
export default function PickerBox({
  label,
  value,
  empty = t("Choose"),
  invalid,
  onPress,
}: {
  label: string;
  value?: string;
  empty?: string;
  invalid: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${label}: ${value || empty}`}
      onPress={onPress}
      style={{ borderRadius: 10, backgroundColor: useColors().card }}
    >
      <View
        className={`min-h-12 flex-row items-center gap-2 rounded-medium border-2 px-2.5 py-2 ${invalid ? "border-accent" : "border-transparent"}`}
      >
        <Words tone={value ? "ink" : "mutedOnCard"} className="flex-1">
          {value || empty}
        </Words>
        <Icon name="menuDown" />
      </View>
    </TouchableRipple>
  );
}
