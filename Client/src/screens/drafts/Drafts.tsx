import type { ReactElement } from "react";
import DraftGroup from "../../components/drafts/DraftGroup";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { standingOf, useDrafts } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";

export default function Drafts(): ReactElement {
  const [{ role }, drafts] = [useViewer(), useDrafts()];
  const groups = {
    attention: t("Need your attention"),
    waiting: t("Waiting to sync"),
    synced: t("Also on your other devices"),
  };
  return (
    <Pane title={t("Drafts on this device")}>
      {drafts.length === 0 && (
        <Placeholder
          icon="contentSaveOutline"
          title={t("No drafts")}
          text={
            role === "student"
              ? t(
                  "Procedure notes and portfolio entries are saved here as you type, offline too.",
                )
              : t("Evaluations are saved here as you type, offline too.")
          }
        />
      )}
      {Object.entries(groups).map(([group, title]) => (
        <DraftGroup
          key={group}
          title={title}
          drafts={drafts.filter((draft) => standingOf(draft) === group)}
        />
      ))}
    </Pane>
  );
}
