import { Children, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

/** Side by side while each gets `least` points, else one under the other. */
export default function Columns({
  least = 140,
  children,
}: {
  least?: number;
  children: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-4">
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as ReactElement).key ?? index}
          className="shrink grow gap-4"
          style={{ flexBasis: least * fontScale }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
