import type { Criterion } from "@chairtime/contract";
import type { ReactElement } from "react";
import TextField from "../../components/forms/TextField";
import Section from "../../components/layout/Section";
import Words from "../../components/text/Words";
import { t } from "../../translations/i18n";
import ScoreField from "./ScoreField";
import type { EvaluationEditing } from "./useEvaluationForm";

/** What a new evaluation and a reopened draft have in common. */
export default function MarkFields({
  form,
  criteria,
}: {
  form: EvaluationEditing;
  criteria: Criterion[];
}): ReactElement {
  const graded = criteria.some(({ scale }) => scale === "five_point");
  return (
    <>
      {criteria.length > 0 && (
        <Section
          title={t("Scores")}
          aside={graded ? t("5 is best") : undefined}
        >
          {criteria.map((criterion) => (
            <ScoreField
              key={criterion.key}
              control={form.control}
              criterion={criterion}
            />
          ))}
        </Section>
      )}
      <TextField
        control={form.control}
        name="comment"
        label={t("Comment (optional)")}
        clinical
        multiline
      />
      <Words size="small" tone="muted">
        {t("Only you see a draft.")}
      </Words>
    </>
  );
}
