import type { ReactElement } from "react";
import { View } from "react-native";
import Words from "../text/Words";

export default function Figure({
  value,
  label,
}: {
  value: string | number;
  label: string;
}): ReactElement {
  return (
    <View accessible className="flex-1 items-center">
      <Words size="figure">{value}</Words>
      <Words size="small" tone="muted" className="text-center">
        {label}
      </Words>
    </View>
  );
}
