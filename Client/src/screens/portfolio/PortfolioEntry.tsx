import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import { useViewer } from "../../provider/viewer";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import DraftPane from "./DraftPane";
import EntryPane from "./EntryPane";
import ReviewPane from "./ReviewPane";

export default function PortfolioEntry({
  params: { id },
}: ScreenProps<"PortfolioEntry">): ReactElement {
  const { user, role } = useViewer();
  return (
    <LoadedPane
      title={t("Portfolio entry")}
      reading={useRead("getPortfolioEntry", { id })}
    >
      {(entry) => {
        if (entry.status === "draft") return <DraftPane draft={entry} />;
        const reviews =
          entry.status === "submitted" &&
          role === "preceptor" &&
          entry.studentId !== user.id;
        return reviews ? (
          <ReviewPane key={id} entry={entry} />
        ) : (
          <EntryPane entry={entry} />
        );
      }}
    </LoadedPane>
  );
}
