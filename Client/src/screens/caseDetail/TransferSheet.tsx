import type { Person } from "@chairtime/contract";
import type { ReactElement } from "react";
import Sheet from "../../components/dialogs/Sheet";
import PeopleField from "../../components/forms/PeopleField";
import SubmitBar from "../../components/forms/SubmitBar";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { announce } from "../../services/announcements";
import { t } from "../../translations/i18n";

export default function TransferSheet({
  caseId,
  onClose,
}: {
  caseId: string;
  onClose(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "transferCase",
    defaults: { studentId: [] as Person[], note: "" },
    toCall: ({ studentId, note }) => ({
      id: caseId,
      body: { studentId: studentId[0]?.id ?? "", note },
    }),
    onSaved() {
      announce(t("Case transferred"));
      onClose();
    },
  });
  return (
    <Sheet
      title={t("Transfer this case")}
      onClose={onClose}
      footer={<SubmitBar form={form} label={t("Transfer")} />}
    >
      <PeopleField
        control={form.control}
        name="studentId"
        label={t("New student")}
        role="student"
        hint={t(
          "Coming visits are cancelled, and listed for them to book again.",
        )}
      />
      <TextField
        control={form.control}
        name="note"
        label={t("Handover note")}
        clinical
        multiline
      />
    </Sheet>
  );
}
