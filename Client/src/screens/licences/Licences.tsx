import Constants from "expo-constants";
import type { ReactElement } from "react";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Pane from "../../components/layout/Pane";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";

const LIBRARIES: Record<"name" | "version" | "license", string>[] =
  Constants.expoConfig?.extra?.libraries ?? [];

export default function Licences(): ReactElement {
  return (
    <Pane title={t("Licences")}>
      <RowGroup title={t("Open-source libraries in this app")}>
        {LIBRARIES.map(({ name, version, license }) => (
          <Row key={name} title={name} subtitle={dots(version, license)} />
        ))}
      </RowGroup>
    </Pane>
  );
}
