import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import FilterButton from "../../components/buttons/FilterButton";
import Sheet from "../../components/dialogs/Sheet";
import ButtonRow from "../../components/layout/ButtonRow";
import Words from "../../components/text/Words";
import { t } from "../../translations/i18n";

interface Props {
  chairCount: number;
  own?: number[];
  suggested: number[];
  onChoose(own?: number[]): void;
}

/** Looks like a ToggleChip, which is too slow to draw for a clinic of 200 chairs. */
function ChairToggle({
  chair,
  on,
  onPress,
}: {
  chair: number;
  on: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={on}
      onPress={onPress}
      className={`min-h-12 min-w-12 items-center justify-center rounded-medium px-2 active:opacity-70 ${on ? "bg-idle" : "bg-card"}`}
    >
      <Words size={on ? "strong" : "body"} tone={on ? "onChip" : "ink"}>
        {chair}
      </Words>
    </Pressable>
  );
}

export default function OwnChairsFilter({
  chairCount,
  own,
  suggested,
  onChoose,
}: Props): ReactElement {
  const [ticked, setTicked] = useState<number[]>();
  const choose = (chairs?: number[]): void => {
    onChoose(chairs);
    setTicked(undefined);
  };
  const footer = (
    <ButtonRow>
      <ActionButton
        grow
        kind="outline"
        label={t("All chairs")}
        onPress={() => choose()}
      />
      <ActionButton
        grow
        label={t("Only these")}
        disabled={!ticked?.length}
        onPress={() => choose(ticked)}
      />
    </ButtonRow>
  );
  return (
    <>
      <FilterButton
        name={t("Chairs")}
        value={own ? t("My chairs") : t("All chairs")}
        onPress={() => setTicked(own ?? suggested)}
      />
      {ticked && (
        <Sheet
          title={t("Which chairs are yours?")}
          onClose={() => setTicked(undefined)}
          footer={footer}
        >
          <View className="flex-row flex-wrap gap-2">
            {Array.from({ length: chairCount }, (_, index) => index + 1).map(
              (chair) => (
                <ChairToggle
                  key={chair}
                  chair={chair}
                  on={ticked.includes(chair)}
                  onPress={() =>
                    setTicked(
                      ticked.includes(chair)
                        ? ticked.filter((each) => each !== chair)
                        : [...ticked, chair],
                    )
                  }
                />
              ),
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}
