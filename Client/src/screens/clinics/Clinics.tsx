import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import ListPane from "../../components/layout/ListPane";
import { useWholeList } from "../../services/api/reads";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function Clinics(): ReactElement {
  return (
    <ListPane
      title={t("Clinics")}
      reading={useWholeList("listClinics")}
      add={{ label: t("New clinic"), to: { name: "NewClinic" } }}
      empty={{
        icon: "hospitalBuilding",
        title: t("No clinics yet"),
        text: t("A clinic holds the chairs that students book."),
      }}
    >
      {(clinics) => (
        <RowGroup>
          {clinics.map(({ id, name, location, chairCount, active }) => (
            <LinkRow
              key={id}
              title={name}
              subtitle={dots(t("chairs", { count: chairCount }), location)}
              trailing={!active && <StatusChip status="inactive" />}
              to={{ name: "EditClinic", params: { id } }}
            />
          ))}
        </RowGroup>
      )}
    </ListPane>
  );
}
