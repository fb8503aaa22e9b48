import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react";
import { View } from "react-native";
import { create } from "zustand";
import { OnScreenContext } from "../../services/api/reads";

const useBars = create<{ bars: { height: number }[] }>(() => ({ bars: [] }));

/** The height of the tallest bar on screen, for what must float clear of it. */
export function useBottomBarHeight(): number {
  return useBars(({ bars }) => Math.max(0, ...bars.map((bar) => bar.height)));
}

/** Holds a screen's main action in reach, below what scrolls. */
export default function BottomBar({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const onScreen = useContext(OnScreenContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!onScreen) return undefined;
    const bar = { height };
    useBars.setState(({ bars }) => ({ bars: [...bars, bar] }));
    return () =>
      useBars.setState(({ bars }) => ({
        bars: bars.filter((each) => each !== bar),
      }));
  }, [onScreen, height]);
  return (
    <View
      className="gap-2 border-t border-line px-4 py-3"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
