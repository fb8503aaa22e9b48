import type { ReactElement } from "react";
import PagedRows from "../../components/cards/PagedRows";
import EntryRow from "../../components/entries/EntryRow";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { usePagedList } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function EntriesToReview(): ReactElement {
  return (
    <Pane fixed title={t("Entries to review")}>
      <PagedRows
        reading={usePagedList("listEntries", { status: "submitted" })}
        row={(entry) => <EntryRow entry={entry} />}
        empty={
          <Placeholder
            icon="checkCircleOutline"
            title={t("Every entry is reviewed")}
          />
        }
      />
    </Pane>
  );
}
