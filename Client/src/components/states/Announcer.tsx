import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_HEIGHT, useColors } from "../../provider/theme";
import {
  dismissAnnouncement,
  useAnnouncement,
} from "../../services/announcements";
import Icon from "../icons/Icon";
import { useBottomBarHeight } from "../layout/BottomBar";
import { useOnTop } from "../lock/Lockable";
import Words from "../text/Words";

const SHOWN_MS = { success: 3000, failure: 9000 };
/** More than the margin around a tablet's detail pane. */
const CLEARANCE = 20;

/**
 * Says how a one-tap action went, clear of the tabs and of the main action, and never takes a tap.
 * Each dialog has its own, since a modal hides what lies under it from eyes and screen readers alike.
 */
export default function Announcer({
  edge,
}: {
  edge: "top" | "bottom";
}): ReactElement {
  const onTop = useOnTop();
  const current = useAnnouncement((state) => (onTop ? state.current : null));
  const [insets, bar, { idle, refused, onChip }] = [
    useSafeAreaInsets(),
    useBottomBarHeight(),
    useColors(),
  ];
  useEffect(() => {
    if (!current) return undefined;
    AccessibilityInfo.announceForAccessibility(current.text);
    // Paper's timer would not start again for a second message.
    const timer = setTimeout(dismissAnnouncement, SHOWN_MS[current.kind]);
    return () => clearTimeout(timer);
  }, [current]);

  const failed = current?.kind === "failure";
  return (
    <View
      role="status"
      className="absolute inset-x-4"
      style={[
        { pointerEvents: "none" },
        edge === "top"
          ? { top: insets.top + 6 }
          : { bottom: insets.bottom + TAB_BAR_HEIGHT + bar + CLEARANCE },
      ]}
    >
      {current && (
        <Snackbar
          visible
          duration={Infinity}
          onDismiss={dismissAnnouncement}
          accessibilityLiveRegion="none"
          pointerEvents="none"
          wrapperStyle={{
            position: "relative",
            alignItems: "center",
            paddingBottom: 0,
          }}
          style={{
            margin: 0,
            borderRadius: 10,
            backgroundColor: failed ? refused : idle,
          }}
          contentStyle={{ flex: -1, maxWidth: 520, marginVertical: 13 }}
        >
          <View className="flex-row items-center gap-2">
            <Icon
              name={failed ? "alertCircleOutline" : "check"}
              color={onChip}
            />
            <Words tone="onChip" className="shrink">
              {current.text}
            </Words>
          </View>
        </Snackbar>
      )}
    </View>
  );
}
