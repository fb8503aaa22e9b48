import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import Section from "../../components/layout/Section";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { t } from "../../translations/i18n";
import PortfolioRows from "./PortfolioRows";

export default function OwnPortfolio(): ReactElement {
  const [{ user }, { open }] = [useViewer(), usePanes()];
  return (
    <Section title={t("Portfolio")}>
      <PortfolioRows
        studentId={user.id}
        empty={
          <Placeholder
            icon="folderAccountOutline"
            title={t("Add your first entry")}
            text={t(
              "Reflect on a case or an evaluation, and show what you learned. Only you see it until you submit it.",
            )}
          />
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
