import type { Person } from "@chairtime/contract";
import type { ReactElement } from "react";
import Sheet from "../../components/dialogs/Sheet";
import PeopleField from "../../components/forms/PeopleField";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import { announce } from "../../services/announcements";
import { t } from "../../translations/i18n";

export default function ReassignSheet({
  preceptor,
  caseCount,
  onClose,
}: {
  preceptor: Person;
  caseCount: number;
  onClose(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "reassignCases",
    defaults: { toId: [] as Person[] },
    toCall: ({ toId }) => ({
      body: { fromId: preceptor.id, toId: toId[0]?.id ?? "" },
    }),
    onSaved() {
      announce(t("Cases reassigned"));
      onClose();
    },
  });
  return (
    <Sheet
      title={t("Give their cases to a colleague")}
      onClose={onClose}
      footer={
        <SubmitBar
          form={form}
          label={t("Reassign {{cases}}", {
            cases: t("cases", { count: caseCount }),
          })}
        />
      }
    >
      <PeopleField
        control={form.control}
        name="toId"
        label={t("New preceptor")}
        hint={t(
          "They also get the entries that await a signature. Students and visits stay as they are.",
        )}
        role="preceptor"
        required
      />
    </Sheet>
  );
}
