import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import DraftGroup from "../../components/drafts/DraftGroup";
import Section from "../../components/layout/Section";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useDraftsOf } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";
import PortfolioRows from "./PortfolioRows";

export default function OwnPortfolio(): ReactElement {
  const [{ user }, { open }] = [useViewer(), usePanes()];
  const drafts = useDraftsOf("portfolio");
  return (
    <Section title={t("Portfolio")}>
      <DraftGroup drafts={drafts} />
      <PortfolioRows
        studentId={user.id}
        empty={
          drafts.length === 0 && (
            <Placeholder
              icon="folderAccountOutline"
              title={t("Add your first entry")}
              text={t(
                "Reflect on a case or an evaluation, and show what you learned. Only you see it until you submit it.",
              )}
            />
          )
        }
      />
      <ActionButton
        icon="plus"
        label={t("New entry")}
        onPress={() => open({ name: "NewPortfolioEntry" })}
      />
    </Section>
  );
}
