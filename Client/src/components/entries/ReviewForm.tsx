import { type ProcedureEntry, type Rating, RATINGS } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { announce } from "../../services/announcements";
import { useOffline } from "../../services/offline/connection";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import ChoiceChips from "../forms/ChoiceChips";
import DiscardGuard from "../forms/DiscardGuard";
import SubmitBar from "../forms/SubmitBar";
import { type ApiForm, useApiForm } from "../forms/useApiForm";
import CommentField from "./CommentField";

interface Review {
  reviewComment: string;
  rating: Rating | "";
  competencyPassed: "passed" | "failed" | "";
}

const RATING_OPTIONS = RATINGS.map((value) => ({
  value,
  label: t(`rating.${value}`),
}));
const VERDICTS = [
  { value: "passed", label: t("Passed") },
  { value: "failed", label: t("Not passed") },
];

function ReviewFields({
  control,
  competencyAttempt,
}: Pick<ApiForm<Review>, "control"> & {
  competencyAttempt: boolean;
}): ReactElement {
  return (
    <>
      {competencyAttempt && (
        <ChoiceChips
          control={control}
          name="competencyPassed"
          label={t("Competency attempt")}
          options={VERDICTS}
        />
      )}
      <ChoiceChips
        control={control}
        name="rating"
        label={t("Rating (optional)")}
        options={RATING_OPTIONS}
      />
      <CommentField
        control={control}
        name="reviewComment"
        label={t("Comment (needed to return)")}
      />
    </>
  );
}

/** Gives its fields and its buttons to `children`, since a pane keeps the buttons in reach below what scrolls. */
export default function ReviewForm({
  entry,
  children,
}: {
  entry: ProcedureEntry;
  children(fields: ReactElement, buttons: ReactElement): ReactElement;
}): ReactElement {
  const [returning, setReturning] = useState(false);
  const form = useApiForm<"approveEntry" | "returnEntry", Review>({
    endpoint: "approveEntry",
    defaults: { reviewComment: "", rating: "", competencyPassed: "" },
    toCall: ({ reviewComment, rating, competencyPassed }) => ({
      id: entry.id,
      body: {
        version: entry.version,
        reviewComment,
        rating: rating || null,
        competencyPassed: competencyPassed
          ? competencyPassed === "passed"
          : null,
      },
    }),
    onSaved: ({ status }) =>
      announce(
        status === "approved" ? t("Entry approved") : t("Entry returned"),
      ),
  });
  const offline = useOffline();
  const decide = (endpoint: "approveEntry" | "returnEntry"): void => {
    setReturning(endpoint === "returnEntry");
    form.submitTo(endpoint);
  };
  return children(
    <>
      <ReviewFields
        control={form.control}
        competencyAttempt={entry.competencyAttempt}
      />
      {/* A decision moves the queue on before its form has gone. */}
      <DiscardGuard
        control={form.control}
        field="reviewComment"
        off={form.pending}
      />
    </>,
    <SubmitBar
      form={{
        ...form,
        submit: () => decide("approveEntry"),
        pending: form.pending && !returning,
      }}
      kind="approve"
      icon="check"
      label={t("Approve")}
      disabled={form.pending}
      beside={
        <ActionButton
          grow
          kind="outline"
          label={t("Return")}
          busy={form.pending && returning}
          disabled={form.pending || offline}
          onPress={() => decide("returnEntry")}
        />
      }
    />,
  );
}
