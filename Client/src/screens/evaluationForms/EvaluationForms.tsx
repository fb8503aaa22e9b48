import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import ListPane from "../../components/layout/ListPane";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function EvaluationForms(): ReactElement {
  return (
    <ListPane
      title={t("Evaluation forms")}
      reading={useWholeList("listForms")}
      add={{ label: t("New form"), to: { name: "NewEvaluationForm" } }}
      empty={{
        icon: "formatListChecks",
        title: t("No forms yet"),
        text: t("Preceptors need a form before they can evaluate a student."),
      }}
    >
      {(forms) => (
        <RowGroup>
          {forms.map(({ id, title, criteria, active }) => (
            <LinkRow
              key={id}
              title={title}
              subtitle={t("criteria", { count: criteria.length })}
              trailing={!active && <StatusChip status="inactive" />}
              to={{ name: "EditEvaluationForm", params: { id } }}
            />
          ))}
        </RowGroup>
      )}
    </ListPane>
  );
}
