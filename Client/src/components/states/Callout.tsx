import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../../provider/theme";
import { useSpoken } from "../../services/useSpoken";
import Icon from "../icons/Icon";
import Words from "../text/Words";

const KINDS = {
  info: { icon: "informationOutline", color: "outline" },
  warning: { icon: "alertOutline", color: "waiting" },
  error: { icon: "alertCircleOutline", color: "accent" },
} as const;

export default function Callout({
  kind = "info",
  text,
  children,
}: {
  kind?: keyof typeof KINDS;
  text: string;
  children?: ReactNode;
}): ReactElement {
  const color = useColors()[KINDS[kind].color];
  useSpoken(kind === "error" && text);
  return (
    <View
      role={kind === "error" ? "alert" : undefined}
      className="gap-3 rounded-medium border p-3"
      style={{ borderColor: color }}
    >
      <View className="flex-row gap-2.5">
        <Icon name={KINDS[kind].icon} size={20} color={color} />
        <Words className="flex-1">{text}</Words>
      </View>
      {children}
    </View>
  );
}
