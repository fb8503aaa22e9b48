import {
  AREAS,
  describeSite,
  formatSite,
  isFrontTooth,
  parseSite,
  PERMANENT_TEETH,
  PRIMARY_TEETH,
  type Surface,
  SURFACES,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import ChipGroup from "../buttons/ChipGroup";
import ToggleChip from "../buttons/ToggleChip";
import type { Option } from "../dialogs/OptionSheet";
import Sheet from "../dialogs/Sheet";
import ButtonRow from "../layout/ButtonRow";
import Dentition from "./Dentition";

const VIEWS = {
  permanent: t("Permanent"),
  primary: t("Primary"),
  area: t("Quadrant or arch"),
};

function optionsOf<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
  }));
}

export default function SiteSheet({
  value,
  onChoose,
  onClose,
}: {
  value: string;
  onChoose(site: string): void;
  onClose(): void;
}): ReactElement {
  const [site, setSite] = useState(parseSite(value));
  const onTooth = site && "tooth" in site ? site : undefined;
  const [view, setView] = useState<keyof typeof VIEWS>(
    site && !onTooth
      ? "area"
      : /^[A-T]/.test(onTooth?.tooth ?? "")
        ? "primary"
        : "permanent",
  );
  const text = site ? formatSite(site) : "";
  const surfaces: Surface[] =
    onTooth && isFrontTooth(onTooth.tooth)
      ? ["M", "I", "D", "F", "L"]
      : ["M", "O", "D", "B", "L"];
  const choose = (chosen: string): void => {
    onChoose(chosen);
    onClose();
  };

  const footer = (
    <>
      {onTooth && (
        <View
          role="group"
          aria-label={t("Surfaces")}
          className="flex-row flex-wrap justify-center gap-1.5"
        >
          {surfaces.map((surface) => (
            <ToggleChip
              key={surface}
              label={surface}
              on={onTooth.surfaces.includes(surface)}
              onPress={() =>
                setSite({
                  ...onTooth,
                  surfaces: SURFACES.filter(
                    (each) =>
                      (each === surface) !== onTooth.surfaces.includes(each),
                  ),
                })
              }
            />
          ))}
        </View>
      )}
      <ButtonRow>
        <ActionButton
          grow
          kind="outline"
          label={t("No site")}
          onPress={() => choose("")}
        />
        <ActionButton
          grow
          label={
            text ? t("Use {{site}}", { site: describeSite(text) }) : t("Use")
          }
          disabled={!text}
          onPress={() => choose(text)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={t("Site")} onClose={onClose} footer={footer}>
      <ChipGroup
        role="radio"
        label={t("Kind of site")}
        options={optionsOf(VIEWS)}
        chosen={[view]}
        onPress={(chosen) => setView(chosen)}
      />
      {view === "area" ? (
        <ChipGroup
          role="radio"
          label={VIEWS.area}
          options={optionsOf(AREAS)}
          chosen={[text]}
          onPress={(area) => setSite({ area })}
        />
      ) : (
        <Dentition
          teeth={view === "primary" ? PRIMARY_TEETH : PERMANENT_TEETH}
          steps={[{ site: text, done: false }]}
          picked={onTooth?.tooth}
          onPick={(tooth) => setSite({ tooth, surfaces: [] })}
        />
      )}
    </Sheet>
  );
}
