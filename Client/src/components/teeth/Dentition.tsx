import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { t } from "../../translations/i18n";
import Words from "../text/Words";
import { type Marked, marksOf } from "./marks";
import Tooth from "./Tooth";
import { AREAS, quadrantOf } from "@chairtime/contract";

const LARGEST_TOOTH = 36;
const LEAST_TARGET = 44;

/** Both arches of one set of teeth. As a picker it has a row per quadrant, or two on a small phone, to keep each tooth large enough to tap. */
export default function Dentition({
  teeth,
  steps,
  picked,
  onPick,
}: {
  teeth: string[];
  steps: Marked[];
  picked?: string;
  onPick?(tooth: string): void;
}): ReactElement {
  const [width, setWidth] = useState(0);
  const [half, quarter] = [teeth.length / 2, teeth.length / 4];
  const arches = [teeth.slice(0, half), teeth.slice(half).reverse()];
  const rows = onPick
    ? arches.flatMap((arch) => [arch.slice(0, quarter), arch.slice(quarter)])
    : arches;
  const perQuadrantRow =
    width / quarter < LEAST_TARGET ? Math.ceil(quarter / 2) : quarter;
  const across = onPick ? perQuadrantRow : half;
  const size = Math.min(LARGEST_TOOTH, width / across - 1);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className={`gap-0.5 ${onPick ? "-mx-2.5" : ""}`}
    >
      {width > 0 &&
        rows.map((row, index) => (
          <View key={row[0]}>
            {onPick && (
              <Words size="tiny" tone="muted" className="px-2.5 pt-1">
                {AREAS[quadrantOf(row[0] ?? "")]}
              </Words>
            )}
            <View className={`flex-row ${onPick ? "flex-wrap" : ""}`}>
              {row.map((tooth) => {
                const marks = marksOf(tooth, steps);
                const number = (
                  <Words
                    key="number"
                    size={
                      size < 20
                        ? "micro"
                        : Object.keys(marks.faces).length > 0
                          ? "tinyStrong"
                          : "tiny"
                    }
                    maxFontSizeMultiplier={1}
                  >
                    {tooth}
                  </Words>
                );
                const drawing = (
                  <Tooth key="drawing" marks={marks} size={size} />
                );
                return onPick ? (
                  <Pressable
                    key={tooth}
                    role="radio"
                    aria-checked={tooth === picked}
                    aria-label={t("Tooth {{tooth}}", { tooth })}
                    onPress={() => onPick(tooth)}
                    style={{ width: `${100 / across}%` }}
                    className={`items-center rounded-small active:opacity-50 ${tooth === picked ? "bg-line" : ""}`}
                  >
                    {[number, drawing]}
                  </Pressable>
                ) : (
                  <View key={tooth} className="flex-1 items-center">
                    {index === 0 ? [number, drawing] : [drawing, number]}
                  </View>
                );
              })}
            </View>
          </View>
        ))}
    </View>
  );
}
