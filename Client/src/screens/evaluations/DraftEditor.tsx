import type { Evaluation } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { usePanes } from "../../routes/panes";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import { showScores } from "./evaluationValues";
import EvaluationPane from "./EvaluationPane";
import MarkFields from "./MarkFields";
import { useEvaluationForm } from "./useEvaluationForm";

export default function DraftEditor({
  draft,
}: {
  draft: Evaluation;
}): ReactElement {
  const { finish } = usePanes();
  const [deleting, setDeleting] = useState(false);
  const form = useEvaluationForm({
    defaults: {
      student: [{ id: draft.studentId, fullName: draft.studentName }],
      formId: draft.formId,
      scores: showScores(draft.criteria, draft.scores),
      comment: draft.comment,
    },
    criteriaOf: () => draft.criteria,
    draft,
  });
  return (
    <EvaluationPane
      title={draft.title}
      subtitle={dots(draft.studentName, t("status.draft"))}
      form={form}
    >
      <MarkFields form={form} criteria={draft.criteria} />
      <ActionButton
        kind="link"
        label={t("Delete draft")}
        disabled={form.pending}
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <ConfirmSheet
          title={t("Delete the draft?")}
          text={t("Its scores and comment cannot be brought back.")}
          confirm={t("Delete")}
          done={t("Draft deleted")}
          endpoint="deleteEvaluation"
          call={() => ({ id: draft.id })}
          onDone={() => finish()}
          onClose={() => setDeleting(false)}
        />
      )}
    </EvaluationPane>
  );
}
