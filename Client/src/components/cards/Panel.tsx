import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { usePanes } from "../../routes/panes";

/** A quiet card for text and charts, set off from whichever ground it lies on. */
export default function Panel({
  inSheet,
  children,
}: {
  inSheet?: boolean;
  children: ReactNode;
}): ReactElement {
  const { split, side } = usePanes();
  return (
    <View
      className={`gap-3 rounded-large p-4 ${inSheet || (split && side === "detail") ? "bg-page" : "bg-pane"}`}
    >
      {children}
    </View>
  );
}
