import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../provider/theme";
import * as glyphs from "./glyphs";

export type IconName = keyof typeof glyphs;

// Each glyph is the markup of a single path.
const OUTLINES = Object.fromEntries(
  Object.entries(glyphs).map(([name, { body }]) => [
    name,
    / d="([^"]+)"/.exec(body)?.[1],
  ]),
);

export default memo(function Icon({
  name,
  size = 22,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  const { ink } = useColors();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      aria-hidden
      style={{ flexShrink: 0 }}
    >
      <Path d={OUTLINES[name]} fill={color ?? ink} />
    </Svg>
  );
});
