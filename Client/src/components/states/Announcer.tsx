import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOW, useColors } from "../../provider/theme";
import {
  dismissAnnouncement,
  useAnnouncement,
} from "../../services/announcements";
import Icon from "../icons/Icon";
import Words from "../text/Words";

const SHOWN_MS = { success: 3000, failure: 9000 };

/** Says how a one-tap action went. It lies over the tab bar, clear of titles and buttons, and never takes a tap. */
export default function Announcer(): ReactElement {
  const current = useAnnouncement((state) => state.current);
  const [{ bottom }, { onChip }] = [useSafeAreaInsets(), useColors()];
  useEffect(() => {
    if (!current) return undefined;
    AccessibilityInfo.announceForAccessibility(current.text);
    const timer = setTimeout(dismissAnnouncement, SHOWN_MS[current.kind]);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View
      role="status"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + 7, pointerEvents: "none" }}
    >
      {current && (
        <Animated.View
          entering={FadeIn.duration(120)}
          style={{ maxWidth: "100%" }}
        >
          <View
            className={`max-w-[560px] flex-row items-center gap-2 rounded-medium px-4 py-3 ${current.kind === "failure" ? "bg-refused" : "bg-idle"}`}
            style={SHADOW}
          >
            <Icon
              name={current.kind === "failure" ? "alertCircleOutline" : "check"}
              color={onChip}
            />
            <Words tone="onChip" className="shrink">
              {current.text}
            </Words>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
