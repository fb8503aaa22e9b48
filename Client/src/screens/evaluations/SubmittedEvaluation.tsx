import {
  type Criterion,
  type Evaluation,
  formatMoment,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import Panel from "../../components/cards/Panel";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Pane from "../../components/layout/Pane";
import Section from "../../components/layout/Section";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { useAction } from "../../services/api/useAction";
import { t } from "../../translations/i18n";
import EvaluationChip from "./EvaluationChip";
import { scoreName } from "../../services/scoreName";

function result(scale: Criterion["scale"], score?: number): string {
  if (score === undefined) return t("Not scored");
  return scale === "five_point"
    ? t("{{score}} of 5", { score })
    : scoreName(scale, score);
}

export default function SubmittedEvaluation({
  evaluation,
}: {
  evaluation: Evaluation;
}): ReactElement {
  const { user, zone } = useViewer();
  const acknowledge = useAction(
    "acknowledgeEvaluation",
    t("Evaluation acknowledged"),
  );
  const { id, status, scores, comment, submittedAt, acknowledgedAt } =
    evaluation;
  return (
    <Pane
      title={evaluation.title}
      chip={<EvaluationChip status={status} />}
      subtitle={evaluation.studentName}
      footer={
        status === "submitted" &&
        evaluation.studentId === user.id && (
          <>
            <Words size="small" tone="muted">
              {t(
                "Acknowledging says that you have read this. It does not mean that you agree.",
              )}
            </Words>
            <ActionButton
              label={t("Acknowledge")}
              needsServer
              busy={acknowledge.pending}
              onPress={() => acknowledge.run({ id })}
            />
          </>
        )
      }
    >
      {submittedAt ? (
        <Words size="small" tone="muted">
          {t("Submitted by {{name}}, {{moment}}. It cannot change.", {
            name: evaluation.evaluatorName,
            moment: formatMoment(submittedAt, zone),
          })}
        </Words>
      ) : null}
      <RowGroup title={t("Scores")}>
        {evaluation.criteria.map(({ key, label, scale }) => (
          <Row
            key={key}
            title={label}
            trailing={<Words>{result(scale, scores[key])}</Words>}
          />
        ))}
      </RowGroup>
      {comment ? (
        <Section title={t("Comment")}>
          <Panel>
            <Words>{comment}</Words>
          </Panel>
        </Section>
      ) : null}
      {acknowledgedAt ? (
        <Callout
          text={t(
            "Acknowledged {{moment}}. That means it was read, not that the student agrees.",
            { moment: formatMoment(acknowledgedAt, zone) },
          )}
        />
      ) : null}
    </Pane>
  );
}
