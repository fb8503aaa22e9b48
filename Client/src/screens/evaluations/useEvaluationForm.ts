import {
  type Criterion,
  type Evaluation,
  refusal,
  scoreErrors,
} from "@chairtime/contract";
import { useRef } from "react";
import { type ApiForm, useApiForm } from "../../components/forms/useApiForm";
import { usePanes } from "../../routes/panes";
import { announce } from "../../services/announcements";
import { useWrite } from "../../services/api/useWrite";
import { t } from "../../translations/i18n";
import { type EvaluationValues, readScores } from "./evaluationValues";

export type EvaluationEditing = ApiForm<EvaluationValues> & {
  saveDraft(): void;
  isComplete(): boolean;
};

interface Options {
  defaults: EvaluationValues;
  criteriaOf(formId: string): Criterion[];
  draft?: Evaluation;
  sessionId?: string;
}

/** Both buttons save a draft. Submit also insists on the required scores, and then sends that draft. */
export function useEvaluationForm({
  defaults,
  criteriaOf,
  draft,
  sessionId,
}: Options): EvaluationEditing {
  const { finish } = usePanes();
  const submitter = useWrite("submitEvaluation");
  const submitting = useRef(false);

  async function submitSaved(id: string): Promise<void> {
    try {
      await submitter.send({ id });
      announce(t("Evaluation submitted"));
    } catch (error) {
      announce(
        t("Your draft is saved, but submitting it failed. {{reason}}", {
          reason: (error as Error).message,
        }),
        "failure",
      );
    }
    // Even after a failure, so that trying again does not begin a second draft.
    finish({ name: "Evaluation", params: { id } });
  }

  const form: ApiForm<EvaluationValues> = useApiForm<
    "createEvaluation" | "editEvaluation",
    EvaluationValues
  >({
    endpoint: draft ? "editEvaluation" : "createEvaluation",
    defaults,
    version: draft?.version,
    toCall({ student, formId, scores, comment }, version) {
      const marks = { scores: readScores(criteriaOf(formId), scores), comment };
      const studentId = student[0]?.id ?? "";
      return draft
        ? { id: draft.id, body: { ...marks, version } }
        : { body: { ...marks, formId, studentId, sessionId } };
    },
    check({ formId, scores }) {
      const criteria = criteriaOf(formId);
      const faults = Object.entries(
        scoreErrors(criteria, readScores(criteria, scores), submitting.current),
      ) as [`scores.${string}`, string][];
      // A refusal names one field, and every blank criterion must be marked.
      for (const [field, message] of faults) form.setError(field, { message });
      const [first] = faults;
      return first && refusal("scores_invalid", first[1], first[0]);
    },
    fieldFor: (field) => ({ studentId: "student" })[field],
    async onSaved({ id }) {
      if (submitting.current) return submitSaved(id);
      announce(t("Draft saved"));
      finish();
    },
  });

  function save(andSubmit: boolean): void {
    submitting.current = andSubmit;
    form.submit();
  }

  function isComplete(): boolean {
    const { student, formId, scores } = form.getValues();
    const criteria = criteriaOf(formId);
    const faults = scoreErrors(criteria, readScores(criteria, scores), true);
    return (
      student.length > 0 && formId !== "" && Object.keys(faults).length === 0
    );
  }

  return {
    ...form,
    isComplete,
    pending: form.pending || submitter.pending,
    submit: () => save(true),
    saveDraft: () => save(false),
  };
}
