import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Section from "../../components/layout/Section";
import CompetencyChart from "../../components/progress/CompetencyChart";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import PortfolioRows from "./PortfolioRows";

export default function StudentPortfolio({
  params: { id },
}: ScreenProps<"StudentPortfolio">): ReactElement {
  const progress = useRead("getProgress", { id });
  return (
    <LoadedPane title={t("Portfolio")} reading={useRead("getUser", { id })}>
      {(student) => (
        <Pane title={t("Portfolio")} subtitle={student.fullName}>
          <Loaded reading={progress}>
            {({ items }) => <CompetencyChart studentId={id} items={items} />}
          </Loaded>
          <Section title={t("Entries")}>
            <PortfolioRows
              studentId={id}
              empty={
                <Placeholder
                  icon="folderAccountOutline"
                  title={t("No entries yet")}
                  text={t("Entries appear here once the student submits them.")}
                />
              }
            />
          </Section>
        </Pane>
      )}
    </LoadedPane>
  );
}
