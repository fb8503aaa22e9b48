import type { ProcedureEntry } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { announce } from "../../services/announcements";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import SubmitBar from "../forms/SubmitBar";
import TextField from "../forms/TextField";
import { useApiForm } from "../forms/useApiForm";

export default function ReviewForm({
  entry,
}: {
  entry: ProcedureEntry;
}): ReactElement {
  const [returning, setReturning] = useState(false);
  const form = useApiForm<
    "approveEntry" | "returnEntry",
    { reviewComment: string }
  >({
    endpoint: "approveEntry",
    defaults: { reviewComment: "" },
    toCall: ({ reviewComment }) => ({
      id: entry.id,
      body: { version: entry.version, reviewComment },
    }),
    onSaved: ({ status }) =>
      announce(
        status === "approved" ? t("Entry approved") : t("Entry returned"),
      ),
  });
  const decide = (endpoint: "approveEntry" | "returnEntry"): void => {
    setReturning(endpoint === "returnEntry");
    form.submitTo(endpoint);
  };
  return (
    <>
      <TextField
        control={form.control}
        name="reviewComment"
        label={t("Comment (needed to return)")}
        clinical
        multiline
      />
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
            disabled={form.pending}
            onPress={() => decide("returnEntry")}
          />
        }
      />
    </>
  );
}
