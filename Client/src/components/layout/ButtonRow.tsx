import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

export default function ButtonRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-end gap-2.5">{children}</View>
  );
}
