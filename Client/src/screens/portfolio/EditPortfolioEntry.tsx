import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import PortfolioForm from "./PortfolioForm";

export default function EditPortfolioEntry({
  params: { id },
}: ScreenProps<"EditPortfolioEntry">): ReactElement {
  return (
    <LoadedPane
      title={t("Edit draft")}
      reading={useRead("getPortfolioEntry", { id })}
    >
      {(draft) => <PortfolioForm draft={draft} />}
    </LoadedPane>
  );
}
