import type { Person } from "@chairtime/contract";
import type { ReactElement } from "react";
import Sheet from "../../components/dialogs/Sheet";
import PeopleField from "../../components/forms/PeopleField";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import { announce } from "../../services/announcements";
import { t } from "../../translations/i18n";

export default function HandOverSheet({
  sessionId,
  onClose,
}: {
  sessionId: string;
  onClose(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "handOverSession",
    defaults: { toId: [] as Person[] },
    toCall: ({ toId }) => ({
      id: sessionId,
      body: { toId: toId[0]?.id ?? "" },
    }),
    onSaved({ preceptorOverlaps: [overlap] }) {
      announce(
        overlap
          ? t(
              "Handed over, but {{preceptorName}} is also in {{clinicName}} at this time.",
              overlap,
            )
          : t("Session handed over"),
        overlap && "failure",
      );
      onClose();
    },
  });
  return (
    <Sheet
      title={t("Hand to a colleague")}
      onClose={onClose}
      footer={<SubmitBar form={form} label={t("Hand over")} />}
    >
      <PeopleField
        control={form.control}
        name="toId"
        label={t("Colleague")}
        role="preceptor"
        hint={t(
          "They take your place, with this session's requests and entries.",
        )}
      />
    </Sheet>
  );
}
