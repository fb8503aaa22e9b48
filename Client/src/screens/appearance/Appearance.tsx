import type { ReactElement } from "react";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Pane from "../../components/layout/Pane";
import { usePreferences } from "../../services/preferences";
import { t } from "../../translations/i18n";

const CHOICES = {
  system: t("Same as the device"),
  light: t("Light"),
  dark: t("Dark"),
};

export default function Appearance(): ReactElement {
  const chosen = usePreferences((state) => state.appearance);
  return (
    <Pane title={t("Appearance")}>
      <RowGroup>
        {(Object.keys(CHOICES) as (keyof typeof CHOICES)[]).map(
          (appearance) => (
            <Row
              key={appearance}
              title={CHOICES[appearance]}
              choice={{ role: "radio", checked: appearance === chosen }}
              onPress={() => usePreferences.setState({ appearance })}
            />
          ),
        )}
      </RowGroup>
    </Pane>
  );
}
