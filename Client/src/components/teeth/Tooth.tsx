import { Fragment, type ReactElement } from "react";
import Svg, { Circle, Path, Polygon, Rect } from "react-native-svg";
import { useColors } from "../../provider/theme";
import type { Face, Mark, ToothMarks } from "./marks";

const FACES: Record<Face, { points: string; middle: [number, number] }> = {
  top: { points: "2,2 34,2 25,11 11,11", middle: [18, 6.5] },
  bottom: { points: "2,34 34,34 25,25 11,25", middle: [18, 29.5] },
  left: { points: "2,2 11,11 11,25 2,34", middle: [6.5, 18] },
  right: { points: "34,2 25,11 25,25 34,34", middle: [29.5, 18] },
  centre: { points: "11,11 25,11 25,25 11,25", middle: [18, 18] },
};

/** One shape for all five faces, since a chart draws 32 teeth and most are bare. */
const OUTLINE = Object.values(FACES)
  .map(({ points }) => `M${points}Z`)
  .join("");

/** Planned work carries a dot, so that it differs from finished work by more than colour. */
export default function Tooth({
  marks,
  size,
}: {
  marks: ToothMarks;
  size: number;
}): ReactElement {
  const colors = useColors();
  const fill = (mark?: Mark): string =>
    mark === "done" ? colors.done : colors.underWay;
  return (
    <Svg width={size} height={(size * 41) / 36} viewBox="0 0 36 41" aria-hidden>
      {(Object.keys(FACES) as Face[])
        .filter((face) => marks.faces[face])
        .map((face) => (
          <Fragment key={face}>
            <Polygon
              points={FACES[face].points}
              fill={fill(marks.faces[face])}
            />
            {marks.faces[face] === "planned" && (
              <Circle
                cx={FACES[face].middle[0]}
                cy={FACES[face].middle[1]}
                r={1.8}
                fill={colors.onChip}
              />
            )}
          </Fragment>
        ))}
      <Path
        d={OUTLINE}
        fill="none"
        stroke={colors.outline}
        strokeLinejoin="round"
      />
      {marks.area && (
        <Rect
          x={marks.area === "done" ? 0 : 8}
          y={37}
          width={marks.area === "done" ? 36 : 20}
          height={3.5}
          fill={fill(marks.area)}
        />
      )}
      {marks.extra && (
        <Circle
          cx={31}
          cy={5}
          r={5}
          fill={fill(marks.extra)}
          stroke={colors.pane}
        />
      )}
    </Svg>
  );
}
