import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { KeyboardAvoidingView, useWindowDimensions } from "react-native";
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";
import { SHADOW } from "../../provider/theme";

const SLIDE = 24;

interface Props {
  split: boolean;
  list: ReactNode;
  /** Which side gets the room. A wide list has the whole screen until a detail opens. */
  roomy: "list" | "detail";
  detailOpen: boolean;
  /** The open detail needs the whole screen. */
  covered: boolean;
  /** The stack of screens. It keeps its place in the tree at every size, so turning a tablet loses nothing typed. */
  children: ReactNode;
}

export default function SplitView({
  split,
  list,
  roomy,
  detailOpen,
  covered,
  children,
}: Props): ReactElement {
  const narrowSide = useWindowDimensions().width >= 1100 ? 400 : 340;
  const hidden = roomy === "list" && !detailOpen;
  const detail =
    roomy === "list" && !covered ? { width: narrowSide + 20 } : { flex: 1 };
  const [shift, still] = [useSharedValue(0), useReducedMotion()];
  const slides = split && roomy === "list" && !still;
  // The pane waits a little to the side while it is hidden, and slides in from there.
  useLayoutEffect(() => {
    if (!slides) shift.set(0);
    else shift.set(detailOpen ? withTiming(0, { duration: 120 }) : SLIDE);
  }, [shift, slides, detailOpen]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={{ flex: 1 }}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, flexDirection: "row" }}
      >
        {split && (
          <Animated.View
            entering={FadeIn.duration(120)}
            style={[
              roomy === "list" ? { flex: 1 } : { width: narrowSide },
              covered && { display: "none" },
            ]}
          >
            {list}
          </Animated.View>
        )}
        <Animated.View
          style={[
            slide,
            split
              ? [
                  detail,
                  SHADOW,
                  {
                    display: hidden ? "none" : "flex",
                    margin: 12,
                    marginLeft: covered ? 12 : 0,
                    borderRadius: 14,
                    overflow: "hidden",
                  },
                ]
              : { flex: 1 },
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
