import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import ListPane from "../../components/layout/ListPane";
import { useToday } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { daysOf, dots } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function Terms(): ReactElement {
  const today = useToday();
  return (
    <ListPane
      title={t("Terms")}
      reading={useWholeList("listTerms")}
      add={{ label: t("New term"), to: { name: "NewTerm" } }}
      empty={{
        icon: "calendarRangeOutline",
        title: t("No terms yet"),
        text: t("Every session belongs to a term, so start with one."),
      }}
    >
      {(terms) => (
        <RowGroup>
          {[...terms]
            .reverse()
            .map(({ id, name, startDate, endDate, sessionCount }) => (
              <LinkRow
                key={id}
                title={name}
                subtitle={dots(
                  daysOf(startDate, endDate),
                  t("sessions", { count: sessionCount }),
                )}
                trailing={
                  startDate <= today &&
                  today <= endDate && (
                    <StatusChip status="in_treatment" label={t("Under way")} />
                  )
                }
                to={{ name: "EditTerm", params: { id } }}
              />
            ))}
        </RowGroup>
      )}
    </ListPane>
  );
}
