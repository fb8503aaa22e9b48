import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Words from "../text/Words";

const FOLDED_FROM = 31;
const SHOWN_WHEN_FOLDED = 20;

interface Props {
  chairCount: number;
  taken: number[];
  chosen?: number | null;
  /** Without it, no chair can be picked. */
  onPick?(chair: number): void;
}

/** A large clinic shows only the chosen chair and the first free ones until asked for all. */
export default function ChairMap({
  chairCount,
  taken,
  chosen,
  onPick,
}: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const [width, setWidth] = useState(0);
  const all = Array.from({ length: chairCount }, (_, index) => index + 1);
  const folded = chairCount >= FOLDED_FROM && !unfolded;
  const firstFree = all
    .filter((chair) => !taken.includes(chair))
    .slice(0, SHOWN_WHEN_FOLDED);
  const chairs = folded
    ? all.filter((chair) => chair === chosen || firstFree.includes(chair))
    : all;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View
        role="radiogroup"
        aria-label={t("Chairs")}
        className="-m-1 flex-row flex-wrap"
      >
        {chairs.map((chair) => {
          const [isTaken, isChosen] = [taken.includes(chair), chair === chosen];
          const ground = isChosen
            ? "border-action bg-action"
            : isTaken
              ? "border-line bg-line"
              : onPick
                ? "border-outline"
                : "border-line";
          return (
            <View
              key={chair}
              className="p-1"
              style={{ width: width > 600 ? "10%" : "20%" }}
            >
              <Pressable
                role="radio"
                aria-checked={isChosen}
                aria-label={
                  isTaken
                    ? t("Chair {{chair}}, taken", { chair })
                    : t("Chair {{chair}}", { chair })
                }
                disabled={isTaken || !onPick}
                onPress={() => onPick?.(chair)}
                className={`min-h-12 items-center justify-center rounded-small border active:opacity-60 ${ground}`}
              >
                <Words
                  size="label"
                  tone={
                    isChosen ? "white" : isTaken || !onPick ? "muted" : "ink"
                  }
                  className={isTaken && !isChosen ? "line-through" : ""}
                >
                  {chair}
                </Words>
              </Pressable>
            </View>
          );
        })}
      </View>
      {folded && (
        <ActionButton
          kind="link"
          label={t("Show all {{chairCount}} chairs", { chairCount })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </View>
  );
}
