import {
  type CaseSummary,
  type Person,
  transferRefusal,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import Sheet from "../../components/dialogs/Sheet";
import StudentField from "../../components/steps/StudentField";
import { useRead } from "../../services/api/reads";
import SubmitBar from "../../components/forms/SubmitBar";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { announce } from "../../services/announcements";
import { useNow } from "../../services/clock";
import { t } from "../../translations/i18n";

export default function TransferSheet({
  detail,
  onClose,
}: {
  detail: CaseSummary;
  onClose(): void;
}): ReactElement {
  const suggestions = useRead("suggestStudents", {
    body: {
      plans: [detail.openSteps.map(({ category }) => category)],
      exceptId: detail.studentId,
    },
  }).data?.items[0];
  const refusal = transferRefusal(detail, useNow());
  const form = useApiForm({
    endpoint: "transferCase",
    defaults: { studentId: [] as Person[], note: "" },
    toCall: ({ studentId, note }) => ({
      id: detail.id,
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
      footer={
        <SubmitBar form={form} label={t("Transfer")} reason={refusal?.detail} />
      }
    >
      <StudentField
        control={form.control}
        name="studentId"
        label={t("New student")}
        suggestions={suggestions}
        hint={t(
          "Coming visits are cancelled, and listed for them to book again.",
        )}
      />
      <TextField
        control={form.control}
        name="note"
        label={t("Handover note (optional)")}
        clinical
        multiline
      />
    </Sheet>
  );
}
