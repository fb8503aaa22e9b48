import type { ReactElement } from "react";
import { View } from "react-native";

export default function RowDivider(): ReactElement {
  return (
    <View className="bg-card px-3.5">
      <View className="h-px bg-page" />
    </View>
  );
}
