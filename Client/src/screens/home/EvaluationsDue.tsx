import type { Home } from "@chairtime/contract";
import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import { t } from "../../translations/i18n";
import EvaluationRow from "../evaluations/EvaluationRow";

const STUDENT_ROWS = 5;

export default function EvaluationsDue({
  home: { evaluations, unevaluated },
}: {
  home: Home;
}): ReactElement {
  return (
    <RowGroup
      title={t("Evaluations due")}
      aside={String(evaluations.count + unevaluated.length)}
    >
      {evaluations.items.map((evaluation) => (
        <EvaluationRow key={evaluation.id} evaluation={evaluation} />
      ))}
      {unevaluated.slice(0, STUDENT_ROWS).map(({ id, fullName }) => (
        <LinkRow
          key={id}
          title={fullName}
          subtitle={t("Not evaluated yet")}
          to={{ name: "NewEvaluation", params: { studentId: id } }}
        />
      ))}
    </RowGroup>
  );
}
