import { type ReactElement, type ReactNode, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import QuestionSheet from "../../components/dialogs/QuestionSheet";
import EditorPane from "../../components/forms/EditorPane";
import { t } from "../../translations/i18n";
import type { EvaluationEditing } from "./useEvaluationForm";

/** Submitting cannot be undone, so it asks first, unless the form is about to be refused. */
export default function EvaluationPane({
  form,
  children,
  ...heading
}: {
  title: string;
  subtitle?: string;
  form: EvaluationEditing;
  children: ReactNode;
}): ReactElement {
  const [asking, setAsking] = useState(false);
  function submit(): void {
    setAsking(false);
    form.submit();
  }
  return (
    <EditorPane
      {...heading}
      form={{
        ...form,
        submit: () => (form.isComplete() ? setAsking(true) : submit()),
      }}
      submitLabel={t("Submit")}
      beside={
        <ActionButton
          grow
          kind="outline"
          label={t("Save draft")}
          disabled={form.pending}
          onPress={form.saveDraft}
        />
      }
    >
      {children}
      {asking && (
        <QuestionSheet
          title={t("Submit the evaluation?")}
          text={t("The student can then read it, and it cannot change.")}
          confirm={t("Submit now")}
          onConfirm={submit}
          onClose={() => setAsking(false)}
        />
      )}
    </EditorPane>
  );
}
