import type { ReactElement } from "react";
import { t } from "../../translations/i18n";
import Placeholder from "./Placeholder";

export default function NotAvailable(): ReactElement {
  return (
    <Placeholder
      icon="lockOutline"
      title={t("Not available")}
      text={t("This does not exist, or it is not yours to see.")}
    />
  );
}
