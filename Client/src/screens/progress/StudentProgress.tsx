import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import { useViewer } from "../../provider/viewer";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import ProgressReport from "./ProgressReport";

export default function StudentProgress({
  params: { id },
}: ScreenProps<"StudentProgress">): ReactElement {
  const readsPortfolios = useViewer().role === "preceptor";
  return (
    <LoadedPane title={t("Progress")} reading={useRead("getUser", { id })}>
      {(student) => (
        <Pane title={student.fullName} subtitle={personDetail(student)}>
          <ProgressReport
            studentId={id}
            portfolio={
              readsPortfolios && (
                <RowGroup>
                  <LinkRow
                    icon="folderAccountOutline"
                    title={t("Portfolio")}
                    to={{ name: "StudentPortfolio", params: { id } }}
                  />
                </RowGroup>
              )
            }
          />
        </Pane>
      )}
    </LoadedPane>
  );
}
