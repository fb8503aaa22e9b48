import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import { useViewer } from "../../provider/viewer";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { dots, namesOf, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import BoardView from "./BoardView";

export default function Board({
  params: { id },
}: ScreenProps<"Board">): ReactElement {
  const { zone } = useViewer();
  return (
    <LoadedPane
      title={t("Chair board")}
      reading={useRead("getSession", { id }, { polled: true })}
    >
      {(session) => (
        <Pane
          fixed
          title={session.clinicName}
          subtitle={dots(whenOf(session, zone), namesOf(session.preceptors))}
        >
          <BoardView session={session} />
        </Pane>
      )}
    </LoadedPane>
  );
}
