import type { ReactElement } from "react";
import { Pressable } from "react-native";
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
    <Pressable
      role="button"
      aria-label={`${label}: ${value || empty}`}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-2 rounded-medium border-2 bg-card px-2.5 py-2 active:opacity-70 ${invalid ? "border-accent" : "border-card"}`}
    >
      <Words tone={value ? "ink" : "mutedOnCard"} className="flex-1">
        {value || empty}
      </Words>
      <Icon name="menuDown" />
    </Pressable>
  );
}
