import type { ReactElement } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

export default function RowDivider(): ReactElement {
  return (
    <View className="bg-card px-3.5">
      <Divider bold />
    </View>
  );
}
