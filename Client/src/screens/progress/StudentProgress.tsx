import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import ProgressReport from "./ProgressReport";

export default function StudentProgress({
  params: { id },
}: ScreenProps<"StudentProgress">): ReactElement {
  return (
    <LoadedPane title={t("Progress")} reading={useRead("getUser", { id })}>
      {(student) => (
        <Pane title={student.fullName} subtitle={personDetail(student)}>
          <ProgressReport studentId={id} />
        </Pane>
      )}
    </LoadedPane>
  );
}
