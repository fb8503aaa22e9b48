import type { ReactElement } from "react";
import { useSubmitted } from "../../components/drafts/useSubmitted";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useWholeList } from "../../services/api/reads";
import { useDraft } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";
import EvaluationEditor from "./EvaluationEditor";
import SubmittedEvaluation from "./SubmittedEvaluation";

function Submitted({ id }: { id: string }): ReactElement {
  return (
    <LoadedPane
      title={t("Evaluation")}
      reading={useSubmitted("getEvaluation", id)}
    >
      {(evaluation) => <SubmittedEvaluation evaluation={evaluation} />}
    </LoadedPane>
  );
}

export default function Evaluation({
  params: { id },
}: ScreenProps<"Evaluation">): ReactElement {
  const isDraft = Boolean(useDraft("evaluation", id));
  const forms =
    useWholeList("listForms", undefined, { enabled: isDraft }).data ?? [];
  return isDraft ? (
    <EvaluationEditor key={id} id={id} forms={forms} />
  ) : (
    <Submitted id={id} />
  );
}
