import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import DraftEditor from "./DraftEditor";
import SubmittedEvaluation from "./SubmittedEvaluation";

export default function Evaluation({
  params: { id },
}: ScreenProps<"Evaluation">): ReactElement {
  return (
    <LoadedPane
      title={t("Evaluation")}
      reading={useRead("getEvaluation", { id })}
    >
      {(evaluation) =>
        evaluation.status === "draft" ? (
          <DraftEditor draft={evaluation} />
        ) : (
          <SubmittedEvaluation evaluation={evaluation} />
        )
      }
    </LoadedPane>
  );
}
