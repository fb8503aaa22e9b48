import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import { useViewer } from "../../provider/viewer";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import StaffSession from "./StaffSession";
import StudentSession from "./StudentSession";

export default function Session({
  params: { id, caseId },
}: ScreenProps<"Session">): ReactElement {
  const { role } = useViewer();
  return (
    <LoadedPane
      title={t("Session")}
      reading={useRead("getSession", { id }, { polled: true })}
    >
      {(session) =>
        role === "student" ? (
          <StudentSession session={session} caseId={caseId} />
        ) : (
          <StaffSession session={session} />
        )
      }
    </LoadedPane>
  );
}
