import type { Home } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import LinkRow from "../../components/cards/LinkRow";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import { t } from "../../translations/i18n";
import EvaluationRow from "../evaluations/EvaluationRow";

export default function EvaluationsDue({
  home: { evaluations, unevaluated },
}: {
  home: Home;
}): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <RowGroup title={t("Evaluations due")}>
      {evaluations.items.map((evaluation) => (
        <EvaluationRow key={evaluation.id} evaluation={evaluation} />
      ))}
      {unevaluated.length > 0 && (
        <Row
          icon="accountGroupOutline"
          title={t("unevaluated", { count: unevaluated.length })}
          subtitle={unfolded ? t("Hide names") : t("Show names")}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded &&
        unevaluated.map(({ id, fullName }) => (
          <LinkRow
            key={id}
            title={fullName}
            to={{ name: "NewEvaluation", params: { studentId: id } }}
          />
        ))}
    </RowGroup>
  );
}
