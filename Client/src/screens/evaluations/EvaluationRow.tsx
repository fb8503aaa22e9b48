import { type Evaluation, formatDay, schoolDay } from "@chairtime/contract";
import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import { useViewer } from "../../provider/viewer";
import { dots } from "../../services/wording";
import EvaluationChip from "./EvaluationChip";

export default function EvaluationRow({
  evaluation,
}: {
  evaluation: Evaluation;
}): ReactElement {
  const { user, zone } = useViewer();
  const { id, title, status, submittedAt, createdAt } = evaluation;
  return (
    <LinkRow
      title={title}
      subtitle={dots(
        evaluation.studentId !== user.id && evaluation.studentName,
        evaluation.evaluatorId !== user.id && evaluation.evaluatorName,
        formatDay(schoolDay(submittedAt ?? createdAt, zone)),
      )}
      trailing={<EvaluationChip status={status} />}
      to={{ name: "Evaluation", params: { id } }}
    />
  );
}
