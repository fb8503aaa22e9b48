import type { PortfolioEntry } from "@chairtime/contract";
import type { ReactElement, ReactNode } from "react";
import LinkRow from "../../components/cards/LinkRow";
import Panel from "../../components/cards/Panel";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import Pane from "../../components/layout/Pane";
import Section from "../../components/layout/Section";
import PhotoStrip from "../../components/photos/PhotoStrip";
import Words from "../../components/text/Words";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";

interface Props {
  entry: PortfolioEntry;
  footer?: ReactNode;
  children?: ReactNode;
}

/** What every reader sees of a portfolio entry. */
export default function EntryPane({
  entry,
  footer,
  children,
}: Props): ReactElement {
  const {
    linkedCaseId,
    linkedCaseCode,
    linkedEvaluationId,
    linkedEvaluationTitle,
  } = entry;
  return (
    <Pane
      title={entry.title}
      chip={<StatusChip status={entry.status} />}
      subtitle={dots(entry.studentName, entry.competency)}
      footer={footer}
    >
      {entry.feedback ? (
        <Section
          title={t("Feedback from {{name}}", {
            name: entry.reviewerName ?? "",
          })}
        >
          <Panel>
            <Words>{entry.feedback}</Words>
          </Panel>
        </Section>
      ) : null}
      <Section title={t("Reflection")}>
        <Panel>
          <Words>{entry.body}</Words>
          <PhotoStrip photos={entry.attachments} />
        </Panel>
      </Section>
      {/* A link grants no access, so it has a name only for those who may open it. */}
      <RowGroup>
        {linkedCaseId && linkedCaseCode ? (
          <LinkRow
            icon="toothOutline"
            title={t("Open case {{caseCode}}", { caseCode: linkedCaseCode })}
            to={{ name: "Case", params: { id: linkedCaseId } }}
          />
        ) : null}
        {linkedEvaluationId && linkedEvaluationTitle ? (
          <LinkRow
            icon="clipboardCheckOutline"
            title={linkedEvaluationTitle}
            subtitle={t("Evaluation")}
            to={{ name: "Evaluation", params: { id: linkedEvaluationId } }}
          />
        ) : null}
      </RowGroup>
      {children}
    </Pane>
  );
}
