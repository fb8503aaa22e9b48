import type { PortfolioEntry } from "@chairtime/contract";
import type { ReactElement } from "react";
import DiscardGuard from "../../components/forms/DiscardGuard";
import SubmitBar from "../../components/forms/SubmitBar";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { announce } from "../../services/announcements";
import { t } from "../../translations/i18n";
import EntryPane from "./EntryPane";

export default function ReviewPane({
  entry,
}: {
  entry: PortfolioEntry;
}): ReactElement {
  const form = useApiForm({
    endpoint: "reviewPortfolioEntry",
    defaults: { feedback: "" },
    toCall: (body) => ({ id: entry.id, body }),
    onSaved: () => announce(t("Entry reviewed")),
  });
  return (
    <EntryPane
      entry={entry}
      footer={
        <SubmitBar
          form={form}
          kind="approve"
          icon="check"
          label={t("Mark reviewed")}
        />
      }
    >
      <TextField
        control={form.control}
        name="feedback"
        label={t("Feedback")}
        clinical
        multiline
      />
      {/* A saved review opens the next item in the queue, which must not ask. */}
      {!form.pending && <DiscardGuard control={form.control} />}
    </EntryPane>
  );
}
