import type { ReactElement } from "react";
import Page from "../../components/layout/Page";
import { useViewer } from "../../provider/viewer";
import { t } from "../../translations/i18n";
import OwnPortfolio from "../portfolio/OwnPortfolio";
import ProgressReport from "./ProgressReport";

export default function OwnProgress(): ReactElement {
  return (
    <Page title={t("Progress")}>
      <ProgressReport
        studentId={useViewer().user.id}
        portfolio={<OwnPortfolio />}
      />
    </Page>
  );
}
