import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { usePanes } from "../../routes/panes";

/** A quiet card for text and charts, set off from whichever ground it lies on. */
export default function Panel({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { split, side } = usePanes();
  return (
    <View
      className={`gap-3 rounded-large p-4 ${split && side === "detail" ? "bg-page" : "bg-pane"}`}
    >
      {children}
    </View>
  );
}
