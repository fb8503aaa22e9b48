import type { ReactElement } from "react";
import { View } from "react-native";
import { useColors } from "../../provider/theme";
import ActionButton from "../buttons/ActionButton";
import Icon, { type IconName } from "../icons/Icon";
import Words from "../text/Words";

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress(): void } | false;
}

/** Stands where there is nothing to show, and says what to do next. */
export default function Placeholder({
  icon,
  title,
  text,
  action,
}: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <Icon name={icon} size={48} color={useColors().outline} />
      <Words size="heading" className="max-w-full text-center">
        {title}
      </Words>
      {text ? (
        <Words
          tone="muted"
          className="w-full max-w-[360px] text-center web:text-balance"
        >
          {text}
        </Words>
      ) : null}
      {action && (
        <View className="mt-2">
          <ActionButton {...action} />
        </View>
      )}
    </View>
  );
}
