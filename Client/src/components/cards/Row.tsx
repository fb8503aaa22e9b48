import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { wrapWell } from "../../services/wording";
import Icon, { type IconName } from "../icons/Icon";
import { useNarrow } from "../layout/useNarrow";
import Words from "../text/Words";

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the part that can be pressed. */
  accessory?: ReactNode;
  onPress?(): void;
  /** Its detail is open in the pane beside the list. */
  current?: boolean;
  disabled?: boolean;
  choice?: { role: "radio" | "checkbox"; checked: boolean };
}

// Paper's Checkbox and RadioButton are controls themselves, and cannot stand inside a row that is one.
const MARKS = {
  radio: ["radioboxBlank", "radioboxMarked"],
  checkbox: ["checkboxBlankOutline", "checkboxMarked"],
} as const;
const LONG_TITLE = 48;
const LAYOUT = "min-h-14 flex-1 flex-row items-center gap-3 px-3.5 py-2.5";

export default function Row({
  title,
  subtitle,
  icon,
  trailing,
  accessory,
  onPress,
  current,
  disabled,
  choice,
}: RowProps): ReactElement {
  const mark = choice ? MARKS[choice.role][choice.checked ? 1 : 0] : icon;
  const narrow = useNarrow();
  const narrowBasis =
    title.length > LONG_TITLE ? "basis-full" : "basis-[110px]";
  const basis = narrow ? narrowBasis : "basis-[140px]";
  const detail = subtitle ? (
    <Words size="small" tone="mutedOnCard">
      {wrapWell(subtitle)}
    </Words>
  ) : null;
  const content = (
    <>
      {mark && <Icon name={mark} />}
      <View className="flex-1">
        {/* With little room, what trails goes under the text rather than squeezing it. */}
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
          <View className={`shrink grow ${basis}`}>
            <Words size="strong">{wrapWell(title)}</Words>
            {!narrow && detail}
          </View>
          {trailing}
        </View>
        {narrow && detail}
      </View>
      {!trailing && onPress && !choice && !accessory && !disabled && (
        <Icon name="chevronRight" />
      )}
    </>
  );
  return (
    <View
      className={`flex-row items-center ${current ? "bg-cardActive" : "bg-card"}`}
    >
      {onPress ? (
        <Pressable
          role={choice?.role ?? "button"}
          aria-checked={choice?.checked}
          aria-current={current || undefined}
          disabled={disabled}
          onPress={onPress}
          className={`${LAYOUT} active:opacity-60 ${disabled ? "opacity-70" : ""}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={LAYOUT}>{content}</View>
      )}
      {accessory}
      {current && <View className="absolute inset-y-0 left-0 w-1 bg-action" />}
    </View>
  );
}
