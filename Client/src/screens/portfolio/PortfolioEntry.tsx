import type { ReactElement } from "react";
import { useSubmitted } from "../../components/drafts/useSubmitted";
import LoadedPane from "../../components/layout/LoadedPane";
import { useViewer } from "../../provider/viewer";
import type { ScreenProps } from "../../routes/screenMap";
import { useDraft } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";
import EntryPane from "./EntryPane";
import PortfolioEditor from "./PortfolioEditor";
import ReviewPane from "./ReviewPane";

function Submitted({ id }: { id: string }): ReactElement {
  const { user, role } = useViewer();
  return (
    <LoadedPane
      title={t("Portfolio entry")}
      reading={useSubmitted("getPortfolioEntry", id)}
    >
      {(entry) =>
        entry.status === "submitted" &&
        role === "preceptor" &&
        entry.studentId !== user.id ? (
          <ReviewPane key={id} entry={entry} />
        ) : (
          <EntryPane entry={entry} />
        )
      }
    </LoadedPane>
  );
}

export default function PortfolioEntry({
  params: { id },
}: ScreenProps<"PortfolioEntry">): ReactElement {
  return useDraft("portfolio", id) ? (
    <PortfolioEditor key={id} id={id} />
  ) : (
    <Submitted id={id} />
  );
}
