import type { ReactElement } from "react";
import { Badge } from "react-native-paper";
import { FONTS, useColors } from "../../provider/theme";

/** The count on a tab's icon. The navigator's own badge pops in even with reduced motion. */
export default function TabBadge({
  count,
}: {
  count?: number;
}): ReactElement | null {
  const { tile } = useColors();
  return count ? (
    <Badge
      aria-hidden
      size={19}
      allowFontScaling={false}
      style={{
        position: "absolute",
        top: -3,
        start: 22,
        backgroundColor: tile,
        color: "#FFFFFF",
        fontFamily: FONTS.strong,
        fontSize: 12,
        lineHeight: 19,
      }}
    >
      {count > 99 ? "99+" : count}
    </Badge>
  ) : null;
}
